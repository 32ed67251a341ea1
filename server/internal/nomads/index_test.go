package nomads

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"offing/server/internal/grib/gribtest"
)

const sampleIndex = `1:0:d=2025080100:TMP:2 mb:7 hour fcst:
2:100:d=2025080100:APTMP:2 m above ground:7 hour fcst:
3:250:d=2025080100:TMP:2 m above ground:7 hour fcst:
4.1:400:d=2025080100:UGRD:10 m above ground:7 hour fcst:
4.2:400:d=2025080100:VGRD:10 m above ground:7 hour fcst:
5:600:d=2025080100:TCDC:entire atmosphere:6-7 hour ave fcst:
6:700:d=2025080100:TCDC:entire atmosphere:7 hour fcst:
`

var (
	sampleCycle = time.Date(2025, 8, 1, 0, 0, 0, 0, time.UTC)
	temperature = Variable{"TMP", "2 m above ground"}
	cloudCover  = Variable{"TCDC", "entire atmosphere"}
)

func parseValidIndex(t *testing.T, content string) Index {
	t.Helper()
	index, err := ParseIndex([]byte(content))
	require.NoError(t, err)
	return index
}

func TestFindRange(t *testing.T) {
	for name, testCase := range map[string]struct {
		variable Variable
		expected string
	}{
		"ends one byte before the next message":   {temperature, "bytes=250-399"},
		"skips an average and is open at the end": {cloudCover, "bytes=700-"},
		"spans a message with several fields":     {Variable{"UGRD", "10 m above ground"}, "bytes=400-599"},
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := parseValidIndex(t, sampleIndex).FindRange(testCase.variable, sampleCycle, 7)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual.formatHeader())
		})
	}
}

func TestFindRangeReadsAnlAsHourZero(t *testing.T) {
	actual, err := parseValidIndex(t, strings.ReplaceAll(sampleIndex, ":7 hour fcst", ":anl")).FindRange(temperature, sampleCycle, 0)

	require.NoError(t, err)
	assert.Equal(t, ByteRange{250, 399}, actual)
}

func TestFindRangeRejectsTheIndexOfAnotherCycle(t *testing.T) {
	_, err := parseValidIndex(t, sampleIndex).FindRange(temperature, sampleCycle.Add(6*time.Hour), 7)

	require.ErrorContains(t, err, "no entry d=2025080106:TMP")
}

func TestFindRangeInARealIndex(t *testing.T) {
	index := parseValidIndex(t, string(gribtest.ReadFixture(t, "gfs.20250801.t00z.pgrb2.0p25.f007.idx")))

	actual, err := index.FindRange(cloudCover, sampleCycle, 7)

	require.NoError(t, err)
	assert.Equal(t, ByteRange{446359275, 447193388}, actual)
}

func TestParseIndexAcceptsCarriageReturnsAndBlankLines(t *testing.T) {
	assert.Equal(t, parseValidIndex(t, sampleIndex), parseValidIndex(t, strings.ReplaceAll(sampleIndex, "\n", "\r\n\r\n")))
}

func TestParseIndexNamesTheDamage(t *testing.T) {
	for expected, content := range map[string]string{
		"is empty":                "\n",
		"line 7 has fewer":        sampleIndex[:len(sampleIndex)-5],
		`line 2 has offset "1e2"`: strings.Replace(sampleIndex, ":100:", ":1e2:", 1),
		`line 3 has offset "50"`:  strings.Replace(sampleIndex, ":250:", ":50:", 1),
		`line 1 has offset "-1"`:  strings.Replace(sampleIndex, ":0:", ":-1:", 1),
	} {
		_, err := ParseIndex([]byte(content))

		require.ErrorContains(t, err, expected)
	}
}

func FuzzParseIndex(f *testing.F) {
	f.Add([]byte(sampleIndex))
	f.Fuzz(func(t *testing.T, content []byte) {
		index, err := ParseIndex(content)
		if err != nil {
			return
		}
		for _, entry := range index {
			if actual, err := index.FindRange(entry.variable, sampleCycle, 7); err == nil {
				assert.GreaterOrEqual(t, actual.First, int64(0))
				assert.True(t, actual.Last == -1 || actual.Last >= actual.First, "range %+v", actual)
			}
		}
	})
}
