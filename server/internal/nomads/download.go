package nomads

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"
)

// maxDownloadStallTimeouts limits a download that trickles without ever stalling: 10 minutes by default.
const maxDownloadStallTimeouts = 20

type request struct {
	url         string
	file        File
	rangeHeader string
	maxBytes    int64
}

// download returns a complete response body or an error, never part of a body.
func download(ctx context.Context, request request, stallTimeout time.Duration) ([]byte, error) {
	ctx, cancelTimeout := context.WithTimeoutCause(ctx, maxDownloadStallTimeouts*stallTimeout, ErrStalled)
	defer cancelTimeout()
	ctx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)
	stallTimer := time.AfterFunc(stallTimeout, func() { cancel(ErrStalled) })
	defer stallTimer.Stop()

	content, err := readResponse(ctx, request, func() { stallTimer.Reset(stallTimeout) })
	if err != nil && ctx.Err() != nil {
		return nil, context.Cause(ctx)
	}
	return content, err
}

func readResponse(ctx context.Context, request request, onProgress func()) ([]byte, error) {
	httpRequest, err := http.NewRequestWithContext(ctx, http.MethodGet, request.url, nil)
	if err != nil {
		return nil, err
	}
	httpRequest.Header.Set("User-Agent", "Offing")
	if request.rangeHeader != "" {
		httpRequest.Header.Set("Range", request.rangeHeader)
	}
	response, err := http.DefaultClient.Do(httpRequest)
	if err != nil {
		return nil, err
	}
	defer func() { _ = response.Body.Close() }()
	if err := checkStatus(response.StatusCode, request); err != nil {
		return nil, err
	}

	var content bytes.Buffer
	content.Grow(int(min(max(response.ContentLength, 0), request.maxBytes)) + bytes.MinRead)
	if _, err := content.ReadFrom(io.LimitReader(progressReader{response.Body, onProgress}, request.maxBytes+1)); err != nil {
		return nil, err
	}
	if int64(content.Len()) > request.maxBytes {
		return nil, fmt.Errorf("the response exceeds %d bytes", request.maxBytes)
	}
	if strings.HasPrefix(http.DetectContentType(content.Bytes()), "text/html") {
		return nil, fmt.Errorf("%w: HTML with status %d", ErrThrottled, response.StatusCode)
	}
	return content.Bytes(), nil
}

func checkStatus(status int, request request) error {
	expectedStatus := http.StatusOK
	if request.rangeHeader != "" {
		expectedStatus = http.StatusPartialContent
	}
	switch {
	case status == expectedStatus:
		return nil
	case status == http.StatusNotFound, status == http.StatusForbidden && !request.file.IsOverdue:
		return fmt.Errorf("%w: status %d", ErrNotPublished, status)
	// net/http follows real redirects, so a 302 here is NOMADS' throttling reply, which has no Location.
	case status == http.StatusForbidden, status == http.StatusFound, status == http.StatusTooManyRequests:
		return fmt.Errorf("%w: status %d", ErrThrottled, status)
	default:
		return fmt.Errorf("status is %d, expected %d", status, expectedStatus)
	}
}

type progressReader struct {
	reader     io.Reader
	onProgress func()
}

func (r progressReader) Read(buffer []byte) (int, error) {
	defer r.onProgress()
	return r.reader.Read(buffer)
}
