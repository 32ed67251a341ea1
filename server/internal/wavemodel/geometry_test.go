package wavemodel

import (
	"math"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var quarterDegree = Geometry{ColumnCount: 1440, RowCount: 721}

// buildMask marks the cells at the given latitude and longitude pairs.
func buildMask(positions ...[2]float64) cellMask {
	words := make([]uint64, getMaskWordCount(quarterDegree.CellCount()))
	for _, position := range positions {
		cellIndex := quarterDegree.getCellIndex(int((90-position[0])*4), int(position[1]*4))
		words[cellIndex/64] |= 1 << (cellIndex % 64)
	}
	return newCellMask(words)
}

func TestFindNearestCell(t *testing.T) {
	for name, testCase := range map[string]struct{ query, expected, farther [2]float64 }{
		"across longitude 0":                  {[2]float64{0, 0.01}, [2]float64{0, -0.25}, [2]float64{0.25, 0.25}},
		"across longitude 180":                {[2]float64{0, -179.99}, [2]float64{0, 179.75}, [2]float64{0.25, -179.75}},
		"by distance, not by number of cells": {[2]float64{80, 10}, [2]float64{80, 11}, [2]float64{80.25, 10}},
		"across the pole":                     {[2]float64{89.95, 0}, [2]float64{89.75, 180}, [2]float64{89.5, 0}},
	} {
		t.Run(name, func(t *testing.T) {
			cellIndex, isFound := quarterDegree.findNearestCell(buildMask(testCase.expected, testCase.farther), testCase.query[0], testCase.query[1])

			require.True(t, isFound)
			latitude, longitude := quarterDegree.GetPosition(cellIndex)
			assert.Equal(t, testCase.expected, [2]float64{latitude, longitude})
		})
	}
}

func TestFindNearestCellFindsACellExactlyWhenItIsWithin35Kilometers(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for _, cell := range [][2]float64{{0, 0}, {36.5, -122}, {-60, 180}, {82, -0.25}} {
		mask := buildMask(cell)
		for range 2000 {
			latitude := cell[0] + (random.Float64()-0.5)*0.8
			longitude := math.Remainder(cell[1]+(random.Float64()-0.5)*0.8/math.Cos(cell[0]*radiansPerDegree), 360)

			_, isFound := quarterDegree.findNearestCell(mask, latitude, longitude)

			require.Equal(t, measureKilometers(latitude, longitude, cell[0], cell[1]) <= 35, isFound, "at %g, %g", latitude, longitude)
		}
	}
}

func TestFindNearestCellFindsNothingAtAnInvalidPosition(t *testing.T) {
	for _, position := range [][2]float64{{math.NaN(), 0}, {0, math.Inf(1)}, {91, 0}} {
		_, isFound := quarterDegree.findNearestCell(buildMask([2]float64{90, 0}), position[0], position[1])

		assert.False(t, isFound, position)
	}
}

func TestOneDegreeOfLatitudeIs111Kilometers(t *testing.T) {
	assert.InDelta(t, 111.2, measureKilometers(10, 20, 11, 20), 0.05)
}
