package ocean

import "math"

// computeWinterFactor returns 1 in mid-January and -1 in mid-July for a northern latitude, and the
// opposite for a southern one.
func computeWinterFactor(lat, hours float64) float64 {
	const hoursPerYear, midJanuaryHours = 365.2425 * 24, 15 * 24
	return math.Copysign(1, lat) * math.Cos(2*math.Pi*(hours-midJanuaryHours)/hoursPerYear)
}

// arcticWinterIceEdge is the latitude of the ice edge at its largest extent, every 15° east from 0°.
var arcticWinterIceEdge = [24]float64{
	77, 78, 76, 74, 71, 69, 68, 66, 60, 54, 56, 62, 62, 60, 64, 66, 60, 52, 48, 49, 58, 61, 65, 70,
}

var iceEdgeNoise = noiseField{seed: 1, columnCount: 46, periodHours: 400}

// seaIce describes the ice edges of one moment.
type seaIce struct{ hours, arcticExtent float64 }

func newSeaIce(hours float64) seaIce {
	const lagHours = 45 * 24
	return seaIce{hours: hours, arcticExtent: smoothstep(-1, 0.8, computeWinterFactor(1, hours-lagHours))}
}

// getOpenWaterFactor returns 0 under ice, rising to 1 across the marginal ice zone.
func (s seaIce) getOpenWaterFactor(lat, lon float64) float64 {
	if math.Abs(lat) < 46 {
		return 1
	}
	edge := lerp(60, 69, s.arcticExtent) + 2.5*math.Cos((lon-230)*radiansPerDegree)
	if lat > 0 {
		index, fraction := splitFraction(lon / 15)
		winterEdge := lerp(arcticWinterIceEdge[wrapIndex(index, 24)], arcticWinterIceEdge[wrapIndex(index+1, 24)], fraction)
		edge = lerp(79, winterEdge, s.arcticExtent)
	}
	return smoothstep(0, 2, edge+1.8*iceEdgeNoise.sample(lat, lon, s.hours)-math.Abs(lat))
}
