package ndbc

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"strings"
	"time"
)

// MaxConnections is the number of connections that a Client opens at most.
const MaxConnections = 4

const (
	requestTimeout = 30 * time.Second
	// The largest real file has 1.3 MB.
	maxFileBytes = 8 << 20
	wholeFile    = 0
)

var (
	// ErrNotFound means that NDBC has no such file, which is normal for many stations.
	ErrNotFound = errors.New("NDBC file not found")
	// ErrThrottled means that NDBC refuses requests from this client for now.
	ErrThrottled = errors.New("NDBC is throttling requests")
)

// Series is a kind of station data and the files that hold it.
type Series struct {
	// The first extension exists in 5day2/ too. The others are alternatives in realtime2/.
	extensions      []string
	recentByteCount int
}

var (
	// WeatherSeries is the .txt file, or .drift for stations without one. A recent read has 11 rows.
	WeatherSeries = Series{[]string{"txt", "drift"}, 1280}
	// SplitSeries is the .spec file. A recent read has 5 rows.
	SplitSeries = Series{[]string{"spec"}, 512}
)

// Client reads files from an NDBC server. It is safe for concurrent use.
type Client struct {
	baseURL    string
	httpClient *http.Client
	logger     *slog.Logger
}

// NewClient returns a client for the server at baseURL. logger receives a warning for malformed lines.
func NewClient(baseURL string, logger *slog.Logger) *Client {
	transport := &http.Transport{
		Proxy:               http.ProxyFromEnvironment,
		MaxConnsPerHost:     MaxConnections,
		MaxIdleConnsPerHost: MaxConnections,
		IdleConnTimeout:     time.Minute,
	}
	return &Client{strings.TrimSuffix(baseURL, "/"), &http.Client{Transport: transport, Timeout: requestTimeout}, logger}
}

// FetchStationList returns every listed station.
func (client *Client) FetchStationList(ctx context.Context) ([]Station, error) {
	content, err := client.download(ctx, "/activestations.xml", wholeFile)
	if err != nil {
		return nil, err
	}
	return ParseStationList(content)
}

// FetchLatestRows returns the newest row of each station that reported in about the last 3 hours.
func (client *Client) FetchLatestRows(ctx context.Context) ([]LatestRow, error) {
	return fetchTable(ctx, client, "/data/latest_obs/latest_obs.txt", wholeFile, ParseLatestObservations)
}

// FetchRecentRows returns a station's newest rows, from a ranged read.
func (client *Client) FetchRecentRows(ctx context.Context, stationID string, series Series) ([]Row, error) {
	return client.fetchRealtimeFile(ctx, stationID, series, series.recentByteCount)
}

// FetchHistory returns a station's 5-day file, or its 45-day file when that one is absent or unusable.
func (client *Client) FetchHistory(ctx context.Context, stationID string, series Series) ([]Row, error) {
	path := fmt.Sprintf("/data/5day2/%s_5day.%s", stationID, series.extensions[0])
	rows, err := fetchTable(ctx, client, path, wholeFile, ParseStationFile)
	if err == nil || errors.Is(err, ErrThrottled) {
		return rows, err
	}
	return client.fetchRealtimeFile(ctx, stationID, series, wholeFile)
}

func (client *Client) fetchRealtimeFile(
	ctx context.Context, stationID string, series Series, byteCount int,
) (rows []Row, err error) {
	for _, extension := range series.extensions {
		path := fmt.Sprintf("/data/realtime2/%s.%s", stationID, extension)
		rows, err = fetchTable(ctx, client, path, byteCount, ParseStationFile)
		if !errors.Is(err, ErrNotFound) {
			break
		}
	}
	return rows, err
}

func fetchTable[T any](
	ctx context.Context, client *Client, path string, byteCount int, parse func([]byte) (Table[T], error),
) ([]T, error) {
	content, err := client.download(ctx, path, byteCount)
	if err != nil {
		return nil, err
	}
	table, err := parse(content)
	if err != nil {
		return nil, fmt.Errorf("parse %s: %w", path, err)
	}
	if table.SkippedLineCount > 0 {
		client.logger.WarnContext(ctx, "skipped malformed NDBC lines", "path", path, "lineCount", table.SkippedLineCount)
	}
	return table.Rows, nil
}

// download returns the first byteCount bytes of a file, or more when the server ignores the range.
func (client *Client) download(ctx context.Context, path string, byteCount int) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, client.baseURL+path, nil)
	if err != nil {
		return nil, fmt.Errorf("build request for %s: %w", path, err)
	}
	request.Header.Set("User-Agent", "Offing")
	if byteCount != wholeFile {
		request.Header.Set("Range", fmt.Sprintf("bytes=0-%d", byteCount-1))
		// NDBC ignores Range when it compresses.
		request.Header.Set("Accept-Encoding", "identity")
	}
	response, err := client.httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer func() { _ = response.Body.Close() }()

	// An error body is read too, so that the connection can be reused.
	content, err := io.ReadAll(http.MaxBytesReader(nil, response.Body, maxFileBytes))
	if err != nil {
		return nil, fmt.Errorf("read %s: %w", path, err)
	}
	switch response.StatusCode {
	case http.StatusOK, http.StatusPartialContent:
		return content, nil
	case http.StatusNotFound:
		return nil, fmt.Errorf("%w: %s", ErrNotFound, path)
	case http.StatusTooManyRequests:
		return nil, fmt.Errorf("%w: %s", ErrThrottled, path)
	default:
		return nil, fmt.Errorf("GET %s: status %d", path, response.StatusCode)
	}
}
