package httpapi

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http/httptest"
	"syscall"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
)

func TestLostDatabaseConnectionIsUnavailable(t *testing.T) {
	for _, err := range []error{
		&net.OpError{Op: "read", Err: syscall.ECONNRESET},
		&pgconn.PgError{Code: "57P01", Message: "terminating connection due to administrator command"},
		io.ErrUnexpectedEOF,
		context.DeadlineExceeded,
	} {
		problem := mapErrorToProblem(fmt.Errorf("list reports: %w", err))

		assert.Equal(t, ProblemCodeUnavailable, problem.Code, "for %v", err)
	}
}

func TestQueryDefectIsAnInternalError(t *testing.T) {
	problem := mapErrorToProblem(&pgconn.PgError{Code: "42601", Message: "syntax error"})

	assert.Equal(t, ProblemCodeInternalError, problem.Code)
}

func recordErrorResponse(err error) *httptest.ResponseRecorder {
	recorder := httptest.NewRecorder()
	c, _ := gin.CreateTestContext(recorder)
	c.Header("Cache-Control", cacheImmutable)
	respondWithError(c, err)
	return recorder
}

func TestUnexpectedErrorTextIsNotSent(t *testing.T) {
	assert.NotContains(t, recordErrorResponse(errors.New("open /srv/grid")).Body.String(), "/srv/grid")
}

func TestErrorReplacesTheRouteCachePolicy(t *testing.T) {
	assert.Equal(t, "no-store", recordErrorResponse(errRouteNotFound).Header().Get("Cache-Control"))
}

func TestClientDisconnectionIsNotAServerError(t *testing.T) {
	assert.Equal(t, statusClientClosedRequest, recordErrorResponse(context.Canceled).Code)
}
