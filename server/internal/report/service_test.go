package report_test

import (
	"math"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/report"
	"offing/server/internal/report/reporttest"
)

// insertReports stores a report at each cell, bypassing the checks. Their ages cycle through 23 hours.
func insertReports(tb testing.TB, fixture *reporttest.Fixture, cells []report.Position) {
	tb.Helper()
	var latitudes, longitudes []float64
	for _, cell := range cells {
		latitudes, longitudes = append(latitudes, cell.Lat), append(longitudes, cell.Lon)
	}
	_, err := fixture.Pool.Exec(tb.Context(), `
		INSERT INTO reports (id, delete_token_hash, cell, created_at, size, surface, note, wind_speed, wave_height)
		SELECT gen_random_uuid(), '', ST_Point(lon, lat, 4326), $3::timestamptz - number % 276 * interval '5 minutes',
			'chest', 'glassy', 'Clean lines', 4.2, 1.5
		FROM unnest($1::float8[], $2::float8[]) WITH ORDINALITY AS cells (lat, lon, number)`,
		latitudes, longitudes, fixture.Now())
	require.NoError(tb, err)
}

func TestListReturnsExactlyTheReportsInAnyBox(t *testing.T) {
	fixture := reporttest.NewFixture(t)
	random := rand.New(rand.NewPCG(3, 3))
	// A coarse lattice puts many reports on box edges, and makes some boxes lines or points.
	generatePosition := func() report.Position {
		return report.Position{Lat: float64(random.IntN(13)*15 - 90), Lon: float64(random.IntN(13)*30 - 180)}
	}
	cells := make([]report.Position, 200)
	for index := range cells {
		cells[index] = generatePosition()
	}
	insertReports(t, fixture, cells)

	for range 300 {
		first, second := generatePosition(), generatePosition()
		box := report.BoundingBox{West: first.Lon, East: second.Lon, South: min(first.Lat, second.Lat), North: max(first.Lat, second.Lat)}
		expected := slices.DeleteFunc(slices.Clone(cells), func(cell report.Position) bool {
			isInLongitude := cell.Lon >= box.West && cell.Lon <= box.East
			if box.West > box.East {
				isInLongitude = cell.Lon >= box.West || cell.Lon <= box.East
			}
			return !isInLongitude || cell.Lat < box.South || cell.Lat > box.North
		})

		var actual []report.Position
		for _, listed := range listReports(t, fixture, box) {
			actual = append(actual, listed.Cell)
		}
		require.ElementsMatch(t, expected, actual, "%+v", box)
	}
}

func TestListKeepsTheNewest500FromBothSidesOfTheAntimeridian(t *testing.T) {
	fixture := reporttest.NewFixture(t)
	cells := make([]report.Position, 276*4)
	for index := range cells {
		cells[index].Lon = math.Copysign(179.5, float64(index%2)-0.5)
	}
	insertReports(t, fixture, cells)

	actual := listReports(t, fixture, report.BoundingBox{West: 179, South: -1, East: -179, North: 1})

	require.Len(t, actual, 500)
	for index, listed := range actual {
		require.Equal(t, fixture.Now().Add(-time.Duration(index/4)*5*time.Minute), listed.CreatedAt)
	}
}

func TestReportIsHiddenFromItsExpiryTime(t *testing.T) {
	fixture := reporttest.NewFixture(t)
	created := createReport(t, fixture, reporttest.NewSubmission())

	fixture.AdvanceClock(created.ExpiresAt().Sub(fixture.Now()) - time.Second)
	assert.Len(t, listReports(t, fixture, wholeWorld), 1)
	fixture.AdvanceClock(time.Second)
	assert.Empty(t, listReports(t, fixture, wholeWorld))
	_, err := fixture.Service.Get(t.Context(), created.ID)
	assert.ErrorIs(t, err, report.ErrNotFound)
}

func TestDeleteExpiredKeepsOnlyTheLastDay(t *testing.T) {
	fixture := reporttest.NewFixture(t)
	createReport(t, fixture, reporttest.NewSubmission())
	fixture.AdvanceClock(2 * time.Hour)
	recent := createReport(t, fixture, reporttest.NewSubmission())
	fixture.AdvanceClock(23 * time.Hour)

	require.NoError(t, report.DeleteExpired(t.Context(), fixture.Pool, fixture.Now()))

	assert.Equal(t, []report.Report{recent}, listReports(t, fixture, wholeWorld))
	assert.Equal(t, 1, countRows(t, fixture, "reports"))
	assert.Equal(t, 1, countRows(t, fixture, "report_limit_entries"))
}
