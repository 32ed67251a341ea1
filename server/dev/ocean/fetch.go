package ocean

import "math"

const (
	fetchDirectionCount = 8
	maximumFetchKm      = 2000
)

// fetchTable holds each cell's length of open water, in km, towards N, NE, E and so on.
type fetchTable [][fetchDirectionCount]uint16

// computeFetchTable sweeps the mask once per direction. A cell takes the mean of three upwave
// neighbours, so the shadow of an island softens with distance as a real one does.
func computeFetchTable(mask landMask) fetchTable {
	table := make(fetchTable, len(mask))
	offsets := [fetchDirectionCount][2]int{{-1, 0}, {-1, 1}, {0, 1}, {1, 1}, {1, 0}, {1, -1}, {0, -1}, {-1, -1}}
	for direction, offset := range offsets {
		left, right := offsets[wrapIndex(direction-1, fetchDirectionCount)], offsets[(direction+1)%fetchDirectionCount]
		update := func(row, column int, stepKm float64) {
			index := toMaskIndex(row, column)
			if !mask[index] {
				return
			}
			read := func(offset [2]int) float64 {
				return float64(table[toMaskIndex(row+offset[0], column+offset[1])][direction])
			}
			upwaveKm := 0.2*read(offset) + 0.4*read(left) + 0.4*read(right)
			table[index][direction] = uint16(min(upwaveKm+stepKm, maximumFetchKm))
		}
		sweepMask(offset, update)
	}
	return table
}

// sweepMask calls update for each cell after the cell's three neighbours around offset.
func sweepMask(offset [2]int, update func(row, column int, stepKm float64)) {
	// The overlap carries the fetch across the prime meridian, where the sweep starts.
	const sweptColumnCount = maskColumnCount + 160
	orient := func(position, count, offset int) int {
		if offset > 0 {
			return count - 1 - position
		}
		return position
	}
	var stepsKm [maskRowCount]float64
	for row := range stepsKm {
		cosLat := math.Cos((90 - float64(row)/maskCellsPerDegree) * radiansPerDegree)
		stepsKm[row] = Vector{float64(offset[1]) * cosLat, float64(offset[0])}.Length() * kmPerDegree / maskCellsPerDegree
	}
	if offset[0] == 0 {
		for column := range sweptColumnCount {
			for row := range maskRowCount {
				update(row, orient(column, sweptColumnCount, offset[1]), stepsKm[row])
			}
		}
		return
	}
	for position := range maskRowCount {
		row := orient(position, maskRowCount, offset[0])
		for column := range sweptColumnCount {
			update(row, orient(column, sweptColumnCount, offset[1]), stepsKm[row])
		}
	}
}

// getFetchKm interpolates the fetch of one cell for waves that come from fromDirection.
func (t fetchTable) getFetchKm(index int, fromDirection float64) float64 {
	direction, fraction := splitFraction(fromDirection * fetchDirectionCount / 360)
	fetches := &t[index]
	return lerp(float64(fetches[direction%fetchDirectionCount]), float64(fetches[(direction+1)%fetchDirectionCount]), fraction)
}

// getLongestFetchKm returns the fetch of one cell in its most open direction.
func (t fetchTable) getLongestFetchKm(index int) float64 {
	var longest uint16
	for _, fetchKm := range &t[index] {
		longest = max(longest, fetchKm)
	}
	return float64(longest)
}
