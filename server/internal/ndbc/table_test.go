package ndbc

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	weatherHeader = "#YY  MM DD hh mm WDIR WSPD GST  WVHT   DPD   APD MWD   PRES  ATMP  WTMP  DEWP  VIS PTDY  TIDE\n" +
		"#yr  mo dy hr mn degT m/s  m/s     m   sec   sec degT   hPa  degC  degC  degC  nmi  hPa    ft\n"
	weatherLine  = "2026 05 17 08 50 310  7.0  9.0   2.6    14   8.1 288 1015.3  11.9  12.7   9.0   MM -0.4    MM\n"
	splitHeader  = "#YY  MM DD hh mm WVHT  SwH  SwP  WWH  WWP SwD WWD  STEEPNESS  APD MWD\n"
	splitLine    = "2026 05 17 08 40  2.6  2.3 13.8  1.2  5.6 NNW   N    AVERAGE  8.1 288\n"
	driftHeader  = "#YY  MM DD hhmm     LAT      LON WDIR WSPD GST   PRES  PTDY  ATMP  WTMP  DEWP  WVHT  DPD\n"
	driftLine    = "2026 05 17 0700   34.50   127.25 120  4.0   MM 1009.0    MM  17.5  16.0    MM   0.5    1\n"
	latestHeader = "#STN LAT LON YYYY MM DD hh mm WDIR WSPD GST WVHT DPD APD MWD PRES PTDY ATMP WTMP DEWP VIS TIDE\n"
	latestLine   = "7100423 -12.500 172.125 2026 05 17 08 56 MM MM MM 1.9 10 6.0 170 MM +1.1 26.0 28.5 MM MM MM\n"
	errorPage    = "<!DOCTYPE html>\n<title>Service unavailable</title>\n"
)

var completeWeather = Weather{
	WaveHeight: new(2.6), PeakPeriod: new(14.0), WaveDirection: new(288.0), WaterTemperature: new(12.7),
	AirTemperature: new(11.9), WindSpeed: new(7.0), WindDirection: new(310.0), GustSpeed: new(9.0),
}

func parseSingleRow(t *testing.T, content string) Row {
	t.Helper()
	table, err := ParseStationFile([]byte(content))
	require.NoError(t, err)
	require.Len(t, table.Rows, 1)
	return table.Rows[0]
}

func TestParseStationFileReadsEveryWeatherColumnInUTC(t *testing.T) {
	expected := Row{Time: time.Date(2026, 5, 17, 8, 50, 0, 0, time.UTC), Weather: completeWeather}

	assert.Equal(t, expected, parseSingleRow(t, weatherHeader+weatherLine))
}

func TestParseStationFileDecidesMissingValuesPerColumn(t *testing.T) {
	const header = "#YY MM DD hh mm WDIR WSPD WVHT DPD MWD WTMP ATMP\n"
	testCases := map[string]struct {
		values   string
		expected Weather
	}{
		"MM is missing":                   {"MM MM MM MM MM MM MM", Weather{}},
		"nines are missing":               {"999 99 99 99 999 999 99", Weather{}},
		"nines with decimals are missing": {"999.0 99.0 99.00 99.00 -99 99.0 999.0", Weather{}},
		"99 is a direction":               {"99 MM MM MM 99 MM MM", Weather{WindDirection: new(99.0), WaveDirection: new(99.0)}},
		"360 is a direction":              {"360 MM MM MM 361 MM MM", Weather{WindDirection: new(360.0)}},
		"negative temperatures are kept":  {"MM MM MM MM MM -1.0 -22", Weather{WaterTemperature: new(-1.0), AirTemperature: new(-22.0)}},
		"an unknown token affects only its field": {
			"// Inf NaN 6 ? 1,5 MM", Weather{PeakPeriod: new(6.0)},
		},
		"zero is a value except as a period": {"MM 0.0 0.0 0 0 0.0 MM", Weather{
			WindSpeed: new(0.0), WaveHeight: new(0.0), WaveDirection: new(0.0), WaterTemperature: new(0.0),
		}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			actual := parseSingleRow(t, header+"2026 05 17 08 50 "+testCase.values+"\n")

			assert.Equal(t, testCase.expected, actual.Weather)
		})
	}
}

func TestParseStationFileToleratesLayoutDifferences(t *testing.T) {
	for name, content := range map[string]string{
		"a widened column":    weatherHeader + strings.Replace(weatherLine, "-0.4", "+12.6", 1),
		"a comment and a gap": weatherHeader + "\n# sensor replaced\n" + weatherLine,
		"CRLF line ends":      strings.ReplaceAll(weatherHeader+weatherLine, "\n", "\r\n"),
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, completeWeather, parseSingleRow(t, content).Weather)
		})
	}
}

func TestParseStationFileSkipsAndCountsAMalformedLine(t *testing.T) {
	for name, line := range map[string]string{
		"two merged rows":    weatherLine[:70] + weatherLine,
		"a missing column":   strings.Replace(weatherLine, " 310", "", 1),
		"an impossible date": strings.Replace(weatherLine, "05 17", "02 30", 1),
		"a one-digit minute": strings.Replace(weatherLine, "08 50", "10 5", 1),
	} {
		t.Run(name, func(t *testing.T) {
			table, err := ParseStationFile([]byte(weatherHeader + weatherLine + line + weatherLine))

			require.NoError(t, err)
			assert.Len(t, table.Rows, 2)
			assert.Equal(t, 1, table.SkippedLineCount)
		})
	}
}

func TestParseStationFileDiscardsALineCutInsideItsLastNumber(t *testing.T) {
	actual := parseSingleRow(t, splitHeader+splitLine+strings.TrimSuffix(splitLine, "8\n"))

	assert.Equal(t, new(288.0), actual.WaveDirection)
}

func TestParseStationFileConvertsCompassPoints(t *testing.T) {
	expected := Split{
		SwellHeight: new(2.3), SwellPeriod: new(13.8), SwellDirection: new(337.5),
		WindWaveHeight: new(1.2), WindWavePeriod: new(5.6), WindWaveDirection: new(0.0),
	}

	assert.Equal(t, expected, parseSingleRow(t, splitHeader+splitLine).Split)
}

func TestParseStationFileReadsASplitWithoutSwell(t *testing.T) {
	actual := parseSingleRow(t, splitHeader+"2026 05 17 08 40 0.9 0.0 MM 0.9 4.0 -99 NO N/A MM -99\n")

	assert.Equal(t, Split{SwellHeight: new(0.0), WindWaveHeight: new(0.9), WindWavePeriod: new(4.0)}, actual.Split)
}

func TestParseStationFileReadsTheDriftLayout(t *testing.T) {
	expected := Row{Time: time.Date(2026, 5, 17, 7, 0, 0, 0, time.UTC), Weather: Weather{
		WaveHeight: new(0.5), WaterTemperature: new(16.0), AirTemperature: new(17.5),
		WindSpeed: new(4.0), WindDirection: new(120.0),
	}}

	assert.Equal(t, expected, parseSingleRow(t, driftHeader+driftLine))
}

func TestParseStationFileRejectsOtherContent(t *testing.T) {
	for name, content := range map[string]string{
		"an error page":   errorPage,
		"an empty body":   "",
		"CR line ends":    strings.ReplaceAll(weatherHeader+weatherLine, "\n", "\r"),
		"another layout":  latestHeader + latestLine,
		"no matching row": weatherHeader + splitLine,
	} {
		t.Run(name, func(t *testing.T) {
			_, err := ParseStationFile([]byte(content))

			assert.ErrorIs(t, err, ErrFormat)
		})
	}
}

func TestParseLatestObservationsReadsIDPositionAndValues(t *testing.T) {
	expected := LatestRow{StationID: "7100423", Lat: -12.5, Lon: 172.125, Row: Row{
		Time: time.Date(2026, 5, 17, 8, 56, 0, 0, time.UTC),
		Weather: Weather{
			WaveHeight: new(1.9), PeakPeriod: new(10.0), WaveDirection: new(170.0),
			WaterTemperature: new(28.5), AirTemperature: new(26.0),
		},
	}}

	table, err := ParseLatestObservations([]byte(latestHeader + latestLine))

	require.NoError(t, err)
	assert.Equal(t, []LatestRow{expected}, table.Rows)
}

func TestParseLatestObservationsSkipsAnInvalidIDOrPosition(t *testing.T) {
	invalidLines := strings.Replace(latestLine, "7100423", "../x", 1) + strings.Replace(latestLine, "-12.500", "MM", 1)

	table, err := ParseLatestObservations([]byte(latestHeader + invalidLines + latestLine))

	require.NoError(t, err)
	assert.Len(t, table.Rows, 1)
	assert.Equal(t, 2, table.SkippedLineCount)
}
