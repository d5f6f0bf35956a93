const withEndings = (stem: string, endings: string) =>
  endings.split(' ').map((ending) => stem + ending);

/** The singular cases of a name, a few impossible spellings included. */
export const decline = (name: string): string[] => {
  const stem = name.slice(0, -1);
  if (name.endsWith('ия')) return withEndings(stem, 'я и ю ей');
  if (name.endsWith('я')) return withEndings(stem, 'я и е ю ей');
  if (/[жшчщ]а$/.test(name)) return withEndings(stem, 'а и е у ей');
  if (name.endsWith('а'))
    return withEndings(stem, /[гкх]$/.test(stem) ? 'а и е у ой' : 'а ы е у ой');
  if (/[йь]$/.test(name))
    return [name, ...withEndings(stem, name.endsWith('ий') ? 'я ю ем и' : 'я ю ем е')];
  if (/[еиоуыэю]$/.test(name)) return [name];
  return [name, ...withEndings(name.replace(/(?<=[нтр])ек$/, 'ьк'), 'а у ом е')];
};

/** Катька, Катюша, Катенька, the possessive Катин and the call Кать, in every case. */
export const familiarForms = (name: string): string[] => {
  const stem = name.slice(0, -1);
  if (/[иоуыэюйь]я?$/.test(name)) return [];
  if (!/[ая]$/.test(name)) return withEndings(name, 'ка ик чик ушка').flatMap(decline);
  const isSoft = name.endsWith('я');
  const suffixes = isSoft
    ? 'ька ечка енька юша юшка юха юня ик'
    : 'ка очка ечка енька уля уся уша уха уня ик чик';
  return [
    isSoft ? `${stem}ь` : stem,
    ...withEndings(stem, suffixes).flatMap(decline),
    ...withEndings(stem, 'ин ина ино ины ину иной ином иным иных иного иному иными'),
  ];
};
