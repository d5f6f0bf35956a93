import type { AspectType, Body, House, HouseSystem, Sign } from './zodiac';

/** `YYYY-MM-DD`, a day on a calendar and no instant. */
export type IsoDate = string;
/** ISO 8601 in UTC. */
export type IsoInstant = string;

export type Place = {
  name: string;
  region: string;
  country: string;
  lat: number;
  lon: number;
  tz: string;
};

export type BirthDetails = {
  birthDate: IsoDate;
  /** `HH:mm` on the birthplace's clock; absent when `timeUnknown`. */
  birthTime?: string;
  timeUnknown: boolean;
  placeName: string;
  lat: number;
  lon: number;
  tz: string;
  /** Set only when the person chose or corrected the offset; it then overrides `tz` for the birth. */
  utcOffsetMinutes?: number;
};

export type BirthProfile = BirthDetails & {
  id: string;
  termsAcceptedAt: IsoInstant;
  houseSystem: HouseSystem;
};

export type Placement = {
  body: Body;
  longitude: number;
  sign: Sign;
  degree: number;
  house?: House;
  retrograde: boolean;
  /** Unknown birth time: the two signs the body stood in that day, earlier first. */
  possibleSigns?: [Sign, Sign];
  /** Unknown birth time: the Moon's degree may be hours off. */
  approximate?: boolean;
};

export type Aspect = { a: Body; b: Body; type: AspectType; orb: number; approximate?: boolean };

/** The sky of one instant over one place. Houses and angles need a known time. */
export type Chart = {
  utc: IsoInstant;
  placements: Placement[];
  aspects: Aspect[];
  /** Twelve cusps, from the first house on. */
  houses?: number[];
  /** The system used, which inside the polar circles may not be the one asked for. */
  houseSystem?: HouseSystem;
  ascendant?: number;
  midheaven?: number;
};

export type NatalChart = Chart & {
  profileId: string;
  computedAt: IsoInstant;
  utcOffsetMinutes: number;
};

export type TimeChoice = { utc: IsoInstant; utcOffsetMinutes: number };

export type TimeAmbiguity = { reason: 'repeated' | 'skipped'; choices: TimeChoice[] };
