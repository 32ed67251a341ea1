import { containsAddress, countGraphemes, isNoteTooLong, sanitizeNote } from '@/reports/note';

import noteCases from '../../server/internal/report/testdata/note_cases.json';

test.each(noteCases.sanitize)('sanitizes like the server: $name', ({ input, expected }) => {
  expect(sanitizeNote(input)).toBe(expected);
});

test.each(noteCases.length)('counts like the server: $name', ({ input, expected }) => {
  expect(countGraphemes(input)).toBe(expected);
});

test('the limit is 140 characters, an emoji counting as one', () => {
  expect(isNoteTooLong('🤙🏽'.repeat(140))).toBe(false);
  expect(isNoteTooLong('🤙🏽'.repeat(141))).toBe(true);
});

test('a link is told apart from tidied whitespace', () => {
  expect(containsAddress('see example.com')).toBe(true);
  expect(containsAddress('  3.5 ft \n at 6 a.m. ')).toBe(false);
});
