// Package process gives the commands their logger, their signal handling and their exit status.
package process

import (
	"context"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"offing/server/internal/config"
)

// Run calls run with a JSON logger and a context that SIGINT or SIGTERM cancels. A second signal
// ends the process at once. When run fails, the process exits with status 1.
func Run(run func(context.Context, *slog.Logger) error) {
	ctx, stopSignals := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stopSignals)

	settings, err := config.LoadLogging(os.Environ())
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	if err == nil {
		err = run(ctx, logger)
	}
	if err != nil {
		logger.Error("process failed", "error", err)
		os.Exit(1)
	}
}
