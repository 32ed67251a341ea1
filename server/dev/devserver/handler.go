package devserver

import (
	"context"
	"net/http"
	"net/netip"
	"net/url"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
)

// newHandler returns the API with CORS for the browser preview, and the control endpoints under /dev.
func (s *server) newHandler() http.Handler {
	router := gin.New()
	router.Use(clearWriteTimeout, cors.New(cors.Config{
		AllowOriginFunc: isLocalOrigin,
		AllowMethods:    []string{http.MethodGet, http.MethodPost, http.MethodDelete},
		AllowHeaders:    []string{"Authorization", "Content-Type", "If-None-Match"},
		ExposeHeaders:   []string{"Date", "ETag", "Retry-After"},
	}))
	control := router.Group("/dev", requireLoopbackClient)
	control.GET("/clock", s.respondWithClock)
	control.POST("/clock/advance", s.handleAdvance)
	control.POST("/reset", func(c *gin.Context) { s.runControl(c, s.reset) })
	router.NoRoute(s.forwardToAPI)
	return router
}

// clearWriteTimeout lets a request wait for start-up, or for a change of the clock.
func clearWriteTimeout(c *gin.Context) {
	_ = http.NewResponseController(c.Writer).SetWriteDeadline(time.Time{})
}

// isLocalOrigin keeps public web pages away from the control endpoints.
func isLocalOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	if err != nil {
		return false
	}
	address, err := netip.ParseAddr(parsed.Hostname())
	return parsed.Hostname() == "localhost" || (err == nil && (address.IsLoopback() || address.IsPrivate()))
}

func requireLoopbackClient(c *gin.Context) {
	if client, err := netip.ParseAddrPort(c.Request.RemoteAddr); err != nil || !client.Addr().IsLoopback() {
		c.AbortWithStatusJSON(http.StatusForbidden, gin.H{"error": "the /dev endpoints answer loopback clients only"})
	}
}

func (s *server) respondWithClock(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.JSON(http.StatusOK, gin.H{"now": s.clock.now().UTC().Truncate(time.Millisecond)})
}

func (s *server) handleAdvance(c *gin.Context) {
	var body struct {
		Seconds float64 `json:"seconds" binding:"min=1,max=31536000"`
	}
	if err := c.ShouldBindJSON(&body); err != nil {
		c.JSON(http.StatusBadRequest, gin.H{"error": `expected a JSON body with "seconds" from 1 to 31536000`})
		return
	}
	if s.settings.mode == liveMode {
		c.JSON(http.StatusConflict, gin.H{"error": "the clock cannot advance with -live, because NOAA has no future data"})
		return
	}
	s.runControl(c, func(ctx context.Context) error {
		return s.advanceClock(ctx, time.Duration(body.Seconds*float64(time.Second)))
	})
}

// runControl runs operation while no API request does. It completes even if the client disconnects.
func (s *server) runControl(c *gin.Context, operation func(context.Context) error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.api == nil {
		c.AbortWithStatus(http.StatusServiceUnavailable)
		return
	}
	if err := operation(s.lifetime); err != nil {
		s.logger.Error("control request failed", "route", c.FullPath(), "error", err)
		c.JSON(http.StatusInternalServerError, gin.H{"error": err.Error()})
		return
	}
	s.respondWithClock(c)
}
