package httpapi

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"offing/server/internal/metrics"
)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewHandler returns the API with its middleware.
func NewHandler(dependencies Dependencies) (http.Handler, error) {
	validator, err := newRequestValidator()
	if err != nil {
		return nil, err
	}

	router := gin.New()
	router.HandleMethodNotAllowed = true
	router.RedirectTrailingSlash = false
	// A proxy that appends to X-Forwarded-For usually passes a client's X-Real-IP on unchanged.
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(dependencies.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies: %w", err)
	}

	server := &Server{Dependencies: dependencies}
	server.registerDataAgeMetrics()
	router.Use(
		recordRequests(dependencies.Logger, metrics.NewRequests(dependencies.MetricsRegisterer)),
		recoverPanics(),
		server.applyRoutePolicy,
		validator.validateRequest,
	)
	router.NoRoute(func(c *gin.Context) { respondWithError(c, errRouteNotFound) })
	router.NoMethod(func(c *gin.Context) { respondWithError(c, errMethodNotAllowed) })
	RegisterHandlersWithOptions(router, server, GinServerOptions{ErrorHandler: respondWithBindingError})
	return router, nil
}
