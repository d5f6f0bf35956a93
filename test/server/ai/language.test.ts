import { BODIES, LOCALES, SIGNS, wordingFor } from '@sonaluna/domain';
import { expect, it } from 'vitest';

import { EVAL_CASES } from '../../../dev/ai/eval/trial';
import { isWrittenIn } from '../../../server/src/ai/language';

const passingFor = (...passages: string[]) =>
  LOCALES.filter((locale) => isWrittenIn(locale, passages));

it('tells the five languages apart in dreams', () => {
  for (const { text, locale } of EVAL_CASES) expect(passingFor(text), text).toEqual([locale]);
});

it.each(LOCALES)("tells the chart's explanations in %s from the other four", (locale) => {
  for (const sign of SIGNS) {
    const texts = BODIES.map((body) => wordingFor(locale).placementText(body, sign));
    for (const [at, text] of texts.entries())
      expect(passingFor(text, texts.at(at - 1)), text).toEqual([locale]);
  }
});

it.each([
  'La clé de votre rêve est peut-être une question que vous gardez dans les profondeurs.',
  'Der Schlüssel in deinem Traum ist vielleicht eine Frage, die du nicht stellst.',
  'La chiave del tuo sogno può essere una domanda che non fai.',
  'Ключ із вашого сну може бути питанням, яке ви відкладаєте і ховаєте.',
  '夢の中の鍵は、あなたがまだ口にしていない問いかもしれません。',
])('takes a sixth language for none of them: %s', (text) => expect(passingFor(text)).toEqual([]));

it('lets a reply quote a dream in another language', () => {
  expect(passingFor('Образ «the door at the end of the long hall» зовёт вас.')).toEqual(['ru']);
});

it('notices a single passage in another language', () => {
  const spanish = 'La llave puede ser algo que buscas en el fondo de tu sueño y de los días.';
  expect(passingFor(spanish, spanish, 'What does the key open for you?')).toEqual([]);
});
