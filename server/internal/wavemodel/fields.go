package wavemodel

import (
	"fmt"
	"math"
)

// Field is one quantity of the model. Values are SI, except for temperature (°C) and cloud cover (%).
type Field int

// The fields, grouped by layer. Their order is part of the file format, and each wave train lists
// height, period and direction in that order.
const (
	WindSpeed Field = iota
	WindDirection
	CombinedHeight
	PeakPeriod
	PeakDirection
	WindSeaHeight
	WindSeaPeriod
	WindSeaDirection
	Swell1Height
	Swell1Period
	Swell1Direction
	Swell2Height
	Swell2Period
	Swell2Direction
	Swell3Height
	Swell3Period
	Swell3Direction

	WindGust

	AirTemperature
	CloudCover
	EastwardWind
	NorthwardWind
)

// Plane holds the stored form of one field, a code for each cell of a grid.
type Plane []uint16

const missingCode = math.MaxUint16

// quantity maps the physically possible values of a field to codes, at the precision the API reports.
type quantity struct {
	minimum, maximum float64
	codesPerUnit     float64
}

var (
	heightQuantity      = quantity{0, 40, 100}
	periodQuantity      = quantity{0, 60, 10}
	directionQuantity   = quantity{0, 360, 1}
	speedQuantity       = quantity{0, 150, 10}
	velocityQuantity    = quantity{-150, 150, 100}
	temperatureQuantity = quantity{-110, 70, 10}
	percentQuantity     = quantity{0, 100, 1}
)

var fieldQuantities = [...]quantity{
	WindSpeed: speedQuantity, WindDirection: directionQuantity,
	CombinedHeight: heightQuantity, PeakPeriod: periodQuantity, PeakDirection: directionQuantity,
	WindSeaHeight: heightQuantity, WindSeaPeriod: periodQuantity, WindSeaDirection: directionQuantity,
	Swell1Height: heightQuantity, Swell1Period: periodQuantity, Swell1Direction: directionQuantity,
	Swell2Height: heightQuantity, Swell2Period: periodQuantity, Swell2Direction: directionQuantity,
	Swell3Height: heightQuantity, Swell3Period: periodQuantity, Swell3Direction: directionQuantity,
	WindGust:       speedQuantity,
	AirTemperature: temperatureQuantity, CloudCover: percentQuantity,
	EastwardWind: velocityQuantity, NorthwardWind: velocityQuantity,
}

// maxOutlierShare is the share of a field's cells that may hold an impossible value. A model can produce
// a few; more than that indicates a damaged file.
const maxOutlierShare = 1e-4

// Quantize converts values, with NaN for no data, to their stored form. An impossible value is stored as
// no data, and a field with many of them is an error.
func (f Field) Quantize(values []float64) (Plane, error) {
	q := fieldQuantities[f]
	codeCount := (q.maximum-q.minimum)*q.codesPerUnit + 1
	plane := make(Plane, len(values))
	outlierCount := 0
	for cellIndex, value := range values {
		if code := (value-q.minimum)*q.codesPerUnit + 0.5; code >= 0 && code < codeCount {
			plane[cellIndex] = uint16(code)
			continue
		}
		plane[cellIndex] = missingCode
		if !math.IsNaN(value) {
			outlierCount++
		}
	}
	if float64(outlierCount) > maxOutlierShare*float64(len(values)) {
		return nil, fmt.Errorf("%d values are outside %g to %g", outlierCount, q.minimum, q.maximum)
	}
	return plane, nil
}

func (f Field) decode(code uint16) float64 {
	q := fieldQuantities[f]
	if q == directionQuantity {
		return float64(code % 360)
	}
	// Dividing last gives the float64 nearest to the decimal value, which prints without a tail.
	return (float64(code) + q.minimum*q.codesPerUnit) / q.codesPerUnit
}
