// Package worker assembles and schedules the jobs that fetch NOAA's data and delete expired data.
package worker

import (
	"context"
	"log/slog"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"golang.org/x/sync/errgroup"

	"offing/server/internal/config"
	"offing/server/internal/metrics"
	"offing/server/internal/storage"
)

// Options is what a Worker takes from its process rather than from the environment.
type Options struct {
	Logger *slog.Logger
	// Now decides which data is current. Schedules and timeouts follow the system clock.
	Now func() time.Time
	// DecodeParallelism is the number of cores that decode a model step. Zero selects all, up to 4.
	DecodeParallelism int
}

// Worker owns the jobs and their resources.
type Worker struct {
	settings  config.Worker
	options   Options
	storage   storage.Storage
	registry  *prometheus.Registry
	scheduler *scheduler
}

// Open prepares the jobs. It succeeds while the database or NOAA is down.
func Open(ctx context.Context, settings config.Worker, options Options) (*Worker, error) {
	stores, err := storage.Open(ctx, settings.Shared, options.Logger)
	if err != nil {
		return nil, err
	}
	worker := &Worker{settings: settings, options: options, storage: stores, registry: metrics.NewRegistry()}
	jobs, err := worker.buildJobs()
	if err == nil {
		worker.scheduler, err = newScheduler(jobs, worker.registry, options.Logger)
	}
	if err != nil {
		worker.Close()
		return nil, err
	}
	return worker, nil
}

// Run runs each job at once and then on its schedule, and serves the metrics, until ctx ends.
func (w *Worker) Run(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return metrics.Serve(ctx, w.settings.MetricsListenAddress, w.registry, w.options.Logger) })
	w.scheduler.run(ctx)
	return group.Wait()
}

// Close releases the resources after Run has returned.
func (w *Worker) Close() {
	w.storage.Close()
}
