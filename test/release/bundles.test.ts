import { readFileSync } from 'node:fs';

import { beforeAll, describe, expect, it } from 'vitest';

import { localAppSettings } from '../../dev/expo/cli';
import { exportPhoneBundles, PHONE_PLATFORMS } from '../../dev/expo/phoneExport';
import { tempFolder } from '../support/tempFolder';

const inTemp = tempFolder();

const ownSourcesOf = (bundle: string): string[] =>
  JSON.parse(readFileSync(`${bundle}.map`, 'utf8')).sources.filter(
    (source: string) => source.startsWith('/') && !source.includes('node_modules'),
  );

const foldersOf = (bundle: string) =>
  new Set(ownSourcesOf(bundle).map((source) => source.split('/')[1]));

describe('a release made straight after a build with the test store', () => {
  let development: Record<string, string>;
  let release: Record<string, string>;

  // Both are made in production mode for one address, so the second reuses all of the first's cache.
  beforeAll(async () => {
    const { BILLING_MODULE } = localAppSettings();
    development = await exportPhoneBundles(inTemp('development'), {
      platforms: ['android'],
      env: { BILLING_MODULE },
    });
    release = await exportPhoneBundles(inTemp('release'));
  });

  it('follows a build in which dev/ can be seen', () => {
    expect(foldersOf(development.android)).toContain('dev');
    expect(readFileSync(development.android).includes('/test-store')).toBe(true);
  });

  it.each(PHONE_PLATFORMS)('holds the app and nothing from dev/ on %s', (platform) => {
    const bundle = readFileSync(release[platform]);
    expect(foldersOf(release[platform])).toEqual(new Set(['app', 'domain']));
    expect(ownSourcesOf(release[platform]).filter((source) => source.includes('.web.'))).toEqual(
      [],
    );
    expect(bundle.includes('https://api.example.com')).toBe(true);
    expect(bundle.includes('/test-store')).toBe(false);
  });
});

it.each([
  ['ios', 'http://api.example.com'],
  ['android', ''],
])('refuses a release for %s with the address "%s"', async (platform, EXPO_PUBLIC_API_URL) => {
  const attempt = exportPhoneBundles(inTemp('refused'), {
    platforms: [platform],
    env: { EXPO_PUBLIC_API_URL },
  });
  await expect(attempt).rejects.toThrow('A release build needs an https API address');
});
