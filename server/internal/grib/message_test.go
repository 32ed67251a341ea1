package grib

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/grib/gribtest"
)

const testPointCount = 12

func TestReadHeaderDescribesASwellPartition(t *testing.T) {
	cycleTime := time.Date(2026, 9, 30, 18, 0, 0, 0, time.UTC)

	actual, err := Message(gribtest.Restamp(gribtest.Waves, cycleTime, 132)[9]).ReadHeader()

	require.NoError(t, err)
	assert.Equal(t, Header{
		Parameter: Parameter{Discipline: 10, Number: 8}, IsInstantaneous: true, LevelType: 241, Level: 2,
		ReferenceTime: cycleTime, ForecastHour: 132,
		Grid: Grid{ColumnCount: 4, RowCount: 3, FirstLatitude: 90, LastLatitude: -90, LastLongitude: 270},
	}, actual)
}

func TestReadHeaderRejectsRowsFromSouthToNorth(t *testing.T) {
	_, err := Message(overwrite(copyFirstMessage(), gribtest.ScanningModeOffset, 0x40)).ReadHeader()

	require.ErrorContains(t, err, "scanningMode is 64")
}

func TestDecodeValuesExpandsTheBitmap(t *testing.T) {
	actual := make([]float64, testPointCount)

	require.NoError(t, Message(copyFirstMessage()).DecodeValues(actual))

	assert.Equal(t, "[NaN NaN NaN NaN 5 NaN 6 7 NaN NaN NaN NaN]", fmt.Sprint(actual))
}

func TestDecodeValuesRejectsAnotherPointCount(t *testing.T) {
	err := Message(copyFirstMessage()).DecodeValues(make([]float64, testPointCount-1))

	require.ErrorContains(t, err, "expected 11 points")
}

func TestDecodeValuesRejectsABitmapThatLostABit(t *testing.T) {
	const bitmapOffset = 172
	message := copyFirstMessage()
	require.Equal(t, byte(0b0000_1011), message[bitmapOffset])

	err := Message(overwrite(message, bitmapOffset, 0b0000_0011)).DecodeValues(make([]float64, testPointCount))

	require.ErrorContains(t, err, "declares 3 values")
}

func TestDecodeValuesRejectsAnImageThatWouldCrashEcCodes(t *testing.T) {
	const widthOffset, precisionOffset = 189, 221
	for _, offset := range []int{widthOffset, precisionOffset} {
		err := Message(overwrite(copyFirstMessage(), offset, 0x8F)).DecodeValues(make([]float64, testPointCount))

		require.ErrorContains(t, err, "does not describe 3 unsigned values")
	}
}
