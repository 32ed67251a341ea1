package buoy

import (
	"context"
	"errors"
	"slices"
	"time"

	"offing/server/internal/ndbc"
)

// syncStation reads a station's own files from its cursors onward, and advances them.
func (poller *Poller) syncStation(ctx context.Context, progress stationProgress) error {
	if err := poller.syncWeather(ctx, &progress); err != nil && !errors.Is(err, ndbc.ErrNotFound) {
		return err
	}
	progress.checkedAt = poller.store.now()
	splitErr := poller.syncSplits(ctx, &progress)
	return errors.Join(splitErr, poller.store.saveProgress(ctx, progress))
}

func (poller *Poller) syncWeather(ctx context.Context, progress *stationProgress) error {
	// A new buoy's last wave sample can be older than a recent read reaches, so it gets its history at once.
	isNewBuoy := progress.checkedAt.IsZero() && poller.isListedBuoy[progress.stationID]
	if !progress.isWaveStation() && !isNewBuoy {
		rows, err := poller.client.FetchRecentRows(ctx, progress.stationID, ndbc.WeatherSeries)
		if err != nil || !slices.ContainsFunc(rows, ndbc.Row.HasWaves) {
			return err
		}
	}

	rows, err := poller.fetchRowsSince(ctx, progress.stationID, ndbc.WeatherSeries, progress.weatherCursor)
	if err != nil {
		return err
	}
	if err := poller.store.SaveRows(ctx, progress.stationID, rows); err != nil {
		return err
	}
	for _, row := range rows {
		progress.weatherCursor = getLaterTime(progress.weatherCursor, row.Time)
		if row.HasWaves() {
			progress.lastWaveTime = getLaterTime(progress.lastWaveTime, row.Time)
		}
	}
	return nil
}

func (poller *Poller) syncSplits(ctx context.Context, progress *stationProgress) error {
	if progress.lastWaveTime.Sub(progress.splitCursor) <= maxSplitOffset {
		return nil
	}
	notFoundTime, wasNotFound := poller.splitNotFoundTimes.Load(progress.stationID)
	if wasNotFound && !poller.isRecheckDue(notFoundTime.(time.Time)) {
		return nil
	}

	rows, err := poller.fetchRowsSince(ctx, progress.stationID, ndbc.SplitSeries, progress.splitCursor)
	if errors.Is(err, ndbc.ErrNotFound) {
		poller.splitNotFoundTimes.Store(progress.stationID, poller.store.now())
		return nil
	}
	if err != nil {
		return err
	}
	newestTime := progress.splitCursor
	for index, row := range rows {
		// The height and direction of a .spec row repeat a .txt sample under an earlier time.
		rows[index].Weather = ndbc.Weather{}
		newestTime = getLaterTime(newestTime, row.Time)
	}
	if err := poller.store.SaveRows(ctx, progress.stationID, rows); err != nil {
		return err
	}
	progress.splitCursor = newestTime
	return nil
}

// fetchRowsSince returns at least the rows after cursor. It downloads the history only when a recent read does
// not reach back that far.
func (poller *Poller) fetchRowsSince(
	ctx context.Context, stationID string, series ndbc.Series, cursor time.Time,
) ([]ndbc.Row, error) {
	var rows []ndbc.Row
	if !cursor.IsZero() {
		recentRows, err := poller.client.FetchRecentRows(ctx, stationID, series)
		if err != nil {
			return nil, err
		}
		rows = recentRows
	}
	reachesCursor := len(rows) > 0 && !rows[len(rows)-1].Time.After(cursor)
	if !reachesCursor {
		history, err := poller.client.FetchHistory(ctx, stationID, series)
		if err != nil {
			return nil, err
		}
		rows = history
	}
	return slices.DeleteFunc(rows, poller.store.isInFuture), nil
}

func getLaterTime(first, second time.Time) time.Time {
	if second.After(first) {
		return second
	}
	return first
}
