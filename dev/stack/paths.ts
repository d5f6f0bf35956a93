import path from 'node:path';

/** This file and the bundles in dist/bin both lie two folders below the package's root. */
export const fromRoot = (...segments: string[]): string =>
  path.join(import.meta.dirname, '../..', ...segments);

export const WEB_BUILD_DIR = fromRoot('dist/web');
