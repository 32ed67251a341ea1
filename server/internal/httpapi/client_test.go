package httpapi

import (
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/httpapi/apitest"
)

// newTestClient serves the API on dependencies, whose Logger and Now are optional.
func newTestClient(t *testing.T, dependencies Dependencies) *apitest.Client {
	t.Helper()
	if dependencies.Logger == nil {
		dependencies.Logger = slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
	}
	if dependencies.Now == nil {
		dependencies.Now = time.Now
	}
	handler, err := NewHandler(dependencies)
	require.NoError(t, err)
	return apitest.NewClient(t, handler)
}

// requireProblem checks the status and the code of an error response, and returns its body.
func requireProblem(t *testing.T, response apitest.Response, expectedStatus int, expectedCode ProblemCode) Problem {
	t.Helper()
	problem := apitest.Decode[Problem](t, response, expectedStatus)
	assert.Equal(t, expectedCode, problem.Code)
	return problem
}
