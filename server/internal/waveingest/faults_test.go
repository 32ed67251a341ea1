package waveingest

import (
	"context"
	"encoding/binary"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/grib/gribtest"
	"offing/server/internal/nomads"
	"offing/server/internal/wavemodel"
)

const testStallTimeout = 50 * time.Millisecond

func listFileNames(t *testing.T, directory string) []string {
	t.Helper()
	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	var names []string
	for _, entry := range entries {
		names = append(names, entry.Name())
	}
	return names
}

func serveStall(_ http.ResponseWriter, request modelRequest) { <-request.Context().Done() }

func serveWithBytesAt(offset int, replacement ...byte) responder {
	return serveEdited(func(messages [][]byte) [][]byte {
		for _, message := range messages {
			copy(message[offset:], replacement)
		}
		return messages
	})
}

var downloadFaults = map[string]responder{
	"404":                  serveStatus(http.StatusNotFound),
	"403":                  serveStatus(http.StatusForbidden),
	"500":                  serveStatus(http.StatusInternalServerError),
	"302 without Location": serveStatus(http.StatusFound),
	"HTML with status 200": serveBody("<!DOCTYPE html><title>Over Rate Limit</title>"),
	"empty file":           serveBody(""),
	"garbage":              serveBody("GRIB\x00\x00\x0a\x02 and then anything at all"),
	"stall":                serveStall,
	"dropped connection": func(writer http.ResponseWriter, request modelRequest) {
		writer.Header().Set("Content-Length", strconv.Itoa(len(gribtest.Waves)))
		_, _ = writer.Write(request.messages[0])
	},
	"every byte shifted":         serveEdited(func(messages [][]byte) [][]byte { return slices.Insert(messages, 0, []byte{0}) }),
	"truncated within a message": serveEdited(func(messages [][]byte) [][]byte { return [][]byte{messages[0][:150]} }),
	"another day":                serveWithBytesAt(gribtest.ReferenceTimeOffset+3, 1),
	"another forecast hour":      serveWithBytesAt(gribtest.ForecastHourOffset+3, 99),
	"regional grid":              serveWithBytesAt(gribtest.FirstLatitudeOffset, binary.BigEndian.AppendUint32(nil, 50_000_000)...),
}

func TestFaultsLeaveTheLastGoodStepInPlace(t *testing.T) {
	for name, fault := range downloadFaults {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			h := newHarness(t)
			h.requirePass()
			h.now = getHour(6)
			expected := h.readCurrentCell()
			h.setFault(isAnyRequest, fault)
			h.options.NOMADS.StallTimeout = testStallTimeout

			require.Error(t, h.runPass(t.Context()))

			assert.Equal(t, newStep(0, 6), h.getCurrentStep().StepID)
			assert.Equal(t, expected, h.readCurrentCell())
		})
	}
}

func TestAtmosphereFaultsNeverBlockWaves(t *testing.T) {
	for name, fault := range downloadFaults {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			h := newHarness(t)
			h.setFault(isAtmosphereRequest, fault)
			// The wave downloads must meet this timeout, on a loaded machine too.
			h.options.NOMADS.StallTimeout = 2 * time.Second

			h.requirePass()

			assert.Len(t, h.getCurrentStep().AvailableTimes, 3)
			assert.Nil(t, h.readCurrentCell().WindGust)
		})
	}
}

func TestFileThatEndsBetweenMessagesIsRejected(t *testing.T) {
	h := newHarness(t)
	h.setFault(isAnyRequest, serveEdited(func(messages [][]byte) [][]byte { return messages[:len(messages)-1] }))

	require.ErrorContains(t, h.runPass(t.Context()), "no message {SWDIR 3 in sequence}")
}

func TestMissingGustIsAddedWithoutDownloadingWavesAgain(t *testing.T) {
	h := newHarness(t)
	h.setFault(isAtmosphereRequest, serveStatus(http.StatusNotFound))
	h.requirePass()
	h.setFault(nil, nil)
	h.takeWaveRequests()

	h.requirePass()

	assert.Equal(t, new(9.5), h.readCurrentCell().WindGust)
	assert.Empty(t, h.takeWaveRequests())
}

func TestThrottlingEndsThePass(t *testing.T) {
	h := newHarness(t)
	h.setFault(isAnyRequest, serveStatus(http.StatusFound))

	require.ErrorIs(t, h.runPass(t.Context()), nomads.ErrThrottled)

	assert.Len(t, h.takeWaveRequests(), 1)
}

func TestLastStepSurvivesALongOutage(t *testing.T) {
	h := newHarness(t)
	h.requirePass()
	h.setFault(isAnyRequest, serveStatus(http.StatusNotFound))

	for _, hour := range []int{100, 200} {
		h.now = getHour(hour)
		require.ErrorContains(t, h.runPass(t.Context()), "3 of 3 model steps are in no recent cycle")
	}

	assert.Equal(t, getHour(6), h.readCurrentCell().ValidTime)
}

func TestInterruptedPassResumes(t *testing.T) {
	h := newHarness(t)
	ctx, cancel := context.WithCancel(t.Context())
	h.setFault(func(request modelRequest) bool { return request.step == newStep(0, 5) }, func(http.ResponseWriter, modelRequest) { cancel() })
	require.ErrorIs(t, h.runPass(ctx), context.Canceled)
	h.setFault(nil, nil)
	h.takeWaveRequests()

	h.requirePass()

	assert.Equal(t, []wavemodel.StepID{newStep(0, 5), newStep(0, 6)}, h.takeWaveRequests())
}

func TestCorruptFileIsIngestedAgain(t *testing.T) {
	for _, name := range []string{"waves.layer", "weather.layer", "height.png", "wind.png"} {
		t.Run(name, func(t *testing.T) {
			h := newHarness(t)
			h.requirePass()
			path := filepath.Join(h.store.GetStepPath(newStep(0, 4)), name)
			expected, err := os.ReadFile(path)
			require.NoError(t, err)
			damaged := slices.Clone(expected)
			damaged[len(damaged)-6] ^= 1
			require.NoError(t, os.WriteFile(path, damaged, 0o644))

			h.requirePass()

			actual, err := os.ReadFile(path)
			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
}

func TestPassDoesNothingWhileAnotherWorkerHoldsTheStore(t *testing.T) {
	h := newHarness(t)
	writer, err := wavemodel.OpenWriter(h.store.Directory)
	require.NoError(t, err)
	defer writer.Close()

	h.requirePass()

	assert.Empty(t, h.takeWaveRequests())
}

func TestDamagedFileIsDownloadedAtDoublingIntervals(t *testing.T) {
	h := newHarness(t)
	damagedStep, startTime := newStep(0, 6), h.now
	h.setFault(func(request modelRequest) bool { return request.step == damagedStep }, serveBody(""))
	ingester, err := New(h.options)
	require.NoError(t, err)

	var actualMinutes []int
	for minute := 0; minute <= 45; minute += 5 {
		h.now = startTime.Add(time.Duration(minute) * time.Minute)
		require.ErrorContains(t, ingester.Run(t.Context()), "the GRIB2 file is empty")
		if slices.Contains(h.takeWaveRequests(), damagedStep) {
			actualMinutes = append(actualMinutes, minute)
		}
	}

	assert.Equal(t, []int{0, 5, 10, 20, 40}, actualMinutes)
}
