package worker

import (
	"context"
	"time"

	"offing/server/internal/buoy"
	"offing/server/internal/ndbc"
	"offing/server/internal/report"
)

func (w *Worker) buildJobs() []*job {
	buoys := buoy.NewStore(w.pool, w.options.Now)
	poller := buoy.NewPoller(ndbc.NewClient(w.settings.NDBCBaseURL), buoys, w.options.Logger)

	estimatesJob := &job{
		name:     "buoy-estimates",
		schedule: "@hourly",
		timeout:  5 * time.Minute,
		run: func(ctx context.Context) error {
			if err := w.model.Refresh(); err != nil {
				return err
			}
			return buoys.UpdateModelEstimates(ctx, w.model)
		},
	}
	return []*job{
		{name: "buoys", schedule: "*/10 * * * *", timeout: 9 * time.Minute, run: poller.Poll, dependent: estimatesJob},
		estimatesJob,
		{
			name:     "report-expiry",
			schedule: "*/5 * * * *",
			timeout:  time.Minute,
			run:      func(ctx context.Context) error { return report.DeleteExpired(ctx, w.pool, w.options.Now()) },
		},
	}
}
