import type { Job } from './job';

/** Bounds the index size. A longer search text is matched on its first characters. */
const MAX_TOKEN_LENGTH = 24;

/** Letters that Unicode normalization does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = { ß: 'ss', ł: 'l', ı: 'i', ø: 'o', đ: 'd', ς: 'σ' };

/** Splits `text` into runs of letters or digits, without case, accents or punctuation. */
function splitWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/\p{L}/gu, (letter) => BASE_LETTERS[letter] ?? letter);
  return (foldedText.match(/\p{L}+|\p{N}+/gu) ?? []).map(foldGermanSpelling);
}

/** Makes "Mueller" equal "Müller", and "Hauptstraße" or a part of it equal "Hauptstr.". */
function foldGermanSpelling(word: string): string {
  return word.replace(/([aou])e/g, '$1').replace(/stra(s(se?)?)?$/, 'str');
}

function getTokenCharacters(words: readonly string[]): string[] {
  return [...words.join('').replace(/^0+(?=\d)/, '')].slice(0, MAX_TOKEN_LENGTH);
}

/**
 * Returns every prefix of the text that starts at a word of the order number, contact or street.
 * Firestore allows one `array-contains` filter in a query, so a token spans several words.
 */
export function createSearchTokens(job: Pick<Job, 'reference' | 'contactName' | 'street'>) {
  const tokens = [job.reference, job.contactName, job.street]
    .map(splitWords)
    .flatMap((words) => words.map((_, startIndex) => getTokenCharacters(words.slice(startIndex))))
    .flatMap((characters) => characters.map((_, index) => characters.slice(0, index + 1).join('')));
  return [...new Set(tokens)];
}

/** Returns the token to look up, which is empty if `searchText` has no letter or digit. */
export function toSearchToken(searchText: string): string {
  return getTokenCharacters(splitWords(searchText)).join('');
}
