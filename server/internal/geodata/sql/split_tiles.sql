-- Advances tile_piece by one zoom level. The margin is 1/128 of a tile.
ALTER TABLE tile_piece RENAME TO parent_piece;

CREATE TABLE tile_piece AS
WITH child AS MATERIALIZED (
    SELECT x AS parent_x, y AS parent_y, z + 1 AS z, child_x, child_y,
        ST_Expand(envelope, (ST_XMax(envelope) - ST_XMin(envelope)) / 128) AS bounds
    FROM (SELECT DISTINCT z, x, y FROM parent_piece) AS parent,
        generate_series(2 * x, 2 * x + 1) AS child_x,
        generate_series(2 * y, 2 * y + 1) AS child_y,
        ST_TileEnvelope(z + 1, child_x, child_y) AS envelope
)
SELECT child.z, child_x AS x, child_y AS y, layer, part.geom
FROM parent_piece JOIN child ON (x, y) = (parent_x, parent_y) AND geom && bounds,
    ST_Dump(ST_ClipByBox2D(geom, bounds)) AS part
WHERE ST_Dimension(part.geom) = ST_Dimension(parent_piece.geom);

DROP TABLE parent_piece;
