package httpapi

import (
	"errors"
	"net/http"

	"offing/server/internal/buoy"
	"offing/server/internal/report"
	"offing/server/internal/wavemodel"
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
	{report.ErrNotFound, http.StatusNotFound, ProblemCodeNotFound, "The report does not exist."},
	{report.ErrIDConflict, http.StatusConflict, ProblemCodeIDConflict, "A report with this id has another delete token."},
	{report.ErrNotAtShore, http.StatusUnprocessableEntity, ProblemCodeNotAtShore, "You need to be within 300 m of the shoreline to report."},
	{report.ErrLowAccuracy, http.StatusUnprocessableEntity, ProblemCodeLowAccuracy, "The location must be accurate to 100 m."},
	{report.ErrStaleFix, http.StatusUnprocessableEntity, ProblemCodeStaleFix, "The location is more than 15 minutes old."},
	{report.ErrRateLimited, http.StatusTooManyRequests, ProblemCodeRateLimited, "Slow down – try again soon."},
	{buoy.ErrNotFound, http.StatusNotFound, ProblemCodeNotFound, "No station has this id."},
	{wavemodel.ErrNoGrid, http.StatusServiceUnavailable, ProblemCodeNoGrid, "No wave model data has been ingested yet."},
	{wavemodel.ErrNoCoverage, http.StatusNotFound, ProblemCodeNoCoverage, "The wave model has no data within 35 km."},
	{wavemodel.ErrNoTexture, http.StatusNotFound, ProblemCodeNotFound, "The texture does not exist. /grid has the current URLs."},
	{wavemodel.ErrCorrupt, http.StatusServiceUnavailable, ProblemCodeUnavailable, "The stored model data failed its checksum."},
}
