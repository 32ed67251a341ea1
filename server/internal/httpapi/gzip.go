package httpapi

import (
	"bytes"
	"strconv"
	"strings"
	"sync"

	"github.com/klauspost/compress/gzip"
)

var (
	fastestCompressor = newGzipCompressor(gzip.BestSpeed)
	// smallestCompressor suits a body that is compressed once and sent to many clients.
	smallestCompressor = newGzipCompressor(gzip.BestCompression)
)

// gzipCompressor reuses its writers, since each allocates about 1 MB.
type gzipCompressor struct{ writers sync.Pool }

func newGzipCompressor(level int) *gzipCompressor {
	return &gzipCompressor{writers: sync.Pool{New: func() any {
		writer, _ := gzip.NewWriterLevel(nil, level) // Fails only for an invalid level.
		return writer
	}}}
}

func (compressor *gzipCompressor) compress(body []byte) []byte {
	const typicalCompressionRatio = 8
	writer := compressor.writers.Get().(*gzip.Writer)
	defer compressor.writers.Put(writer)
	compressed := bytes.NewBuffer(make([]byte, 0, len(body)/typicalCompressionRatio))
	writer.Reset(compressed)
	// Writes to a bytes.Buffer cannot fail.
	_, _ = writer.Write(body)
	_ = writer.Close()
	return compressed.Bytes()
}

func acceptsGzip(acceptEncoding string) bool {
	for entry := range strings.SplitSeq(acceptEncoding, ",") {
		coding, parameter, _ := strings.Cut(entry, ";")
		if strings.EqualFold(strings.TrimSpace(coding), "gzip") {
			weight, err := strconv.ParseFloat(strings.TrimPrefix(strings.TrimSpace(parameter), "q="), 64)
			return err != nil || weight > 0
		}
	}
	return false
}
