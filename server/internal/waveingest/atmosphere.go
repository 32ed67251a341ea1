package waveingest

import (
	"context"
	"errors"
	"sync"

	"offing/server/internal/nomads"
	"offing/server/internal/wavemodel"
)

// updateAtmosphere adds the atmosphere layers that a step lacks. They are optional, so a failure is only
// logged, and the next pass tries again.
func (p *pass) updateAtmosphere(ctx context.Context, step wavemodel.StepID) {
	layers := []wavemodel.Layer{wavemodel.GustLayer}
	if step.ValidTime.Sub(p.now) <= weatherHorizon {
		layers = append(layers, wavemodel.WeatherLayer)
	}
	fetchIndex := sync.OnceValues(func() (nomads.Index, error) { return p.client.FetchAtmosphereIndex(ctx, p.getFile(step)) })

	for _, layer := range layers {
		if p.isAtmosphereSuspended || !p.shouldRequest(step, layer) || p.writer.IsIntact(step, layer) {
			continue
		}
		index, err := fetchIndex()
		if err == nil {
			err = p.ingestAtmosphereLayer(ctx, step, layer, index)
		}
		p.recordResult(step, layer, err)
		// More requests would prolong a block, or make each wave step wait for a timeout.
		p.isAtmosphereSuspended = errors.Is(err, nomads.ErrThrottled) || errors.Is(err, nomads.ErrStalled)
		if err != nil && ctx.Err() == nil {
			p.options.Logger.Warn("atmosphere layer unavailable", "layer", layer.Name, "step", step.String(), "error", err)
		}
	}
}

func (p *pass) ingestAtmosphereLayer(ctx context.Context, step wavemodel.StepID, layer wavemodel.Layer, index nomads.Index) error {
	var content []byte
	for _, field := range layer.ListFields() {
		byteRange, err := index.FindRange(fieldSources[field].variable, step.CycleTime, step.ForecastHour())
		if err != nil {
			return err
		}
		message, err := p.client.FetchAtmosphereRange(ctx, p.getFile(step), byteRange)
		if err != nil {
			return err
		}
		content = append(content, message...)
	}
	// A stale index yields bytes that fail the framing or header checks here.
	data, err := DecodeLayer(ctx, content, step, layer, p.options.DecodeParallelism)
	if err != nil {
		return err
	}
	return p.writer.Publish(data)
}
