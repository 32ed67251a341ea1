-- OpenStreetMap closes its coastline across many harbours and lagoons. GSHHG leaves them open, but it also lacks
-- reclaimed land and is often displaced by a few hundred metres. A harbour is therefore GSHHG sea on OpenStreetMap
-- land that OpenStreetMap's own inland water polygons confirm. Distances are in degrees; 0.001 is about 110 m.

CREATE TABLE osm_land_piece AS SELECT ST_Subdivide(geom, 1024) AS geom FROM source_osm_land;
CREATE INDEX ON osm_land_piece USING gist (geom);

CREATE TABLE gshhg_land_piece AS
SELECT ST_Subdivide(ST_MakeValid(geom, 'method=structure'), 1024) AS geom FROM source_gshhg_land;
CREATE INDEX ON gshhg_land_piece USING gist (geom);
ANALYZE osm_land_piece, gshhg_land_piece;

-- Water polygons under 0.00002 square degrees (about 0.2 km²) are ponds and docks.
CREATE TABLE large_water AS
SELECT row_number() OVER () AS id, ST_MakeValid(part.geom, 'method=structure') AS geom
FROM source_osm_water, ST_Dump(geom) AS part
WHERE ST_Area(part.geom) > 0.00002;
CREATE INDEX ON large_water USING gist (geom);
ANALYZE large_water;

DELETE FROM large_water WHERE id IN (
    SELECT water.id FROM gshhg_land_piece AS land JOIN large_water AS water ON ST_Covers(land.geom, water.geom)
);

CREATE TABLE confirmed_water AS
WITH sea AS MATERIALIZED (
    SELECT coalesce(ST_Difference(water.geom, land.geom), water.geom) AS geom
    FROM large_water AS water,
        LATERAL (SELECT ST_Union(geom) AS geom FROM gshhg_land_piece WHERE geom && water.geom) AS land
)
SELECT part.geom
FROM sea,
    LATERAL (SELECT ST_Union(ST_Intersection(geom, sea.geom)) AS geom FROM osm_land_piece WHERE geom && sea.geom) AS land,
    ST_Dump(land.geom) AS part
WHERE ST_Area(sea.geom) > 0.00002 AND ST_Area(part.geom) > 0.00002;
CREATE INDEX ON confirmed_water USING gist (geom);
ANALYZE confirmed_water;

-- The water polygons may be coarse, so they only select the area in which GSHHG supplies the outline.
CREATE TABLE search_area AS
SELECT (ST_Dump(ST_Union(ST_Buffer(ST_Simplify(geom, 0.002, true), 0.05, 2)))).geom FROM confirmed_water;

CREATE TABLE comparison AS
SELECT row_number() OVER () AS id,
    ST_Difference(osm.geom, coalesce(gshhg.geom, 'SRID=4326;POLYGON EMPTY')) AS osm_only_land,
    ST_Difference(search_area.geom, osm.geom) AS sea
FROM search_area,
    LATERAL (SELECT ST_Union(geom) AS geom FROM osm_land_piece WHERE ST_Intersects(search_area.geom, geom)) AS nearby_osm,
    LATERAL (SELECT ST_CollectionExtract(ST_Intersection(nearby_osm.geom, search_area.geom), 3) AS geom OFFSET 0) AS osm,
    LATERAL (SELECT ST_Union(geom) AS geom FROM gshhg_land_piece WHERE ST_Intersects(search_area.geom, geom)) AS gshhg;
