import { execFileSync } from 'node:child_process';

/**
 * The English name of a row of ne_10m_geography_marine_polys. `name_en` drops "North" and "South"
 * from the oceans, and `name` is in capitals for some of them.
 */
export const SEA_NAME_SQL = `
  CASE WHEN featurecla = 'ocean' AND name <> upper(name) THEN name
       WHEN name IN ('Cook Inlet', 'Hangzhou Bay', 'Amazon River') THEN name
       WHEN name = 'Kaliningrad' THEN 'Vistula Lagoon'
       ELSE name_en END`;

/** Runs a SpatiaLite query over the shapefiles in `sourceDirectory`. Needs GDAL's ogr2ogr. */
export function queryFeatures<Geometry extends GeoJSON.Geometry, Properties>(
  sourceDirectory: string,
  query: string,
): GeoJSON.FeatureCollection<Geometry, Properties> {
  const sourceOptions = ['-dialect', 'SQLite', '-sql', query, sourceDirectory];
  return JSON.parse(
    execFileSync('ogr2ogr', ['-f', 'GeoJSON', '/vsistdout/', ...sourceOptions], {
      encoding: 'utf8',
      maxBuffer: Infinity,
    }),
  );
}
