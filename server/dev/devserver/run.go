// Package devserver wires the production API and worker to the NOAA stub and an adjustable clock.
package devserver

import (
	"context"
	"io"

	"golang.org/x/sync/errgroup"

	"offing/server/internal/httpserver"
)

// Options configures Run.
type Options struct {
	// Environment has the form of os.Environ.
	Environment []string
	// Output receives the progress lines.
	Output io.Writer
	// IsLive selects NOAA's servers instead of the stub.
	IsLive bool
	// IsFresh drops the database and deletes the model steps first.
	IsFresh bool
	// GridSpacingDegrees is the spacing of the simulated wave grid.
	GridSpacingDegrees float64
}

// Run serves until ctx ends. Requests that arrive during start-up wait until it is complete.
func Run(ctx context.Context, options Options) error {
	settings, err := loadSettings(options)
	if err != nil {
		return err
	}
	group, ctx := errgroup.WithContext(ctx)
	server := &server{settings: settings, logger: newLogger(options.Output, settings.logLevel), lifetime: ctx}
	defer server.close()

	server.mutex.Lock()
	group.Go(func() error {
		defer server.mutex.Unlock()
		return server.start(ctx)
	})
	group.Go(func() error {
		return httpserver.Serve(ctx, "api", settings.api.HTTPListenAddress, server.newHandler(), server.logger)
	})
	return group.Wait()
}
