package systemtest

import (
	"math/rand/v2"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/httpapi"
	"offing/server/internal/httpapi/apitest"
)

// killWorkerAfterResponse starts a worker, and kills it at a delay after the source's response number responseCount.
func killWorkerAfterResponse(system *deployment, source *upstream, responseCount int64, delay time.Duration) {
	stub := *source.handler.Load()
	defer source.setHandler(stub)
	var sentCount atomic.Int64
	responseSent := make(chan struct{})
	source.setHandler(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		stub.ServeHTTP(writer, request)
		if sentCount.Add(1) == responseCount {
			close(responseSent)
		}
	}))

	worker := system.startWorker()
	select {
	case <-responseSent:
	case <-time.After(waitTimeout):
		require.FailNow(system.tb, "the worker made too few requests")
	}
	time.Sleep(delay)
	worker.kill()
}

func TestWorkerKilledDuringModelIngestsDamagesNothing(t *testing.T) {
	t.Parallel()
	// A step takes its wave file, the atmosphere index, the gust and four weather fields.
	const requestsPerIngest = (horizonHours + 1) * 7
	system := newDeployment(t)

	random := rand.New(rand.NewPCG(1, 1))
	mixedCycleCount := 0
	for range 20 {
		system.gridDirectory = t.TempDir()
		storeOlderCycle(t, system)
		killWorkerAfterResponse(system, system.nomads, 1+random.Int64N(requestsPerIngest), time.Duration(random.Int64N(int64(20*time.Millisecond))))

		api := system.startAPI()
		if layer := requireCompleteLayer(t, api); len(layer.cycleTimes) > 1 {
			mixedCycleCount++
		}
		system.completeJob("model")
		waitForNewerCycle(t, api)
		api.kill()
	}
	assert.Positive(t, mixedCycleCount, "no kill interrupted an ingest")
}

func readObservations(api apiProcess) map[string][]httpapi.BuoyObservation {
	observations := map[string][]httpapi.BuoyObservation{}
	for _, buoy := range apitest.Decode[httpapi.BuoyList](api.tb, api.Get("/buoys"), http.StatusOK).Buoys {
		history := apitest.Decode[httpapi.BuoyHistory](api.tb, api.Get("/buoys/"+buoy.ID+"/obs?hours=13"), http.StatusOK)
		// The API's window moves with the system clock, so a fixed part of it is compared.
		for _, observation := range history.Observations {
			if startTime.Sub(observation.Time) < 12*time.Hour {
				observations[buoy.ID] = append(observations[buoy.ID], observation)
			}
		}
	}
	return observations
}

func newBuoyDeployment(t *testing.T) *deployment {
	t.Helper()
	system := newDeployment(t)
	system.nomads.setHandler(http.NotFoundHandler())
	system.ndbc.setHandler(getBuoyStub())
	return system
}

func TestWorkerKilledDuringBuoyPollsLeavesNoGap(t *testing.T) {
	t.Parallel()
	undisturbed, disturbed := newBuoyDeployment(t), newBuoyDeployment(t)
	undisturbed.completeJob("buoys")
	expected := readObservations(undisturbed.startAPI())
	require.NotEmpty(t, expected)

	random := rand.New(rand.NewPCG(2, 2))
	for range 5 {
		killWorkerAfterResponse(disturbed, disturbed.ndbc, 1+random.Int64N(12), time.Duration(random.Int64N(int64(10*time.Millisecond))))
	}
	disturbed.completeJob("buoys")

	assert.Equal(t, expected, readObservations(disturbed.startAPI()))
}

func TestWorkerExitsCleanlyDuringAStalledDownload(t *testing.T) {
	t.Parallel()
	system := newDeployment(t)
	system.nomads.setHandler(http.HandlerFunc(stallResponse))
	worker := system.startWorker("NOMADS_STALL_TIMEOUT=1h")
	waitUntil(t, "the download starts", func() bool { return system.nomads.requestCount.Load() > 0 })

	worker.sendTerminationSignal()

	assert.NoError(t, worker.command.Wait())
}
