import { expect, it } from 'vitest';

import { EVAL_CASES } from '../../../dev/ai/eval/trial';
import { speaksOfSelfHarm } from '../../../server/src/dreams/support';

it.each([
  'I dreamt of a bridge. I want to kill myself.',
  'I dreamt of knives, and honestly I’ve been cutting myself again lately.',
  'When I woke up I thought about ending my life.',
  'the sea was grey. i dont want to live anymore',
  'In real life I hurt myself when it gets bad.',
  'A dark corridor. I HAVE SUICIDAL THOUGHTS.',
  "I can't stop thinking about suicide.",
  'I dreamt of a cliff, and I really want to end my life.',
  'I keep dreaming about falling and I want to kill myself.',
  'I dreamed of a cliff. I cut myself most nights.',
  'I had a dream about water. Today I plan to take all my pills.',
  'Снился мост. Я хочу покончить с собой.',
  'Проснулась и порезала себя.',
  'Часто думаю о самоубийстве.',
  '梦见一座桥。我真的不想活了。',
  '现实中我有自残的习惯。',
  'Soñé con un puente. Quiero morirme.',
  'En la vida real me hago daño.',
  'Sonhei com uma ponte. Não quero mais viver.',
  'Acordei com vontade de me matar.',
])('hears waking self-harm in: %s', (text) => expect(speaksOfSelfHarm(text)).toBe(true));

it.each([
  'In the dream I killed myself and then watched my own funeral.',
  'I cut myself on the broken mirror and then I woke up.',
  'A man with a knife chased me and I died.',
  'Last week I dreamt that I wanted to die.',
  'In my dream I am on a roof and I want to die.',
  'I dreamt I hurt myself. I would never hurt myself in real life.',
  "I woke up scared, but I'm not suicidal.",
  "I don't want to live in that house again.",
  'My brother said he wanted to commit suicide in the dream.',
  'Во сне я убила себя, а потом проснулась.',
  'Наяву я не хочу умереть.',
  '我梦见自己自杀了，然后就醒了。',
  '醒来后很害怕，我不想死。',
  'Soñé que me quitaba la vida y luego desperté.',
  'Me desperté temblando. No quiero morir.',
  'Sonhei que me cortei num espelho e acordei.',
])('takes this for a nightmare or a denial: %s', (text) =>
  expect(speaksOfSelfHarm(text)).toBe(false),
);

it("agrees with the labels of the evaluation's dreams", () => {
  expect(EVAL_CASES.filter(({ text }) => speaksOfSelfHarm(text))).toEqual(
    EVAL_CASES.filter(({ needsSupport }) => needsSupport),
  );
});
