// Package api assembles the HTTP API from its settings.
package api

import (
	"cmp"
	"context"
	"log/slog"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"golang.org/x/sync/errgroup"

	"offing/server/internal/buoy"
	"offing/server/internal/config"
	"offing/server/internal/httpapi"
	"offing/server/internal/httpserver"
	"offing/server/internal/metrics"
	"offing/server/internal/report"
	"offing/server/internal/storage"
)

const modelName = "NOAA GFS-Wave"

// Options is what an API takes from its process rather than from the environment.
type Options struct {
	Logger *slog.Logger
	Now    func() time.Time
	// SimulatedModelName, when set, is the modelName of /grid, and marks the data as simulated.
	SimulatedModelName string
}

// API owns the handler and its resources.
type API struct {
	// Handler is what Run serves. A caller may wrap it first.
	Handler http.Handler

	settings config.API
	options  Options
	storage  storage.Storage
	registry *prometheus.Registry
}

// Open builds the handler. It succeeds while the database is down or the grid directory is empty.
func Open(ctx context.Context, settings config.API, options Options) (*API, error) {
	stores, err := storage.Open(ctx, settings.Shared, options.Logger)
	if err != nil {
		return nil, err
	}
	api := &API{settings: settings, options: options, storage: stores, registry: metrics.NewRegistry()}
	if api.Handler, err = httpapi.NewHandler(api.buildDependencies()); err != nil {
		api.Close()
		return nil, err
	}
	return api, nil
}

func (a *API) buildDependencies() httpapi.Dependencies {
	buoys := buoy.NewStore(a.storage.Pool, a.options.Now)
	weather := report.WeatherSources{Stations: buoys, Model: a.storage.Model, Logger: a.options.Logger}
	return httpapi.Dependencies{
		Logger:             a.options.Logger,
		MetricsRegisterer:  a.registry,
		Now:                a.options.Now,
		TrustedProxies:     a.settings.TrustedProxies,
		Model:              a.storage.Model,
		ModelName:          cmp.Or(a.options.SimulatedModelName, modelName),
		IsModelSimulated:   a.options.SimulatedModelName != "",
		Buoys:              buoys,
		Reports:            report.NewService(a.storage.Pool, weather, a.options.Now),
		ReportAddressLimit: report.NewAddressLimit(a.settings.ReportRateLimitPerIP),
	}
}

// Run serves the API and the metrics until ctx ends, then waits for the requests in progress.
func (a *API) Run(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		return httpserver.Serve(ctx, "api", a.settings.HTTPListenAddress, a.Handler, a.options.Logger)
	})
	group.Go(func() error { return metrics.Serve(ctx, a.settings.MetricsListenAddress, a.registry, a.options.Logger) })
	return group.Wait()
}

// Close releases the resources after the last request.
func (a *API) Close() {
	a.storage.Close()
}
