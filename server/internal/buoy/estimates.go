package buoy

import (
	"context"
	"errors"
	"fmt"
	"math"
	"time"

	"github.com/jackc/pgx/v5"

	"offing/server/internal/wavemodel"
)

const (
	estimateHorizon = 24 * time.Hour
	// maxCellOffset is half a cell, with a margin for a station on the border of two.
	maxCellOffset = 0.55
)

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

// UpdateModelEstimates copies the model's steps of the past 72 and the next 24 hours at each buoy. Estimates
// remain after the model's steps are deleted, and a newer cycle replaces the hours that it covers.
func (store *Store) UpdateModelEstimates(ctx context.Context, model *wavemodel.Store) error {
	now := store.now()
	step, err := model.FindStep(now)
	if errors.Is(err, wavemodel.ErrNoGrid) {
		return nil
	}
	if err != nil {
		return err
	}
	buoys, err := store.ListBuoys(ctx)
	if err != nil {
		return err
	}

	var readErrors []error
	for _, buoy := range buoys {
		cells, err := model.ReadSeries(buoy.Lat, buoy.Lon, now.Add(-HistoryDuration))
		if err != nil && !errors.Is(err, wavemodel.ErrNoCoverage) {
			readErrors = append(readErrors, fmt.Errorf("read model at station %s: %w", buoy.ID, err))
		}
		var estimates []ModelEstimate
		for _, cell := range cells {
			if cell.ValidTime.Sub(now) <= estimateHorizon && isInsideCell(buoy, cell, step.HeightTexture.SpacingDegrees) {
				estimates = append(estimates, ModelEstimate{cell.ValidTime, cell.Height, cell.PeakPeriod, cell.WindSpeed})
			}
		}
		if err := store.SaveModelEstimates(ctx, buoy.ID, estimates); err != nil {
			return err
		}
	}
	return errors.Join(readErrors...)
}

// isInsideCell is false where the model masks the buoy's own cell, as in a bay. The nearest cell with data then
// describes other water, and a comparison would mislead.
func isInsideCell(buoy Buoy, cell wavemodel.Cell, spacingDegrees float64) bool {
	offsetDegrees := max(math.Abs(cell.Latitude-buoy.Lat), math.Abs(math.Remainder(cell.Longitude-buoy.Lon, 360)))
	return offsetDegrees <= maxCellOffset*spacingDegrees
}
