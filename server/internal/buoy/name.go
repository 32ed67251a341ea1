package buoy

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
	"unicode"
)

var (
	parenthesesPattern = regexp.MustCompile(`\([^)]*\).*`)
	// A hyphen inside a word, as in "King-Poloa", is not a separator.
	separatorPattern       = regexp.MustCompile(`\s-|-\s`)
	leadingDistancePattern = regexp.MustCompile(`^[\d.]+ ?(?i:nm) `)
	// A region after a comma, a distance from a landmark, or an abbreviation of the station's kind or owner.
	suffixPattern = regexp.MustCompile(`(,|\s\d+ ?(?i:nm)\b|\s(AWS|MXAK)\b).*`)
	// An owner's identifier: "8518750", "Buoy A01", "MS_State_SPOT_33439C" or "Hydro List 1415.01".
	identifierPattern = regexp.MustCompile(`^(Buoy )?[A-Z-]*\d+$|_|List \d`)
	upperCasePattern  = regexp.MustCompile(`\b[A-Z]{2,}\b`)
)

var acronyms = []string{
	"NE", "NW", "SE", "SW", "AMHS", "DISL", "FGBNMS", "FLRACEP", "GLRC", "NERRS", "NOAA", "TABS", "TGLO", "USACE",
	"USCG", "UTMSI", "WHOTS",
}

// nameCorrections covers station names that hold no readable place, or hold it in an unusual position.
var nameCorrections = strings.NewReplacer(
	"FRP2WAVE", "Fripp Nearshore Waves",
	"CHR60WAVE", "CHR60 Waves",
	"WNW on Blakknes", "WNW of Blakknes",
	"Para?ba", "Paraíba",
	"OOI Pioneer - Mid-Atlantic Bight", "OOI Pioneer",
	" Surface Mooring", "",
)

// formatDisplayName shortens NDBC's name for a phone's title: "SAN FRANCISCO - 18NM West of San Francisco, CA"
// becomes "San Francisco". An unnamed station is shown by its id.
func formatDisplayName(stationID, name string) string {
	segments := separatorPattern.Split(nameCorrections.Replace(name), -1)
	for index, segment := range segments {
		for _, pattern := range []*regexp.Regexp{parenthesesPattern, leadingDistancePattern, suffixPattern} {
			segment = strings.TrimSpace(pattern.ReplaceAllString(segment, ""))
		}
		segments[index] = segment
	}
	placeIndex := slices.IndexFunc(segments, func(segment string) bool {
		return segment != "" && !identifierPattern.MatchString(segment)
	})
	title := strings.ReplaceAll(segments[max(placeIndex, 0)], "_", " ")
	return cmp.Or(convertToTitleCase(title), stationID)
}

// convertToTitleCase changes upper-case words. Beside lower-case text or digits, a short one is an abbreviation.
func convertToTitleCase(title string) string {
	isAllUpperCase := !strings.ContainsFunc(title, unicode.IsLower) && !strings.ContainsFunc(title, unicode.IsDigit)
	return upperCasePattern.ReplaceAllStringFunc(title, func(word string) string {
		switch {
		case word == "OF":
			return "of"
		case slices.Contains(acronyms, word) || (!isAllUpperCase && len(word) <= 3):
			return word
		default:
			return word[:1] + strings.ToLower(word[1:])
		}
	})
}
