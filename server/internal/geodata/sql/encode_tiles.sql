-- Returns x, y and the Mapbox Vector Tile for every non-empty tile of the zoom level in tile_piece.
-- Parameters: zoom, extent, simplification tolerance in tile units on the equator, and the highest min_zoom of a label.
WITH grid AS (
    SELECT $1::int AS zoom, $2::int AS extent, 40075016.686 / 2 ^ $1::int AS tile_size
), shape AS MATERIALIZED (
    SELECT x, y, layer, extent, ST_AsMVTGeom(
        ST_Collect(ST_Simplify(geom, tolerance) ORDER BY geom), ST_TileEnvelope(zoom, x, y), extent, extent / 128
    ) AS geom
    FROM tile_piece, grid,
        -- Web Mercator magnifies by this factor at the tile's edge nearest the equator.
        cosh(2 * pi() * floor(abs(y + 0.5 - 2 ^ zoom / 2)) / 2 ^ zoom) AS magnification,
        LATERAL (SELECT $3::float8 * magnification * tile_size / extent AS tolerance) AS simplification
    -- The smallest islet kept grows towards the poles, where rocks would otherwise dominate the archive.
    WHERE layer = 'border' OR ST_Area(geom) > (2 * tolerance * magnification) ^ 2
    GROUP BY x, y, layer, zoom, extent
), point AS (
    SELECT x, y, layer, extent, name, min_zoom, rank, ST_AsMVTGeom(geom, ST_TileEnvelope(zoom, x, y), extent) AS geom
    FROM label, grid,
        LATERAL (SELECT floor(2 ^ zoom / 2 + ST_X(geom) / tile_size)::int AS x, floor(2 ^ zoom / 2 - ST_Y(geom) / tile_size)::int AS y) AS tile
    WHERE min_zoom <= $4::int AND x BETWEEN 0 AND 2 ^ zoom - 1 AND y BETWEEN 0 AND 2 ^ zoom - 1
), encoded_layer AS (
    SELECT x, y, layer, ST_AsMVT(feature, layer, extent) AS content
    FROM shape, LATERAL (SELECT geom) AS feature
    WHERE shape.geom IS NOT NULL
    GROUP BY x, y, layer
    UNION ALL
    SELECT x, y, layer, ST_AsMVT(feature, layer, extent, 'geom' ORDER BY point.min_zoom, point.rank, point.name)
    FROM point, LATERAL (SELECT geom, name, min_zoom, rank) AS feature
    GROUP BY x, y, layer
)
SELECT x, y, string_agg(content, '' ORDER BY layer) FROM encoded_layer GROUP BY x, y;
