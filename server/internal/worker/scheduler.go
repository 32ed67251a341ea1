package worker

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/robfig/cron/v3"

	"offing/server/internal/metrics"
)

// scheduler runs jobs independently of each other.
type scheduler struct {
	jobs   []*job
	cron   *cron.Cron
	logger *slog.Logger
}

func newScheduler(jobs []*job, registerer prometheus.Registerer, logger *slog.Logger) (*scheduler, error) {
	schedules := cron.New(cron.WithLocation(time.UTC))
	for _, job := range jobs {
		job.triggers = make(chan struct{}, 1)
		job.metrics = metrics.NewJob(registerer, job.name)
		if _, err := schedules.AddFunc(job.schedule, job.trigger); err != nil {
			return nil, fmt.Errorf("schedule job %s: %w", job.name, err)
		}
	}
	return &scheduler{jobs: jobs, cron: schedules, logger: logger}, nil
}

// run returns when ctx has ended and every job has stopped.
func (s *scheduler) run(ctx context.Context) {
	s.cron.Start()
	defer s.cron.Stop()
	var runningJobs sync.WaitGroup
	for _, job := range s.jobs {
		runningJobs.Go(func() { job.runUntilCanceled(ctx, s.logger) })
	}
	runningJobs.Wait()
}
