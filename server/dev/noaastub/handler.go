// Package noaastub serves NOMADS' and NDBC's files over HTTP, in their real formats and at their
// real paths, so that development and tests run the production ingest code.
package noaastub

import (
	"bytes"
	"fmt"
	"net/http"
	"regexp"
	"strconv"
	"strings"
	"sync"
	"time"
)

// Source produces the content of the files. The handler never calls it concurrently for one service.
type Source interface {
	buildWaveFile(step modelStep) gribFile
	buildAtmosphereFile(step modelStep) gribFile
	formatStationList() []byte
	formatLatestObservations(now time.Time) []byte
	// formatStationFile returns nil when the station has no file with that extension.
	formatStationFile(stationID, extension string, now time.Time) []byte
}

// modelStep identifies one forecast hour of one model run.
type modelStep struct {
	cycleTime    time.Time
	forecastHour int
}

func (s modelStep) getValidTime() time.Time {
	return s.cycleTime.Add(time.Duration(s.forecastHour) * time.Hour)
}

// isPublished follows NOMADS' schedule: steps are hourly to 120 and 3-hourly to 384, and appear
// one after the other from 3.5 h after the cycle.
func (s modelStep) isPublished(now time.Time) bool {
	const firstStepDelay, delayPerStep, retention = 210 * time.Minute, 16 * time.Second, 10 * 24 * time.Hour
	exists := s.cycleTime.Hour()%6 == 0 && (s.forecastHour <= 120 || (s.forecastHour <= 384 && s.forecastHour%3 == 0))
	age := now.Sub(s.cycleTime)
	return exists && age >= firstStepDelay+time.Duration(s.forecastHour)*delayPerStep && age < retention
}

type handler struct {
	source Source
	now    func() time.Time

	modelMutex sync.Mutex
	// lastFiles holds the newest file of each product, because an index and its ranges follow each other.
	lastFiles map[string]cachedFile

	buoyMutex sync.Mutex
}

type cachedFile struct {
	step modelStep
	file gribFile
}

// NewHandler returns a handler whose root serves as both NOMADS_BASE_URL and NDBC_BASE_URL.
func NewHandler(source Source, now func() time.Time) http.Handler {
	h := &handler{source: source, now: now, lastFiles: map[string]cachedFile{}}
	mux := http.NewServeMux()
	mux.HandleFunc("GET /", h.serveModelFile)
	mux.HandleFunc("GET /activestations.xml", h.serveBuoyFile(func(*http.Request) []byte {
		return source.formatStationList()
	}))
	mux.HandleFunc("GET /data/latest_obs/latest_obs.txt", h.serveBuoyFile(func(*http.Request) []byte {
		return source.formatLatestObservations(now())
	}))
	serveStationFile := h.serveBuoyFile(func(request *http.Request) []byte {
		name, extension, _ := strings.Cut(request.PathValue("file"), ".")
		return source.formatStationFile(strings.TrimSuffix(name, "_5day"), extension, now())
	})
	mux.HandleFunc("GET /data/realtime2/{file}", serveStationFile)
	mux.HandleFunc("GET /data/5day2/{file}", serveStationFile)
	return mux
}

func (h *handler) serveBuoyFile(format func(*http.Request) []byte) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		h.buoyMutex.Lock()
		content := format(request)
		h.buoyMutex.Unlock()
		if content == nil {
			http.NotFound(writer, request)
			return
		}
		serveContent(writer, request, content)
	}
}

var modelPathPattern = regexp.MustCompile(`^/gfs\.(\d{8})/(\d\d)/(wave|atmos)/.*\.f(\d{3})`)

func (h *handler) serveModelFile(writer http.ResponseWriter, request *http.Request) {
	path, isIndex := strings.CutSuffix(request.URL.Path, ".idx")
	product, step, ok := parseModelPath(path)
	if !ok || !step.isPublished(h.now()) {
		http.NotFound(writer, request)
		return
	}
	file := h.getModelFile(product, step)
	if isIndex {
		serveContent(writer, request, file.index)
		return
	}
	serveContent(writer, request, file.content)
}

func parseModelPath(path string) (product string, step modelStep, ok bool) {
	match := modelPathPattern.FindStringSubmatch(path)
	if match == nil {
		return "", modelStep{}, false
	}
	date, cycleHour, product, forecastHour := match[1], match[2], match[3], match[4]
	fileName := fmt.Sprintf("gridded/gfswave.t%sz.global.0p25.f%s.grib2", cycleHour, forecastHour)
	if product == "atmos" {
		fileName = fmt.Sprintf("gfs.t%sz.pgrb2.0p25.f%s", cycleHour, forecastHour)
	}
	cycleTime, err := time.Parse("2006010215", date+cycleHour)
	hour, _ := strconv.Atoi(forecastHour)
	isExactPath := path == fmt.Sprintf("/gfs.%s/%s/%s/%s", date, cycleHour, product, fileName)
	return product, modelStep{cycleTime, hour}, err == nil && isExactPath
}

func (h *handler) getModelFile(product string, step modelStep) gribFile {
	h.modelMutex.Lock()
	defer h.modelMutex.Unlock()
	if h.lastFiles[product].step != step {
		build := h.source.buildWaveFile
		if product == "atmos" {
			build = h.source.buildAtmosphereFile
		}
		h.lastFiles[product] = cachedFile{step, build(step)}
	}
	return h.lastFiles[product].file
}

func serveContent(writer http.ResponseWriter, request *http.Request, content []byte) {
	http.ServeContent(writer, request, request.URL.Path, time.Time{}, bytes.NewReader(content))
}
