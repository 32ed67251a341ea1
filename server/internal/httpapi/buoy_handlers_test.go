package httpapi

import (
	"context"
	"errors"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/buoy"
	"offing/server/internal/database/databasetest"
	"offing/server/internal/httpapi/apitest"
	"offing/server/internal/ndbc"
)

var buoyTestTime = time.Date(2026, 5, 17, 12, 0, 0, 0, time.UTC)

func getBuoyTestTime() time.Time { return buoyTestTime }

// newBuoyClient serves station LJPC1 with rows.
func newBuoyClient(t *testing.T, rows ...ndbc.Row) (*apitest.Client, *buoy.Store) {
	t.Helper()
	store := buoy.NewStore(databasetest.NewPool(t), getBuoyTestTime)
	station := ndbc.Station{ID: "LJPC1", Name: "La Jolla, CA (073)", Lat: 32.867, Lon: -117.257}
	require.NoError(t, store.SaveStations(t.Context(), []ndbc.Station{station}))
	require.NoError(t, store.SaveRows(t.Context(), station.ID, rows))
	return newTestClient(t, Dependencies{Now: getBuoyTestTime, Buoys: store}), store
}

func newBuoyWaveRow(age time.Duration) ndbc.Row {
	return ndbc.Row{Time: buoyTestTime.Add(-age), Weather: ndbc.Weather{WaveHeight: new(1.5)}}
}

func TestListBuoysReturnsEveryField(t *testing.T) {
	client, store := newBuoyClient(t, ndbc.Row{
		Time: buoyTestTime,
		Weather: ndbc.Weather{
			WaveHeight: new(2.1), PeakPeriod: new(14.0), WaveDirection: new(99.0), WaterTemperature: new(16.5),
			AirTemperature: new(18.0), WindSpeed: new(6.0), WindDirection: new(300.0), GustSpeed: new(8.0),
		},
		Split: ndbc.Split{
			SwellHeight: new(1.9), SwellPeriod: new(14.3), SwellDirection: new(90.0),
			WindWaveHeight: new(0.8), WindWavePeriod: new(4.5), WindWaveDirection: new(292.5),
		},
	})
	require.NoError(t, store.SaveModelEstimates(t.Context(), "LJPC1", []buoy.ModelEstimate{{Time: buoyTestTime, WaveHeight: 1.7}}))

	actual := client.Get("/buoys")

	assert.JSONEq(t, `{"buoys": [{
		"id": "LJPC1", "name": "La Jolla", "lat": 32.867, "lon": -117.257,
		"lastObsTime": "2026-05-17T12:00:00Z", "isStale": false, "modelHs": 1.7,
		"latestObservation": {
			"buoyId": "LJPC1", "time": "2026-05-17T12:00:00Z", "wvht": 2.1, "dpd": 14, "mwd": 99, "wtmp": 16.5, "atmp": 18,
			"wspd": 6, "wdir": 300, "gst": 8, "swh": 1.9, "swp": 14.3, "swd": 90, "wwh": 0.8, "wwp": 4.5, "wwd": 292.5
		}
	}]}`, string(actual.Body))
}

func TestListBuoysShowsTheFirstPollAtOnce(t *testing.T) {
	client, store := newBuoyClient(t)
	assert.JSONEq(t, `{"buoys": []}`, string(client.Get("/buoys").Body))

	require.NoError(t, store.SaveRows(t.Context(), "LJPC1", []ndbc.Row{newBuoyWaveRow(0)}))

	assert.Len(t, apitest.Decode[BuoyList](t, client.Get("/buoys"), http.StatusOK).Buoys, 1)
}

func TestGetBuoyHistoryReturnsBothSeriesForAnIDInLowerCase(t *testing.T) {
	client, store := newBuoyClient(t, newBuoyWaveRow(71*time.Hour))
	estimate := buoy.ModelEstimate{Time: buoyTestTime.Add(time.Hour), WaveHeight: 1.2, PeakPeriod: new(11.0), WindSpeed: 4}
	require.NoError(t, store.SaveModelEstimates(t.Context(), "LJPC1", []buoy.ModelEstimate{estimate}))
	expected := BuoyHistory{
		Observations:   []BuoyObservation{{BuoyID: "LJPC1", Time: buoyTestTime.Add(-71 * time.Hour), Wvht: new(1.5)}},
		ModelEstimates: []ModelEstimate{{Time: estimate.Time, Hs: 1.2, Tp: new(11.0), WindSpeed: 4}},
	}

	assert.Equal(t, expected, apitest.Decode[BuoyHistory](t, client.Get("/buoys/ljpc1/obs"), http.StatusOK))
}

func TestGetBuoyHistoryLimitsTheSeriesToHours(t *testing.T) {
	client, _ := newBuoyClient(t, newBuoyWaveRow(3*time.Hour))

	actual := client.Get("/buoys/LJPC1/obs?hours=2")

	assert.JSONEq(t, `{"observations": [], "modelEstimates": []}`, string(actual.Body))
}

func TestGetBuoyHistoryRefusesInvalidHours(t *testing.T) {
	client, _ := newBuoyClient(t)

	for _, hours := range []string{"0", "73", "1.5", "many"} {
		problem := requireProblem(t, client.Get("/buoys/LJPC1/obs?hours="+hours), http.StatusBadRequest, ProblemCodeInvalidRequest)
		assert.Equal(t, new("hours"), problem.Field)
	}
}

func TestGetBuoyHistoryOfAnUnknownStationIsNotFound(t *testing.T) {
	client, _ := newBuoyClient(t)

	requireProblem(t, client.Get("/buoys/00000/obs"), http.StatusNotFound, ProblemCodeNotFound)
}

func TestBuoyRoutesAreCompressedAndRevalidated(t *testing.T) {
	client, _ := newBuoyClient(t, newBuoyWaveRow(0))

	for _, target := range []string{"/buoys", "/buoys/LJPC1/obs"} {
		first := client.Get(target)
		second := client.Send(http.MethodGet, target, nil, map[string]string{"If-None-Match": first.Header.Get("ETag")})

		assert.Equal(t, "gzip", first.Header.Get("Content-Encoding"), target)
		assert.Equal(t, http.StatusNotModified, second.Status, target)
	}
}

type buoyListLoader struct {
	callCount atomic.Int32
	err       error
}

func (loader *buoyListLoader) load(context.Context) (BuoyList, error) {
	loader.callCount.Add(1)
	time.Sleep(time.Millisecond) // Lets concurrent callers overlap.
	return BuoyList{Buoys: []Buoy{{ID: "LJPC1"}}}, loader.err
}

func TestBuoyListCacheExpiresAfter60Seconds(t *testing.T) {
	for age, expectedCallCount := range map[time.Duration]int32{59 * time.Second: 1, time.Minute: 2, -time.Hour: 2} {
		var cache buoyListCache
		var loader buoyListLoader

		_, firstErr := cache.get(t.Context(), buoyTestTime, loader.load)
		_, secondErr := cache.get(t.Context(), buoyTestTime.Add(age), loader.load)

		require.NoError(t, errors.Join(firstErr, secondErr))
		assert.Equal(t, expectedCallCount, loader.callCount.Load(), age)
	}
}

func TestBuoyListCacheLoadsOnceForConcurrentRequests(t *testing.T) {
	var cache buoyListCache
	var loader buoyListLoader

	var requests sync.WaitGroup
	for range 20 {
		requests.Go(func() { _, _ = cache.get(t.Context(), buoyTestTime, loader.load) })
	}
	requests.Wait()

	assert.Equal(t, int32(1), loader.callCount.Load())
}

func TestBuoyListCacheDoesNotKeepAFailure(t *testing.T) {
	var cache buoyListCache
	loader := buoyListLoader{err: context.DeadlineExceeded}
	_, err := cache.get(t.Context(), buoyTestTime, loader.load)
	require.ErrorIs(t, err, context.DeadlineExceeded)
	loader.err = nil

	_, err = cache.get(t.Context(), buoyTestTime, loader.load)

	assert.NoError(t, err)
}
