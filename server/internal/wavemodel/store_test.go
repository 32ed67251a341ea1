package wavemodel_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/wavemodel"
	"offing/server/internal/wavemodel/wavemodeltest"
)

func TestNoHourIsMissingWhileCyclesAreReplaced(t *testing.T) {
	const hourCount, cycleCount = 40, 4
	store := wavemodeltest.NewStore(t)
	store.Geometry = wavemodel.Geometry{ColumnCount: 6, RowCount: 4}
	getStep := func(cycleIndex, hourIndex int) wavemodel.StepID {
		return wavemodel.StepID{CycleTime: noon.Add(time.Duration(cycleIndex-cycleCount) * 6 * time.Hour), ValidTime: addHours(hourIndex)}
	}
	for hourIndex := range hourCount {
		publishSea(store, getStep(0, hourIndex), 1)
	}
	waves := wavemodeltest.BuildLayer(t, getStep(0, 0), wavemodel.WaveLayer, store.Geometry, wavemodeltest.Everywhere(wavemodeltest.NewSea(2)))
	writer := openWriter(t, store)

	writeErrors := make(chan error, 1)
	go func() {
		var err error
		for index := range (cycleCount - 1) * hourCount {
			cycleIndex, hourIndex := index/hourCount, index%hourCount
			waves.Step = getStep(cycleIndex+1, hourIndex)
			err = errors.Join(err, writer.Publish(waves), writer.Retire(getStep(cycleIndex, hourIndex), noon))
		}
		writeErrors <- err
	}()
	minHourCount := hourCount
	for len(writeErrors) == 0 {
		require.NoError(t, store.Refresh())
		step, err := store.FindStep(noon)
		require.NoError(t, err)
		minHourCount = min(minHourCount, len(step.AvailableTimes))
	}

	require.NoError(t, <-writeErrors)
	assert.Equal(t, hourCount, minHourCount)
}
