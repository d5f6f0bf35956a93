import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';

import { LIBRARY_MAX_BOOKS, NOTE_MAX_CHARACTERS } from '@sonaluna/domain';
import { beforeAll, describe, expect, it } from 'vitest';

import { runExpo } from '../../dev/expo/cli';
import { fromRoot } from '../../dev/stack/paths';
import { version } from '../../package.json';
import { tempFolder } from '../support/tempFolder';

const inCopy = tempFolder();
const read = (file: string) => readFileSync(inCopy(file), 'utf8');
const all = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map((match) => match[1]);

beforeAll(async () => {
  for (const part of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(fromRoot('app', part), inCopy(part), { recursive: true });
  }
  symlinkSync(fromRoot('node_modules'), inCopy('node_modules'), 'junction');
  await runExpo(['prebuild', '--no-install'], { cwd: inCopy() });
});

describe('the Android project', () => {
  const main = (file: string) => read(`android/app/src/main/${file}`);

  it('has its identifier, version and pictures', () => {
    expect(read('android/app/build.gradle')).toContain("applicationId 'app.sonaluna'");
    expect(read('android/app/build.gradle')).toContain(`versionName "${version}"`);
    expect(
      all(main('res/mipmap-anydpi-v26/ic_launcher.xml'), /<(\w+) android:drawable="@mipmap/g),
    ).toEqual(['background', 'foreground', 'monochrome']);
    expect(main('res/values/colors.xml')).toContain('"splashscreen_background">#070C1F');
  });

  it('asks for the network and nothing else', () => {
    const kept = /<uses-permission(?![^>]*tools:node="remove") android:name="([^"]+)"/g;
    expect(all(main('AndroidManifest.xml'), kept)).toEqual(['android.permission.INTERNET']);
  });

  it('keeps its data out of backups and transfers', () => {
    expect(main('AndroidManifest.xml')).toContain('android:allowBackup="false"');
    expect(main('AndroidManifest.xml')).toContain(
      'dataExtractionRules="@xml/data_extraction_rules"',
    );
    for (const way of ['cloud-backup', 'device-transfer']) {
      const [rules] = all(
        main('res/xml/data_extraction_rules.xml'),
        new RegExp(`<${way}>(.*)</${way}>`, 'gs'),
      );
      expect(all(rules, /<exclude domain="(\w+)" path="\."/g)).toEqual([
        'root',
        'file',
        'database',
        'sharedpref',
        'external',
      ]);
    }
  });

  it('has room, twice over, for ten years of the longest notes and a full library', () => {
    const characters = 3653 * NOTE_MAX_CHARACTERS + LIBRARY_MAX_BOOKS * 8 * 8000;
    const [megabytes] = all(
      read('android/gradle.properties'),
      /^AsyncStorage_db_size_in_MB=(\d+)$/gm,
    );
    expect(Number(megabytes) * 2 ** 20).toBeGreaterThan(2 * 4 * characters);
  });

  it('declares the five languages', () => {
    expect(all(main('res/xml/locales_config.xml'), /android:name="(.+?)"/g)).toEqual([
      'en',
      'ru',
      'zh-CN',
      'es',
      'pt-BR',
    ]);
  });
});

describe('the iOS project', () => {
  const info = () => read('ios/Sonaluna/Info.plist');

  it('has its identifier, version and pictures', () => {
    expect(read('ios/Sonaluna.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.sonaluna"?;/,
    );
    expect(all(info(), /CFBundleShortVersionString<\/key>\s*<string>(.+?)</g)).toEqual([version]);
    for (const picture of [
      'AppIcon.appiconset/App-Icon-1024x1024@1x.png',
      'SplashScreenLogo.imageset/image@3x.png',
    ]) {
      expect(existsSync(inCopy('ios/Sonaluna/Images.xcassets', picture)), picture).toBe(true);
    }
  });

  it('asks for no permission and no capability', () => {
    expect(all(info(), /<key>(\w+UsageDescription)</g)).toEqual([]);
    expect(read('ios/Sonaluna/Sonaluna.entitlements')).not.toContain('<key>');
  });

  it('declares the five languages', () => {
    const [languages] = all(info(), /CFBundleLocalizations<\/key>\s*<array>(.*?)<\/array>/gs);
    expect(all(languages, /<string>(.+?)</g)).toEqual(['en', 'ru', 'zh-Hans', 'es', 'pt-BR']);
  });
});
