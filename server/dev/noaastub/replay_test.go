package noaastub

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/ndbc"
)

func newTestReplay(t *testing.T) (replay *Replay, fixturesDirectory string) {
	t.Helper()
	fixturesDirectory = os.Getenv("NOAA_FIXTURES_DIRECTORY")
	if fixturesDirectory == "" {
		t.Skip("NOAA_FIXTURES_DIRECTORY is not set")
	}
	replay, err := NewReplay(os.DirFS(fixturesDirectory), testNow)
	require.NoError(t, err)
	return replay, fixturesDirectory
}

// This also shows that waveParameters describes NOAA's own file.
func TestReplayedWaveFileIsRestamped(t *testing.T) {
	replay, _ := newTestReplay(t)
	requireWaveHeaders(t, replay)
}

func TestReplayedAtmosphereIndexLocatesEachMessage(t *testing.T) {
	replay, _ := newTestReplay(t)
	requireAtmosphereRanges(t, replay, atmosphereFixtureParameters)
}

func TestReplayedStationEndsWithItsCapturedRow(t *testing.T) {
	replay, fixturesDirectory := newTestReplay(t)
	for stationID, fileName := range map[string]string{"46026": "46026.txt", "22101": "22101.drift"} {
		content, err := os.ReadFile(filepath.Join(fixturesDirectory, "ndbc", "data", "realtime2", fileName))
		require.NoError(t, err)
		captured, err := ndbc.ParseStationFile(content)
		require.NoError(t, err)

		newest := fetchHistory(t, replay, testNow, stationID, ndbc.WeatherSeries)[0]

		assert.Equal(t, captured.Rows[0].Weather, newest.Weather)
		assert.WithinRange(t, newest.Time, testNow.Add(-10*time.Minute), testNow)
	}
}

func TestReplayedStationContinuesPastItsCapture(t *testing.T) {
	replay, _ := newTestReplay(t)
	later := testNow.Add(30 * time.Hour)

	newest := fetchHistory(t, replay, later, "46026", ndbc.WeatherSeries)[0]

	assert.WithinRange(t, newest.Time, later.Add(-time.Hour), later)
}

func TestReplayedLatestObservationsKeepEveryStation(t *testing.T) {
	replay, _ := newTestReplay(t)

	rows, err := newNDBCClient(t, replay, testNow).FetchLatestRows(t.Context())

	require.NoError(t, err)
	require.Len(t, rows, 837)
	for _, row := range rows {
		require.WithinRange(t, row.Time, testNow.Add(-time.Hour), testNow, row.StationID)
	}
}

func TestMissingFixtureIsNamed(t *testing.T) {
	_, err := NewReplay(os.DirFS(t.TempDir()), testNow)
	assert.ErrorContains(t, err, waveFixturePath)
}
