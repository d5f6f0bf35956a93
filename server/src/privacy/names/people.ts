import type { Finding } from '../finding';
import type { Span } from '../text/spans';

/** One naming of someone. `parts` are spelt alike however the name was typed or declined. */
export type Mention = Span & { parts: string[]; sex?: 'male' | 'female' };

const MOST_PARTS = 6;
const MOST_NAMESAKES = 8;

const couldBe = (person: Mention, { parts, sex }: Mention) =>
  (!sex || !person.sex || sex === person.sex) &&
  parts.slice(0, MOST_PARTS).every((part) => person.parts.includes(part));

/** "Anna" is the last "Anna Berg" or "Anna Lind" before it, and those two are different people. */
export const identifyPeople = (mentions: readonly Mention[]): Finding[] => {
  const peopleByPart = new Map<string, Mention[]>();

  const introduce = (mention: Mention): Mention => {
    const person = { ...mention };
    for (const part of new Set(person.parts)) {
      peopleByPart.set(part, [...(peopleByPart.get(part) ?? []).slice(1 - MOST_NAMESAKES), person]);
    }
    return person;
  };

  return mentions
    .toSorted((a, b) => b.parts.length - a.parts.length || a.start - b.start)
    .map((mention) => {
      const { start, end, parts, sex } = mention;
      const namesakes = (peopleByPart.get(parts[0] ?? '') ?? []).filter((known) =>
        couldBe(known, mention),
      );
      const person =
        namesakes.findLast((known) => known.start < start) ?? namesakes[0] ?? introduce(mention);
      person.sex ??= sex;
      return { start, end, kind: 'name', identity: String(person.start) };
    });
};
