// Package config reads each process's settings from environment variables.
package config

import (
	"log/slog"
	"time"
)

// Logging holds the settings that every process reads before it starts.
type Logging struct {
	LogLevel slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// Shared holds the settings that the API and the worker have in common.
type Shared struct {
	DatabaseURL   string `env:"DATABASE_URL" validate:"required"`
	GridDirectory string `env:"GRID_DIRECTORY" validate:"required"`
	// MetricsListenAddress is empty when metrics are not served.
	MetricsListenAddress string `env:"METRICS_LISTEN_ADDRESS"`
}

// API holds the settings of cmd/api.
type API struct {
	Shared
	HTTPListenAddress    string   `env:"HTTP_LISTEN_ADDRESS" envDefault:":8080"`
	TrustedProxies       []string `env:"TRUSTED_PROXIES" validate:"dive,cidr|ip"`
	ReportRateLimitPerIP int      `env:"REPORT_RATE_LIMIT_PER_IP" envDefault:"120" validate:"min=1"`
}

// Worker holds the settings of cmd/worker.
type Worker struct {
	Shared
	NOMADSBaseURL        string `env:"NOMADS_BASE_URL" envDefault:"https://nomads.ncep.noaa.gov/pub/data/nccf/com/gfs/prod" validate:"http_url"`
	NDBCBaseURL          string `env:"NDBC_BASE_URL" envDefault:"https://www.ndbc.noaa.gov" validate:"http_url"`
	ForecastHorizonHours int    `env:"FORECAST_HORIZON_HOURS" envDefault:"120"`

	// The zero value of each of these selects the default of package nomads.
	NOMADSWavePathTemplate       string        `env:"NOMADS_WAVE_PATH_TEMPLATE"`
	NOMADSAtmospherePathTemplate string        `env:"NOMADS_ATMOSPHERE_PATH_TEMPLATE"`
	NOMADSRequestInterval        time.Duration `env:"NOMADS_REQUEST_INTERVAL" validate:"min=0"`
	NOMADSStallTimeout           time.Duration `env:"NOMADS_STALL_TIMEOUT" validate:"min=0"`
}

// LoadAPI parses environment, which has the form of os.Environ. The last entry of a name wins.
func LoadAPI(environment []string) (API, error) {
	return parseEnvironment[API](environment)
}

// LoadWorker parses environment as LoadAPI does.
func LoadWorker(environment []string) (Worker, error) {
	return parseEnvironment[Worker](environment)
}

// LoadLogging parses environment as LoadAPI does.
func LoadLogging(environment []string) (Logging, error) {
	return parseEnvironment[Logging](environment)
}
