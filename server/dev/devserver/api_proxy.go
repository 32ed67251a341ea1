package devserver

import (
	"bytes"
	"maps"
	"net/http"
	"net/http/httptest"

	"github.com/gin-gonic/gin"
)

func (s *server) forwardToAPI(c *gin.Context) {
	s.mutex.RLock()
	defer s.mutex.RUnlock()
	writer := revalidatingWriter{c.Writer}
	switch {
	case s.api == nil:
		c.AbortWithStatus(http.StatusServiceUnavailable)
	case c.Request.URL.Path == "/grid" && s.settings.mode != simulatedMode:
		s.serveGridWithModeURLs(writer, c.Request)
	default:
		s.api.Handler.ServeHTTP(writer, c.Request)
	}
}

// serveGridWithModeURLs adds the mode to the texture URLs. The app stores textures by URL, and would
// otherwise draw those that another mode served for the same cycle and hour.
func (s *server) serveGridWithModeURLs(writer http.ResponseWriter, request *http.Request) {
	request.Header.Del("Accept-Encoding")
	response := httptest.NewRecorder()
	s.api.Handler.ServeHTTP(response, request)

	response.Header().Del("Content-Length")
	maps.Copy(writer.Header(), response.Header())
	writer.WriteHeader(response.Code)
	_, _ = writer.Write(bytes.ReplaceAll(response.Body.Bytes(), []byte(`.png"`), []byte(`.png?data=`+s.settings.mode+`"`)))
}

// revalidatingWriter stops clients from reusing a response, which would outlive a change of the clock or the mode.
type revalidatingWriter struct{ http.ResponseWriter }

func (w revalidatingWriter) WriteHeader(status int) {
	if w.Header().Get("Cache-Control") != "no-store" {
		w.Header().Set("Cache-Control", "no-cache")
	}
	w.ResponseWriter.WriteHeader(status)
}
