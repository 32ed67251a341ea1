package worker

import (
	"context"
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"offing/server/internal/metrics"
)

const (
	firstRetryDelay = 2 * time.Second
	maxRetryDelay   = 10 * time.Minute
)

// job is a recurring task. It has one goroutine, so its runs never overlap.
type job struct {
	name string
	// schedule is a cron expression in UTC.
	schedule string
	timeout  time.Duration
	run      func(context.Context) error
	// dependent, when set, is triggered after each run.
	dependent *job

	// triggers holds at most one request, so the triggers during a run add up to one further run.
	triggers chan struct{}
	metrics  metrics.Job
}

func (j *job) trigger() {
	select {
	case j.triggers <- struct{}{}:
	default:
	}
}

// runUntilCanceled runs the job at once, on each trigger, and with exponential backoff after a failure.
func (j *job) runUntilCanceled(ctx context.Context, logger *slog.Logger) {
	retryDelay := firstRetryDelay
	for {
		startTime := time.Now()
		err := j.runOnce(ctx)
		if ctx.Err() != nil {
			return
		}
		duration := time.Since(startTime)
		j.metrics.Observe(duration, err)
		if j.dependent != nil {
			j.dependent.trigger()
		}

		var retryTimer <-chan time.Time
		if err == nil {
			logger.DebugContext(ctx, "job finished", "job", j.name, "duration", duration)
			retryDelay = firstRetryDelay
		} else {
			logger.ErrorContext(ctx, "job failed", "job", j.name, "error", err, "retryDelay", retryDelay)
			retryTimer = time.After(retryDelay)
			retryDelay = min(2*retryDelay, maxRetryDelay)
		}
		select {
		case <-ctx.Done():
			return
		case <-j.triggers:
		case <-retryTimer:
		}
	}
}

func (j *job) runOnce(ctx context.Context) (err error) {
	defer func() {
		if panicValue := recover(); panicValue != nil {
			err = fmt.Errorf("panic: %v\n%s", panicValue, debug.Stack())
		}
	}()
	ctx, cancel := context.WithTimeout(ctx, j.timeout)
	defer cancel()
	return j.run(ctx)
}
