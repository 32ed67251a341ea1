// Package apitest is a test client that checks every response against openapi.yaml.
package apitest

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"
)

// Client sends requests to the API and fails its test on a response that breaks the contract.
type Client struct {
	t       testing.TB
	baseURL string
}

// Response is a complete response. Body is decompressed.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// NewClient serves handler on a loopback port until the test ends.
func NewClient(tb testing.TB, handler http.Handler) *Client {
	tb.Helper()
	server := httptest.NewServer(handler)
	tb.Cleanup(server.Close)
	return NewRemoteClient(tb, server.URL)
}

// NewRemoteClient returns a client of the API that runs at baseURL.
func NewRemoteClient(tb testing.TB, baseURL string) *Client {
	tb.Helper()
	return &Client{t: tb, baseURL: baseURL}
}

// Get requests a root-relative target.
func (c *Client) Get(target string) Response {
	c.t.Helper()
	return c.Send(http.MethodGet, target, nil, nil)
}

// Post sends body as Send does.
func (c *Client) Post(target string, body any) Response {
	c.t.Helper()
	return c.Send(http.MethodPost, target, body, nil)
}

// Send makes any request. A string body is sent as it is, and any other body as JSON.
func (c *Client) Send(method, target string, body any, headers map[string]string) Response {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+target, c.encodeBody(body))
	require.NoError(c.t, err)
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	// An explicit value keeps net/http from removing Content-Encoding from the response.
	request.Header.Set("Accept-Encoding", "gzip")
	for name, value := range headers {
		request.Header.Set(name, value)
	}

	httpResponse, err := http.DefaultClient.Do(request)
	require.NoError(c.t, err)
	defer httpResponse.Body.Close()
	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: c.readBody(httpResponse)}
	require.NoError(c.t, validateResponse(request, response), "%s %s breaks openapi.yaml", method, target)
	return response
}

func (c *Client) encodeBody(body any) io.Reader {
	switch body := body.(type) {
	case nil:
		return nil
	case string:
		return bytes.NewBufferString(body)
	default:
		encoded, err := json.Marshal(body)
		require.NoError(c.t, err)
		return bytes.NewReader(encoded)
	}
}

func (c *Client) readBody(response *http.Response) []byte {
	reader := response.Body
	if response.Header.Get("Content-Encoding") == "gzip" {
		var err error
		reader, err = gzip.NewReader(reader)
		require.NoError(c.t, err)
	}
	body, err := io.ReadAll(reader)
	require.NoError(c.t, err)
	return body
}

// Decode requires the response to have expectedStatus and returns its JSON body.
func Decode[Body any](tb testing.TB, response Response, expectedStatus int) Body {
	tb.Helper()
	require.Equal(tb, expectedStatus, response.Status, "body: %s", response.Body)
	var body Body
	require.NoError(tb, json.Unmarshal(response.Body, &body))
	return body
}
