import {
  ASPECT_TYPES,
  birthProfileSchema,
  BODIES,
  HOUSE_SYSTEMS,
  HOUSES,
  instantField,
  SIGNS,
  type House,
} from '@sonaluna/domain';
import { array, boolean, lazy, number, object, string, tuple } from 'yup';

const body = string().oneOf(BODIES).required();
const sign = string().oneOf(SIGNS).required();
const angle = number().min(0).max(360);
const aspect = { type: string().oneOf(ASPECT_TYPES).required(), orb: angle.required() };

// The sky reaches a little past the dates that can be typed: a birth on 1 January 1900, say.
const skyTime = string()
  .required()
  .test((text) => !Number.isNaN(Date.parse(text)));

const placement = object({
  body,
  sign,
  longitude: angle.required(),
  degree: angle.required(),
  house: number<House>().oneOf(HOUSES),
  retrograde: boolean().required(),
  possibleSigns: tuple([sign, sign]),
});

const chart = object({
  profileId: string().required(),
  computedAt: instantField().required(),
  utc: skyTime,
  utcOffsetMinutes: number().required(),
  placements: array(placement.required())
    .required()
    .test((placements) => BODIES.every((name) => placements.some((one) => one?.body === name))),
  aspects: array(object({ a: body, b: body, ...aspect }).required()).required(),
  houses: array(angle.required()).length(HOUSES.length),
  houseSystem: string().oneOf(HOUSE_SYSTEMS),
  ascendant: angle,
  midheaven: angle,
});

export const profileSchema = object({
  profile: birthProfileSchema.required(),
  chart: chart.required(),
});

const transit = { transiting: body, natal: body, ...aspect };

const dayCard = object({
  date: skyTime,
  transits: array(object(transit).required()).required(),
  moonSign: sign,
  prompts: array(string().defined()).required(),
  explanation: string().defined(),
});

export const weekSchema = object({
  profileId: string().required(),
  days: array(dayCard.required()).required(),
});

const eventOf = <const Kind extends string>(...kinds: Kind[]) =>
  object({
    kind: string().oneOf(kinds).required(),
    date: skyTime,
    label: string().defined(),
    utc: skyTime,
    utcOffsetMinutes: number().required(),
  }).required();

const span = object({ from: skyTime, to: skyTime }).required();

const lunarReturn = eventOf('lunarReturn');
const moonPhase = eventOf('newMoon', 'fullMoon').shape({ sign });
const highlight = eventOf('highlight').shape({
  ...transit,
  weight: string()
    .oneOf(['major', 'passing'] as const)
    .required(),
  window: span,
  windowDates: span,
});

const calendarEvent = lazy((event?: { kind?: unknown }) => {
  if (event?.kind === 'highlight') return highlight;
  return event?.kind === 'lunarReturn' ? lunarReturn : moonPhase;
});

export const monthSchema = object({
  profileId: string().required(),
  events: array(calendarEvent).required(),
});
