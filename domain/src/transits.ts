import type { IsoDate, IsoInstant } from './chart';
import { BODIES, type AspectType, type Body, type Sign } from './zodiac';

export type TransitAspect = { transiting: Body; natal: Body; type: AspectType };

export type Transit = TransitAspect & { orb: number; approximate?: boolean };

/** What the sky does on one day. A card's words follow from it alone, in any language. */
export type DaySky = { date: IsoDate; transits: Transit[]; moonSign: Sign };

export type DayCard = DaySky & { prompts: string[]; explanation: string };

/** An instant on the profile zone's clock. Only the server knows that zone's full history. */
export type ZonedInstant = { utc: IsoInstant; utcOffsetMinutes: number };

type DatedEvent = ZonedInstant & { date: IsoDate; label: string; approximate?: boolean };

export type Highlight = DatedEvent &
  Transit & {
    kind: 'highlight';
    weight: 'major' | 'passing';
    /** When the transit enters and leaves the 1° orb. */
    window: { from: IsoInstant; to: IsoInstant };
    windowDates: { from: IsoDate; to: IsoDate };
  };

export type LunarReturn = DatedEvent & { kind: 'lunarReturn' };

export type MoonPhaseKind = 'newMoon' | 'fullMoon';

export type MoonPhase = DatedEvent & { kind: MoonPhaseKind; sign: Sign };

export type CalendarEvent = Highlight | LunarReturn | MoonPhase;

/** From Jupiter outward the ephemeris vouches for a transit's date, not for its minute. */
export const isSlowBody = (body: Body): boolean =>
  BODIES.indexOf(body) >= BODIES.indexOf('jupiter');
