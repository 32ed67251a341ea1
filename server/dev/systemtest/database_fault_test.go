package systemtest

import (
	"io"
	"maps"
	"math"
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/httpapi"
	"offing/server/internal/httpapi/apitest"
)

const reportsTarget = "/reports?bbox=-123,35,-121,37"

// startLoad requests target from several clients. The returned function stops them and lists the
// statuses that they got, with 0 for a failed connection.
func startLoad(api apiProcess, target string) (stop func() []int) {
	const clientCount, requestInterval = 4, 2 * time.Millisecond
	var mutex sync.Mutex
	statuses := map[int]bool{}
	stopped := make(chan struct{})
	var clients sync.WaitGroup
	for range clientCount {
		clients.Go(func() {
			for {
				status := 0
				if response, err := http.Get("http://" + api.address + target); err == nil {
					status = response.StatusCode
					_, _ = io.Copy(io.Discard, response.Body)
					_ = response.Body.Close()
				}
				mutex.Lock()
				statuses[status] = true
				mutex.Unlock()
				select {
				case <-stopped:
					return
				case <-time.After(requestInterval):
				}
			}
		})
	}
	stop = sync.OnceValue(func() []int {
		close(stopped)
		clients.Wait()
		return slices.Sorted(maps.Keys(statuses))
	})
	api.tb.Cleanup(func() { stop() })
	return stop
}

// terminateSessions sends the sessions of one database the error that a PostgreSQL shutdown sends.
func terminateSessions(t *testing.T, databaseURL string) {
	t.Helper()
	executeSQL(t, databaseURL, `
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`)
}

func executeSQL(tb testing.TB, databaseURL, statement string, arguments ...any) {
	tb.Helper()
	connection, err := pgx.Connect(tb.Context(), databaseURL)
	require.NoError(tb, err)
	defer connection.Close(tb.Context())
	_, err = connection.Exec(tb.Context(), statement, arguments...)
	require.NoError(tb, err)
}

func TestDatabaseRestartsUnderLoad(t *testing.T) {
	t.Parallel()
	system := newDeployment(t)
	storeOlderCycle(t, system)
	directURL := system.databaseURL
	proxy := insertDatabaseProxy(t, system)
	api := system.startAPI()
	stopReportLoad, stopCellLoad := startLoad(api, reportsTarget), startLoad(api, "/cell?"+oceanPositions[0])

	for range 5 {
		api.waitForStatus(reportsTarget, http.StatusOK)
		terminateSessions(t, directURL)
		proxy.setMode(closeConnections)
		api.waitForStatus(reportsTarget, http.StatusServiceUnavailable)
		requireCompleteLayer(t, api)
		proxy.setMode(forwardConnections)
	}
	api.waitForStatus(reportsTarget, http.StatusOK)

	assert.Subset(t, []int{http.StatusOK, http.StatusServiceUnavailable}, stopReportLoad())
	assert.Equal(t, []int{http.StatusOK}, stopCellLoad())
}

func TestAPIStartsWithoutItsDatabase(t *testing.T) {
	t.Parallel()
	for name, mode := range map[string]proxyMode{"stopped": closeConnections, "frozen": ignoreConnections} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			system := newDeployment(t)
			storeOlderCycle(t, system)
			proxy := insertDatabaseProxy(t, system)
			proxy.setMode(mode)

			api := system.startAPI()

			requireCompleteLayer(t, api)
			assert.False(t, apitest.Decode[httpapi.Readiness](t, api.Get("/readyz"), http.StatusOK).IsDatabaseAvailable)
			assert.Equal(t, math.Inf(1), api.readMetric(`offing_data_age_seconds{source="buoys"}`))
			for _, response := range []apitest.Response{api.Get("/buoys"), api.Post("/reports", newSubmission())} {
				problem := apitest.Decode[httpapi.Problem](t, response, http.StatusServiceUnavailable)
				assert.Equal(t, httpapi.ProblemCodeUnavailable, problem.Code)
			}
			proxy.setMode(forwardConnections)
			api.waitForStatus("/buoys", http.StatusOK)
		})
	}
}

func TestWorkerIngestsTheModelWithoutItsDatabaseAndBuoysAfterwards(t *testing.T) {
	t.Parallel()
	system := newDeployment(t)
	system.ndbc.setHandler(getBuoyStub())
	proxy := insertDatabaseProxy(t, system)
	proxy.setMode(closeConnections)

	worker := system.startWorker()

	worker.waitForJob("buoys", "failure")
	worker.waitForJob("model", "success")
	proxy.setMode(forwardConnections)
	worker.waitForJob("buoys", "success")
	api := system.startAPI()
	requireCompleteLayer(t, api)
	assert.NotEmpty(t, readObservations(api))
}
