package httpapi

import (
	"context"
	"time"

	"github.com/gin-gonic/gin"
)

const (
	cacheNever     = "no-store"
	cacheImmutable = "public, max-age=31536000, immutable"
	// The app keeps its own cache and decides when to refetch, so only a CDN may reuse a response.
	cacheSharedOneMinute = "public, max-age=0, s-maxage=60"

	// databaseTimeout turns an unresponsive database into a prompt 503.
	databaseTimeout = 2 * time.Second
)

type routePolicy struct {
	cacheControl string
	usesDatabase bool
}

var routePolicies = map[string]routePolicy{
	"/grid": {cacheControl: cacheSharedOneMinute},
	"/textures/:cycleHour/:validHour/:textureName": {cacheControl: cacheImmutable},
	"/cell":          {cacheControl: cacheSharedOneMinute},
	"/forecast":      {cacheControl: cacheSharedOneMinute},
	"/buoys":         {cacheControl: cacheSharedOneMinute, usesDatabase: true},
	"/buoys/:id/obs": {cacheControl: cacheSharedOneMinute, usesDatabase: true},
	"/reports":       {cacheControl: cacheNever, usesDatabase: true},
	"/reports/:id":   {cacheControl: cacheNever, usesDatabase: true},
	"/healthz":       {cacheControl: cacheNever},
	"/readyz":        {cacheControl: cacheNever},
}

// applyRoutePolicy sets the Cache-Control of a successful response and the request's deadline.
func applyRoutePolicy(c *gin.Context) {
	policy := routePolicies[c.FullPath()]
	c.Header("Cache-Control", policy.cacheControl)
	c.Header("X-Content-Type-Options", "nosniff")
	if policy.usesDatabase {
		ctx, cancel := context.WithTimeout(c.Request.Context(), databaseTimeout)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)
	}
	c.Next()
}
