package report_test

import (
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/database"
	"offing/server/internal/report"
	"offing/server/internal/report/reporttest"
)

func newSubmissionFromOneDevice() report.Submission {
	submission := reporttest.NewSubmission()
	submission.DeviceKey = "one-device"
	return submission
}

func assertRateLimited(t *testing.T, service *report.Service, expectedRetryAfter time.Duration) {
	t.Helper()
	_, err := service.Create(t.Context(), newSubmissionFromOneDevice())
	assert.Equal(t, report.RateLimitError{RetryAfter: expectedRetryAfter}, err)
}

func TestDeviceWaitsExactlyTenMinutes(t *testing.T) {
	fixture := reporttest.NewFixture(t)
	createReport(t, fixture, newSubmissionFromOneDevice())

	fixture.AdvanceClock(10*time.Minute - time.Second)
	assertRateLimited(t, fixture.Service, time.Second)
	fixture.AdvanceClock(time.Second)
	createReport(t, fixture, newSubmissionFromOneDevice())
}

func TestDeviceHasTenReportsInAnyTwentyFourHours(t *testing.T) {
	fixture := reporttest.NewFixture(t)
	// The reports span midnight UTC, which must not reset the count.
	for range 10 {
		createReport(t, fixture, newSubmissionFromOneDevice())
		fixture.AdvanceClock(2 * time.Hour)
	}

	fixture.AdvanceClock(4*time.Hour - time.Second)
	require.NoError(t, report.DeleteExpired(t.Context(), fixture.Pool, fixture.Now()))
	assertRateLimited(t, fixture.Service, time.Second)
	fixture.AdvanceClock(time.Second)
	createReport(t, fixture, newSubmissionFromOneDevice())
}

func TestConcurrentReportsFromOneDevicePublishOne(t *testing.T) {
	fixture := reporttest.NewFixture(t)
	var refusalCount atomic.Int32

	var waitGroup sync.WaitGroup
	for range 20 {
		waitGroup.Go(func() {
			if _, err := fixture.Service.Create(t.Context(), newSubmissionFromOneDevice()); err != nil {
				assert.ErrorIs(t, err, report.ErrRateLimited)
				refusalCount.Add(1)
			}
		})
	}
	waitGroup.Wait()

	assert.EqualValues(t, 19, refusalCount.Load())
	assert.Equal(t, 1, countRows(t, fixture, "reports"))
}

func TestDeviceLimitHoldsInAnotherProcess(t *testing.T) {
	fixture := reporttest.NewFixture(t)
	createReport(t, fixture, newSubmissionFromOneDevice())
	otherPool, err := database.Open(t.Context(), fixture.Pool.Config().ConnString())
	require.NoError(t, err)
	defer otherPool.Close()

	assertRateLimited(t, fixture.NewService(otherPool), 10*time.Minute)
}

func TestDeviceLimitHoldsWhenClocksDisagreeAtMidnight(t *testing.T) {
	fixture := reporttest.NewFixture(t)
	fixture.AdvanceClock(time.Date(2027, time.March, 5, 0, 0, 0, 0, time.UTC).Sub(fixture.Now()))
	createReport(t, fixture, newSubmissionFromOneDevice())
	fixture.AdvanceClock(-time.Second)

	assertRateLimited(t, fixture.Service, 10*time.Minute+time.Second)
}

func TestDeviceCanReportAfterTheClockIsSetBack(t *testing.T) {
	fixture := reporttest.NewFixture(t)
	createReport(t, fixture, newSubmissionFromOneDevice())
	fixture.AdvanceClock(-25 * time.Hour)

	createReport(t, fixture, newSubmissionFromOneDevice())
}

func TestRefusedReportCostsNothing(t *testing.T) {
	fixture := reporttest.NewFixture(t)
	inland := newSubmissionFromOneDevice()
	inland.Fix = reporttest.Inland
	_, err := fixture.Service.Create(t.Context(), inland)
	require.ErrorIs(t, err, report.ErrNotAtShore)

	createReport(t, fixture, newSubmissionFromOneDevice())
}

func TestDeletionRefundsNothing(t *testing.T) {
	fixture := reporttest.NewFixture(t)
	submission := newSubmissionFromOneDevice()
	createReport(t, fixture, submission)
	require.NoError(t, fixture.Service.Delete(t.Context(), submission.ID, submission.DeleteToken))

	assertRateLimited(t, fixture.Service, 10*time.Minute)
}

func TestLimitEntriesOfOneDeviceShareNoTagOrTimeMask(t *testing.T) {
	fixture := reporttest.NewFixture(t)
	for range 5 {
		createReport(t, fixture, newSubmissionFromOneDevice())
		fixture.AdvanceClock(12 * time.Hour)
	}

	// The true times are whole hours apart, so equal masks would give equal minutes and seconds.
	var tagCount, maskCount int
	require.NoError(t, fixture.Pool.QueryRow(t.Context(), `
		SELECT count(DISTINCT substring(tag FOR 4)), count(DISTINCT extract(epoch FROM masked_time) % 3600)
		FROM report_limit_entries`).Scan(&tagCount, &maskCount))
	assert.Equal(t, 5, tagCount)
	assert.Equal(t, 5, maskCount)
}
