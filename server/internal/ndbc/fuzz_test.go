package ndbc

import (
	"encoding/json"
	"math"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

func requireValidRow(t *testing.T, row Row) {
	t.Helper()
	_, err := json.Marshal(row)
	require.NoError(t, err, "NaN, infinities and years over 9999 cannot be served")
	for _, value := range []*float64{row.WaveHeight, row.PeakPeriod, row.WindSpeed, row.SwellHeight, row.WindWavePeriod} {
		require.True(t, value == nil || (*value >= 0 && *value < 99))
	}
}

func requireValidStation(t *testing.T, id string, lat, lon float64) {
	t.Helper()
	require.Regexp(t, `^[A-Z0-9]{1,16}$`, id)
	require.True(t, math.Abs(lat) <= 90 && math.Abs(lon) <= 180)
}

func FuzzParseStationFile(f *testing.F) {
	for _, seed := range []string{weatherHeader + weatherLine, splitHeader + splitLine, driftHeader + driftLine} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		table, _ := ParseStationFile(content)
		for _, row := range table.Rows {
			requireValidRow(t, row)
		}
	})
}

// A ranged read can end at any byte, and must never yield a row that the whole file lacks.
func FuzzParseStationFilePrefix(f *testing.F) {
	f.Add([]byte(splitHeader+splitLine+splitLine), uint(208))
	f.Fuzz(func(t *testing.T, content []byte, byteCount uint) {
		whole, _ := ParseStationFile(content)
		prefix, _ := ParseStationFile(content[:min(byteCount, uint(len(content)))])
		for index, row := range prefix.Rows {
			require.Equal(t, whole.Rows[index], row)
		}
	})
}

func FuzzParseLatestObservations(f *testing.F) {
	f.Add([]byte(latestHeader + latestLine))
	f.Fuzz(func(t *testing.T, content []byte) {
		table, _ := ParseLatestObservations(content)
		for _, row := range table.Rows {
			requireValidStation(t, row.StationID, row.Lat, row.Lon)
			requireValidRow(t, row.Row)
		}
	})
}

func FuzzParseStationList(f *testing.F) {
	f.Add([]byte(stationList))
	f.Fuzz(func(t *testing.T, content []byte) {
		stations, _ := ParseStationList(content)
		for _, station := range stations {
			requireValidStation(t, station.ID, station.Lat, station.Lon)
			// PostgreSQL refuses both, which would lose the whole list.
			require.True(t, utf8.ValidString(station.Name))
			require.NotContains(t, station.Name, "\x00")
		}
	})
}
