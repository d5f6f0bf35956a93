import { arcBetween, MINUTE_MS, type Body } from '@sonaluna/domain';
import * as Astronomy from 'astronomy-engine';

import { deltaT } from './deltaT';

Astronomy.SetDeltaTFunction(deltaT);

const ENGINE_BODIES: Record<Body, Astronomy.Body> = {
  sun: Astronomy.Body.Sun,
  moon: Astronomy.Body.Moon,
  mercury: Astronomy.Body.Mercury,
  venus: Astronomy.Body.Venus,
  mars: Astronomy.Body.Mars,
  jupiter: Astronomy.Body.Jupiter,
  saturn: Astronomy.Body.Saturn,
  uranus: Astronomy.Body.Uranus,
  neptune: Astronomy.Body.Neptune,
  pluto: Astronomy.Body.Pluto,
};

const DEGREES_PER_HOUR = 15;

/** `speed` is in degrees per millisecond, and negative while the body is retrograde. */
export type Motion = { time: number; longitude: number; speed: number };

/** Apparent longitude, seen from the Earth's centre, on the true ecliptic of that date. */
export const longitudeAt = (body: Body, time: number): number =>
  Astronomy.Ecliptic(Astronomy.GeoVector(ENGINE_BODIES[body], new Date(time), true)).elon;

export const motionAt = (body: Body, time: number): Motion => {
  const longitude = longitudeAt(body, time);
  const speed = arcBetween(longitude, longitudeAt(body, time + MINUTE_MS)) / MINUTE_MS;
  return { time, longitude, speed };
};

/** Greenwich apparent sidereal time and the true obliquity of the ecliptic, both in degrees. */
export const earthAttitudeAt = (time: number) => {
  const moment = Astronomy.MakeTime(new Date(time));
  return {
    siderealTime: Astronomy.SiderealTime(moment) * DEGREES_PER_HOUR,
    obliquity: Astronomy.e_tilt(moment).tobl,
  };
};
