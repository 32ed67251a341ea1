package httpapi

import (
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/httpapi/apitest"
	"offing/server/internal/report"
	"offing/server/internal/report/reporttest"
	"offing/server/internal/wavemodel"
	"offing/server/internal/wavemodel/wavemodeltest"
)

const (
	testAddressLimit = 20
	beachReportsURL  = "/reports?bbox=-123,35,-121,37"
)

func newReportClient(t *testing.T) (*apitest.Client, *reporttest.Fixture) {
	t.Helper()
	fixture := reporttest.NewFixture(t)
	return newTestClient(t, Dependencies{
		Logger:             fixture.Logger,
		Now:                fixture.Now,
		Reports:            fixture.Service,
		ReportAddressLimit: report.NewAddressLimit(testAddressLimit),
	}), fixture
}

// newReportBody returns the required properties, from a new device.
func newReportBody(fix report.Position) map[string]any {
	return map[string]any{
		"lat": fix.Lat, "lon": fix.Lon, "accuracyMeters": 10, "deviceKey": uuid.NewString(), "size": "head", "surface": "blown out",
	}
}

func postReport(t *testing.T, client *apitest.Client, body map[string]any) CreatedReport {
	t.Helper()
	return apitest.Decode[CreatedReport](t, client.Post("/reports", body), http.StatusCreated)
}

func listBeachReports(t *testing.T, client *apitest.Client) ReportList {
	t.Helper()
	return apitest.Decode[ReportList](t, client.Get(beachReportsURL), http.StatusOK)
}

func sendReportDeletion(client *apitest.Client, id uuid.UUID, authorization string) apitest.Response {
	return client.Send(http.MethodDelete, "/reports/"+id.String(), nil, map[string]string{"Authorization": authorization})
}

func exhaustAddressLimit(client *apitest.Client) {
	for range testAddressLimit {
		client.Post("/reports", newReportBody(reporttest.Inland))
	}
}

func TestReportFromABeachIsListedBlurredAndStamped(t *testing.T) {
	client, fixture := newReportClient(t)
	noon := fixture.Now().Truncate(time.Hour)
	fixture.Model.Publish(wavemodeltest.NewStepID(noon), wavemodel.WaveLayer, wavemodeltest.Everywhere(wavemodeltest.NewSea(2)))
	body := newReportBody(reporttest.Beach)
	body["shape"], body["crowd"], body["note"] = "hollow", "few", " Firing, see example.com "

	created := postReport(t, client, body)

	assert.NotEqual(t, reporttest.Beach.Lat, created.CellLat)
	expected := Report{
		ID: created.ID, CellLat: created.CellLat, CellLon: created.CellLon, CreatedAt: noon, ExpiresAt: noon.Add(24 * time.Hour),
		Size: "head", Surface: "blown out", Shape: new(ReportShape("hollow")), Crowd: new(ReportCrowd("few")), Note: new("Firing, see"),
		Weather: WeatherStamp{
			Source: WeatherStampSourceModel, WindSpeed: new(5.0), WindDir: new(310.0), Hs: new(2.0), Tp: new(12.0), Dir: new(290.0),
		},
	}
	assert.Equal(t, ReportList{Reports: []Report{expected}, ServerTime: fixture.Now()}, listBeachReports(t, client))
	assert.Equal(t, expected, apitest.Decode[Report](t, client.Get("/reports/"+created.ID.String()), http.StatusOK))
}

func TestStampWithAStationNamesItsSource(t *testing.T) {
	assert.Equal(t, WeatherStampSourceStation, convertWeather(report.Weather{StationName: new("Long Point")}).Source)
}

func TestReportFromInlandIsRefusedAndNotSaved(t *testing.T) {
	client, _ := newReportClient(t)

	problem := requireProblem(t, client.Post("/reports", newReportBody(reporttest.Inland)), http.StatusUnprocessableEntity, ProblemCodeNotAtShore)

	assert.Equal(t, "You need to be within 300 m of the shoreline to report.", problem.Detail)
	assert.Empty(t, listBeachReports(t, client).Reports)
}

func TestReportRefusalsHaveTheirOwnCodes(t *testing.T) {
	client, _ := newReportClient(t)
	for property, testCase := range map[string]struct {
		value          any
		expectedStatus int
		expectedCode   ProblemCode
	}{
		"accuracyMeters": {101, http.StatusUnprocessableEntity, ProblemCodeLowAccuracy},
		"fixAgeSeconds":  {901, http.StatusUnprocessableEntity, ProblemCodeStaleFix},
		"id":             {postReport(t, client, newReportBody(reporttest.Beach)).ID, http.StatusConflict, ProblemCodeIDConflict},
	} {
		body := newReportBody(reporttest.Beach)
		body[property] = testCase.value

		requireProblem(t, client.Post("/reports", body), testCase.expectedStatus, testCase.expectedCode)
	}
}

func TestInvalidReportPropertyIsNamed(t *testing.T) {
	client, _ := newReportClient(t)
	for property, value := range map[string]any{
		"note": strings.Repeat("a", 141), "size": "huge", "id": "1", "deviceKey": "short", "lat": 91,
	} {
		body := newReportBody(reporttest.Beach)
		body[property] = value

		problem := requireProblem(t, client.Post("/reports", body), http.StatusBadRequest, ProblemCodeInvalidRequest)

		assert.Equal(t, &property, problem.Field)
	}
}

func TestInvalidBoundingBoxIsNamed(t *testing.T) {
	client, _ := newReportClient(t)

	problem := requireProblem(t, client.Get("/reports?bbox=1,2,3"), http.StatusBadRequest, ProblemCodeInvalidRequest)

	assert.Equal(t, "bbox must be four numbers: west,south,east,north.", problem.Detail)
}

func TestReportIsGoneAfter25Hours(t *testing.T) {
	client, fixture := newReportClient(t)
	created := postReport(t, client, newReportBody(reporttest.Beach))

	fixture.AdvanceClock(25 * time.Hour)

	assert.Empty(t, listBeachReports(t, client).Reports)
	requireProblem(t, client.Get("/reports/"+created.ID.String()), http.StatusNotFound, ProblemCodeNotFound)
}

func TestSecondReportAfterOneMinuteIsRefused(t *testing.T) {
	client, fixture := newReportClient(t)
	body := newReportBody(reporttest.Beach)
	postReport(t, client, body)
	fixture.AdvanceClock(time.Minute)

	response := client.Post("/reports", body)

	assert.Equal(t, "Slow down – try again soon.", requireProblem(t, response, http.StatusTooManyRequests, ProblemCodeRateLimited).Detail)
	assert.Equal(t, "540", response.Header.Get("Retry-After"))
}

func TestAddressLimitHoldsAgainstNewKeysAndForwardingHeaders(t *testing.T) {
	client, _ := newReportClient(t)
	exhaustAddressLimit(client)

	response := client.Send(http.MethodPost, "/reports", newReportBody(reporttest.Beach), map[string]string{"X-Forwarded-For": "192.0.2.1"})

	requireProblem(t, response, http.StatusTooManyRequests, ProblemCodeRateLimited)
	retryAfterSeconds, err := strconv.Atoi(response.Header.Get("Retry-After"))
	require.NoError(t, err)
	assert.InDelta(t, 3600, retryAfterSeconds, 600)
}

func TestRetryGetsTheFirstResponsePastTheAddressLimit(t *testing.T) {
	client, _ := newReportClient(t)
	body := newReportBody(reporttest.Beach)
	body["id"], body["deleteToken"] = uuid.New(), uuid.NewString()
	expected := postReport(t, client, body)
	exhaustAddressLimit(client)

	assert.Equal(t, expected, postReport(t, client, body))
}

func TestDeleteTokenRemovesItsReport(t *testing.T) {
	client, _ := newReportClient(t)
	created := postReport(t, client, newReportBody(reporttest.Beach))

	assert.Equal(t, http.StatusNoContent, sendReportDeletion(client, created.ID, "bearer "+created.DeleteToken).Status)
	assert.Empty(t, listBeachReports(t, client).Reports)
}

func TestAnotherOrNoDeleteTokenRemovesNothing(t *testing.T) {
	client, _ := newReportClient(t)
	created := postReport(t, client, newReportBody(reporttest.Beach))
	other := postReport(t, client, newReportBody(reporttest.Beach))

	requireProblem(t, sendReportDeletion(client, created.ID, "Bearer "+other.DeleteToken), http.StatusNotFound, ProblemCodeNotFound)
	requireProblem(t, sendReportDeletion(client, created.ID, ""), http.StatusBadRequest, ProblemCodeInvalidRequest)
	assert.Len(t, listBeachReports(t, client).Reports, 2)
}
