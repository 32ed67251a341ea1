package buoy

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
)

const estimateHorizon = 24 * time.Hour

// ModelEstimate is the wave model's value at a station for a whole hour. PeakPeriod is nil on a flat sea.
type ModelEstimate struct {
	Time       time.Time
	WaveHeight float64
	PeakPeriod *float64
	WindSpeed  float64
}

// SaveModelEstimates stores a station's estimates, replacing those with the same times.
func (store *Store) SaveModelEstimates(ctx context.Context, stationID string, estimates []ModelEstimate) error {
	batch := &pgx.Batch{}
	for _, estimate := range estimates {
		batch.Queue(`
			INSERT INTO buoy_model_estimates AS stored (station_id, time, hs, tp, wind_speed) VALUES ($1, $2, $3, $4, $5)
			ON CONFLICT (station_id, time) DO UPDATE SET hs = $3, tp = $4, wind_speed = $5
			WHERE (stored.hs, stored.tp, stored.wind_speed) IS DISTINCT FROM ($3, $4, $5)`,
			stationID, estimate.Time, estimate.WaveHeight, estimate.PeakPeriod, estimate.WindSpeed)
	}
	return store.executeBatch(ctx, "save model estimates of station "+stationID, batch)
}
