import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, it, vi } from 'vitest';

import { buildOnce } from '../../../dev/web/build';
import { tempFolder } from '../../support/tempFolder';

const inTemp = tempFolder();

const builderOf = (page: string) =>
  vi.fn((draft: string) => writeFile(join(draft, 'index.html'), page));

const pageIn = (folder: string) => readFile(join(folder, 'index.html'), 'utf8');

it('builds again only when the inputs change', async () => {
  const folder = inTemp('changes/web');
  await buildOnce(folder, 'a', builderOf('first'));
  await buildOnce(folder, 'a', builderOf('second'));
  expect(await pageIn(folder)).toBe('first');
  await buildOnce(folder, 'b', builderOf('third'));
  expect(await pageIn(folder)).toBe('third');
});

it('builds once for several callers, who all wait for it', async () => {
  const folder = inTemp('crowd');
  const build = builderOf('shared');
  const callers = [1, 2, 3].map(() => buildOnce(folder, 'a', build).then(() => pageIn(folder)));
  expect(await Promise.all(callers)).toEqual(['shared', 'shared', 'shared']);
  expect(build).toHaveBeenCalledOnce();
});

it('keeps the last good build when one fails, and tries again next time', async () => {
  const folder = inTemp('failure');
  await buildOnce(folder, 'a', builderOf('good'));
  await expect(buildOnce(folder, 'b', () => Promise.reject(new Error('typo')))).rejects.toThrow(
    'typo',
  );
  expect(await pageIn(folder)).toBe('good');
  await buildOnce(folder, 'b', builderOf('mended'));
  expect(await pageIn(folder)).toBe('mended');
});
