import { DAY_MS, SECOND_MS } from '@sonaluna/domain';

export const after = (start: Date, ms: number): Date => new Date(start.getTime() + ms);

export const secondsUntil = (instant: Date, now: Date): number =>
  Math.max(0, Math.ceil((instant.getTime() - now.getTime()) / SECOND_MS));

/** The new end of a row that lives while it is used. Given once a day, so reads rarely write. */
export const renewedExpiry = (expiresAt: Date, now: Date, lifetimeMs: number): Date | undefined => {
  const renewed = after(now, lifetimeMs);
  return renewed > after(expiresAt, DAY_MS) ? renewed : undefined;
};
