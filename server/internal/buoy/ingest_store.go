package buoy

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype/zeronull"

	"offing/server/internal/ndbc"
)

// stationProgress is how far a station's own files have been read. A zero time means never.
type stationProgress struct {
	stationID     string
	lastWaveTime  time.Time
	weatherCursor time.Time
	splitCursor   time.Time
	checkedAt     time.Time
}

func (progress stationProgress) isWaveStation() bool { return !progress.lastWaveTime.IsZero() }

// SaveStations adds stations and updates their names. It moves no known station, because the position in
// latest_obs.txt is more current than the list's.
func (store *Store) SaveStations(ctx context.Context, stations []ndbc.Station) error {
	batch := &pgx.Batch{}
	for _, station := range stations {
		batch.Queue(`
			INSERT INTO buoy_stations (id, name, lat, lon) VALUES ($1, $2, $3, $4)
			ON CONFLICT (id) DO UPDATE SET name = excluded.name`,
			station.ID, station.Name, station.Lat, station.Lon)
	}
	return store.executeStationBatch(ctx, "save stations", batch)
}

func (store *Store) saveLatestRows(ctx context.Context, rows []ndbc.LatestRow) error {
	batch := &pgx.Batch{}
	for _, row := range rows {
		batch.Queue(`
			INSERT INTO buoy_stations AS stored (id, lat, lon) VALUES ($1, $2, $3)
			ON CONFLICT (id) DO UPDATE SET lat = $2, lon = $3 WHERE (stored.lat, stored.lon) <> ($2, $3)`,
			row.StationID, row.Lat, row.Lon)
		store.queueRow(batch, row.StationID, row.Row)
	}
	return store.executeStationBatch(ctx, "save latest rows", batch)
}

// executeStationBatch serializes batches that lock many stations, which could deadlock two workers.
func (store *Store) executeStationBatch(ctx context.Context, description string, batch *pgx.Batch) error {
	lockedBatch := &pgx.Batch{}
	lockedBatch.Queue(`SELECT pg_advisory_xact_lock(hashtext('buoy_stations'))`)
	lockedBatch.QueuedQueries = append(lockedBatch.QueuedQueries, batch.QueuedQueries...)
	return store.executeBatch(ctx, description, lockedBatch)
}

// SaveRows merges rows into a station's history. A missing value never replaces a stored one.
func (store *Store) SaveRows(ctx context.Context, stationID string, rows []ndbc.Row) error {
	batch := &pgx.Batch{}
	for _, row := range rows {
		store.queueRow(batch, stationID, row)
	}
	return store.executeBatch(ctx, "save rows of station "+stationID, batch)
}

func (store *Store) queueRow(batch *pgx.Batch, stationID string, row ndbc.Row) {
	if store.isInFuture(row) || store.now().Sub(row.Time) > retention {
		return
	}
	if row.Weather != (ndbc.Weather{}) {
		batch.Queue(`
			INSERT INTO buoy_observations AS stored (station_id, time, wvht, dpd, mwd, wtmp, atmp, wspd, wdir, gst)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
			ON CONFLICT (station_id, time) DO UPDATE SET
				wvht = coalesce($3, stored.wvht), dpd = coalesce($4, stored.dpd), mwd = coalesce($5, stored.mwd),
				wtmp = coalesce($6, stored.wtmp), atmp = coalesce($7, stored.atmp), wspd = coalesce($8, stored.wspd),
				wdir = coalesce($9, stored.wdir), gst = coalesce($10, stored.gst)`,
			stationID, row.Time, row.WaveHeight, row.PeakPeriod, row.WaveDirection, row.WaterTemperature,
			row.AirTemperature, row.WindSpeed, row.WindDirection, row.GustSpeed)
	}
	// A split is replaced whole: a missing swell period beside a height of 0 means that there is no swell.
	if row.HasSplit() {
		batch.Queue(`
			INSERT INTO buoy_splits (station_id, time, swh, swp, swd, wwh, wwp, wwd)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
			ON CONFLICT (station_id, time) DO UPDATE SET swh = $3, swp = $4, swd = $5, wwh = $6, wwp = $7, wwd = $8`,
			stationID, row.Time, row.SwellHeight, row.SwellPeriod, row.SwellDirection,
			row.WindWaveHeight, row.WindWavePeriod, row.WindWaveDirection)
	}
}

func (store *Store) isInFuture(row ndbc.Row) bool {
	return row.Time.Sub(store.now()) > maxClockSkew
}

// listProgress returns every station, wave stations first.
func (store *Store) listProgress(ctx context.Context) ([]stationProgress, error) {
	rows, _ := store.pool.Query(ctx, `
		SELECT id, wave.time, weather_cursor, split_cursor, checked_at
		FROM buoy_stations station
		CROSS JOIN LATERAL (
			SELECT max(time) AS time FROM buoy_observations WHERE station_id = station.id AND wvht IS NOT NULL
		) wave
		ORDER BY wave.time IS NULL, id`)
	stations, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (progress stationProgress, err error) {
		err = row.Scan(&progress.stationID,
			(*zeronull.Timestamptz)(&progress.lastWaveTime), (*zeronull.Timestamptz)(&progress.weatherCursor),
			(*zeronull.Timestamptz)(&progress.splitCursor), (*zeronull.Timestamptz)(&progress.checkedAt))
		return progress, err
	})
	if err != nil {
		return nil, fmt.Errorf("list station progress: %w", err)
	}
	return stations, nil
}

func (store *Store) saveProgress(ctx context.Context, progress stationProgress) error {
	_, err := store.pool.Exec(ctx,
		`UPDATE buoy_stations SET weather_cursor = $2, split_cursor = $3, checked_at = $4 WHERE id = $1`,
		progress.stationID, zeronull.Timestamptz(progress.weatherCursor), zeronull.Timestamptz(progress.splitCursor),
		zeronull.Timestamptz(progress.checkedAt))
	if err != nil {
		return fmt.Errorf("save progress of station %s: %w", progress.stationID, err)
	}
	return nil
}
