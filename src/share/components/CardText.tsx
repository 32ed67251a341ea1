import { Text, type TextProps } from 'react-native';

import { CARD_COLORS, toPoints } from '../cardLayout';

/** Sizes are pixels on the image. */
const VARIANTS = {
  hero: { size: 164, lineHeight: 176, weight: '700', color: 'text' },
  heroUnit: { size: 60, lineHeight: 176, weight: '500', color: 'secondaryText' },
  title: { size: 66, lineHeight: 78, weight: '700', color: 'text' },
  value: { size: 62, lineHeight: 74, weight: '700', color: 'text' },
  valueUnit: { size: 34, lineHeight: 74, weight: '500', color: 'secondaryText' },
  brand: { size: 48, lineHeight: 60, weight: '700', color: 'text' },
  subtitle: { size: 35, lineHeight: 48, weight: '500', color: 'secondaryText' },
  label: { size: 32, lineHeight: 42, weight: '500', color: 'secondaryText' },
  footnote: { size: 27, lineHeight: 36, weight: '400', color: 'secondaryText' },
} as const;

interface CardTextProps extends TextProps {
  variant: keyof typeof VARIANTS;
}

/** Text on the image, which ignores the system's text size and colour scheme. */
export function CardText({ variant, style, ...props }: CardTextProps) {
  const { size, lineHeight, weight, color } = VARIANTS[variant];
  const variantStyle = {
    fontSize: toPoints(size),
    lineHeight: toPoints(lineHeight),
    fontWeight: weight,
    color: CARD_COLORS[color],
  };
  return <Text allowFontScaling={false} style={[variantStyle, style]} {...props} />;
}
