package config

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func buildEnvironment(variables ...string) []string {
	return append([]string{"DATABASE_URL=postgres://localhost/offing", "GRID_DIRECTORY=/grid"}, variables...)
}

func TestAPITrustsNoProxyByDefault(t *testing.T) {
	settings, err := LoadAPI(buildEnvironment())

	require.NoError(t, err)
	assert.Empty(t, settings.TrustedProxies)
}

func TestTrustedProxiesMayHaveSpaces(t *testing.T) {
	settings, err := LoadAPI(buildEnvironment("TRUSTED_PROXIES=10.0.0.0/8, 2001:db8::/32, 192.0.2.1"))

	require.NoError(t, err)
	assert.Equal(t, []string{"10.0.0.0/8", "2001:db8::/32", "192.0.2.1"}, settings.TrustedProxies)
}

func TestWorkerDefaultsAreValid(t *testing.T) {
	settings, err := LoadWorker(buildEnvironment())

	require.NoError(t, err)
	assert.Equal(t, 120, settings.ForecastHorizonHours)
}

func TestInvalidAPISettingNamesItsVariable(t *testing.T) {
	for name, value := range map[string]string{
		"DATABASE_URL":             "",
		"GRID_DIRECTORY":           "",
		"TRUSTED_PROXIES":          "10.0.0.0/33",
		"REPORT_RATE_LIMIT_PER_IP": "0",
	} {
		_, err := LoadAPI(buildEnvironment(name + "=" + value))

		assert.ErrorContains(t, err, name)
	}
}

func TestInvalidWorkerSettingNamesItsVariable(t *testing.T) {
	for name, value := range map[string]string{
		"FORECAST_HORIZON_HOURS": "five days",
		"NDBC_BASE_URL":          "ndbc.example",
	} {
		_, err := LoadWorker(buildEnvironment(name + "=" + value))

		assert.ErrorContains(t, err, name)
	}
}
