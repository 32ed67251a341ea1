CREATE TABLE shoreline (
    line geography(MultiLineString, 4326) NOT NULL
);
-- PostGIS compresses large values by default, which slows both the import and every lookup.
ALTER TABLE shoreline ALTER line SET STORAGE EXTERNAL;
CREATE INDEX shoreline_line_index ON shoreline USING gist (line);

-- The checksum of the data files that the shoreline table was imported from.
CREATE TABLE shoreline_version (
    checksum text PRIMARY KEY
);
