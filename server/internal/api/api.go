// Package api assembles the HTTP API from its settings.
package api

import (
	"cmp"
	"context"
	"log/slog"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"golang.org/x/sync/errgroup"

	"offing/server/internal/buoy"
	"offing/server/internal/config"
	"offing/server/internal/database"
	"offing/server/internal/httpapi"
	"offing/server/internal/httpserver"
	"offing/server/internal/metrics"
	"offing/server/internal/report"
	"offing/server/internal/wavemodel"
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
	pool     *pgxpool.Pool
	model    *wavemodel.Store
	registry *prometheus.Registry
}

// Open builds the handler. It succeeds while the database is down or the grid directory is empty.
func Open(ctx context.Context, settings config.API, options Options) (*API, error) {
	pool, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return nil, err
	}
	model, err := wavemodel.OpenStore(settings.GridDirectory, options.Logger)
	if err != nil {
		pool.Close()
		return nil, err
	}
	api := &API{settings: settings, options: options, pool: pool, model: model, registry: metrics.NewRegistry()}
	if api.Handler, err = httpapi.NewHandler(api.buildDependencies()); err != nil {
		api.Close()
		return nil, err
	}
	return api, nil
}

func (a *API) buildDependencies() httpapi.Dependencies {
	buoys := buoy.NewStore(a.pool, a.options.Now)
	weather := report.WeatherSources{Stations: buoys, Model: a.model, Logger: a.options.Logger}
	return httpapi.Dependencies{
		Logger:             a.options.Logger,
		MetricsRegisterer:  a.registry,
		Now:                a.options.Now,
		TrustedProxies:     a.settings.TrustedProxies,
		Model:              a.model,
		ModelName:          cmp.Or(a.options.SimulatedModelName, modelName),
		IsModelSimulated:   a.options.SimulatedModelName != "",
		Buoys:              buoys,
		Reports:            report.NewService(a.pool, weather, a.options.Now),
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
	a.model.Close()
	a.pool.Close()
}
