CREATE TABLE buoy_stations (
    id text PRIMARY KEY,
    -- NDBC's own text. Empty for a station that is unnamed or absent from the station list.
    name text NOT NULL DEFAULT '',
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    location geography(Point, 4326) GENERATED ALWAYS AS (ST_Point(lon, lat, 4326)::geography) STORED,
    -- The newest row read from the station's own files with no gap before it. max(time) cannot serve, because
    -- latest_obs.txt adds single rows after a gap.
    weather_cursor timestamptz,
    split_cursor timestamptz,
    checked_at timestamptz
);

CREATE INDEX buoy_stations_location_index ON buoy_stations USING gist (location);

CREATE TABLE buoy_observations (
    station_id text NOT NULL REFERENCES buoy_stations ON DELETE CASCADE,
    time timestamptz NOT NULL,
    wvht double precision,
    dpd double precision,
    mwd double precision,
    wtmp double precision,
    atmp double precision,
    wspd double precision,
    wdir double precision,
    gst double precision,
    PRIMARY KEY (station_id, time)
);

CREATE INDEX buoy_observations_time_index ON buoy_observations (time);
CREATE INDEX buoy_observations_wave_index ON buoy_observations (station_id, time) WHERE wvht IS NOT NULL;

-- Separate from buoy_observations, because NDBC stamps a split up to 10 minutes before its wave sample.
CREATE TABLE buoy_splits (
    station_id text NOT NULL REFERENCES buoy_stations ON DELETE CASCADE,
    time timestamptz NOT NULL,
    swh double precision,
    swp double precision,
    swd double precision,
    wwh double precision,
    wwp double precision,
    wwd double precision,
    PRIMARY KEY (station_id, time)
);

CREATE TABLE buoy_model_estimates (
    station_id text NOT NULL REFERENCES buoy_stations ON DELETE CASCADE,
    time timestamptz NOT NULL,
    hs double precision NOT NULL,
    tp double precision,
    wind_speed double precision NOT NULL,
    PRIMARY KEY (station_id, time)
);
