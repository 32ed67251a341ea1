-- GSHHG holds Superior, Michigan and Huron as one polygon, and Erie with Lake St. Clair as another.
CREATE TABLE great_lake AS
SELECT coalesce(ST_Difference(lake.geom, islands.geom), lake.geom) AS geom
FROM (
    SELECT ST_MakeValid(geom, 'method=structure') AS geom FROM source_gshhg_lake
    WHERE ST_Intersects(geom, 'SRID=4326;MULTIPOINT(-87.5 47.6, -87 43.5, -82.4 44.8, -81.2 42.2, -77.9 43.7)')
) AS lake,
    LATERAL (
        SELECT ST_Union(ST_MakeValid(geom, 'method=structure')) AS geom
        FROM source_gshhg_lake_island WHERE geom && lake.geom
    ) AS islands;

-- GSHHG's lake shores are typically 700 m from the true ones, so a 300 m check against them refuses most beaches.
-- These parallel lines widen the accepted band to 1.3 km landward and 1.8 km lakeward. EPSG:3175 is in metres.
CREATE TABLE great_lake_margin AS
SELECT ST_Transform(ST_Boundary(ST_Simplify(ST_Buffer(ST_Transform(geom, 3175), offset_meters, 2), 30)), 4326) AS geom
FROM great_lake, unnest(ARRAY[1000, 500, -500, -1000, -1500]) AS offset_meters;
