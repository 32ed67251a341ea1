package httpapi

import (
	"errors"
	"net/http"
)

var (
	errRouteNotFound    = errors.New("route not found")
	errMethodNotAllowed = errors.New("method not allowed")
	errBodyTooLarge     = errors.New("request body too large")
)

type problemMapping struct {
	err    error
	status int
	code   ProblemCode
	detail string
}

// problemTable maps errors to responses by errors.Is. The detail is fixed text because an error's
// own text may hold request values.
var problemTable = []problemMapping{
	{errRouteNotFound, http.StatusNotFound, ProblemCodeNotFound, "No route has this path."},
	{errMethodNotAllowed, http.StatusMethodNotAllowed, ProblemCodeMethodNotAllowed, "The route does not accept this method."},
	{errBodyTooLarge, http.StatusRequestEntityTooLarge, ProblemCodeBodyTooLarge, "The request body exceeds 4096 bytes."},
}
