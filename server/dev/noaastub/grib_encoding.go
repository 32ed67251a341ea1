package noaastub

import (
	"encoding/binary"
	"math"
	"slices"
)

// globalGrid is a regular grid with rows from 90°N to 90°S and columns eastward from 0°E.
type globalGrid struct{ spacingDegrees float64 }

func (g globalGrid) getColumnCount() int { return int(math.Round(360 / g.spacingDegrees)) }

func (g globalGrid) getRowCount() int { return g.getColumnCount()/2 + 1 }

func (g globalGrid) getPointCount() int { return g.getColumnCount() * g.getRowCount() }

// Values are stored in hundredths above packingMinimum, in 16 bits, which covers -100 to 555.
const (
	packingMinimum      = -100
	packingDecimalScale = 2
	packingFactor       = 100
)

// packedField is one field in GRIB2 simple packing, with a bitmap for the absent points.
type packedField struct{ bitmap, values []byte }

// encodeMessages returns one message per parameter, without a time stamp. sample fills values with
// one value per parameter, in which NaN means absent, or returns false when all are absent.
func encodeMessages(grid globalGrid, parameters []parameter, sample func(lat, lon float64, values []float64) bool) []gribMessage {
	fields := make([]packedField, len(parameters))
	for index := range fields {
		fields[index] = packedField{make([]byte, (grid.getPointCount()+7)/8), make([]byte, 0, 2*grid.getPointCount())}
	}
	values := make([]float64, len(parameters))
	columnCount := grid.getColumnCount()
	for point := range grid.getPointCount() {
		if !sample(90-float64(point/columnCount)*grid.spacingDegrees, float64(point%columnCount)*grid.spacingDegrees, values) {
			continue
		}
		for index, value := range values {
			if field := &fields[index]; !math.IsNaN(value) {
				field.bitmap[point/8] |= 0x80 >> (point % 8)
				field.values = binary.BigEndian.AppendUint16(field.values, uint16((value-packingMinimum)*packingFactor+0.5))
			}
		}
	}
	messages := make([]gribMessage, len(parameters))
	for index, parameter := range parameters {
		messages[index] = encodeMessage(grid, parameter, fields[index])
	}
	return messages
}

// encodeMessage lays out the sections as WMO FM 92 GRIB edition 2 defines them.
func encodeMessage(grid globalGrid, parameter parameter, field packedField) gribMessage {
	const ncepCentre, missing = 7, 255
	microdegrees := uint32(math.Round(grid.spacingDegrees * 1e6))
	const northPole, southPole = 90_000_000, 1<<31 | 90_000_000 // GRIB marks a negative number by its first bit.

	indicator := slices.Concat([]byte("GRIB"), []byte{0, 0, parameter.discipline, 2}, make([]byte, 8))
	identification := slices.Concat([]byte{0, ncepCentre, 0, 0, 2, 1, 1}, make([]byte, 7), []byte{0, 1})
	gridDefinition := slices.Concat(
		[]byte{0}, encodeUint32s(uint32(grid.getPointCount())), []byte{0, 0, 0, 0, 6}, make([]byte, 15),
		encodeUint32s(uint32(grid.getColumnCount()), uint32(grid.getRowCount()), 0, 0, northPole, 0), []byte{0x30},
		encodeUint32s(southPole, 360_000_000-microdegrees, microdegrees, microdegrees), []byte{0})
	productDefinition := slices.Concat(
		[]byte{0, 0, 0, 0, parameter.category, parameter.number, 2, 0, 11, 0, 0, 0, 1}, make([]byte, 4),
		[]byte{parameter.surfaceType, 0}, encodeUint32s(uint32(parameter.level)), []byte{missing}, make([]byte, 5))
	dataRepresentation := slices.Concat(
		encodeUint32s(uint32(len(field.values)/2)), []byte{0, 0},
		encodeUint32s(math.Float32bits(packingMinimum*packingFactor)), []byte{0, 0, 0, packingDecimalScale, 16, 0})

	message := slices.Concat(indicator,
		encodeSectionHeader(1, len(identification)), identification,
		encodeSectionHeader(3, len(gridDefinition)), gridDefinition,
		encodeSectionHeader(4, len(productDefinition)), productDefinition,
		encodeSectionHeader(5, len(dataRepresentation)), dataRepresentation,
		encodeSectionHeader(6, 1+len(field.bitmap)), []byte{0}, field.bitmap,
		encodeSectionHeader(7, len(field.values)), field.values,
		[]byte("7777"))
	binary.BigEndian.PutUint64(message[totalLengthOffset:], uint64(len(message)))
	return message
}

func encodeSectionHeader(number byte, bodyLength int) []byte {
	return append(encodeUint32s(uint32(bodyLength+5)), number)
}

func encodeUint32s(values ...uint32) []byte {
	var encoded []byte
	for _, value := range values {
		encoded = binary.BigEndian.AppendUint32(encoded, value)
	}
	return encoded
}
