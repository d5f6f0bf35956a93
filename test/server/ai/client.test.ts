import { afterAll, expect, it } from 'vitest';

import { createAiClient } from '../../../server/src/ai/client';
import { toMessages } from '../../../server/src/ai/prompt';
import { commissionChapter } from '../../../server/src/books/chapter';
import { timedChart } from '../../support/aiCharts';
import { startScriptedAi } from '../../support/scriptedAi';

const ai = await startScriptedAi();
afterAll(() => ai.stop());

const { prompt, format } = commissionChapter('mind', 'en', timedChart);
const messages = toMessages(prompt);

const callWith = async (settings: object) => {
  ai.play();
  const client = createAiClient({ baseUrl: ai.baseUrl, model: 'small', ...settings });
  await client.complete({ messages, format, maxTokens: 10 }, new AbortController().signal);
  return ai.calls[0];
};

it('asks for a JSON schema in the fields that every compatible server takes', async () => {
  const { url, headers, body } = await callWith({});
  expect([url, headers.authorization]).toEqual(['/v1/chat/completions', undefined]);
  expect(body).toEqual({
    model: 'small',
    messages,
    stream: false,
    max_tokens: 10,
    temperature: 0.5,
    response_format: { type: 'json_schema', json_schema: { ...format, strict: true } },
  });
});

it('sends the key and the reasoning effort when they are set, and forgives a final slash', async () => {
  expect(
    await callWith({ baseUrl: `${ai.baseUrl}/`, apiKey: 'key', reasoningEffort: 'none' }),
  ).toMatchObject({
    url: '/v1/chat/completions',
    headers: { authorization: 'Bearer key' },
    body: { reasoning_effort: 'none' },
  });
});
