package ocean

import "math"

// minimumPartitionHeight is the height, in m, below which a partition is reported as absent.
const minimumPartitionHeight = 0.08

// Partition is one wave system. A Height of 0 means that it is absent.
type Partition struct {
	Height, Period float64
	// Direction is where the waves come from, in degrees clockwise from north.
	Direction float64
}

// Sea is the state of the water at one position, in SI units.
type Sea struct {
	Wind Vector
	// Combined has the height of all partitions together, and the period and direction of the highest.
	Combined Partition
	WindSea  Partition
	// Swells are ordered by height, highest first.
	Swells [swellCount]Partition
}

// SampleSea returns the sea at a position; ok is false on land, in masked coastal cells and under ice.
func (s *Snapshot) SampleSea(lat, lon float64) (sea Sea, ok bool) {
	cellIndex := toMaskIndex(findMaskCell(lat, lon))
	if !s.ocean.mask[cellIndex] {
		return Sea{}, false
	}
	openWaterFactor := s.ice.getOpenWaterFactor(lat, lon)
	if openWaterFactor == 0 {
		return Sea{}, false
	}
	water := s.sampleOpenWater(lat, lon)
	sea.Wind = s.applyCoastalEffects(water.wind, cellIndex, lat, lon)
	sea.WindSea = s.computeWindSea(&water, sea.Wind, cellIndex, openWaterFactor)

	// Some swell refracts around a headland, but none enters an enclosed sea.
	longestFetchKm := s.ocean.fetches.getLongestFetchKm(cellIndex)
	openness := smoothstep(250, maximumFetchKm, longestFetchKm)
	for index, train := range water.swells {
		direction := train.heading.FromDirection()
		exposure := math.Sqrt(s.ocean.fetches.getFetchKm(cellIndex, direction) / maximumFetchKm)
		if index == regionalSwell {
			train.period *= lerp(0.55, 1, exposure)
		} else {
			exposure = lerp(0.1, 1, exposure) * openness
		}
		sea.Swells[index] = newPartition(train.height*exposure*openWaterFactor, train.period, direction)
	}
	sea.sortSwells()
	sea.combinePartitions()
	return sea, true
}

func (s *Snapshot) computeWindSea(water *openWater, wind Vector, cellIndex int, openWaterFactor float64) Partition {
	direction, windSpeed := wind.FromDirection(), wind.Length()
	// The JONSWAP growth law limits the height where the wind blows off the land.
	fetchLimit := 0.0016 * windSpeed * math.Sqrt(s.ocean.fetches.getFetchKm(cellIndex, direction)*1000/gravity)
	unlimited := max(water.windSeaHeight, 0.5*computeWindSeaHeight(windSpeed))
	height := min(unlimited, fetchLimit) * openWaterFactor
	return newPartition(height, computeWindSeaPeriod(height), direction)
}

func newPartition(height, period, direction float64) Partition {
	if height < minimumPartitionHeight {
		return Partition{}
	}
	return Partition{height, period, direction}
}

func (s *Sea) sortSwells() {
	for _, index := range [...]int{0, 1, 0} {
		if s.Swells[index].Height < s.Swells[index+1].Height {
			s.Swells[index], s.Swells[index+1] = s.Swells[index+1], s.Swells[index]
		}
	}
}

func (s *Sea) combinePartitions() {
	s.Combined = s.Swells[0]
	if s.WindSea.Height > s.Combined.Height {
		s.Combined = s.WindSea
	}
	if s.Combined.Height == 0 {
		s.Combined = Partition{minimumPartitionHeight / 2, computeWindSeaPeriod(0), s.Wind.FromDirection()}
		return
	}
	s.Combined.Height = math.Sqrt(s.WindSea.Height*s.WindSea.Height + s.GetSwellEnergy())
}

// GetSwellEnergy returns the sum of the swells' squared heights, in m².
func (s *Sea) GetSwellEnergy() float64 {
	var energy float64
	for _, swell := range s.Swells {
		energy += swell.Height * swell.Height
	}
	return energy
}

// SampleNearestSea returns the sea at the closest unmasked grid point, looking one cell beyond the
// cell that contains the position. It is how a buoy close to the shore sees the model.
func (s *Snapshot) SampleNearestSea(lat, lon float64) (nearest Sea, ok bool) {
	const spacing = 1.0 / maskCellsPerDegree
	cosLat := math.Cos(lat * radiansPerDegree)
	shortestDistance := math.Inf(1)
	for _, latOffset := range [...]float64{0, -1, 1} {
		for _, lonOffset := range [...]float64{0, -1, 1} {
			pointLat, pointLon := (math.Round(lat/spacing)+latOffset)*spacing, (math.Round(lon/spacing)+lonOffset)*spacing
			distance := Vector{(pointLon - lon) * cosLat, pointLat - lat}.Length()
			if distance >= shortestDistance {
				continue
			}
			if sea, isWater := s.SampleSea(pointLat, pointLon); isWater {
				nearest, ok, shortestDistance = sea, true, distance
			}
		}
	}
	return nearest, ok
}
