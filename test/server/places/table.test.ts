import { LOCALES } from '@sonaluna/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { loadPlaces, searchPlaces } from '../../../server/src/places';
import { describeTowns } from '../../../server/src/places/table/describe';
import { isKnownZone } from '../../../server/src/places/zones';

const table = loadPlaces();

describe('the table of places', () => {
  it.each([
    ['en', 'Köln', 'Cologne, North Rhine-Westphalia, Germany'],
    ['en', 'Nur-Sultan', 'Astana, Astana, Kazakhstan'],
    ['ru', 'Munich', 'Мюнхен, Бавария, Германия'],
    ['ru', 'Usogorsk', 'Усогорск, Республика Коми, Россия'],
    ['ru', 'Zhlobin', 'Жлобин, Гомельская область, Беларусь'],
    ['zh', 'Seattle', '西雅图, 华盛顿州, 美国'],
    ['zh', 'Yiwu', '义乌市, 浙江省, 中国'],
    ['zh', '长沙县', '长沙县, 湖南省, 中国'],
    ['es', 'London', 'Londres, Inglaterra, Reino Unido'],
    ['pt-BR', 'Москва', 'Moscou, Moscou, Rússia'],
  ] as const)('in %s shows %s as %s', (locale, query, line) => {
    const [{ name, region, country }] = searchPlaces(query, locale);
    expect([name, region, country].join(', ')).toBe(line);
  });

  it('tells namesakes in one region apart by their district', () => {
    const [first, second] = searchPlaces('Bainbridge, Ohio', 'en');
    expect([first.region, second.region]).toEqual(['Ohio', 'Ross County, Ohio']);
  });

  it.each([
    ['Fernando de Noronha', 'America/Noronha'],
    ['Coyhaique', 'America/Coyhaique'],
    ['Puerto Williams', 'America/Punta_Arenas'],
    ['Villahermosa', 'America/Mexico_City'],
    ['Усть-Нера', 'Asia/Ust-Nera'],
    ['Ürümqi', 'Asia/Urumqi'],
    ['Portland, Maine', 'America/New_York'],
  ])('puts %s in %s', (query, tz) => {
    expect(searchPlaces(query, 'en')[0]?.tz).toBe(tz);
  });

  it('keeps Ürümqi time to Xinjiang', () => {
    const zone = table.zoneNames.indexOf('Asia/Urumqi');
    const towns = [...table.zones.keys()].filter((town) => table.zones[town] === zone);
    const regions = towns.map((town) => describeTowns(table, [town], 'en')[0].region);
    expect(new Set(regions)).toEqual(new Set(['Xinjiang']));
  });

  it('has only zones that a chart can be cast in', () => {
    expect(table.zoneNames.filter((name) => !isKnownZone(name))).toEqual([]);
  });

  it('finds any town again by the line it is shown as, in any language', () => {
    const anyTown = fc.noBias(fc.nat(table.sizes.length - 1));
    fc.assert(
      fc.property(anyTown, fc.constantFrom(...LOCALES), (town, locale) => {
        const [{ name, region, country }] = describeTowns(table, [town], locale);
        const found = searchPlaces([name, region, country].join(', '), locale);
        expect(found).toContainEqual(expect.objectContaining({ name, region, country }));
      }),
      { seed: 3, numRuns: 300 },
    );
  });
});
