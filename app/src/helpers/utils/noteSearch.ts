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

const LEAD_CHARACTERS = 24;
const EXCERPT_CHARACTERS = 240;

/** One paragraph of the text, split around the first place where a search term stands. */
export const excerptAround = (text: string, term = '') => {
  const letters =
    text
      .replace(/\s+/g, ' ')
      .trim()
      .match(/\P{M}\p{M}*/gu) ?? [];
  const folded = term ? letters.map(foldText) : [];
  const letterAt = folded.flatMap((letter, index) => Array<number>(letter.length).fill(index));
  const found = folded.join('').indexOf(term);
  const start = letterAt[found] ?? 0;
  const end = found < 0 ? 0 : (letterAt[found + term.length - 1] ?? -1) + 1;

  const isCut = start > 2 * LEAD_CHARACTERS;
  const lead = letters.slice(isCut ? start - LEAD_CHARACTERS : 0, start).join('');
  return {
    before: isCut ? `…${lead.replace(/^\S* /, '')}` : lead,
    match: letters.slice(start, end).join(''),
    after: letters.slice(end, end + EXCERPT_CHARACTERS).join(''),
  };
};
