import { buoys } from './buoys';
import { common } from './common';
import { forecast } from './forecast';
import { format } from './format';
import { location } from './location';
import { map } from './map';
import { nearYou } from './nearYou';
import { reports } from './reports';
import { spot } from './spot';
import { waves } from './waves';

export const en = {
  buoys,
  common,
  forecast,
  format,
  location,
  map,
  nearYou,
  reports,
  spot,
  waves,
} as const;
