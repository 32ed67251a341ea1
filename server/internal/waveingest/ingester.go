// Package waveingest keeps the wave model store current from NOMADS. It links ecCodes, so the API must not
// import it.
package waveingest

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime"
	"time"

	"offing/server/internal/nomads"
	"offing/server/internal/wavemodel"
)

// maxDefaultParallelism bounds memory on large machines: each decoder holds about 25 MB.
const maxDefaultParallelism = 4

func getDefaultParallelism() int { return min(runtime.GOMAXPROCS(0), maxDefaultParallelism) }

// Options configures an Ingester.
type Options struct {
	GridDirectory string
	NOMADS        nomads.Options
	// HorizonHours is how far past the current hour to ingest, at most MaxHorizonHours.
	HorizonHours int
	// DecodeParallelism is the number of fields decoded at once. Zero selects one per core, up to 4.
	DecodeParallelism int
	Now               func() time.Time
	Logger            *slog.Logger
}

// Ingester downloads, validates and publishes model steps. It is not safe for concurrent use.
type Ingester struct {
	options    Options
	client     *nomads.Client
	rejections map[wavemodel.StepID]rejection
}

// New validates options and returns an Ingester.
func New(options Options) (*Ingester, error) {
	if options.HorizonHours < 0 || options.HorizonHours > MaxHorizonHours {
		return nil, fmt.Errorf("the forecast horizon is %d hours, expected 0 to %d", options.HorizonHours, MaxHorizonHours)
	}
	options.DecodeParallelism = cmp.Or(options.DecodeParallelism, getDefaultParallelism())
	client, err := nomads.NewClient(options.NOMADS)
	if err != nil {
		return nil, err
	}
	return &Ingester{options: options, client: client, rejections: map[wavemodel.StepID]rejection{}}, nil
}

// Run makes one pass over the schedule: it publishes each step that is missing, corrupt or available from
// a newer cycle, and prunes. It is meant to be called every few minutes, and resumes wherever an earlier
// pass stopped. A pass that finds another in progress, in any process, does nothing.
func (i *Ingester) Run(ctx context.Context) (err error) {
	writer, err := wavemodel.OpenWriter(i.options.GridDirectory)
	if errors.Is(err, wavemodel.ErrLocked) {
		i.options.Logger.Info("model ingest skipped", "reason", err)
		return nil
	}
	if err != nil {
		return fmt.Errorf("open the model store: %w", err)
	}
	defer func() { err = errors.Join(err, writer.Close()) }()

	current := &pass{Ingester: i, writer: writer, now: i.options.Now(), failureStreaks: map[streakKey]int{}}
	// Pruning first makes room. Pruning last removes an old step that was kept while no current one existed.
	if err := current.prune(); err != nil {
		return err
	}
	return errors.Join(current.updateAllSteps(ctx), current.prune())
}
