const CYRILLIC = 'абвгдежзиклмнопрстуфхцчшщъыьэюяієґ';
const LATIN = 'a,b,v,g,d,e,zh,z,i,k,l,m,n,o,p,r,s,t,u,f,kh,ts,ch,sh,shch,,y,,e,yu,ya,i,e,g'.split(
  ',',
);

// Applied in order. Each merges spellings that transcribers choose between.
const MERGERS: [RegExp, string][] = [
  [/d?zh|dj/g, 'j'],
  [/s?[cs]h/g, 'S'],
  [/ph/g, 'f'],
  [/th/g, 't'],
  [/k?h/g, 'g'],
  [/c(?=[eiy])|t[sz]|z/g, 's'],
  [/c|qu?/g, 'k'],
  [/x/g, 'ks'],
  [/w/g, 'v'],
  [/oo|ou/g, 'u'],
  [/y/g, 'i'],
  [/i+(?=[aeou])/g, ''],
  [/(.)\1+/g, '$1'],
];

export const isCyrillic = (text: string): boolean => /\p{sc=Cyrillic}/u.test(text);

/** A rough pronunciation of a key, the same for its Cyrillic and its Latin spellings. */
export const soundOf = (key: string): string =>
  MERGERS.reduce(
    (sound, [spellings, merged]) => sound.replace(spellings, merged),
    key.replace(/\p{sc=Cyrillic}/gu, (letter) => LATIN[CYRILLIC.indexOf(letter)] ?? letter),
  );
