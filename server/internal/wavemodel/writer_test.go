package wavemodel_test

import (
	"math"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/wavemodel"
	"offing/server/internal/wavemodel/wavemodeltest"
)

func openWriter(t *testing.T, store *wavemodeltest.Store) *wavemodel.Writer {
	t.Helper()
	writer, err := wavemodel.OpenWriter(store.Directory)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, writer.Close()) })
	return writer
}

func buildWaves(t *testing.T, values wavemodeltest.Values) wavemodel.LayerData {
	t.Helper()
	return wavemodeltest.BuildLayer(t, wavemodeltest.NewStepID(noon), wavemodel.WaveLayer, wavemodeltest.CoarseGeometry, wavemodeltest.Everywhere(values))
}

func TestOpenWriterDeletesPartialFiles(t *testing.T) {
	store := wavemodeltest.NewStore(t)
	partialPath := filepath.Join(store.Directory, "v1", "staging", "waves.layer")
	require.NoError(t, os.MkdirAll(filepath.Dir(partialPath), 0o755))
	require.NoError(t, os.WriteFile(partialPath, []byte("partial"), 0o644))

	openWriter(t, store)

	assert.NoFileExists(t, partialPath)
}

func TestPublishStaysWithinTheSizeLimit(t *testing.T) {
	store := newHourlyStore(t, 1)
	sparsePath := filepath.Join(store.GetStepPath(wavemodeltest.NewStepID(addHours(1))), "weather.layer")
	require.NoError(t, os.WriteFile(sparsePath, nil, 0o644))
	require.NoError(t, os.Truncate(sparsePath, wavemodel.MaxStoreBytes-1_000_000))

	err := openWriter(t, store).Publish(buildWaves(t, wavemodeltest.NewSea(1)))

	require.ErrorIs(t, err, wavemodel.ErrStoreFull)
}

func TestPublishRejectsALayerWithoutData(t *testing.T) {
	err := openWriter(t, wavemodeltest.NewStore(t)).Publish(buildWaves(t, nil))

	require.ErrorIs(t, err, wavemodel.ErrEmptyLayer)
}

func TestQuantizeRejectsAFieldOfImpossibleValues(t *testing.T) {
	for _, value := range []float64{-1, 99, math.Inf(1)} {
		_, err := wavemodel.CombinedHeight.Quantize([]float64{2, value})

		require.ErrorContains(t, err, "outside 0 to 40", value)
	}
}

func TestRetiredTexturesLastSixHours(t *testing.T) {
	store := newHourlyStore(t, 0, 1)
	writer, step := openWriter(t, store), wavemodeltest.NewStepID(noon)
	require.NoError(t, writer.Retire(step, noon))
	readAfterPruning := func(now time.Time) error {
		require.NoError(t, writer.Prune(now, now, now))
		_, err := store.ReadTexture(step, wavemodel.HeightTexture)
		return err
	}

	require.NoError(t, readAfterPruning(addHours(5)))
	require.ErrorIs(t, readAfterPruning(addHours(6)), wavemodel.ErrNoTexture)
}

func TestPruneKeepsTheClosestStepThatIsIntact(t *testing.T) {
	store := newHourlyStore(t, 0, 1, 2)
	path, _ := readStepFile(t, store, 2, "waves.layer")
	replaceFile(t, store, path, nil)

	require.NoError(t, openWriter(t, store).Prune(addHours(50), addHours(47), addHours(60)))

	require.NoError(t, store.Refresh())
	actual, err := store.FindStep(addHours(50))
	require.NoError(t, err)
	assert.Equal(t, []time.Time{addHours(1)}, actual.AvailableTimes)
}

func TestAddingTheGustKeepsEveryWaveValue(t *testing.T) {
	store, step := wavemodeltest.NewStore(t), wavemodeltest.NewStepID(noon)
	store.Publish(step, wavemodel.WaveLayer, func(latitude, longitude float64) wavemodeltest.Values {
		if int(latitude+longitude)%6 == 0 {
			return nil
		}
		return wavemodeltest.NewSea(10 + latitude/20 + longitude/50)
	})
	readAllCells := func() (cells []wavemodel.Cell) {
		for cellIndex := range store.Geometry.CellCount() {
			latitude, longitude := store.Geometry.GetPosition(cellIndex)
			if cell, err := store.ReadCell(latitude, longitude, noon); err == nil {
				cells = append(cells, cell)
			}
		}
		return cells
	}
	expected := readAllCells()
	require.NotEmpty(t, expected)
	for index := range expected {
		expected[index].WindGust = new(9.5)
	}

	store.Publish(step, wavemodel.GustLayer, wavemodeltest.Everywhere(wavemodeltest.Values{wavemodel.WindGust: 9.5}))

	assert.Equal(t, expected, readAllCells())
}
