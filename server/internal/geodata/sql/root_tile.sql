-- tile_piece holds the unsimplified geometry of one zoom level, in Web Mercator, clipped to each tile and its margin.
-- Latitude 86 lies beyond the margin of the last row of tiles.
CREATE TABLE tile_piece AS
SELECT 0 AS z, 0 AS x, 0 AS y, layer, part.geom
FROM (
    SELECT 'land' AS layer, geom FROM land
    UNION ALL
    SELECT 'border', geom FROM source_border
    UNION ALL
    -- Natural Earth's coarse outline of a lake would cover the detailed one that is cut out of the land.
    SELECT 'lake', lake.geom
    FROM (SELECT ST_MakeValid(geom, 'method=structure') AS geom FROM source_lake) AS lake
    WHERE 0.6 * ST_Area(lake.geom) > (
        SELECT coalesce(sum(ST_Area(ST_Intersection(geom, lake.geom))), 0) FROM added_water WHERE geom && lake.geom
    )
) AS feature,
    ST_Dump(ST_Transform(ST_ClipByBox2D(feature.geom, 'BOX(-181 -86, 181 86)'), 3857)) AS part;

-- Land continues past the antimeridian (x = ±20,037,508.3 m), so that the margins of the outer tiles show no coast.
UPDATE tile_piece SET geom = ST_Union(geom, (
    SELECT ST_Union(ST_MakeEnvelope(side * 20037508, ST_YMin(edge.geom), side * 21000000, ST_YMax(edge.geom), 3857))
    FROM unnest(ARRAY[-1, 1]) AS side,
        ST_Dump(ST_ClipByBox2D(tile_piece.geom, ST_Expand(ST_Point(side * 21000000, 0), 21000000 - 20037508, 3e7))) AS edge
))
WHERE layer = 'land' AND greatest(-ST_XMin(geom), ST_XMax(geom)) > 20037508;
