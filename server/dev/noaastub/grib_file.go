package noaastub

import (
	"encoding/binary"
	"fmt"
	"slices"
)

// gribFile is a GRIB2 file with its .idx listing.
type gribFile struct{ content, index []byte }

// gribMessage is one complete GRIB2 message.
type gribMessage []byte

// parameter identifies the content of a message, and names it as an index does.
type parameter struct {
	name, levelName              string
	discipline, category, number byte
	surfaceType, level           byte
}

func newSurfaceParameter(name string, discipline, category, number byte) parameter {
	return parameter{name, "surface", discipline, category, number, 1, 1}
}

func newSwellParameter(name string, number, sequence byte) parameter {
	return parameter{name, fmt.Sprintf("%d in sequence", sequence), 10, 0, number, 241, sequence}
}

// waveParameters are the messages of a GFS-Wave step, in file order.
var waveParameters = []parameter{
	newSurfaceParameter("WIND", 0, 2, 1), newSurfaceParameter("WDIR", 0, 2, 0),
	newSurfaceParameter("UGRD", 0, 2, 2), newSurfaceParameter("VGRD", 0, 2, 3),
	newSurfaceParameter("HTSGW", 10, 0, 3), newSurfaceParameter("PERPW", 10, 0, 11), newSurfaceParameter("DIRPW", 10, 0, 10),
	newSurfaceParameter("WVHGT", 10, 0, 5),
	newSwellParameter("SWELL", 8, 1), newSwellParameter("SWELL", 8, 2), newSwellParameter("SWELL", 8, 3),
	newSurfaceParameter("WVPER", 10, 0, 6),
	newSwellParameter("SWPER", 9, 1), newSwellParameter("SWPER", 9, 2), newSwellParameter("SWPER", 9, 3),
	newSurfaceParameter("WVDIR", 10, 0, 4),
	newSwellParameter("SWDIR", 7, 1), newSwellParameter("SWDIR", 7, 2), newSwellParameter("SWDIR", 7, 3),
}

// atmosphereParameters are the messages of a GFS atmosphere step that the worker reads, in file order.
var atmosphereParameters = []parameter{
	{"GUST", "surface", 0, 2, 22, 1, 0},
	{"TMP", "2 m above ground", 0, 0, 0, 103, 2},
	{"UGRD", "10 m above ground", 0, 2, 2, 103, 10},
	{"VGRD", "10 m above ground", 0, 2, 3, 103, 10},
	{"TCDC", "entire atmosphere", 0, 6, 1, 10, 0},
}

// Zero-based offsets in a message on a latitude-longitude grid with product template 4.0.
const (
	totalLengthOffset  = 8
	cycleTimeOffset    = 28
	forecastHourOffset = 127
)

// assembleGRIBFile concatenates messages, which hold parameters in the same order, and stamps the copies with step.
func assembleGRIBFile(step modelStep, parameters []parameter, messages []gribMessage) gribFile {
	stepName := fmt.Sprintf("%d hour fcst", step.forecastHour)
	if step.forecastHour == 0 {
		stepName = "anl"
	}
	file := gribFile{content: slices.Concat(messages...)}
	offset := 0
	for index, message := range messages {
		stampMessage(file.content[offset:], step)
		file.index = fmt.Appendf(file.index, "%d:%d:d=%s:%s:%s:%s:\n",
			index+1, offset, step.cycleTime.Format("2006010215"), parameters[index].name, parameters[index].levelName, stepName)
		offset += len(message)
	}
	return file
}

func stampMessage(message gribMessage, step modelStep) {
	cycle := step.cycleTime
	binary.BigEndian.PutUint16(message[cycleTimeOffset:], uint16(cycle.Year()))
	copy(message[cycleTimeOffset+2:], []byte{byte(cycle.Month()), byte(cycle.Day()), byte(cycle.Hour())})
	binary.BigEndian.PutUint32(message[forecastHourOffset:], uint32(step.forecastHour))
}
