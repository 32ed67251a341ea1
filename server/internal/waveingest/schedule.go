package waveingest

import "time"

const (
	// MaxHorizonHours is the longest forecast whose steps fit in wavemodel.MaxStoreBytes.
	MaxHorizonHours = 240

	hourlyHorizonHours = 48
	coarseStepHours    = 3
	// pastRetention serves clients whose clock or cached step lags.
	pastRetention = 3 * time.Hour
	// weatherHorizon is how far ahead steps get a weather layer, which only stamps reports made now.
	weatherHorizon = 6 * time.Hour

	cycleInterval = 6 * time.Hour
	// candidateCycleCount covers the cycle that is still running, the latest complete one, and two failed runs.
	candidateCycleCount = 4
	// overdueCycleAge is over twice the 5.5 hours that NOAA takes to publish a whole cycle.
	overdueCycleAge = 12 * time.Hour
)

// listValidTimes returns the hours to hold, in the order to ingest them: the one closest to now first.
// The 3-hourly steps are aligned to UTC, so a stored step stays on the schedule as time passes.
func listValidTimes(now time.Time, horizonHours int) []time.Time {
	closestHour, currentHour := now.UTC().Round(time.Hour), now.UTC().Truncate(time.Hour)
	validTimes := []time.Time{closestHour}
	for offset := range horizonHours + 1 {
		validTime := currentHour.Add(time.Duration(offset) * time.Hour)
		if !validTime.Equal(closestHour) && (offset <= hourlyHorizonHours || validTime.Hour()%coarseStepHours == 0) {
			validTimes = append(validTimes, validTime)
		}
	}
	return validTimes
}

// listCandidateCycles returns the cycles to try, newest first.
func listCandidateCycles(now time.Time) []time.Time {
	cycles := make([]time.Time, candidateCycleCount)
	for index := range cycles {
		cycles[index] = now.UTC().Truncate(cycleInterval).Add(-time.Duration(index) * cycleInterval)
	}
	return cycles
}
