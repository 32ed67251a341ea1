// Command worker ingests the wave model and the buoys, and deletes expired data, until SIGINT or SIGTERM.
package main

import (
	"context"
	"log/slog"
	"os"
	"time"

	"offing/server/internal/config"
	"offing/server/internal/process"
	"offing/server/internal/worker"
)

func main() {
	process.Run(run)
}

func run(ctx context.Context, logger *slog.Logger) error {
	settings, err := config.LoadWorker(os.Environ())
	if err != nil {
		return err
	}
	service, err := worker.Open(ctx, settings, worker.Options{Logger: logger, Now: time.Now})
	if err != nil {
		return err
	}
	defer service.Close()
	return service.Run(ctx)
}
