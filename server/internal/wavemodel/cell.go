package wavemodel

import (
	"cmp"
	"math"
	"slices"
	"time"
)

// Cell is the model's estimate for one grid cell and hour. Directions are where waves or wind come from.
type Cell struct {
	Latitude, Longitude float64
	ValidTime           time.Time
	Height              float64
	// PeakPeriod and PeakDirection are nil on a flat sea.
	PeakPeriod, PeakDirection *float64
	WindSpeed, WindDirection  float64
	WindGust                  *float64
	// Partitions are sorted by period, longest first.
	Partitions []Partition
}

// Partition is one wave train.
type Partition struct {
	Height, Period, Direction float64
	IsWindSea                 bool
}

// Atmosphere is the atmosphere model's estimate for one position and hour. The wind is at 10 m.
type Atmosphere struct {
	ValidTime                time.Time
	AirTemperatureCelsius    float64
	CloudCoverPercent        float64
	WindSpeed, WindDirection float64
}

var partitionHeightFields = [...]Field{Swell1Height, Swell2Height, Swell3Height, WindSeaHeight}

// cellStorage holds what a Cell points to, so that a series takes one allocation instead of four per step.
type cellStorage struct {
	peakPeriod, peakDirection, windGust float64
	partitions                          [len(partitionHeightFields)]Partition
}

func (s openStep) readCell(search *cellSearch, buffer *blockBuffer, storage *cellStorage) (Cell, error) {
	values, cellIndex, err := s.waves.readNearestRecord(search, buffer)
	if err != nil {
		return Cell{}, err
	}
	cell := Cell{
		ValidTime:     s.id.ValidTime,
		Height:        values.get(CombinedHeight),
		PeakPeriod:    values.getOptional(PeakPeriod, &storage.peakPeriod),
		PeakDirection: values.getOptional(PeakDirection, &storage.peakDirection),
		WindSpeed:     values.get(WindSpeed),
		WindDirection: values.get(WindDirection),
		WindGust:      values.getOptional(WindGust, &storage.windGust),
		Partitions:    listPartitions(values, storage),
	}
	cell.Latitude, cell.Longitude = s.waves.geometry.GetPosition(cellIndex)
	return cell, nil
}

func listPartitions(values record, storage *cellStorage) []Partition {
	partitions := storage.partitions[:0]
	for _, height := range partitionHeightFields {
		if period, direction := height+1, height+2; values.has(height) && values.has(period) && values.has(direction) {
			partitions = append(partitions, Partition{
				Height: values.get(height), Period: values.get(period), Direction: values.get(direction),
				IsWindSea: height == WindSeaHeight,
			})
		}
	}
	slices.SortStableFunc(partitions, func(a, b Partition) int { return cmp.Compare(b.Period, a.Period) })
	return partitions
}

func (s openStep) readAtmosphere(latitude, longitude float64) (Atmosphere, error) {
	values, _, err := s.weather.readNearestRecord(newCellSearch(latitude, longitude), new(blockBuffer))
	if err != nil {
		return Atmosphere{}, err
	}
	eastward, northward := values.get(EastwardWind), values.get(NorthwardWind)
	return Atmosphere{
		ValidTime:             s.id.ValidTime,
		AirTemperatureCelsius: values.get(AirTemperature),
		CloudCoverPercent:     values.get(CloudCover),
		WindSpeed:             math.Round(math.Hypot(eastward, northward)*10) / 10,
		WindDirection:         math.Mod(math.Round(math.Atan2(-eastward, -northward)/radiansPerDegree)+360, 360),
	}, nil
}
