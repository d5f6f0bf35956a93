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
