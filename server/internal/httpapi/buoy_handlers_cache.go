package httpapi

import (
	"bytes"
	"compress/gzip"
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
	encoded, err := encodeJSON(list)
	if err != nil {
		return nil, err
	}
	encoded.getGzipBody = sync.OnceValue(func() []byte { return compressToMinimum(encoded.body) })
	// The list is empty only until the first poll, whose result must not wait for the entry to expire.
	if len(list.Buoys) > 0 {
		cache.encoded, cache.loadTime = encoded, now
	}
	return encoded, nil
}

// compressToMinimum is slower than compressBody and its result is smaller, which suits a body that is
// compressed once a minute and downloaded by every client.
func compressToMinimum(body []byte) []byte {
	var compressed bytes.Buffer
	// Neither a valid level nor a write to a bytes.Buffer can fail.
	writer, _ := gzip.NewWriterLevel(&compressed, gzip.BestCompression)
	_, _ = writer.Write(body)
	_ = writer.Close()
	return compressed.Bytes()
}
