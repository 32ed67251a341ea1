package wavemodel_test

import (
	"math"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/wavemodel"
	"offing/server/internal/wavemodel/wavemodeltest"
)

var noon = time.Date(2027, 1, 10, 12, 0, 0, 0, time.UTC)

func addHours(hourCount int) time.Time { return noon.Add(time.Duration(hourCount) * time.Hour) }

func publishSea(store *wavemodeltest.Store, step wavemodel.StepID, height float64) {
	store.Publish(step, wavemodel.WaveLayer, wavemodeltest.Everywhere(wavemodeltest.NewSea(height)))
}

// newHourlyStore has a step at each offset from noon, whose height in metres is 10 plus the offset.
func newHourlyStore(t *testing.T, hourOffsets ...int) *wavemodeltest.Store {
	t.Helper()
	store := wavemodeltest.NewStore(t)
	for _, offset := range hourOffsets {
		publishSea(store, wavemodeltest.NewStepID(addHours(offset)), float64(10+offset))
	}
	return store
}

func TestQueriesFailBeforeTheFirstStep(t *testing.T) {
	store := wavemodeltest.NewStore(t)

	_, stepErr := store.FindStep(noon)
	_, cellErr := store.ReadCell(0, 0, noon)
	_, seriesErr := store.ReadSeries(0, 0, noon)

	require.ErrorIs(t, stepErr, wavemodel.ErrNoGrid)
	require.ErrorIs(t, cellErr, wavemodel.ErrNoGrid)
	require.ErrorIs(t, seriesErr, wavemodel.ErrNoGrid)
}

func TestReadCellReturnsRoundedValuesWithPartitionsByPeriod(t *testing.T) {
	store := wavemodeltest.NewStore(t)
	store.Publish(wavemodeltest.NewStepID(noon), wavemodel.WaveLayer, wavemodeltest.Everywhere(wavemodeltest.Values{
		wavemodel.CombinedHeight: 2.134, wavemodel.PeakPeriod: 10.44, wavemodel.PeakDirection: 359.7,
		wavemodel.WindSpeed: 6.26, wavemodel.WindDirection: 325.01,
		wavemodel.Swell1Height: 1.71, wavemodel.Swell1Period: 10.43, wavemodel.Swell1Direction: 297.66,
		wavemodel.Swell2Height: 0.22, wavemodel.Swell2Period: 14.21, wavemodel.Swell2Direction: 203.82,
		wavemodel.WindSeaHeight: 0.9, wavemodel.WindSeaPeriod: 12.5, wavemodel.WindSeaDirection: 320,
	}))

	actual, err := store.ReadCell(36.61, -122.02, noon)

	require.NoError(t, err)
	assert.Equal(t, wavemodel.Cell{
		Latitude: 36, Longitude: -122, ValidTime: noon,
		Height: 2.13, PeakPeriod: new(10.4), PeakDirection: new(0.0), WindSpeed: 6.3, WindDirection: 325,
		Partitions: []wavemodel.Partition{
			{Height: 0.22, Period: 14.2, Direction: 204},
			{Height: 0.9, Period: 12.5, Direction: 320, IsWindSea: true},
			{Height: 1.71, Period: 10.4, Direction: 298},
		},
	}, actual)
}

func TestReadCellUsesTheClosestStep(t *testing.T) {
	store := newHourlyStore(t, 0, 1, 4)
	for name, testCase := range map[string]struct{ at, expected time.Time }{
		"before the half hour":      {noon.Add(29 * time.Minute), noon},
		"on the half hour":          {noon.Add(30 * time.Minute), addHours(1)},
		"in a gap":                  {addHours(3), addHours(4)},
		"long before the first one": {time.Time{}, noon},
		"long after the last one":   {addHours(1000), addHours(4)},
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := store.ReadCell(0, 0, testCase.at)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual.ValidTime)
		})
	}
}

func TestNewerCycleSupersedesInAnyPublishOrder(t *testing.T) {
	store := wavemodeltest.NewStore(t)
	publishSea(store, wavemodel.StepID{CycleTime: addHours(-12), ValidTime: noon}, 1)
	publishSea(store, wavemodel.StepID{CycleTime: addHours(-6), ValidTime: noon}, 2)
	publishSea(store, wavemodel.StepID{CycleTime: addHours(-18), ValidTime: noon}, 3)

	actual, err := store.ReadSeries(0, 0, noon)

	require.NoError(t, err)
	require.Len(t, actual, 1)
	assert.InDelta(t, 2, actual[0].Height, 0)
}

func TestCellsOfASeriesKeepTheirOwnValues(t *testing.T) {
	store := wavemodeltest.NewStore(t)
	var expected []wavemodel.Cell
	for offset, period := range []float64{8, 14} {
		sea := wavemodeltest.NewSea(2)
		sea[wavemodel.PeakPeriod] = period
		sea[wavemodel.Swell1Height], sea[wavemodel.Swell1Period], sea[wavemodel.Swell1Direction] = 2, period, 290
		store.Publish(wavemodeltest.NewStepID(addHours(offset)), wavemodel.WaveLayer, wavemodeltest.Everywhere(sea))
		cell, err := store.ReadCell(0, 0, addHours(offset))
		require.NoError(t, err)
		expected = append(expected, cell)
	}

	actual, err := store.ReadSeries(0, 0, noon)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestReadSeriesLeavesOutEarlierSteps(t *testing.T) {
	actual, err := newHourlyStore(t, -1, 0, 3).ReadSeries(0, 0, noon)

	require.NoError(t, err)
	require.Len(t, actual, 2)
	assert.Equal(t, []float64{10, 13}, []float64{actual[0].Height, actual[1].Height})
}

func TestReadCellTakesTheGustFromItsOwnGrid(t *testing.T) {
	store := newHourlyStore(t, 0)
	store.Geometry = wavemodel.Geometry{ColumnCount: 36, RowCount: 19}
	store.Publish(wavemodeltest.NewStepID(noon), wavemodel.GustLayer, func(latitude, _ float64) wavemodeltest.Values {
		return wavemodeltest.Values{wavemodel.WindGust: math.Abs(latitude)}
	})

	actual, err := store.ReadCell(36, -122, noon)

	require.NoError(t, err)
	assert.Equal(t, new(40.0), actual.WindGust)
}

var westerlyWeather = wavemodeltest.Everywhere(wavemodeltest.Values{
	wavemodel.AirTemperature: -3.26, wavemodel.CloudCover: 99.7, wavemodel.EastwardWind: 4, wavemodel.NorthwardWind: -3,
})

func TestReadAtmosphereUsesTheClosestStepThatHasIt(t *testing.T) {
	store := newHourlyStore(t, 0, 1, 2)
	store.Publish(wavemodeltest.NewStepID(addHours(1)), wavemodel.WeatherLayer, westerlyWeather)
	store.Publish(wavemodeltest.NewStepID(addHours(2)), wavemodel.WeatherLayer, westerlyWeather)

	actual, err := store.ReadAtmosphere(38.5, -98, noon)

	require.NoError(t, err)
	assert.Equal(t, wavemodel.Atmosphere{
		ValidTime: addHours(1), AirTemperatureCelsius: -3.3, CloudCoverPercent: 100, WindSpeed: 5, WindDirection: 307,
	}, actual)
}

func TestReadAtmosphereRefusesAStepOverThreeHoursAway(t *testing.T) {
	store := newHourlyStore(t, 0)
	store.Publish(wavemodeltest.NewStepID(noon), wavemodel.WeatherLayer, westerlyWeather)

	_, err := store.ReadAtmosphere(0, 0, addHours(4))

	require.ErrorIs(t, err, wavemodel.ErrNoAtmosphere)
}

func TestStoreNoticesAPublishedStepByItself(t *testing.T) {
	store := wavemodeltest.NewStore(t)

	wavemodeltest.PublishLayer(t, store.Directory, wavemodeltest.BuildLayer(t, wavemodeltest.NewStepID(noon), wavemodel.WaveLayer,
		wavemodeltest.CoarseGeometry, wavemodeltest.Everywhere(wavemodeltest.NewSea(1))))

	assert.Eventually(t, func() bool { _, err := store.FindStep(noon); return err == nil }, 30*time.Second, 20*time.Millisecond)
}
