package ndbc

import (
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestMalformedLinesAreReportedToTheClientsLogger(t *testing.T) {
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		_, _ = io.WriteString(writer, "#YY MM DD hh mm WVHT\n2027 01 10 04 20 1.5\nmalformed\n")
	}))
	defer server.Close()
	var log strings.Builder
	client := NewClient(server.URL, slog.New(slog.NewTextHandler(&log, nil)))

	_, err := client.FetchRecentRows(t.Context(), "46026", WeatherSeries)

	require.NoError(t, err)
	assert.Contains(t, log.String(), "lineCount=1")
}
