import { fold } from '../../server/src/privacy/text/fold';
import { fakerNames } from './faker';
import { visitRussianWords } from './openCorpora';
import { decline, familiarForms } from './russianForms';
import { createSenses, UNMISTAKABLE_LENGTH } from './senses';
import { ownList } from './sources';

const readDictionary = async () => {
  const words = new Set<string>();
  const possessives = new Set<string>();
  const names = new Set<string>();
  const places = new Set<string>();
  const verbs = new Set<string>();
  await visitRussianWords((form, readings) => {
    const word = fold(form);
    for (const tags of readings) {
      if (tags.includes('Geox')) places.add(word.replaceAll('-', ' '));
      else if (word.includes('-')) continue;
      else if (/Name|Surn|Patr/.test(tags)) names.add(word);
      else if (tags.includes('Poss')) possessives.add(word);
      else words.add(word);
      if (/^VERB.*(?:past|3per)/.test(tags)) verbs.add(word);
    }
  });
  return { words, possessives, names, places, verbs };
};

export const buildRussianLexicon = async (): Promise<Map<string, number>> => {
  const { words, possessives, names, places, verbs } = await readDictionary();
  const popular = ownList('given-names.ru');
  for (const name of fakerNames('first_name', ['ru']).map(fold).flatMap(decline)) names.add(name);

  const { mark, pack } = createSenses();
  const isNoWord = (word: string) => !words.has(word);

  mark(places, 'unknown');
  mark([...words, ...possessives], 'word');
  mark(names, 'mostlyWord');
  mark(names, 'rareName', isNoWord);
  mark(
    names,
    'name',
    (word) => isNoWord(word) && !places.has(word) && word.length >= UNMISTAKABLE_LENGTH,
  );
  mark(popular.flatMap(familiarForms), 'mostlyWord');
  mark(popular.flatMap(familiarForms), 'name', isNoWord);
  mark(ownList('figures.ru').flatMap(decline), 'figure');
  mark(popular.flatMap(decline), 'name');
  mark(ownList('plain-words.ru'), 'word');
  mark(ownList('word-names.ru'), 'wordOrName');

  return pack((word) => ({
    isWord: words.has(word),
    // No source ranks Russian words by use.
    isEveryday: words.has(word),
    isVerb: verbs.has(word),
    isPlace: places.has(word),
    isFrequent: false,
  }));
};
