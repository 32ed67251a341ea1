package devserver

import (
	"io"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	advanceElevenMinutes   = `{"seconds": 660}`
	advanceTwentyFiveHours = `{"seconds": 90000}`
	// stepTolerance allows for the hour turning during a test.
	stepTolerance = 35 * time.Minute
)

// The cases share one server, as the end-to-end tests do.
func TestRunningServer(t *testing.T) {
	t.Parallel()
	shared := startServer(t, newEnvironment(t))

	t.Run("starts with the simulated ocean of the current hour", func(t *testing.T) {
		grid := shared.reset(t).getGrid()

		assert.Equal(t, "Simulated ocean", grid.ModelName)
		assert.True(t, grid.IsSimulated)
		assert.WithinDuration(t, time.Now(), grid.ValidTime, stepTolerance)
	})

	t.Run("starts with three days of model estimates", func(t *testing.T) {
		assert.GreaterOrEqual(t, len(shared.reset(t).getBuoyHistory("46059").ModelEstimates), 72)
	})

	t.Run("advance adds a buoy observation", func(t *testing.T) {
		server := shared.reset(t)
		before := server.getNewestObservationTime()

		server.postControl("clock/advance", advanceElevenMinutes)

		assert.True(t, server.getNewestObservationTime().After(before))
	})

	t.Run("advance publishes the new hour and expires the reports", func(t *testing.T) {
		server := shared.reset(t)

		server.postControl("clock/advance", advanceTwentyFiveHours)

		assert.WithinDuration(t, time.Now().Add(25*time.Hour), server.getGrid().ValidTime, stepTolerance)
		assert.Empty(t, server.listReports())
	})

	t.Run("reset undoes an advance", func(t *testing.T) {
		server := shared.reset(t)
		server.postControl("clock/advance", advanceTwentyFiveHours)

		server.postControl("reset", "")

		requireStartState(t, server)
	})

	t.Run("reset deletes posted reports and lifts the device limit", func(t *testing.T) {
		server := shared.reset(t)
		require.Equal(t, http.StatusCreated, server.postReport())

		server.postControl("reset", "")

		assert.Len(t, server.listReports(), len(sampleReports))
		assert.Equal(t, http.StatusCreated, server.postReport())
	})
}

// The cases share one database, because importing the shoreline takes most of a first start.
func TestRestart(t *testing.T) {
	t.Parallel()
	environment := newEnvironment(t)

	t.Run("undoes an advance", func(t *testing.T) {
		server := startServer(t, environment)
		server.postControl("clock/advance", advanceTwentyFiveHours)
		require.Equal(t, http.StatusCreated, server.postReport())
		server.stop()

		requireStartState(t, startServer(t, environment))
	})

	t.Run("keeps posted reports and does not duplicate the samples", func(t *testing.T) {
		server := startServer(t, environment)
		server.postControl("reset", "")
		require.Equal(t, http.StatusCreated, server.postReport())
		server.stop()

		assert.Len(t, startServer(t, environment).listReports(), len(sampleReports)+1)
	})

	t.Run("in replay mode keeps no simulated data", func(t *testing.T) {
		fixturesDirectory := os.Getenv("NOAA_FIXTURES_DIRECTORY")
		if fixturesDirectory == "" {
			t.Skip("NOAA_FIXTURES_DIRECTORY is not set")
		}
		simulation := startServer(t, environment)
		simulatedHeightURL := simulation.getGrid().HeightURL
		simulation.stop()

		server := startServer(t, append([]string{"NOAA_FIXTURES_DIRECTORY=" + fixturesDirectory}, environment...))

		grid := server.getGrid()
		assert.Equal(t, "Replayed NOAA data", grid.ModelName)
		assert.NotEqual(t, simulatedHeightURL, grid.HeightURL)
		assert.Equal(t, http.StatusOK, server.Get(grid.HeightURL).Status)
		assert.Equal(t, 1440, grid.HeightTexture.ColumnCount)
		assert.LessOrEqual(t, len(server.getBuoyHistory("46059").Observations), 1)
	})
}

func requireStartState(t *testing.T, server runningServer) {
	t.Helper()
	availableTimes := server.getGrid().AvailableTimes
	require.WithinDuration(t, time.Now(), availableTimes[len(availableTimes)-1], 2*time.Hour)
	require.WithinRange(t, server.getNewestObservationTime(), time.Now().Add(-time.Hour), time.Now())
	require.Len(t, server.listReports(), len(sampleReports))
}

func TestUnreachableDatabaseGivesOneLine(t *testing.T) {
	databaseAddress := findFreeAddress(t)
	environment := []string{"DATABASE_URL=postgres://" + databaseAddress + "/offing", "HTTP_LISTEN_ADDRESS=127.0.0.1:0"}

	err := Run(t.Context(), Options{Environment: environment, Output: io.Discard})

	assert.EqualError(t, err, "PostgreSQL is not reachable at "+databaseAddress+": install and start it, or set DATABASE_URL")
}
