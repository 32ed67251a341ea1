package worker

import (
	"context"
	"errors"
	"log/slog"
	"strings"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/testutil"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// newCountedJob returns an hourly job and the number of its started runs.
func newCountedJob(name string, run func(context.Context) error) (*job, *atomic.Int32) {
	var runCount atomic.Int32
	return &job{name: name, schedule: "@hourly", timeout: 24 * time.Hour, run: func(ctx context.Context) error {
		runCount.Add(1)
		return run(ctx)
	}}, &runCount
}

// runJobs runs the jobs for a duration of fake time, which starts at midnight.
func runJobs(t *testing.T, duration time.Duration, jobs ...*job) *prometheus.Registry {
	t.Helper()
	registry := prometheus.NewRegistry()
	synctest.Test(t, func(t *testing.T) {
		scheduler, err := newScheduler(jobs, registry, slog.New(slog.DiscardHandler))
		require.NoError(t, err)
		ctx, cancel := context.WithTimeout(t.Context(), duration)
		defer cancel()
		scheduler.run(ctx)
	})
	return registry
}

func returnNoError(context.Context) error { return nil }

func returnError(context.Context) error { return errors.New("upstream failed") }

func waitForCancellation(ctx context.Context) error {
	<-ctx.Done()
	return ctx.Err()
}

func TestJobRunsAtStartAndOnSchedule(t *testing.T) {
	hourlyJob, runCount := newCountedJob("hourly", returnNoError)

	runJobs(t, 150*time.Minute, hourlyJob)

	assert.EqualValues(t, 3, runCount.Load())
}

func TestRunsOfOneJobDoNotOverlap(t *testing.T) {
	stalledJob, runCount := newCountedJob("stalled", waitForCancellation)

	runJobs(t, 150*time.Minute, stalledJob)

	assert.EqualValues(t, 1, runCount.Load())
}

func TestStalledRunTimesOutAndIsRetried(t *testing.T) {
	stalledJob, runCount := newCountedJob("stalled", waitForCancellation)
	stalledJob.timeout = time.Minute

	runJobs(t, 90*time.Second, stalledJob)

	assert.EqualValues(t, 2, runCount.Load())
}

func TestFailedJobIsRetriedWithBackoff(t *testing.T) {
	failingJob, runCount := newCountedJob("failing", returnError)

	runJobs(t, time.Minute, failingJob)

	assert.EqualValues(t, 5, runCount.Load(), "expected runs at 0, 2, 6, 14 and 30 s")
}

func TestPanicAndStallDoNotAffectOtherJobs(t *testing.T) {
	panickingJob, _ := newCountedJob("panicking", func(context.Context) error { panic("index out of range") })
	stalledJob, _ := newCountedJob("stalled", waitForCancellation)
	healthyJob, runCount := newCountedJob("healthy", returnNoError)

	runJobs(t, 150*time.Minute, panickingJob, stalledJob, healthyJob)

	assert.EqualValues(t, 3, runCount.Load())
}

func TestDependentJobRunsAfterItsSource(t *testing.T) {
	sourceJob, _ := newCountedJob("source", func(context.Context) error {
		time.Sleep(time.Minute)
		return nil
	})
	dependentJob, runCount := newCountedJob("dependent", returnNoError)
	sourceJob.dependent = dependentJob

	runJobs(t, 2*time.Minute, sourceJob, dependentJob)

	assert.EqualValues(t, 2, runCount.Load())
}

func TestFailuresAreCounted(t *testing.T) {
	failingJob, _ := newCountedJob("failing", returnError)

	registry := runJobs(t, 3*time.Second, failingJob)

	expected := `
		# HELP offing_job_runs_total Finished runs of a worker job, by result.
		# TYPE offing_job_runs_total counter
		offing_job_runs_total{result="failure",task="failing"} 2
		offing_job_runs_total{result="success",task="failing"} 0
	`
	assert.NoError(t, testutil.GatherAndCompare(registry, strings.NewReader(expected), "offing_job_runs_total"))
}
