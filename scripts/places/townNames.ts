import { isCyrillic, soundOf } from '../../server/src/places/text/sound';
import { keyOf } from '../../server/src/places/text/words';
import { isChinese, readsAs, toSimplified, withoutRank } from './chinese';
import { bestBy } from './collections';
import { CITY_POPULATION, SOVIET_REPUBLICS, type Named, type Names } from './model';
import { correctNames } from './nameCorrections';
import { loadPackage } from './sources';

type Listed = {
  name: string;
  alternatenames: string[];
  countrycode: string;
  population: number;
  timezone: string;
};

const { distance } = loadPackage('fastest-levenshtein') as {
  distance: (a: string, b: string) => number;
};

const MOST_RUSSIAN_DIFFERENCE = 0.4;
const OUR_SCRIPTS = /^[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Han}\p{sc=Common}\p{M}]+$/u;
const RUSSIAN = /^[А-ЯЁ][а-яё][А-яЁё -]*$/;

// GeoNames writes its machine romanisations in lower case, and airport codes in capitals.
const isWorthIndexing = (name: string, population: number) =>
  OUR_SCRIPTS.test(name) &&
  !/^\P{L}*[a-z]\P{Lu}*$/u.test(name) &&
  (population >= CITY_POPULATION || !/^[A-Z\d]+$/.test(name));

/** Other names carry no language, so take the Cyrillic one that sounds most like the town's own. */
const guessRussian = ({ name, alternatenames }: Listed) => {
  const sound = soundOf(keyOf(name));
  const difference = (other: string) => distance(sound, soundOf(keyOf(other))) / sound.length;
  const close = alternatenames.filter(
    (other) => RUSSIAN.test(other) && difference(other) <= MOST_RUSSIAN_DIFFERENCE,
  );
  // These spellings tell Russian from Ukrainian, Serbian and Bulgarian.
  const plainlyRussian = close.filter((other) => /[ыэё-]|ск$|ое$|ая$/.test(other));
  return bestBy([...plainlyRussian, ...close], (other) => -difference(other));
};

const chooseChinese = ({ name, alternatenames, countrycode }: Listed, translated = '') => {
  const listed = [translated, ...alternatenames].filter(isChinese);
  // In China the other names include former ones, so the pinyin decides.
  const isCurrent = (other: string) =>
    countrycode === 'CN' && [other, withoutRank(other)].some((form) => readsAs(form)(name));
  // A name listed in simplified characters is the mainland's, and Taiwan often has another.
  const simplified = listed.map(toSimplified);
  return (
    simplified.find(isCurrent) ??
    simplified.find((other) => listed.includes(other)) ??
    simplified[0]
  );
};

// English still says Cologne and Seville. Elsewhere a name that differs is mostly a former one.
const keepsExonyms = ({ timezone, countrycode }: Listed) =>
  timezone.startsWith('Europe/') && !SOVIET_REPUBLICS.includes(countrycode);

/** "Н. Новгород", "S. Paulo". */
const withInitial = (name: string) => name.replace(/^(\p{L})\p{L}+[ -](?=\p{Lu}\p{L}{4})/u, '$1 ');

export const nameTown = (town: Listed, translated: Partial<Names>): Named => {
  const isCity = town.population >= CITY_POPULATION;
  const exonym = keyOf(translated.en ?? '') === keyOf(town.name) ? undefined : translated.en;
  // A translation that only repeats the English name of its day misses later renamings.
  const inLatin = (name = town.name) => (name === translated.en ? town.name : name);
  const names = correctNames(`${town.countrycode} ${town.name}`, {
    en: (isCity && keepsExonyms(town) && exonym) || town.name,
    ru: isCyrillic(translated.ru ?? '') ? translated.ru : guessRussian(town),
    zh: chooseChinese(town, translated.zh),
    es: inLatin(translated.es),
    'pt-BR': inLatin(translated['pt-BR']),
  });
  const others = [
    ...Object.values(translated),
    ...town.alternatenames.filter((name) => isWorthIndexing(name, town.population)),
    ...(isCity ? [town.name, names.ru ?? ''].map(withInitial) : []),
  ];
  return {
    names,
    otherNames: [town.name, ...others, ...others.filter(isChinese).map(toSimplified)],
  };
};
