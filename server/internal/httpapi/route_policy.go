package httpapi

import (
	"context"
	"fmt"
	"time"

	"github.com/gin-gonic/gin"
)

const (
	cacheNever     = "no-store"
	cacheImmutable = "public, max-age=31536000, immutable"
	// The app keeps its own cache and decides when to refetch, so only a CDN may reuse a response.
	cacheSharedPrefix    = "public, max-age=0, s-maxage="
	cacheSharedOneMinute = cacheSharedPrefix + "60"

	// stepTurnInterval covers the closest step, which changes at half past, and a forecast's first
	// step, which changes on the hour.
	stepTurnInterval = 30 * time.Minute

	// databaseTimeout turns an unresponsive database into a prompt 503.
	databaseTimeout = 2 * time.Second
)

type routePolicy struct {
	cacheControl string
	// followsCurrentStep marks a response that no cache may keep past the next step turn.
	followsCurrentStep bool
	usesDatabase       bool
}

var routePolicies = map[string]routePolicy{
	"/grid": {cacheControl: cacheSharedOneMinute, followsCurrentStep: true},
	"/textures/:cycleHour/:validHour/:textureName": {cacheControl: cacheImmutable},
	"/cell":          {cacheControl: cacheSharedOneMinute, followsCurrentStep: true},
	"/forecast":      {cacheControl: cacheSharedOneMinute, followsCurrentStep: true},
	"/buoys":         {cacheControl: cacheSharedOneMinute, usesDatabase: true},
	"/buoys/:id/obs": {cacheControl: cacheSharedOneMinute, usesDatabase: true},
	"/reports":       {cacheControl: cacheNever, usesDatabase: true},
	"/reports/:id":   {cacheControl: cacheNever, usesDatabase: true},
	"/healthz":       {cacheControl: cacheNever},
	"/readyz":        {cacheControl: cacheNever},
}

func (policy routePolicy) getCacheControl(now time.Time) string {
	untilStepTurn := now.Truncate(stepTurnInterval).Add(stepTurnInterval).Sub(now)
	if policy.followsCurrentStep && untilStepTurn < time.Minute {
		return fmt.Sprintf("%s%d", cacheSharedPrefix, untilStepTurn/time.Second)
	}
	return policy.cacheControl
}

// applyRoutePolicy sets the Cache-Control of a successful response and the request's deadline.
func (s *Server) applyRoutePolicy(c *gin.Context) {
	policy := routePolicies[c.FullPath()]
	c.Header("Cache-Control", policy.getCacheControl(s.Now()))
	c.Header("X-Content-Type-Options", "nosniff")
	if policy.usesDatabase {
		ctx, cancel := context.WithTimeout(c.Request.Context(), databaseTimeout)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)
	}
	c.Next()
}
