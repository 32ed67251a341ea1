package waveingest

import (
	"bytes"
	"cmp"
	"encoding/json"
	"fmt"
	"log/slog"
	"math"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/grib/gribtest"
	"offing/server/internal/httpapi"
	"offing/server/internal/httpapi/apitest"
	"offing/server/internal/wavemodel"
	"offing/server/internal/wavemodel/wavemodeltest"
)

var globalStep = wavemodeltest.NewStepID(time.Date(2026, 2, 21, 0, 0, 0, 0, time.UTC))

// probe is ecCodes' reading of a real file at one point. A nil value is masked.
type probe struct {
	Label               string
	Latitude, Longitude float64
	Values              map[string]*float64
}

func readProbes(t *testing.T, fileName string) []probe {
	t.Helper()
	var expected struct {
		Files map[string]struct{ Probes []probe }
	}
	require.NoError(t, json.Unmarshal(gribtest.ReadFixture(t, "expected.json"), &expected))
	require.NotEmpty(t, expected.Files[fileName].Probes)
	return expected.Files[fileName].Probes
}

func decodeAndPublish(tb testing.TB, directory string, content []byte, step wavemodel.StepID, layer wavemodel.Layer, parallelism int) {
	tb.Helper()
	data, err := DecodeLayer(tb.Context(), content, step, layer, parallelism)
	require.NoError(tb, err)
	wavemodeltest.PublishLayer(tb, directory, data)
}

func assertOptionalInDelta(t *testing.T, expected, actual *float64, delta float64) {
	t.Helper()
	require.Equal(t, expected == nil, actual == nil)
	if expected != nil {
		// The remainder makes directions of 0 and 360 equal, and changes no other difference.
		assert.InDelta(t, 0, math.Remainder(*expected-*actual, 360), delta, "expected %g, actual %g", *expected, *actual)
	}
}

func assertCellMatchesProbe(t *testing.T, expected map[string]*float64, actual httpapi.GridCell) {
	t.Helper()
	assertOptionalInDelta(t, expected["HTSGW"], &actual.Hs, 0.01)
	assertOptionalInDelta(t, expected["PERPW"], actual.Tp, 0.1)
	assertOptionalInDelta(t, expected["DIRPW"], actual.Dir, 1)
	assertOptionalInDelta(t, expected["WIND"], &actual.WindSpeed, 0.1)
	assertOptionalInDelta(t, expected["WDIR"], &actual.WindDir, 1)

	trains := [][3]string{
		{"WVHGT", "WVPER", "WVDIR"}, {"SWELL:1", "SWPER:1", "SWDIR:1"}, {"SWELL:2", "SWPER:2", "SWDIR:2"}, {"SWELL:3", "SWPER:3", "SWDIR:3"},
	}
	trains = slices.DeleteFunc(trains, func(keys [3]string) bool { return expected[keys[0]] == nil })
	slices.SortFunc(trains, func(a, b [3]string) int { return cmp.Compare(*expected[b[1]], *expected[a[1]]) })
	require.Len(t, actual.Partitions, len(trains))
	for index, keys := range trains {
		partition := actual.Partitions[index]
		assertOptionalInDelta(t, expected[keys[0]], &partition.Height, 0.01)
		assertOptionalInDelta(t, expected[keys[1]], &partition.Period, 0.1)
		assertOptionalInDelta(t, expected[keys[2]], &partition.Direction, 1)
		assert.Equal(t, keys[0] == "WVHGT", partition.Kind == httpapi.SwellPartitionKindWindsea)
	}
}

// The subtests share one ingest. The file's JPEG 2000 images are one row of over 500,000 values behind a
// bitmap, which other decoders have refused or left unexpanded.
func TestRealGlobalStep(t *testing.T) {
	store := wavemodeltest.NewStore(t)
	decodeAndPublish(t, store.Directory, gribtest.ReadFixture(t, gribtest.GlobalFixture), globalStep, wavemodel.WaveLayer, 2)
	require.NoError(t, store.Refresh())
	handler, err := httpapi.NewHandler(httpapi.Dependencies{Logger: slog.New(slog.DiscardHandler), Now: time.Now, Model: store.Store})
	require.NoError(t, err)
	getCell := func(t *testing.T, latitude, longitude float64) apitest.Response {
		t.Helper()
		return apitest.NewClient(t, handler).Get(fmt.Sprintf("/cell?lat=%g&lon=%g", latitude, longitude))
	}

	for _, probe := range readProbes(t, gribtest.GlobalFixture) {
		if probe.Values["HTSGW"] != nil {
			t.Run("matches ecCodes at "+probe.Label, func(t *testing.T) {
				actual := apitest.Decode[httpapi.GridCell](t, getCell(t, probe.Latitude, probe.Longitude), http.StatusOK)
				assertCellMatchesProbe(t, probe.Values, actual)
			})
		}
	}

	t.Run("a beach on a masked cell gets the nearest water", func(t *testing.T) {
		actual := apitest.Decode[httpapi.GridCell](t, getCell(t, 33.655, -118.005), http.StatusOK)
		assert.Equal(t, []float64{33.5, -118}, []float64{actual.Lat, actual.Lon})
	})

	t.Run("the Black Sea has no coverage", func(t *testing.T) {
		assert.Equal(t, http.StatusNotFound, getCell(t, 43, 34).Status)
	})

	t.Run("textures fit the download budget", func(t *testing.T) {
		for name, maxBytes := range map[wavemodel.TextureName]int{wavemodel.HeightTexture: 180_000, wavemodel.WindTexture: 160_000} {
			texture, err := store.ReadTexture(globalStep, name)
			require.NoError(t, err)
			t.Logf("%s: %d bytes", name, len(texture))
			assert.LessOrEqual(t, len(texture), maxBytes, name)
		}
	})
}

func TestRealAtmosphereMatchesEcCodes(t *testing.T) {
	const fileName = "gfs.20221107.t00z.pgrb2.1p00.f024.TMP-UGRD-VGRD-TCDC.grib2"
	cycleTime := time.Date(2022, 11, 7, 0, 0, 0, 0, time.UTC)
	step := wavemodel.StepID{CycleTime: cycleTime, ValidTime: cycleTime.Add(24 * time.Hour)}
	// Reversed, the averaged cloud cover comes before the instantaneous one.
	messages := gribtest.CopyMessages(gribtest.ReadFixture(t, fileName))
	slices.Reverse(messages)
	store := wavemodeltest.NewStore(t)
	decodeAndPublish(t, store.Directory, slices.Concat(messages...), step, wavemodel.WeatherLayer, 1)
	store.Publish(step, wavemodel.WaveLayer, wavemodeltest.Everywhere(wavemodeltest.NewSea(1)))

	for _, probe := range readProbes(t, fileName) {
		actual, err := store.ReadAtmosphere(probe.Latitude, probe.Longitude, step.ValidTime)

		require.NoError(t, err)
		assert.InDelta(t, *probe.Values["TMP"]-273.15, actual.AirTemperatureCelsius, 0.1, probe.Label)
		assert.InDelta(t, *probe.Values["TCDC"], actual.CloudCoverPercent, 1, probe.Label)
		assert.InDelta(t, math.Hypot(*probe.Values["UGRD"], *probe.Values["VGRD"]), actual.WindSpeed, 0.1, probe.Label)
	}
}

func TestRealRegionalGridsAreRejected(t *testing.T) {
	for _, fileName := range []string{"gdaswave.t00z.wcoast.0p16.f000.grib2", "gfswave.20210826.t12z.global.0p16.f000.grib2"} {
		content := slices.Concat(gribtest.Restamp(gribtest.ReadFixture(t, fileName), globalStep.CycleTime, 0)...)

		_, err := DecodeLayer(t.Context(), content, globalStep, wavemodel.WaveLayer, 1)

		require.ErrorContains(t, err, "not a global grid", fileName)
	}
}

func TestRealStepWithAZeroedBlockIsRejected(t *testing.T) {
	content := bytes.Clone(gribtest.ReadFixture(t, gribtest.GlobalFixture))
	clear(content[3_400_000:][:4096]) // Inside the code stream of HTSGW.

	_, err := DecodeLayer(t.Context(), content, globalStep, wavemodel.WaveLayer, 2)

	require.ErrorContains(t, err, "block of zeros")
}
