import { isChinese, readsAs, withoutRank } from './chinese';
import { bestBy } from './collections';
import { allNames, type Town } from './model';

const PREFECTURE_SEATS = ['PPLC', 'PPLA', 'PPLA2'];
const SEATS = [...PREFECTURE_SEATS, 'PPLA3'];
const SEAT_POPULATION = 30_000;

const isSeat = ({ feature }: Town) => SEATS.includes(feature);
const couldBeSeat = (town: Town) => isSeat(town) || town.population >= SEAT_POPULATION;
const largest = (towns: Town[]) => bestBy(towns, ({ population }) => population);

const isCalled = (town: Town, name: string) =>
  town.otherNames.includes(name) || town.otherNames.includes(withoutRank(name));

const findNamesake = (towns: Town[], name: string) => {
  const isPinyin = readsAs(withoutRank(name));
  return (
    largest(towns.filter((town) => isCalled(town, name))) ??
    largest(
      towns.filter((town) => allNames(town).some((other) => !isChinese(other) && isPinyin(other))),
    )
  );
};

/** A city's seat bears its name. An autonomous prefecture's namesake is usually a lesser town. */
export const findPrefectureSeat = (towns: Town[], name: string): Town | undefined =>
  findNamesake(name.endsWith('市') ? towns.filter(couldBeSeat) : [], name) ??
  largest(towns.filter(({ feature }) => PREFECTURE_SEATS.includes(feature))) ??
  largest(towns);

/**
 * GeoNames often lists a county's seat under the name of its township: 阳新县 is at 兴国. So after
 * the county's own name come its townships, of which the register puts the seat first.
 */
export const findCountySeat = (towns: Town[], name: string, townships: string[]) => {
  const namesakes = townships.map((township) => towns.filter((town) => isCalled(town, township)));
  return (
    findNamesake(towns.filter(couldBeSeat), name) ??
    namesakes.flat().find(isSeat) ??
    findNamesake(
      towns.filter((town) => !town.names.zh || isCalled(town, name)),
      name,
    ) ??
    namesakes.find((found) => found.length === 1)?.[0]
  );
};

/** For a county that has passed to another prefecture. So wide a search needs surer evidence. */
export const findMovedSeat = (inProvince: Town[], name: string): Town | undefined =>
  findNamesake(
    inProvince.filter(
      (town) => town.otherNames.includes(name) || (couldBeSeat(town) && !town.names.zh),
    ),
    name,
  );
