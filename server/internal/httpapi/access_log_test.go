package httpapi

import (
	"bytes"
	"encoding/json"
	"log/slog"
	"maps"
	"net/http"
	"net/http/httptest"
	"slices"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/metrics"
	"offing/server/internal/wavemodel"
)

// captureLogEntry requests target from a router with one route, and returns the request's log line.
func captureLogEntry(t *testing.T, target string, handler gin.HandlerFunc) map[string]any {
	t.Helper()
	var output bytes.Buffer
	router := gin.New()
	router.Use(recordRequests(slog.New(slog.NewJSONHandler(&output, nil)), metrics.NewRequests(nil)), recoverPanics())
	router.GET("/buoys/:id/obs", handler)
	router.ServeHTTP(httptest.NewRecorder(), httptest.NewRequest(http.MethodGet, target, nil))

	var entry map[string]any
	require.NoError(t, json.Unmarshal(output.Bytes(), &entry))
	return entry
}

func TestAccessLogHoldsOnlyRouteStatusAndDuration(t *testing.T) {
	entry := captureLogEntry(t, "/buoys/46042/obs?lat=36.95", func(c *gin.Context) { c.Status(http.StatusOK) })

	assert.ElementsMatch(t, []string{"time", "level", "msg", "route", "status", "duration"}, slices.Collect(maps.Keys(entry)))
	assert.Equal(t, "GET /buoys/:id/obs", entry["route"])
}

func TestAccessLogOmitsAnUnmatchedPath(t *testing.T) {
	entry := captureLogEntry(t, "/36.95/-122.02", func(*gin.Context) {})

	assert.Equal(t, "unmatched", entry["route"])
}

func TestPanicIsLoggedWithItsStackAndWithoutItsValue(t *testing.T) {
	entry := captureLogEntry(t, "/buoys/46042/obs?lat=36.951234", func(c *gin.Context) { panic(c.Query("lat")) })

	assert.EqualValues(t, http.StatusInternalServerError, entry["status"])
	assert.Contains(t, entry["error"], t.Name())
	assert.NotContains(t, entry["error"], "36.951234")
}

func TestServerFaultIsLoggedWithItsCause(t *testing.T) {
	entry := captureLogEntry(t, "/buoys/46042/obs", func(c *gin.Context) { respondWithError(c, wavemodel.ErrCorrupt) })

	assert.Equal(t, "ERROR", entry["level"])
	assert.Equal(t, wavemodel.ErrCorrupt.Error(), entry["error"])
}
