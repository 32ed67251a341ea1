package httpapi

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestAppendNumberMatchesStrconvForEveryHundredth(t *testing.T) {
	for hundredths := -18_000; hundredths <= 36_000; hundredths++ {
		value := float64(hundredths) / 100

		require.Equal(t, strconv.FormatFloat(value, 'f', -1, 64), string(appendNumber(nil, "", value)))
	}
}
