package httpapi

import (
	"errors"
	"io"
	"log/slog"
	"math"
	"math/rand/v2"
	"net/http"
	"net/http/httptest"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/buoy"
	"offing/server/internal/database/databasetest"
	"offing/server/internal/httpapi/apitest"
	"offing/server/internal/ndbc"
)

const networkStationCount = 300

// buoyGenerator draws independent values at NDBC's precision. Every field is present, so the list compresses
// worse than a real one.
type buoyGenerator struct{ *rand.Rand }

func (generator buoyGenerator) drawValue(minimum, maximum float64, decimalCount int) *float64 {
	scale := math.Pow10(decimalCount)
	return new(math.Round((minimum+generator.Float64()*(maximum-minimum))*scale) / scale)
}

func (generator buoyGenerator) drawWord() string {
	letters := []byte{byte('A' + generator.IntN(26))}
	for range 3 + generator.IntN(5) {
		letters = append(letters, byte('a'+generator.IntN(26)))
	}
	return string(letters)
}

func (generator buoyGenerator) drawStation(index int) ndbc.Station {
	return ndbc.Station{
		ID: strconv.Itoa(41000 + index*70 + generator.IntN(70)), Name: generator.drawWord() + " " + generator.drawWord(),
		Lat: *generator.drawValue(-15, 62, 3), Lon: *generator.drawValue(-180, 180, 3),
	}
}

func (generator buoyGenerator) drawRow(rowTime time.Time) ndbc.Row {
	draw := generator.drawValue
	return ndbc.Row{
		Time: rowTime,
		Weather: ndbc.Weather{
			WaveHeight: draw(0.2, 6, 1), PeakPeriod: draw(3, 20, 0), WaveDirection: draw(0, 359, 0),
			WaterTemperature: draw(2, 30, 1), AirTemperature: draw(-5, 32, 1),
			WindSpeed: draw(0, 18, 1), WindDirection: draw(0, 359, 0), GustSpeed: draw(0, 24, 1),
		},
		Split: ndbc.Split{
			SwellHeight: draw(0, 5, 1), SwellPeriod: draw(8, 20, 1), SwellDirection: new(22.5 * *draw(0, 15, 0)),
			WindWaveHeight: draw(0, 3, 1), WindWavePeriod: draw(3, 9, 1), WindWaveDirection: new(22.5 * *draw(0, 15, 0)),
		},
	}
}

// newBuoyNetworkHandler serves 300 stations with 72 hours of 10-minute rows.
func newBuoyNetworkHandler(tb testing.TB) http.Handler {
	tb.Helper()
	pool := databasetest.NewPool(tb)
	store := buoy.NewStore(pool, getBuoyTestTime)
	generator := buoyGenerator{rand.New(rand.NewPCG(1, 2))}
	for index := range networkStationCount {
		station := generator.drawStation(index)
		newestRow := generator.drawRow(buoyTestTime.Add(-time.Duration(generator.IntN(60)) * time.Minute))
		require.NoError(tb, store.SaveStations(tb.Context(), []ndbc.Station{station}))
		require.NoError(tb, store.SaveRows(tb.Context(), station.ID, []ndbc.Row{newestRow}))
		require.NoError(tb, store.SaveModelEstimates(tb.Context(), station.ID, []buoy.ModelEstimate{
			{Time: buoyTestTime.Add(-time.Hour), WaveHeight: *generator.drawValue(0.2, 6, 2)},
			{Time: buoyTestTime, WaveHeight: *generator.drawValue(0.2, 6, 2)},
		}))
	}
	_, err := pool.Exec(tb.Context(), `
		INSERT INTO buoy_observations
		SELECT station_id, time - row_index * interval '10 minutes', wvht, dpd, mwd, wtmp, atmp, wspd, wdir, gst
		FROM buoy_observations, generate_series(1, 72 * 6) row_index`)
	require.NoError(tb, err)

	handler, err := NewHandler(Dependencies{Logger: slog.New(slog.DiscardHandler), Now: getBuoyTestTime, Buoys: store})
	require.NoError(tb, err)
	return handler
}

func TestListOf300BuoysIsAtMost25KilobytesCompressed(t *testing.T) {
	handler := newBuoyNetworkHandler(t)
	list := apitest.Decode[BuoyList](t, apitest.NewClient(t, handler).Get("/buoys"), http.StatusOK)
	require.Len(t, list.Buoys, networkStationCount)
	request := httptest.NewRequest(http.MethodGet, "/buoys", nil)
	request.Header.Set("Accept-Encoding", "gzip")
	recorder := httptest.NewRecorder()

	handler.ServeHTTP(recorder, request)

	require.Equal(t, http.StatusOK, recorder.Code)
	t.Logf("%d bytes", recorder.Body.Len())
	assert.LessOrEqual(t, recorder.Body.Len(), 25_000)
}

// BenchmarkListBuoys reports the request rate of /buoys as a fraction of that of /healthz, over loopback.
func BenchmarkListBuoys(b *testing.B) {
	server := httptest.NewServer(newBuoyNetworkHandler(b))
	defer server.Close()
	durations := map[string]time.Duration{}
	sendRequest := func(path string) {
		request, err := http.NewRequest(http.MethodGet, server.URL+path, nil)
		require.NoError(b, err)
		request.Header.Set("Accept-Encoding", "gzip")
		startTime := time.Now()
		response, err := server.Client().Do(request)
		require.NoError(b, err)
		_, err = io.Copy(io.Discard, response.Body)
		durations[path] += time.Since(startTime)
		require.NoError(b, errors.Join(err, response.Body.Close()))
		require.Equal(b, http.StatusOK, response.StatusCode)
	}
	sendRequest("/buoys")
	uncachedDuration := durations["/buoys"]
	clear(durations)

	for b.Loop() {
		sendRequest("/healthz")
		sendRequest("/buoys")
	}

	b.ReportMetric(durations["/healthz"].Seconds()/durations["/buoys"].Seconds(), "rate/healthz")
	b.ReportMetric(float64(uncachedDuration.Milliseconds()), "uncached-ms")
}
