package httpapi

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func recordEncodedResponse(t *testing.T, value any, headerName, headerValue string) *httptest.ResponseRecorder {
	t.Helper()
	encoded, err := encodeJSON(value, fastestCompressor)
	require.NoError(t, err)
	router := gin.New()
	router.GET("/", func(c *gin.Context) { respondWithEncodedJSON(c, encoded) })
	request := httptest.NewRequest(http.MethodGet, "/", nil)
	request.Header.Set(headerName, headerValue)
	recorder := httptest.NewRecorder()
	router.ServeHTTP(recorder, request)
	return recorder
}

func TestContentCodingFollowsAcceptEncoding(t *testing.T) {
	for acceptEncoding, expectedCoding := range map[string]string{
		"gzip":                  "gzip",
		"br;q=1.0, GZIP; q=0.8": "gzip",
		"gzip;q=0":              "",
		"br":                    "",
		"":                      "",
	} {
		recorder := recordEncodedResponse(t, "body", "Accept-Encoding", acceptEncoding)

		assert.Equal(t, expectedCoding, recorder.Header().Get("Content-Encoding"), "for %q", acceptEncoding)
		assert.Equal(t, "Accept-Encoding", recorder.Header().Get("Vary"))
	}
}

func TestCurrentEntityTagInAListIsNotModified(t *testing.T) {
	entityTag := recordEncodedResponse(t, "body", "Accept", "*/*").Header().Get("ETag")

	recorder := recordEncodedResponse(t, "body", "If-None-Match", `"other", `+entityTag)

	assert.Equal(t, http.StatusNotModified, recorder.Code)
}

func TestOutdatedEntityTagGetsTheBody(t *testing.T) {
	entityTag := recordEncodedResponse(t, "old", "Accept", "*/*").Header().Get("ETag")

	recorder := recordEncodedResponse(t, "new", "If-None-Match", entityTag)

	assert.JSONEq(t, `"new"`, recorder.Body.String())
}
