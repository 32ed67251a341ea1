package httpapi

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"sync"

	"github.com/gin-gonic/gin"
)

const jsonContentType = "application/json; charset=utf-8"

// encodedJSON is a response body that many requests can share.
type encodedJSON struct {
	body        []byte
	getGzipBody func() []byte
	entityTag   string
}

// encodeJSON marshals value for respondWithEncodedJSON, which compresses it at most once.
func encodeJSON(value any, compressor *gzipCompressor) (*encodedJSON, error) {
	body, err := json.Marshal(value)
	if err != nil {
		return nil, fmt.Errorf("marshal %T: %w", value, err)
	}
	digest := sha256.Sum256(body)
	return &encodedJSON{
		body:        body,
		getGzipBody: sync.OnceValue(func() []byte { return compressor.compress(body) }),
		// The tag is weak because both content codings share it.
		entityTag: fmt.Sprintf(`W/"%x"`, digest[:12]),
	}, nil
}

// respondWithEncodedJSON responds 200 with an ETag and gzip, or 304 when the client has that ETag.
func respondWithEncodedJSON(c *gin.Context, encoded *encodedJSON) {
	c.Header("ETag", encoded.entityTag)
	if strings.Contains(c.GetHeader("If-None-Match"), strings.TrimPrefix(encoded.entityTag, "W/")) {
		c.Header("Vary", "Accept-Encoding")
		c.Status(http.StatusNotModified)
		return
	}
	writeNegotiatedBody(c, encoded.body, encoded.getGzipBody)
}

// respondWithCompressedJSON responds 200 with gzip and no ETag. Bodies under about 1 kB are
// faster through c.JSON.
func respondWithCompressedJSON(c *gin.Context, value any) {
	body, err := json.Marshal(value)
	if err != nil {
		respondWithError(c, fmt.Errorf("marshal %T: %w", value, err))
		return
	}
	respondWithCompressedBody(c, body)
}

func respondWithCompressedBody(c *gin.Context, body []byte) {
	writeNegotiatedBody(c, body, func() []byte { return fastestCompressor.compress(body) })
}

func writeNegotiatedBody(c *gin.Context, body []byte, getGzipBody func() []byte) {
	c.Header("Vary", "Accept-Encoding")
	if acceptsGzip(c.GetHeader("Accept-Encoding")) {
		c.Header("Content-Encoding", "gzip")
		body = getGzipBody()
	}
	c.Data(http.StatusOK, jsonContentType, body)
}
