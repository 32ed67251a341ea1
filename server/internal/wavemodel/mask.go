package wavemodel

import "math/bits"

// cellMask marks the cells that have data. Only those are stored, which leaves out the 43% of the globe
// that is land or ice.
type cellMask struct {
	words []uint64
	// precedingCounts[i] is the number of set bits in words[:i].
	precedingCounts []uint32
}

func getMaskWordCount(cellCount int) int { return (cellCount + 63) / 64 }

func newCellMask(words []uint64) cellMask {
	precedingCounts := make([]uint32, len(words)+1)
	for index, word := range words {
		precedingCounts[index+1] = precedingCounts[index] + uint32(bits.OnesCount64(word))
	}
	return cellMask{words: words, precedingCounts: precedingCounts}
}

// buildCellMask marks the cells where every one of the planes has a value.
func buildCellMask(cellCount int, planes []Plane) cellMask {
	words := make([]uint64, getMaskWordCount(cellCount))
	for cellIndex := range cellCount {
		hasData := true
		for _, plane := range planes {
			hasData = hasData && plane[cellIndex] != missingCode
		}
		if hasData {
			words[cellIndex/64] |= 1 << (cellIndex % 64)
		}
	}
	return newCellMask(words)
}

func (m cellMask) has(cellIndex int) bool {
	return m.words[cellIndex/64]&(1<<(cellIndex%64)) != 0
}

// getRecordIndex returns the number of cells with data before cellIndex.
func (m cellMask) getRecordIndex(cellIndex int) int {
	lowerBits := m.words[cellIndex/64] & (1<<(cellIndex%64) - 1)
	return int(m.precedingCounts[cellIndex/64]) + bits.OnesCount64(lowerBits)
}

func (m cellMask) countRecords() int { return int(m.precedingCounts[len(m.words)]) }
