package noaastub

import (
	"fmt"
	"math"
	"time"

	"offing/server/dev/ocean"
)

// RealGridSpacingDegrees is the spacing of NOAA's global grid.
const RealGridSpacingDegrees = 0.25

// Simulation is a Source that derives all files from the simulated ocean.
type Simulation struct {
	ocean                    *ocean.Ocean
	waveGrid, atmosphereGrid globalGrid
	stations                 []station

	// snapshot is reused, since a step's atmosphere file is requested right after its wave file.
	snapshot     *ocean.Snapshot
	snapshotTime time.Time
	// stationSamples caches the conditions at all stations, by Unix time.
	stationSamples map[int64][]stationSample
}

// NewSimulation returns a Source whose wave grid has the given spacing, which must divide 180°.
// Tests are much faster with a spacing of 2° or more.
func NewSimulation(gridSpacingDegrees float64) (*Simulation, error) {
	if gridSpacingDegrees <= 0 || math.Mod(180, gridSpacingDegrees) != 0 {
		return nil, fmt.Errorf("gridSpacingDegrees is %g, expected a divisor of 180", gridSpacingDegrees)
	}
	simulatedOcean, err := ocean.Load()
	if err != nil {
		return nil, err
	}
	stations, err := parseStations()
	if err != nil {
		return nil, err
	}
	return &Simulation{
		ocean:    simulatedOcean,
		waveGrid: globalGrid{gridSpacingDegrees},
		// The simulated weather has no detail below 0.5°.
		atmosphereGrid: globalGrid{max(gridSpacingDegrees, 0.5)},
		stations:       stations,
		stationSamples: map[int64][]stationSample{},
	}, nil
}

func (s *Simulation) getSnapshot(step modelStep) *ocean.Snapshot {
	if validTime := step.getValidTime(); !validTime.Equal(s.snapshotTime) {
		s.snapshot, s.snapshotTime = s.ocean.TakeSnapshot(validTime), validTime
	}
	return s.snapshot
}

func (s *Simulation) buildWaveFile(step modelStep) gribFile {
	snapshot := s.getSnapshot(step)
	messages := encodeMessages(s.waveGrid, waveParameters, func(lat, lon float64, values []float64) bool {
		sea, ok := snapshot.SampleSea(lat, lon)
		if !ok {
			return false
		}
		copy(values, []float64{
			sea.Wind.Length(), sea.Wind.FromDirection(), sea.Wind.East, sea.Wind.North,
			sea.Combined.Height, sea.Combined.Period, sea.Combined.Direction,
		})
		heights, periods, directions := values[7:11], values[11:15], values[15:19]
		for index, partition := range [...]ocean.Partition{sea.WindSea, sea.Swells[0], sea.Swells[1], sea.Swells[2]} {
			if partition.Height == 0 {
				partition = ocean.Partition{Height: math.NaN(), Period: math.NaN(), Direction: math.NaN()}
			}
			heights[index], periods[index], directions[index] = partition.Height, partition.Period, partition.Direction
		}
		return true
	})
	return assembleGRIBFile(step, waveParameters, messages)
}

func (s *Simulation) buildAtmosphereFile(step modelStep) gribFile {
	const zeroCelsiusInKelvin = 273.15
	snapshot := s.getSnapshot(step)
	messages := encodeMessages(s.atmosphereGrid, atmosphereParameters, func(lat, lon float64, values []float64) bool {
		air := snapshot.SampleAir(lat, lon)
		copy(values, []float64{
			air.GustSpeed, air.TemperatureCelsius + zeroCelsiusInKelvin, air.Wind.East, air.Wind.North, air.CloudCoverPercent,
		})
		return true
	})
	return assembleGRIBFile(step, atmosphereParameters, messages)
}
