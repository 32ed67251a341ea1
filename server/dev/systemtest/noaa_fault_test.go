package systemtest

import (
	"io"
	"math/rand/v2"
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func stallResponse(writer http.ResponseWriter, request *http.Request) {
	_, _ = io.WriteString(writer, "GRIB")
	_ = http.NewResponseController(writer).Flush()
	<-request.Context().Done()
}

func respondWith(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	}
}

func respondWithRandomBytes(writer http.ResponseWriter, _ *http.Request) {
	_, _ = io.CopyN(writer, rand.NewChaCha8([32]byte{}), 100_000)
}

// truncateResponses sends the first half of each body, with the whole body's length if isLengthDeclared.
func truncateResponses(stub http.Handler, isLengthDeclared bool) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		response := recordResponse(stub, request)
		if isLengthDeclared {
			writer.Header().Set("Content-Length", strconv.Itoa(response.Body.Len()))
		}
		writer.WriteHeader(response.Code)
		_, _ = writer.Write(response.Body.Next(response.Body.Len() / 2))
	}
}

const rateLimitPage = "<html><body>Over Rate Limit</body></html>"

func TestNOMADSFaultKeepsTheLastGridUntilRecovery(t *testing.T) {
	t.Parallel()
	for name, fault := range map[string]http.HandlerFunc{
		"stall":                stallResponse,
		"302 without Location": respondWith(http.StatusFound, ""),
		"429":                  respondWith(http.StatusTooManyRequests, ""),
		"500":                  respondWith(http.StatusInternalServerError, ""),
		"HTML with 200":        respondWith(http.StatusOK, rateLimitPage),
		"empty file":           respondWith(http.StatusOK, ""),
		"random bytes":         respondWithRandomBytes,
		"incomplete file":      truncateResponses(getNewerCycleStub(), false),
		"dropped connection":   truncateResponses(getNewerCycleStub(), true),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			system := newDeployment(t)
			storeOlderCycle(t, system)
			system.nomads.setHandler(fault)
			worker := system.startWorker("NOMADS_STALL_TIMEOUT=500ms")
			worker.waitForJob("model", "failure")

			api := system.startAPI()
			assert.NotContains(t, requireCompleteLayer(t, api).cycleTimes, newerCycleTime)

			system.nomads.setHandler(getNewerCycleStub())
			waitForNewerCycle(t, api)
		})
	}
}

func TestNDBCFaultKeepsTheObservationsUntilRecovery(t *testing.T) {
	t.Parallel()
	system := newBuoyDeployment(t)
	system.completeJob("buoys")
	expected := readObservations(system.startAPI())
	require.NotEmpty(t, expected)

	for _, fault := range []http.HandlerFunc{
		respondWith(http.StatusTooManyRequests, ""), respondWith(http.StatusOK, rateLimitPage), respondWithRandomBytes,
	} {
		system.ndbc.setHandler(fault)
		worker := system.startWorker()
		worker.waitForJob("buoys", "failure")
		system.ndbc.setHandler(getBuoyStub())
		worker.waitForJob("buoys", "success")
		worker.kill()
	}

	assert.Equal(t, expected, readObservations(system.startAPI()))
}

func TestStalledNDBCDoesNotDelayTheModel(t *testing.T) {
	t.Parallel()
	system := newDeployment(t)
	system.ndbc.setHandler(http.HandlerFunc(stallResponse))

	system.completeJob("model")

	requireCompleteLayer(t, system.startAPI())
}
