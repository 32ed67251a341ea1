package httpapi

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/buoy"
	"offing/server/internal/database/databasetest"
	"offing/server/internal/httpapi/apitest"
	"offing/server/internal/ndbc"
	"offing/server/internal/wavemodel"
	"offing/server/internal/wavemodel/wavemodeltest"
)

// newReadyDependencies has an empty database and one step, of a cycle that is 4 hours old.
func newReadyDependencies(t *testing.T) Dependencies {
	t.Helper()
	now := func() time.Time { return time.Date(2027, 1, 10, 4, 0, 0, 0, time.UTC) }
	model := wavemodeltest.NewStore(t)
	model.Publish(wavemodeltest.NewStepID(now()), wavemodel.WaveLayer, wavemodeltest.Everywhere(wavemodeltest.NewSea(2)))
	return Dependencies{Now: now, Model: model.Store, Buoys: buoy.NewStore(databasetest.NewPool(t), now)}
}

func TestReadinessFailsBeforeTheFirstIngest(t *testing.T) {
	response := newTestClient(t, Dependencies{Model: wavemodeltest.NewStore(t).Store}).Get("/readyz")

	requireProblem(t, response, http.StatusServiceUnavailable, ProblemCodeNoGrid)
}

func TestReadinessNeedsNoBuoyData(t *testing.T) {
	response := newTestClient(t, newReadyDependencies(t)).Get("/readyz")

	expected := Readiness{ModelAgeSeconds: 4 * 3600, IsDatabaseAvailable: true}
	assert.Equal(t, expected, apitest.Decode[Readiness](t, response, http.StatusOK))
}

func TestReadinessGivesTheAgeOfTheNewestObservation(t *testing.T) {
	dependencies := newReadyDependencies(t)
	row := ndbc.Row{Time: dependencies.Now().Add(-20 * time.Minute), Weather: ndbc.Weather{WaveHeight: new(1.5)}}
	require.NoError(t, dependencies.Buoys.SaveStations(t.Context(), []ndbc.Station{{ID: "46042", Lat: 36.8, Lon: -122.4}}))
	require.NoError(t, dependencies.Buoys.SaveRows(t.Context(), "46042", []ndbc.Row{row}))

	response := newTestClient(t, dependencies).Get("/readyz")

	assert.Equal(t, new(20*60), apitest.Decode[Readiness](t, response, http.StatusOK).BuoyAgeSeconds)
}
