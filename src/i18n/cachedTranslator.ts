import type { TFunction } from 'i18next';

const PLACEHOLDER_PATTERN = /{{(\w+)}}/g;

/**
 * Wraps `t` so that each key is resolved once and later calls only fill in its `{{name}}`
 * placeholders. A call with `count` or `returnObjects` goes to `t`.
 */
export function createCachedTranslator(t: TFunction): TFunction {
  const translate = t as unknown as (key: string, options?: object) => string;
  const templates = new Map<string, string>();

  function translateFromCache(key: string, values?: Record<string, unknown>): string {
    if (values && ('count' in values || 'returnObjects' in values)) return translate(key, values);
    const template = templates.get(key) ?? translate(key, { skipInterpolation: true });
    templates.set(key, template);
    if (!values) return template;
    return template.replace(PLACEHOLDER_PATTERN, (_, name: string) => String(values[name] ?? ''));
  }

  return translateFromCache as unknown as TFunction;
}
