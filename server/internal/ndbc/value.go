package ndbc

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
)

// valueRange is the inclusive range of real measurements in a column. Each range excludes that column's
// sentinels (99, 999, -99), so 99 is missing as a height and valid as a direction.
type valueRange struct{ minimum, maximum float64 }

var (
	heightRange    = valueRange{0, 40}
	speedRange     = valueRange{0, 98}
	directionRange = valueRange{0, 360}
	// Korean buoys fill the period column with 0 or 1.
	periodRange           = valueRange{1.01, 98}
	waterTemperatureRange = valueRange{-5, 45}
	airTemperatureRange   = valueRange{-70, 60}
	latitudeRange         = valueRange{-90, 90}
	longitudeRange        = valueRange{-180, 180}
)

// parse returns nil for a token that is not a number in the range. NaN fails both comparisons.
func (limits valueRange) parse(token string) *float64 {
	value, err := strconv.ParseFloat(token, 64)
	if err == nil && value >= limits.minimum && value <= limits.maximum {
		return &value
	}
	return nil
}

var compassPoints = []string{
	"N", "NNE", "NE", "ENE", "E", "ESE", "SE", "SSE", "S", "SSW", "SW", "WSW", "W", "WNW", "NW", "NNW",
}

func parseCompassPoint(token string) *float64 {
	index := slices.Index(compassPoints, token)
	if index < 0 {
		return nil
	}
	return new(float64(index) * 22.5)
}

var stationIDPattern = regexp.MustCompile(`^[A-Za-z0-9]{1,16}$`)

// parseStation returns the id in upper case, as file names spell it. The pattern keeps it safe in a URL path.
func parseStation(idToken, latToken, lonToken string) (Station, bool) {
	lat, lon := latitudeRange.parse(latToken), longitudeRange.parse(lonToken)
	if !stationIDPattern.MatchString(idToken) || lat == nil || lon == nil {
		return Station{}, false
	}
	return Station{ID: strings.ToUpper(idToken), Lat: *lat, Lon: *lon}, true
}
