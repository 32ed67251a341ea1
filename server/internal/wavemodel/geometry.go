package wavemodel

import (
	"fmt"
	"math"
)

const (
	earthRadiusKilometers = 6371.0088
	radiansPerDegree      = math.Pi / 180
	// maxColumnCount admits grids as fine as 1/6 degree and bounds the memory that a header can claim.
	maxColumnCount = 2160
)

// Geometry is a regular grid that covers the globe. Rows run from 90° N to 90° S and columns run
// eastward from West.
type Geometry struct {
	ColumnCount int
	RowCount    int
	West        float64
}

// Validate reports an error unless the cells are square and few enough to hold in memory.
func (g Geometry) Validate() error {
	if g.ColumnCount < 2 || g.ColumnCount > maxColumnCount || g.ColumnCount != 2*(g.RowCount-1) {
		return fmt.Errorf("a %d x %d grid is not a global grid of square cells with at most %d columns",
			g.ColumnCount, g.RowCount, maxColumnCount)
	}
	return nil
}

// CellCount is the number of values in a field on this grid.
func (g Geometry) CellCount() int { return g.ColumnCount * g.RowCount }

// SpacingDegrees is the distance between neighbouring rows and between neighbouring columns.
func (g Geometry) SpacingDegrees() float64 { return 360 / float64(g.ColumnCount) }

// GetPosition returns the centre of a cell, with the longitude in [-180, 180].
func (g Geometry) GetPosition(cellIndex int) (latitude, longitude float64) {
	row, column := cellIndex/g.ColumnCount, cellIndex%g.ColumnCount
	return 90 - float64(row)*g.SpacingDegrees(), math.Remainder(g.West+float64(column)*g.SpacingDegrees(), 360)
}

// getCellIndex wraps column around the globe.
func (g Geometry) getCellIndex(row, column int) int {
	return row*g.ColumnCount + (column%g.ColumnCount+g.ColumnCount)%g.ColumnCount
}

// locate returns the row and the unwrapped column of the cell that contains a position.
func (g Geometry) locate(latitude, longitude float64) (row, column int) {
	spacing := g.SpacingDegrees()
	return int(math.Round((90 - latitude) / spacing)), int(math.Floor((longitude-g.West)/spacing + 0.5))
}

// measureKilometers is the haversine distance.
func measureKilometers(latitudeA, longitudeA, latitudeB, longitudeB float64) float64 {
	northward := math.Sin((latitudeB - latitudeA) * radiansPerDegree / 2)
	eastward := math.Sin((longitudeB - longitudeA) * radiansPerDegree / 2)
	scale := math.Cos(latitudeA*radiansPerDegree) * math.Cos(latitudeB*radiansPerDegree)
	return 2 * earthRadiusKilometers * math.Asin(math.Sqrt(northward*northward+scale*eastward*eastward))
}
