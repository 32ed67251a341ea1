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
			search := newCellSearch(testCase.query[0], testCase.query[1])

			cellIndex, isFound := search.findNearestCell(quarterDegree, buildMask(testCase.expected, testCase.farther))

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

			_, isFound := newCellSearch(latitude, longitude).findNearestCell(quarterDegree, mask)

			require.Equal(t, measureKilometers(latitude, longitude, cell[0], cell[1]) <= 35, isFound, "at %g, %g", latitude, longitude)
		}
	}
}

func TestFindNearestCellFindsNothingAtAnInvalidPosition(t *testing.T) {
	for _, position := range [][2]float64{{math.NaN(), 0}, {0, math.Inf(1)}, {91, 0}} {
		_, isFound := newCellSearch(position[0], position[1]).findNearestCell(quarterDegree, buildMask([2]float64{90, 0}))

		assert.False(t, isFound, position)
	}
}

func TestReusedSearchFollowsTheMask(t *testing.T) {
	search := newCellSearch(0, 0.01)
	search.findNearestCell(quarterDegree, buildMask([2]float64{0, 0.25}, [2]float64{0, -0.25}))

	cellIndex, isFound := search.findNearestCell(quarterDegree, buildMask([2]float64{0, -0.25}))

	require.True(t, isFound)
	latitude, longitude := quarterDegree.GetPosition(cellIndex)
	assert.Equal(t, [2]float64{0, -0.25}, [2]float64{latitude, longitude})
}

func TestReusedSearchFollowsTheGeometry(t *testing.T) {
	shifted := Geometry{ColumnCount: quarterDegree.ColumnCount, RowCount: quarterDegree.RowCount, West: -180}
	search := newCellSearch(0, 0)
	search.findNearestCell(quarterDegree, buildMask([2]float64{0, 0.25}))

	// On the shifted grid these two cells are at longitudes 180 and 0.25.
	cellIndex, isFound := search.findNearestCell(shifted, buildMask([2]float64{0, 0}, [2]float64{0, 180.25}))

	require.True(t, isFound)
	latitude, longitude := shifted.GetPosition(cellIndex)
	assert.Equal(t, [2]float64{0, 0.25}, [2]float64{latitude, longitude})
}
