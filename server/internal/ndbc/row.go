// Package ndbc downloads and parses the files of NOAA's National Data Buoy Center.
package ndbc

import "time"

// Station is an entry of the station list.
type Station struct {
	ID       string
	Name     string
	Lat, Lon float64
	IsBuoy   bool
}

// Weather holds the values of a .txt or .drift row in SI units. A nil field is missing.
type Weather struct {
	WaveHeight       *float64
	PeakPeriod       *float64
	WaveDirection    *float64
	WaterTemperature *float64
	AirTemperature   *float64
	WindSpeed        *float64
	WindDirection    *float64
	GustSpeed        *float64
}

// Split divides a wave sample into swell and wind waves. A nil field is missing.
type Split struct {
	SwellHeight       *float64
	SwellPeriod       *float64
	SwellDirection    *float64
	WindWaveHeight    *float64
	WindWavePeriod    *float64
	WindWaveDirection *float64
}

// Row is one line of a station file. Columns that the file lacks are nil.
type Row struct {
	Time time.Time
	Weather
	Split
}

// HasWaves reports whether the row is a wave sample.
func (row Row) HasWaves() bool { return row.WaveHeight != nil }

// HasSplit reports whether the row has a swell or wind-wave height.
func (row Row) HasSplit() bool { return row.SwellHeight != nil || row.WindWaveHeight != nil }

// LatestRow is one line of latest_obs.txt: a station's newest row and its current position.
type LatestRow struct {
	StationID string
	Lat, Lon  float64
	Row
}

// Table is a parsed text file, in file order.
type Table[T any] struct {
	Rows             []T
	SkippedLineCount int
}
