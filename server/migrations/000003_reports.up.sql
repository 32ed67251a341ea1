CREATE TABLE reports (
    id uuid PRIMARY KEY,
    delete_token_hash bytea NOT NULL,
    -- The blurred centre, never the position that the device sent.
    cell geometry(Point, 4326) NOT NULL,
    -- Floored to 5 minutes. The report expires 24 hours later.
    created_at timestamptz NOT NULL,
    size text NOT NULL,
    surface text NOT NULL,
    shape text,
    crowd text,
    note text,
    air_temperature double precision,
    wind_speed double precision,
    wind_direction double precision,
    sky text,
    -- Null when the wind comes from the model.
    station_name text,
    wave_height double precision,
    wave_period double precision,
    wave_direction double precision
);
CREATE INDEX reports_cell_index ON reports USING gist (cell);
CREATE INDEX reports_created_at_index ON reports (created_at DESC, id);

-- One row per accepted report, for the device limit. Neither column can be interpreted without the device key.
CREATE TABLE report_limit_entries (
    tag bytea PRIMARY KEY,
    masked_time timestamptz NOT NULL
);
