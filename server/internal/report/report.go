// Package report verifies, blurs, stores and expires anonymous shore reports.
package report

import (
	"errors"
	"time"

	"github.com/google/uuid"
)

const lifetime = 24 * time.Hour

// The errors hold no request values, so they are safe to log.
var (
	ErrNotFound    = errors.New("report not found")
	ErrIDConflict  = errors.New("report id exists with another delete token")
	ErrNoteTooLong = errors.New("note exceeds 140 grapheme clusters")
	ErrLowAccuracy = errors.New("fix accuracy exceeds 100 m")
	ErrStaleFix    = errors.New("fix age exceeds 900 s")
	ErrNotAtShore  = errors.New("fix is more than 300 m from a shoreline")
	ErrRateLimited = errors.New("report rate limit exceeded")
)

// RateLimitError is ErrRateLimited with the time until a report can be accepted.
type RateLimitError struct {
	RetryAfter time.Duration
}

func (RateLimitError) Error() string { return ErrRateLimited.Error() }
func (RateLimitError) Unwrap() error { return ErrRateLimited }

// Position is a latitude and a longitude in degrees.
type Position struct {
	Lat, Lon float64
}

// Conditions is what the reporter saw. openapi.yaml lists the descriptors' values.
type Conditions struct {
	Size    string
	Surface string
	Shape   *string
	Crowd   *string
	Note    *string
}

// Submission is a request to publish a report.
type Submission struct {
	ID          uuid.UUID
	DeleteToken string
	DeviceKey   string
	// Fix is the device's exact position. It must not reach a log, an error or the database.
	Fix            Position
	AccuracyMeters float64
	FixAgeSeconds  float64
	Conditions
}

// Report is a published report.
type Report struct {
	ID        uuid.UUID
	Cell      Position
	CreatedAt time.Time
	Conditions
	Weather Weather
}

// ExpiresAt returns the first instant at which the report is hidden.
func (report Report) ExpiresAt() time.Time {
	return report.CreatedAt.Add(lifetime)
}
