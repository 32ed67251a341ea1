package buoy

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"offing/server/internal/ndbc"
)

// completeRowCount is 72 hours of 10-minute rows, with both ends.
const completeRowCount = 72*6 + 1

func newMockBuoys(count int) (stations []mockStation) {
	for index := range count {
		stations = append(stations, newMockBuoy(fmt.Sprintf("B%d", index)))
	}
	return stations
}

func TestFirstPollBackfillsHistoryAndSplits(t *testing.T) {
	fixture := newPollerFixture(t, newMockBuoy("B1"))

	fixture.pollAfter(0)

	assert.Len(t, fixture.getHistory("B1").Observations, completeRowCount)
	actual := fixture.getOnlyBuoy()
	assert.Equal(t, "Outer Bank", actual.Name)
	assert.Equal(t, addMinutes(-10), actual.Latest.Time)
	assert.Equal(t, new(1.8), actual.Latest.SwellHeight)
}

func TestFirstPollDiscoversWaveStationsWhoseNewestRowHasNoWaves(t *testing.T) {
	for name, station := range map[string]mockStation{
		"a pier":                        {id: "B1", stationType: "fixed", extensions: []string{"txt"}},
		"an unlisted station":           {id: "B1", isUnlisted: true, extensions: []string{"txt"}},
		"a drift station":               {id: "B1", stationType: "buoy", extensions: []string{"drift"}},
		"a buoy with waves 9 hours old": {id: "B1", stationType: "buoy", extensions: []string{"txt"}, lastWaveTime: addMinutes(-540)},
		"a buoy silent for 9 hours":     {id: "B1", stationType: "buoy", extensions: []string{"txt"}, lastRowTime: addMinutes(-540)},
	} {
		t.Run(name, func(t *testing.T) {
			fixture := newPollerFixture(t, station)

			fixture.pollAfter(0)

			assert.Equal(t, "B1", fixture.getOnlyBuoy().ID)
			assert.Greater(t, len(fixture.getHistory("B1").Observations), 60*6)
		})
	}
}

func TestPollBackfillsAStationThatAppearsLater(t *testing.T) {
	fixture := newPollerFixture(t)
	fixture.pollAfter(0)
	fixture.mock.stations = []mockStation{newMockBuoy("B1")}

	fixture.pollAfter(10 * time.Minute)

	assert.Len(t, fixture.getHistory("B1").Observations, completeRowCount)
}

func TestPollFallsBackToTheRealtimeFilesForHistory(t *testing.T) {
	for _, status := range []int{http.StatusNotFound, http.StatusForbidden} {
		t.Run(http.StatusText(status), func(t *testing.T) {
			fixture := newPollerFixture(t, newMockBuoy("B1"))
			fixture.mock.overrides["/5day2/"] = respondWith(status, "")

			fixture.pollAfter(0)

			assert.Len(t, fixture.getHistory("B1").Observations, completeRowCount)
		})
	}
}

func TestPollTakesThePositionFromTheLatestRow(t *testing.T) {
	fixture := newPollerFixture(t, newMockBuoy("B1"))

	fixture.pollAfter(0)

	actual := fixture.getOnlyBuoy()
	assert.Equal(t, []float64{36.5, -122.5}, []float64{actual.Lat, actual.Lon})
}

func TestPollReadsNewRowsWithoutDownloadingHistoryEvenAfterARestart(t *testing.T) {
	fixture := newPollerFixture(t, newMockBuoy("B1"))
	fixture.pollAfter(0)
	fixture.mock.resetCounters()
	fixture.poller = fixture.newPoller()

	fixture.pollAfter(30 * time.Minute)

	assert.Equal(t, addMinutes(20), fixture.getOnlyBuoy().Latest.Time)
	assert.Zero(t, fixture.mock.countRequests("/5day2/"))
}

func TestPollRequestsNoStationFileWhenNothingIsNew(t *testing.T) {
	fixture := newPollerFixture(t, newMockBuoy("B1"))
	fixture.pollAfter(0)
	fixture.mock.resetCounters()

	fixture.pollAfter(time.Minute)

	assert.Equal(t, []string{"/data/latest_obs/latest_obs.txt"}, fixture.mock.requestedPaths)
}

func TestPollFillsTheGapAfterAnOutage(t *testing.T) {
	fixture := newPollerFixture(t, newMockBuoy("B1"))
	fixture.pollAfter(0)

	fixture.pollAfter(25 * time.Hour)

	observations := fixture.getHistory("B1").Observations
	require.Len(t, observations, completeRowCount)
	for _, row := range observations {
		assert.Equal(t, row.HasWaves(), row.HasSplit(), row.Time)
	}
}

func TestPollKeepsHistoryThatTheStationNoLongerPublishes(t *testing.T) {
	fixture := newPollerFixture(t, newMockBuoy("B1"))
	fixture.mock.historyDuration = 25 * time.Hour

	for range 3 {
		fixture.pollAfter(24 * time.Hour)
	}

	assert.Len(t, fixture.getHistory("B1").Observations, completeRowCount)
}

func TestFailureOfOneStationLosesNothingAndIsRepaired(t *testing.T) {
	for name, handler := range map[string]http.HandlerFunc{
		"status 404":                    http.NotFound,
		"status 500":                    respondWith(http.StatusInternalServerError, ""),
		"an error page with status 200": respondWith(http.StatusOK, "<html>Maintenance</html>\n"),
	} {
		t.Run(name, func(t *testing.T) {
			fixture := newPollerFixture(t, newMockBuoy("B1"), newMockBuoy("B2"))
			fixture.pollAfter(0)
			fixture.mock.overrides["B1"] = handler

			fixture.pollAfter(6 * time.Hour)

			assert.Len(t, fixture.getHistory("B1").Observations, completeRowCount-6*6+1, "stored rows and the latest row")
			assert.Len(t, fixture.getHistory("B2").Observations, completeRowCount)

			clear(fixture.mock.overrides)
			fixture.pollAfter(10 * time.Minute)

			assert.Len(t, fixture.getHistory("B1").Observations, completeRowCount)
		})
	}
}

func TestPollReportsAnOutageAndKeepsStoredRows(t *testing.T) {
	fixture := newPollerFixture(t, newMockBuoy("B1"))
	fixture.pollAfter(0)
	fixture.mock.overrides["/"] = respondWith(http.StatusServiceUnavailable, "")
	fixture.clock.advance(25 * time.Hour)

	require.ErrorContains(t, fixture.poller.Poll(t.Context()), "status 503")

	assert.True(t, fixture.getOnlyBuoy().IsStale)
}

func TestPollStoresObservationsWhenTheStationListFails(t *testing.T) {
	fixture := newPollerFixture(t, newMockBuoy("B1"))
	fixture.mock.overrides["activestations"] = respondWith(http.StatusOK, "garbage")

	require.ErrorIs(t, fixture.poller.Poll(t.Context()), ndbc.ErrFormat)

	assert.Equal(t, "B1", fixture.getOnlyBuoy().Name)
}

func TestPollStopsWhenThrottled(t *testing.T) {
	fixture := newPollerFixture(t, newMockBuoys(40)...)
	fixture.mock.overrides["/5day2/"] = respondWith(http.StatusTooManyRequests, "")

	require.ErrorIs(t, fixture.poller.Poll(t.Context()), ndbc.ErrThrottled)

	assert.LessOrEqual(t, fixture.mock.countRequests("/5day2/"), ndbc.MaxConnections)
}

func TestPollRequestsAnAbsentSplitFileOnceADay(t *testing.T) {
	fixture := newPollerFixture(t, mockStation{id: "B1", stationType: "buoy", extensions: []string{"txt"}})

	fixture.pollAfter(0)
	fixture.pollAfter(time.Hour)
	assert.Equal(t, 1, fixture.mock.countRequests("B1.spec"))

	fixture.pollAfter(23 * time.Hour)
	assert.Equal(t, 2, fixture.mock.countRequests("B1.spec"))
}

func TestARowWithAFutureDateDoesNotBlockLaterRows(t *testing.T) {
	station := newMockBuoy("B1")
	fixture := newPollerFixture(t, station)
	fixture.mock.overrides["B1_5day.txt"] = respondWith(http.StatusOK, station.formatFile("txt", noon.AddDate(1, 0, 0), time.Hour))
	fixture.pollAfter(0)
	clear(fixture.mock.overrides)

	fixture.pollAfter(20 * time.Minute)

	assert.Len(t, fixture.getHistory("B1").Observations, completeRowCount)
}

func TestTwoPollersAtOnceStoreEachRowOnce(t *testing.T) {
	fixture := newPollerFixture(t, newMockBuoys(8)...)

	var group errgroup.Group
	for range 2 {
		group.Go(func() error { return fixture.newPoller().Poll(t.Context()) })
	}

	require.NoError(t, group.Wait())
	for _, station := range fixture.mock.stations {
		assert.Len(t, fixture.getHistory(station.id).Observations, completeRowCount)
	}
}

// The network has about 300 wave stations and 550 others. All report every 10 minutes here; most real ones
// report less often.
func TestSteadyPollingStaysWithinTheTrafficLimits(t *testing.T) {
	stations := newMockBuoys(300)
	for index := range 550 {
		stations = append(stations, mockStation{
			id: fmt.Sprintf("F%d", index), stationType: "fixed", extensions: []string{"txt"}, lastWaveTime: noon.AddDate(-1, 0, 0),
		})
	}
	fixture := newPollerFixture(t, stations...)
	fixture.mock.historyDuration = 4 * time.Hour
	fixture.pollAfter(0)
	fixture.mock.resetCounters()

	for range 6 {
		fixture.pollAfter(10 * time.Minute)
	}

	t.Logf("%d requests and %d bytes in one hour", len(fixture.mock.requestedPaths), fixture.mock.sentByteCount)
	assert.Equal(t, addMinutes(50), fixture.listBuoys()[299].Latest.Time)
	assert.LessOrEqual(t, fixture.mock.sentByteCount, 3_000_000)
	assert.LessOrEqual(t, fixture.mock.maxActiveRequestCount, 4)
}
