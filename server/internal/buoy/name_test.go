package buoy

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFormatDisplayName(t *testing.T) {
	for name, expected := range map[string]string{
		"SAN FRANCISCO - 18NM West of San Francisco, CA":  "San Francisco",
		"Monterey Bay West, CA (156)":                     "Monterey Bay West",
		"BOSTON 16 NM East of Boston, MA":                 "Boston",
		"MID SUPERIOR- 60 NM North Northeast Hancock, MI": "Mid Superior",
		"EAST SUPERIOR -70 NM NE Marquette, MI":           "East Superior",
		"WESTERN GULF OF ALASKA - 175NM SE of Kodiak, AK": "Western Gulf of Alaska",
		"NE ST MARTIN - 330 NM NE St Martin Is":           "NE St Martin",
		"SCRIPPS Nearshore, CA (201)":                     "Scripps Nearshore",
		"Duck FRF 26m, NC (430)":                          "Duck FRF 26m",
		"King-Poloa, American Samoa (273)":                "King-Poloa",
		"Buoy A01 - Massachusetts Bay":                    "Massachusetts Bay",
		"8518750 - The Battery, NY":                       "The Battery",
		"UTMSI_BUOY_3 - Hydro List 1415.01 (SPOT-33553C)": "UTMSI Buoy 3",
		"1 NM SE of Valcour Island, NY":                   "SE of Valcour Island",
		"Cleeton AWS":                                     "Cleeton",
		"USM-R2":                                          "USM-R2",
		"FRP2WAVE":                                        "Fripp Nearshore Waves",
		"":                                                "22101",
	} {
		assert.Equal(t, expected, formatDisplayName("22101", name))
	}
}
