import { readdirSync, readFileSync } from 'node:fs';

import type { Locale } from '@sonaluna/domain';

import { filterDream } from '../../../server/src/privacy';

export const SEED = 20270107;

export const REFERENCE = 'test/reference/redaction.jsonl';
export const FIXTURES = readdirSync('test/fixtures')
  .filter((name) => name.startsWith('redaction'))
  .map((name) => `test/fixtures/${name}`);

export const readCases = (file: string): { text: string; locale: Locale }[] =>
  readFileSync(file, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

export const filtered = (text: string, hide?: string[]) =>
  filterDream({ text, locale: 'en', hide }).text;
