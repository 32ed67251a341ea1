package httpapi

import (
	"fmt"
	"log/slog"
	"runtime"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"offing/server/internal/metrics"
)

// recordRequests logs and counts each request. It records nothing that the client chose: a path,
// query, header or address could locate a user.
func recordRequests(logger *slog.Logger, requestMetrics metrics.Requests) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()

		route, status, duration := getRouteName(c), c.Writer.Status(), time.Since(startTime)
		requestMetrics.Observe(route, status, duration)

		level := slog.LevelInfo
		attributes := []slog.Attr{slog.String("route", route), slog.Int("status", status), slog.Duration("duration", duration)}
		if lastError := c.Errors.Last(); lastError != nil {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", lastError.Error()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

// getRouteName returns the method and the route template, such as "GET /reports/:id".
func getRouteName(c *gin.Context) string {
	if c.FullPath() == "" {
		return "unmatched"
	}
	return c.Request.Method + " " + c.FullPath()
}

// recoverPanics turns a panic into a 500. The nil writer stops Gin from dumping the request.
func recoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, panicValue any) {
		respondWithError(c, fmt.Errorf("panic of type %T at %s", panicValue, formatCallStack()))
	})
}

// formatCallStack lists functions and lines. debug.Stack would add argument values, and the bits of
// a float64 argument can be a latitude.
func formatCallStack() string {
	const maxFrameCount = 32
	programCounters := make([]uintptr, maxFrameCount)
	frames := runtime.CallersFrames(programCounters[:runtime.Callers(1, programCounters)])
	var stack strings.Builder
	for hasNext := true; hasNext; {
		var frame runtime.Frame
		frame, hasNext = frames.Next()
		fmt.Fprintf(&stack, "\n%s:%d", frame.Function, frame.Line)
	}
	return stack.String()
}
