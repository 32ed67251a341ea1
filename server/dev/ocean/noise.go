package ocean

// noiseField is smooth value noise over latitude, longitude and time, in [-1, 1].
type noiseField struct {
	seed int
	// columnCount is the number of lattice cells around a parallel, which sets the feature size.
	columnCount int
	// periodHours is the time in which the pattern is replaced.
	periodHours float64
	// driftDegreesPerHour moves the pattern eastward.
	driftDegreesPerHour float64
}

// meridionalCompression makes features longer from west to east, as weather systems are.
const meridionalCompression = 1.35

func (n noiseField) sample(lat, lon, hours float64) float64 {
	cellsPerDegree := float64(n.columnCount) / 360
	// The shear keeps the lattice's axes from showing as north-south lines.
	column, x := splitFraction((wrapDegrees(lon+0.4*lat-n.driftDegreesPerHour*hours) + 180) * cellsPerDegree)
	row, y := splitFraction(lat * cellsPerDegree * meridionalCompression)
	layer, z := splitFraction(hours / n.periodHours)
	x, y, z = smoothstep(0, 1, x), smoothstep(0, 1, y), smoothstep(0, 1, z)
	nextColumn := column + 1
	if nextColumn == n.columnCount {
		nextColumn = 0
	}
	sampleRow := func(row, layer int) float64 {
		return lerp(Hash(n.seed, column, row, layer), Hash(n.seed, nextColumn, row, layer), x)
	}
	return lerp(
		lerp(sampleRow(row, layer), sampleRow(row+1, layer), y),
		lerp(sampleRow(row, layer+1), sampleRow(row+1, layer+1), y), z)
}

// Hash maps four integers to a repeatable pseudo-random value in [-1, 1).
func Hash(a, b, c, d int) float64 {
	state := int64(a)*0x1E3779B97F4A7C15 + int64(b)*0x42B2AE3D27D4EB4F + int64(c)*0x165667B19E3779F9 + int64(d)*0x2545F4914F6CDD1D
	state = (state ^ state>>29) * 0x3F58476D1CE4E5B9
	state = (state ^ state>>32) * 0x14D049BB133111EB
	return float64(state) / (1 << 63)
}
