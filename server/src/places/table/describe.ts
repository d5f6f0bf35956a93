import { LOCALES, type Locale, type Place } from '@sonaluna/domain';

import { LABEL_SEPARATOR, STEPS_PER_DEGREE, type PlaceTable } from './table';

const nameIn = (locale: Locale, label: string) => {
  const names = label.split(LABEL_SEPARATOR);
  return names[LOCALES.indexOf(locale)] || (names[0] ?? '');
};

/** Rows as places. One that would read the same as an earlier one also shows its district. */
export const describeTowns = (table: PlaceTable, towns: number[], locale: Locale): Place[] => {
  const areaName = (area = 0) => nameIn(locale, table.areaLabels.at(area));
  const shown = new Set<string>();
  return towns.map((town) => {
    const name = nameIn(locale, table.townLabels.at(town));
    const region = areaName(table.regions[town]);
    const country = areaName(table.countries[town]);
    const line = [name, region, country].join();
    const district = shown.has(line) ? areaName(table.districts[town]) : '';
    shown.add(line);
    return {
      name,
      region: [district, region].filter(Boolean).join(', '),
      country,
      lat: (table.latitudes[town] ?? 0) / STEPS_PER_DEGREE,
      lon: (table.longitudes[town] ?? 0) / STEPS_PER_DEGREE,
      tz: table.zoneNames[table.zones[town] ?? 0] ?? '',
    };
  });
};
