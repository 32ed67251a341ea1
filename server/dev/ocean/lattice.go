package ocean

// lattice interpolates an expensive function between nodes that it evaluates on first use, so that
// a whole grid and a few scattered points are both cheap.
type lattice struct {
	spacingDegrees int
	compute        func(lat, lon float64) *openWater
	rows           [][]*openWater
}

func newLattice(spacingDegrees int, compute func(lat, lon float64) *openWater) *lattice {
	return &lattice{spacingDegrees, compute, make([][]*openWater, 180/spacingDegrees+1)}
}

func (l *lattice) interpolate(lat, lon float64) openWater {
	row, rowFraction := splitFraction(clamp(90-lat, 0, 179.99) / float64(l.spacingDegrees))
	column, columnFraction := splitFraction((wrapDegrees(lon) + 180) / float64(l.spacingDegrees))
	var water openWater
	water.addWeighted(l.getNode(row, column), (1-rowFraction)*(1-columnFraction))
	water.addWeighted(l.getNode(row, column+1), (1-rowFraction)*columnFraction)
	water.addWeighted(l.getNode(row+1, column), rowFraction*(1-columnFraction))
	water.addWeighted(l.getNode(row+1, column+1), rowFraction*columnFraction)
	return water
}

// getNode counts columns from 180°W. The last column repeats the first, so no index has to wrap.
func (l *lattice) getNode(row, column int) *openWater {
	if l.rows[row] == nil {
		l.rows[row] = make([]*openWater, 360/l.spacingDegrees+2)
	}
	if l.rows[row][column] == nil {
		l.rows[row][column] = l.compute(float64(90-row*l.spacingDegrees), float64(column*l.spacingDegrees-180))
	}
	return l.rows[row][column]
}
