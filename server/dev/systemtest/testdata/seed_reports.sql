-- Adds :count live reports around 2,000 points of the shoreline.
SELECT setseed(0.5);

WITH beaches AS (SELECT ST_StartPoint(ST_GeometryN(line::geometry, 1)) AS point FROM shoreline ORDER BY random() LIMIT 2000)
INSERT INTO reports (id, delete_token_hash, cell, created_at, size, surface, crowd, note,
    air_temperature, wind_speed, wind_direction, sky, wave_height, wave_period, wave_direction)
SELECT gen_random_uuid(), sha256(':deleteToken'), ST_Scale(point, 1 - random() / 5000, 1 - random() / 5000),
    date_trunc('hour', now()) - floor(random() * 260) * interval '5 minutes', 'chest', 'glassy', 'few', left(md5(random()::text), 20),
    14.5, 4.2, 310, 'clear', 1.85, 13.1, 290
FROM beaches, generate_series(1, :count / 2000);
