package wavemodel_test

import (
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/wavemodel"
	"offing/server/internal/wavemodel/wavemodeltest"
)

// replaceFile goes through a new inode, which a refresh notices whatever the timestamp resolution.
func replaceFile(t *testing.T, store *wavemodeltest.Store, path string, content []byte) {
	t.Helper()
	require.NoError(t, os.WriteFile(path+".new", content, 0o644))
	require.NoError(t, os.Rename(path+".new", path))
	require.NoError(t, store.Refresh())
}

func readStepFile(t *testing.T, store *wavemodeltest.Store, hourOffset int, name string) (path string, content []byte) {
	t.Helper()
	path = filepath.Join(store.GetStepPath(wavemodeltest.NewStepID(addHours(hourOffset))), name)
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return path, content
}

func TestNoFlippedBitYieldsAWrongValue(t *testing.T) {
	store := wavemodeltest.NewStore(t)
	store.Geometry = wavemodel.Geometry{ColumnCount: 6, RowCount: 4}
	store.Publish(wavemodeltest.NewStepID(noon), wavemodel.WaveLayer, func(latitude, longitude float64) wavemodeltest.Values {
		return wavemodeltest.NewSea(10 + latitude/20 + longitude/200)
	})
	readAllCells := func() map[int]wavemodel.Cell {
		cells := map[int]wavemodel.Cell{}
		for cellIndex := range store.Geometry.CellCount() {
			latitude, longitude := store.Geometry.GetPosition(cellIndex)
			if cell, err := store.ReadCell(latitude, longitude, noon); err == nil {
				cells[cellIndex] = cell
			}
		}
		return cells
	}
	expected := readAllCells()
	path, content := readStepFile(t, store, 0, "waves.layer")

	for offset := range content {
		damaged := slices.Clone(content)
		damaged[offset] ^= 1 << (offset % 8)
		replaceFile(t, store, path, damaged)

		actual := readAllCells()

		require.Less(t, len(actual), len(expected), "offset %d", offset)
		require.Subset(t, expected, actual, "offset %d", offset)
	}
}

func TestFileTruncatedWhileOpenIsCorrupt(t *testing.T) {
	store := newHourlyStore(t, 0)
	path, content := readStepFile(t, store, 0, "waves.layer")
	require.NoError(t, os.Truncate(path, int64(len(content)/2)))

	_, err := store.ReadCell(-60, 0, noon)

	require.ErrorIs(t, err, wavemodel.ErrCorrupt)
}

func TestLayerOfAnotherStepIsIgnored(t *testing.T) {
	store := newHourlyStore(t, 0, 1)
	path, _ := readStepFile(t, store, 0, "waves.layer")
	_, otherContent := readStepFile(t, store, 1, "waves.layer")
	replaceFile(t, store, path, otherContent)

	actual, err := store.FindStep(noon)

	require.NoError(t, err)
	assert.Equal(t, addHours(1), actual.ValidTime)
}

func TestReadSeriesLeavesOutACorruptStep(t *testing.T) {
	store := newHourlyStore(t, 0, 1)
	path, content := readStepFile(t, store, 0, "waves.layer")
	clear(content[len(content)/2:])
	replaceFile(t, store, path, content)

	actual, err := store.ReadSeries(-60, 0, noon)

	require.NoError(t, err)
	require.Len(t, actual, 1)
	assert.Equal(t, addHours(1), actual[0].ValidTime)
}

func TestCorruptTextureIsNotServed(t *testing.T) {
	store := newHourlyStore(t, 0)
	path, content := readStepFile(t, store, 0, "wind.png")
	content[len(content)/2] ^= 1
	replaceFile(t, store, path, content)

	_, err := store.ReadTexture(wavemodeltest.NewStepID(noon), wavemodel.WindTexture)

	require.ErrorIs(t, err, wavemodel.ErrCorrupt)
}
