import fc from 'fast-check';
import { expect, it } from 'vitest';

import { previewPieces } from '../../app/src/helpers/utils/previewPieces';
import { filterDream, visibleWords } from '../../server/src/privacy';

const piecesOf = (text, locale, hide = []) => {
  const filtered = filterDream({ text, locale, hide });
  return {
    filtered,
    pieces: previewPieces(text, {
      ...filtered,
      words: visibleWords(text, filtered.hidden),
      needsSupport: false,
    }),
  };
};

it('shows exactly what the AI gets, and loses nothing of what was written', () => {
  const part = fc.constantFrom(
    'my sister Clara',
    'a rose',
    'kim@example.com',
    '🌙',
    '\n',
    '我梦见大海',
    'позвонила Маша',
    'José',
  );
  fc.assert(
    fc.property(fc.array(part, { minLength: 1 }), (parts) => {
      const text = `I saw ${parts.join(', ')}.`;
      const { filtered, pieces } = piecesOf(text, 'en');
      expect(pieces.map(({ written }) => written).join('')).toBe(text);
      expect(pieces.map(({ shown }) => shown).join('')).toBe(filtered.text);
    }),
    { seed: 7, numRuns: 100 },
  );
});

it('lets a tap hide one Chinese word and not its sentence', () => {
  const text = '我梦见自己在医院的走廊里提着灯笼';
  expect(piecesOf(text, 'zh').pieces).toContainEqual(
    expect.objectContaining({ written: '医院', kind: 'word' }),
  );
  expect(piecesOf(text, 'zh', ['医院']).filtered.text).toMatch(
    /^我梦见自己在\[[^\]]+\]的走廊里提着灯笼$/,
  );
});
