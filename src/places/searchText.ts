/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
  ə: 'a',
};

const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['sta', 'santa'],
  ['mt', 'mount'],
  ['ft', 'fort'],
  ['pt', 'point'],
]);

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'`´‘’ʻʼʽʾʿ]/g;
/** ASCII and Latin-1 punctuation, dashes and quotation marks. Letters of every script remain. */
const SEPARATORS = /[\s!-/:-@[-`{-¿\u2000-\u206f]+/;

function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .normalize('NFD')
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(/[ßæœøłđðþıħə]/g, (letter) => LETTER_SPELLINGS[letter] ?? letter)
    .split(SEPARATORS)
    .filter((word) => word !== '');
}

const expandAbbreviation = (word: string) => ABBREVIATIONS.get(word) ?? word;

/** Returns lower-case words without accents, punctuation or abbreviations: "saint jean de luz". */
export function toSearchKey(text: string): string {
  return splitWords(text).map(expandAbbreviation).join(' ');
}

/**
 * Returns the keys that typed text can stand for. A final "st" is either Saint or the start of
 * Stinson, so it gives two.
 */
export function toQueryKeys(query: string): string[] {
  const words = splitWords(query);
  const lastWord = words.pop();
  if (lastWord === undefined) return [];
  const leadingWords = words.map(expandAbbreviation);
  const endings = new Set([lastWord, expandAbbreviation(lastWord)]);
  return [...endings].map((ending) => [...leadingWords, ending].join(' '));
}

export const MatchQuality = { none: 0, laterWord: 1, prefix: 2, exact: 3 } as const;

/** Returns how well `queryKey` matches `key`, from the start of one of its words. */
export function getMatchQuality(key: string, queryKey: string): number {
  if (key.startsWith(queryKey)) {
    return key.length === queryKey.length ? MatchQuality.exact : MatchQuality.prefix;
  }
  return key.includes(` ${queryKey}`) ? MatchQuality.laterWord : MatchQuality.none;
}

/** Returns whether every word of `queryKey` starts a word of `key`, in any order. */
export function matchesEveryWord(key: string, queryKey: string): boolean {
  return queryKey.split(' ').every((word) => getMatchQuality(key, word) !== MatchQuality.none);
}
