/** Drops case, accents and width. Й is a letter of its own in Russian, while Ё is typed as Е. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/и\u0306/g, 'й')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'");

export const searchTerms = (query: string): string[] =>
  foldText(query).split(/\s+/).filter(Boolean);

const LEAD_CHARACTERS = 16;
const EXCERPT_CHARACTERS = 240;

/** The length of the longest start of `text` that folds to at most `foldedLength`. */
const unfoldedLength = (text: string, foldedLength: number): number => {
  let [low, high] = [0, text.length];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (foldText(text.slice(0, middle)).length <= foldedLength) low = middle;
    else high = middle - 1;
  }
  return low;
};

/** The text as one line, split around the first place where a search term stands. */
export const excerptAround = (text: string, term = '') => {
  const line = text.replace(/\s+/g, ' ').trim();
  const found = term ? foldText(line).indexOf(term) : -1;
  const [start = 0, end = 0] =
    found < 0 ? [] : [found, found + term.length].map((at) => unfoldedLength(line, at));

  const lead = [...line.slice(0, start)];
  const shortLead = lead.slice(-LEAD_CHARACTERS).join('').replace(/^\S* /, '');
  return {
    before: lead.length > 2 * LEAD_CHARACTERS ? `…${shortLead}` : lead.join(''),
    match: line.slice(start, end),
    after: [...line.slice(end)].slice(0, EXCERPT_CHARACTERS).join(''),
  };
};
