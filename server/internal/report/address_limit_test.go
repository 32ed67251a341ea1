package report_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/report"
)

func TestAddressLimitCountsPerSubscriber(t *testing.T) {
	testCases := map[string]struct {
		firstAddress, secondAddress string
		expected                    error
	}{
		"same IPv4 address":        {"192.0.2.1", "192.0.2.1", report.ErrRateLimited},
		"neighbouring IPv4":        {"192.0.2.1", "192.0.2.2", nil},
		"IPv4 mapped to IPv6":      {"192.0.2.1", "::ffff:192.0.2.1", report.ErrRateLimited},
		"same IPv6 /64 network":    {"2001:db8::1", "2001:db8::ffff:2", report.ErrRateLimited},
		"another IPv6 /64 network": {"2001:db8::1", "2001:db8:0:1::1", nil},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			limit := report.NewAddressLimit(1)
			require.NoError(t, limit.Charge(t.Context(), testCase.firstAddress))

			assert.ErrorIs(t, limit.Charge(t.Context(), testCase.secondAddress), testCase.expected)
		})
	}
}
