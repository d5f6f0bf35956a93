// Letters that Unicode does not decompose into a plain letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ə: 'a',
};

const FULL_FORMS = new Map(
  Object.entries({
    st: 'saint',
    ste: 'sainte',
    sta: 'santa',
    sto: 'santo',
    ft: 'fort',
    mt: 'mount',
    cd: 'ciudad',
    pto: 'puerto',
    gral: 'general',
  }),
);

const ACCENTS_AND_APOSTROPHES = /[\p{M}\p{Cf}'`‘’ʹʺʻʼʾʿ]/gu;
const WORD = /\p{sc=Han}|\p{N}+|[^\P{L}\p{sc=Han}]+/gu;

/** Lower-case words without accents. Chinese has no spaces, so each character counts as a word. */
export const wordsOf = (text: string): string[] =>
  text
    .replaceAll('´', '') // NFKD would turn it into a space.
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(/[ß-ə]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .match(WORD) ?? [];

/** What a name is filed under. A last word is never expanded: "St" may begin Stockholm. */
export const keyOfWords = (words: readonly string[]): string =>
  words.map((word, at) => (at < words.length - 1 && FULL_FORMS.get(word)) || word).join('');

export const keyOf = (name: string): string => keyOfWords(wordsOf(name));
