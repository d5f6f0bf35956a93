import { LOCALES } from '@sonaluna/domain';

import {
  LABEL_SEPARATOR,
  STEPS_PER_DEGREE,
  STEPS_PER_SIZE,
  type PlaceTable,
} from '../../server/src/places/table/table';
import { storeTextList } from '../../server/src/places/table/textList';
import { compare } from './collections';
import { indexAreaNames, indexTownNames, indexTownSounds } from './indexes';
import type { Area, Named, Town } from './model';

const NO_AREA: Area = { code: '', names: { en: '' }, otherNames: [] };
// Stands in where GeoNames gives no population.
const FEW_PEOPLE = 100;

const labelOf = ({ names }: Named) =>
  LOCALES.map((locale) => (locale === 'en' || names[locale] !== names.en ? names[locale] : ''))
    .join(LABEL_SEPARATOR)
    .trimEnd();

export const packTable = (unsorted: Town[], namedAreas: Area[]): PlaceTable<Buffer> => {
  // Neighbours share their areas and zone, so this order compresses best.
  const order = ({ region, district, names }: Town) => `${region} ${district} ${names.en}`;
  const towns = unsorted.toSorted((a, b) => compare(order(a), order(b)));
  const areas = [NO_AREA, ...namedAreas];
  if (areas.length > 2 ** 16) throw new Error('Too many areas for a 16-bit column');
  const areaRows = new Map(areas.map(({ code }, row) => [code, row]));
  const areaColumn = (level: 'district' | 'region' | 'country') =>
    Uint16Array.from(towns, (town) => areaRows.get(town[level]) ?? 0);
  const zoneNames = [...new Set(towns.map(({ zone }) => zone))];

  return {
    townLabels: storeTextList(towns.map(labelOf)),
    latitudes: Int32Array.from(towns, ({ lat }) => Math.round(lat * STEPS_PER_DEGREE)),
    longitudes: Int32Array.from(towns, ({ lon }) => Math.round(lon * STEPS_PER_DEGREE)),
    sizes: Uint8Array.from(towns, ({ population }) =>
      Math.round(Math.log10(population + FEW_PEOPLE) * STEPS_PER_SIZE),
    ),
    zones: Uint16Array.from(towns, ({ zone }) => zoneNames.indexOf(zone)),
    districts: areaColumn('district'),
    regions: areaColumn('region'),
    countries: areaColumn('country'),
    zoneNames,
    areaLabels: storeTextList(areas.map(labelOf)),
    townsByName: indexTownNames(towns),
    townsBySound: indexTownSounds(towns),
    areasByName: indexAreaNames(areas),
  };
};
