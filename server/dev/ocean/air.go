package ocean

import "math"

// Air is the weather near the surface at one position, over land or water.
type Air struct {
	Wind               Vector
	GustSpeed          float64
	TemperatureCelsius float64
	CloudCoverPercent  float64
}

// SampleAir returns the weather at a position.
func (s *Snapshot) SampleAir(lat, lon float64) Air {
	cellIndex := toMaskIndex(findMaskCell(lat, lon))
	water := s.sampleOpenWater(lat, lon)
	wind := s.applyCoastalEffects(water.wind, cellIndex, lat, lon)
	gustSpeed := 1.28*wind.Length() + 0.8
	diurnalAmplitude := 0.8
	if !s.ocean.mask[cellIndex] {
		wind, diurnalAmplitude = wind.scale(0.7), 4
	}
	polewardWind := water.wind.North * math.Copysign(1, lat) * smoothstep(10, 35, math.Abs(lat))
	return Air{
		Wind:               wind,
		GustSpeed:          gustSpeed,
		TemperatureCelsius: s.SampleWaterTemperature(lat, lon) - 0.8 + 0.2*polewardWind + diurnalAmplitude*s.computeDiurnalPhase(lon),
		CloudCoverPercent:  100 * smoothstep(0.1, 0.9, water.cloudCover),
	}
}

var waterTemperatureNoise = noiseField{seed: 40, columnCount: 90, periodHours: 60}

// SampleWaterTemperature returns the sea surface temperature in °C.
func (s *Snapshot) SampleWaterTemperature(lat, lon float64) float64 {
	seasonalAnomaly := -2.5 * s.northernWinterFactor * math.Copysign(bell(math.Abs(lat)-38, 22), lat)
	californiaCurrent := -3.5 * bell(lat-35, 9) * bell(wrapDegrees(lon+122), 10)
	labradorCurrent := -7 * bell(lat-46, 7) * bell(wrapDegrees(lon+64), 16)
	northAtlanticDrift := 4.5 * bell(lat-57, 13) * bell(wrapDegrees(lon+8), 25)
	temperature := -2 + 30.5*bell(lat, 57) + seasonalAnomaly + californiaCurrent + labradorCurrent + northAtlanticDrift +
		0.6*waterTemperatureNoise.sample(lat, lon, s.hours) + 0.2*s.computeDiurnalPhase(lon)
	return max(temperature, -1.8)
}

// computeDiurnalPhase returns 1 at 15:00 local solar time and -1 at 03:00.
func (s *Snapshot) computeDiurnalPhase(lon float64) float64 {
	return math.Cos(wrapDegrees((s.hours-15)*15+lon) * radiansPerDegree)
}

// applyCoastalEffects adds the afternoon sea breeze and the weaker land breeze of the night, when
// the stable air near a coast also damps the synoptic wind.
func (s *Snapshot) applyCoastalEffects(wind Vector, cellIndex int, lat, lon float64) Vector {
	onshore := s.ocean.onshoreVectors[cellIndex]
	if onshore == (Vector{}) {
		return wind
	}
	proximity := min(onshore.Length(), 1)
	phase := s.computeDiurnalPhase(lon)
	breezeSpeed := (0.6 + 3.2*phase) * proximity * smoothstep(65, 40, math.Abs(lat))
	return wind.scale(1 - proximity*(0.4-0.2*phase)).add(onshore.normalize().scale(breezeSpeed))
}
