package noaastub

import (
	_ "embed"
	"encoding/csv"
	"errors"
	"fmt"
	"strconv"
	"strings"
	"time"
)

// stationsCSV lists real NDBC stations (public domain); their kinds and faults are the simulation's.
//
//go:embed stations.csv
var stationsCSV string

// stationKind is the reporting behaviour of one family of stations.
type stationKind struct {
	// Rows appear at rowOffset past each multiple of rowInterval, and likewise those with waves.
	rowInterval, rowOffset   time.Duration
	waveInterval, waveOffset time.Duration
	// splitLead is how much earlier a .spec row is stamped than the .txt row with the same waves.
	splitLead     time.Duration
	hasSplit      bool
	absentColumns []string
}

var stationKinds = map[string]stationKind{
	"ndbc": {
		rowInterval: 10 * time.Minute, waveInterval: 30 * time.Minute, waveOffset: 20 * time.Minute,
		hasSplit: true, splitLead: 10 * time.Minute,
	},
	"continuous": {rowInterval: 10 * time.Minute, waveInterval: 10 * time.Minute, hasSplit: true},
	"waverider": {
		rowInterval: 30 * time.Minute, rowOffset: 26 * time.Minute, waveInterval: 30 * time.Minute, waveOffset: 26 * time.Minute,
		hasSplit: true, absentColumns: []string{"WDIR", "WSPD", "GST", "ATMP"},
	},
	"canadian": {rowInterval: time.Hour, waveInterval: time.Hour, absentColumns: []string{"APD", "MWD"}},
	"european": {rowInterval: time.Hour, waveInterval: time.Hour, absentColumns: []string{"DPD", "MWD"}},
}

// stationFault is a defect that the app has to present.
type stationFault struct {
	// outageStart and outageEnd are how long before the current time the rows stop and resume.
	outageStart, outageEnd time.Duration
	absentColumns          []string
}

var stationFaults = map[string]stationFault{
	"":                     {},
	"stale":                {outageStart: 7 * time.Hour},
	"history_gap":          {outageStart: 39 * time.Hour, outageEnd: 30 * time.Hour},
	"no_water_temperature": {absentColumns: []string{"WTMP"}},
	"no_wind":              {absentColumns: []string{"WDIR", "WSPD", "GST"}},
}

type station struct {
	index    int
	id, name string
	lat, lon float64
	kind     stationKind
	fault    stationFault
}

func parseStations() ([]station, error) {
	records, err := csv.NewReader(strings.NewReader(stationsCSV)).ReadAll()
	if err != nil {
		return nil, fmt.Errorf("parse stations.csv: %w", err)
	}
	var stations []station
	for index, record := range records[1:] {
		lat, latErr := strconv.ParseFloat(record[1], 64)
		lon, lonErr := strconv.ParseFloat(record[2], 64)
		if err := errors.Join(latErr, lonErr); err != nil {
			return nil, fmt.Errorf("parse position of station %s: %w", record[0], err)
		}
		kind, isKnownKind := stationKinds[record[3]]
		fault, isKnownFault := stationFaults[record[4]]
		if !isKnownKind || !isKnownFault {
			return nil, fmt.Errorf("station %s has an unknown kind %q or fault %q", record[0], record[3], record[4])
		}
		stations = append(stations, station{index, record[0], record[5], lat, lon, kind, fault})
	}
	return stations, nil
}

// listRowTimes returns the times of the rows that are published at now, newest first.
func (s station) listRowTimes(now time.Time) []time.Time {
	const publicationDelay = 10 * time.Minute
	newest := now.Add(-publicationDelay - s.kind.rowOffset).Truncate(s.kind.rowInterval).Add(s.kind.rowOffset)
	var times []time.Time
	for rowTime := newest.UTC(); now.Sub(rowTime) < historyDuration; rowTime = rowTime.Add(-s.kind.rowInterval) {
		if age := now.Sub(rowTime); age >= s.fault.outageStart || age < s.fault.outageEnd {
			times = append(times, rowTime)
		}
	}
	return times
}

func (s station) hasWavesAt(rowTime time.Time) bool {
	return rowTime.Sub(rowTime.Truncate(s.kind.waveInterval)) == s.kind.waveOffset
}
