package buoy

import (
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"offing/server/internal/database/databasetest"
	"offing/server/internal/ndbc"
)

var noon = time.Date(2026, 5, 17, 12, 0, 0, 0, time.UTC)

func addMinutes(minuteCount int) time.Time { return noon.Add(time.Duration(minuteCount) * time.Minute) }

// testClock starts at noon.
type testClock struct{ offset atomic.Int64 }

func (clock *testClock) now() time.Time                 { return noon.Add(time.Duration(clock.offset.Load())) }
func (clock *testClock) advance(duration time.Duration) { clock.offset.Add(int64(duration)) }

type storeFixture struct {
	*Store
	t     *testing.T
	clock *testClock
}

// newStoreFixture marks the test as parallel and gives it an empty database.
func newStoreFixture(t *testing.T) storeFixture {
	t.Helper()
	t.Parallel()
	clock := &testClock{}
	return storeFixture{NewStore(databasetest.NewPool(t), clock.now), t, clock}
}

func (fixture storeFixture) addStation(station ndbc.Station, rows ...ndbc.Row) {
	fixture.t.Helper()
	require.NoError(fixture.t, fixture.SaveStations(fixture.t.Context(), []ndbc.Station{station}))
	require.NoError(fixture.t, fixture.SaveRows(fixture.t.Context(), station.ID, rows))
}

// addRows stores rows for station B1, at 36°N 122°W.
func (fixture storeFixture) addRows(rows ...ndbc.Row) {
	fixture.t.Helper()
	fixture.addStation(ndbc.Station{ID: "B1", Lat: 36, Lon: -122}, rows...)
}

func (fixture storeFixture) listBuoys() []Buoy {
	fixture.t.Helper()
	buoys, err := fixture.ListBuoys(fixture.t.Context())
	require.NoError(fixture.t, err)
	return buoys
}

func (fixture storeFixture) getOnlyBuoy() Buoy {
	fixture.t.Helper()
	buoys := fixture.listBuoys()
	require.Len(fixture.t, buoys, 1)
	return buoys[0]
}

func (fixture storeFixture) getHistory(stationID string) History {
	fixture.t.Helper()
	history, err := fixture.GetHistory(fixture.t.Context(), stationID, HistoryDuration)
	require.NoError(fixture.t, err)
	return history
}

func newWeatherRow(minutesFromNoon int, weather ndbc.Weather) ndbc.Row {
	return ndbc.Row{Time: addMinutes(minutesFromNoon), Weather: weather}
}

func newWaveRow(minutesFromNoon int, height float64) ndbc.Row {
	return newWeatherRow(minutesFromNoon, ndbc.Weather{WaveHeight: &height})
}

func newSplitRow(minutesFromNoon int, split ndbc.Split) ndbc.Row {
	return ndbc.Row{Time: addMinutes(minutesFromNoon), Split: split}
}

type pollerFixture struct {
	storeFixture
	mock   *mockNDBC
	poller *Poller
}

func newPollerFixture(t *testing.T, stations ...mockStation) *pollerFixture {
	t.Helper()
	fixture := &pollerFixture{storeFixture: newStoreFixture(t)}
	fixture.mock = startMockNDBC(t, fixture.clock, stations)
	fixture.poller = fixture.newPoller()
	return fixture
}

func (fixture *pollerFixture) newPoller() *Poller {
	logger := slog.New(slog.DiscardHandler)
	return NewPoller(ndbc.NewClient(fixture.mock.url, logger), fixture.Store, logger)
}

func (fixture *pollerFixture) pollAfter(duration time.Duration) {
	fixture.t.Helper()
	fixture.clock.advance(duration)
	require.NoError(fixture.t, fixture.poller.Poll(fixture.t.Context()))
}
