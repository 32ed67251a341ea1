// The rules of server/internal/report/note.go. Both sides pass its testdata/note_cases.json.

export const MAX_NOTE_LENGTH = 140;

// Addresses are limited to Latin characters so that adjoining text in a script without spaces is kept.
const ADDRESS_CHARACTERS = '!-~À-ɏ';
const HOST_PREFIX = String.raw`(?:[a-z0-9À-ɏ-]+\.)+`;
const MAILBOX = String.raw`(?:\bmailto:)?[a-z0-9À-ɏ._%+'-]+@`;
// Only listed domains count, because a missing space ("good.Then") looks like a host name.
const TOP_LEVEL_DOMAINS =
  'com|net|org|edu|gov|info|biz|io|co|app|dev|ai|xyz|site|online|shop|store|link|club|blog|' +
  'ly|gg|gl|tv|cc|fm|eu|uk|ie|fr|de|nl|pt|ch|dk|fi|pl|gr|ru|ca|mx|br|ar|cl|pe|au|nz|za|jp|kr|cn|tw|ph';
// These are also common words ("flat.no wind"), so they count only when a path follows.
const AMBIGUOUS_TOP_LEVEL_DOMAINS = 'at|be|es|id|in|is|it|me|no|se|so|to|us|live|surf|top';

const WHITESPACE_PATTERN = /[\t-\r\u0085\p{Z}]+/gu;
// The joiners U+200C and U+200D are kept: emoji, Persian and Indic scripts need them.
const CONTROL_PATTERN =
  /[\p{Cc}\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u206F\uFEFF\uFFF9-\uFFFB]/gu;
const PREFIXED_URL_PATTERN = /[(<[]?(?:[a-z]+:\/\/|\bwww\.)[^ ]+/gi;

const ADDRESS_FORMS = [
  // The host starts with a letter, unlike the period in "4ft@12s.Clean".
  String.raw`${MAILBOX}[a-z][a-z0-9À-ɏ.-]*\.[a-z]{2,}`,
  `(?:${MAILBOX})?${HOST_PREFIX}(?:${TOP_LEVEL_DOMAINS})`,
  `${HOST_PREFIX}(?:${AMBIGUOUS_TOP_LEVEL_DOMAINS})/[${ADDRESS_CHARACTERS}]+`,
  String.raw`\b\d{1,3}(?:\.\d{1,3}){3}`,
];
// Group 1 is the character after the address, which the replacement restores.
const ADDRESS_PATTERN = new RegExp(
  `[(<[]?(?:${ADDRESS_FORMS.join('|')})(?:[!-/:-@[-_][${ADDRESS_CHARACTERS}]*)?($|[^${ADDRESS_CHARACTERS}])`,
  'gi',
);

// A flag or any other character, then its marks, Hangul vowels and finals, skin tones, tags and joined emoji.
const GRAPHEME_PATTERN =
  /(?:[\u{1F1E6}-\u{1F1FF}]{2}|.)(?:[\p{M}\u1160-\u11FF\u200C\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[\u2190-\u2BFF\u{1F000}-\u{1FAFF}]?)*/gu;

function normalizeWhitespace(text: string): string {
  return text.replace(WHITESPACE_PATTERN, ' ').trim();
}

function normalizeCharacters(text: string): string {
  return normalizeWhitespace(text.replace(WHITESPACE_PATTERN, ' ').replace(CONTROL_PATTERN, ''));
}

/** Returns `note` as one trimmed line without control characters, URLs or email addresses. */
export function sanitizeNote(note: string): string {
  return normalizeWhitespace(
    normalizeCharacters(note).replace(PREFIXED_URL_PATTERN, ' ').replace(ADDRESS_PATTERN, ' $1'),
  );
}

/** True when `sanitizeNote` removes a URL or an email address from `note`. */
export function containsAddress(note: string): boolean {
  return sanitizeNote(note) !== normalizeCharacters(note);
}

/** Approximates Unicode's grapheme clusters with a pattern, since Hermes has no Intl.Segmenter. */
export function countGraphemes(text: string): number {
  return text.match(GRAPHEME_PATTERN)?.length ?? 0;
}

/** The limit applies to what is posted, so removed links do not count. */
export function isNoteTooLong(note: string): boolean {
  return countGraphemes(sanitizeNote(note)) > MAX_NOTE_LENGTH;
}
