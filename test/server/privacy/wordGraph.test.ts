import fc from 'fast-check';
import { expect, it } from 'vitest';

import { packGraph } from '../../../scripts/lexicon/packGraph';
import { openWordGraph, valueOf } from '../../../server/src/privacy/lexicon/wordGraph';
import { SEED } from './cases';

const word = fc.string({ unit: fc.constantFrom(...'abя梦 '), maxLength: 5 });
const entries = fc.array(fc.tuple(word, fc.integer({ min: 1, max: 3 })), { size: 'medium' });

it('gives back the value of every packed word, and nothing for any other', () => {
  const property = fc.property(entries, fc.array(word), (pairs, others) => {
    const values = new Map(pairs);
    const graph = openWordGraph(packGraph(values));
    for (const asked of [...values.keys(), ...others])
      expect(valueOf(graph, asked)).toBe(values.get(asked) ?? 0);
  });
  fc.assert(property, { seed: SEED });
});
