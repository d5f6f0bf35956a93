import { birthMomentSchema, textField, type BirthDetails, type Place } from '@sonaluna/domain';
import { mixed, type InferType } from 'yup';

import { formatUtcOffset, parseUtcOffset } from './utcOffset';

export type Birthplace = Pick<BirthDetails, 'placeName' | 'lat' | 'lon' | 'tz'>;

export const BIRTH_FORM = birthMomentSchema.shape({
  place: mixed<Birthplace>().required('placeRequired'),
  /** Empty while the zone's own rule applies. */
  utcOffset: textField()
    .defined()
    .test('offset', 'offsetInvalid', (text) => !text.trim() || parseUtcOffset(text) !== undefined),
});

export type BirthValues = InferType<typeof BIRTH_FORM>;

/** The field that shows each of the server's refusals. */
export const FORM_FIELDS: Record<string, keyof BirthValues> = {
  birthDate: 'birthDate',
  birthTime: 'birthTime',
  placeName: 'place',
  lat: 'place',
  lon: 'place',
  tz: 'place',
  utcOffsetMinutes: 'utcOffset',
};

const listed = (...names: string[]) => [...new Set(names)].filter(Boolean).join(', ');

export const areaOf = ({ region, country }: Place) => listed(region, country);

export const toBirthplace = ({ name, region, country, lat, lon, tz }: Place): Birthplace => ({
  placeName: listed(name, region, country),
  lat,
  lon,
  tz,
});

export const splitPlaceName = (placeName: string) => {
  const [town = '', ...area] = placeName.split(', ');
  return { town, area: listed(...area) };
};

export const offsetTextOf = (birth: BirthDetails | null) =>
  birth?.utcOffsetMinutes === undefined ? '' : formatUtcOffset(birth.utcOffsetMinutes);

export const toValues = (birth: BirthDetails | null): Partial<BirthValues> => {
  if (!birth) return { timeUnknown: false, utcOffset: '' };
  const { birthDate, birthTime, timeUnknown, placeName, lat, lon, tz } = birth;
  const place = { placeName, lat, lon, tz };
  return { birthDate, birthTime, timeUnknown, place, utcOffset: offsetTextOf(birth) };
};

export const toBirth = (
  { place, utcOffset, ...moment }: BirthValues,
  saved: BirthDetails | null,
): BirthDetails => ({
  ...moment,
  ...place,
  // The text holds whole seconds, and an offset that was left alone must not count as an edit.
  utcOffsetMinutes:
    utcOffset === offsetTextOf(saved) ? saved?.utcOffsetMinutes : parseUtcOffset(utcOffset),
});
