package nomads

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var sampleFile = File{CycleTime: time.Date(2027, 1, 9, 6, 0, 0, 0, time.UTC), ForecastHour: 7}

func newTestClient(t *testing.T, options Options, handler http.HandlerFunc) *Client {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	options.BaseURL = server.URL + "/prod/"
	client, err := NewClient(options)
	require.NoError(t, err)
	return client
}

func respondWith(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	}
}

func TestFetchWaveFileExpandsThePathTemplate(t *testing.T) {
	const version17Template = "gfs.{date}/{cycle}/products/wave/gridded/global.0p25/gfs.t{cycle}z.global.0p25.f{step}.grib2"
	for template, expected := range map[string]string{
		"":                "/prod/gfs.20270109/06/wave/gridded/gfswave.t06z.global.0p25.f007.grib2",
		version17Template: "/prod/gfs.20270109/06/products/wave/gridded/global.0p25/gfs.t06z.global.0p25.f007.grib2",
	} {
		client := newTestClient(t, Options{WavePathTemplate: template}, func(writer http.ResponseWriter, request *http.Request) {
			_, _ = io.WriteString(writer, request.URL.Path)
		})

		actual, err := client.FetchWaveFile(t.Context(), sampleFile)

		require.NoError(t, err)
		assert.Equal(t, expected, string(actual))
	}
}

func TestNewClientRejectsATemplateWithoutAPlaceholder(t *testing.T) {
	_, err := NewClient(Options{AtmospherePathTemplate: "gfs.{date}/{cycle}/file"})

	require.ErrorContains(t, err, "lacks {step}")
}

func TestFetchWaveFileClassifiesRefusals(t *testing.T) {
	for name, testCase := range map[string]struct {
		handler   http.HandlerFunc
		isOverdue bool
		expected  error
	}{
		"404":                  {respondWith(http.StatusNotFound, ""), true, ErrNotPublished},
		"403 for a new cycle":  {respondWith(http.StatusForbidden, ""), false, ErrNotPublished},
		"403 for an old cycle": {respondWith(http.StatusForbidden, ""), true, ErrThrottled},
		"302 without Location": {respondWith(http.StatusFound, ""), false, ErrThrottled},
		"429":                  {respondWith(http.StatusTooManyRequests, ""), false, ErrThrottled},
		"HTML with status 200": {respondWith(http.StatusOK, "<html><body>Over Rate Limit</body></html>"), false, ErrThrottled},
	} {
		t.Run(name, func(t *testing.T) {
			file := sampleFile
			file.IsOverdue = testCase.isOverdue

			_, err := newTestClient(t, Options{}, testCase.handler).FetchWaveFile(t.Context(), file)

			require.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestFetchWaveFileGivesUpOnAStalledBody(t *testing.T) {
	client := newTestClient(t, Options{StallTimeout: 50 * time.Millisecond}, func(writer http.ResponseWriter, request *http.Request) {
		_, _ = io.WriteString(writer, "GRIB")
		_ = http.NewResponseController(writer).Flush()
		<-request.Context().Done()
	})

	_, err := client.FetchWaveFile(t.Context(), sampleFile)

	require.ErrorIs(t, err, ErrStalled)
}

func TestFetchAtmosphereRangeRefusesAServerThatIgnoresTheRange(t *testing.T) {
	client := newTestClient(t, Options{}, respondWith(http.StatusOK, "GRIB"))

	_, err := client.FetchAtmosphereRange(t.Context(), sampleFile, ByteRange{10, 20})

	require.ErrorContains(t, err, "expected 206")
}

func TestFetchAtmosphereIndexRefusesAnOversizedResponse(t *testing.T) {
	client := newTestClient(t, Options{}, respondWith(http.StatusOK, string(make([]byte, maxIndexBytes+1))))

	_, err := client.FetchAtmosphereIndex(t.Context(), sampleFile)

	require.ErrorContains(t, err, "exceeds")
}

func TestRequestsWaitForTheInterval(t *testing.T) {
	client := newTestClient(t, Options{RequestInterval: time.Hour}, respondWith(http.StatusOK, "GRIB"))
	_, err := client.FetchWaveFile(t.Context(), sampleFile)
	require.NoError(t, err)
	ctx, cancel := context.WithTimeout(t.Context(), 100*time.Millisecond)
	defer cancel()

	_, err = client.FetchWaveFile(ctx, sampleFile)

	require.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestThrottlingStopsAllRequests(t *testing.T) {
	var requestCount atomic.Int32
	client := newTestClient(t, Options{}, func(writer http.ResponseWriter, _ *http.Request) {
		requestCount.Add(1)
		writer.WriteHeader(http.StatusTooManyRequests)
	})
	_, _ = client.FetchWaveFile(t.Context(), sampleFile)

	_, waveErr := client.FetchWaveFile(t.Context(), sampleFile)
	_, indexErr := client.FetchAtmosphereIndex(t.Context(), sampleFile)

	require.ErrorIs(t, waveErr, ErrThrottled)
	require.ErrorIs(t, indexErr, ErrThrottled)
	assert.EqualValues(t, 1, requestCount.Load())
}

func TestBackoffDoublesUpToFortyMinutes(t *testing.T) {
	client := newTestClient(t, Options{}, respondWith(http.StatusTooManyRequests, ""))
	var actualMinutes []float64

	for range 5 {
		client.backoffEndTime, client.nextRequestTime = time.Time{}, time.Time{}
		_, _ = client.FetchWaveFile(t.Context(), sampleFile)
		actualMinutes = append(actualMinutes, time.Until(client.backoffEndTime).Round(time.Minute).Minutes())
	}

	assert.Equal(t, []float64{5, 10, 20, 40, 40}, actualMinutes)
}
