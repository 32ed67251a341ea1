package buoy

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/ndbc"
)

func TestLatestHasTheNewestValueOfEachFieldAndTheTimeOfTheNewestWaveSample(t *testing.T) {
	fixture := newStoreFixture(t)
	fixture.addRows(
		newWeatherRow(0, ndbc.Weather{WindSpeed: new(8.0)}),
		newWeatherRow(-20, ndbc.Weather{WaveHeight: new(2.4), WindSpeed: new(7.0)}),
		newWeatherRow(-40, ndbc.Weather{WaveHeight: new(2.2), PeakPeriod: new(15.0)}),
	)
	expected := newWeatherRow(-20, ndbc.Weather{WaveHeight: new(2.4), PeakPeriod: new(15.0), WindSpeed: new(8.0)})

	assert.Equal(t, expected, fixture.getOnlyBuoy().Latest)
}

func TestLatestOmitsValuesOver3HoursOlderThanTheWaveSample(t *testing.T) {
	fixture := newStoreFixture(t)
	fixture.addRows(
		newWaveRow(-60, 2),
		newWeatherRow(-240, ndbc.Weather{AirTemperature: new(9.0)}),
		newWeatherRow(-241, ndbc.Weather{WaterTemperature: new(13.0)}),
		newSplitRow(-241, ndbc.Split{SwellHeight: new(1.0)}),
	)
	expected := newWeatherRow(-60, ndbc.Weather{WaveHeight: new(2.0), AirTemperature: new(9.0)})

	assert.Equal(t, expected, fixture.getOnlyBuoy().Latest)
}

func TestLatestTakesTheSplitFromOneRow(t *testing.T) {
	fixture := newStoreFixture(t)
	expected := ndbc.Split{SwellHeight: new(0.0), WindWaveHeight: new(1.1)}
	fixture.addRows(
		newWaveRow(0, 1.1),
		newSplitRow(-10, expected),
		newSplitRow(-40, ndbc.Split{SwellHeight: new(0.4), SwellPeriod: new(11.0)}),
	)

	assert.Equal(t, expected, fixture.getOnlyBuoy().Latest.Split)
}

func TestABuoyIsStaleOver3HoursAfterItsWaveSampleEvenWithCurrentWind(t *testing.T) {
	fixture := newStoreFixture(t)
	fixture.addRows(newWaveRow(-180, 2), newWeatherRow(0, ndbc.Weather{WindSpeed: new(5.0)}))
	assert.False(t, fixture.getOnlyBuoy().IsStale)

	fixture.clock.advance(time.Minute)

	assert.True(t, fixture.getOnlyBuoy().IsStale)
}

func TestABuoyLeavesTheListAfter7DaysWithoutWaves(t *testing.T) {
	fixture := newStoreFixture(t)
	fixture.addRows(newWaveRow(0, 2))
	fixture.clock.advance(7 * 24 * time.Hour)
	require.NoError(t, fixture.DeleteExpired(t.Context()))
	assert.Len(t, fixture.listBuoys(), 1)

	fixture.clock.advance(time.Minute)

	assert.Empty(t, fixture.listBuoys())
}

func TestAStationWithoutWavesIsNotListed(t *testing.T) {
	fixture := newStoreFixture(t)
	fixture.addRows(newWeatherRow(0, ndbc.Weather{WindSpeed: new(5.0)}))

	assert.Empty(t, fixture.listBuoys())
}
