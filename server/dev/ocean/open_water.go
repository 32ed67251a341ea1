package ocean

import "math"

// Swell is grouped by origin, so that neighbouring positions can be interpolated group by group.
const (
	northernSwell = iota
	southernSwell
	regionalSwell
	swellCount
)

// windHistory lists how long ago the wind blew that raised the present sea, and its share of the energy.
var windHistory = [...]struct{ lagHours, weight float64 }{{0, 0.5}, {7, 0.3}, {17, 0.2}}

var (
	northernSwellNoise = noiseField{seed: 20, columnCount: 16, periodHours: 55, driftDegreesPerHour: 0.3}
	southernSwellNoise = noiseField{seed: 21, columnCount: 15, periodHours: 65, driftDegreesPerHour: 0.2}
	regionalSwellNoise = noiseField{seed: 22, columnCount: 31, periodHours: 48, driftDegreesPerHour: -0.2}
)

// openWater is the state at a position as it would be without nearby land or ice.
type openWater struct {
	wind          Vector
	cloudCover    float64
	windSeaHeight float64
	swells        [swellCount]waveTrain
}

func (w *openWater) addWeighted(other *openWater, weight float64) {
	w.wind = w.wind.add(other.wind.scale(weight))
	w.cloudCover += other.cloudCover * weight
	w.windSeaHeight += other.windSeaHeight * weight
	for index := range w.swells {
		w.swells[index].addWeighted(&other.swells[index], weight)
	}
}

var (
	eastwardTextureNoise  = noiseField{seed: 30, columnCount: 170, periodHours: 14, driftDegreesPerHour: 0.1}
	northwardTextureNoise = noiseField{seed: 31, columnCount: 110, periodHours: 17, driftDegreesPerHour: 0.1}
	swellBandNoise        = noiseField{seed: 32, columnCount: 48, periodHours: 30, driftDegreesPerHour: 0.3}
)

// sampleOpenWater reads the lattice at a slightly displaced position, which adds detail below the
// lattice's spacing and hides its straight edges.
func (s *Snapshot) sampleOpenWater(lat, lon float64) openWater {
	eastward, northward := eastwardTextureNoise.sample(lat, lon, s.hours), northwardTextureNoise.sample(lat, lon, s.hours)
	water := s.openWaterLattice.interpolate(lat+0.35*northward, lon+0.45*eastward)
	water.wind = water.wind.scale(1 + 0.05*eastward)
	water.windSeaHeight *= 1 + 0.04*(eastward+northward)
	water.swells[southernSwell].height *= 1 + 0.06*eastward
	water.swells[northernSwell].height *= 1 + 0.05*northward
	return water
}

func (s *Snapshot) computeOpenWater(lat, lon float64) *openWater {
	// Currents and bathymetry break real swell into bands, for which two noise fields stand in.
	band, streak := swellBandNoise.sample(lat, lon, s.hours), swellBandNoise.sample(lat+100, 2*lon-1.6*lat, s.hours)
	water := s.swellLattice.interpolate(lat+band, lon+0.8*streak)
	for index := range water.swells {
		water.swells[index].height *= 1 + 0.045*(band+streak)
	}
	water.wind, water.cloudCover = s.windFields[0].computeWind(lat, lon)

	// The part of the recent wind's sea that the present wind cannot sustain runs on as swell.
	recentSea := s.computeRecentSea(lat, lon, water.wind)
	water.windSeaHeight = min(recentSea.height, computeWindSeaHeight(water.wind.Length()))
	recentSea.height = math.Sqrt(recentSea.height*recentSea.height - water.windSeaHeight*water.windSeaHeight)
	var regional trainSum
	regional.add(water.swells[regionalSwell])
	regional.add(recentSea)
	water.swells[regionalSwell] = regional.toTrain()
	return &water
}

// computeSwells returns a state that holds only the swell which was raised elsewhere.
func (s *Snapshot) computeSwells(lat, lon float64) *openWater {
	sums := s.computeBackgroundSwells(lat, lon)
	position := newLocalFrame(lat, lon)
	for index := range s.pulses {
		pulse := &s.pulses[index]
		if pulse.source.frame.up.z > 0 {
			sums[northernSwell].add(pulse.computeTrain(position))
		} else {
			sums[southernSwell].add(pulse.computeTrain(position))
		}
	}
	var water openWater
	for index := range sums {
		water.swells[index] = sums[index].toTrain()
	}
	return &water
}

// computeRecentSea follows the waves upwind and back in time, and sums what the wind there raised.
func (s *Snapshot) computeRecentSea(lat, lon float64, presentWind Vector) waveTrain {
	const degreesPerHourPerWindSpeed = 0.02
	cosLat := max(math.Cos(lat*radiansPerDegree), 0.2)
	var sum trainSum
	for index, past := range windHistory {
		wind := presentWind
		if past.lagHours > 0 {
			travel := presentWind.scale(past.lagHours * degreesPerHourPerWindSpeed)
			wind, _ = s.windFields[index].computeWind(lat-travel.North, lon-travel.East/cosLat)
		}
		height := computeWindSeaHeight(wind.Length())
		sum.add(waveTrain{height * math.Sqrt(past.weight), computeWindSeaPeriod(height) + 1.5, wind.normalize()})
	}
	return sum.toTrain()
}

// computeBackgroundSwells stands for the many weak systems that keep an ocean from ever being flat.
func (s *Snapshot) computeBackgroundSwells(lat, lon float64) [swellCount]trainSum {
	northern := northernSwellNoise.sample(lat, lon, s.hours)
	southern := southernSwellNoise.sample(lat, lon, s.hours)
	regional := regionalSwellNoise.sample(lat, lon, s.hours)
	// The Bermuda High sends the trades' swell on to the American east coast.
	tradeWind := s.windFields[0].computeTradeWind(lat * 0.8).
		add(Vector{-6, 3}.scale(bell(lat-35, 16) * bell(wrapDegrees(lon+74), 22)))
	var sums [swellCount]trainSum
	sums[northernSwell].add(waveTrain{
		height:  (1 + 0.3*s.northernWinterFactor) * (1 + 0.4*northern) * (0.8*bell(lat-30, 38) + 0.75*bell(lat-50, 18)),
		period:  11.5 + 1.5*northern,
		heading: Vector{0.8 + 0.25*regional, -0.6}.normalize(),
	})
	sums[southernSwell].add(waveTrain{
		height:  (0.4*smoothstep(62, 35, lat) + 0.7*bell(lat+40, 34) + 1.3*bell(lat+53, 14)) * (1 + 0.4*southern),
		period:  12.5 + 1.5*southern + 2*smoothstep(-40, 30, lat),
		heading: Vector{lerp(1.4, 0.35, smoothstep(-55, 0, lat)) + 0.2*regional, 0.8}.normalize(),
	})
	sums[regionalSwell].add(waveTrain{
		height:  (0.45 + 0.06*tradeWind.Length()) * (1 + 0.5*regional),
		period:  8.2 + regional,
		heading: tradeWind.add(Vector{1 + northern, -math.Copysign(1, lat) + southern}).normalize(),
	})
	return sums
}
