import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll } from 'vitest';

/** Call it at the top of a test file. It gives paths in a folder that goes when the file ends. */
export const tempFolder = () => {
  const folder = realpathSync(mkdtempSync(join(tmpdir(), 'sonaluna-test-')));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return (...segments: string[]) => join(folder, ...segments);
};
