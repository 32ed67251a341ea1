package systemtest

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"offing/server/internal/database/databasetest"
	"offing/server/internal/httpapi/apitest"
)

const horizonHours = 3

// deployment is what the processes of one installation share.
type deployment struct {
	tb            testing.TB
	databaseURL   string
	gridDirectory string
	nomads, ndbc  *upstream
}

// newDeployment has an empty database and volume. NOMADS serves the newer cycle, and NDBC has no files.
func newDeployment(tb testing.TB) *deployment {
	tb.Helper()
	return &deployment{
		tb:            tb,
		databaseURL:   databasetest.NewURL(tb),
		gridDirectory: tb.TempDir(),
		nomads:        newUpstream(tb, getNewerCycleStub()),
		ndbc:          newUpstream(tb, http.NotFoundHandler()),
	}
}

// buildEnvironment sets every address, so that no process can reach NOAA or a developer's database.
func (d *deployment) buildEnvironment(overrides []string) []string {
	return slices.Concat([]string{
		"DATABASE_URL=" + d.databaseURL,
		"GRID_DIRECTORY=" + d.gridDirectory,
		"NOMADS_BASE_URL=" + d.nomads.url,
		"NDBC_BASE_URL=" + d.ndbc.url,
		"HTTP_LISTEN_ADDRESS=127.0.0.1:0",
		"METRICS_LISTEN_ADDRESS=127.0.0.1:0",
		"LOG_LEVEL=info",
		"NOMADS_REQUEST_INTERVAL=1ms",
		fmt.Sprintf("FORECAST_HORIZON_HOURS=%d", horizonHours),
	}, overrides)
}

func (d *deployment) startWorker(overrides ...string) *process {
	d.tb.Helper()
	return startProcess(d.tb, "worker", d.buildEnvironment(overrides))
}

// completeJob runs a worker until the job has succeeded.
func (d *deployment) completeJob(job string, overrides ...string) {
	d.tb.Helper()
	worker := d.startWorker(overrides...)
	worker.waitForJob(job, "success")
	worker.kill()
}

// apiProcess is an API replica with a client that checks each response against openapi.yaml.
type apiProcess struct {
	*process
	*apitest.Client
	address string
}

func (d *deployment) startAPI(overrides ...string) apiProcess {
	d.tb.Helper()
	started := startProcess(d.tb, "api", d.buildEnvironment(overrides))
	address := started.getAddress("api")
	return apiProcess{process: started, Client: apitest.NewRemoteClient(d.tb, "http://"+address), address: address}
}

func (a apiProcess) waitForStatus(target string, expectedStatus int) {
	a.tb.Helper()
	waitUntil(a.tb, fmt.Sprintf("%s is %d", target, expectedStatus), func() bool { return a.Get(target).Status == expectedStatus })
}
