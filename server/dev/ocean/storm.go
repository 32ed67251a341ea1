package ocean

import "math"

// stormTrack is a corridor along which a new storm forms every intervalHours.
type stormTrack struct {
	startLat, startLon, endLat, endLon float64
	intervalHours                      float64
	radiusKm                           float64
	// peakWindSpeed is the annual mean of the storms' strongest wind, in m/s.
	peakWindSpeed float64
}

var stormTracks = []stormTrack{
	{35, 143, 54, 188, 70, 780, 19.5},   // Japan to the Aleutians
	{40, 178, 55, 220, 76, 740, 19},     // central Pacific to the Gulf of Alaska
	{38, 288, 62, 326, 78, 700, 19.5},   // Cape Hatteras to the Irminger Sea
	{51, 315, 69, 366, 80, 720, 19},     // Newfoundland to the Norwegian Sea
	{41, 0, 36, 30, 190, 300, 12},       // Mediterranean
	{-44, 305, -60, 365, 74, 760, 18.5}, // South Atlantic
	{-50, 5, -61, 70, 66, 820, 19.5},    // south of Africa
	{-50, 60, -62, 125, 70, 860, 20},    // southern Indian Ocean
	{-53, 115, -63, 180, 76, 800, 19.5}, // south of Australia
	{-49, 175, -63, 238, 72, 820, 19.5}, // South Pacific
	{-52, 228, -64, 290, 80, 820, 19.5}, // towards Cape Horn
}

const stormLifetimeHours = 120

// storm is one extratropical cyclone, identified by its track and its serial number on that track.
type storm struct{ trackIndex, serial int }

// listStorms returns the storms that formed within the maximumAgeHours before hours.
func listStorms(hours, maximumAgeHours float64) []storm {
	var storms []storm
	for trackIndex, track := range stormTracks {
		first, last := int((hours-maximumAgeHours)/track.intervalHours)-1, int(hours/track.intervalHours)+1
		for serial := first; serial <= last; serial++ {
			candidate := storm{trackIndex, serial}
			if age := hours - candidate.getStartHours(); age > 0 && age < maximumAgeHours {
				storms = append(storms, candidate)
			}
		}
	}
	return storms
}

// getVariation returns the storm's own value in [-1, 1) for the numbered property.
func (s storm) getVariation(property int) float64 { return Hash(2, s.trackIndex, s.serial, property) }

func (s storm) getStartHours() float64 {
	return (float64(s.serial) + 0.3*s.getVariation(0)) * stormTracks[s.trackIndex].intervalHours
}

// vortex is the state of a storm at one moment.
type vortex struct {
	lat, lon, radiusKm, windSpeed float64
	// frontAngle is the bearing of the cold front from the centre, in radians from the equatorward
	// direction towards the east. It grows as the storm occludes.
	frontAngle float64
	// elongation is the ratio of the storm's length from north to south to its width, and tilt shears that shape.
	elongation, tilt float64
	bandPhase        float64
}

func (s storm) computeVortex(hours float64) vortex {
	track := stormTracks[s.trackIndex]
	age := (hours - s.getStartHours()) / stormLifetimeHours
	strength := (1 + 0.2*s.getVariation(1)) * (1 + 0.12*computeWinterFactor(track.startLat, hours))
	return vortex{
		// A storm runs east at first, then slows and curves towards the pole.
		lat:        lerp(track.startLat+4*s.getVariation(2), track.endLat+5*s.getVariation(3), age*(0.5+0.5*age)),
		lon:        lerp(track.startLon, track.endLon, age*(1.35-0.35*age)) + 10*s.getVariation(4),
		radiusKm:   track.radiusKm * (1 + 0.2*s.getVariation(5)) * lerp(0.65, 1.3, age),
		windSpeed:  track.peakWindSpeed * strength * smoothstep(0, 0.35, age) * smoothstep(1, 0.55, age),
		frontAngle: lerp(-0.3, 1.3, age) + 0.4*s.getVariation(6),
		elongation: 1.05 + 0.25*s.getVariation(7),
		tilt:       0.15 + 0.35*s.getVariation(8),
		bandPhase:  10*s.getVariation(9) + 6*age,
	}
}

// computeWind returns the vortex's wind at a position, and its cloud cover from 0 to 1.
func (v vortex) computeWind(lat, lon, cosLat float64) (wind Vector, cloudCover float64) {
	const outerRadius = 4.4
	hemisphere := math.Copysign(1, v.lat)
	// The offset is in storm radii, with north towards the storm's pole.
	offset := Vector{wrapDegrees(lon-v.lon) * cosLat, (lat - v.lat) * hemisphere}.scale(kmPerDegree / v.radiusKm)
	offset = Vector{(offset.East - v.tilt*offset.North) * v.elongation, offset.North / v.elongation}
	radius := offset.Length()
	if radius >= outerRadius {
		return Vector{}, 0
	}
	outward := offset.normalize()
	taper := smoothstep(outerRadius, 0.8, radius)

	// The wind spirals inward and is strongest in the cold air west and equatorward of the centre.
	asymmetry := 0.76 - 0.08*outward.North - 0.17*outward.East
	spiral := Vector{-outward.North, outward.East}.add(outward.scale(-0.28))
	wind = spiral.scale(asymmetry * taper * 2 * radius / (1 + radius*radius*radius))

	// The front trails westward with distance. A poleward jet runs ahead of it and ends abruptly at it.
	angle := math.Atan2(offset.East, -offset.North)
	angleAhead := angle - (v.frontAngle - 0.42*radius)
	distanceAhead := angleAhead * radius
	frontExtent := smoothstep(0.4, 1.8, radius) * smoothstep(outerRadius, 1.6, radius) * smoothstep(1.7, 1, math.Abs(angleAhead))
	jet := frontExtent * smoothstep(-0.1, 0.3, distanceAhead) * bell(distanceAhead, 0.9)
	coldOutflow := frontExtent * smoothstep(0.2, -0.2, distanceAhead) * bell(distanceAhead, 1.7)
	wind = wind.add(Vector{0.1, 0.62}.scale(jet)).add(Vector{0.08, -0.56}.scale(coldOutflow))

	// Bands of stronger wind spiral out from the centre.
	bandAngle := angle + 0.5*radius
	wind = wind.scale(1 + 0.05*smoothstep(0.3, 1.2, radius)*math.Sin(11*bandAngle+2*math.Sin(4*bandAngle+v.bandPhase)))

	wind.North *= hemisphere
	return wind.scale(v.windSpeed), (bell(radius, 1.5) + jet) * v.windSpeed / 18
}
