package systemtest

import (
	"crypto/rand"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"offing/server/internal/httpapi"
	"offing/server/internal/httpapi/apitest"
	"offing/server/internal/report/reporttest"
)

// insertShoreline adds a shoreline next to the position of newSubmission.
func insertShoreline(system *deployment) {
	executeSQL(system.tb, system.databaseURL, "INSERT INTO shoreline VALUES ('MULTILINESTRING((-122 35, -122 37))')")
}

// newSubmission returns a valid report from a new device.
func newSubmission() httpapi.ReportSubmission {
	return httpapi.ReportSubmission{
		Lat: reporttest.Beach.Lat, Lon: reporttest.Beach.Lon, AccuracyMeters: 10,
		DeviceKey: rand.Text() + rand.Text(), Size: httpapi.ReportSizeChest, Surface: httpapi.ReportSurfaceGlassy,
	}
}

func TestReplicasFollowOneIngest(t *testing.T) {
	t.Parallel()
	system := newDeployment(t)
	first, second := system.startAPI(), system.startAPI()

	system.completeJob("model")

	waitForNewerCycle(t, first)
	waitForNewerCycle(t, second)
}

func TestReportOfOneReplicaIsDeletedThroughAnother(t *testing.T) {
	t.Parallel()
	system := newDeployment(t)
	insertShoreline(system)
	first, second := system.startAPI(), system.startAPI()
	created := apitest.Decode[httpapi.CreatedReport](t, first.Post("/reports", newSubmission()), http.StatusCreated)
	target := "/reports/" + created.ID.String()

	response := second.Send(http.MethodDelete, target, nil, map[string]string{"Authorization": "Bearer " + created.DeleteToken})

	assert.Equal(t, http.StatusNoContent, response.Status)
	assert.Equal(t, http.StatusNotFound, first.Get(target).Status)
}

func TestDeviceLimitSpansReplicas(t *testing.T) {
	t.Parallel()
	system := newDeployment(t)
	insertShoreline(system)
	submission := newSubmission()

	assert.Equal(t, http.StatusCreated, system.startAPI().Post("/reports", submission).Status)
	assert.Equal(t, http.StatusTooManyRequests, system.startAPI().Post("/reports", submission).Status)
}

func TestTwoWorkersStoreWhatOneDoes(t *testing.T) {
	t.Parallel()
	single, double := newBuoyDeployment(t), newDeployment(t)
	single.completeJob("buoys")
	double.ndbc.setHandler(getBuoyStub())
	storeOlderCycle(t, double)

	for _, worker := range []*process{double.startWorker(), double.startWorker()} {
		for _, job := range []string{"model", "buoys", "buoy-estimates", "report-expiry"} {
			worker.waitForJob(job, "success")
		}
	}

	api := double.startAPI()
	waitForNewerCycle(t, api)
	assert.Equal(t, readObservations(single.startAPI()), readObservations(api))
}

func TestCellsStayAvailableWhileACycleIsReplaced(t *testing.T) {
	t.Parallel()
	system := newDeployment(t)
	storeOlderCycle(t, system)
	api := system.startAPI()

	// The interval spreads the ingest over several of the API's directory polls.
	system.startWorker("NOMADS_REQUEST_INTERVAL=100ms")

	waitUntil(t, "the API serves the newer cycle", func() bool { return !requireCompleteLayer(t, api).cycleTimes[olderCycleTime] })
}
