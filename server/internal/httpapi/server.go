// Package httpapi serves the API that openapi.yaml defines. A handler receives a request that is
// already valid under that file, calls a domain package, and responds.
package httpapi

import (
	"log/slog"
	"time"

	"github.com/prometheus/client_golang/prometheus"

	"offing/server/internal/buoy"
	"offing/server/internal/report"
	"offing/server/internal/wavemodel"
)

// Dependencies is everything that the handlers and the middleware use.
type Dependencies struct {
	// MetricsRegisterer may be nil.
	MetricsRegisterer prometheus.Registerer

	Logger *slog.Logger
	Now    func() time.Time
	// TrustedProxies lists the CIDRs whose X-Forwarded-For header counts.
	TrustedProxies []string
	Buoys          *buoy.Store

	Reports            *report.Service
	ReportAddressLimit *report.AddressLimit

	Model *wavemodel.Store
	// ModelName and IsModelSimulated label the data in /grid.
	ModelName        string
	IsModelSimulated bool
}

// Server implements the generated ServerInterface.
type Server struct {
	Dependencies
	ServerInterface
	buoyListCache buoyListCache
}

func newServer(dependencies Dependencies) *Server {
	return &Server{
		Dependencies: dependencies,
	}
}
