package waveingest

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"offing/server/internal/nomads"
	"offing/server/internal/wavemodel"
)

// maxFailureStreak is the number of consecutive failures after which a pass stops requesting a layer of a
// cycle. One bad file does not hide the steps after it, and an unpublished cycle costs few requests.
const maxFailureStreak = 3

// pass is the state of one Run.
type pass struct {
	*Ingester
	writer                *wavemodel.Writer
	now                   time.Time
	failureStreaks        map[streakKey]int
	isAtmosphereSuspended bool
	// waveFailures are the damaged or failed downloads that the pass continued after.
	waveFailures []error
}

type streakKey struct {
	cycleTime time.Time
	layer     wavemodel.Layer
}

func (p *pass) shouldRequest(step wavemodel.StepID, layer wavemodel.Layer) bool {
	return p.failureStreaks[streakKey{step.CycleTime, layer}] < maxFailureStreak
}

func (p *pass) recordResult(step wavemodel.StepID, layer wavemodel.Layer, err error) {
	if key := (streakKey{step.CycleTime, layer}); err == nil {
		delete(p.failureStreaks, key)
	} else {
		p.failureStreaks[key]++
	}
}

func (p *pass) getFile(step wavemodel.StepID) nomads.File {
	return nomads.File{
		CycleTime: step.CycleTime, ForecastHour: step.ForecastHour(), IsOverdue: p.now.Sub(step.CycleTime) >= overdueCycleAge,
	}
}

func (p *pass) prune() error {
	p.deleteOutdatedRejections()
	latest := p.now.Add(time.Duration(p.options.HorizonHours+1) * time.Hour)
	if err := p.writer.Prune(p.now, p.now.Add(-pastRetention), latest); err != nil {
		return fmt.Errorf("prune the model store: %w", err)
	}
	return nil
}

func (p *pass) updateAllSteps(ctx context.Context) error {
	validTimes := listValidTimes(p.now, p.options.HorizonHours)
	missingCount := 0
	for index, validTime := range validTimes {
		isStored, err := p.updateStep(ctx, validTime, fmt.Sprintf("%d/%d", index+1, len(validTimes)))
		if err != nil {
			return errors.Join(append(p.waveFailures, err)...)
		}
		if !isStored {
			missingCount++
		}
	}
	if missingCount > 0 {
		return errors.Join(append(p.waveFailures, fmt.Errorf("%d of %d model steps are in no recent cycle", missingCount, len(validTimes)))...)
	}
	return errors.Join(p.waveFailures...)
}

// updateStep leaves validTime with a single step, from the newest cycle that can be had. It returns an
// error only if the pass cannot continue.
func (p *pass) updateStep(ctx context.Context, validTime time.Time, progress string) (isStored bool, err error) {
	storedSteps, err := p.writer.ListSteps(validTime)
	if err != nil {
		return false, err
	}
	var best wavemodel.StepID
	if index := slices.IndexFunc(storedSteps, func(step wavemodel.StepID) bool {
		return p.writer.IsIntact(step, wavemodel.WaveLayer)
	}); index >= 0 {
		best = storedSteps[index]
	}

	for _, cycleTime := range listCandidateCycles(p.now) {
		candidate := wavemodel.StepID{CycleTime: cycleTime, ValidTime: validTime}
		if !cycleTime.After(best.CycleTime) || !p.shouldRequest(candidate, wavemodel.WaveLayer) {
			continue
		}
		isPublished, err := p.ingestWaves(ctx, candidate)
		if err != nil {
			return false, err
		}
		if isPublished {
			best = candidate
			p.options.Logger.Info("model step published", "progress", progress, "validTime", validTime, "cycleTime", cycleTime)
		}
	}
	if best.CycleTime.IsZero() {
		return false, nil
	}

	for _, step := range storedSteps {
		if !step.CycleTime.Equal(best.CycleTime) {
			if err := p.writer.Retire(step, p.now); err != nil {
				return false, err
			}
		}
	}
	p.updateAtmosphere(ctx, best)
	return true, ctx.Err()
}

// ingestWaves returns an error only if the pass cannot continue.
func (p *pass) ingestWaves(ctx context.Context, step wavemodel.StepID) (isPublished bool, err error) {
	data, err := p.fetchWaves(ctx, step)
	if err == nil {
		if err = p.writer.Publish(data); err != nil && !errors.Is(err, wavemodel.ErrEmptyLayer) {
			return false, fmt.Errorf("publish step %s: %w", step, err)
		}
	}
	if ctx.Err() != nil || errors.Is(err, nomads.ErrThrottled) {
		return false, errors.Join(err, ctx.Err())
	}
	p.recordResult(step, wavemodel.WaveLayer, err)
	if err != nil && !errors.Is(err, nomads.ErrNotPublished) {
		p.waveFailures = append(p.waveFailures, fmt.Errorf("ingest step %s: %w", step, err))
	}
	return err == nil, nil
}
