package ocean

import (
	"bytes"
	_ "embed"
	"fmt"
	"image/png"
	"math"
)

// landMaskPNG is white where the model has water. genmask derives it from OpenStreetMap's coastline (ODbL).
//
//go:embed landmask.png
var landMaskPNG []byte

// The land mask has the geometry of NOAA's global.0p25 grid: rows from 90°N, columns from 0°E.
const (
	maskCellsPerDegree = 4
	maskColumnCount    = 360 * maskCellsPerDegree
	maskRowCount       = 180*maskCellsPerDegree + 1
)

// landMask is true for each water cell.
type landMask []bool

func decodeLandMask() (landMask, error) {
	picture, err := png.Decode(bytes.NewReader(landMaskPNG))
	if err != nil {
		return nil, fmt.Errorf("decode land mask: %w", err)
	}
	mask := make(landMask, maskColumnCount*maskRowCount)
	for index := range mask {
		red, _, _, _ := picture.At(index%maskColumnCount, index/maskColumnCount).RGBA()
		mask[index] = red > 0
	}
	return mask, nil
}

func toMaskIndex(row, column int) int {
	return min(max(row, 0), maskRowCount-1)*maskColumnCount + wrapIndex(column, maskColumnCount)
}

func findMaskCell(lat, lon float64) (row, column int) {
	return int((90-lat)*maskCellsPerDegree + 0.5), int(math.Floor(lon*maskCellsPerDegree + 0.5))
}

func (m landMask) isWater(lat, lon float64) bool { return m[toMaskIndex(findMaskCell(lat, lon))] }

// computeOnshoreVectors returns, for each cell, a vector that points inland. Its length is about 1
// at a straight coast and 0 from three cells away.
func (m landMask) computeOnshoreVectors() []Vector {
	const radius = 3
	vectors := make([]Vector, len(m))
	for index, isWater := range m {
		row, column := index/maskColumnCount, index%maskColumnCount
		isCoastal := m[toMaskIndex(row-1, column)] != isWater || m[toMaskIndex(row+1, column)] != isWater ||
			m[toMaskIndex(row, column-1)] != isWater || m[toMaskIndex(row, column+1)] != isWater
		if !isCoastal || !isWater {
			continue
		}
		normal := Vector{
			East:  m.getLandValue(row, column+1) - m.getLandValue(row, column-1),
			North: m.getLandValue(row-1, column) - m.getLandValue(row+1, column),
		}
		for rowOffset := -radius; rowOffset <= radius; rowOffset++ {
			for columnOffset := -radius; columnOffset <= radius; columnOffset++ {
				neighbor := toMaskIndex(row+rowOffset, column+columnOffset)
				weight := 0.3 * bell(Vector{float64(rowOffset), float64(columnOffset)}.Length(), 1.9)
				vectors[neighbor] = vectors[neighbor].add(normal.scale(weight))
			}
		}
	}
	return vectors
}

func (m landMask) getLandValue(row, column int) float64 {
	if m[toMaskIndex(row, column)] {
		return 0
	}
	return 1
}
