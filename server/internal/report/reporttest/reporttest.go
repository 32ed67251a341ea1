// Package reporttest provides a report service on its own database, with one shoreline and a settable clock.
package reporttest

import (
	"bytes"
	"crypto/rand"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"offing/server/internal/buoy"
	"offing/server/internal/database/databasetest"
	"offing/server/internal/report"
	"offing/server/internal/wavemodel/wavemodeltest"
)

var (
	// StartTime is the initial time of a fixture's clock.
	StartTime = time.Date(2027, time.March, 4, 12, 3, 27, 0, time.UTC)
	// Beach is 110 m from the fixture's shoreline, which follows the meridian 122° W.
	Beach = report.Position{Lat: 36.0137529, Lon: -122.0012468}
	// Inland is 2 km from that shoreline.
	Inland = report.Position{Lat: 36.0137529, Lon: -121.9777531}
)

// Fixture is a service whose weather sources start empty.
type Fixture struct {
	Service  *report.Service
	Pool     *pgxpool.Pool
	Stations *buoy.Store
	Model    *wavemodeltest.Store
	Logger   *slog.Logger
	// Log receives Logger's output.
	Log         bytes.Buffer
	clockOffset atomic.Int64
}

// NewFixture returns a fixture that is released when the test ends.
func NewFixture(tb testing.TB) *Fixture {
	tb.Helper()
	fixture := &Fixture{Pool: databasetest.NewPool(tb), Model: wavemodeltest.NewStore(tb)}
	fixture.Logger = slog.New(slog.NewTextHandler(&fixture.Log, &slog.HandlerOptions{Level: slog.LevelDebug}))
	fixture.Stations = buoy.NewStore(fixture.Pool, fixture.Now)
	fixture.Service = fixture.NewService(fixture.Pool)
	_, err := fixture.Pool.Exec(tb.Context(), "INSERT INTO shoreline VALUES ('MULTILINESTRING((-122 35, -122 37))')")
	require.NoError(tb, err)
	return fixture
}

// NewService returns another service with the fixture's clock and model, as a second process would have.
func (fixture *Fixture) NewService(pool *pgxpool.Pool) *report.Service {
	weather := report.WeatherSources{
		Stations: buoy.NewStore(pool, fixture.Now), Model: fixture.Model.Store, Logger: fixture.Logger,
	}
	return report.NewService(pool, weather, fixture.Now)
}

// Now returns the fixture's time, which only AdvanceClock changes.
func (fixture *Fixture) Now() time.Time {
	return StartTime.Add(time.Duration(fixture.clockOffset.Load()))
}

// AdvanceClock adds duration, which may be negative, to the fixture's time.
func (fixture *Fixture) AdvanceClock(duration time.Duration) {
	fixture.clockOffset.Add(int64(duration))
}

// NewSubmission returns a valid submission from a new device at Beach.
func NewSubmission() report.Submission {
	return report.Submission{
		ID:             uuid.New(),
		DeleteToken:    rand.Text(),
		DeviceKey:      rand.Text(),
		Fix:            Beach,
		AccuracyMeters: 10,
		Conditions:     report.Conditions{Size: "chest", Surface: "glassy"},
	}
}
