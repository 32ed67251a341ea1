DROP TABLE shoreline_version, shoreline;
