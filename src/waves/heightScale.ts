import { hcl } from 'd3-color';
import { scaleLinear } from 'd3-scale';

import { getLuminance } from '@/ui/luminance';

/** The colour scale shared by the map, the legend, height badges and chart bars. */
export const HEIGHT_STOPS = [
  { meters: 0, color: '#0B2A55' },
  { meters: 0.5, color: '#12428A' },
  { meters: 1, color: '#1666B3' },
  { meters: 1.5, color: '#158BC4' },
  { meters: 2, color: '#1BAFC4' },
  { meters: 2.5, color: '#41C9B4' },
  { meters: 3, color: '#8ADB9C' },
  { meters: 4, color: '#EFE27C' },
  { meters: 5, color: '#F9AE55' },
  { meters: 6, color: '#F2704E' },
  { meters: 8, color: '#D23483' },
  { meters: 10, color: '#F6D5F7' },
] as const;

export const MAX_SCALE_METERS = 10;

/** Returns a CSS `rgb()` colour for a wave height in metres. */
export const getHeightColor: (meters: number) => string = scaleLinear<string>()
  .domain(HEIGHT_STOPS.map((stop) => stop.meters))
  .range(HEIGHT_STOPS.map((stop) => stop.color))
  .clamp(true);

/** Above this relative luminance black text has more contrast than white, and both exceed 4.5. */
const BLACK_TEXT_MIN_LUMINANCE = 0.179;

/** Returns black or white, whichever is more readable on the height's colour. */
export function getTextColorOnHeight(meters: number): string {
  return getLuminance(getHeightColor(meters)) > BLACK_TEXT_MIN_LUMINANCE ? '#000000' : '#FFFFFF';
}

/** In HCL lightness, from 0 to 100. A smaller difference fades into the background. */
const MIN_LIGHTNESS_DIFFERENCE = 24;

/** Returns the height's colour, or the nearest shade of it that shows on `background`. */
export function getHeightOutlineColor(meters: number, background: string): string {
  const color = getHeightColor(meters);
  const { h, c, l } = hcl(color);
  const backgroundLightness = hcl(background).l;
  if (Math.abs(l - backgroundLightness) >= MIN_LIGHTNESS_DIFFERENCE) return color;
  const direction = backgroundLightness > 50 ? -1 : 1;
  return hcl(h, c, backgroundLightness + direction * MIN_LIGHTNESS_DIFFERENCE).formatHex();
}
