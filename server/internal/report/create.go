package report

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"offing/server/internal/coastline"
)

const (
	maxAccuracyMeters  = 100
	maxFixAgeSeconds   = 900
	createdAtPrecision = 5 * time.Minute
)

// Create verifies and publishes a submission. A repeated ID and DeleteToken return the first report without any
// other check, so a client can retry after a lost response.
func (service *Service) Create(ctx context.Context, submission Submission) (Report, error) {
	if previous, err := service.FindPrevious(ctx, submission); !errors.Is(err, ErrNotFound) {
		return previous, err
	}
	conditions, err := sanitizeConditions(submission.Conditions)
	if err != nil {
		return Report{}, err
	}
	if err := service.verifyFix(ctx, submission); err != nil {
		return Report{}, err
	}

	now := service.now()
	cell := snapToCell(submission.Fix)
	report := Report{
		ID:         submission.ID,
		Cell:       addJitter(cell),
		CreatedAt:  now.UTC().Truncate(createdAtPrecision),
		Conditions: conditions,
		Weather:    service.weather.findWeather(ctx, cell, now),
	}
	// The insert comes first so that a concurrent retry is recognised before it meets the limit.
	err = pgx.BeginFunc(ctx, service.pool, func(tx pgx.Tx) error {
		if err := insertReport(ctx, tx, report, submission.DeleteToken); err != nil {
			return err
		}
		return chargeDeviceLimit(ctx, tx, submission.DeviceKey, now)
	})
	if errors.Is(err, errDuplicateID) {
		return service.FindPrevious(ctx, submission)
	}
	if err != nil {
		return Report{}, err
	}
	return report, nil
}

// FindPrevious returns the report with the submission's ID and DeleteToken, ErrIDConflict or ErrNotFound.
func (service *Service) FindPrevious(ctx context.Context, submission Submission) (Report, error) {
	var report Report
	var hasSameToken bool
	row := service.pool.QueryRow(ctx, "SELECT "+reportColumns+", delete_token_hash = $2 FROM reports WHERE id = $1",
		submission.ID, hashDeleteToken(submission.DeleteToken))
	err := row.Scan(append(report.listScanTargets(), &hasSameToken)...)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return Report{}, ErrNotFound
	case err != nil:
		return Report{}, fmt.Errorf("query previous report: %w", err)
	case !hasSameToken:
		return Report{}, ErrIDConflict
	}
	return report, nil
}

func sanitizeConditions(conditions Conditions) (Conditions, error) {
	if conditions.Note == nil {
		return conditions, nil
	}
	note := sanitizeNote(*conditions.Note)
	if countGraphemes(note) > maxNoteLength {
		return Conditions{}, ErrNoteTooLong
	}
	conditions.Note = nil
	if note != "" {
		conditions.Note = &note
	}
	return conditions, nil
}

func (service *Service) verifyFix(ctx context.Context, submission Submission) error {
	if submission.AccuracyMeters > maxAccuracyMeters {
		return ErrLowAccuracy
	}
	if submission.FixAgeSeconds > maxFixAgeSeconds {
		return ErrStaleFix
	}
	isAtShore, err := coastline.IsAtShore(ctx, service.pool, submission.Fix.Lat, submission.Fix.Lon)
	if err != nil {
		return err
	}
	if !isAtShore {
		return ErrNotAtShore
	}
	return nil
}
