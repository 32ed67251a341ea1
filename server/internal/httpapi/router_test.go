package httpapi

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"offing/server/internal/httpapi/apitest"
)

func TestHealthNeedsNoData(t *testing.T) {
	response := newTestClient(t, Dependencies{}).Get("/healthz")

	assert.Equal(t, HealthStatusOk, apitest.Decode[Health](t, response, http.StatusOK).Status)
}

func TestUnknownPathIsNotFound(t *testing.T) {
	response := newTestClient(t, Dependencies{}).Get("/unknown")

	requireProblem(t, response, http.StatusNotFound, ProblemCodeNotFound)
}

func TestUnknownMethodListsTheAllowedMethods(t *testing.T) {
	response := newTestClient(t, Dependencies{}).Send(http.MethodPut, "/grid", nil, nil)

	requireProblem(t, response, http.StatusMethodNotAllowed, ProblemCodeMethodNotAllowed)
	assert.Equal(t, "GET", response.Header.Get("Allow"))
}
