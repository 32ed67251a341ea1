package buoy

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/ndbc"
)

func newWindRow(minutesFromNoon int, speed float64) ndbc.Row {
	return newWeatherRow(minutesFromNoon, ndbc.Weather{WindSpeed: &speed, WindDirection: new(270.0)})
}

func TestFindNearestWindSkipsNearerStationsWithoutCurrentWind(t *testing.T) {
	fixture := newStoreFixture(t)
	fixture.addStation(ndbc.Station{ID: "WAVES", Lat: 36.01, Lon: -122}, newWaveRow(0, 2))
	fixture.addStation(ndbc.Station{ID: "OLD", Lat: 36.02, Lon: -122}, newWindRow(-91, 1))
	fixture.addStation(ndbc.Station{ID: "PIER", Name: "9410000 - Long Pier, CA", Lat: 36.1, Lon: -122},
		newWindRow(-10, 6), newWindRow(-20, 5), newWeatherRow(-30, ndbc.Weather{AirTemperature: new(14.0)}))
	fixture.addStation(ndbc.Station{ID: "FAR", Lat: 36.2, Lon: -122}, newWindRow(0, 9))
	expected := StationWind{StationName: "Long Pier", WindSpeed: 6, WindDirection: new(270.0), AirTemperature: new(14.0)}

	actual, err := fixture.FindNearestWind(t.Context(), 36, -122)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestFindNearestWindReaches50Kilometers(t *testing.T) {
	fixture := newStoreFixture(t)
	fixture.addRows(newWindRow(0, 6))

	_, errAt49Kilometers := fixture.FindNearestWind(t.Context(), 36.44, -122)
	_, errAt51Kilometers := fixture.FindNearestWind(t.Context(), 36.46, -122)

	require.NoError(t, errAt49Kilometers)
	assert.ErrorIs(t, errAt51Kilometers, ErrNotFound)
}
