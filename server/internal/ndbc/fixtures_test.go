package ndbc

import (
	"encoding/json"
	"os"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type timedValue struct {
	Value float64
	Time  time.Time
}

type fileSummary struct {
	Path               string
	RowCount           int       `json:"row_count"`
	NewestTime         time.Time `json:"newest_time"`
	OldestTime         time.Time `json:"oldest_time"`
	RecentWaveRowCount int       `json:"wvht_count_72h"`
}

type expectations struct {
	StationList struct {
		StationCount int `json:"station_count"`
	} `json:"activestations"`
	LatestObservations map[string]struct {
		RowCount    int            `json:"row_count"`
		ValueCounts map[string]int `json:"non_missing_count"`
	} `json:"latest_obs"`
	Stations map[string]struct {
		Files  map[string]fileSummary
		Latest map[string]*timedValue
	}
}

func readFixture(t *testing.T, path string) []byte {
	t.Helper()
	directory := os.Getenv("NOAA_FIXTURES_DIRECTORY")
	if directory == "" {
		t.Skip("NOAA_FIXTURES_DIRECTORY is not set")
	}
	content, err := os.ReadFile(filepath.Join(directory, "ndbc", path))
	require.NoError(t, err)
	return content
}

func readExpectations(t *testing.T) (expected expectations) {
	t.Helper()
	require.NoError(t, json.Unmarshal(readFixture(t, "expected.json"), &expected))
	require.NotEmpty(t, expected.Stations)
	return expected
}

func getField(row Row, name string) *float64 {
	return map[string]*float64{
		"wvht": row.WaveHeight, "dpd": row.PeakPeriod, "mwd": row.WaveDirection, "wtmp": row.WaterTemperature,
		"wspd": row.WindSpeed, "wdir": row.WindDirection,
		"swh": row.SwellHeight, "swp": row.SwellPeriod, "swd": row.SwellDirection,
		"wwh": row.WindWaveHeight, "wwp": row.WindWavePeriod, "wwd": row.WindWaveDirection,
	}[name]
}

func summarizeRows(path string, rows []Row) fileSummary {
	summary := fileSummary{Path: path, RowCount: len(rows), NewestTime: rows[0].Time, OldestTime: rows[len(rows)-1].Time}
	for _, row := range rows {
		if row.HasWaves() && summary.NewestTime.Sub(row.Time) < 72*time.Hour {
			summary.RecentWaveRowCount++
		}
	}
	return summary
}

func TestRealStationFilesParseToTheirExpectedValues(t *testing.T) {
	for name, expected := range readExpectations(t).Stations {
		t.Run(name, func(t *testing.T) {
			var rows []Row
			for _, extension := range []string{"txt", "drift", "spec"} {
				if file, exists := expected.Files[extension]; exists {
					table, err := ParseStationFile(readFixture(t, file.Path))
					require.NoError(t, err)
					assert.Equal(t, file, summarizeRows(file.Path, table.Rows))
					rows = append(rows, table.Rows...)
				}
			}
			for field, expectedValue := range expected.Latest {
				var actualValue *timedValue
				if index := slices.IndexFunc(rows, func(row Row) bool { return getField(row, field) != nil }); index >= 0 {
					actualValue = &timedValue{*getField(rows[index], field), rows[index].Time}
				}
				assert.Equal(t, expectedValue, actualValue, field)
			}
		})
	}
}

func TestRealLatestObservationsHaveTheirExpectedValueCounts(t *testing.T) {
	for path, expected := range readExpectations(t).LatestObservations {
		table, err := ParseLatestObservations(readFixture(t, path))
		require.NoError(t, err)

		actualCounts := map[string]int{}
		for _, row := range table.Rows {
			for field := range expected.ValueCounts {
				if getField(row.Row, field) != nil {
					actualCounts[field]++
				}
			}
		}
		assert.Len(t, table.Rows, expected.RowCount, path)
		assert.Equal(t, expected.ValueCounts, actualCounts, path)
	}
}

func TestRealStationListHasEveryStation(t *testing.T) {
	stations, err := ParseStationList(readFixture(t, "activestations.xml"))

	require.NoError(t, err)
	assert.Len(t, stations, readExpectations(t).StationList.StationCount)
}
