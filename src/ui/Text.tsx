import { use } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { Palette } from './palette';
import { FontScaleContext, usePalette } from './theme';

const VARIANTS = {
  hero: { size: 48, lineHeight: 54, weight: '700', maxScale: 1.25 },
  value: { size: 24, lineHeight: 30, weight: '700', maxScale: 1.6 },
  title: { size: 20, lineHeight: 25, weight: '700', maxScale: 1.5 },
  headline: { size: 16, lineHeight: 21, weight: '600', maxScale: 2 },
  body: { size: 15, lineHeight: 20, weight: '400', maxScale: 2 },
  label: { size: 13, lineHeight: 18, weight: '600', maxScale: 2 },
  caption: { size: 13, lineHeight: 18, weight: '400', maxScale: 2 },
  /** A qualifier under a caption. */
  note: { size: 12, lineHeight: 16, weight: '400', maxScale: 1.7 },
  /** Legal text over the map, where space is fixed. */
  footnote: { size: 12, lineHeight: 16, weight: '400', maxScale: 1.2 },
} as const;

export type TextVariant = keyof typeof VARIANTS;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof Palette;
  weight?: TextStyle['fontWeight'];
  /** Limits growth with the system's text size, for text in a control of fixed size. */
  maxScale?: number;
}

/** Sizes are scaled here, not natively, so that text and layout follow one FontScaleContext. */
export function useTextStyle(variant: TextVariant, maxScale = Infinity) {
  const metrics = VARIANTS[variant];
  const scale = Math.min(use(FontScaleContext), metrics.maxScale, maxScale);
  return {
    fontSize: metrics.size * scale,
    lineHeight: metrics.lineHeight * scale,
    fontWeight: metrics.weight,
    fontVariant: ['tabular-nums'],
  } satisfies TextStyle;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  maxScale,
  style,
  ...props
}: TextProps) {
  const textStyle = useTextStyle(variant, maxScale);
  const palette = usePalette();
  return (
    <NativeText
      allowFontScaling={false}
      style={[
        textStyle,
        { color: palette[color], fontWeight: weight ?? textStyle.fontWeight },
        style,
      ]}
      {...props}
    />
  );
}
