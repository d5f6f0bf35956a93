import { accessSync, constants } from 'node:fs';
import { delimiter, resolve } from 'node:path';

import { describe, it } from 'vitest';

const canRun = (path: string) => {
  try {
    accessSync(path, constants.X_OK);
    return true;
  } catch {
    return false;
  }
};

/** The first of these names or absolute paths that is a program on this machine. */
export const findProgram = (names: string[]): string | undefined => {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return names.flatMap((name) => folders.map((folder) => resolve(folder, name))).find(canRun);
};

type Program = { name: string; path: string | undefined; howToGet: string };

/** A `describe` for suites that need a program. Without it they are skipped aloud, or fail in CI. */
export const describeWith =
  ({ name, path, howToGet }: Program) =>
  (title: string, suite: () => void) => {
    if (path) return describe(title, suite);
    const reason = `"${title}" needs ${name}, which was not found. ${howToGet}`;
    return it(title, ({ skip }) => {
      if (process.env.CI === 'true') throw new Error(reason);
      process.stderr.write(`Skipped: ${reason}\n`);
      skip(reason);
    });
  };
