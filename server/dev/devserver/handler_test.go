package devserver

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func newLoopbackRequest(method, target, body string) *http.Request {
	request := httptest.NewRequest(method, target, strings.NewReader(body))
	request.RemoteAddr = "127.0.0.1:50000"
	return request
}

func TestControlEndpointsAnswerLoopbackClientsOnly(t *testing.T) {
	for remoteAddress, expected := range map[string]int{
		"127.0.0.1:50000": http.StatusOK, "[::1]:50000": http.StatusOK, "192.168.1.20:50000": http.StatusForbidden,
	} {
		request := httptest.NewRequest(http.MethodGet, "/dev/clock", nil)
		request.RemoteAddr = remoteAddress
		assert.Equal(t, expected, serveRequest(simulatedMode, request).Code, remoteAddress)
	}
}

func TestPreflightAllowsLocalOriginsOnly(t *testing.T) {
	for origin, expected := range map[string]int{
		"http://localhost:8081": http.StatusNoContent, "http://192.168.1.20:8081": http.StatusNoContent, "https://example.org": http.StatusForbidden,
	} {
		request := newLoopbackRequest(http.MethodOptions, "/reports", "")
		request.Header.Set("Origin", origin)
		assert.Equal(t, expected, serveRequest(simulatedMode, request).Code, origin)
	}
}

func TestAdvanceRefusesSecondsOutOfRange(t *testing.T) {
	for _, body := range []string{"", "{}", `{"seconds": -60}`, `{"seconds": 1e12}`, `{"seconds": "60"}`} {
		assert.Equal(t, http.StatusBadRequest, serveRequest(simulatedMode, newLoopbackRequest(http.MethodPost, "/dev/clock/advance", body)).Code, body)
	}
}

func TestAdvanceIsRefusedWithLiveData(t *testing.T) {
	response := serveRequest(liveMode, newLoopbackRequest(http.MethodPost, "/dev/clock/advance", advanceElevenMinutes))
	assert.Equal(t, http.StatusConflict, response.Code)
}
