import { rgb } from 'd3-color';

function toLinear(channel: number): number {
  const fraction = channel / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

/** The WCAG relative luminance of a CSS colour, from 0 to 1. */
export function getLuminance(color: string): number {
  const { r, g, b } = rgb(color);
  return 0.2126 * toLinear(r) + 0.7152 * toLinear(g) + 0.0722 * toLinear(b);
}
