package waveingest

import (
	"fmt"

	"offing/server/internal/grib"
	"offing/server/internal/nomads"
	"offing/server/internal/wavemodel"
)

// Level types of GRIB2 code table 4.5.
const (
	surfaceLevel          = 1
	entireAtmosphereLevel = 10
	heightAboveGround     = 103
	orderedSequence       = 241
)

const kelvinToCelsius = -273.15

// fieldSource says which GRIB2 message holds a field. Message numbers are not used: they change with GFS v17.
type fieldSource struct {
	variable  nomads.Variable
	parameter grib.Parameter
	levelType int
	// level is 0 where the level type has a single level, which wave files number 1 and atmosphere files 0.
	level int
	// unitOffset is added to each value.
	unitOffset float64
}

func (s fieldSource) matches(header grib.Header) bool {
	return header.IsInstantaneous && header.Parameter == s.parameter && header.LevelType == s.levelType &&
		(s.level == 0 || header.Level == s.level)
}

func newWaveSource(name string, number int) fieldSource {
	return fieldSource{
		variable: nomads.Variable{Name: name, Level: "surface"}, levelType: surfaceLevel,
		parameter: grib.Parameter{Discipline: 10, Number: number},
	}
}

func newSwellSource(name string, number, partition int) fieldSource {
	source := newWaveSource(name, number)
	source.variable.Level, source.levelType, source.level = fmt.Sprintf("%d in sequence", partition), orderedSequence, partition
	return source
}

func newAirSource(name, levelName string, category, number, levelType, level int) fieldSource {
	return fieldSource{
		variable: nomads.Variable{Name: name, Level: levelName}, levelType: levelType, level: level,
		parameter: grib.Parameter{Category: category, Number: number},
	}
}

func (s fieldSource) withUnitOffset(unitOffset float64) fieldSource {
	s.unitOffset = unitOffset
	return s
}

// The wave file's UGRD and VGRD follow from WIND and WDIR, so they are not decoded. The reverse would lose
// the direction of light winds to rounding.
var fieldSources = map[wavemodel.Field]fieldSource{
	wavemodel.WindSpeed:        newAirSource("WIND", "surface", 2, 1, surfaceLevel, 0),
	wavemodel.WindDirection:    newAirSource("WDIR", "surface", 2, 0, surfaceLevel, 0),
	wavemodel.CombinedHeight:   newWaveSource("HTSGW", 3),
	wavemodel.PeakPeriod:       newWaveSource("PERPW", 11),
	wavemodel.PeakDirection:    newWaveSource("DIRPW", 10),
	wavemodel.WindSeaHeight:    newWaveSource("WVHGT", 5),
	wavemodel.WindSeaPeriod:    newWaveSource("WVPER", 6),
	wavemodel.WindSeaDirection: newWaveSource("WVDIR", 4),
	wavemodel.Swell1Height:     newSwellSource("SWELL", 8, 1),
	wavemodel.Swell1Period:     newSwellSource("SWPER", 9, 1),
	wavemodel.Swell1Direction:  newSwellSource("SWDIR", 7, 1),
	wavemodel.Swell2Height:     newSwellSource("SWELL", 8, 2),
	wavemodel.Swell2Period:     newSwellSource("SWPER", 9, 2),
	wavemodel.Swell2Direction:  newSwellSource("SWDIR", 7, 2),
	wavemodel.Swell3Height:     newSwellSource("SWELL", 8, 3),
	wavemodel.Swell3Period:     newSwellSource("SWPER", 9, 3),
	wavemodel.Swell3Direction:  newSwellSource("SWDIR", 7, 3),

	wavemodel.WindGust:       newAirSource("GUST", "surface", 2, 22, surfaceLevel, 0),
	wavemodel.AirTemperature: newAirSource("TMP", "2 m above ground", 0, 0, heightAboveGround, 2).withUnitOffset(kelvinToCelsius),
	wavemodel.CloudCover:     newAirSource("TCDC", "entire atmosphere", 6, 1, entireAtmosphereLevel, 0),
	wavemodel.EastwardWind:   newAirSource("UGRD", "10 m above ground", 2, 2, heightAboveGround, 10),
	wavemodel.NorthwardWind:  newAirSource("VGRD", "10 m above ground", 2, 3, heightAboveGround, 10),
}
