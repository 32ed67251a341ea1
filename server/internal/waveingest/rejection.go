package waveingest

import (
	"context"
	"maps"
	"time"

	"offing/server/internal/wavemodel"
)

// rejection records that a wave file was downloaded in full and failed validation.
type rejection struct {
	firstTime, lastTime time.Time
	err                 error
}

// isRetryDue doubles the delay with each attempt. A file that NOAA was still writing is soon read again, and one
// that stays damaged does not cost 12 MB in every pass.
func (r rejection) isRetryDue(now time.Time) bool {
	return now.Sub(r.lastTime) >= r.lastTime.Sub(r.firstTime)
}

// fetchWaves downloads and decodes a wave file. It repeats the error of a rejected one until a retry is due.
func (p *pass) fetchWaves(ctx context.Context, step wavemodel.StepID) (wavemodel.LayerData, error) {
	previous, wasRejected := p.rejections[step]
	if !wasRejected {
		previous.firstTime = p.now
	} else if !previous.isRetryDue(p.now) {
		return wavemodel.LayerData{}, previous.err
	}
	content, err := p.client.FetchWaveFile(ctx, p.getFile(step))
	if err != nil {
		return wavemodel.LayerData{}, err
	}
	data, err := DecodeLayer(ctx, content, step, wavemodel.WaveLayer, p.options.DecodeParallelism)
	if err != nil && ctx.Err() == nil {
		p.rejections[step] = rejection{firstTime: previous.firstTime, lastTime: p.now, err: err}
	}
	return data, err
}

func (p *pass) deleteOutdatedRejections() {
	maps.DeleteFunc(p.rejections, func(step wavemodel.StepID, _ rejection) bool {
		return p.now.Sub(step.CycleTime) > candidateCycleCount*cycleInterval
	})
}
