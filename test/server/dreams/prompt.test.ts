import { DREAM_MAX_CHARACTERS, LOCALES, type Chart, type Locale } from '@sonaluna/domain';
import { expect, it } from 'vitest';

import { EVAL_DREAMS } from '../../../dev/ai/eval/dreams';
import { estimateTokens } from '../../../server/src/ai/briefing';
import { toMessages } from '../../../server/src/ai/prompt';
import { dreamPrompt } from '../../../server/src/dreams/prompt';
import { commissionReading } from '../../../server/src/dreams/reading';
import { timedChart, untimedChart } from '../../support/aiCharts';

const OLLAMA_TOKENS = 4096;

const promptFor = (locale: Locale, characters: number) => {
  const dream = ''.padEnd(characters, EVAL_DREAMS[locale][0].text);
  return dreamPrompt({ dream, feeling: 'sadness', locale }, timedChart);
};

it.each(LOCALES)("fits the longest dream in %s, whole, into Ollama's default context", (locale) => {
  const prompt = promptFor(locale, DREAM_MAX_CHARACTERS);
  const text = toMessages(prompt)
    .map(({ content }) => content)
    .join('');
  expect(estimateTokens(text)).toBeLessThan(OLLAMA_TOKENS);
  expect(prompt.material).toHaveProperty('dream.length', DREAM_MAX_CHARACTERS);
  expect(prompt.material.placements).toHaveLength(10);
});

it('explains the Moon and the bodies that bear on the feeling, as far as the dream leaves room', () => {
  const explained = (characters: number) =>
    promptFor('zh', characters).material.placements.flatMap(({ body, explanation }) =>
      explanation ? body : [],
    );
  expect(explained(400)).toEqual(['moon', 'saturn', 'venus', 'sun', 'jupiter']);
  expect(explained(DREAM_MAX_CHARACTERS)).toEqual(['moon']);
});

const fieldsFor = (chart: Chart) =>
  commissionReading({ dream: '', feeling: 'calm', locale: 'en' }, chart).format.schema.properties;

const choicesFor = (chart: Chart): string[][] =>
  Object.values(fieldsFor(chart).meanings.properties).map(
    ({ properties }) => properties.placement.enum,
  );

it('leaves room for no more questions than it asks for', () => {
  expect(promptFor('en', 400).instructions).toContain('three short open questions');
  expect(fieldsFor(timedChart).questions.maxItems).toBe(3);
});

it('offers each placement to one meaning only, so that no two draw on the same', () => {
  const choices = choicesFor(timedChart);
  expect(choices.map(({ length }) => length)).toEqual([3, 4, 3]);
  expect(new Set(choices.flat()).size).toBe(10);
  expect(choices[0][0]).toBe('Moon in Capricorn, 6th house');
});

it('offers no body whose sign is in doubt', () => {
  expect(choicesFor(untimedChart)[0]).toEqual(['Neptune in Capricorn', 'Pluto in Scorpio']);
});
