import { LOCALES } from '@sonaluna/domain';

import { keyOf } from '../../server/src/places/text/words';
import { areaKeysOf } from './areaKeys';
import { bestBy, indexBy } from './collections';
import { languageOf, type Names } from './model';
import { readUnpacked } from './sources';

type Subdivision = { code: string; country: string; abbreviation: string; names: Partial<Names> };

const ENTRY = /<subdivision type="(\w+)"[^>]*>([^<]+)/g;
const DISAMBIGUATION = /[¹²³]| \(.*\)/g;

const readAll = () => {
  const byCode = new Map<string, Partial<Names>>();
  for (const locale of LOCALES) {
    const file = `usr/share/unicode/cldr/common/subdivisions/${languageOf(locale)}.xml`;
    for (const [, code = '', name = ''] of readUnpacked(file).toString().matchAll(ENTRY)) {
      byCode.set(code, { ...byCode.get(code), [locale]: name.replace(DISAMBIGUATION, '') });
    }
  }
  return [...byCode].map(([code, names]): Subdivision => ({
    code,
    country: code.slice(0, 2).toUpperCase(),
    abbreviation: code.slice(2).replace(/.*\d.*/, ''),
    names,
  }));
};

/** CLDR's ISO 3166-2 subdivisions. GeoNames has other codes, so they are joined by name. */
export const readSubdivisions = () => {
  const keysIn = (country: string, names: string[]) =>
    names.flatMap(areaKeysOf).map((key) => country + key);
  const named = indexBy(readAll(), ({ country, names }) => keysIn(country, Object.values(names)));
  return (country: string, names: string[]): Subdivision | undefined =>
    // Whole names decide between the likes of Moscow and Moscow Oblast.
    bestBy(keysIn(country, names).flatMap(named), (subdivision) => {
      const keys = Object.values(subdivision.names).map(keyOf);
      return names.filter((name) => keys.includes(keyOf(name))).length;
    });
};
