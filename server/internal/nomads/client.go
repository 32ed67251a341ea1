// Package nomads downloads GFS wave and atmosphere files from NOAA's NOMADS server or a mirror of it.
package nomads

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"strings"
	"time"
)

// The paths of GFS v16. A template is relative to the base URL, with {date} for the cycle's YYYYMMDD,
// {cycle} for its two-digit hour and {step} for the three-digit forecast hour.
const (
	DefaultWavePathTemplate       = "gfs.{date}/{cycle}/wave/gridded/gfswave.t{cycle}z.global.0p25.f{step}.grib2"
	DefaultAtmospherePathTemplate = "gfs.{date}/{cycle}/atmos/gfs.t{cycle}z.pgrb2.0p25.f{step}"
)

const (
	// DefaultRequestInterval allows 30 requests a minute, a quarter of NOMADS' limit.
	DefaultRequestInterval = 2 * time.Second
	// DefaultStallTimeout is how long a download may go without receiving a byte.
	DefaultStallTimeout = 30 * time.Second

	// Requests extend a block, so the back-off is long: 5 to 40 minutes at the default interval.
	initialBackoffIntervals = 150
	maxBackoffDoublings     = 3

	maxWaveFileBytes = 64 << 20
	maxMessageBytes  = 8 << 20
	maxIndexBytes    = 1 << 20
)

// The failures that callers treat differently from a damaged download.
var (
	ErrNotPublished = errors.New("the file is not published")
	ErrThrottled    = errors.New("the server is throttling requests")
	ErrStalled      = errors.New("the download stalled")
)

// Options configures a Client. Only BaseURL is required; a zero value selects the default.
type Options struct {
	BaseURL                string
	WavePathTemplate       string
	AtmospherePathTemplate string
	// RequestInterval is the least time between requests. The back-off is a multiple of it.
	RequestInterval time.Duration
	StallTimeout    time.Duration
}

// File identifies a model file.
type File struct {
	CycleTime    time.Time
	ForecastHour int
	// IsOverdue says that the file was published long ago. NOMADS answers 403 both for an unpublished
	// file and to a blocked client, and only this tells them apart.
	IsOverdue bool
}

// Client paces its requests. It is not safe for concurrent use.
type Client struct {
	options         Options
	nextRequestTime time.Time
	backoffEndTime  time.Time
	throttleCount   int
}

// NewClient returns a client, or an error if a template would give different files the same URL.
func NewClient(options Options) (*Client, error) {
	options.WavePathTemplate = cmp.Or(options.WavePathTemplate, DefaultWavePathTemplate)
	options.AtmospherePathTemplate = cmp.Or(options.AtmospherePathTemplate, DefaultAtmospherePathTemplate)
	options.RequestInterval = cmp.Or(options.RequestInterval, DefaultRequestInterval)
	options.StallTimeout = cmp.Or(options.StallTimeout, DefaultStallTimeout)
	for _, template := range []string{options.WavePathTemplate, options.AtmospherePathTemplate} {
		for _, placeholder := range []string{"{date}", "{cycle}", "{step}"} {
			if !strings.Contains(template, placeholder) {
				return nil, fmt.Errorf("path template %q lacks %s", template, placeholder)
			}
		}
	}
	return &Client{options: options}, nil
}

// FetchWaveFile downloads a whole wave file, which takes one request and cannot meet a stale index.
// Only this method starts a back-off, so trouble with the optional atmosphere files never delays waves.
func (c *Client) FetchWaveFile(ctx context.Context, file File) ([]byte, error) {
	content, err := c.fetch(ctx, request{url: c.buildURL(c.options.WavePathTemplate, file), file: file, maxBytes: maxWaveFileBytes})
	switch {
	case err == nil:
		c.throttleCount = 0
	case errors.Is(err, ErrThrottled) && !c.isBackingOff():
		backoff := initialBackoffIntervals * c.options.RequestInterval << min(c.throttleCount, maxBackoffDoublings)
		c.backoffEndTime = time.Now().Add(backoff)
		c.throttleCount++
	}
	return content, err
}

// FetchAtmosphereIndex downloads the index of an atmosphere file.
func (c *Client) FetchAtmosphereIndex(ctx context.Context, file File) (Index, error) {
	url := c.buildURL(c.options.AtmospherePathTemplate, file) + ".idx"
	content, err := c.fetch(ctx, request{url: url, file: file, maxBytes: maxIndexBytes})
	if err != nil {
		return nil, err
	}
	return ParseIndex(content)
}

// FetchAtmosphereRange downloads one message of an atmosphere file, which is over 500 MB in all.
func (c *Client) FetchAtmosphereRange(ctx context.Context, file File, byteRange ByteRange) ([]byte, error) {
	url := c.buildURL(c.options.AtmospherePathTemplate, file)
	return c.fetch(ctx, request{url: url, file: file, maxBytes: maxMessageBytes, rangeHeader: byteRange.formatHeader()})
}

func (c *Client) buildURL(template string, file File) string {
	path := strings.NewReplacer(
		"{date}", file.CycleTime.UTC().Format("20060102"),
		"{cycle}", file.CycleTime.UTC().Format("15"),
		"{step}", fmt.Sprintf("%03d", file.ForecastHour),
	).Replace(template)
	return strings.TrimRight(c.options.BaseURL, "/") + "/" + strings.TrimLeft(path, "/")
}

func (c *Client) isBackingOff() bool { return time.Now().Before(c.backoffEndTime) }

func (c *Client) fetch(ctx context.Context, request request) ([]byte, error) {
	if c.isBackingOff() {
		return nil, fmt.Errorf("%w: backing off until %s", ErrThrottled, c.backoffEndTime.UTC().Format(time.RFC3339))
	}
	select {
	case <-ctx.Done():
		return nil, ctx.Err()
	case <-time.After(time.Until(c.nextRequestTime)):
	}
	c.nextRequestTime = time.Now().Add(c.options.RequestInterval)

	content, err := download(ctx, request, c.options.StallTimeout)
	if err != nil {
		return nil, fmt.Errorf("download %s: %w", request.url, err)
	}
	return content, nil
}
