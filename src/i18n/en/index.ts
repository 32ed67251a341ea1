import { common } from './common';
import { forecast } from './forecast';
import { format } from './format';
import { location } from './location';
import { map } from './map';
import { spot } from './spot';
import { waves } from './waves';

export const en = {
  common,
  forecast,
  format,
  location,
  map,
  spot,
  waves,
} as const;
