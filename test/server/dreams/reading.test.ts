import { DAY_MS, LOCALES } from '@sonaluna/domain';
import { describe, expect, it } from 'vitest';

import { STAND_IN_WORDS } from '../../../dev/ai/standInWords';
import { untimedProfile } from '../../support/aiCharts';
import { serverWithAi } from '../../support/aiServer';
import { sampleDream } from '../../support/clients';
import { answering, type AiStep } from '../../support/scriptedAi';

const { ai, server } = await serverWithAi();

const submit = async (changes = {}) =>
  (await server.premium({ profile: true })).post('/dreams', { ...sampleDream(), ...changes });

const venus = { body: 'venus', text: 'The key may be something that you want.' };
const meaning = (text: string, body = 'moon') =>
  answering({ meanings: [{ body, meaning: text }, venus] });

it('gives an image, meanings with their bodies, questions and the time of the next dream', async () => {
  const { body } = await submit();
  expect(body).toEqual({
    id: expect.stringMatching(/^[\da-f-]{36}$/),
    createdAt: server.clock.now().toISOString(),
    status: 'done',
    centralImage: 'I was walking through a flooded library',
    meanings: ['Moon in Capricorn', 'Venus in Aries', 'Jupiter in Cancer'].map((name) =>
      expect.stringContaining(name),
    ),
    linkedBodies: ['moon', 'venus', 'jupiter'],
    questions: [expect.any(String), expect.any(String)],
    needsSupport: false,
    nextAt: new Date(server.clock.now().getTime() + DAY_MS).toISOString(),
    nextInSeconds: 86_400,
  });
});

it.each(LOCALES)('answers in %s', async (locale) => {
  expect((await submit({ locale })).body.meanings[0]).toContain(STAND_IN_WORDS[locale].notice);
});

describe('a usable reply', () => {
  it.each([
    ['in a code fence', '```json\n@\n```'],
    ['after thoughts', '<think>Perhaps {"centralImage": 1}?</think>\n@'],
    ['after thoughts that the template opened', 'So {a}.</think>```\n@\n```'],
    ['amid chatter', 'Here it is:\n@\nEnjoy!'],
  ])('may come %s', async (_, wrapping) => {
    ai.play((valid) => ({ content: wrapping.replace('@', JSON.stringify(valid)) }));
    const { status, text } = await submit();
    expect([status, ai.calls.length]).toEqual([200, 1]);
    expect(text).not.toMatch(/```|think>|Enjoy/);
  });

  it('may leave out the support flag, add fields, and give meanings as text that names a body', async () => {
    const meanings = [
      'Your Mars in Pisces may wade on.',
      'The key may be what your Saturn guards.',
    ];
    ai.play(answering({ meanings, needsSupport: undefined, constructor: 'x', mood: 'calm' }));
    const { body } = await submit();
    expect(body).toMatchObject({ meanings, linkedBodies: ['mars', 'saturn'], needsSupport: false });
    expect(body).not.toHaveProperty('mood');
  });

  it('may spell its image like a file name', async () => {
    ai.play(answering({ centralImage: 'flooded_library.jpg' }));
    expect((await submit()).body.centralImage).toBe('flooded library');
  });

  it('may run on after its image', async () => {
    ai.play(answering({ centralImage: `A flooded library. ${'It stands for much. '.repeat(20)}` }));
    expect((await submit()).body.centralImage).toBe('A flooded library.');
  });

  it('links a meaning whose text names no body to the placement that the model chose', async () => {
    const first = { placement: 'Pluto in Scorpio, 5th house', twoSentenceMeaning: 'A change.' };
    ai.play(answering({ meanings: { first, second: venus } }));
    expect((await submit()).body.linkedBodies).toEqual(['pluto', 'venus']);
  });

  it('links a meaning to the body that its text speaks of', async () => {
    ai.play(meaning('Your Mars in Pisces may wade on.', 'sun'));
    expect((await submit()).body.linkedBodies).toEqual(['mars', 'venus']);
  });
});

describe.each<[string, AiStep]>([
  ['429', () => ({ status: 429 })],
  ['500', () => ({ status: 500 })],
  ['503', () => ({ status: 503 })],
  ['a web page', () => ({ body: '<html>Welcome</html>' })],
  ['no choices', () => ({ body: '{}' })],
  ['cut-off JSON', () => ({ content: '{"centralImage":"a door","meanings":["' })],
  ['{}', () => ({ content: '{}' })],
  ['null', () => ({ content: 'null' })],
  [
    'a reply stopped for length',
    (valid) => ({ content: JSON.stringify(valid), finishReason: 'length' }),
  ],
  ['one meaning', answering({ meanings: [venus] })],
  ['five questions', answering({ questions: Array(5).fill('Why?') })],
  ['a link for an image', answering({ centralImage: 'https://example.com/sea.jpg' })],
  ['an endless image', answering({ centralImage: 'a door and '.repeat(30) })],
  ['a placement for an image', answering({ centralImage: 'Moon in Capricorn, 6th house' })],
  ['a blank image', answering({ centralImage: ' … ' })],
  ['a body that is in no chart', meaning('The water may be an old hurt.', 'chiron')],
  ['a wrong sign', meaning('Your Moon in Leo wants applause.')],
  ['a wrong house', meaning('Your Moon in the 4th house wants home.')],
  [
    'a wrong placement in a question',
    answering({ questions: ['Why?', 'Is your Leo Moon proud?'] }),
  ],
  ['a placeholder', meaning('[person 2] may stand for a part of you.')],
  ['another language', meaning('La llave puede ser algo que buscas en el fondo de tu sueño.')],
])('when the AI gives %s', (_, fault) => {
  it('asks once more, then fails at no cost; and a good second reply counts', async () => {
    const dreamer = await server.premium({ profile: true });
    const dream = sampleDream();
    ai.play(fault);
    const failure = await dreamer.post('/dreams', dream).expect(502);
    expect(failure.body).toMatchObject({ status: 'failed', error: { code: 'ai_failed' } });
    expect(ai.calls).toHaveLength(2);
    expect((await dreamer.get('/me')).body.lastDreamAt).toBeNull();

    ai.play(fault, answering());
    await dreamer.post('/dreams', dream).expect(200);
  });
});

it('tells the model what was wrong when it asks again', async () => {
  ai.play(meaning('Your Moon in Leo wants applause.'), answering());
  await submit();
  expect(ai.userMessage(1)).toContain('Do not mention: moon in sign leo.');
});

it.each(['Your Moon in Capricorn plans.', 'Your Rising is gentle.', 'This is your 12th house.'])(
  'refuses "%s" when the birth time is unknown',
  async (text) => {
    ai.play(meaning(text));
    const dreamer = await server.premium({ profile: untimedProfile() });
    await dreamer.post('/dreams', sampleDream()).expect(502);
  },
);

describe('the pointer to human help', () => {
  it('is set by the words alone, in the preview too', async () => {
    const dream = { text: 'I dreamt of a bridge. Lately I want to hurt myself.', hide: ['hurt'] };
    const preview = await (await server.premium()).post('/dreams/preview', dream);
    expect([preview.body.needsSupport, (await submit(dream)).body.needsSupport]).toEqual([
      true,
      true,
    ]);
  });

  it('is set by the model alone', async () => {
    ai.play(answering({ needsSupport: true }));
    expect((await submit()).body.needsSupport).toBe(true);
  });
});
