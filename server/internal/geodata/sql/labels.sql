-- Labels are points in Web Mercator. A lower rank is more important.
CREATE TABLE label (layer text, name text, min_zoom int, rank int, geom geometry);

INSERT INTO label
SELECT 'country_label', name, floor(min_label), labelrank, ST_Transform(ST_Point(label_x, label_y, 4326), 3857)
FROM source_country;

-- Natural Earth writes some oceans in capitals, and has several polygons for some names.
INSERT INTO label
SELECT DISTINCT ON (name) 'marine_label', CASE WHEN name = upper(name) THEN initcap(name) ELSE name END,
    CASE WHEN scalerank = 0 THEN 0 ELSE floor(min_label) END, scalerank, ST_Transform(circle.center, 3857)
FROM source_marine_area, ST_MaximumInscribedCircle(geom) AS circle
WHERE name IS NOT NULL
ORDER BY name, circle.radius DESC;

CREATE INDEX ON shore_section USING gist (geom);
ANALYZE shore_section;

-- A town's number of names in other languages measures how well known it is: Monterey outranks its larger neighbour
-- Seaside. Capitals (PPLC) count fourfold.
-- Inland towns appear only when large, districts (PPLX) only on the waterfront and after all towns, and abandoned
-- places not at all.
CREATE TABLE town AS
SELECT name, population, feature_code = 'PPLX' AS is_district, ST_Transform(location, 3857) AS geom,
    row_number() OVER (
        ORDER BY feature_code = 'PPLX',
            (population + 100) * (5 + coalesce(cardinality(string_to_array(alternate_names, ',')), 0))
            * CASE feature_code WHEN 'PPLC' THEN 4 ELSE 1 END DESC, id
    ) AS priority
FROM source_place, ST_Point(longitude, latitude, 4326) AS location
WHERE feature_code NOT IN ('PPLH', 'PPLQ', 'PPLW') AND abs(latitude) < 85 AND (
    population >= 50000 AND feature_code <> 'PPLX' OR feature_code = 'PPLC'
    OR EXISTS (
        SELECT FROM shore_section
        WHERE ST_DWithin(shore_section.geom, location, CASE feature_code WHEN 'PPLX' THEN 0.03 ELSE 0.25 END)
    )
);
CREATE INDEX ON town USING gist (geom);
ANALYZE town;

-- A town appears at the first zoom that puts it 44 pixels from every town of higher priority, and not before its
-- size class does. A pixel is 78,272 m at zoom 0.
INSERT INTO label
SELECT 'place', name,
    least(13, greatest(
        ceil(ln(44 * 78272 / greatest(coalesce(nearest.distance, 1e8), 1)) / ln(2)),
        least(size_class, 6),
        CASE WHEN is_district THEN 9 ELSE 2 END
    )),
    size_class, geom
FROM town
    CROSS JOIN LATERAL (SELECT greatest(round(15 - 2 * log(population + 100)), 0) AS size_class) AS size
    LEFT JOIN LATERAL (
        SELECT other_town.geom <-> town.geom AS distance FROM town AS other_town
        WHERE other_town.priority < town.priority ORDER BY distance LIMIT 1
    ) AS nearest ON true;
