package report_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/ndbc"
	"offing/server/internal/report"
	"offing/server/internal/report/reporttest"
	"offing/server/internal/wavemodel"
	"offing/server/internal/wavemodel/wavemodeltest"
)

func publishWaves(fixture *reporttest.Fixture) {
	step := wavemodeltest.NewStepID(fixture.Now().Truncate(time.Hour))
	fixture.Model.Publish(step, wavemodel.WaveLayer, wavemodeltest.Everywhere(wavemodeltest.NewSea(2)))
}

// publishAtmosphere publishes 15 °C and 3 m/s of wind from the west.
func publishAtmosphere(fixture *reporttest.Fixture, cloudCoverPercent float64) {
	step := wavemodeltest.NewStepID(fixture.Now().Truncate(time.Hour))
	fixture.Model.Publish(step, wavemodel.WeatherLayer, wavemodeltest.Everywhere(wavemodeltest.Values{
		wavemodel.AirTemperature: 15, wavemodel.CloudCover: cloudCoverPercent, wavemodel.EastwardWind: 3, wavemodel.NorthwardWind: 0,
	}))
}

func saveStation(t *testing.T, fixture *reporttest.Fixture, lat float64, weather ndbc.Weather) {
	t.Helper()
	station := ndbc.Station{ID: "46001", Name: "Long Point", Lat: lat, Lon: -122}
	require.NoError(t, fixture.Stations.SaveStations(t.Context(), []ndbc.Station{station}))
	require.NoError(t, fixture.Stations.SaveRows(t.Context(), station.ID, []ndbc.Row{{Time: fixture.Now(), Weather: weather}}))
}

// stampWeather returns the weather of a new report as it is read back from the database.
func stampWeather(t *testing.T, fixture *reporttest.Fixture) report.Weather {
	t.Helper()
	stored, err := fixture.Service.Get(t.Context(), createReport(t, fixture, reporttest.NewSubmission()).ID)
	require.NoError(t, err)
	return stored.Weather
}

func TestStampIsEmptyWithoutAnySource(t *testing.T) {
	fixture := reporttest.NewFixture(t)

	assert.Equal(t, report.Weather{}, stampWeather(t, fixture))
	assert.Empty(t, fixture.Log.String())
}

func TestStampUsesTheWaveModelsWindWithoutTheAtmosphere(t *testing.T) {
	fixture := reporttest.NewFixture(t)
	publishWaves(fixture)

	expected := report.Weather{
		WindSpeed: new(5.0), WindDirection: new(310.0),
		WaveHeight: new(2.0), WavePeriod: new(12.0), WaveDirection: new(290.0),
	}
	assert.Equal(t, expected, stampWeather(t, fixture))
}

func TestStampPrefersTheAtmospheresWindToTheWaveModels(t *testing.T) {
	fixture := reporttest.NewFixture(t)
	publishWaves(fixture)
	publishAtmosphere(fixture, 0)

	expected := report.Weather{
		AirTemperature: new(15.0), WindSpeed: new(3.0), WindDirection: new(270.0), Sky: new("clear"),
		WaveHeight: new(2.0), WavePeriod: new(12.0), WaveDirection: new(290.0),
	}
	assert.Equal(t, expected, stampWeather(t, fixture))
}

func TestStampPrefersAStationToTheModel(t *testing.T) {
	fixture := reporttest.NewFixture(t)
	publishWaves(fixture)
	publishAtmosphere(fixture, 0)
	saveStation(t, fixture, 36.2, ndbc.Weather{WindSpeed: new(8.0), WindDirection: new(90.0), AirTemperature: new(11.0)})

	expected := report.Weather{
		AirTemperature: new(11.0), WindSpeed: new(8.0), WindDirection: new(90.0), Sky: new("clear"), StationName: new("Long Point"),
		WaveHeight: new(2.0), WavePeriod: new(12.0), WaveDirection: new(290.0),
	}
	assert.Equal(t, expected, stampWeather(t, fixture))
}

func TestStampKeepsTheModelsTemperatureWhenTheStationHasNone(t *testing.T) {
	fixture := reporttest.NewFixture(t)
	publishWaves(fixture)
	publishAtmosphere(fixture, 0)
	saveStation(t, fixture, 36.2, ndbc.Weather{WindSpeed: new(8.0)})

	assert.Equal(t, new(15.0), stampWeather(t, fixture).AirTemperature)
}

func TestStampChoosesTheStationFromTheCellNotTheFix(t *testing.T) {
	fixture := reporttest.NewFixture(t)
	// The station is 49.8 km from the fix and 50.2 km from the cell's centre.
	saveStation(t, fixture, 36.4624, ndbc.Weather{WindSpeed: new(8.0)})

	assert.Nil(t, stampWeather(t, fixture).StationName)
}

func TestStampIgnoresAnOutdatedModelStep(t *testing.T) {
	fixture := reporttest.NewFixture(t)
	publishWaves(fixture)
	fixture.AdvanceClock(4 * time.Hour)

	assert.Equal(t, report.Weather{}, stampWeather(t, fixture))
}

func TestStampNamesTheSkyByCloudCover(t *testing.T) {
	fixture := reporttest.NewFixture(t)
	for cloudCoverPercent, expected := range map[float64]string{25: "clear", 50: "partly-cloudy", 75: "mostly-cloudy", 100: "overcast"} {
		fixture.AdvanceClock(time.Hour)
		publishWaves(fixture)
		publishAtmosphere(fixture, cloudCoverPercent)

		assert.Equal(t, &expected, stampWeather(t, fixture).Sky)
	}
}

func TestBlockedStationQueryDoesNotBlockAReport(t *testing.T) {
	fixture := reporttest.NewFixture(t)
	publishWaves(fixture)
	tx, err := fixture.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer func() { assert.NoError(t, tx.Rollback(t.Context())) }()
	_, err = tx.Exec(t.Context(), "LOCK buoy_stations")
	require.NoError(t, err)

	assert.Equal(t, new(2.0), stampWeather(t, fixture).WaveHeight)
	assert.Contains(t, fixture.Log.String(), "weather source failed")
}
