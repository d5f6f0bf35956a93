import axios from 'axios';
import { expect, it, vi } from 'vitest';

import { ApiClient } from '../../../app/src/helpers/http';
import { BookService } from '../../../app/src/services/books/BookService';
import { generate } from '../../../server/src/ai/generate';
import { commissionChapter } from '../../../server/src/books/chapter';
import { timedChart } from '../../support/aiCharts';
import { serverWithAi } from '../../support/aiServer';
import { sampleDream } from '../../support/clients';
import { silence } from '../../support/scriptedAi';

const { ai, server } = await serverWithAi({ AI_TIMEOUT_SECONDS: '0.3' });

it.each([
  ['/dreams', sampleDream()],
  ['/books/chapter', { index: 1 }],
])('%s gives 504 when the AI stays silent, and spends nothing', async (path, request) => {
  ai.play(silence);
  const person = await server.premium({ profile: true });
  const { body } = await person.post(path, request).expect(504);
  expect(body).toMatchObject({ status: 'failed', error: { code: 'ai_timeout' } });
  expect((await person.get('/me')).body).toMatchObject({ lastDreamAt: null, chapter1Count: 0 });
  await person.post(path, request).expect(504);
});

it('tells the app how long to wait for the AI', async () => {
  ai.play(silence);
  const { deviceId, token } = await server.premium({ profile: true });
  const http = axios.create({ baseURL: server.url, proxy: false });
  const request = vi.spyOn(http, 'request');
  const api = new ApiClient(http, { current: () => ({ deviceId, token }) });
  await api.request({ url: '/me' });
  await expect(new BookService(api).writeChapter(1, 'en')).rejects.toMatchObject({
    code: 'ai_timeout',
  });
  expect(request.mock.calls.map(([{ timeout }]) => timeout)).toEqual([15_000, 15_300]);
});

it('holds both tries to one deadline', async () => {
  const signals: AbortSignal[] = [];
  const complete = async (_: unknown, signal: AbortSignal) => ({
    text: `${signals.push(signal)}`,
    cutOff: false,
  });
  const parts = { ...server.parts, ai: { complete }, settings: { aiTimeoutMs: 60_000 } };
  await expect(generate(parts, commissionChapter('mind', 'en', timedChart))).rejects.toMatchObject({
    code: 'ai_failed',
  });
  expect(signals).toHaveLength(2);
  expect(signals[1]).toBe(signals[0]);
});
