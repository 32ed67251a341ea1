package devserver

import (
	"context"
	"fmt"
	"sync"
	"time"

	"offing/server/internal/buoy"
	"offing/server/internal/ndbc"
	"offing/server/internal/report"
	"offing/server/internal/wavemodel"
	"offing/server/internal/worker"
)

// decodeParallelism leaves cores to the bundler and the editor while the forecast loads.
const decodeParallelism = 2

// startWorker runs the production worker on the current grid directory, until stopWorker.
func (s *server) startWorker(ctx context.Context) error {
	settings := s.settings.worker
	settings.GridDirectory = s.getGridDirectory()
	options := worker.Options{Logger: s.logger, Now: s.clock.now, DecodeParallelism: decodeParallelism}
	service, err := worker.Open(context.WithoutCancel(ctx), settings, options)
	if err != nil {
		return err
	}
	workerContext, cancel := context.WithCancel(context.WithoutCancel(ctx))
	var running sync.WaitGroup
	running.Go(func() {
		defer service.Close()
		if err := service.Run(workerContext); err != nil {
			s.logger.Error("worker stopped", "error", err)
		}
	})
	s.stopRunningWorker = func() {
		cancel()
		running.Wait()
	}
	return nil
}

func (s *server) stopWorker() {
	if s.stopRunningWorker != nil {
		s.stopRunningWorker()
		s.stopRunningWorker = nil
	}
}

// catchUp starts the worker, and returns once the buoys, the reports and the current model step match the clock.
func (s *server) catchUp(ctx context.Context) error {
	buoys := buoy.NewStore(s.pool, s.clock.now)
	if err := buoy.NewPoller(ndbc.NewClient(s.stub.URL, s.logger), buoys, s.logger).Poll(ctx); err != nil {
		return err
	}
	if err := report.DeleteExpired(ctx, s.pool, s.clock.now()); err != nil {
		return err
	}
	if err := s.startWorker(ctx); err != nil {
		return err
	}
	model, err := wavemodel.OpenStore(s.getGridDirectory(), s.logger)
	if err != nil {
		return err
	}
	defer model.Close()
	if err := waitForStep(ctx, model, s.clock.now()); err != nil {
		return err
	}
	return s.seedModelEstimates(ctx, buoys, model)
}

// waitForStep returns once model has the waves of the hour closest to now, and weather for reports.
func waitForStep(ctx context.Context, model *wavemodel.Store, now time.Time) error {
	const timeout, pollInterval = 2 * time.Minute, 50 * time.Millisecond
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	for {
		if err := model.Refresh(); err != nil {
			return err
		}
		step, stepErr := model.FindStep(now)
		_, weatherErr := model.ReadAtmosphere(0, 0, now)
		if stepErr == nil && weatherErr == nil && step.ValidTime.Equal(now.Round(time.Hour)) {
			return nil
		}
		select {
		case <-ctx.Done():
			return fmt.Errorf("wait for the model step of %s: %w", now.UTC().Format(time.RFC3339), ctx.Err())
		case <-time.After(pollInterval):
		}
	}
}
