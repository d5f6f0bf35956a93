import type { Grammar } from './grammar';
import type { Imagery, Mention } from './mentions';

export type PointMention = Extract<Mention, { kind: 'point' }>;
export type PlaceMention = Exclude<Mention, PointMention>;

/** The wording puts one of `points` in `place`. */
export type Tie = { points: PointMention[]; place: PlaceMention };

/** "Moon, placed in fiery Leo": link words alone, and at most an adjective after the preposition. */
const isLinked = ({ before, everyday, owned }: Mention, grammar: Grammar) => {
  const preposition = grammar.endsInWithin.exec(before);
  if (owned && !preposition) return false;
  const words =
    preposition && !everyday ? before.slice(0, preposition.index) + preposition[1] : before;
  return words.replace(grammar.linkWords, '') === '';
};

/** "For your Moon, Leo is far away" starts anew, unlike "your Moon sign, Leo, …". */
const startsClause = ({ before, after }: Mention, grammar: Grammar) =>
  /[,，]/.test(before) && !grammar.endsInWithin.test(before) && /^ ?\p{L}/u.test(after);

/** In "your Moon, with Venus, sits in Leo" the nearer point is not the subject. */
const closesInsert = (mentions: Mention[], at: number) =>
  mentions[at - 1]?.kind === 'point' &&
  mentions[at]?.before.startsWith(',') &&
  mentions[at].after.startsWith(',');

/** The points listed up to `at`: "Sun, Mercury and Venus". */
const listEndingAt = (mentions: Mention[], at: number, grammar: Grammar): PointMention[] => {
  const point = mentions[at];
  if (point?.kind !== 'point') return [];
  const continues = grammar.listLink.test(point.before);
  return [...(continues ? listEndingAt(mentions, at - 1, grammar) : []), point];
};

/** "Moon in Leo", "Moon in Leo in the 5th house", "Sun and Moon are in Leo". */
const tiesToEarlier = (mentions: Mention[], place: PlaceMention, grammar: Grammar): Tie[] => {
  const at = mentions.indexOf(place);
  const [previous, next] = [mentions[at - 1], mentions[at + 1]];
  if (!previous || previous.kind === place.kind || !isLinked(place, grammar)) return [];
  const first = previous.kind === 'point' ? place : previous;
  if (!isLinked(first, grammar) || startsClause(first, grammar)) return [];
  const pointAt = mentions.indexOf(first) - 1;
  if (closesInsert(mentions, pointAt)) return [];
  const list = listEndingAt(mentions, pointAt, grammar);
  const respectively = next?.kind === place.kind && grammar.listLink.test(place.after);
  if (respectively && list.length > 1) return [{ points: list, place }];
  const subjects = grammar.plural.test(first.before) ? list : list.slice(-1);
  return subjects.map((point) => ({ points: [point], place }));
};

/** "Leo Moon", "5th-house Leo Moon", "狮子座的月亮". */
const tiesToLater = (mentions: Mention[], place: PlaceMention, grammar: Grammar): Tie[] => {
  const at = mentions.indexOf(place);
  for (const later of mentions.slice(at + 1, at + 3)) {
    if (later.kind === place.kind || !grammar.backLink.test(later.before)) break;
    if (later.kind === 'point') return [{ points: [later], place }];
  }
  return [];
};

/** "The moon in the aquarium" retells a dream, and "your Moon, a lion" is a figure of speech. */
const isImagery = ({ points, place }: Tie, grammar: Grammar, imagery: Imagery) => {
  if (!place.everyday) return false;
  const dreamt = imagery.things.includes(place.value);
  const placed = place.before === '' || grammar.endsInWithin.test(place.before);
  return !placed || (dreamt && points.every(({ everyday, weak }) => everyday || weak));
};

/** Joins each sign and house of a sentence to the point that it stands by, if there is one. */
export const tiePlaces = (mentions: Mention[], grammar: Grammar, imagery: Imagery): Tie[] => {
  const ties: Tie[] = [];
  const isOpen = ({ points, place }: Tie) =>
    points.length > 1 ||
    !ties.some((tie) => tie.place.kind === place.kind && tie.points[0] === points[0]);
  for (const place of mentions) {
    if (place.kind === 'point') continue;
    const earlier = tiesToEarlier(mentions, place, grammar).filter(isOpen);
    const later = tiesToLater(mentions, place, grammar);
    // In "Sun, Leo Moon" the sign goes with what follows; in "Sun in Leo, Moon…" it does not.
    const leansBack = place.before === '' || grammar.endsInWithin.test(place.before);
    const chosen = later.length === 0 || (leansBack && earlier.length > 0) ? earlier : later;
    ties.push(...chosen.filter((tie) => !isImagery(tie, grammar, imagery)));
  }
  return ties;
};
