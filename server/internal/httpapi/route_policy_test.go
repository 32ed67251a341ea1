package httpapi

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/wavemodel"
	"offing/server/internal/wavemodel/wavemodeltest"
)

func TestEveryRouteHasACachePolicy(t *testing.T) {
	validator, err := newRequestValidator()
	require.NoError(t, err)
	require.NotEmpty(t, validator)

	for route := range validator {
		assert.NotEmpty(t, routePolicies[route.template].cacheControl, route.template)
	}
}

func TestSharedCacheKeepsNoWaveResponsePastAStepTurn(t *testing.T) {
	store := wavemodeltest.NewStore(t)
	store.Publish(wavemodeltest.NewStepID(getModelHour(13)), wavemodel.WaveLayer, wavemodeltest.Everywhere(wavemodeltest.NewSea(2)))
	for timePastHour, expectedSeconds := range map[time.Duration]string{
		29*time.Minute + 42500*time.Millisecond: "17",
		30 * time.Minute:                        "60",
		59*time.Minute + 55*time.Second:         "5",
	} {
		client := newTestClient(t, Dependencies{Model: store.Store, Now: func() time.Time { return getModelHour(13).Add(timePastHour) }})
		for _, target := range []string{"/grid", "/cell?lat=0&lon=0", "/forecast?lat=0&lon=0"} {
			assert.Equal(t, "public, max-age=0, s-maxage="+expectedSeconds, client.Get(target).Header.Get("Cache-Control"), target)
		}
	}
}
