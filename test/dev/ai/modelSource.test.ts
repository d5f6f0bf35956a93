import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect, it } from 'vitest';

import { resolveModelSource } from '../../../dev/ai/modelSource';
import { tempFolder } from '../../support/tempFolder';

const getTempPath = tempFolder();
const dataDir = getTempPath('data');

const createEmptyFile = (filePath: string) => {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, '');
};

it("defaults to the publisher's repository on ModelScope", () => {
  const { downloadUrl } = resolveModelSource(dataDir);
  expect(downloadUrl).toMatch(/^https:\/\/modelscope\.cn\/models\/Qwen\//);
});

it('returns no downloadUrl for a cached model', () => {
  const url = 'https://models.test/cached.gguf';
  const { filePath } = resolveModelSource(dataDir, url);
  createEmptyFile(filePath);
  expect(resolveModelSource(dataDir, url)).toEqual({ filePath });
});

it('gives URLs with the same file name different cache paths', () => {
  const first = resolveModelSource(dataDir, 'https://models.test/first/model.gguf');
  const second = resolveModelSource(dataDir, 'https://models.test/second/model.gguf');
  expect(first.filePath).not.toBe(second.filePath);
});

it('omits the query string from the cache path', () => {
  const { filePath } = resolveModelSource(dataDir, 'https://models.test/model.gguf?download=true');
  expect(path.basename(filePath)).toBe('model.gguf');
});

it('resolves a relative file path against the working directory', () => {
  const filePath = getTempPath('custom.gguf');
  createEmptyFile(filePath);
  expect(resolveModelSource(dataDir, path.relative('.', filePath))).toEqual({ filePath });
});

it('rejects a file path that does not exist', () => {
  expect(() => resolveModelSource(dataDir, 'missing.gguf')).toThrow('missing.gguf not found');
});

it('rejects an hf: URI', () => {
  expect(() => resolveModelSource(dataDir, 'hf:owner/repository/model.gguf')).toThrow(
    'DEV_AI_MODEL must be an HTTP(S) URL or a file path',
  );
});
