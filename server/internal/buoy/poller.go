package buoy

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"

	"offing/server/internal/ndbc"
)

// recheckInterval applies to the station list, to stations without new wave rows, and to absent .spec files.
const recheckInterval = 24 * time.Hour

// Poller copies NDBC's observations into a Store. It is safe for concurrent use.
type Poller struct {
	client *ndbc.Client
	store  *Store
	logger *slog.Logger

	pollMutex       sync.Mutex
	stationListTime time.Time
	isListedBuoy    map[string]bool
	// splitNotFoundTimes maps a station id to the time.Time of the last 404 for its .spec file.
	splitNotFoundTimes sync.Map
}

// NewPoller returns a poller on the store's clock.
func NewPoller(client *ndbc.Client, store *Store, logger *slog.Logger) *Poller {
	return &Poller{client: client, store: store, logger: logger}
}

// Poll stores every new row and deletes expired ones; call it every 10 minutes. The failure of one station is
// logged and retried by the next call, which also resumes a cancelled poll.
func (poller *Poller) Poll(ctx context.Context) error {
	poller.pollMutex.Lock()
	defer poller.pollMutex.Unlock()
	return errors.Join(poller.refreshStationList(ctx), poller.pollObservations(ctx), poller.store.DeleteExpired(ctx))
}

func (poller *Poller) isRecheckDue(lastCheckTime time.Time) bool {
	return poller.store.now().Sub(lastCheckTime) >= recheckInterval
}

func (poller *Poller) refreshStationList(ctx context.Context) error {
	if !poller.isRecheckDue(poller.stationListTime) {
		return nil
	}
	stations, err := poller.client.FetchStationList(ctx)
	if err != nil {
		return fmt.Errorf("fetch station list: %w", err)
	}
	if err := poller.store.SaveStations(ctx, stations); err != nil {
		return err
	}
	poller.stationListTime = poller.store.now()
	poller.isListedBuoy = make(map[string]bool, len(stations))
	for _, station := range stations {
		poller.isListedBuoy[station.ID] = station.IsBuoy
	}
	return nil
}

func (poller *Poller) pollObservations(ctx context.Context) error {
	latestRows, err := poller.client.FetchLatestRows(ctx)
	if err != nil {
		return fmt.Errorf("fetch latest rows: %w", err)
	}
	if err := poller.store.saveLatestRows(ctx, latestRows); err != nil {
		return err
	}
	latestTimes := make(map[string]time.Time, len(latestRows))
	for _, row := range latestRows {
		latestTimes[row.StationID] = row.Time
	}
	stations, err := poller.store.listProgress(ctx)
	if err != nil {
		return err
	}

	group, groupContext := errgroup.WithContext(ctx)
	group.SetLimit(ndbc.MaxConnections)
	for _, progress := range stations {
		if !poller.isStationDue(progress, latestTimes[progress.stationID]) {
			continue
		}
		group.Go(func() error {
			err := poller.syncStation(groupContext, progress)
			if errors.Is(err, ndbc.ErrThrottled) || groupContext.Err() != nil {
				return err
			}
			if err != nil {
				poller.logger.WarnContext(ctx, "station sync failed", "stationId", progress.stationID, "error", err)
			}
			return nil
		})
	}
	return group.Wait()
}

// isStationDue takes the time of the station's row in latest_obs.txt, which is zero for a silent station.
func (poller *Poller) isStationDue(progress stationProgress, latestTime time.Time) bool {
	if progress.isWaveStation() && latestTime.After(progress.weatherCursor) {
		return true
	}
	// A wave buoy's newest row often has no waves, so only its own file shows what it measures.
	mayHaveRows := progress.isWaveStation() || !latestTime.IsZero() || poller.isListedBuoy[progress.stationID]
	return mayHaveRows && poller.isRecheckDue(progress.checkedAt)
}
