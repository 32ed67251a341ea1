package report

import (
	"regexp"
	"strings"
)

// The app applies the same rules, so the patterns use only syntax that JavaScript also has.
// testdata/note_cases.json holds the cases that both implementations must pass.

const maxNoteLength = 140

const (
	// Addresses are limited to Latin characters so that adjoining text in a script without spaces is kept.
	addressCharacters = `!-~À-ɏ`
	hostPrefix        = `(?:[a-z0-9À-ɏ-]+\.)+`
	mailbox           = `(?:\bmailto:)?[a-z0-9À-ɏ._%+'-]+@`
	// Only listed domains count, because a missing space ("good.Then") looks like a host name.
	topLevelDomains = `com|net|org|edu|gov|info|biz|io|co|app|dev|ai|xyz|site|online|shop|store|link|club|blog|` +
		`ly|gg|gl|tv|cc|fm|eu|uk|ie|fr|de|nl|pt|ch|dk|fi|pl|gr|ru|ca|mx|br|ar|cl|pe|au|nz|za|jp|kr|cn|tw|ph`
	// These are also common words ("flat.no wind"), so they count only when a path follows.
	ambiguousTopLevelDomains = `at|be|es|id|in|is|it|me|no|se|so|to|us|live|surf|top`
)

var (
	whitespacePattern = regexp.MustCompile(`[\t-\r\x{85}\p{Z}]+`)
	// The joiners U+200C and U+200D are kept: emoji, Persian and Indic scripts need them.
	controlPattern = regexp.MustCompile(
		`[\p{Cc}\x{AD}\x{61C}\x{200B}\x{200E}\x{200F}\x{202A}-\x{202E}\x{2060}-\x{206F}\x{FEFF}\x{FFF9}-\x{FFFB}]`)
	prefixedURLPattern = regexp.MustCompile(`(?i)[(<\[]?(?:[a-z]+://|\bwww\.)[^ ]+`)
	// Group 1 is the character after the address, which the replacement restores.
	addressPattern = regexp.MustCompile(`(?i)[(<\[]?(?:` + strings.Join([]string{
		// The host starts with a letter, unlike the period in "4ft@12s.Clean".
		mailbox + `[a-z][a-z0-9À-ɏ.-]*\.[a-z]{2,}`,
		`(?:` + mailbox + `)?` + hostPrefix + `(?:` + topLevelDomains + `)`,
		hostPrefix + `(?:` + ambiguousTopLevelDomains + `)/[` + addressCharacters + `]+`,
		`\b\d{1,3}(?:\.\d{1,3}){3}`,
	}, "|") + `)(?:[!-/:-@\[-_][` + addressCharacters + `]*)?($|[^` + addressCharacters + `])`)
	// A flag or any other character, then its marks, Hangul vowels and finals, skin tones, tags and joined emoji.
	graphemePattern = regexp.MustCompile(`(?:[\x{1F1E6}-\x{1F1FF}]{2}|.)` +
		`(?:[\p{M}\x{1160}-\x{11FF}\x{200C}\x{1F3FB}-\x{1F3FF}\x{E0020}-\x{E007F}]|\x{200D}[\x{2190}-\x{2BFF}\x{1F000}-\x{1FAFF}]?)*`)
)

// sanitizeNote returns note as one trimmed line without control characters, URLs or email addresses.
func sanitizeNote(note string) string {
	note = whitespacePattern.ReplaceAllString(note, " ")
	note = controlPattern.ReplaceAllString(note, "")
	note = prefixedURLPattern.ReplaceAllString(note, " ")
	note = addressPattern.ReplaceAllString(note, " $1")
	return strings.Trim(whitespacePattern.ReplaceAllString(note, " "), " ")
}

// countGraphemes approximates Unicode's grapheme clusters with a pattern, since Hermes has no Intl.Segmenter.
func countGraphemes(text string) int {
	return len(graphemePattern.FindAllStringIndex(text, -1))
}
