package httpapi

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/httpapi/apitest"
)

// buildSubmissionJSON returns a valid report body. An extra property replaces an earlier one of its name.
func buildSubmissionJSON(extraProperties ...string) string {
	properties := append([]string{
		`"lat":36.951234`, `"lon":-122.024321`, `"accuracyMeters":5`, `"size":"waist"`, `"surface":"glassy"`,
		`"deviceKey":"0123456789abcdef0123456789abcdef"`,
	}, extraProperties...)
	return "{" + strings.Join(properties, ",") + "}"
}

func requireFieldProblem(t *testing.T, response apitest.Response, expectedField string) {
	t.Helper()
	problem := requireProblem(t, response, http.StatusBadRequest, ProblemCodeInvalidRequest)
	assert.Equal(t, &expectedField, problem.Field)
}

func TestInvalidParameterIsNamed(t *testing.T) {
	client := newTestClient(t, Dependencies{})
	for target, expectedField := range map[string]string{
		"/cell?lon=0":                                "lat",
		"/cell?lat=&lon=0":                           "lat",
		"/cell?lat=NaN&lon=0":                        "lat",
		"/cell?lat=90.0001&lon=0":                    "lat",
		"/cell?lat=1&lat=2&lon=0":                    "lat",
		"/cell?lat=1%00&lon=0":                       "lat",
		"/cell?lat=%zz&lon=0":                        "lat",
		"/cell?lat=0&lon=Inf":                        "lon",
		"/cell?lat=0&lon=-Infinity":                  "lon",
		"/cell?lat=0&lon=1e999":                      "lon",
		"/forecast?lat=0&lon=-180.5":                 "lon",
		"/grid?time=yesterday":                       "time",
		"/grid?time=":                                "time",
		"/grid?time=2027-02-31T00:00:00Z":            "time",
		"/textures/2027/2027011003/height.png":       "cycleHour",
		"/textures/2027011000/2027011003/waves.png":  "textureName",
		"/buoys/46%00/obs":                           "id",
		"/buoys/46042%0A/obs":                        "id",
		"/buoys/46042/obs?hours=73":                  "hours",
		"/buoys/46042/obs?hours=1.5":                 "hours",
		"/reports/not-a-uuid":                        "id",
		"/reports?bbox=" + strings.Repeat("1", 2000): "bbox",
	} {
		t.Run(target[:min(len(target), 50)], func(t *testing.T) {
			requireFieldProblem(t, client.Get(target), expectedField)
		})
	}
}

func TestInvalidPropertyIsNamed(t *testing.T) {
	client := newTestClient(t, Dependencies{})
	for property, expectedField := range map[string]string{
		`"lat":91`:              "lat",
		`"lat":null`:            "lat",
		`"lat":"36.95"`:         "lat",
		`"lon":1e999`:           "lon",
		`"accuracyMeters":-1`:   "accuracyMeters",
		`"deviceKey":"short"`:   "deviceKey",
		`"size":"huge"`:         "size",
		`"shape":"round\u0000"`: "shape",
		`"note":["text"]`:       "note",
		`"id":"not-a-uuid"`:     "id",
		`"lat":NaN`:             "body",
	} {
		t.Run(property, func(t *testing.T) {
			requireFieldProblem(t, client.Post("/reports", buildSubmissionJSON(property)), expectedField)
		})
	}
}

func TestMissingPropertyIsNamed(t *testing.T) {
	body := strings.Replace(buildSubmissionJSON(), `"size"`, `"height"`, 1)

	requireFieldProblem(t, newTestClient(t, Dependencies{}).Post("/reports", body), "size")
}

func TestBodyMustBeOneJSONObject(t *testing.T) {
	client := newTestClient(t, Dependencies{})
	for _, body := range []string{"", "null", "[]", "{", buildSubmissionJSON() + "{}"} {
		requireFieldProblem(t, client.Post("/reports", body), "body")
	}
}

func TestBodyMustBeDeclaredAsJSON(t *testing.T) {
	headers := map[string]string{"Content-Type": "text/plain"}

	response := newTestClient(t, Dependencies{}).Send(http.MethodPost, "/reports", buildSubmissionJSON(), headers)

	requireFieldProblem(t, response, "Content-Type")
}

func TestProblemStatesTheRuleWithoutTheValue(t *testing.T) {
	response := newTestClient(t, Dependencies{}).Get("/cell?lat=95.1234&lon=0")

	problem := requireProblem(t, response, http.StatusBadRequest, ProblemCodeInvalidRequest)
	assert.Equal(t, "lat must be of type number, from -90 to 90.", problem.Detail)
}

func TestOversizedBodyIsRefused(t *testing.T) {
	body := buildSubmissionJSON(`"note":"` + strings.Repeat("a", maxBodyBytes) + `"`)

	response := newTestClient(t, Dependencies{}).Post("/reports", body)

	requireProblem(t, response, http.StatusRequestEntityTooLarge, ProblemCodeBodyTooLarge)
}

// sendThroughValidator posts a body of undeclared length to a handler that echoes it.
func sendThroughValidator(t *testing.T, body string) *httptest.ResponseRecorder {
	t.Helper()
	validator, err := newRequestValidator()
	require.NoError(t, err)
	router := gin.New()
	router.POST("/reports", validator.validateRequest, func(c *gin.Context) { _, _ = io.Copy(c.Writer, c.Request.Body) })
	request := httptest.NewRequest(http.MethodPost, "/reports", io.MultiReader(strings.NewReader(body)))
	request.Header.Set("Content-Type", "application/json; charset=utf-8")
	recorder := httptest.NewRecorder()
	router.ServeHTTP(recorder, request)
	return recorder
}

func TestOversizedChunkedBodyIsRefused(t *testing.T) {
	recorder := sendThroughValidator(t, strings.Repeat(" ", maxBodyBytes)+buildSubmissionJSON())

	assert.Equal(t, http.StatusRequestEntityTooLarge, recorder.Code)
}

func TestPropertyInAnotherLetterCaseCannotBypassValidation(t *testing.T) {
	recorder := sendThroughValidator(t, buildSubmissionJSON(`"LAT":500`, `"sIze":"huge"`))

	var submission ReportSubmission
	require.NoError(t, json.Unmarshal(recorder.Body.Bytes(), &submission))
	assert.Equal(t, 36.951234, submission.Lat)
	assert.Equal(t, ReportSizeWaist, submission.Size)
}
