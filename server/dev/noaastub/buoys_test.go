package noaastub

import (
	"log/slog"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/ndbc"
)

func newNDBCClient(t *testing.T, source Source, now time.Time) *ndbc.Client {
	t.Helper()
	return ndbc.NewClient(startStub(t, source, now), slog.New(slog.NewTextHandler(t.Output(), nil)))
}

func fetchHistory(t *testing.T, source Source, now time.Time, stationID string, series ndbc.Series) []ndbc.Row {
	t.Helper()
	rows, err := newNDBCClient(t, source, now).FetchHistory(t.Context(), stationID, series)
	require.NoError(t, err)
	require.NotEmpty(t, rows)
	return rows
}

func fetchSimulatedWeather(t *testing.T, stationID string) []ndbc.Row {
	t.Helper()
	return fetchHistory(t, getTestSimulation(t), testNow, stationID, ndbc.WeatherSeries)
}

func TestStationListHasOverFortyBuoys(t *testing.T) {
	stations, err := newNDBCClient(t, getTestSimulation(t), testNow).FetchStationList(t.Context())

	require.NoError(t, err)
	assert.Greater(t, len(stations), 40)
	assert.Contains(t, stations, ndbc.Station{ID: "62149", Name: `West Sole "A" AWS`, Lat: 53.7, Lon: 1.1, IsBuoy: true})
}

func TestEveryBuoyMeasuresTheSimulatedSea(t *testing.T) {
	simulation := getTestSimulation(t)
	for _, station := range simulation.stations {
		rows := fetchHistory(t, simulation, testNow, station.id, ndbc.WeatherSeries)
		newest := rows[slices.IndexFunc(rows, ndbc.Row.HasWaves)]
		expected, ok := simulation.ocean.TakeSnapshot(newest.Time).SampleNearestSea(station.lat, station.lon)
		require.True(t, ok, "station %s has no water", station.id)
		assert.InDelta(t, expected.Combined.Height, *newest.WaveHeight, 0.1+0.3*expected.Combined.Height, station.id)
	}
}

func TestLatestRowEqualsTheNewestRowOfTheStationFile(t *testing.T) {
	latestRows, err := newNDBCClient(t, getTestSimulation(t), testNow).FetchLatestRows(t.Context())

	require.NoError(t, err)
	assert.Contains(t, latestRows, ndbc.LatestRow{StationID: "46026", Lat: 37.75, Lon: -122.838, Row: fetchSimulatedWeather(t, "46026")[0]})
}

func TestRangedReadReturnsOnlyTheNewestRows(t *testing.T) {
	rows, err := newNDBCClient(t, getTestSimulation(t), testNow).FetchRecentRows(t.Context(), "46026", ndbc.WeatherSeries)

	require.NoError(t, err)
	require.Less(t, len(rows), 30)
	assert.Equal(t, fetchSimulatedWeather(t, "46026")[:len(rows)], rows)
}

func TestSanFranciscoGainsAWaveRowEveryTenMinutes(t *testing.T) {
	before := fetchSimulatedWeather(t, "46026")
	after := fetchHistory(t, getTestSimulation(t), testNow.Add(10*time.Minute), "46026", ndbc.WeatherSeries)

	assert.True(t, after[0].HasWaves())
	assert.Equal(t, before[:100], after[1:101])
}

func TestSplitOfAnNDBCBuoyIsStampedTenMinutesEarly(t *testing.T) {
	weatherRows := fetchSimulatedWeather(t, "46042")
	waveRow := weatherRows[slices.IndexFunc(weatherRows, ndbc.Row.HasWaves)]
	splitRow := fetchHistory(t, getTestSimulation(t), testNow, "46042", ndbc.SplitSeries)[0]

	assert.True(t, splitRow.HasSplit())
	assert.Equal(t, waveRow.Time.Add(-10*time.Minute), splitRow.Time)
	assert.Equal(t, waveRow.WaveHeight, splitRow.WaveHeight)
}

func TestStaleBuoyHasNoRecentRow(t *testing.T) {
	assert.Greater(t, testNow.Sub(fetchSimulatedWeather(t, "46013")[0].Time), 3*time.Hour)
}

func TestOneBuoyHasNoWaterTemperature(t *testing.T) {
	for _, row := range fetchSimulatedWeather(t, "46012") {
		require.Nil(t, row.WaterTemperature)
	}
}

func TestOneBuoyHasNoWind(t *testing.T) {
	for _, row := range fetchSimulatedWeather(t, "44025") {
		require.Nil(t, row.WindSpeed)
	}
}

func TestOneBuoyHasAGapInItsHistory(t *testing.T) {
	rows := fetchSimulatedWeather(t, "46028")
	var longestInterval time.Duration
	for index := range len(rows) - 1 {
		longestInterval = max(longestInterval, rows[index].Time.Sub(rows[index+1].Time))
	}
	assert.Greater(t, longestInterval, 6*time.Hour)
}

func TestAbsentFileIsNotFound(t *testing.T) {
	_, err := newNDBCClient(t, getTestSimulation(t), testNow).FetchHistory(t.Context(), "46206", ndbc.SplitSeries)
	assert.ErrorIs(t, err, ndbc.ErrNotFound)
}
