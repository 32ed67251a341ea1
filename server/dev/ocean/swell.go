package ocean

import "math"

const (
	rayCount     = 120
	rayStepKm    = 80
	rayStepCount = 170
	// swellLifetimeHours exceeds the time that swell takes to reach the end of a ray.
	swellLifetimeHours = 400
)

// swellEmissionAges are the fractions of a storm's lifetime at which it radiates swell.
var swellEmissionAges = [...]float64{0.36, 0.62}

// swellSource is a pulse of swell that spreads from a storm along great circles.
type swellSource struct {
	frame          localFrame
	emissionHours  float64
	height, period float64
	// transmission is the share of the height left by spreading and by land, per step and ray.
	transmission [rayStepCount][rayCount]float32
}

func newSwellSource(storm storm, emissionIndex int, mask landMask) *swellSource {
	emissionHours := storm.getStartHours() + swellEmissionAges[emissionIndex]*stormLifetimeHours
	vortex := storm.computeVortex(emissionHours)
	hemisphere := math.Copysign(1, vortex.lat)
	source := &swellSource{
		frame:         newLocalFrame(vortex.lat-hemisphere*vortex.radiusKm/kmPerDegree, vortex.lon),
		emissionHours: emissionHours,
		height:        1.05 * computeWindSeaHeight(vortex.windSpeed),
		period:        4.5 + 0.47*vortex.windSpeed,
	}
	source.traceRays(90+hemisphere*(26+26*storm.getVariation(10+emissionIndex)), mask)
	return source
}

func (s *swellSource) traceRays(meanHeading float64, mask landMask) {
	var headings [rayCount]Vector
	var current [rayCount]float64
	for ray := range rayCount {
		heading := float64(ray) * 360 / rayCount
		headings[ray].East, headings[ray].North = math.Sincos(heading * radiansPerDegree)
		current[ray] = bell(wrapDegrees(heading-meanHeading), 54)
	}
	for step := range rayStepCount {
		distanceKm := float64(step) * rayStepKm
		// Close to the source, the waves are still the storm's own wind sea.
		spreading := smoothstep(0, 700, distanceKm) * smoothstep(rayStepCount-1, rayStepCount-40, float64(step)) /
			math.Pow(1+distanceKm/1500, 1.05)
		previous := current
		for ray := range rayCount {
			s.transmission[step][ray] = float32(previous[ray] * spreading)
			current[ray] = 0.8*previous[ray] + 0.1*(previous[wrapIndex(ray-1, rayCount)]+previous[(ray+1)%rayCount])
			// Land acts two steps late, so that a coast does not shadow the water in front of it.
			if current[ray] > 0.01 && step > 2 && !mask.isWater(s.frame.findDestination(headings[ray], distanceKm-2*rayStepKm)) {
				current[ray] *= 0.3
			}
		}
	}
}

// swellPulse is the ring that a swellSource occupies at one moment.
type swellPulse struct {
	source            *swellSource
	radiusKm, widthKm float64
	// A position is inside the ring when the cosine of its arc from the source is within these bounds.
	minimumCosine, maximumCosine float64
}

func (s *swellSource) computePulse(hours float64) swellPulse {
	groupSpeedKmPerHour := gravity * s.period / (4 * math.Pi) * 3.6
	radiusKm := (hours - s.emissionHours) * groupSpeedKmPerHour
	widthKm := 600 + 0.16*max(radiusKm, 0)
	return swellPulse{
		source: s, radiusKm: radiusKm, widthKm: widthKm,
		minimumCosine: math.Cos(clamp(radiusKm+2.5*widthKm, 0, (rayStepCount-2)*rayStepKm) / earthRadiusKm),
		maximumCosine: math.Cos(max(radiusKm-2.5*widthKm, 0) / earthRadiusKm),
	}
}

// computeTrain returns the pulse's swell at a position; its height is 0 outside the ring.
func (p swellPulse) computeTrain(position localFrame) waveTrain {
	cosine := position.up.dot(p.source.frame.up)
	if cosine <= p.minimumCosine || cosine >= p.maximumCosine {
		return waveTrain{}
	}
	distanceKm := math.Acos(cosine) * earthRadiusKm
	step, stepFraction := splitFraction(distanceKm / rayStepKm)
	ray, rayFraction := splitFraction((p.source.frame.project(position.up).FromDirection() + 180) * rayCount / 360)
	readStep := func(step int) float64 {
		rays := &p.source.transmission[step]
		return lerp(float64(rays[ray%rayCount]), float64(rays[(ray+1)%rayCount]), rayFraction)
	}
	lead := distanceKm - p.radiusKm
	return waveTrain{
		height: p.source.height * bell(lead, p.widthKm) * lerp(readStep(step), readStep(step+1), stepFraction),
		// Long waves travel faster, so a swell arrives with its longest period, which then falls.
		period:  p.source.period*(1+0.12*lead/p.widthKm) + distanceKm/7000,
		heading: position.project(p.source.frame.up).normalize().scale(-1),
	}
}
