package wavemodel

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestOneDegreeOfLatitudeIs111Kilometers(t *testing.T) {
	assert.InDelta(t, 111.2, measureKilometers(10, 20, 11, 20), 0.05)
}
