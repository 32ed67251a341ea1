package grib

import (
	"bytes"
	"encoding/binary"
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/grib/gribtest"
)

func copyFirstMessage() []byte { return gribtest.CopyMessages(gribtest.Waves)[0] }

func overwrite(message []byte, offset int, replacement ...byte) []byte {
	copy(message[offset:], replacement)
	return message
}

func TestSplitMessagesFindsEveryMessage(t *testing.T) {
	actual, err := SplitMessages(gribtest.Waves)

	require.NoError(t, err)
	assert.Len(t, actual, 19)
}

func TestSplitMessagesRejectsEveryTruncatedMessage(t *testing.T) {
	message := copyFirstMessage()
	for length := range message {
		_, err := SplitMessages(message[:length])

		require.Error(t, err, "length %d", length)
	}
}

func TestSplitMessagesNamesTheDamage(t *testing.T) {
	const firstSectionOffset = indicatorSize
	hugeLength := binary.BigEndian.AppendUint64(nil, math.MaxUint64)
	for expected, content := range map[string][]byte{
		"is empty":                    nil,
		`offset 0: no "GRIB"`:         []byte("<html><body>Over Rate Limit</body></html>"),
		`offset 310: no "GRIB"`:       append(copyFirstMessage(), 0),
		"edition is 1":                overwrite(copyFirstMessage(), 7, 1),
		"declared length":             overwrite(copyFirstMessage(), gribtest.LengthOffset, hugeLength...),
		`no "7777"`:                   overwrite(copyFirstMessage(), 309, 0),
		"section 1 declares length 0": overwrite(copyFirstMessage(), firstSectionOffset, 0, 0, 0, 0),
		"section 1 is missing":        overwrite(copyFirstMessage(), firstSectionOffset+4, 9),
	} {
		_, err := SplitMessages(content)

		require.ErrorContains(t, err, expected)
	}
}

func FuzzSplitMessages(f *testing.F) {
	f.Add(copyFirstMessage())
	f.Add(gribtest.Atmosphere)
	f.Fuzz(func(t *testing.T, content []byte) {
		messages, err := SplitMessages(content)
		if err != nil {
			return
		}
		assert.Equal(t, Message(content), slices.Concat(messages...))
		for _, message := range messages {
			assert.True(t, bytes.HasPrefix(message, []byte(startMarker)) && bytes.HasSuffix(message, []byte(endMarker)))
		}
	})
}
