package ocean

import "math"

// waveTrain is one system of waves in open water.
type waveTrain struct {
	height, period float64
	heading        Vector
}

// computeWindSeaHeight returns the significant height, in m, that a wind of windSpeed m/s raises.
// Strong winds rarely last long enough for a fully developed sea, hence the divisor.
func computeWindSeaHeight(windSpeed float64) float64 {
	return 0.028 * windSpeed * windSpeed / (1 + windSpeed/32)
}

// computeWindSeaPeriod returns the peak period, in s, of a wind sea of the given height.
func computeWindSeaPeriod(height float64) float64 { return 1.2 + 4.1*math.Sqrt(height) }

// trainSum merges wave trains. Their energies add, and the higher ones set the period and heading.
type trainSum struct {
	energy, weight, weightedPeriod float64
	weightedHeading                Vector
}

func (s *trainSum) add(train waveTrain) {
	energy := train.height * train.height
	weight := energy * energy
	s.energy += energy
	s.weight += weight
	s.weightedPeriod += weight * train.period
	s.weightedHeading = s.weightedHeading.add(train.heading.scale(weight))
}

func (s *trainSum) toTrain() waveTrain {
	weight := s.weight + 1e-30
	return waveTrain{math.Sqrt(s.energy), s.weightedPeriod / weight, s.weightedHeading.scale(1 / weight).normalize()}
}

// addWeighted accumulates one term of a linear interpolation.
func (t *waveTrain) addWeighted(other *waveTrain, weight float64) {
	t.height += other.height * weight
	t.period += other.period * weight
	t.heading = t.heading.add(other.heading.scale(weight))
}
