package ndbc

import (
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"
)

// ErrFormat means that a response is not the requested kind of file, such as an error page with status 200.
var ErrFormat = errors.New("unrecognized NDBC file format")

// ParseStationFile parses a .txt, .spec or .drift file, whole or cut short by a ranged read.
func ParseStationFile(content []byte) (Table[Row], error) {
	return parseTable(content, "YY", func(line record) (Row, bool) { return line.parseRow("YY") })
}

// ParseLatestObservations parses latest_obs.txt.
func ParseLatestObservations(content []byte) (Table[LatestRow], error) {
	return parseTable(content, "STN", func(line record) (LatestRow, bool) {
		station, isStationValid := parseStation(line.getToken("STN"), line.getToken("LAT"), line.getToken("LON"))
		row, isRowValid := line.parseRow("YYYY")
		return LatestRow{station.ID, station.Lat, station.Lon, row}, isStationValid && isRowValid
	})
}

func parseTable[T any](content []byte, firstColumn string, parseRecord func(record) (T, bool)) (Table[T], error) {
	header, body, hasNewline := strings.Cut(string(content), "\n")
	columns := strings.Fields(strings.TrimPrefix(header, "#"))
	if !hasNewline || len(columns) == 0 || columns[0] != firstColumn {
		return Table[T]{}, fmt.Errorf("%w: expected a line starting with #%s, found %.40q", ErrFormat, firstColumn, header)
	}

	var table Table[T]
	for line := range strings.Lines(body) {
		tokens := strings.Fields(line)
		// A line without a newline was cut, possibly inside its last number.
		if len(tokens) == 0 || strings.HasPrefix(line, "#") || !strings.HasSuffix(line, "\n") {
			continue
		}
		if len(tokens) != len(columns) {
			table.SkippedLineCount++
		} else if row, isValid := parseRecord(record{columns, tokens}); isValid {
			table.Rows = append(table.Rows, row)
		} else {
			table.SkippedLineCount++
		}
	}
	if len(table.Rows) == 0 && table.SkippedLineCount > 0 {
		return Table[T]{}, fmt.Errorf("%w: none of %d lines matches the header", ErrFormat, table.SkippedLineCount)
	}
	return table, nil
}

// record is a data line with one token per column. Column names are case-sensitive: MM is month, mm is minute.
type record struct{ columns, tokens []string }

func (line record) getToken(column string) string {
	if index := slices.Index(line.columns, column); index >= 0 {
		return line.tokens[index]
	}
	return ""
}

func (line record) parseTime(yearColumn string) (time.Time, error) {
	// A .drift file has the column hhmm; the other layouts have hh and mm.
	timeOfDay := line.getToken("hhmm") + line.getToken("hh") + line.getToken("mm")
	parts := []string{line.getToken(yearColumn), line.getToken("MM"), line.getToken("DD"), timeOfDay}
	if len(timeOfDay) != len("hhmm") {
		return time.Time{}, fmt.Errorf("time of day %q is not 4 digits", timeOfDay)
	}
	return time.Parse("2006 01 02 1504", strings.Join(parts, " "))
}

func (line record) parseRow(yearColumn string) (Row, bool) {
	rowTime, err := line.parseTime(yearColumn)
	if err != nil {
		return Row{}, false
	}
	return Row{
		Time: rowTime,
		Weather: Weather{
			WaveHeight:       heightRange.parse(line.getToken("WVHT")),
			PeakPeriod:       periodRange.parse(line.getToken("DPD")),
			WaveDirection:    directionRange.parse(line.getToken("MWD")),
			WaterTemperature: waterTemperatureRange.parse(line.getToken("WTMP")),
			AirTemperature:   airTemperatureRange.parse(line.getToken("ATMP")),
			WindSpeed:        speedRange.parse(line.getToken("WSPD")),
			WindDirection:    directionRange.parse(line.getToken("WDIR")),
			GustSpeed:        speedRange.parse(line.getToken("GST")),
		},
		Split: Split{
			SwellHeight:       heightRange.parse(line.getToken("SwH")),
			SwellPeriod:       periodRange.parse(line.getToken("SwP")),
			SwellDirection:    parseCompassPoint(line.getToken("SwD")),
			WindWaveHeight:    heightRange.parse(line.getToken("WWH")),
			WindWavePeriod:    periodRange.parse(line.getToken("WWP")),
			WindWaveDirection: parseCompassPoint(line.getToken("WWD")),
		},
	}, true
}
