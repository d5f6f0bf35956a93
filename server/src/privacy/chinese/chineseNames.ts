import type { Mention } from '../names/people';
import { type Span, spanOf } from '../text/spans';
import { supportAfter, supportBefore } from './context';
import { LONGEST_SHAPE, nameShapes, type Shape } from './nameShapes';
import { HAN_RUN, type Reading, segment, simplify } from './segment';

type NameReading = Reading & { shape: Shape };

/** How much cheaper a name becomes once the text has used it elsewhere. */
const SUPPORT_OF_REPEAT = 6;

const readNames = (text: string, run: Span, met: ReadonlySet<string>): NameReading[] => {
  const namesAt = (start: number): NameReading[] => {
    const shapes = nameShapes(text.slice(start, Math.min(run.end, start + LONGEST_SHAPE)));
    const before = shapes.length > 0 ? supportBefore(text, start) : 0;
    return shapes.map((shape) => {
      const end = start + shape.name.length + (shape.title?.length ?? 0);
      const repeat = met.has(shape.name) ? SUPPORT_OF_REPEAT : 0;
      return { start, end, shape, cost: shape.cost - before - supportAfter(text, end) - repeat };
    });
  };
  return segment(text, run, namesAt).filter((reading) => 'shape' in reading);
};

/** Chinese has no capitals, so a name is whatever reads more plausibly as one than as words. */
export const findChineseNames = (clean: string): Mention[] => {
  const text = simplify(clean);
  const runs = [...text.matchAll(HAN_RUN)].map((match) => ({
    match,
    names: readNames(text, spanOf(match), new Set()),
  }));
  const met = new Set(
    runs
      .flatMap(({ names }) => names.flatMap(({ shape }) => [shape.name, ...shape.parts]))
      .filter((name) => name.length > 1),
  );

  return runs
    .flatMap(({ match, names }) => (met.size > 0 ? readNames(text, spanOf(match), met) : names))
    .map(({ start, shape }) => ({ start, end: start + shape.name.length, parts: shape.parts }));
};
