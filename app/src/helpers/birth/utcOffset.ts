import { UTC_OFFSET_MINUTES } from '@sonaluna/domain';

const twoDigits = (part: number) => String(part).padStart(2, '0');

/** `UTC+1`, `UTC−3:30`, and `UTC+2:30:17` for the local mean times of long ago. */
export const formatUtcOffset = (minutes: number): string => {
  const seconds = Math.round(Math.abs(minutes) * 60);
  const rest = `:${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
  return `UTC${minutes < 0 ? '−' : '+'}${Math.floor(seconds / 3600)}${rest.replace(/(:00)+$/, '')}`;
};

// "5.5" and "5.30" are both half past. Any other decimal could be read two ways, and is refused.
const DECIMALS: Record<string, string> = {
  '0': '00',
  '00': '00',
  '5': '30',
  '30': '30',
  '45': '45',
  '75': '45',
};

const OFFSET = /^(?:utc|gmt)?([+-]?)(\d\d?)(?:[:h]?([0-5]\d)(?::([0-5]\d))?|h)?$/;

/** Minutes east of Greenwich, from an offset as people type it. */
export const parseUtcOffset = (typed: string): number | undefined => {
  const match = OFFSET.exec(
    typed
      .normalize('NFKC')
      .toLowerCase()
      .replace(/\s/g, '')
      .replace(/[−–—]/, '-')
      .replace(/^(utc|gmt)$/, '0')
      .replace(/[.,](\d+)$/, (_, decimals: string) => `:${DECIMALS[decimals] ?? ''}`),
  );
  if (!match) return undefined;
  const [, sign, hours, minutes = 0, seconds = 0] = match;
  const size = Number(hours) * 60 + Number(minutes) + Number(seconds) / 60;
  const offset = sign === '-' ? 0 - size : size;
  return offset >= UTC_OFFSET_MINUTES.min && offset <= UTC_OFFSET_MINUTES.max ? offset : undefined;
};
