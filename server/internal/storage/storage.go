// Package storage opens the two stores that the API and the worker share.
package storage

import (
	"context"
	"log/slog"

	"github.com/jackc/pgx/v5/pgxpool"

	"offing/server/internal/config"
	"offing/server/internal/database"
	"offing/server/internal/wavemodel"
)

// Storage is a process's access to the database and to the grid directory.
type Storage struct {
	Pool  *pgxpool.Pool
	Model *wavemodel.Store
}

// Open succeeds while the database is down or the grid directory is empty.
func Open(ctx context.Context, settings config.Shared, logger *slog.Logger) (Storage, error) {
	pool, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return Storage{}, err
	}
	model, err := wavemodel.OpenStore(settings.GridDirectory, logger)
	if err != nil {
		pool.Close()
		return Storage{}, err
	}
	return Storage{Pool: pool, Model: model}, nil
}

// Close closes the files and the connections.
func (s Storage) Close() {
	s.Model.Close()
	s.Pool.Close()
}
