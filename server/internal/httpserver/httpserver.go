// Package httpserver runs an HTTP listener with limits for slow clients and a graceful shutdown.
package httpserver

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"
)

const (
	// readTimeout covers the headers and the body, which is at most 4 kB.
	readTimeout = 5 * time.Second
	// writeTimeout admits a 180 kB texture at 50 kbit/s.
	writeTimeout = 30 * time.Second
	// idleTimeout exceeds the 60 s of common proxies, so that the proxy closes an idle connection first.
	idleTimeout     = 75 * time.Second
	shutdownTimeout = 10 * time.Second
	maxHeaderBytes  = 16 << 10
)

// Serve listens on address until ctx ends, then waits for the requests in progress. The name
// identifies the listener in logs and errors.
func Serve(ctx context.Context, name, address string, handler http.Handler, logger *slog.Logger) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("start %s listener: %w", name, err)
	}
	logger.InfoContext(ctx, "listening", "listener", name, "address", listener.Addr().String())

	server := &http.Server{
		Handler:        handler,
		ReadTimeout:    readTimeout,
		WriteTimeout:   writeTimeout,
		IdleTimeout:    idleTimeout,
		MaxHeaderBytes: maxHeaderBytes,
		// The messages of net/http name the client's address.
		ErrorLog: slog.NewLogLogger(slog.DiscardHandler, slog.LevelError),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve %s: %w", name, err)
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); errors.Is(err, context.DeadlineExceeded) {
		logger.WarnContext(ctx, "closing connections that outlasted the shutdown timeout", "listener", name)
	}
	return server.Close()
}
