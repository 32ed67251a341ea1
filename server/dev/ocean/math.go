package ocean

import "math"

const (
	earthRadiusKm    = 6371.0
	kmPerDegree      = 111.2
	radiansPerDegree = math.Pi / 180
	gravity          = 9.81
)

// Vector is a horizontal vector that points where the air or the waves move.
type Vector struct{ East, North float64 }

// Length returns the magnitude of v.
func (v Vector) Length() float64 { return math.Sqrt(v.East*v.East + v.North*v.North) }

// FromDirection returns the bearing that v comes from, in degrees clockwise from north.
func (v Vector) FromDirection() float64 {
	return math.Atan2(v.East, v.North)/radiansPerDegree + 180
}

func (v Vector) add(other Vector) Vector { return Vector{v.East + other.East, v.North + other.North} }

func (v Vector) scale(factor float64) Vector { return Vector{v.East * factor, v.North * factor} }

func (v Vector) normalize() Vector { return v.scale(1 / (v.Length() + 1e-12)) }

// unitVector is a position on the sphere, or a tangent to it, in Earth-centred coordinates.
type unitVector struct{ x, y, z float64 }

func (a unitVector) dot(b unitVector) float64 { return a.x*b.x + a.y*b.y + a.z*b.z }

// localFrame holds the axes of the tangent plane at one position.
type localFrame struct{ up, east, north unitVector }

func newLocalFrame(lat, lon float64) localFrame {
	sinLat, cosLat := math.Sincos(lat * radiansPerDegree)
	sinLon, cosLon := math.Sincos(lon * radiansPerDegree)
	return localFrame{
		up:    unitVector{cosLat * cosLon, cosLat * sinLon, sinLat},
		east:  unitVector{-sinLon, cosLon, 0},
		north: unitVector{-sinLat * cosLon, -sinLat * sinLon, cosLat},
	}
}

// project returns the direction of the great circle towards target, scaled by the sine of its arc.
func (f localFrame) project(target unitVector) Vector {
	return Vector{f.east.dot(target), f.north.dot(target)}
}

// findDestination returns the position at distanceKm along the great circle with the given heading.
func (f localFrame) findDestination(heading Vector, distanceKm float64) (lat, lon float64) {
	sinArc, cosArc := math.Sincos(distanceKm / earthRadiusKm)
	east, north := heading.East*sinArc, heading.North*sinArc
	x := f.up.x*cosArc + f.east.x*east + f.north.x*north
	y := f.up.y*cosArc + f.east.y*east + f.north.y*north
	z := f.up.z*cosArc + f.north.z*north
	return math.Asin(clamp(z, -1, 1)) / radiansPerDegree, math.Atan2(y, x) / radiansPerDegree
}

func clamp(value, low, high float64) float64 {
	switch {
	case value < low:
		return low
	case value > high:
		return high
	}
	return value
}

func lerp(from, to, fraction float64) float64 { return from + (to-from)*fraction }

// smoothstep rises from 0 at start to 1 at end; start may exceed end.
func smoothstep(start, end, value float64) float64 {
	x := clamp((value-start)/(end-start), 0, 1)
	return x * x * (3 - 2*x)
}

// bell approximates exp(-(offset/width)²) and is exactly 0 from 2.5 widths on.
func bell(offset, width float64) float64 {
	x := offset / width
	y := 1 - x*x/6.25
	if y <= 0 {
		return 0
	}
	y *= y * y
	return y * y
}

// wrapDegrees maps an angle to [-180, 180).
func wrapDegrees(angle float64) float64 { return angle - 360*math.Floor((angle+180)/360) }

// wrapIndex maps index to [0, count).
func wrapIndex(index, count int) int { return (index%count + count) % count }

func splitFraction(value float64) (index int, fraction float64) {
	floor := math.Floor(value)
	return int(floor), value - floor
}
