package report_test

import (
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/report"
	"offing/server/internal/report/reporttest"
)

var wholeWorld = report.BoundingBox{West: -180, South: -90, East: 180, North: 90}

func createReport(t *testing.T, fixture *reporttest.Fixture, submission report.Submission) report.Report {
	t.Helper()
	created, err := fixture.Service.Create(t.Context(), submission)
	require.NoError(t, err)
	return created
}

func listReports(t *testing.T, fixture *reporttest.Fixture, box report.BoundingBox) []report.Report {
	t.Helper()
	reports, err := fixture.Service.List(t.Context(), box)
	require.NoError(t, err)
	return reports
}

func countRows(t *testing.T, fixture *reporttest.Fixture, table string) (rowCount int) {
	t.Helper()
	require.NoError(t, fixture.Pool.QueryRow(t.Context(), "SELECT count(*) FROM "+table).Scan(&rowCount))
	return rowCount
}

func TestCreatePublishesTheBlurredCell(t *testing.T) {
	actual := createReport(t, reporttest.NewFixture(t), reporttest.NewSubmission()).Cell

	assert.NotEqual(t, reporttest.Beach, actual)
	assert.InDelta(t, 36.01, actual.Lat, 0.005001)
	assert.InDelta(t, -122, actual.Lon, 0.005001)
}

func TestCreateFloorsTheTimeToFiveMinutes(t *testing.T) {
	created := createReport(t, reporttest.NewFixture(t), reporttest.NewSubmission())

	assert.Equal(t, time.Date(2027, time.March, 4, 12, 0, 0, 0, time.UTC), created.CreatedAt)
}

func TestCreateAppliesEachLimitAtItsBoundary(t *testing.T) {
	const surfer = "🏄🏽\u200d♀️"
	testCases := map[string]struct {
		modify   func(*report.Submission)
		expected error
	}{
		"accuracy of 100 m":      {func(s *report.Submission) { s.AccuracyMeters = 100 }, nil},
		"accuracy over 100 m":    {func(s *report.Submission) { s.AccuracyMeters = 100.1 }, report.ErrLowAccuracy},
		"fix age of 900 s":       {func(s *report.Submission) { s.FixAgeSeconds = 900 }, nil},
		"fix age over 900 s":     {func(s *report.Submission) { s.FixAgeSeconds = 900.1 }, report.ErrStaleFix},
		"2 km inland":            {func(s *report.Submission) { s.Fix = reporttest.Inland }, report.ErrNotAtShore},
		"140 emoji":              {func(s *report.Submission) { s.Note = new(strings.Repeat(surfer, 140)) }, nil},
		"141 letters":            {func(s *report.Submission) { s.Note = new(strings.Repeat("a", 141)) }, report.ErrNoteTooLong},
		"140 letters and a link": {func(s *report.Submission) { s.Note = new(strings.Repeat("a", 140) + " example.com") }, nil},
		"inaccurate and inland":  {func(s *report.Submission) { s.AccuracyMeters, s.Fix = 3000, reporttest.Inland }, report.ErrLowAccuracy},
	}
	fixture := reporttest.NewFixture(t)
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			submission := reporttest.NewSubmission()
			testCase.modify(&submission)

			_, err := fixture.Service.Create(t.Context(), submission)

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestCreateStoresANoteOfOnlyALinkAsNull(t *testing.T) {
	submission := reporttest.NewSubmission()
	submission.Note = new("https://example.com\x00")

	assert.Nil(t, createReport(t, reporttest.NewFixture(t), submission).Note)
}

func TestRetryReturnsTheFirstReportAfterItsFixIsStale(t *testing.T) {
	fixture := reporttest.NewFixture(t)
	submission := reporttest.NewSubmission()
	expected := createReport(t, fixture, submission)
	fixture.AdvanceClock(time.Hour)
	submission.FixAgeSeconds = 3600

	assert.Equal(t, expected, createReport(t, fixture, submission))
}

func TestConcurrentRetriesReturnOneReport(t *testing.T) {
	fixture := reporttest.NewFixture(t)
	submission := reporttest.NewSubmission()
	results := make([]report.Report, 20)

	var waitGroup sync.WaitGroup
	for index := range results {
		waitGroup.Go(func() {
			var err error
			results[index], err = fixture.Service.Create(t.Context(), submission)
			assert.NoError(t, err)
		})
	}
	waitGroup.Wait()

	stored := listReports(t, fixture, wholeWorld)
	require.Len(t, stored, 1)
	for _, actual := range results {
		assert.Equal(t, stored[0], actual)
	}
	assert.Equal(t, 1, countRows(t, fixture, "report_limit_entries"))
}

func TestCreateRefusesAUsedIDWithAnotherToken(t *testing.T) {
	fixture := reporttest.NewFixture(t)
	submission := reporttest.NewSubmission()
	submission.ID = createReport(t, fixture, reporttest.NewSubmission()).ID

	_, err := fixture.Service.Create(t.Context(), submission)

	assert.ErrorIs(t, err, report.ErrIDConflict)
}
