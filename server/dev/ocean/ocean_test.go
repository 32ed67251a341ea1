package ocean

import (
	"math"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var (
	january = time.Date(2027, time.January, 10, 0, 0, 0, 0, time.UTC)
	july    = time.Date(2027, time.July, 20, 0, 0, 0, 0, time.UTC)
)

func takeSnapshot(t *testing.T, moment time.Time) *Snapshot {
	t.Helper()
	simulatedOcean, err := Load()
	require.NoError(t, err)
	return simulatedOcean.TakeSnapshot(moment)
}

// sampleGlobe returns the sea at every third degree.
func sampleGlobe(t *testing.T, moment time.Time) []Sea {
	t.Helper()
	snapshot := takeSnapshot(t, moment)
	var seas []Sea
	for lat := -90.0; lat <= 90; lat += 3 {
		for lon := 0.0; lon < 360; lon += 3 {
			if sea, ok := snapshot.SampleSea(lat, lon); ok {
				seas = append(seas, sea)
			}
		}
	}
	return seas
}

// computeMonthlyMean averages measure over 30 days at one position.
func computeMonthlyMean(t *testing.T, start time.Time, lat, lon float64, measure func(Sea) float64) float64 {
	t.Helper()
	const dayCount = 30
	var sum float64
	for day := range dayCount {
		sea, ok := takeSnapshot(t, start.AddDate(0, 0, day)).SampleSea(lat, lon)
		require.True(t, ok, "no water at %g, %g", lat, lon)
		sum += measure(sea)
	}
	return sum / dayCount
}

func getHeight(sea Sea) float64       { return sea.Combined.Height }
func getEastwardWind(sea Sea) float64 { return sea.Wind.East }

func TestHeightsAreDistributedLikeARealOcean(t *testing.T) {
	for _, moment := range []time.Time{january, january.AddDate(0, 3, 0), july} {
		var heights []float64
		for _, sea := range sampleGlobe(t, moment) {
			heights = append(heights, sea.Combined.Height)
		}
		slices.Sort(heights)
		assert.InDelta(t, 2.2, heights[len(heights)/2], 0.6, "median at %s", moment)
		assert.InDelta(t, 9.5, slices.Max(heights), 4, "maximum at %s", moment)
	}
}

func TestPartitionsAddUpToTheCombinedHeight(t *testing.T) {
	for _, sea := range sampleGlobe(t, january) {
		partitionHeight := math.Hypot(math.Hypot(sea.WindSea.Height, sea.Swells[0].Height), math.Hypot(sea.Swells[1].Height, sea.Swells[2].Height))
		require.InDelta(t, sea.Combined.Height, partitionHeight, minimumPartitionHeight)
	}
}

func TestSwellsAreOrderedByHeight(t *testing.T) {
	for _, sea := range sampleGlobe(t, january) {
		require.IsNonIncreasing(t, []float64{sea.Swells[0].Height, sea.Swells[1].Height, sea.Swells[2].Height})
	}
}

func TestPeriodsAreThoseOfOceanWaves(t *testing.T) {
	for _, sea := range sampleGlobe(t, july) {
		for _, partition := range append(sea.Swells[:], sea.WindSea) {
			if partition.Height > 0 {
				require.InDelta(t, 12, partition.Period, 10)
			}
		}
	}
}

func TestSampleDoesNotDependOnEarlierSamples(t *testing.T) {
	expected, _ := takeSnapshot(t, january).SampleSea(35, -140)

	snapshot := takeSnapshot(t, january)
	snapshot.SampleSea(35.5, -139.5)
	actual, _ := snapshot.SampleSea(35, -140)

	assert.Equal(t, expected, actual)
}

func TestFieldHasNoSeamInLongitude(t *testing.T) {
	snapshot := takeSnapshot(t, january)
	for _, seam := range [][2]float64{{359.99, 0}, {179.99, -180}} {
		for lat := -60.0; lat <= -20; lat++ {
			west, _ := snapshot.SampleSea(lat, seam[0])
			east, _ := snapshot.SampleSea(lat, seam[1])
			require.InDelta(t, west.Combined.Height, east.Combined.Height, 0.05, "at %g, %g", lat, seam[1])
		}
	}
}

func TestStormTrackChangesOverFiveDaysWithoutJumps(t *testing.T) {
	var heights []float64
	for hour := range 120 {
		sea, _ := takeSnapshot(t, january.Add(time.Duration(hour)*time.Hour)).SampleSea(42, -150)
		heights = append(heights, sea.Combined.Height)
	}

	assert.Greater(t, slices.Max(heights)-slices.Min(heights), 1.5)
	assert.InDeltaSlice(t, heights[:len(heights)-1], heights[1:], 0.7)
}

func TestTradesBlowWestwardAndWesterliesEastward(t *testing.T) {
	assert.Less(t, computeMonthlyMean(t, january, 15, -150, getEastwardWind), -4.0)
	assert.Less(t, computeMonthlyMean(t, january, -14, 80, getEastwardWind), -4.0)
	assert.Greater(t, computeMonthlyMean(t, january, -48, 90, getEastwardWind), 4.0)
}

func TestNorthPacificIsRougherInWinter(t *testing.T) {
	assert.Greater(t, computeMonthlyMean(t, january, 42, 180, getHeight), 1.2*computeMonthlyMean(t, july, 42, 180, getHeight))
}

func TestEnclosedSeasAreLow(t *testing.T) {
	for name, position := range map[string][2]float64{"Red Sea": {20, 38.5}, "Persian Gulf": {27, 52}, "Java Sea": {-5, 111}} {
		assert.Less(t, computeMonthlyMean(t, january, position[0], position[1], getHeight), 1.2, name)
	}
}

func TestWinterSwellReachesHawaiiFromTheNorthwest(t *testing.T) {
	assert.InDelta(t, 310, computeMonthlyMean(t, january, 24, -160, func(sea Sea) float64 { return sea.Swells[0].Direction }), 30)
	assert.Greater(t, computeMonthlyMean(t, january, 24, -160, func(sea Sea) float64 { return sea.Swells[0].Period }), 12.0)
}

func TestLandAndUnconnectedSeasAreMasked(t *testing.T) {
	snapshot := takeSnapshot(t, july)
	for name, position := range map[string][2]float64{"Kansas": {38, -98}, "Black Sea": {43, 34}, "Caspian Sea": {42, 50}} {
		_, ok := snapshot.SampleSea(position[0], position[1])
		assert.False(t, ok, name)
	}
}

func TestHudsonBayFreezesInWinterOnly(t *testing.T) {
	_, isOpenInFebruary := takeSnapshot(t, january.AddDate(0, 1, 0)).SampleSea(60, -85)
	_, isOpenInSeptember := takeSnapshot(t, july.AddDate(0, 2, 0)).SampleSea(60, -85)

	assert.False(t, isOpenInFebruary)
	assert.True(t, isOpenInSeptember)
}

func TestSeaBreezeBlowsOnshoreInTheAfternoon(t *testing.T) {
	// Monterey Bay opens to the west, and its solar time is UTC-8.
	afternoon := computeMonthlyMean(t, july.Add(23*time.Hour), 36.75, -122, getEastwardWind)
	night := computeMonthlyMean(t, july.Add(11*time.Hour), 36.75, -122, getEastwardWind)

	assert.Greater(t, afternoon-night, 3.0)
}
