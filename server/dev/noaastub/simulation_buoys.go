package noaastub

import (
	"fmt"
	"html"
	"slices"
	"time"

	"offing/server/dev/ocean"
)

func (s *Simulation) formatStationList() []byte {
	content := fmt.Appendf(nil, `<?xml version="1.0" encoding="utf-8"?><stations count="%d">`+"\n", len(s.stations))
	for _, station := range s.stations {
		content = fmt.Appendf(content,
			`  <station id="%s" lat="%g" lon="%g" name="%s" owner="Simulation" pgm="Simulation" type="buoy" met="y"/>`+"\n",
			station.id, station.lat, station.lon, html.EscapeString(station.name))
	}
	return append(content, "</stations>\n"...)
}

func (s *Simulation) formatLatestObservations(now time.Time) []byte {
	const maximumRowAge = 3 * time.Hour
	content := []byte(latestLayout.header)
	for _, station := range s.stations {
		if newest := station.listRowTimes(now)[0]; now.Sub(newest) <= maximumRowAge {
			values := station.measureWeather(s.getStationSample(station, newest), newest)
			content = appendLatestRow(content, station.id, station.lat, station.lon, newest, values)
		}
	}
	return content
}

func (s *Simulation) formatStationFile(stationID, extension string, now time.Time) []byte {
	index := slices.IndexFunc(s.stations, func(candidate station) bool { return candidate.id == stationID })
	if index < 0 {
		return nil
	}
	station := s.stations[index]
	var content []byte
	switch {
	case extension == "txt":
		content = []byte(weatherLayout.header)
		for _, rowTime := range station.listRowTimes(now) {
			content = weatherLayout.appendRow(content, rowTime, station.measureWeather(s.getStationSample(station, rowTime), rowTime))
		}
	case extension == "spec" && station.kind.hasSplit:
		content = []byte(splitLayout.header)
		for _, rowTime := range station.listRowTimes(now) {
			if station.hasWavesAt(rowTime) {
				values := station.measureSplit(s.getStationSample(station, rowTime), rowTime)
				content = splitLayout.appendRow(content, rowTime.Add(-station.kind.splitLead), values)
			}
		}
	}
	return content
}

// stationSample is the simulated truth at one station, before measurement errors.
type stationSample struct {
	sea              ocean.Sea
	air              ocean.Air
	waterTemperature float64
}

// getStationSample returns the truth at the half hour closest to rowTime.
func (s *Simulation) getStationSample(station station, rowTime time.Time) stationSample {
	const sampleInterval, maximumCachedTimeCount = 30 * time.Minute, 1000
	sampleTime := rowTime.Round(sampleInterval)
	if s.stationSamples[sampleTime.Unix()] == nil {
		if len(s.stationSamples) >= maximumCachedTimeCount {
			clear(s.stationSamples)
		}
		s.stationSamples[sampleTime.Unix()] = s.sampleStations(sampleTime)
	}
	return s.stationSamples[sampleTime.Unix()][station.index]
}

func (s *Simulation) sampleStations(sampleTime time.Time) []stationSample {
	snapshot := s.ocean.TakeSnapshot(sampleTime)
	samples := make([]stationSample, len(s.stations))
	for index, station := range s.stations {
		sea, _ := snapshot.SampleNearestSea(station.lat, station.lon)
		samples[index] = stationSample{
			sea, snapshot.SampleAir(station.lat, station.lon), snapshot.SampleWaterTemperature(station.lat, station.lon),
		}
	}
	return samples
}
