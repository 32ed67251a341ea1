package buoy

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"offing/server/internal/ndbc"
)

// maxSplitOffset is the largest difference between the times of a split and of its wave sample.
const maxSplitOffset = 15 * time.Minute

// History is a station's recent series, each oldest first.
type History struct {
	StationID      string
	Observations   []ndbc.Row
	ModelEstimates []ModelEstimate
}

// GetHistory returns the last duration of a station's observations, and the model's estimates over that duration
// and the next 24 hours. stationID may have any letter case. An unknown station gets ErrNotFound.
func (store *Store) GetHistory(ctx context.Context, stationID string, duration time.Duration) (History, error) {
	now := store.now()
	start, end := now.Add(-duration), now.Add(maxClockSkew)
	history := History{StationID: strings.ToUpper(stationID)}
	var splits []ndbc.Row

	batch := &pgx.Batch{}
	batch.Queue(`SELECT FROM buoy_stations WHERE id = $1`, history.StationID).
		QueryRow(func(row pgx.Row) error { return row.Scan() })
	batch.Queue(`
		SELECT time, wvht, dpd, mwd, wtmp, atmp, wspd, wdir, gst FROM buoy_observations
		WHERE station_id = $1 AND time BETWEEN $2 AND $3 ORDER BY time`,
		history.StationID, start, end,
	).Query(collectInto(&history.Observations, func(row *ndbc.Row) []any {
		return append([]any{&row.Time}, listWeatherTargets(&row.Weather)...)
	}))
	batch.Queue(`
		SELECT time, swh, swp, swd, wwh, wwp, wwd FROM buoy_splits
		WHERE station_id = $1 AND time BETWEEN $2 AND $3 ORDER BY time`,
		history.StationID, start.Add(-maxSplitOffset), end,
	).Query(collectInto(&splits, func(row *ndbc.Row) []any {
		return append([]any{&row.Time}, listSplitTargets(&row.Split)...)
	}))
	batch.Queue(`
		SELECT time, hs, tp, wind_speed FROM buoy_model_estimates
		WHERE station_id = $1 AND time BETWEEN $2 AND $3 ORDER BY time`,
		history.StationID, start, now.Add(estimateHorizon),
	).Query(collectInto(&history.ModelEstimates, func(estimate *ModelEstimate) []any {
		return []any{&estimate.Time, &estimate.WaveHeight, &estimate.PeakPeriod, &estimate.WindSpeed}
	}))

	err := store.executeBatch(ctx, "get history", batch)
	if errors.Is(err, pgx.ErrNoRows) {
		return History{}, fmt.Errorf("%w: %s", ErrNotFound, history.StationID)
	}
	if err != nil {
		return History{}, err
	}
	attachSplits(history.Observations, splits)
	return history, nil
}

// collectInto returns a batch callback that scans each row into an item of series.
func collectInto[T any](series *[]T, listTargets func(*T) []any) func(pgx.Rows) error {
	return func(rows pgx.Rows) error {
		var item T
		_, err := pgx.ForEachRow(rows, listTargets(&item), func() error {
			*series = append(*series, item)
			return nil
		})
		return err
	}
}

// attachSplits copies each split to its wave sample. Both series are oldest first.
func attachSplits(observations, splits []ndbc.Row) {
	for _, split := range splits {
		startIndex, _ := slices.BinarySearchFunc(observations, split.Time.Add(-maxSplitOffset),
			func(row ndbc.Row, target time.Time) int { return row.Time.Compare(target) })
		var match *ndbc.Row
		for index := startIndex; index < len(observations); index++ {
			candidate := &observations[index]
			if candidate.Time.Sub(split.Time) > maxSplitOffset {
				break
			}
			if candidate.HasWaves() && (match == nil || isBetterMatch(*candidate, *match, split.Time)) {
				match = candidate
			}
		}
		if match != nil {
			match.Split = split.Split
		}
	}
}

// isBetterMatch prefers a sample with a period: NDBC's 10-minute buoys publish a partial sample at the split's
// time and the complete one 10 minutes later.
func isBetterMatch(candidate, match ndbc.Row, splitTime time.Time) bool {
	if (candidate.PeakPeriod == nil) != (match.PeakPeriod == nil) {
		return candidate.PeakPeriod != nil
	}
	return candidate.Time.Sub(splitTime).Abs() <= match.Time.Sub(splitTime).Abs()
}
