package ndbc

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const stationList = `<?xml version="1.0" encoding="utf-8"?><stations created="2026-05-17T09:00:00UTC" count="4">
	<station id="abcw1" lat="47.5" lon="-124" name=" Dock &quot;7&quot;  Bait &amp; Tackle " type="fixed" met="y"/>
	<station id="7100423" lat="0" lon="180" name="" type="buoy"/>
	<station id="kxyz" lat="28" lon="-91.5" name="Platform" type="oilrig"/>
	<station id="40001" lat="" lon="-70" name="No position" type="buoy"/>
</stations>`

func TestParseStationListNormalizesIDsAndNamesAndOmitsInvalidStations(t *testing.T) {
	expected := []Station{
		{ID: "ABCW1", Name: `Dock "7" Bait & Tackle`, Lat: 47.5, Lon: -124},
		{ID: "7100423", Lat: 0, Lon: 180, IsBuoy: true},
		{ID: "KXYZ", Name: "Platform", Lat: 28, Lon: -91.5},
	}

	actual, err := ParseStationList([]byte(stationList))

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestParseStationListRejectsOtherContent(t *testing.T) {
	for name, content := range map[string]string{"an error page": errorPage, "a truncated list": stationList[:200]} {
		t.Run(name, func(t *testing.T) {
			_, err := ParseStationList([]byte(content))

			assert.ErrorIs(t, err, ErrFormat)
		})
	}
}
