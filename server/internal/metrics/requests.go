package metrics

import (
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// Requests counts and times API requests.
type Requests struct {
	durations *prometheus.HistogramVec
}

// NewRequests adds the request metrics to registerer, which may be nil.
func NewRequests(registerer prometheus.Registerer) Requests {
	return Requests{durations: promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "offing_http_request_duration_seconds",
		Help:    "Time to handle a request, by route template and status.",
		Buckets: prometheus.ExponentialBuckets(0.0001, 3, 10),
	}, []string{"route", "status"})}
}

// Observe records one finished request.
func (r Requests) Observe(route string, status int, duration time.Duration) {
	r.durations.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
}
