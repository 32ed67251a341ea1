package buoy

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"offing/server/internal/ndbc"
)

func TestHistoryIsOldestFirstAndLimitedToTheDuration(t *testing.T) {
	fixture := newStoreFixture(t)
	fixture.addRows(newWaveRow(0, 3), newWaveRow(-72*60, 2), newWaveRow(-72*60-1, 1))

	assert.Equal(t, []ndbc.Row{newWaveRow(-72*60, 2), newWaveRow(0, 3)}, fixture.getHistory("B1").Observations)
}

func TestAttachSplitsChoosesTheWaveSample(t *testing.T) {
	partial := ndbc.Weather{WaveHeight: new(2.0)}
	complete := ndbc.Weather{WaveHeight: new(2.0), PeakPeriod: new(12.0)}
	windOnly := ndbc.Weather{WindSpeed: new(5.0)}
	testCases := map[string]struct {
		rows     []ndbc.Row
		expected []bool
	}{
		"10 minutes later":      {[]ndbc.Row{newWeatherRow(0, windOnly), newWeatherRow(10, partial)}, []bool{false, true}},
		"complete over partial": {[]ndbc.Row{newWeatherRow(0, partial), newWeatherRow(10, complete)}, []bool{false, true}},
		"nearest of equals":     {[]ndbc.Row{newWeatherRow(0, complete), newWeatherRow(10, complete)}, []bool{true, false}},
		"later on a tie":        {[]ndbc.Row{newWeatherRow(-10, complete), newWeatherRow(10, complete)}, []bool{false, true}},
		"none over 15 minutes":  {[]ndbc.Row{newWeatherRow(-16, complete), newWeatherRow(16, complete)}, []bool{false, false}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			attachSplits(testCase.rows, []ndbc.Row{newSplitRow(0, ndbc.Split{SwellHeight: new(1.5)})})

			assert.Equal(t, testCase.expected, []bool{testCase.rows[0].HasSplit(), testCase.rows[1].HasSplit()})
		})
	}
}
