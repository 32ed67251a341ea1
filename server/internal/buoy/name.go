package buoy

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
)

var (
	parenthesesPattern = regexp.MustCompile(`\([^)]*\)`)
	// A hyphen inside a word, as in "King-Poloa", is not a separator.
	separatorPattern = regexp.MustCompile(`\s-|-\s`)
	// A region after a comma, a distance from a landmark, or the abbreviation of "automatic weather station".
	suffixPattern = regexp.MustCompile(`(,|\s\d+ ?(?i:nm)\b|\sAWS\b).*`)
	// An owner's identifier: "8518750", "Buoy A01", "MS_State_SPOT_33439C" or "Hydro List 1415.01".
	identifierPattern = regexp.MustCompile(`^(Buoy )?[A-Z]*\d+$|_|List \d`)
	upperCasePattern  = regexp.MustCompile(`\b[A-Z]{2,}\b`)
)

var acronyms = []string{
	"NE", "NW", "SE", "SW", "DISL", "FRF", "LNG", "NOAA", "OOI", "TABS", "TGLO", "USCG", "UTMSI", "WHOTS",
}

// nameCorrections covers station names that hold no readable place, or hold it in an unusual position.
var nameCorrections = strings.NewReplacer(
	"FRP2WAVE", "Fripp Nearshore Waves",
	"CHR60WAVE", "CHR60 Waves",
	"Para?ba", "Paraíba",
	"OOI Pioneer - Mid-Atlantic Bight", "OOI Pioneer",
	" Surface Mooring", "",
)

// formatDisplayName shortens NDBC's name for a phone's title: "SAN FRANCISCO - 18NM West of San Francisco, CA"
// becomes "San Francisco". An unnamed station is shown by its id.
func formatDisplayName(stationID, name string) string {
	name = parenthesesPattern.ReplaceAllString(nameCorrections.Replace(name), "")
	segments := separatorPattern.Split(name, -1)
	for index, segment := range segments {
		segments[index] = strings.TrimSpace(suffixPattern.ReplaceAllString(segment, ""))
	}
	placeIndex := slices.IndexFunc(segments, func(segment string) bool {
		return segment != "" && !identifierPattern.MatchString(segment)
	})
	title := strings.ReplaceAll(segments[max(placeIndex, 0)], "_", " ")
	return cmp.Or(upperCasePattern.ReplaceAllStringFunc(title, convertToTitleCase), stationID)
}

func convertToTitleCase(upperCaseWord string) string {
	switch {
	case slices.Contains(acronyms, upperCaseWord):
		return upperCaseWord
	case upperCaseWord == "OF":
		return "of"
	default:
		return upperCaseWord[:1] + strings.ToLower(upperCaseWord[1:])
	}
}
