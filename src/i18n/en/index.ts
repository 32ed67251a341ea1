import { common } from './common';
import { format } from './format';
import { location } from './location';
import { map } from './map';
import { waves } from './waves';

export const en = {
  common,
  format,
  location,
  map,
  waves,
} as const;
