// Command api serves the HTTP API until SIGINT or SIGTERM.
package main

import (
	"context"
	"log/slog"
	"os"
	"time"

	"offing/server/internal/api"
	"offing/server/internal/config"
	"offing/server/internal/process"
)

func main() {
	process.Run(run)
}

func run(ctx context.Context, logger *slog.Logger) error {
	settings, err := config.LoadAPI(os.Environ())
	if err != nil {
		return err
	}
	service, err := api.Open(ctx, settings, api.Options{Logger: logger, Now: time.Now})
	if err != nil {
		return err
	}
	defer service.Close()
	return service.Run(ctx)
}
