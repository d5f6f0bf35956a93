import { STANDING, type NameIndex } from '../../server/src/places/table/table';
import { storeTextList } from '../../server/src/places/table/textList';
import { soundOf } from '../../server/src/places/text/sound';
import { keyOf } from '../../server/src/places/text/words';
import { areaKeysOf } from './areaKeys';
import { withoutRank } from './chinese';
import { compare } from './collections';
import { allNames, CITY_POPULATION, SOVIET_REPUBLICS, type Area, type Town } from './model';

type Keys = { main: string[]; wellKnown?: string[]; obscure?: string[] };

const buildIndex = <Item>(items: Item[], keysOf: (item: Item) => Keys): NameIndex<Buffer> => {
  const entries = items
    .flatMap((item, row) => {
      const { main, wellKnown = [], obscure = [] } = keysOf(item);
      const standings = new Map<string, number>();
      for (const key of obscure) standings.set(key, STANDING.obscure);
      for (const key of wellKnown) standings.set(key, STANDING.wellKnown);
      for (const key of main) standings.set(key, STANDING.main);
      return [...standings].map(([key, standing]) => ({ key, row, standing }));
    })
    .filter(({ key }) => key)
    .sort((a, b) => compare(a.key, b.key));
  return {
    keys: storeTextList(entries.map(({ key }) => key)),
    rows: Uint32Array.from(entries, ({ row }) => row),
    standings: Uint8Array.from(entries, ({ standing }) => standing),
  };
};

/** "Halle (Saale)" is also Halle, "Biel/Bienne" each of the two, and 成都市 also 成都. */
const townKeysOf = (name: string) =>
  [...new Set([name, withoutRank(name), ...name.replace(/ \(.*\)/, '').split('/')])].map(keyOf);

const asOtherNames = ({ population }: Town, keys: string[]) =>
  population >= CITY_POPULATION ? { wellKnown: keys } : { obscure: keys };

export const indexTownNames = (towns: Town[]) =>
  buildIndex(towns, (town) => ({
    main: Object.values(town.names).filter(Boolean).flatMap(townKeysOf),
    ...asOtherNames(town, town.otherNames.flatMap(townKeysOf)),
  }));

/** Soviet names such as Frunze and Zagorsk are often listed in Latin letters only. */
export const indexTownSounds = (towns: Town[]) =>
  buildIndex(towns, (town) => {
    const formerNames = SOVIET_REPUBLICS.includes(town.country) ? town.otherNames : [];
    return {
      main: [soundOf(keyOf(town.names.en))],
      ...asOtherNames(town, formerNames.map(keyOf).map(soundOf)),
    };
  });

export const indexAreaNames = (areas: Area[]) =>
  buildIndex(areas, (area) => ({ main: allNames(area).flatMap(areaKeysOf) }));
