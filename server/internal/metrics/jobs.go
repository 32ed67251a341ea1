package metrics

import (
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// Job counts and times the runs of one worker job.
type Job struct {
	successCount    prometheus.Counter
	failureCount    prometheus.Counter
	lastSuccessTime prometheus.Gauge
	lastDuration    prometheus.Gauge
}

// NewJob adds the metrics of the named job to registerer. The label is "task" because Prometheus
// reserves "job" for the scraped target.
func NewJob(registerer prometheus.Registerer, name string) Job {
	factory := promauto.With(prometheus.WrapRegistererWith(prometheus.Labels{"task": name}, registerer))
	runCounts := factory.NewCounterVec(prometheus.CounterOpts{
		Name: "offing_job_runs_total",
		Help: "Finished runs of a worker job, by result.",
	}, []string{"result"})
	return Job{
		successCount: runCounts.WithLabelValues("success"),
		failureCount: runCounts.WithLabelValues("failure"),
		lastSuccessTime: factory.NewGauge(prometheus.GaugeOpts{
			Name: "offing_job_last_success_timestamp_seconds",
			Help: "Unix time at which the job last succeeded, or 0.",
		}),
		lastDuration: factory.NewGauge(prometheus.GaugeOpts{
			Name: "offing_job_last_duration_seconds",
			Help: "Duration of the job's last run.",
		}),
	}
}

// Observe records one finished run and its error.
func (j Job) Observe(duration time.Duration, err error) {
	j.lastDuration.Set(duration.Seconds())
	if err != nil {
		j.failureCount.Inc()
		return
	}
	j.successCount.Inc()
	j.lastSuccessTime.SetToCurrentTime()
}
