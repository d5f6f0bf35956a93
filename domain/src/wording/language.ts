import type { MoonPhaseKind, TransitAspect } from '../transits';
import type { AspectType, Body, ChartPoint, Element, House, Mode, Sign } from '../zodiac';
import type { BodyPair } from './bodyPairs';
import type { Weekday } from './dates';
import type { AspectPair } from './types';

/** The phrases in which names change their form, article or order from one language to the next. */
export type Grammar = {
  sentences: (...parts: string[]) => string;
  houseName: (house: House) => string;
  inSign: (subject: string, sign: Sign) => string;
  inEitherSign: (subject: string, signs: readonly [Sign, Sign]) => string;
  /** "With the Moon here, …", finished by a clause from `bodiesInHouses`. */
  bodyHere: (body: Body, clause: string) => string;
  aspectTitle: (aspect: AspectPair) => string;
  aspectToTitle: (type: AspectType, other: Body) => string;
  transitTitle: (transit: TransitAspect) => string;
  /** The title spelled out for someone who has never heard of a transit. */
  transitSentence: (transit: TransitAspect) => string;
  headline: (subject: string, verb: string, object: string) => string;
};

export type AspectTone = 'joined' | 'soft' | 'hard';

type Term = { name: string; text: string };

type Theme = { text: string; question: string };

/** One language: its grammar, and one JSON file for each other member. */
export type Language = {
  grammar: Grammar;
  points: Record<ChartPoint, Term>;
  signs: Record<Sign, { name: string; onCusp: string }>;
  balance: { elements: Record<Element, Term>; modes: Record<Mode, Term> };
  placements: Record<ChartPoint, Record<Sign, string>>;
  houses: Record<House, { topic: string; text: string }>;
  bodiesInHouses: Record<Body, Record<House, string>>;
  aspects: Record<
    AspectType,
    { name: string; inChart: string; inTransit: string; headlineVerb: string }
  >;
  /** The text is true of any aspect between the two, and `aspects` adds the tone. */
  pairs: Record<BodyPair, { summary: Record<AspectTone, string>; text: string }>;
  /** Every subject is singular, and every object fits every `headlineVerb`. */
  transitRoles: Record<Body, { headlineSubject: string; headlineObject: string; pace: string }>;
  /** By transiting body, then by natal body. True of any aspect. */
  transitThemes: Record<Exclude<Body, 'moon'>, Record<Body, Theme>>;
  /** By natal body, then by aspect, as the Moon reaches one body up to three times in a week. */
  moonTransitThemes: Record<Body, Record<AspectType, Theme>>;
  /** Something small to do, by natal body and aspect. True of any transiting body. */
  transitSteps: Record<Body, Record<AspectType, string>>;
  days: {
    /** Three prompts a sign, as the Moon stays in one for up to three days running. */
    moonSigns: Record<Sign, { text: string; prompts: string[] }>;
    weekdays: Record<Weekday, { text: string; prompt: string }>;
  };
  moon: {
    lunarReturn: { title: string; text: string; prompts: string[] };
    phases: Record<MoonPhaseKind, Term & { prompt: string }>;
  };
};
