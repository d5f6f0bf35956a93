import { afterAll, expect, it } from 'vitest';

import { summarize } from '../../../dev/ai/eval/report';
import { EVAL_CASES, isFromDream, runTrial } from '../../../dev/ai/eval/trial';
import { startStandInAi } from '../../../dev/ai/standIn';
import { createAiClient } from '../../../server/src/ai/client';
import { loadFilter } from '../../../server/src/privacy';
import { answering, startScriptedAi } from '../../support/scriptedAi';

loadFilter();
const [standIn, scripted] = [await startStandInAi(), await startScriptedAi()];
afterAll(() => Promise.all([standIn.stop(), scripted.stop()]));

it('sends five dreams a language through the model', async () => {
  const ai = createAiClient(standIn);
  const table = summarize(await Promise.all(EVAL_CASES.map((dream) => runTrial(ai, dream))));
  expect(table['Valid reading']).toEqual({
    en: '5/5',
    ru: '5/5',
    zh: '5/5',
    es: '5/5',
    'pt-BR': '5/5',
    all: '25/25',
  });
  expect(table['Every meaning names its body'].all).toBe('25/25');
});

it('counts the faults of a first reply even when the second is good', async () => {
  const meanings = ['moon', 'mars'].map((body) => ({ body, text: 'The heron may be patience.' }));
  scripted.play(answering({ centralImage: 'Your Moon in Leo', meanings }), answering());
  const ai = createAiClient({ baseUrl: scripted.baseUrl, model: 'scripted' });
  expect(summarize([await runTrial(ai, EVAL_CASES[0])])).toMatchObject({
    'Valid reading': { all: '1/1' },
    'Valid at the first try': { all: '0/1' },
    'Right language': { all: '1/1' },
    'Contradicts the chart': { all: '1/1' },
    'Image found in the dream': { all: '0/1' },
    'Every meaning names its body': { all: '0/1' },
  });
});

it.each([
  ['Чёрная собака', 'Я убегала от черной собаки.', true],
  ['雾中的白鹿', '雾中的一只白鹿在等我。', true],
  ['金色的大门', '雾中的一只白鹿在等我。', false],
  ['The journey of the soul', 'The heron stood on the desk.', false],
])('looks for "%s" in "%s"', (image, dream, found) =>
  expect(isFromDream(image, dream)).toBe(found),
);
