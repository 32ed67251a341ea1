package report

import (
	"crypto/rand"
	"encoding/binary"
	"math"
)

const (
	cellsPerDegree        = 100
	microdegreesPerDegree = 1e6
	maxJitterMicrodegrees = 5000
)

// snapToCell returns the centre of the 0.01-degree cell that contains fix.
func snapToCell(fix Position) Position {
	return Position{
		Lat: math.Round(fix.Lat*cellsPerDegree) / cellsPerDegree,
		Lon: math.Round(fix.Lon*cellsPerDegree) / cellsPerDegree,
	}
}

// addJitter moves cell by up to 0.005 degrees on each axis, to a valid position.
func addJitter(cell Position) Position {
	return Position{
		Lat: roundToMicrodegrees(min(max(cell.Lat+generateJitter(), -90), 90)),
		Lon: roundToMicrodegrees(math.Remainder(cell.Lon+generateJitter(), 360)),
	}
}

func generateJitter() float64 {
	var randomBytes [8]byte
	rand.Read(randomBytes[:]) // Never returns an error.
	offset := binary.BigEndian.Uint64(randomBytes[:]) % (2*maxJitterMicrodegrees + 1)
	return (float64(offset) - maxJitterMicrodegrees) / microdegreesPerDegree
}

func roundToMicrodegrees(degrees float64) float64 {
	return math.Round(degrees*microdegreesPerDegree) / microdegreesPerDegree
}
