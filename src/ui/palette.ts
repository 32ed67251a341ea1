export type ColorScheme = 'light' | 'dark';

const light = {
  sheet: '#F2F4F7',
  card: '#FFFFFF',
  controlFill: '#E5E9EF',
  controlSelected: '#FFFFFF',
  divider: '#E2E6EC',
  skeleton: '#DAE0E9',
  sliderTrack: '#CBD3DE',
  floatingSurface: '#FFFFFF',
  floatingBorder: 'rgba(14, 27, 44, 0.06)',
  shadow: 'rgba(14, 27, 44, 0.18)',

  text: '#0E1B2C',
  secondaryText: '#566374',
  accent: '#0A66D0',
  textOnAccent: '#FFFFFF',

  success: '#147241',
  warning: '#995300',
  error: '#C4202B',
  report: '#BC3C0A',
  saved: '#C98A00',

  groundswell: '#7C5CE6',
  windSea: '#0F82BB',
  localWind: '#0E9384',
  compassWater: '#E7F0FA',
  compassLand: '#EFE8D6',
  chartCursor: 'rgba(10, 102, 208, 0.2)',

  mapSpace: '#D3DFEE',
  mapLand: '#F3F1EA',
  mapBorder: '#CFCABD',
  mapLabel: '#3C4652',
  mapWaterWithoutData: '#C5D6E4',
  mapReport: '#FF7A45',
};

/** Colours by role. Text roles keep a contrast of 4.5 on `sheet`, `card` and `controlFill`. */
export type Palette = typeof light;

const dark: Palette = {
  sheet: '#10151D',
  card: '#1C232E',
  controlFill: '#2A3340',
  controlSelected: '#465266',
  divider: '#2C3542',
  skeleton: '#2A3340',
  sliderTrack: '#465266',
  floatingSurface: '#1C232E',
  floatingBorder: 'rgba(255, 255, 255, 0.14)',
  shadow: 'rgba(0, 0, 0, 0.4)',

  text: '#F3F6FA',
  secondaryText: '#9AA7B8',
  accent: '#4DA3FF',
  textOnAccent: '#06182E',

  success: '#4CD58A',
  warning: '#FFB454',
  error: '#FF6B6B',
  report: '#FF8A5C',
  saved: '#FFC53D',

  groundswell: '#A78BFA',
  windSea: '#38B2EE',
  localWind: '#41C9B4',
  compassWater: '#1F3048',
  compassLand: '#3B3C3A',
  chartCursor: 'rgba(40, 130, 255, 0.26)',

  mapSpace: '#060C18',
  mapLand: '#242C38',
  mapBorder: '#434E5C',
  mapLabel: '#C3CCD8',
  mapWaterWithoutData: '#2F445F',
  mapReport: '#FF7A45',
};

export const palettes: Record<ColorScheme, Palette> = { light, dark };
