package devserver

import (
	"context"
	"net"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"offing/server/internal/database/databasetest"
	"offing/server/internal/httpapi"
	"offing/server/internal/httpapi/apitest"
)

// findFreeAddress returns a loopback address on which nothing listens.
func findFreeAddress(t *testing.T) string {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	return listener.Addr().String()
}

func newEnvironment(t *testing.T) []string {
	t.Helper()
	return []string{"DATABASE_URL=" + databasetest.NewURL(t), "GRID_DIRECTORY=" + t.TempDir(), "FORECAST_HORIZON_HOURS=1"}
}

// runningServer is a development server on a coarse grid.
type runningServer struct {
	*apitest.Client
	t       *testing.T
	baseURL string
	stop    func()
}

func startServer(t *testing.T, environment []string) runningServer {
	t.Helper()
	address := findFreeAddress(t)
	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() {
		result <- Run(ctx, Options{
			Environment: append([]string{"HTTP_LISTEN_ADDRESS=" + address}, environment...), Output: t.Output(), GridSpacingDegrees: 2,
		})
	}()
	server := runningServer{Client: apitest.NewRemoteClient(t, "http://"+address), t: t, baseURL: "http://" + address}
	server.stop = sync.OnceFunc(func() {
		cancel()
		require.NoError(t, <-result)
	})
	t.Cleanup(server.stop)
	require.Eventually(t, func() bool {
		connection, err := net.Dial("tcp", address)
		return err == nil && connection.Close() == nil
	}, time.Minute, 10*time.Millisecond)
	require.Equal(t, http.StatusOK, server.Get("/healthz").Status)
	return server
}

// reset restores the start state, and returns a client that reports to t.
func (s runningServer) reset(t *testing.T) runningServer {
	t.Helper()
	s.t, s.Client = t, apitest.NewRemoteClient(t, s.baseURL)
	s.postControl("reset", "")
	return s
}

func (s runningServer) postControl(path, body string) {
	s.t.Helper()
	response, err := http.Post(s.baseURL+"/dev/"+path, "application/json", strings.NewReader(body))
	require.NoError(s.t, err)
	defer response.Body.Close()
	require.Equal(s.t, http.StatusOK, response.StatusCode)
}

func (s runningServer) getGrid() httpapi.Grid {
	return apitest.Decode[httpapi.Grid](s.t, s.Get("/grid"), http.StatusOK)
}

func (s runningServer) listReports() []httpapi.Report {
	return apitest.Decode[httpapi.ReportList](s.t, s.Get("/reports?bbox=-180,-90,180,90"), http.StatusOK).Reports
}

func (s runningServer) getBuoyHistory(stationID string) httpapi.BuoyHistory {
	return apitest.Decode[httpapi.BuoyHistory](s.t, s.Get("/buoys/"+stationID+"/obs"), http.StatusOK)
}

func (s runningServer) getNewestObservationTime() time.Time {
	observations := s.getBuoyHistory("46026").Observations
	return observations[len(observations)-1].Time
}

var testDeviceKey = uuid.NewString()

func (s runningServer) postReport() (status int) {
	return s.Post("/reports", map[string]any{
		"lat": sampleReports[0].lat, "lon": sampleReports[0].lon, "accuracyMeters": 10,
		"deviceKey": testDeviceKey, "size": "waist", "surface": "glassy",
	}).Status
}

// serveRequest sends request to the handler of a server that has not started.
func serveRequest(mode dataMode, request *http.Request) *httptest.ResponseRecorder {
	recorder := httptest.NewRecorder()
	(&server{settings: settings{mode: mode}}).newHandler().ServeHTTP(recorder, request)
	return recorder
}
