// Package gribtest provides GRIB2 files for tests. The rules files in testdata list the values of the small ones.
package gribtest

import (
	"bytes"
	_ "embed"
	"encoding/binary"
	"io/fs"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// GlobalFixture is a real GFS-Wave step: forecast hour 0 of the cycle 2026-02-21 00Z.
const GlobalFixture = "gfswave.20260221.t00z.global.0p25.f000.grib2"

// Zero-based offsets in a message with a regular grid and product template 4.0.
const (
	LengthOffset        = 8
	ReferenceTimeOffset = 28
	FirstLatitudeOffset = 83
	ScanningModeOffset  = 108
	ForecastHourOffset  = 127
)

var (
	// Waves is a small wave step for forecast hour 0 of the cycle 2027-01-10 00Z.
	//go:embed testdata/waves.grb2
	Waves []byte

	// Atmosphere is a small atmosphere step for the same hour, holding AtmosphereVariables.
	//go:embed testdata/atmosphere.grb2
	Atmosphere []byte

	// AtmosphereVariables names the messages of Atmosphere as an index does.
	AtmosphereVariables = []string{
		"GUST:surface", "TMP:2 mb", "TMP:2 m above ground",
		"UGRD:10 m above ground", "VGRD:10 m above ground", "TCDC:entire atmosphere",
	}
)

// CopyMessages returns a copy of each message of a well-formed file.
func CopyMessages(content []byte) [][]byte {
	var messages [][]byte
	for len(content) > 0 {
		length := binary.BigEndian.Uint64(content[LengthOffset:])
		messages, content = append(messages, bytes.Clone(content[:length])), content[length:]
	}
	return messages
}

// Restamp returns the messages of a file as those of another cycle and forecast hour.
func Restamp(content []byte, cycleTime time.Time, forecastHour int) [][]byte {
	messages := CopyMessages(content)
	for _, message := range messages {
		binary.BigEndian.PutUint16(message[ReferenceTimeOffset:], uint16(cycleTime.Year()))
		copy(message[ReferenceTimeOffset+2:], []byte{byte(cycleTime.Month()), byte(cycleTime.Day()), byte(cycleTime.Hour())})
		binary.BigEndian.PutUint32(message[ForecastHourOffset:], uint32(forecastHour))
	}
	return messages
}

// ReadFixture reads one of NOAA's real files, and skips the test unless NOAA_FIXTURES_DIRECTORY is set.
func ReadFixture(tb testing.TB, name string) []byte {
	tb.Helper()
	directory := os.Getenv("NOAA_FIXTURES_DIRECTORY")
	if directory == "" {
		tb.Skip("NOAA_FIXTURES_DIRECTORY is not set")
	}
	content, err := fs.ReadFile(os.DirFS(directory), "wave/"+name)
	require.NoError(tb, err)
	return content
}
