package buoy

import (
	"bytes"
	"compress/gzip"
	"fmt"
	"net/http"
	"net/http/httptest"
	"path"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"
)

const (
	weatherHeader = "#YY  MM DD hh mm WDIR WSPD GST  WVHT   DPD   APD MWD   PRES  ATMP  WTMP  DEWP  VIS PTDY  TIDE\n" +
		"#yr  mo dy hr mn degT m/s  m/s     m   sec   sec degT   hPa  degC  degC  degC  nmi  hPa    ft\n"
	splitHeader = "#YY  MM DD hh mm WVHT  SwH  SwP  WWH  WWP SwD WWD  STEEPNESS  APD MWD\n" +
		"#yr  mo dy hr mn    m    m  sec    m  sec  -  degT     -      sec degT\n"
	driftHeader  = "#YY  MM DD hhmm     LAT      LON WDIR WSPD GST   PRES  PTDY  ATMP  WTMP  DEWP  WVHT  DPD\n"
	latestHeader = "#STN       LAT      LON  YYYY MM DD hh mm WDIR WSPD   GST WVHT  DPD APD MWD   PRES  PTDY  ATMP  WTMP  DEWP  VIS   TIDE\n"
	rowInterval  = 10 * time.Minute
)

// mockStation publishes a row every 10 minutes. Like NDBC's buoys, it has waves at :20 and :50, and splits
// at :10 and :40.
type mockStation struct {
	id, stationType string
	// extensions lists the station's files in realtime2/.
	extensions []string
	// lastWaveTime is the time after which rows have no waves; zero means no limit.
	lastWaveTime time.Time
	// lastRowTime is the time at which the station fell silent; zero means that it still reports.
	lastRowTime time.Time
	isUnlisted  bool
}

func newMockBuoy(id string) mockStation {
	return mockStation{id: id, stationType: "buoy", extensions: []string{"txt", "spec"}}
}

func (station mockStation) formatHeight(rowTime time.Time) string {
	if rowTime.Minute()%30 != 20 || (!station.lastWaveTime.IsZero() && rowTime.After(station.lastWaveTime)) {
		return "MM"
	}
	return "2.1"
}

func (station mockStation) formatFile(extension string, newestTime time.Time, duration time.Duration) string {
	if !station.lastRowTime.IsZero() {
		newestTime = station.lastRowTime
	}
	var file strings.Builder
	file.WriteString(map[string]string{"txt": weatherHeader, "spec": splitHeader, "drift": driftHeader}[extension])
	for age := time.Duration(0); age < duration; age += rowInterval {
		rowTime := newestTime.Add(-age)
		switch {
		case extension == "txt":
			fmt.Fprintf(&file, "%s 310  7.0  9.0 %5s    MM    MM  MM 1015.3  11.9  12.7   9.0   MM   MM    MM\n",
				rowTime.Format("2006 01 02 15 04"), station.formatHeight(rowTime))
		case extension == "drift":
			fmt.Fprintf(&file, "%s   34.50   127.25 120  4.0   MM 1009.0    MM  17.5  16.0    MM %5s    0\n",
				rowTime.Format("2006 01 02 1504"), station.formatHeight(rowTime))
		case rowTime.Minute()%30 == 10:
			fmt.Fprintf(&file, "%s  2.1  1.8 13.8  1.2  5.6 NNW   N    AVERAGE  8.1 288\n", rowTime.Format("2006 01 02 15 04"))
		}
	}
	return file.String()
}

// mockNDBC serves its stations up to the clock's time. Tests change and read its fields between polls.
type mockNDBC struct {
	url      string
	clock    *testClock
	stations []mockStation
	// historyDuration is the length of the station files.
	historyDuration time.Duration
	// overrides replaces the response to every path that contains the key.
	overrides map[string]http.HandlerFunc

	mutex          sync.Mutex
	requestedPaths []string
	sentByteCount  int
	// Each request in progress occupies one HTTP/1.1 connection.
	activeRequestCount, maxActiveRequestCount int
}

func startMockNDBC(t *testing.T, clock *testClock, stations []mockStation) *mockNDBC {
	t.Helper()
	mock := &mockNDBC{clock: clock, stations: stations, historyDuration: 96 * time.Hour, overrides: map[string]http.HandlerFunc{}}
	addActiveRequests := func(count int) {
		mock.mutex.Lock()
		defer mock.mutex.Unlock()
		mock.activeRequestCount += count
		mock.maxActiveRequestCount = max(mock.maxActiveRequestCount, mock.activeRequestCount)
	}
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		addActiveRequests(1)
		defer addActiveRequests(-1)
		mock.ServeHTTP(writer, request)
	}))
	t.Cleanup(server.Close)
	mock.url = server.URL
	return mock
}

func (mock *mockNDBC) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	recorder := httptest.NewRecorder()
	mock.respond(recorder, request)

	mock.mutex.Lock()
	mock.requestedPaths = append(mock.requestedPaths, request.URL.Path)
	mock.sentByteCount += recorder.Body.Len()
	mock.mutex.Unlock()

	writer.Header()["Content-Encoding"] = recorder.Header()["Content-Encoding"]
	writer.WriteHeader(recorder.Code)
	_, _ = recorder.Body.WriteTo(writer)
}

func (mock *mockNDBC) respond(writer http.ResponseWriter, request *http.Request) {
	for pathPart, handler := range mock.overrides {
		if strings.Contains(request.URL.Path, pathPart) {
			handler(writer, request)
			return
		}
	}
	content, exists := mock.formatContent(request.URL.Path)
	switch {
	case !exists:
		http.NotFound(writer, request)
	case request.Header.Get("Accept-Encoding") == "gzip":
		// Like NDBC, the mock ignores Range when it compresses.
		writer.Header().Set("Content-Encoding", "gzip")
		compressor, _ := gzip.NewWriterLevel(writer, gzip.BestSpeed)
		_, _ = compressor.Write([]byte(content))
		_ = compressor.Close()
	default:
		http.ServeContent(writer, request, "", time.Time{}, strings.NewReader(content))
	}
}

func (mock *mockNDBC) formatContent(urlPath string) (content string, exists bool) {
	newestTime := mock.clock.now().Truncate(rowInterval)
	switch urlPath {
	case "/activestations.xml":
		return mock.formatStationList(), true
	case "/data/latest_obs/latest_obs.txt":
		return mock.formatLatestRows(newestTime), true
	}
	stem, extension, _ := strings.Cut(path.Base(urlPath), ".")
	for _, station := range mock.stations {
		if station.id == strings.TrimSuffix(stem, "_5day") && slices.Contains(station.extensions, extension) {
			return station.formatFile(extension, newestTime, mock.historyDuration), true
		}
	}
	return "", false
}

func (mock *mockNDBC) formatStationList() string {
	var file bytes.Buffer
	for _, station := range mock.stations {
		if !station.isUnlisted {
			fmt.Fprintf(&file, `<station id="%s" lat="30" lon="-120" name="OUTER BANK - 9 NM West" type="%s"/>`,
				strings.ToLower(station.id), station.stationType)
		}
	}
	return "<stations>" + file.String() + "</stations>"
}

func (mock *mockNDBC) formatLatestRows(newestTime time.Time) string {
	file := bytes.NewBufferString(latestHeader)
	for _, station := range mock.stations {
		if station.lastRowTime.IsZero() {
			fmt.Fprintf(file, "%-8s 36.500 -122.500 %s 310   7.0   9.0 %4s  MM   MM  MM 1015.3    MM  11.9  12.7   9.0   MM     MM\n",
				station.id, newestTime.Format("2006 01 02 15 04"), station.formatHeight(newestTime))
		}
	}
	return file.String()
}

func (mock *mockNDBC) resetCounters() {
	mock.requestedPaths, mock.sentByteCount = nil, 0
}

func (mock *mockNDBC) countRequests(pathPart string) (requestCount int) {
	for _, requestedPath := range mock.requestedPaths {
		if strings.Contains(requestedPath, pathPart) {
			requestCount++
		}
	}
	return requestCount
}

func respondWith(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		_, _ = writer.Write([]byte(body))
	}
}
