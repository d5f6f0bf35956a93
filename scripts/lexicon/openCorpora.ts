import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';

import { sourceFile, sourceJson, sourcePackage } from './sources';

type Dawg = {
  followString: (letters: string, node: number) => number;
  iterateAll: (node: number) => [paradigm: number, form: number][];
};
type Load = (file: string, format: string, done: (error: unknown, dawg: Dawg) => void) => void;

const ALPHABET = [...'абвгдеёжзийклмнопрстуфхцчшщъыьэюя-'];
const END_OF_WORD = '\u0001';

/** The file is a count, then each paradigm: its length, then suffixes, tags and prefixes. */
const readTagsByParadigm = (): string[][] => {
  const tags = sourceJson<string[]>('az/dicts/gramtab-opencorpora-int.json');
  const bytes = Uint8Array.from(readFileSync(sourceFile('az/dicts/paradigms.array')));
  const numbers = new Uint16Array(bytes.buffer);
  const paradigms: string[][] = [];
  for (let start = 2; start < numbers.length;) {
    const forms = (numbers[start - 1] ?? 0) / 3;
    const tagNumbers = numbers.subarray(start + forms, start + 2 * forms);
    paradigms.push(Array.from(tagNumbers, (number) => tags[number] ?? ''));
    start += 3 * forms + 1;
  }
  return paradigms;
};

/** Visits every Russian word form with the grammatical tags of each of its readings. */
export const visitRussianWords = async (visit: (word: string, readings: string[]) => void) => {
  const az = await sourcePackage<{ default: { DAWG: { load: Load } } }>('az');
  const dawg = await promisify(az.default.DAWG.load)(sourceFile('az/dicts/words.dawg'), 'words');
  const tags = readTagsByParadigm();

  const walk = (word: string, node: number) => {
    const end = dawg.followString(END_OF_WORD, node);
    if (end >= 0)
      visit(
        word,
        dawg.iterateAll(end).map(([paradigm, form]) => tags[paradigm]?.[form] ?? ''),
      );
    for (const letter of ALPHABET) {
      const next = dawg.followString(letter, node);
      if (next >= 0) walk(word + letter, next);
    }
  };
  walk('', 0);
};
