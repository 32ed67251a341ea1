-- Adds stations up to :count, each with 72 hours of 10-minute rows, hourly splits and model estimates.
SELECT setseed(0.5);

CREATE FUNCTION pg_temp.draw(minimum float, maximum float, decimal_count int) RETURNS float
RETURN round((minimum + random() * (maximum - minimum))::numeric, decimal_count);

CREATE TEMPORARY TABLE added AS
SELECT (40000 + number)::text AS id FROM generate_series((SELECT count(*) + 1 FROM buoy_stations), :count) number;

INSERT INTO buoy_stations (id, name, lat, lon)
SELECT id, 'Station ' || left(md5(id), 6), pg_temp.draw(-15, 62, 3), pg_temp.draw(-180, 180, 3) FROM added;

-- Rounding each value separately would take most of the benchmark's time, so stations share a pool of rows.
CREATE TEMPORARY TABLE samples AS
SELECT number,
    pg_temp.draw(0.2, 6, 1) AS height, pg_temp.draw(3, 20, 0) AS period, pg_temp.draw(0, 359, 0) AS direction,
    pg_temp.draw(2, 30, 1) AS water, pg_temp.draw(-5, 32, 1) AS air,
    pg_temp.draw(0, 18, 1) AS wind, pg_temp.draw(0, 359, 0) AS wind_direction, pg_temp.draw(0, 24, 1) AS gust
FROM generate_series(0, 9972) number;

CREATE TEMPORARY TABLE series AS
SELECT id, age, date_trunc('hour', now()) - age * interval '10 minutes' AS time, samples.*
FROM added CROSS JOIN generate_series(0, 72 * 6 - 1) age
JOIN samples ON number = (id::int * 433 + age) % 9973;

INSERT INTO buoy_observations
SELECT id, time, height, period, direction, water, air, wind, wind_direction, gust FROM series ORDER BY time;

INSERT INTO buoy_splits
SELECT id, time, height, period, direction, wind / 10, period / 2, wind_direction FROM series WHERE age % 6 = 0;

INSERT INTO buoy_model_estimates
SELECT id, time, height, period, wind FROM series WHERE age % 6 = 0;
