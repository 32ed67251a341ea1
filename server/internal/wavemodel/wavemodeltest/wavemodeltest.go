// Package wavemodeltest publishes small synthetic model steps for tests, without GRIB files.
package wavemodeltest

import (
	"errors"
	"log/slog"
	"math"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"offing/server/internal/wavemodel"
)

// Values holds the values of one cell. A field that is left out has no data.
type Values map[wavemodel.Field]float64

// ValueSource returns the values of the cell at a position.
type ValueSource func(latitude, longitude float64) Values

// CoarseGeometry has a cell every 2 degrees.
var CoarseGeometry = wavemodel.Geometry{ColumnCount: 180, RowCount: 91}

// Everywhere gives all cells the same values.
func Everywhere(values Values) ValueSource {
	return func(_, _ float64) Values { return values }
}

// NewSea returns a cell with the given height, a 12 s peak from 290° and 5 m/s of wind from 310°.
func NewSea(height float64) Values {
	return Values{
		wavemodel.CombinedHeight: height, wavemodel.PeakPeriod: 12, wavemodel.PeakDirection: 290,
		wavemodel.WindSpeed: 5, wavemodel.WindDirection: 310,
	}
}

// NewStepID returns the step for validTime, a whole hour, of the cycle that began last before it.
func NewStepID(validTime time.Time) wavemodel.StepID {
	return wavemodel.StepID{CycleTime: validTime.UTC().Truncate(6 * time.Hour), ValidTime: validTime.UTC()}
}

// Store is a store in a temporary directory.
type Store struct {
	*wavemodel.Store
	Directory string
	// Geometry is the grid of the layers published next.
	Geometry wavemodel.Geometry
	tb       testing.TB
}

// NewStore opens an empty store with CoarseGeometry and closes it when the test ends.
func NewStore(tb testing.TB) *Store {
	tb.Helper()
	directory := tb.TempDir()
	store, err := wavemodel.OpenStore(directory, slog.New(slog.DiscardHandler))
	require.NoError(tb, err)
	tb.Cleanup(store.Close)
	return &Store{Store: store, Directory: directory, Geometry: CoarseGeometry, tb: tb}
}

// Publish stores a layer and makes it readable at once. A step needs its WaveLayer to be visible.
func (s *Store) Publish(step wavemodel.StepID, layer wavemodel.Layer, source ValueSource) {
	s.tb.Helper()
	PublishLayer(s.tb, s.Directory, BuildLayer(s.tb, step, layer, s.Geometry, source))
	require.NoError(s.tb, s.Refresh())
}

// PublishLayer stores a layer in gridDirectory.
func PublishLayer(tb testing.TB, gridDirectory string, data wavemodel.LayerData) {
	tb.Helper()
	writer, err := wavemodel.OpenWriter(gridDirectory)
	require.NoError(tb, err)
	require.NoError(tb, errors.Join(writer.Publish(data), writer.Close()))
}

// BuildLayer samples source at every cell.
func BuildLayer(
	tb testing.TB, step wavemodel.StepID, layer wavemodel.Layer, geometry wavemodel.Geometry, source ValueSource,
) wavemodel.LayerData {
	tb.Helper()
	cells := make([]Values, geometry.CellCount())
	for cellIndex := range cells {
		cells[cellIndex] = source(geometry.GetPosition(cellIndex))
	}
	data := wavemodel.LayerData{Step: step, Layer: layer, Geometry: geometry}
	values := make([]float64, len(cells))
	for _, field := range layer.ListFields() {
		for cellIndex, cell := range cells {
			value, hasValue := cell[field]
			if !hasValue {
				value = math.NaN()
			}
			values[cellIndex] = value
		}
		plane, err := field.Quantize(values)
		require.NoError(tb, err)
		data.Planes = append(data.Planes, plane)
	}
	return data
}

// GetStepPath returns the directory that holds a step's files.
func (s *Store) GetStepPath(step wavemodel.StepID) string {
	return filepath.Join(s.Directory, "v1", step.String())
}
