package systemtest

import (
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/httpapi"
	"offing/server/internal/httpapi/apitest"
)

// oceanPositions are nodes of the stub's grid, from all parts of a stored file.
var oceanPositions = []string{
	"lat=50&lon=-30", "lat=40&lon=180", "lat=30&lon=-140", "lat=14&lon=64", "lat=0&lon=0",
	"lat=-10&lon=-110", "lat=-20&lon=80", "lat=-36&lon=-20", "lat=-50&lon=120",
}

// listCheckedTimes omits the current hour, which leaves the worker's schedule if the hour turns during a test.
func listCheckedTimes() []string {
	var times []string
	for hour := 1; hour <= horizonHours; hour++ {
		times = append(times, startTime.Truncate(time.Hour).Add(time.Duration(hour)*time.Hour).Format(time.RFC3339))
	}
	return times
}

// waveLayer is what an API serves for the checked times. A simulated value depends on its valid
// time only, so both cycles give the same values.
type waveLayer struct {
	values      map[string]any
	cycleTimes  map[time.Time]bool
	errorStatus map[string]int
}

func readWaveLayer(api apiProcess) waveLayer {
	layer := waveLayer{values: map[string]any{}, cycleTimes: map[time.Time]bool{}, errorStatus: map[string]int{}}
	get := func(name, target string) (apitest.Response, bool) {
		response := api.Get(target)
		if response.Status != http.StatusOK {
			layer.errorStatus[name] = response.Status
		}
		return response, response.Status == http.StatusOK
	}
	for _, checkedTime := range listCheckedTimes() {
		// The API answers with the closest step, so each value is filed under the time that it states.
		if response, ok := get("grid "+checkedTime, "/grid?time="+checkedTime); ok {
			grid := apitest.Decode[httpapi.Grid](api.tb, response, http.StatusOK)
			layer.cycleTimes[grid.CycleTime] = true
			for _, url := range []string{grid.HeightURL, grid.WindURL} {
				name := fmt.Sprint(filepath.Base(url), " ", grid.ValidTime)
				if texture, ok := get(name, url); ok {
					layer.values[name] = texture.Body
				}
			}
		}
		for _, position := range oceanPositions {
			if response, ok := get(position+" "+checkedTime, "/cell?"+position+"&time="+checkedTime); ok {
				cell := apitest.Decode[httpapi.GridCell](api.tb, response, http.StatusOK)
				// The gust is optional and follows its step by a moment.
				cell.WindGust = nil
				layer.values[fmt.Sprint(position, " ", cell.ValidTime)] = cell
			}
		}
	}
	return layer
}

// reference is the result of an undisturbed ingest of the older cycle.
type reference struct {
	gridDirectory string
	layer         waveLayer
}

var (
	referenceOnce   sync.Once
	sharedReference *reference
)

func getReference(t *testing.T) *reference {
	t.Helper()
	referenceOnce.Do(func() {
		system := newDeployment(t)
		system.gridDirectory = filepath.Join(binaryDirectory, "reference")
		system.nomads.setHandler(getOlderCycleStub())
		system.completeJob("model")
		layer := readWaveLayer(system.startAPI())
		require.Empty(t, layer.errorStatus)
		require.Len(t, layer.values, horizonHours*(len(oceanPositions)+2))
		sharedReference = &reference{gridDirectory: system.gridDirectory, layer: layer}
	})
	require.NotNil(t, sharedReference, "the reference ingest failed")
	return sharedReference
}

// storeOlderCycle fills the volume as an earlier worker would have, so that the next one has every step to replace.
func storeOlderCycle(t *testing.T, system *deployment) {
	t.Helper()
	require.NoError(t, os.CopyFS(system.gridDirectory, os.DirFS(getReference(t).gridDirectory)))
}

// requireCompleteLayer checks that every value is served and right.
func requireCompleteLayer(t *testing.T, api apiProcess) waveLayer {
	t.Helper()
	layer := readWaveLayer(api)
	require.Empty(t, layer.errorStatus)
	require.Equal(t, getReference(t).layer.values, layer.values)
	return layer
}

// waitForNewerCycle waits until the API serves every right value from the newer cycle.
func waitForNewerCycle(t *testing.T, api apiProcess) {
	t.Helper()
	waitUntil(t, "the API serves the newer cycle", func() bool {
		layer := readWaveLayer(api)
		return !layer.cycleTimes[olderCycleTime] && assert.ObjectsAreEqual(getReference(t).layer.values, layer.values)
	})
}
