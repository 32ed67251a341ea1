import { memoizePerServices } from '@/platform/services';

import { createCoastline } from './coastline';
import { createPlaceIndex } from './placeIndex';

/** The bundled geographic data. Each part reads its file on first use. */
export const getGeography = memoizePerServices(({ assets }) => ({
  coastline: createCoastline(assets),
  placeIndex: createPlaceIndex(assets),
}));
