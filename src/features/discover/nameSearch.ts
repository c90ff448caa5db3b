// Mirrors the server's text normalization, so that a search finds the same
// venues offline as online. Both are tested against one fixture file.

/** Letters that have no Unicode decomposition into a base letter and an accent. */
const LETTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  ø: 'o',
  þ: 'th',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ŋ: 'n',
  œ: 'oe',
  ŧ: 't',
  ə: 'e',
  ς: 'σ',
};
const FOLDED_LETTER = new RegExp(
  `[${Object.keys(LETTER_FOLDS).join('')}]`,
  'g',
);
const APOSTROPHE = /[`´ʹʻʼ‘’′]/g;
/** Accents, Hebrew and Arabic vowel points, variation selectors, invisible characters. */
const IGNORED =
  /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\ufe00-\ufe0f\p{Cf}\p{Cs}]/gu;
const CONTROL = /\p{Cc}/gu;
const ALPHANUMERIC = /[\p{L}\p{M}\p{N}]/u;
const PUNCTUATION_RUN = /[^\p{L}\p{M}\p{N}\s]+/gu;
const INNER_EXCLAMATION = /(\p{L})!(?=\p{L})/gu;

function foldText(text: string): string {
  return (
    text
      // Apostrophes go first, because NFKD splits U+00B4 into a space and an accent.
      .replace(APOSTROPHE, "'")
      .normalize('NFKD')
      .toLowerCase()
      .replace(IGNORED, '')
      .replace(FOLDED_LETTER, letter => LETTER_FOLDS[letter] ?? letter)
      .replace(CONTROL, ' ')
      .normalize('NFC')
  );
}

function splitOnWhitespace(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

function replaceStylizedLetters(foldedText: string): string {
  return foldedText.replace(/\$/g, 's').replace(INNER_EXCLAMATION, '$1i');
}

/** The words without punctuation, then the punctuation: `40% Proof` is `40 proof %`. */
export function normalizeSearchText(text: string): string {
  const foldedText = foldText(text);
  const words = ALPHANUMERIC.test(foldedText)
    ? splitOnWhitespace(
        replaceStylizedLetters(foldedText).replace(PUNCTUATION_RUN, ''),
      )
    : [];
  return [...words, ...(foldedText.match(PUNCTUATION_RUN) ?? [])].join(' ');
}

/** One list of spellings per query word: `jay-z` yields `jayz` and `jay z`. */
function parseSearchTerms(query: string): string[][] {
  const foldedQuery = foldText(query);
  if (!ALPHANUMERIC.test(foldedQuery)) {
    return splitOnWhitespace(foldedQuery).map(token => [token]);
  }
  return splitOnWhitespace(replaceStylizedLetters(foldedQuery))
    .map(token => splitOnWhitespace(token.replace(PUNCTUATION_RUN, ' ')))
    .filter(parts => parts.length > 0)
    .map(parts => [parts.join(''), parts.join(' ')]);
}

export function filterByName<Item extends {name: string}>(
  items: Item[],
  query: string,
): Item[] {
  const terms = parseSearchTerms(query);
  return items.filter(({name}) => {
    const searchText = normalizeSearchText(name);
    return terms.every(spellings =>
      spellings.some(spelling => searchText.includes(spelling)),
    );
  });
}
