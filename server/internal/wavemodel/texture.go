package wavemodel

import (
	"bytes"
	"hash/crc32"
	"image"
	"image/color"
	"image/png"
	"math"
)

// TextureName is the file name of a data texture.
type TextureName string

// The textures of a step.
const (
	HeightTexture TextureName = "height.png"
	WindTexture   TextureName = "wind.png"
)

var textureNames = []TextureName{HeightTexture, WindTexture}

// TextureLayout places texel (column, row) at longitude West + column*SpacingDegrees and latitude
// North - row*SpacingDegrees. Byte 0 means no data, and any other decodes as byte*Scale + Offset.
type TextureLayout struct {
	ColumnCount, RowCount       int
	West, North, SpacingDegrees float64
	Scale, Offset               float64
}

func newTextureLayout(geometry Geometry, stride int, scale, offset float64) TextureLayout {
	return TextureLayout{
		ColumnCount: geometry.ColumnCount / stride, RowCount: (geometry.RowCount-1)/stride + 1,
		West: geometry.West, North: 90, SpacingDegrees: geometry.SpacingDegrees() * float64(stride),
		Scale: scale, Offset: offset,
	}
}

func getHeightTextureLayout(geometry Geometry) TextureLayout {
	return newTextureLayout(geometry, 1, 0.1, -0.1)
}

func getWindTextureLayout(geometry Geometry) TextureLayout {
	return newTextureLayout(geometry, getWindStride(geometry), 0.5, -64)
}

// getWindStride returns the number of cells between wind texels, which are at least 0.5° apart.
func getWindStride(geometry Geometry) int {
	if geometry.SpacingDegrees() < 0.5 {
		return 2
	}
	return 1
}

// getTextureSeed ties a texture's checksum to its URL.
func getTextureSeed(step StepID, name TextureName) uint32 {
	return crc32.Checksum([]byte(step.String()+string(name)), checksumTable)
}

func (l TextureLayout) encodeByte(value float64) uint8 {
	return uint8(min(255, max(1, (value-l.Offset)/l.Scale+0.5)))
}

func drawHeightTexture(waves LayerData, mask cellMask) image.Image {
	layout := getHeightTextureLayout(waves.Geometry)
	texture := image.NewGray(image.Rect(0, 0, layout.ColumnCount, layout.RowCount))
	for cellIndex, code := range waves.Planes[CombinedHeight] {
		if mask.has(cellIndex) {
			texture.Pix[cellIndex] = layout.encodeByte(CombinedHeight.decode(code))
		}
	}
	return texture
}

func drawWindTexture(waves LayerData, mask cellMask) image.Image {
	layout, stride := getWindTextureLayout(waves.Geometry), getWindStride(waves.Geometry)
	texture := image.NewRGBA(image.Rect(0, 0, layout.ColumnCount, layout.RowCount))
	for row := range layout.RowCount {
		for column := range layout.ColumnCount {
			texel := color.RGBA{A: 255} // An opaque image is written as RGB.
			eastward, northward, hasData := averageWind(waves, mask, row*stride, column*stride, 0)
			if !hasData {
				// Without the neighbours, a strait between two texels would have no wind.
				eastward, northward, hasData = averageWind(waves, mask, row*stride, column*stride, stride/2)
			}
			if hasData {
				texel.R, texel.G = layout.encodeByte(eastward), layout.encodeByte(northward)
			}
			texture.SetRGBA(column, row, texel)
		}
	}
	return texture
}

// averageWind averages the cells with data that are at most radius rows and columns from the centre.
func averageWind(waves LayerData, mask cellMask, centerRow, centerColumn, radius int) (eastward, northward float64, hasData bool) {
	cellCount := 0.0
	for row := max(0, centerRow-radius); row <= min(waves.Geometry.RowCount-1, centerRow+radius); row++ {
		for column := centerColumn - radius; column <= centerColumn+radius; column++ {
			if cellIndex := waves.Geometry.getCellIndex(row, column); mask.has(cellIndex) {
				speed := WindSpeed.decode(waves.Planes[WindSpeed][cellIndex])
				sine, cosine := math.Sincos(WindDirection.decode(waves.Planes[WindDirection][cellIndex]) * radiansPerDegree)
				eastward, northward, cellCount = eastward-speed*sine, northward-speed*cosine, cellCount+1
			}
		}
	}
	return eastward / cellCount, northward / cellCount, cellCount > 0
}

// encodeTexture returns the PNG followed by a checksum.
func encodeTexture(step StepID, name TextureName, texture image.Image) ([]byte, error) {
	var buffer bytes.Buffer
	if err := png.Encode(&buffer, texture); err != nil {
		return nil, err
	}
	return appendChecksum(buffer.Bytes(), 0, getTextureSeed(step, name)), nil
}
