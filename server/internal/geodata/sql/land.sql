-- Polygons stay whole, so every ring is a real shore, except on the antimeridian and at the South Pole.

CREATE TABLE added_water AS SELECT geom FROM harbour UNION ALL SELECT geom FROM great_lake;
CREATE INDEX ON added_water USING gist (geom);
ANALYZE added_water;

CREATE TABLE land AS
SELECT part.geom
FROM source_osm_land AS osm,
    LATERAL (SELECT ST_Union(geom) AS geom FROM added_water WHERE geom && osm.geom) AS water,
    ST_Dump(coalesce(ST_Difference(osm.geom, water.geom), osm.geom)) AS part;
