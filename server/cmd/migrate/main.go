// Command migrate applies the schema migrations and imports the shoreline, then exits. It is idempotent.
package main

import (
	"context"
	"errors"
	"log/slog"
	"os"

	"offing/server/internal/coastline/coastlinedata"
	"offing/server/internal/database"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	if err := run(context.Background(), os.Getenv("DATABASE_URL"), logger); err != nil {
		logger.Error("migration failed", "error", err)
		os.Exit(1)
	}
}

func run(ctx context.Context, databaseURL string, logger *slog.Logger) error {
	if databaseURL == "" {
		return errors.New("environment variable DATABASE_URL is required")
	}
	pool, err := database.Open(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()

	if err := database.Migrate(pool); err != nil {
		return err
	}
	if err := coastlinedata.Import(ctx, pool, logger); err != nil {
		return err
	}
	logger.InfoContext(ctx, "database is up to date")
	return nil
}
