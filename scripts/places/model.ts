import type { Locale } from '@sonaluna/domain';

export type Names = { en: string } & Partial<Record<Locale, string>>;

/** `names` are shown and searched, `otherNames` only searched. */
export type Named = { names: Names; otherNames: string[] };

/** A country, region or district, under its GeoNames code: `US`, `US.TX`, `US.TX.277`. */
export type Area = Named & { code: string };

export type Town = Named & {
  lat: number;
  lon: number;
  zone: string;
  population: number;
  /** The GeoNames feature code, such as `PPLA2` for a district's seat. Empty where unknown. */
  feature: string;
  country: string;
  region: string;
  district: string;
};

/** From this size a town's abbreviations and former names are widely known. */
export const CITY_POPULATION = 100_000;

export const SOVIET_REPUBLICS = 'RU UA BY MD EE LV LT GE AM AZ KZ UZ TM KG TJ'.split(' ');

export const allNames = ({ names, otherNames }: Named): string[] =>
  [...Object.values(names), ...otherNames].filter(Boolean);

export const languageOf = (locale: Locale): string => new Intl.Locale(locale).language;

const KM_PER_DEGREE = 111.2;

/** Good for neighbours only: it takes the ground as flat. */
export const kmBetween = (a: Town, b: Town): number =>
  KM_PER_DEGREE * Math.hypot(a.lat - b.lat, (a.lon - b.lon) * Math.cos((a.lat * Math.PI) / 180));
