-- One table per source. GDAL writes the geometry first, then the selected attributes.

CREATE DOMAIN pg_temp.wgs84_geometry AS geometry(Geometry, 4326)
    CONSTRAINT coordinates_are_longitude_and_latitude CHECK (VALUE @ ST_MakeEnvelope(-181, -91, 181, 91, 4326));

CREATE TABLE source_osm_land (geom wgs84_geometry);
CREATE TABLE source_osm_water (geom wgs84_geometry);
CREATE TABLE source_gshhg_land (geom wgs84_geometry);
CREATE TABLE source_gshhg_lake (geom wgs84_geometry);
CREATE TABLE source_gshhg_lake_island (geom wgs84_geometry);
CREATE TABLE source_lake (geom wgs84_geometry);
CREATE TABLE source_border (geom wgs84_geometry);
CREATE TABLE source_country (
    geom wgs84_geometry, name text, labelrank int, min_label float8, label_x float8, label_y float8
);
CREATE TABLE source_marine_area (geom wgs84_geometry, name text, scalerank int, min_label float8);

-- The columns of a GeoNames dump.
CREATE TABLE source_place (
    id text, name text, ascii_name text, alternate_names text, latitude float8, longitude float8,
    feature_class text, feature_code text, country_code text, alternate_country_codes text,
    admin1_code text, admin2_code text, admin3_code text, admin4_code text,
    population bigint, elevation text, model_elevation text, time_zone text, modification_date text
);
