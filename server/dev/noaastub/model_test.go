package noaastub

import (
	"math"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/dev/ocean"
	"offing/server/internal/grib"
	"offing/server/internal/nomads"
)

const testGridSpacingDegrees = 5

var (
	testCycleTime = time.Date(2027, time.January, 10, 6, 0, 0, 0, time.UTC)
	testNow       = testCycleTime.Add(5*time.Hour + 3*time.Minute)
	testFile      = nomads.File{CycleTime: testCycleTime, ForecastHour: 7}
)

// The tests share one simulation, whose cache of station samples is slow to fill.
var loadTestSimulation = sync.OnceValues(func() (*Simulation, error) { return NewSimulation(testGridSpacingDegrees) })

func getTestSimulation(t *testing.T) *Simulation {
	t.Helper()
	simulation, err := loadTestSimulation()
	require.NoError(t, err)
	return simulation
}

func startStub(t *testing.T, source Source, now time.Time) (baseURL string) {
	t.Helper()
	server := httptest.NewServer(NewHandler(source, func() time.Time { return now }))
	t.Cleanup(server.Close)
	return server.URL
}

func newNOMADSClient(t *testing.T, source Source, now time.Time) *nomads.Client {
	t.Helper()
	client, err := nomads.NewClient(nomads.Options{BaseURL: startStub(t, source, now), RequestInterval: time.Nanosecond})
	require.NoError(t, err)
	return client
}

func fetchWaveMessages(t *testing.T, source Source) []grib.Message {
	t.Helper()
	content, err := newNOMADSClient(t, source, testNow).FetchWaveFile(t.Context(), testFile)
	require.NoError(t, err)
	messages, err := grib.SplitMessages(content)
	require.NoError(t, err)
	return messages
}

// requireHeader checks that ecCodes reads message as expected, stamped with testFile.
func requireHeader(t *testing.T, expected parameter, message grib.Message) {
	t.Helper()
	actual, err := message.ReadHeader()
	require.NoError(t, err)
	require.Equal(t, grib.Header{
		Parameter:       grib.Parameter{Discipline: int(expected.discipline), Category: int(expected.category), Number: int(expected.number)},
		IsInstantaneous: true,
		LevelType:       int(expected.surfaceType),
		Level:           int(expected.level),
		ReferenceTime:   testFile.CycleTime,
		ForecastHour:    testFile.ForecastHour,
		Grid:            actual.Grid,
	}, actual, expected.name)
}

func requireWaveHeaders(t *testing.T, source Source) {
	t.Helper()
	messages := fetchWaveMessages(t, source)
	require.Len(t, messages, 19)
	for index, message := range messages {
		requireHeader(t, waveParameters[index], message)
	}
}

func requireAtmosphereRanges(t *testing.T, source Source, parameters []parameter) {
	t.Helper()
	client := newNOMADSClient(t, source, testNow)
	index, err := client.FetchAtmosphereIndex(t.Context(), testFile)
	require.NoError(t, err)
	for _, expected := range parameters {
		byteRange, err := index.FindRange(nomads.Variable{Name: expected.name, Level: expected.levelName}, testFile.CycleTime, testFile.ForecastHour)
		require.NoError(t, err)
		content, err := client.FetchAtmosphereRange(t.Context(), testFile, byteRange)
		require.NoError(t, err)
		messages, err := grib.SplitMessages(content)
		require.NoError(t, err)
		require.Len(t, messages, 1)
		requireHeader(t, expected, messages[0])
	}
}

func TestSimulatedWaveFileHasAllMessages(t *testing.T) {
	requireWaveHeaders(t, getTestSimulation(t))
}

func TestSimulatedAtmosphereIndexLocatesEachMessage(t *testing.T) {
	requireAtmosphereRanges(t, getTestSimulation(t), atmosphereParameters)
}

func TestDecodedHeightsEqualTheSimulatedOnes(t *testing.T) {
	const heightMessageIndex, columnCount, rowCount = 4, 72, 37
	actual := make([]float64, columnCount*rowCount)
	require.NoError(t, fetchWaveMessages(t, getTestSimulation(t))[heightMessageIndex].DecodeValues(actual))

	simulatedOcean, err := ocean.Load()
	require.NoError(t, err)
	snapshot := simulatedOcean.TakeSnapshot(testCycleTime.Add(7 * time.Hour))
	for point, height := range actual {
		expected, isWater := snapshot.SampleSea(90-float64(point/columnCount*testGridSpacingDegrees), float64(point%columnCount*testGridSpacingDegrees))
		if isWater {
			require.InDelta(t, expected.Combined.Height, height, 0.0051, "point %d", point)
		} else {
			require.True(t, math.IsNaN(height), "point %d is %g, expected masked", point, height)
		}
	}
}

func TestStepsFollowThePublicationSchedule(t *testing.T) {
	for name, test := range map[string]struct {
		cycleAge     time.Duration
		forecastHour int
		expected     error
	}{
		"first step before the run ends": {3 * time.Hour, 0, nomads.ErrNotPublished},
		"early step during publication":  {3*time.Hour + 40*time.Minute, 4, nil},
		"late step during publication":   {3*time.Hour + 40*time.Minute, 120, nomads.ErrNotPublished},
		"3-hourly step":                  {6 * time.Hour, 123, nil},
		"hour between 3-hourly steps":    {6 * time.Hour, 122, nomads.ErrNotPublished},
		"step past the retention":        {11 * 24 * time.Hour, 0, nomads.ErrNotPublished},
	} {
		t.Run(name, func(t *testing.T) {
			client := newNOMADSClient(t, getTestSimulation(t), testCycleTime.Add(test.cycleAge))
			_, err := client.FetchWaveFile(t.Context(), nomads.File{CycleTime: testCycleTime, ForecastHour: test.forecastHour})
			assert.ErrorIs(t, err, test.expected)
		})
	}
}

func TestGridSpacingMustDivideTheGlobe(t *testing.T) {
	_, err := NewSimulation(7)
	assert.ErrorContains(t, err, "gridSpacingDegrees is 7")
}
