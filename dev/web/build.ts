import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { SECOND_MS } from '@sonaluna/domain';
import { lock } from 'proper-lockfile';
import { globSync } from 'tinyglobby';

import { localAppSettings, runExpo } from '../expo/cli';
import { fromRoot, WEB_BUILD_DIR } from '../stack/paths';

const INPUTS = ['app', 'domain', 'dev/app', 'dev/expo/cli.ts', 'package-lock.json'];
const NOT_INPUTS = ['**/node_modules', '**/*.tsbuildinfo', 'app/{android,ios,dist}'];
const STAMP_NAME = '.inputs';
const PROGRESS_SECONDS = 15;

const hashInputs = () => {
  const hash = createHash('sha256');
  for (const file of globSync(INPUTS, { cwd: fromRoot(), ignore: NOT_INPUTS }).sort()) {
    hash.update(`${file}\0`).update(readFileSync(fromRoot(file)));
  }
  return hash.digest('hex');
};

/**
 * Fills `folder` through `build` unless it was last built from `inputs`. Of several processes that
 * ask at once, one builds and the others wait; a failed build leaves the last good one in place.
 */
export const buildOnce = async (
  folder: string,
  inputs: string,
  build: (draftFolder: string) => Promise<void>,
): Promise<void> => {
  const stamp = path.join(folder, STAMP_NAME);
  const isCurrent = () => existsSync(stamp) && readFileSync(stamp, 'utf8') === inputs;
  if (isCurrent()) return;

  await mkdir(path.dirname(folder), { recursive: true });
  const unlock = await lock(folder, {
    realpath: false,
    stale: 30 * SECOND_MS,
    retries: { forever: true, minTimeout: 200, maxTimeout: 500 },
  });
  try {
    if (isCurrent()) return;
    const draft = `${folder}.draft`;
    await rm(draft, { recursive: true, force: true });
    await mkdir(draft);
    await build(draft);
    await writeFile(path.join(draft, STAMP_NAME), inputs);
    await rm(folder, { recursive: true, force: true });
    await rename(draft, folder);
  } finally {
    await unlock();
  }
};

export const ensureWebBuild = (report: (step: string) => void): Promise<void> =>
  buildOnce(WEB_BUILD_DIR, hashInputs(), (draft) => {
    report('Building the web app, which takes a minute or two the first time');
    let seconds = 0;
    const progress = setInterval(
      () => report(`  still building after ${(seconds += PROGRESS_SECONDS)} s`),
      PROGRESS_SECONDS * SECOND_MS,
    );
    return runExpo(['export', '--platform', 'web', '--output-dir', draft], {
      env: localAppSettings(),
    }).finally(() => clearInterval(progress));
  });
