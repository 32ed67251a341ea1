package httpapi

import (
	"bytes"
	"image/png"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/httpapi/apitest"
	"offing/server/internal/wavemodel"
	"offing/server/internal/wavemodel/wavemodeltest"
)

func getModelHour(hour int) time.Time { return time.Date(2027, 1, 10, hour, 0, 0, 0, time.UTC) }

// newWaveClient serves, at 13:40, a step for each hour. Only the western hemisphere has data.
func newWaveClient(t *testing.T, hours ...int) *apitest.Client {
	t.Helper()
	sea := wavemodeltest.NewSea(2.1)
	sea[wavemodel.Swell1Height], sea[wavemodel.Swell1Period], sea[wavemodel.Swell1Direction] = 1.6, 14, 295
	sea[wavemodel.WindSeaHeight], sea[wavemodel.WindSeaPeriod], sea[wavemodel.WindSeaDirection] = 0.7, 4.2, 315
	store := wavemodeltest.NewStore(t)
	for _, hour := range hours {
		store.Publish(wavemodeltest.NewStepID(getModelHour(hour)), wavemodel.WaveLayer, func(_, longitude float64) wavemodeltest.Values {
			if longitude >= 0 {
				return nil
			}
			return sea
		})
	}
	return newTestClient(t, Dependencies{
		Model: store.Store, ModelName: "Test model", IsModelSimulated: true,
		Now: func() time.Time { return getModelHour(13).Add(40 * time.Minute) },
	})
}

func TestWaveRoutesAreUnavailableBeforeTheFirstIngest(t *testing.T) {
	client := newWaveClient(t)
	for _, target := range []string{"/grid", "/cell?lat=0&lon=0", "/forecast?lat=0&lon=0"} {
		requireProblem(t, client.Get(target), http.StatusServiceUnavailable, ProblemCodeNoGrid)
	}
}

func TestGridDescribesTheStepClosestToNow(t *testing.T) {
	actual := apitest.Decode[Grid](t, newWaveClient(t, 13, 14).Get("/grid"), http.StatusOK)

	assert.Equal(t, Grid{
		ValidTime: getModelHour(14), CycleTime: getModelHour(12), ModelName: "Test model", IsSimulated: true,
		AvailableTimes: []time.Time{getModelHour(13), getModelHour(14)},
		HeightURL:      "/textures/2027011012/2027011014/height.png",
		WindURL:        "/textures/2027011012/2027011014/wind.png",
		HeightTexture:  TextureLayout{ColumnCount: 180, RowCount: 91, North: 90, SpacingDegrees: 2, Scale: 0.1, Offset: -0.1},
		WindTexture:    TextureLayout{ColumnCount: 180, RowCount: 91, North: 90, SpacingDegrees: 2, Scale: 0.5, Offset: -64},
	}, actual)
}

func TestTimeParameterSelectsTheStepInAnyOffset(t *testing.T) {
	client := newWaveClient(t, 13, 14)
	for _, target := range []string{"/grid?", "/cell?lat=0&lon=-10&"} {
		actual := apitest.Decode[struct{ ValidTime time.Time }](t, client.Get(target+"time=2027-01-10T05:10:00-08:00"), http.StatusOK)

		assert.Equal(t, getModelHour(13), actual.ValidTime, target)
	}
}

func TestGridURLsServeImmutablePNGs(t *testing.T) {
	client := newWaveClient(t, 14)
	grid := apitest.Decode[Grid](t, client.Get("/grid"), http.StatusOK)
	for _, target := range []string{grid.HeightURL, grid.WindURL} {
		response := client.Get(target)

		_, err := png.Decode(bytes.NewReader(response.Body))
		require.NoError(t, err)
		assert.Equal(t, cacheImmutable, response.Header.Get("Cache-Control"))
	}
}

func TestUnknownTextureIsNotFound(t *testing.T) {
	client := newWaveClient(t, 14)
	for _, target := range []string{"/textures/2027011006/2027011014/wind.png", "/textures/2027139999/2027011014/wind.png"} {
		requireProblem(t, client.Get(target), http.StatusNotFound, ProblemCodeNotFound)
	}
}

func TestCellHasTheModelCellsPositionAndValues(t *testing.T) {
	response := newWaveClient(t, 14).Get("/cell?lat=36.61&lon=-122.02")

	assert.JSONEq(t, `{
		"lat": 36, "lon": -122, "validTime": "2027-01-10T14:00:00Z", "hs": 2.1, "tp": 12, "dir": 290,
		"windSpeed": 5, "windDir": 310, "windGust": null,
		"partitions": [
			{"height": 1.6, "period": 14, "direction": 295, "kind": "swell"},
			{"height": 0.7, "period": 4.2, "direction": 315, "kind": "windsea"}
		]
	}`, string(response.Body))
}

func TestPointsWithoutDataHaveNoCoverage(t *testing.T) {
	client := newWaveClient(t, 14)
	for _, target := range []string{"/cell?lat=43&lon=34", "/forecast?lat=43&lon=34"} {
		requireProblem(t, client.Get(target), http.StatusNotFound, ProblemCodeNoCoverage)
	}
}

func TestForecastStartsAtTheCurrentHour(t *testing.T) {
	forecast := apitest.Decode[Forecast](t, newWaveClient(t, 12, 13, 14, 18).Get("/forecast?lat=0&lon=-10"), http.StatusOK)

	var actual []time.Time
	for _, step := range forecast.Steps {
		actual = append(actual, step.ValidTime)
	}
	assert.Equal(t, []time.Time{getModelHour(13), getModelHour(14), getModelHour(18)}, actual)
}
