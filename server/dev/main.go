// Command dev runs the API and the worker in one process, against a NOAA stub and an adjustable clock.
package main

import (
	"context"
	"flag"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"offing/server/dev/devserver"
	"offing/server/dev/noaastub"
)

func main() {
	options := devserver.Options{Environment: os.Environ(), Output: os.Stdout, GridSpacingDegrees: noaastub.RealGridSpacingDegrees}
	flag.BoolVar(&options.IsLive, "live", false, "read NOAA's servers instead of the stub")
	flag.BoolVar(&options.IsFresh, "fresh", false, "drop the database and delete the model steps first")
	flag.Parse()

	ctx, stopSignals := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// A second signal ends the process at once.
	context.AfterFunc(ctx, stopSignals)
	if err := devserver.Run(ctx, options); err != nil && ctx.Err() == nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}
