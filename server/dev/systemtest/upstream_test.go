package systemtest

import (
	"maps"
	"net/http"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"offing/server/dev/noaastub"
)

const (
	gridSpacingDegrees = 2
	cycleInterval      = 6 * time.Hour
)

// The processes follow the system clock. The stubs' clocks stand still, so that no new file appears during a test.
var (
	startTime      = time.Now().UTC()
	newerCycleTime = startTime.Truncate(cycleInterval).Add(-cycleInterval)
	olderCycleTime = newerCycleTime.Add(-cycleInterval)

	getNewerCycleStub = defineStub(newerCycleTime.Add(cycleInterval))
	getOlderCycleStub = defineStub(olderCycleTime.Add(cycleInterval))
	getBuoyStub       = defineStub(startTime)
)

func defineStub(now time.Time) func() http.Handler {
	return sync.OnceValue(func() http.Handler {
		simulation, err := noaastub.NewSimulation(gridSpacingDegrees)
		if err != nil {
			panic(err)
		}
		return cacheResponses(noaastub.NewHandler(simulation, func() time.Time { return now }))
	})
}

// cacheResponses lets all tests share one encoding of each file.
func cacheResponses(handler http.Handler) http.Handler {
	var getters sync.Map
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		getter, _ := getters.LoadOrStore(request.URL.Path+request.Header.Get("Range"), sync.OnceValue(func() *httptest.ResponseRecorder {
			return recordResponse(handler, request)
		}))
		response := getter.(func() *httptest.ResponseRecorder)()
		maps.Copy(writer.Header(), response.Header())
		writer.WriteHeader(response.Code)
		_, _ = writer.Write(response.Body.Bytes())
	})
}

func recordResponse(handler http.Handler, request *http.Request) *httptest.ResponseRecorder {
	recorder := httptest.NewRecorder()
	handler.ServeHTTP(recorder, request)
	return recorder
}

// upstream is a loopback server in NOAA's role, whose behaviour a test can change while it runs.
type upstream struct {
	url          string
	handler      atomic.Pointer[http.Handler]
	requestCount atomic.Int64
}

func newUpstream(tb testing.TB, handler http.Handler) *upstream {
	tb.Helper()
	created := &upstream{}
	created.setHandler(handler)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		created.requestCount.Add(1)
		(*created.handler.Load()).ServeHTTP(writer, request)
	}))
	tb.Cleanup(server.Close)
	created.url = server.URL
	return created
}

func (u *upstream) setHandler(handler http.Handler) {
	u.handler.Store(&handler)
}
