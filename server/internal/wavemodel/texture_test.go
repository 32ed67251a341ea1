package wavemodel_test

import (
	"bytes"
	"image"
	"image/png"
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/wavemodel"
	"offing/server/internal/wavemodel/wavemodeltest"
)

type texture struct {
	image  image.Image
	layout wavemodel.TextureLayout
}

// getBytes returns the red and green bytes at a position.
func (t texture) getBytes(latitude, longitude float64) [2]float64 {
	column := math.Mod(longitude-t.layout.West+360, 360) / t.layout.SpacingDegrees
	red, green, _, _ := t.image.At(int(column), int((t.layout.North-latitude)/t.layout.SpacingDegrees)).RGBA()
	return [2]float64{float64(red >> 8), float64(green >> 8)}
}

func (t texture) getValues(latitude, longitude float64) []float64 {
	texel := t.getBytes(latitude, longitude)
	return []float64{texel[0]*t.layout.Scale + t.layout.Offset, texel[1]*t.layout.Scale + t.layout.Offset}
}

func TestTextures(t *testing.T) {
	newCell := func(height, windSpeed, windDirection float64) wavemodeltest.Values {
		return wavemodeltest.Values{wavemodel.CombinedHeight: height, wavemodel.WindSpeed: windSpeed, wavemodel.WindDirection: windDirection}
	}
	cells := map[[2]float64]wavemodeltest.Values{
		{36.5, -122}: newCell(2.16, 10, 270), {36.5, -122.25}: newCell(1, 20, 0),
		{0, 10}: newCell(0, 0, 0), {0, 20}: newCell(30, 90, 0), {10.25, -0.25}: newCell(1, 6, 180),
	}
	store := wavemodeltest.NewStore(t)
	store.Geometry = wavemodel.Geometry{ColumnCount: 1440, RowCount: 721}
	store.Publish(wavemodeltest.NewStepID(noon), wavemodel.WaveLayer, func(latitude, longitude float64) wavemodeltest.Values {
		return cells[[2]float64{latitude, longitude}]
	})
	step, err := store.FindStep(noon)
	require.NoError(t, err)
	readTexture := func(name wavemodel.TextureName, layout wavemodel.TextureLayout) texture {
		content, err := store.ReadTexture(step.StepID, name)
		require.NoError(t, err)
		decoded, err := png.Decode(bytes.NewReader(content))
		require.NoError(t, err)
		require.Equal(t, image.Rect(0, 0, layout.ColumnCount, layout.RowCount), decoded.Bounds())
		return texture{decoded, layout}
	}
	height, wind := readTexture(wavemodel.HeightTexture, step.HeightTexture), readTexture(wavemodel.WindTexture, step.WindTexture)

	t.Run("height has 0.25 degree texels and wind 0.5", func(t *testing.T) {
		assert.Equal(t, []float64{0.25, 0.5}, []float64{height.layout.SpacingDegrees, wind.layout.SpacingDegrees})
	})
	t.Run("height is rounded to 0.1 m", func(t *testing.T) {
		assert.InDelta(t, 2.2, height.getValues(36.5, -122)[0], 1e-9)
	})
	t.Run("a flat sea differs from no data", func(t *testing.T) {
		assert.Equal(t, [2]float64{1, 1}, height.getBytes(0, 10))
	})
	t.Run("land is byte 0", func(t *testing.T) {
		assert.Zero(t, height.getBytes(36.5, -121.75))
		assert.Zero(t, wind.getBytes(36.5, -121.5))
	})
	t.Run("a west wind blows eastward", func(t *testing.T) {
		assert.Equal(t, []float64{10, 0}, wind.getValues(36.5, -122))
	})
	t.Run("a wind texel on land takes adjacent water, across longitude 0 too", func(t *testing.T) {
		assert.Equal(t, []float64{0, 6}, wind.getValues(10, 0))
	})
	t.Run("extremes saturate", func(t *testing.T) {
		assert.InDelta(t, 25.4, height.getValues(0, 20)[0], 1e-9)
		assert.Equal(t, []float64{0, -63.5}, wind.getValues(0, 20))
	})
}
