import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { runExpo } from './cli';

export const PHONE_PLATFORMS = ['ios', 'android'] as const;

type Metadata = { fileMetadata: Record<string, { bundle: string }> };

const RELEASE_SETTINGS = { EXPO_PUBLIC_API_URL: 'https://api.example.com', BILLING_MODULE: '' };

// Hermes ships no compiler for Linux on Arm.
const HAS_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

type ExportOptions = { platforms?: readonly string[]; env?: NodeJS.ProcessEnv };

/** Exports release bundles, each with a `.map` beside it, and gives their paths by platform. */
export const exportPhoneBundles = async (
  folder: string,
  { platforms = PHONE_PLATFORMS, env }: ExportOptions = {},
): Promise<Record<string, string>> => {
  const flags = [
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...(HAS_COMPILER ? [] : ['--no-bytecode']),
  ];
  await runExpo(['export', '--source-maps', '--output-dir', folder, ...flags], {
    env: { ...RELEASE_SETTINGS, ...env },
  });
  const { fileMetadata } = JSON.parse(
    await readFile(join(folder, 'metadata.json'), 'utf8'),
  ) as Metadata;
  return Object.fromEntries(
    Object.entries(fileMetadata).map(([platform, { bundle }]) => [platform, join(folder, bundle)]),
  );
};
