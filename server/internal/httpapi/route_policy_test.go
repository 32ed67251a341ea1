package httpapi

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestEveryRouteHasACachePolicy(t *testing.T) {
	validator, err := newRequestValidator()
	require.NoError(t, err)
	require.NotEmpty(t, validator)

	for route := range validator {
		assert.NotEmpty(t, routePolicies[route.template].cacheControl, route.template)
	}
}
