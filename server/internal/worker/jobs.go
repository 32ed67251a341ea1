package worker

import (
	"context"
	"time"

	"offing/server/internal/buoy"
	"offing/server/internal/ndbc"
	"offing/server/internal/nomads"
	"offing/server/internal/report"
	"offing/server/internal/waveingest"
)

func (w *Worker) buildJobs() ([]*job, error) {
	ingester, err := waveingest.New(waveingest.Options{
		GridDirectory:     w.settings.GridDirectory,
		HorizonHours:      w.settings.ForecastHorizonHours,
		DecodeParallelism: w.options.DecodeParallelism,
		Now:               w.options.Now,
		Logger:            w.options.Logger,
		NOMADS: nomads.Options{
			BaseURL:                w.settings.NOMADSBaseURL,
			WavePathTemplate:       w.settings.NOMADSWavePathTemplate,
			AtmospherePathTemplate: w.settings.NOMADSAtmospherePathTemplate,
			RequestInterval:        w.settings.NOMADSRequestInterval,
			StallTimeout:           w.settings.NOMADSStallTimeout,
		},
	})
	if err != nil {
		return nil, err
	}
	buoys := buoy.NewStore(w.storage.Pool, w.options.Now)
	poller := buoy.NewPoller(ndbc.NewClient(w.settings.NDBCBaseURL, w.options.Logger), buoys, w.options.Logger)

	estimatesJob := &job{
		name:     "buoy-estimates",
		schedule: "@hourly",
		timeout:  5 * time.Minute,
		run: func(ctx context.Context) error {
			// The model job may have published a step since the store last polled.
			if err := w.storage.Model.Refresh(); err != nil {
				return err
			}
			return buoys.UpdateModelEstimates(ctx, w.storage.Model)
		},
	}
	return []*job{
		{name: "model", schedule: "*/5 * * * *", timeout: time.Hour, run: ingester.Run, dependent: estimatesJob},
		{name: "buoys", schedule: "*/10 * * * *", timeout: 9 * time.Minute, run: poller.Poll, dependent: estimatesJob},
		estimatesJob,
		{
			name:     "report-expiry",
			schedule: "*/5 * * * *",
			timeout:  time.Minute,
			run:      func(ctx context.Context) error { return report.DeleteExpired(ctx, w.storage.Pool, w.options.Now()) },
		},
	}, nil
}
