package report

import (
	"encoding/json"
	"os"
	"strings"
	"testing"
	"unicode"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type noteCase[Result any] struct {
	Name, Input string
	Expected    Result
}

type noteCases struct {
	Sanitize []noteCase[string]
	Length   []noteCase[int]
}

func readNoteCases(t testing.TB) noteCases {
	t.Helper()
	content, err := os.ReadFile("testdata/note_cases.json")
	require.NoError(t, err)
	var cases noteCases
	require.NoError(t, json.Unmarshal(content, &cases))
	require.NotEmpty(t, cases.Sanitize)
	require.NotEmpty(t, cases.Length)
	return cases
}

func TestSanitizeNote(t *testing.T) {
	for _, testCase := range readNoteCases(t).Sanitize {
		t.Run(testCase.Name, func(t *testing.T) {
			assert.Equal(t, testCase.Expected, sanitizeNote(testCase.Input))
		})
	}
}

func TestCountGraphemes(t *testing.T) {
	for _, testCase := range readNoteCases(t).Length {
		t.Run(testCase.Name, func(t *testing.T) {
			assert.Equal(t, testCase.Expected, countGraphemes(testCase.Input))
		})
	}
}

func FuzzSanitizeNote(f *testing.F) {
	for _, testCase := range readNoteCases(f).Sanitize {
		f.Add(testCase.Input)
	}
	f.Fuzz(func(t *testing.T, note string) {
		if !utf8.ValidString(note) {
			t.Skip("JSON decoding yields only valid UTF-8")
		}
		actual := sanitizeNote(note)

		assert.Equal(t, actual, sanitizeNote(actual), "the server must not change a note that the app sanitized")
		assert.True(t, utf8.ValidString(actual))
		assert.Equal(t, strings.TrimSpace(actual), actual)
		assert.False(t, strings.ContainsFunc(actual, func(character rune) bool {
			return unicode.In(character, unicode.Cc, unicode.Bidi_Control)
		}))
		assert.NotRegexp(t, `(?i)https?://\S`, actual)
	})
}
