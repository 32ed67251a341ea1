package metrics

import (
	"math"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// RegisterDataAge adds a gauge that calls getAge on each scrape. Data that cannot be read has the
// age +Inf, so an alert on old data covers missing data too.
func RegisterDataAge(registerer prometheus.Registerer, source string, getAge func() (time.Duration, error)) {
	promauto.With(registerer).NewGaugeFunc(prometheus.GaugeOpts{
		Name:        "offing_data_age_seconds",
		Help:        "Time since the cycle of the current model step, or since the newest buoy observation.",
		ConstLabels: prometheus.Labels{"source": source},
	}, func() float64 {
		age, err := getAge()
		if err != nil {
			return math.Inf(1)
		}
		return age.Seconds()
	})
}
