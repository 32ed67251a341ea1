import type { TFunction } from 'i18next';

import { createCachedTranslator } from '@/i18n/cachedTranslator';
import { en } from '@/i18n/en';
import { i18n } from '@/i18n/i18n';

type Translate = (key: string, values: object) => string;

function listTemplates(resource: object, keyPrefix = ''): [key: string, template: string][] {
  return Object.entries(resource).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + name, value]]
      : listTemplates(value, `${keyPrefix}${name}.`),
  );
}

function translateAll(translate: Translate, valueSuffix: string): string[] {
  return listTemplates(en).map(([key, template]) => {
    const names = template.match(/(?<={{)\w+/g) ?? [];
    return translate(
      key,
      Object.fromEntries(names.map((name) => [name, name === 'count' ? 2 : name + valueSuffix])),
    );
  });
}

test('every string equals i18next’s, also when its cached template gets new values', () => {
  const cachedTranslate = createCachedTranslator(i18n.t) as unknown as Translate;
  translateAll(cachedTranslate, ' first');

  expect(translateAll(cachedTranslate, ' $& <second>')).toEqual(
    translateAll(i18n.t as unknown as Translate, ' $& <second>'),
  );
});

test('a count selects the plural form', () => {
  const t = createCachedTranslator(i18n.t);

  expect([1, 3].map((count) => t('logbook.count', { count }))).toEqual(['1 report', '3 reports']);
});

test('returnObjects gives the list of a key', () => {
  const t = createCachedTranslator(i18n.t);

  expect(t('about.safety.paragraphs', { returnObjects: true })).toEqual(en.about.safety.paragraphs);
});

test('a key is resolved once', () => {
  const translate = jest.fn(i18n.t as unknown as Translate);
  const t = createCachedTranslator(translate as unknown as TFunction);

  t('waves.from', { direction: 'N' });
  t('waves.from', { direction: 'S' });

  expect(translate).toHaveBeenCalledTimes(1);
});
