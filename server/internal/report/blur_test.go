package report

import (
	"math"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// generateDegrees returns a value within ±limit. Half of the values are on or within 0.02 of a limit.
func generateDegrees(random *rand.Rand, limit float64) float64 {
	magnitudes := []float64{limit, limit - 0.02*random.Float64(), limit * random.Float64(), limit * random.Float64()}
	return math.Copysign(magnitudes[random.IntN(len(magnitudes))], random.Float64()-0.5)
}

func TestBlurGivesAValidPositionNearAnyFix(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 1))
	for range 20_000 {
		fix := Position{Lat: generateDegrees(random, 90), Lon: generateDegrees(random, 180)}

		actual := addJitter(snapToCell(fix))

		require.LessOrEqual(t, math.Abs(actual.Lat), 90.0, fix)
		require.LessOrEqual(t, math.Abs(actual.Lon), 180.0, fix)
		require.InDelta(t, fix.Lat, actual.Lat, 0.010001, fix)
		require.InDelta(t, 0, math.Remainder(actual.Lon-fix.Lon, 360), 0.010001, fix)
	}
}

func TestSnapGivesOneResultForEveryFixInACell(t *testing.T) {
	random := rand.New(rand.NewPCG(2, 2))
	for range 20_000 {
		expected := Position{Lat: float64(random.IntN(17_999)-8999) / 100, Lon: float64(random.IntN(35_999)-17_999) / 100}
		fix := Position{Lat: expected.Lat + generateDegrees(random, 1)*0.00499, Lon: expected.Lon + generateDegrees(random, 1)*0.00499}

		require.Equal(t, expected, snapToCell(fix), fix)
	}
}

func TestJitterCoversTheCellEvenly(t *testing.T) {
	const sampleCount = 40_000
	var countsBySquare [4][4]int
	for range sampleCount {
		actual := addJitter(Position{})
		countsBySquare[int((actual.Lat+0.005)/0.0025001)][int((actual.Lon+0.005)/0.0025001)]++
	}

	for _, row := range countsBySquare {
		for _, count := range row {
			// The tolerance is 10 standard deviations.
			assert.InEpsilon(t, sampleCount/16, count, 0.2)
		}
	}
}
