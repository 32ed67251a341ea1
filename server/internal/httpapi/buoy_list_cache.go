package httpapi

import (
	"context"
	"sync"
	"time"
)

const buoyListMaxAge = time.Minute

// buoyListCache holds the encoded /buoys body. The zero value is an empty cache.
type buoyListCache struct {
	// mutex stays locked during a load, so that concurrent requests share one query.
	mutex    sync.Mutex
	encoded  *encodedJSON
	loadTime time.Time
}

func (cache *buoyListCache) get(
	ctx context.Context, now time.Time, load func(context.Context) (BuoyList, error),
) (*encodedJSON, error) {
	cache.mutex.Lock()
	defer cache.mutex.Unlock()
	// Abs expires the entry when the clock is set back, too.
	if cache.encoded != nil && now.Sub(cache.loadTime).Abs() < buoyListMaxAge {
		return cache.encoded, nil
	}

	list, err := load(ctx)
	if err != nil {
		return nil, err
	}
	encoded, err := encodeJSON(list, smallestCompressor)
	if err != nil {
		return nil, err
	}
	// The list is empty only until the first poll, whose result must not wait for the entry to expire.
	if len(list.Buoys) > 0 {
		cache.encoded, cache.loadTime = encoded, now
	}
	return encoded, nil
}
