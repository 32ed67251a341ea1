// Package buoy keeps the history of NDBC stations, and the wave model's estimates at their positions.
package buoy

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	// HistoryDuration is the longest history that the API serves.
	HistoryDuration = 72 * time.Hour
	staleAge        = 3 * time.Hour
	maxSilence      = 7 * 24 * time.Hour
	// A station about to leave the list still needs the values from before its last wave sample.
	retention = maxSilence + staleAge
	// A row stamped further ahead than this has a wrong date, and would hide every real row after it.
	maxClockSkew = 15 * time.Minute
)

var (
	// ErrNotFound means that no station matches.
	ErrNotFound = errors.New("station not found")
	// ErrNoObservations means that no observation is stored.
	ErrNoObservations = errors.New("no buoy observations")
)

// Store reads and writes buoy data in PostgreSQL.
type Store struct {
	pool *pgxpool.Pool
	now  func() time.Time
}

// NewStore returns a store that judges ages by now.
func NewStore(pool *pgxpool.Pool, now func() time.Time) *Store {
	return &Store{pool, now}
}

// GetNewestObservationTime returns the time of the newest row of any station, or ErrNoObservations.
func (store *Store) GetNewestObservationTime(ctx context.Context) (time.Time, error) {
	var newestTime time.Time
	err := store.pool.QueryRow(ctx,
		`SELECT time FROM buoy_observations WHERE time <= $1 ORDER BY time DESC LIMIT 1`,
		store.now().Add(maxClockSkew),
	).Scan(&newestTime)
	if errors.Is(err, pgx.ErrNoRows) {
		return time.Time{}, ErrNoObservations
	}
	if err != nil {
		return time.Time{}, fmt.Errorf("query newest observation time: %w", err)
	}
	return newestTime, nil
}

// DeleteExpired removes the rows that no query can return any more.
func (store *Store) DeleteExpired(ctx context.Context) error {
	cutoff := store.now().Add(-retention)
	batch := &pgx.Batch{}
	batch.Queue(`DELETE FROM buoy_observations WHERE time < $1`, cutoff)
	batch.Queue(`DELETE FROM buoy_splits WHERE time < $1`, cutoff)
	batch.Queue(`DELETE FROM buoy_model_estimates WHERE time < $1`, cutoff)
	return store.executeBatch(ctx, "delete expired buoy rows", batch)
}

func (store *Store) executeBatch(ctx context.Context, description string, batch *pgx.Batch) error {
	if err := store.pool.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("%s: %w", description, err)
	}
	return nil
}
