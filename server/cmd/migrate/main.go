// Command migrate applies the schema migrations and imports the shoreline, then exits. It is idempotent.
package main

import (
	"context"
	"errors"
	"log/slog"
	"os"

	"offing/server/internal/coastline/coastlinedata"
	"offing/server/internal/database"
	"offing/server/internal/process"
)

func main() {
	process.Run(run)
}

func run(ctx context.Context, logger *slog.Logger) error {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return errors.New("environment variable DATABASE_URL is required")
	}
	pool, err := database.Open(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()

	if err := database.Migrate(ctx, pool); err != nil {
		return err
	}
	if err := database.DisableParameterLogging(ctx, pool); err != nil {
		logger.WarnContext(ctx, "PostgreSQL can log query parameters until an administrator disables that", "error", err)
	}
	if err := coastlinedata.Import(ctx, pool, logger); err != nil {
		return err
	}
	logger.InfoContext(ctx, "database is up to date")
	return nil
}
