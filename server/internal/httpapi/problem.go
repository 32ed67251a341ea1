package httpapi

import (
	"context"
	"errors"
	"io"
	"net"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgconn"
)

// statusClientClosedRequest is nginx's convention. It keeps a client's disconnection out of the 5xx count.
const statusClientClosedRequest = 499

// invalidFieldError is a 400 invalid_request. Its reason completes a sentence that starts with the
// field's name, and never holds the field's value.
type invalidFieldError struct {
	field  string
	reason string
}

func (e invalidFieldError) Error() string {
	return e.field + " " + e.reason
}

// respondWithError ends the request with the problem that err maps to. The error of a 5xx is
// logged, so its text must not hold a position or a secret.
func respondWithError(c *gin.Context, err error) {
	// Any error can end with the next ingest or report, so no cache may keep one.
	c.Header("Cache-Control", cacheNever)
	if errors.Is(err, context.Canceled) {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	problem := mapErrorToProblem(err)
	// no_grid is the normal state until the first ingest.
	if problem.Status >= http.StatusInternalServerError && problem.Code != ProblemCodeNoGrid {
		_ = c.Error(err)
	}
	problem.Title = http.StatusText(problem.Status)
	c.Header("Content-Type", "application/problem+json")
	c.AbortWithStatusJSON(problem.Status, problem)
}

func mapErrorToProblem(err error) Problem {
	if invalid, ok := errors.AsType[invalidFieldError](err); ok {
		return Problem{
			Status: http.StatusBadRequest,
			Code:   ProblemCodeInvalidRequest,
			Detail: invalid.Error() + ".",
			Field:  &invalid.field,
		}
	}
	for _, mapping := range problemTable {
		if errors.Is(err, mapping.err) {
			return Problem{Status: mapping.status, Code: mapping.code, Detail: mapping.detail}
		}
	}
	if isDatabaseUnavailable(err) {
		return Problem{
			Status: http.StatusServiceUnavailable,
			Code:   ProblemCodeUnavailable,
			Detail: "The database is unavailable.",
		}
	}
	return Problem{
		Status: http.StatusInternalServerError,
		Code:   ProblemCodeInternalError,
		Detail: "The server could not complete the request.",
	}
}

// isDatabaseUnavailable reports whether err is a lost connection or a timeout. The database is the
// API's only network dependency.
func isDatabaseUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		const connectionException, insufficientResources, operatorIntervention = "08", "53", "57"
		return strings.HasPrefix(postgresError.Code, connectionException) ||
			strings.HasPrefix(postgresError.Code, insufficientResources) ||
			strings.HasPrefix(postgresError.Code, operatorIntervention)
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || pgconn.SafeToRetry(err) || errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, context.DeadlineExceeded)
}
