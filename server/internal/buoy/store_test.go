package buoy

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/ndbc"
)

func TestSaveRowsMergesFieldsAndNeverErasesOne(t *testing.T) {
	fixture := newStoreFixture(t)
	fixture.addRows(newWeatherRow(0, ndbc.Weather{WaveHeight: new(2.0), WindSpeed: new(5.0)}))

	fixture.addRows(newWeatherRow(0, ndbc.Weather{WaveHeight: new(2.1), PeakPeriod: new(9.0)}))

	expected := newWeatherRow(0, ndbc.Weather{WaveHeight: new(2.1), PeakPeriod: new(9.0), WindSpeed: new(5.0)})
	assert.Equal(t, []ndbc.Row{expected}, fixture.getHistory("B1").Observations)
}

func TestSaveStationsRenamesAKnownStationWithoutMovingIt(t *testing.T) {
	fixture := newStoreFixture(t)
	fixture.addRows(newWaveRow(0, 2))

	fixture.addStation(ndbc.Station{ID: "B1", Name: "Renamed", Lat: 10, Lon: 10})

	actual := fixture.getOnlyBuoy()
	assert.Equal(t, "Renamed", actual.Name)
	assert.Equal(t, 36.0, actual.Lat)
}

func TestGetNewestObservationTimeCoversStationsWithoutWaves(t *testing.T) {
	fixture := newStoreFixture(t)
	fixture.addRows(newWaveRow(-30, 2))
	fixture.addStation(ndbc.Station{ID: "PIER"}, newWeatherRow(-6, ndbc.Weather{WindSpeed: new(5.0)}))

	actual, err := fixture.GetNewestObservationTime(t.Context())

	require.NoError(t, err)
	assert.Equal(t, addMinutes(-6), actual)
}

func TestDeleteExpiredRemovesOldObservations(t *testing.T) {
	fixture := newStoreFixture(t)
	fixture.addRows(newWaveRow(0, 2))
	fixture.clock.advance(8 * 24 * time.Hour)

	require.NoError(t, fixture.DeleteExpired(t.Context()))

	_, err := fixture.GetNewestObservationTime(t.Context())
	assert.ErrorIs(t, err, ErrNoObservations)
}
