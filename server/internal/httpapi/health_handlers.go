package httpapi

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"offing/server/internal/buoy"
	"offing/server/internal/metrics"
)

// probeTimeout is under the 1 s that load balancers commonly allow a readiness check.
const probeTimeout = 500 * time.Millisecond

func (s *Server) GetHealth(c *gin.Context) {
	c.JSON(http.StatusOK, Health{Status: HealthStatusOk})
}

// GetReadiness stays 200 while the database is down or the data is old. Both affect every replica
// alike, and removing all replicas from the load balancer would stop the wave layer too.
func (s *Server) GetReadiness(c *gin.Context) {
	modelAge, err := s.getModelAge()
	if err != nil {
		respondWithError(c, err)
		return
	}
	buoyAge, err := s.getBuoyAge(c.Request.Context())
	readiness := Readiness{
		ModelAgeSeconds:     int(modelAge.Seconds()),
		IsDatabaseAvailable: err == nil || errors.Is(err, buoy.ErrNoObservations),
	}
	if err == nil {
		readiness.BuoyAgeSeconds = new(int(buoyAge.Seconds()))
	}
	c.JSON(http.StatusOK, readiness)
}

func (s *Server) registerDataAgeMetrics() {
	metrics.RegisterDataAge(s.MetricsRegisterer, "model", s.getModelAge)
	metrics.RegisterDataAge(s.MetricsRegisterer, "buoys", func() (time.Duration, error) {
		return s.getBuoyAge(context.Background())
	})
}

func (s *Server) getModelAge() (time.Duration, error) {
	step, err := s.Model.FindStep(s.Now())
	return s.Now().Sub(step.CycleTime), err
}

func (s *Server) getBuoyAge(ctx context.Context) (time.Duration, error) {
	ctx, cancel := context.WithTimeout(ctx, probeTimeout)
	defer cancel()
	newestTime, err := s.Buoys.GetNewestObservationTime(ctx)
	return s.Now().Sub(newestTime), err
}
