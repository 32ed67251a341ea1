package noaastub

import (
	"encoding/binary"
	"fmt"
	"os"
	"path/filepath"
	"time"
)

const (
	waveFixtureName       = "gfswave.20260221.t00z.global.0p25.f000.grib2"
	atmosphereFixtureName = "gfs.20221107.t00z.pgrb2.1p00.f024.TMP-UGRD-VGRD-TCDC.grib2"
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

// NewReplay reads the captures in fixturesDirectory, and moves each station's newest row to the hour before startTime.
func NewReplay(fixturesDirectory string, startTime time.Time) (*Replay, error) {
	var replay Replay
	var err error
	waveDirectory := filepath.Join(fixturesDirectory, "wave")
	if replay.waveMessages, err = readMessages(filepath.Join(waveDirectory, waveFixtureName), len(waveParameters)); err != nil {
		return nil, err
	}
	replay.atmosphereMessages, err = readMessages(filepath.Join(waveDirectory, atmosphereFixtureName), len(atmosphereFixtureParameters))
	if err != nil {
		return nil, err
	}
	if err := replay.readBuoyFiles(filepath.Join(fixturesDirectory, "ndbc"), startTime); err != nil {
		return nil, err
	}
	return &replay, nil
}

// readMessages returns the first messageCount messages of a GRIB2 file.
func readMessages(path string, messageCount int) ([]gribMessage, error) {
	content, err := os.ReadFile(path)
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
