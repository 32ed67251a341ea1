package systemtest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestRequestsAreCountedByRouteTemplate(t *testing.T) {
	t.Parallel()
	api := newDeployment(t).startAPI()

	api.Get("/buoys/46042/obs")
	api.Get("/buoys/46026/obs")

	assert.EqualValues(t, 2, api.readMetric(`offing_http_request_duration_seconds_count{route="GET /buoys/:id/obs",status="404"}`))
}

func TestModelAgeIsTheAgeOfTheCycle(t *testing.T) {
	t.Parallel()
	system := newDeployment(t)
	storeOlderCycle(t, system)

	actual := system.startAPI().readMetric(`offing_data_age_seconds{source="model"}`)

	assert.InDelta(t, time.Since(olderCycleTime).Seconds(), actual, 60)
}

func TestMetricsAreAbsentFromThePublicAddress(t *testing.T) {
	t.Parallel()
	assert.Equal(t, http.StatusNotFound, newDeployment(t).startAPI().Get("/metrics").Status)
}
