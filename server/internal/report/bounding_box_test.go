package report_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/report"
)

func TestParseBoundingBoxReadsTheEdgesInOrder(t *testing.T) {
	actual, err := report.ParseBoundingBox("170, -20.5, -175, 1e1")

	require.NoError(t, err)
	assert.Equal(t, report.BoundingBox{West: 170, South: -20.5, East: -175, North: 10}, actual)
}

func TestParseBoundingBoxNamesTheFault(t *testing.T) {
	for text, expected := range map[string]string{
		"":           "four numbers",
		"1,2,3":      "four numbers",
		"1,2,3,4,5":  "four numbers",
		"1,2,east,4": "four numbers",
		"NaN,2,3,4":  "four numbers",
		"1,2,Inf,4":  "-180 to 180",
		"-181,2,3,4": "-180 to 180",
		"1,-91,3,4":  "-90 to 90",
		"1,2,3,91":   "-90 to 90",
		"1,4,3,2":    "south at most north",
	} {
		_, err := report.ParseBoundingBox(text)

		assert.ErrorContains(t, err, expected, text)
	}
}
