package waveingest

import (
	"bytes"
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"slices"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"offing/server/internal/grib/gribtest"
	"offing/server/internal/nomads"
	"offing/server/internal/wavemodel"
	"offing/server/internal/wavemodel/wavemodeltest"
)

var midnight = time.Date(2027, 1, 10, 0, 0, 0, 0, time.UTC)

func getHour(hourCount int) time.Time { return midnight.Add(time.Duration(hourCount) * time.Hour) }

// modelRequest is a request to the test server, with the messages that answer it correctly.
type modelRequest struct {
	*http.Request
	step     wavemodel.StepID
	isWave   bool
	isIndex  bool
	messages [][]byte
}

// responder answers a modelRequest.
type responder func(writer http.ResponseWriter, request modelRequest)

func serveCorrectly(writer http.ResponseWriter, request modelRequest) {
	content := slices.Concat(request.messages...)
	if request.isIndex {
		stepName, offset := fmt.Sprintf("%d hour fcst", request.step.ForecastHour()), 0
		if request.step.ForecastHour() == 0 {
			stepName = "anl"
		}
		content = nil
		for index, variable := range gribtest.AtmosphereVariables {
			content = fmt.Appendf(content, "%d:%d:d=%s:%s:%s:\n", index+1, offset, wavemodel.FormatCompactHour(request.step.CycleTime), variable, stepName)
			offset += len(request.messages[index])
		}
	}
	http.ServeContent(writer, request.Request, "", time.Time{}, bytes.NewReader(content))
}

func serveStatus(status int) responder {
	return func(writer http.ResponseWriter, _ modelRequest) { writer.WriteHeader(status) }
}

func serveBody(body string) responder {
	return func(writer http.ResponseWriter, _ modelRequest) { _, _ = writer.Write([]byte(body)) }
}

// serveEdited serves the file after edit has changed its messages.
func serveEdited(edit func(messages [][]byte) [][]byte) responder {
	return func(writer http.ResponseWriter, request modelRequest) {
		if !request.isIndex {
			request.messages = edit(request.messages)
		}
		serveCorrectly(writer, request)
	}
}

// harness runs an Ingester against a test server. It starts at 04:10, when only the 00Z cycle and earlier
// ones exist, with a horizon of 2 hours.
type harness struct {
	t       *testing.T
	store   *wavemodeltest.Store
	options Options
	now     time.Time

	mutex        sync.Mutex
	isAffected   func(request modelRequest) bool
	fault        responder
	waveRequests []wavemodel.StepID
}

func newHarness(t *testing.T) *harness {
	t.Helper()
	h := &harness{t: t, store: wavemodeltest.NewStore(t), now: getHour(4).Add(10 * time.Minute)}
	mux := http.NewServeMux()
	mux.HandleFunc("GET /{product}/{cycleHour}/{forecastHour}/{name}", h.serveHTTP)
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)
	h.options = Options{
		GridDirectory: h.store.Directory, HorizonHours: 2,
		Now: func() time.Time { return h.now }, Logger: slog.New(slog.NewTextHandler(t.Output(), nil)),
		NOMADS: nomads.Options{
			BaseURL: server.URL, RequestInterval: time.Microsecond,
			WavePathTemplate: "wave/{date}{cycle}/{step}/file", AtmospherePathTemplate: "atmos/{date}{cycle}/{step}/file",
		},
	}
	return h
}

func (h *harness) serveHTTP(writer http.ResponseWriter, httpRequest *http.Request) {
	step, _ := wavemodel.ParseStepID(httpRequest.PathValue("cycleHour"), httpRequest.PathValue("cycleHour"))
	forecastHour, _ := strconv.Atoi(httpRequest.PathValue("forecastHour"))
	step.ValidTime = step.CycleTime.Add(time.Duration(forecastHour) * time.Hour)
	request := modelRequest{
		Request: httpRequest, step: step,
		isWave: httpRequest.PathValue("product") == "wave", isIndex: httpRequest.PathValue("name") == "file.idx",
		messages: gribtest.Restamp(gribtest.Atmosphere, step.CycleTime, forecastHour),
	}

	h.mutex.Lock()
	if request.isWave {
		request.messages = gribtest.Restamp(gribtest.Waves, step.CycleTime, forecastHour)
		h.waveRequests = append(h.waveRequests, step)
	}
	respond := serveCorrectly
	if h.isAffected != nil && h.isAffected(request) {
		respond = h.fault
	}
	h.mutex.Unlock()
	respond(writer, request)
}

// setFault makes fault answer the requests that isAffected selects. Nil arguments end the fault.
func (h *harness) setFault(isAffected func(request modelRequest) bool, fault responder) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isAffected, h.fault = isAffected, fault
}

func isAnyRequest(modelRequest) bool { return true }

func isAtmosphereRequest(request modelRequest) bool { return !request.isWave }

// takeWaveRequests returns the wave files requested since the last call.
func (h *harness) takeWaveRequests() []wavemodel.StepID {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	requests := h.waveRequests
	h.waveRequests = nil
	return requests
}

// runPass uses a new Ingester, as after a restart.
func (h *harness) runPass(ctx context.Context) error {
	h.t.Helper()
	ingester, err := New(h.options)
	require.NoError(h.t, err)
	err = ingester.Run(ctx)
	require.NoError(h.t, h.store.Refresh())
	return err
}

func (h *harness) requirePass() {
	h.t.Helper()
	require.NoError(h.t, h.runPass(h.t.Context()))
}

func (h *harness) getCurrentStep() wavemodel.Step {
	h.t.Helper()
	step, err := h.store.FindStep(h.now)
	require.NoError(h.t, err)
	return step
}

func (h *harness) readCurrentCell() wavemodel.Cell {
	h.t.Helper()
	cell, err := h.store.ReadCell(0, 0, h.now)
	require.NoError(h.t, err)
	return cell
}
