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
	Logger *slog.Logger
	Now    func() time.Time
	// MetricsRegisterer may be nil.
	MetricsRegisterer prometheus.Registerer
	// TrustedProxies lists the CIDRs whose X-Forwarded-For header counts.
	TrustedProxies []string

	Model *wavemodel.Store
	// ModelName and IsModelSimulated label the data in /grid.
	ModelName        string
	IsModelSimulated bool

	Buoys *buoy.Store

	Reports            *report.Service
	ReportAddressLimit *report.AddressLimit
}

// Server implements the generated ServerInterface.
type Server struct {
	Dependencies
	buoyListCache buoyListCache
}
