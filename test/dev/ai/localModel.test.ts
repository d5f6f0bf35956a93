import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import { startLocalAi } from '../../../dev/ai/localModel';
import { createAiClient } from '../../../server/src/ai/client';
import { tempFolder } from '../../support/tempFolder';

// The real runtime and a model take gigabytes; `npm run eval:dreams` runs those.
const { resolveModelFile, promptWithMeta } = vi.hoisted(() => ({
  resolveModelFile: vi.fn(),
  promptWithMeta: vi.fn(),
}));
vi.mock('../../../dev/ai/localRuntime', () => ({
  loadRuntime: async () => ({
    resolveModelFile,
    resolveChatWrapper: () => ({}),
    getLlama: async () => ({
      loadModel: async () => ({ createContext: async () => ({ getSequence: () => ({}) }) }),
      createGrammarForJsonSchema: async (schema: object) => ({ schema }),
      dispose: async () => {},
    }),
    LlamaChatSession: class {
      promptWithMeta = promptWithMeta;
      dispose = () => {};
    },
  }),
}));

const getTempPath = tempFolder();
const dataDir = getTempPath();
const customModelPath = getTempPath('custom.gguf');
writeFileSync(customModelPath, '');

beforeEach(() => {
  resolveModelFile.mockReset().mockResolvedValue('model.gguf');
  promptWithMeta.mockReset();
});

const startTestServer = async (env = {}) => {
  const local = await startLocalAi({ env, dataDir });
  onTestFinished(local.stop);
  const format = { name: 'test', schema: { type: 'object' } };
  const ask = (content: string, signal = new AbortController().signal) =>
    createAiClient(local).complete(
      { messages: [{ role: 'user', content }], format, maxTokens: 9 },
      signal,
    );
  return { ...local, ask };
};

it('downloads the default model when DEV_AI_MODEL is unset', async () => {
  await startTestServer();
  expect(resolveModelFile).toHaveBeenCalledWith(expect.stringContaining('/Qwen/'), {
    directory: expect.stringContaining(path.join(dataDir, 'models')),
    fileName: 'Qwen3-4B-Q4_K_M.gguf',
  });
});

it('downloads a DEV_AI_MODEL URL to its cache path', async () => {
  const url = 'https://models.test/chat/small.gguf';
  await startTestServer({ DEV_AI_MODEL: url });
  expect(resolveModelFile).toHaveBeenCalledWith(url, {
    directory: path.join(dataDir, 'models/models.test/chat'),
    fileName: 'small.gguf',
  });
});

it('skips the download for a DEV_AI_MODEL file path', async () => {
  await startTestServer({ DEV_AI_MODEL: customModelPath });
  expect(resolveModelFile).not.toHaveBeenCalled();
});

it('derives the model name from a DEV_AI_MODEL file path', async () => {
  const { model } = await startTestServer({ DEV_AI_MODEL: customModelPath });
  expect(model).toBe('custom');
});

it('derives the model name from the default URL', async () => {
  const { model } = await startTestServer();
  expect(model).toBe('Qwen3-4B-Q4_K_M');
});

it('names the URL and DEV_AI_MODEL when the download fails', async () => {
  resolveModelFile.mockRejectedValue(new Error('403'));
  await expect(startTestServer()).rejects.toThrow(
    /Download of https:\S+ failed.* set DEV_AI_MODEL/,
  );
});

it('answers one request at a time, held to its schema and length', async () => {
  let busy = 0;
  promptWithMeta.mockImplementation(async (prompt) => {
    const responseText = `${prompt} ${++busy}`;
    await pause(20);
    busy--;
    return { responseText, stopReason: prompt === 'long' ? 'maxTokens' : 'eogToken' };
  });
  const { ask } = await startTestServer();
  expect(await Promise.all([ask('short'), ask('long')])).toEqual([
    { text: 'short 1', cutOff: false },
    { text: 'long 1', cutOff: true },
  ]);
  expect(promptWithMeta.mock.calls[0][1]).toMatchObject({
    grammar: { schema: { type: 'object' } },
    maxTokens: 9,
  });
});

it('stops writing for a caller who has left, and serves the next', async () => {
  const caller = new AbortController();
  promptWithMeta
    .mockImplementationOnce(
      (_, { signal }) =>
        new Promise((_resolve, reject) => {
          signal.addEventListener('abort', () => reject(signal.reason));
          caller.abort();
        }),
    )
    .mockResolvedValue({ responseText: 'next' });
  const { ask } = await startTestServer();
  await expect(ask('first', caller.signal)).rejects.toThrow(/abort/);
  expect((await ask('second')).text).toBe('next');
});
