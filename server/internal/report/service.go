package report

import (
	"cmp"
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

const maxListLength = 500

// Service publishes, reads and deletes reports.
type Service struct {
	pool    *pgxpool.Pool
	weather WeatherSources
	now     func() time.Time
}

// NewService returns a service that takes every time from now, never from the database's clock.
func NewService(pool *pgxpool.Pool, weather WeatherSources, now func() time.Time) *Service {
	return &Service{pool: pool, weather: weather, now: now}
}

// Get returns an unexpired report, or ErrNotFound.
func (service *Service) Get(ctx context.Context, id uuid.UUID) (Report, error) {
	var report Report
	err := service.pool.QueryRow(ctx,
		"SELECT "+reportColumns+" FROM reports WHERE id = $1 AND created_at > $2", id, service.now().Add(-lifetime),
	).Scan(report.listScanTargets()...)
	if errors.Is(err, pgx.ErrNoRows) {
		return Report{}, ErrNotFound
	}
	if err != nil {
		return Report{}, fmt.Errorf("query report: %w", err)
	}
	return report, nil
}

// List returns the newest 500 unexpired reports in box, newest first.
func (service *Service) List(ctx context.Context, box BoundingBox) ([]Report, error) {
	var reports []Report
	for _, part := range box.splitAtAntimeridian() {
		// A small box needs the spatial index and a large one the time index, so the plan must not be cached.
		rows, _ := service.pool.Query(ctx, `
			SELECT `+reportColumns+` FROM reports
			WHERE cell && ST_MakeEnvelope($1, $2, $3, $4, 4326) AND created_at > $5
			ORDER BY created_at DESC, id LIMIT $6`,
			pgx.QueryExecModeCacheDescribe,
			part.West, part.South, part.East, part.North, service.now().Add(-lifetime), maxListLength)
		var report Report
		_, err := pgx.ForEachRow(rows, report.listScanTargets(), func() error {
			reports = append(reports, report)
			return nil
		})
		if err != nil {
			return nil, fmt.Errorf("query reports: %w", err)
		}
	}
	slices.SortFunc(reports, func(first, second Report) int {
		return cmp.Or(second.CreatedAt.Compare(first.CreatedAt), slices.Compare(first.ID[:], second.ID[:]))
	})
	return reports[:min(len(reports), maxListLength)], nil
}

// Delete removes a report, and returns ErrNotFound for an unknown id and a wrong deleteToken alike.
// The report still counts towards its device's limit.
func (service *Service) Delete(ctx context.Context, id uuid.UUID, deleteToken string) error {
	result, err := service.pool.Exec(ctx,
		"DELETE FROM reports WHERE id = $1 AND delete_token_hash = $2", id, hashDeleteToken(deleteToken))
	if err != nil {
		return fmt.Errorf("delete report: %w", err)
	}
	if result.RowsAffected() == 0 {
		return ErrNotFound
	}
	return nil
}

// DeleteExpired removes the reports and the device limit rows that are over 24 hours old at now.
func DeleteExpired(ctx context.Context, pool *pgxpool.Pool, now time.Time) error {
	if _, err := pool.Exec(ctx, "DELETE FROM reports WHERE created_at <= $1", now.Add(-lifetime)); err != nil {
		return fmt.Errorf("delete expired reports: %w", err)
	}
	if _, err := pool.Exec(ctx, "DELETE FROM report_limit_entries WHERE masked_time <= $1", now.Add(-limitWindow)); err != nil {
		return fmt.Errorf("delete expired limit entries: %w", err)
	}
	return nil
}

func hashDeleteToken(deleteToken string) []byte {
	digest := sha256.Sum256([]byte(deleteToken))
	return digest[:]
}
