CREATE EXTENSION IF NOT EXISTS postgis;

-- With pg_temp first in the search path, every table that the scripts create is temporary.
SET search_path = pg_temp, public;
SET temp_buffers = '512MB';
SET work_mem = '256MB';
-- PostGIS declares high costs, for which the planner compiles even the queries that run in a millisecond.
SET jit = off;
