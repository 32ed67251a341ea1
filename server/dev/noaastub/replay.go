package noaastub

import (
	"encoding/binary"
	"fmt"
	"io/fs"
	"time"
)

const (
	waveFixturePath       = "wave/gfswave.20260221.t00z.global.0p25.f000.grib2"
	atmosphereFixturePath = "wave/gfs.20221107.t00z.pgrb2.1p00.f024.TMP-UGRD-VGRD-TCDC.grib2"
)

// atmosphereFixtureParameters are the fixture's first messages. It has no gusts.
var atmosphereFixtureParameters = atmosphereParameters[1:]

// Replay is a Source that serves captured NOAA files with new time stamps. Every model step has the
// same values.
type Replay struct {
	waveMessages, atmosphereMessages []gribMessage
	stationList                      []byte
	latestRows                       []capturedLatestRow
	// stationFiles is keyed by file name, such as 46026.txt.
	stationFiles map[string]*capturedFile
}

// NewReplay reads the captures in fixtures, and moves each station's newest row to just before startTime.
func NewReplay(fixtures fs.FS, startTime time.Time) (*Replay, error) {
	var replay Replay
	var err error
	if replay.waveMessages, err = readMessages(fixtures, waveFixturePath, len(waveParameters)); err != nil {
		return nil, err
	}
	if replay.atmosphereMessages, err = readMessages(fixtures, atmosphereFixturePath, len(atmosphereFixtureParameters)); err != nil {
		return nil, err
	}
	if err := replay.readBuoyFiles(fixtures, startTime); err != nil {
		return nil, err
	}
	return &replay, nil
}

// readMessages returns the first messageCount messages of a GRIB2 file.
func readMessages(fixtures fs.FS, path string, messageCount int) ([]gribMessage, error) {
	content, err := fs.ReadFile(fixtures, path)
	if err != nil {
		return nil, err
	}
	messages := make([]gribMessage, messageCount)
	for index := range messages {
		if len(content) < forecastHourOffset || binary.BigEndian.Uint64(content[totalLengthOffset:]) > uint64(len(content)) {
			return nil, fmt.Errorf("%s has %d complete messages, expected %d", path, index, messageCount)
		}
		length := binary.BigEndian.Uint64(content[totalLengthOffset:])
		messages[index], content = content[:length], content[length:]
	}
	return messages, nil
}

func (r *Replay) buildWaveFile(step modelStep) gribFile {
	return assembleGRIBFile(step, waveParameters, r.waveMessages)
}

func (r *Replay) buildAtmosphereFile(step modelStep) gribFile {
	return assembleGRIBFile(step, atmosphereFixtureParameters, r.atmosphereMessages)
}
