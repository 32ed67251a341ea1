-- The server reads every row near a position, so rows are small: at most about 512 vertices from one 0.5° cell.

-- PostGIS joins geography vertices with great circles. Over 0.1° these stay within metres of the straight line.
CREATE TABLE shore_ring AS
SELECT row_number() OVER () AS id, ST_Segmentize(ring.geom, 0.1) AS geom
FROM (SELECT ST_Boundary(geom) AS geom FROM land UNION ALL SELECT geom FROM great_lake_margin) AS boundary,
    ST_Dump(boundary.geom) AS ring;

CREATE TABLE shore_section AS
SELECT geom FROM shore_ring WHERE ST_NPoints(geom) <= 256
UNION ALL
SELECT ST_RemoveRepeatedPoints(ST_MakeLine(segment.geom ORDER BY segment.path))
FROM shore_ring, ST_DumpSegments(geom) AS segment
WHERE ST_NPoints(shore_ring.geom) > 256
GROUP BY id, segment.path[1] / 256;

CREATE TABLE shoreline_row AS
WITH section AS MATERIALIZED (
    -- Clipping just inside the world's bounds removes the edges along the antimeridian and the South Pole.
    SELECT line.geom, ST_GeoHash(ST_StartPoint(line.geom), 8) COLLATE "C" AS geohash,
        floor(2 * ST_XMin(line.geom)) AS cell_x, floor(2 * ST_YMin(line.geom)) AS cell_y
    FROM shore_section, ST_Dump(ST_ClipByBox2D(geom, 'BOX(-179.99999 -89.9, 179.99999 89.9)')) AS line
    WHERE ST_Dimension(line.geom) = 1
), batched AS (
    SELECT *, sum(ST_NPoints(geom)) OVER (PARTITION BY cell_x, cell_y ORDER BY geohash) / 256 AS batch FROM section
)
-- Four decimals are 11 m.
SELECT cell_x, cell_y, batch, ST_AsTWKB(ST_Collect(geom ORDER BY geohash, geom), 4) AS twkb
FROM batched GROUP BY cell_x, cell_y, batch;
