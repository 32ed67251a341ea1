-- Turns the land that only OpenStreetMap has (harbour_search.sql) into harbours.
-- Distances are in degrees; 0.001 is about 110 m.

-- Within 450 m of the sea the sources mostly disagree because GSHHG is displaced, so only the interior is judged.
CREATE TABLE harbour_interior AS
WITH candidate AS MATERIALIZED (
    SELECT id, outline.geom AS outline, interior.geom AS interior
    FROM comparison,
        LATERAL (SELECT ST_Buffer(ST_Simplify(sea, 0.0005, true), 0.004, 2) AS geom OFFSET 0) AS coastal_strip,
        LATERAL (SELECT geom FROM ST_Dump(osm_only_land) WHERE ST_Area(geom) > 0.00002) AS outline,
        ST_Dump(ST_Difference(outline.geom, coastal_strip.geom)) AS interior
    WHERE ST_Area(interior.geom) > 0.00002
)
SELECT id, outline, interior, ST_Buffer(ST_Simplify(interior, 0.0005, true), 0.007, 2) AS surroundings
FROM candidate
WHERE 0.45 * ST_Area(interior) < (
    SELECT sum(ST_Area(ST_Intersection(geom, interior))) FROM confirmed_water WHERE ST_Intersects(interior, geom)
);

-- Growing the interior back to the sea opens the mouth. The buffer of 1 m leaves no sliver of land across it.
CREATE TABLE open_harbour AS
SELECT id, ST_Buffer(part.geom, 0.00001, 'join=mitre mitre_limit=2') AS geom
FROM harbour_interior, ST_Dump(ST_Intersection(outline, surroundings)) AS part
WHERE ST_Dimension(part.geom) = 2 AND ST_Intersects(interior, part.geom);

-- An entrance channel can run along the coast for longer. It is narrow, and unlike a beach has land on both sides.
INSERT INTO open_harbour
WITH remainder AS MATERIALIZED (
    SELECT id, ST_Buffer(part.geom, 0.00001, 'join=mitre mitre_limit=2') AS geom
    FROM harbour_interior, ST_Dump(ST_Difference(outline, surroundings)) AS part
    WHERE ST_Area(part.geom) < 0.002 * ST_Perimeter(part.geom)
)
SELECT id, geom FROM remainder JOIN comparison USING (id)
WHERE ST_Length(ST_Intersection(ST_Boundary(geom), sea)) BETWEEN 0.00001 AND 0.3 * ST_Perimeter(geom)
    AND EXISTS (SELECT FROM open_harbour WHERE id = remainder.id AND ST_Intersects(geom, remainder.geom));

CREATE TABLE merged_harbour AS
SELECT merged.geom, ST_Intersection(ST_Boundary(sea), ST_Buffer(merged.geom, 0.001, 1)) AS coast
FROM (SELECT id, (ST_Dump(ST_Union(geom))).geom FROM open_harbour GROUP BY id) AS merged JOIN comparison USING (id);

-- OpenStreetMap closes a mouth with a straight line. An area that faces the sea along a long, bent coast is a port
-- built on reclaimed land, whose docks the water polygons confirmed.
DELETE FROM merged_harbour
WHERE ST_Length(coast) > 0.15 * ST_Perimeter(geom)
    AND ST_Length(coast) > 2 * (SELECT max(ST_Length(segment.geom)) FROM ST_DumpSegments(coast) AS segment);

-- Likewise a long run of short segments is a real shore, such as a headland that GSHHG misplaces. It keeps a strip of
-- land behind it.
CREATE TABLE harbour AS
SELECT (ST_Dump(coalesce(ST_Difference(merged_harbour.geom, barrier.geom), merged_harbour.geom))).geom
FROM merged_harbour,
    LATERAL (
        SELECT ST_LineMerge(ST_Collect(geom)) AS geom FROM ST_DumpSegments(coast) WHERE ST_Length(geom) < 0.005
    ) AS detailed_coast,
    LATERAL (
        SELECT ST_Union(ST_Buffer(geom, 0.003, 'endcap=flat quad_segs=2')) AS geom
        FROM ST_Dump(detailed_coast.geom) WHERE ST_Distance(ST_StartPoint(geom), ST_EndPoint(geom)) > 0.011
    ) AS barrier;
