package report

import (
	"encoding/json"
	"math/rand/v2"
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

func readNoteCases(tb testing.TB) noteCases {
	tb.Helper()
	content, err := os.ReadFile("testdata/note_cases.json")
	require.NoError(tb, err)
	var cases noteCases
	require.NoError(tb, json.Unmarshal(content, &cases))
	require.NotEmpty(tb, cases.Sanitize)
	require.NotEmpty(tb, cases.Length)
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

func TestSanitizeNoteIsIdempotent(t *testing.T) {
	fragments := strings.Split("a|1|1.2|é|波|🌊| |.|.|@|/|:|(|-|`|~|com|.com|.me|www.|http|://|mailto:|\u200b|\u200d|\u212a", "|")
	random := rand.New(rand.NewPCG(5, 5))
	for range 20_000 {
		var note strings.Builder
		for range random.IntN(14) {
			note.WriteString(fragments[random.IntN(len(fragments))])
		}
		expected := sanitizeNote(note.String())

		require.Equal(t, expected, sanitizeNote(expected), "%q", note.String())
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
