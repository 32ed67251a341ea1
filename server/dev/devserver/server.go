package devserver

import (
	"context"
	"fmt"
	"log/slog"
	"net/http/httptest"
	"os"
	"path/filepath"
	"sync"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/errgroup"

	"offing/server/dev/noaastub"
	"offing/server/internal/api"
	"offing/server/internal/coastline/coastlinedata"
)

// server holds the running parts, and moves them between real and advanced time.
type server struct {
	settings settings
	logger   *slog.Logger
	clock    clock
	// lifetime ends when the process is asked to stop.
	lifetime context.Context

	// mutex is held for reading by API requests, and for writing while the parts below are replaced.
	mutex sync.RWMutex
	pool  *pgxpool.Pool
	stub  *httptest.Server
	api   *api.API
	// stopRunningWorker is nil while no worker runs.
	stopRunningWorker func()
}

func (s *server) start(ctx context.Context) (err error) {
	if s.pool, err = openDatabase(ctx, s.settings.api.DatabaseURL, s.settings.IsFresh); err != nil {
		return err
	}
	if s.settings.IsFresh {
		if err := deleteGridSubdirectories(s.settings.api.GridDirectory, simulatedMode, replayedMode, liveMode); err != nil {
			return err
		}
	}
	if err := s.startStub(); err != nil {
		return err
	}
	s.logger.Info("loading the current hour and the buoys", "data", s.settings.mode)
	group, groupContext := errgroup.WithContext(ctx)
	group.Go(func() error { return coastlinedata.Import(groupContext, s.pool, s.logger) })
	group.Go(func() error { return s.restoreRealTime(groupContext) })
	if err := group.Wait(); err != nil {
		return err
	}
	if err := s.seedReports(ctx); err != nil {
		return err
	}
	if err := s.reopenAPI(ctx); err != nil {
		return err
	}
	s.logger.Info("ready; the forecast loads in the background")
	return nil
}

func (s *server) startStub() (err error) {
	// The pause between requests leaves the machine some idle time while the forecast loads.
	const stubRequestInterval = 100 * time.Millisecond
	var source noaastub.Source
	switch s.settings.mode {
	case liveMode:
		return nil
	case simulatedMode:
		if source, err = noaastub.NewSimulation(s.settings.GridSpacingDegrees); err != nil {
			return err
		}
	case replayedMode:
		if source, err = noaastub.NewReplay(os.DirFS(s.settings.fixturesDirectory), time.Now()); err != nil {
			return fmt.Errorf("read NOAA_FIXTURES_DIRECTORY %s: %w", s.settings.fixturesDirectory, err)
		}
	}
	s.stub = httptest.NewServer(noaastub.NewHandler(source, s.clock.now))
	s.settings.worker.NOMADSBaseURL, s.settings.worker.NDBCBaseURL = s.stub.URL, s.stub.URL
	s.settings.worker.NOMADSRequestInterval = stubRequestInterval
	return nil
}

// restoreRealTime sets the clock back and starts the worker, without the data of any other time or mode.
func (s *server) restoreRealTime(ctx context.Context) error {
	s.stopWorker()
	s.clock.reset()
	if err := deleteGridSubdirectories(s.settings.api.GridDirectory, advancedSubdirectory); err != nil {
		return err
	}
	previousOrigin, err := replaceDataOrigin(ctx, s.pool, string(s.settings.mode))
	if err != nil {
		return err
	}
	isSameOrigin := previousOrigin == string(s.settings.mode)
	if !isSameOrigin {
		if err := s.deleteReports(ctx); err != nil {
			return err
		}
	}
	// The stub's buoy histories are laid out relative to the start, so they are always read again.
	if !isSameOrigin || s.settings.mode != liveMode {
		if _, err := s.pool.Exec(ctx, "TRUNCATE buoy_stations CASCADE"); err != nil {
			return fmt.Errorf("delete buoys: %w", err)
		}
	}
	if s.settings.mode == liveMode {
		return s.startWorker(ctx)
	}
	return s.catchUp(ctx)
}

// advanceClock moves the clock, and returns once the API answers for the new time.
func (s *server) advanceClock(ctx context.Context, duration time.Duration) error {
	s.stopWorker()
	if !s.clock.isAdvanced() {
		if _, err := replaceDataOrigin(ctx, s.pool, advancedClockOrigin); err != nil {
			return err
		}
		if err := linkDirectory(s.getGridDirectory(), filepath.Join(s.settings.api.GridDirectory, advancedSubdirectory)); err != nil {
			return fmt.Errorf("copy model steps: %w", err)
		}
	}
	s.clock.advance(duration)
	if err := s.catchUp(ctx); err != nil {
		return err
	}
	return s.reopenAPI(ctx)
}

// reset restores the start state. At real time the worker keeps running, so that frequent resets
// do not hold up the forecast.
func (s *server) reset(ctx context.Context) error {
	if s.clock.isAdvanced() {
		if err := s.restoreRealTime(ctx); err != nil {
			return err
		}
	}
	if err := s.deleteReports(ctx); err != nil {
		return err
	}
	if err := s.seedReports(ctx); err != nil {
		return err
	}
	return s.reopenAPI(ctx)
}

func (s *server) getGridDirectory() string {
	if s.clock.isAdvanced() {
		return filepath.Join(s.settings.api.GridDirectory, advancedSubdirectory)
	}
	return filepath.Join(s.settings.api.GridDirectory, string(s.settings.mode))
}

// reopenAPI replaces the API, and with it its caches and its per-address limit.
func (s *server) reopenAPI(ctx context.Context) error {
	settings := s.settings.api
	settings.GridDirectory = s.getGridDirectory()
	options := api.Options{Logger: s.logger, Now: s.clock.now, SimulatedModelName: simulatedModelNames[s.settings.mode]}
	replacement, err := api.Open(context.WithoutCancel(ctx), settings, options)
	if err != nil {
		return err
	}
	if s.api != nil {
		s.api.Close()
	}
	s.api = replacement
	return nil
}

func (s *server) close() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.stopWorker()
	if s.api != nil {
		s.api.Close()
	}
	if s.stub != nil {
		s.stub.Close()
	}
	if s.pool != nil {
		s.pool.Close()
	}
}
