package ocean

import "math"

// anticyclone is a semi-permanent subtropical high. Its eastern flank gives California, Portugal,
// Chile, Namibia and Western Australia their equatorward winds.
type anticyclone struct{ lat, lon float64 }

var anticyclones = []anticyclone{{32, 221}, {33, 332}, {-31, 268}, {-29, 357}, {-31, 95}}

var (
	eastwardDisplacementNoise  = noiseField{seed: 10, columnCount: 22, periodHours: 60, driftDegreesPerHour: 0.2}
	northwardDisplacementNoise = noiseField{seed: 11, columnCount: 19, periodHours: 70, driftDegreesPerHour: 0.25}
	eastwardEddyNoise          = noiseField{seed: 12, columnCount: 27, periodHours: 44, driftDegreesPerHour: 0.3}
	northwardEddyNoise         = noiseField{seed: 13, columnCount: 25, periodHours: 50, driftDegreesPerHour: 0.3}
	beltStrengthNoise          = noiseField{seed: 14, columnCount: 13, periodHours: 80, driftDegreesPerHour: -0.1}
	mesoscaleNoise             = noiseField{seed: 15, columnCount: 72, periodHours: 20, driftDegreesPerHour: 0.15}
)

// windField is the synoptic wind of one moment.
type windField struct {
	hours float64
	// convergenceLat is the latitude of the doldrums, which follow the sun.
	convergenceLat float64
	vortices       []vortex
}

func newWindField(hours float64) windField {
	field := windField{hours: hours, convergenceLat: 4 - 3*computeWinterFactor(1, hours)}
	for _, storm := range listStorms(hours, stormLifetimeHours) {
		field.vortices = append(field.vortices, storm.computeVortex(hours))
	}
	return field
}

// computeTradeWind returns the mean trade wind, which converges on the doldrums from both sides.
func (f windField) computeTradeWind(lat float64) Vector {
	offset := lat - f.convergenceLat
	northeastTrade, southeastTrade := bell(offset-13, 10), bell(offset+16, 12)
	return Vector{-7.4*northeastTrade - 6.4*southeastTrade, -3*northeastTrade + 3*southeastTrade}.
		scale(1 - 0.55*bell(offset, 3))
}

// computeWind returns the 10 m wind over open water, and the cloud cover from 0 to about 1.
func (f windField) computeWind(lat, lon float64) (wind Vector, cloudCover float64) {
	// Displacing the position bends the belts and storms out of their ideal shapes.
	mesoscale := mesoscaleNoise.sample(lat, lon, f.hours)
	extratropical := smoothstep(10, 40, math.Abs(lat))
	lat, lon = lat+lerp(2.5, 4, extratropical)*northwardDisplacementNoise.sample(lat, lon, f.hours),
		lon+5*eastwardDisplacementNoise.sample(lat, lon, f.hours)+0.7*mesoscale
	cosLat := math.Cos(lat * radiansPerDegree)

	westerlies := 3.8*bell(lat-48, 12) + 7*bell(lat+52, 11) - 3*bell(math.Abs(lat)-72, 8)
	beltStrength := 1 + 0.4*beltStrengthNoise.sample(lat, lon, f.hours)
	wind = f.computeTradeWind(lat).add(Vector{East: westerlies})
	for _, high := range anticyclones {
		wind = wind.add(high.computeWind(lat, lon, cosLat))
	}
	eddy := Vector{eastwardEddyNoise.sample(lat, lon, f.hours), northwardEddyNoise.sample(lat, lon, f.hours)}
	wind = wind.scale(beltStrength).add(eddy.scale(lerp(2.4, 5.5, extratropical)))

	cloudCover = 0.3 + 0.6*bell(lat-f.convergenceLat, 4) + 0.5*eddy.North + 0.4*mesoscale
	for _, vortex := range f.vortices {
		if math.Abs(lat-vortex.lat) < 45 {
			stormWind, stormCloudCover := vortex.computeWind(lat, lon, cosLat)
			wind, cloudCover = wind.add(stormWind), cloudCover+stormCloudCover
		}
	}
	// Overlapping storms would otherwise add up to hurricane force.
	saturation := 1 / math.Sqrt(1+(wind.East*wind.East+wind.North*wind.North)/(31*31))
	return wind.scale(saturation * (1 + 0.12*mesoscale)), cloudCover
}

func (a anticyclone) computeWind(lat, lon, cosLat float64) Vector {
	const radiusDegrees = 16
	offset := Vector{wrapDegrees(lon-a.lon) * cosLat, lat - a.lat}.scale(1.0 / radiusDegrees)
	speed := math.Copysign(13, a.lat) * bell(offset.Length(), 1.1)
	return Vector{0.3 * offset.North, -offset.East}.scale(speed)
}
