package buoy

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/ndbc"
	"offing/server/internal/wavemodel"
	"offing/server/internal/wavemodel/wavemodeltest"
)

func publishSea(model *wavemodeltest.Store, cycleHour, validHour int, height float64) {
	step := wavemodel.StepID{CycleTime: addMinutes(cycleHour * 60), ValidTime: addMinutes(validHour * 60)}
	model.Publish(step, wavemodel.WaveLayer, wavemodeltest.Everywhere(wavemodeltest.NewSea(height)))
}

func newEstimate(hoursFromNoon int, height float64) ModelEstimate {
	return ModelEstimate{Time: addMinutes(hoursFromNoon * 60), WaveHeight: height, PeakPeriod: new(12.0), WindSpeed: 5}
}

func TestUpdateModelEstimatesCoversTheNext24Hours(t *testing.T) {
	fixture, model := newStoreFixture(t), wavemodeltest.NewStore(t)
	fixture.addRows(newWaveRow(0, 2))
	for _, validHour := range []int{-1, 24, 25} {
		publishSea(model, -6, validHour, 1.5)
	}

	require.NoError(t, fixture.UpdateModelEstimates(t.Context(), model.Store))

	assert.Equal(t, []ModelEstimate{newEstimate(-1, 1.5), newEstimate(24, 1.5)}, fixture.getHistory("B1").ModelEstimates)
}

func TestANewerCycleReplacesItsHoursAndKeepsEarlierOnes(t *testing.T) {
	fixture, model := newStoreFixture(t), wavemodeltest.NewStore(t)
	fixture.addRows(newWaveRow(0, 2))
	require.NoError(t, fixture.SaveModelEstimates(t.Context(), "B1", []ModelEstimate{newEstimate(-9, 1), newEstimate(3, 1)}))
	publishSea(model, 0, 3, 2.5)

	require.NoError(t, fixture.UpdateModelEstimates(t.Context(), model.Store))

	assert.Equal(t, []ModelEstimate{newEstimate(-9, 1), newEstimate(3, 2.5)}, fixture.getHistory("B1").ModelEstimates)
}

func TestUpdateModelEstimatesOmitsBuoysWhoseOwnCellIsMasked(t *testing.T) {
	fixture, model := newStoreFixture(t), wavemodeltest.NewStore(t)
	model.Geometry = wavemodel.Geometry{ColumnCount: 720, RowCount: 361}
	model.Publish(wavemodeltest.NewStepID(noon), wavemodel.WaveLayer, func(_, longitude float64) wavemodeltest.Values {
		if longitude > -122.25 && longitude < 0 {
			return nil
		}
		return wavemodeltest.NewSea(3)
	})
	expectedCounts := map[ndbc.Station]int{
		{ID: "OFFSHORE", Lat: 60.2, Lon: -122.3}: 1,
		{ID: "DATELINE", Lat: 60, Lon: 179.9}:    1,
		{ID: "BAY", Lat: 60, Lon: -122.1}:        0,
		{ID: "LAKE", Lat: 45, Lon: -87}:          0,
	}
	for station := range expectedCounts {
		fixture.addStation(station, newWaveRow(0, 1))
	}

	require.NoError(t, fixture.UpdateModelEstimates(t.Context(), model.Store))

	for station, expectedCount := range expectedCounts {
		assert.Len(t, fixture.getHistory(station.ID).ModelEstimates, expectedCount, station.ID)
	}
}

func TestUpdateModelEstimatesSucceedsBeforeTheFirstModelStep(t *testing.T) {
	fixture := newStoreFixture(t)
	fixture.addRows(newWaveRow(0, 2))

	assert.NoError(t, fixture.UpdateModelEstimates(t.Context(), wavemodeltest.NewStore(t).Store))
}

func TestModelWaveHeightIsInterpolatedOnlyBetweenNeighbouringHours(t *testing.T) {
	testCases := map[string]struct {
		sampleMinute int
		estimates    []ModelEstimate
		expected     *float64
	}{
		"between two hours":     {20, []ModelEstimate{newEstimate(0, 1), newEstimate(1, 2)}, new(1.33)},
		"on the hour":           {0, []ModelEstimate{newEstimate(0, 1)}, new(1.0)},
		"without the next hour": {20, []ModelEstimate{newEstimate(0, 1), newEstimate(2, 2)}, nil},
		"without the last hour": {20, []ModelEstimate{newEstimate(-1, 1), newEstimate(1, 2)}, nil},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			fixture := newStoreFixture(t)
			fixture.clock.advance(time.Hour)
			fixture.addRows(newWaveRow(testCase.sampleMinute, 2))
			require.NoError(t, fixture.SaveModelEstimates(t.Context(), "B1", testCase.estimates))

			assert.Equal(t, testCase.expected, fixture.getOnlyBuoy().ModelWaveHeight)
		})
	}
}
