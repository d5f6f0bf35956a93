import { cyclic, wrapDegrees } from '@sonaluna/domain';

type Located = { longitude: number };

/** Neighbours that stand shoulder to shoulder around the mean of their true places. */
type Huddle<T> = { members: T[]; middle: number };

const fromWidestOpening = <T extends Located>(items: T[]): T[] => {
  const sorted = [...items].sort((a, b) => a.longitude - b.longitude);
  const openings = sorted.map(
    ({ longitude }, index) =>
      longitude - cyclic(sorted, index - 1).longitude + (index === 0 ? 360 : 0),
  );
  const first = openings.indexOf(Math.max(...openings));
  return [...sorted.slice(first), ...sorted.slice(0, first)];
};

const settle = <T>(huddles: Huddle<T>[], next: Huddle<T>, gap: number): Huddle<T>[] => {
  const last = huddles[huddles.length - 1];
  if (!last) return [next];
  const members = [...last.members, ...next.members];
  const apart = next.middle - last.middle;
  if (apart >= (members.length * gap) / 2) return [...huddles, next];
  const middle = last.middle + (apart * next.members.length) / members.length;
  return settle(huddles.slice(0, -1), { members, middle }, gap);
};

/**
 * Moves items around the circle as little as it takes to keep them `gap` degrees apart, in their
 * order. The circle is cut at its widest opening, which a dozen glyphs are too few to close.
 */
export const spread = <T extends Located>(items: T[], gap: number): (T & { shownAt: number })[] => {
  const ordered = fromWidestOpening(items);
  const origin = ordered[0]?.longitude ?? 0;
  return ordered
    .map((item) => ({ members: [item], middle: wrapDegrees(item.longitude - origin) }))
    .reduce<Huddle<T>[]>((huddles, next) => settle(huddles, next, gap), [])
    .flatMap(({ members, middle }) =>
      members.map((item, index) => ({
        ...item,
        shownAt: wrapDegrees(origin + middle + (index - (members.length - 1) / 2) * gap),
      })),
    );
};
