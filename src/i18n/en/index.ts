import { about } from './about';
import { buoys } from './buoys';
import { common } from './common';
import { forecast } from './forecast';
import { format } from './format';
import { location } from './location';
import { logbook } from './logbook';
import { map } from './map';
import { nearYou } from './nearYou';
import { reports } from './reports';
import { saved } from './saved';
import { search } from './search';
import { settings } from './settings';
import { share } from './share';
import { spot } from './spot';
import { waves } from './waves';

export const en = {
  about,
  buoys,
  common,
  forecast,
  format,
  location,
  logbook,
  map,
  nearYou,
  reports,
  saved,
  search,
  settings,
  share,
  spot,
  waves,
} as const;
