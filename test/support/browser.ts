import { chromium } from 'playwright-core';
import { afterAll, afterEach, beforeAll } from 'vitest';

import { LOOPBACK } from '../../dev/listen';
import { sourceCommand, startChildStack, type ChildStackOptions } from '../../dev/stack/child';
import { openApp, type AppOptions } from './browserApp';
import { describeWith, findProgram } from './programs';

export type { AppOptions, OpenApp } from './browserApp';

const USUAL_BROWSERS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:/Program Files/Google/Chrome/Application/chrome.exe',
];

const { CHROMIUM_PATH, METRO_URL } = process.env;
const executablePath = findProgram(CHROMIUM_PATH ? [CHROMIUM_PATH] : USUAL_BROWSERS);

// Long enough to export the web app first.
const START_LIMIT_MS = 600_000;

/** A throwaway stack and Chromium. The app is the exported build, or Metro's at METRO_URL. */
export const startBrowserStack = async (options?: ChildStackOptions) => {
  const stack = await startChildStack({
    command: sourceCommand(METRO_URL ? 'live' : 'start'),
    ...options,
  });
  const browser = await chromium.launch({
    executablePath,
    args: ['--disable-gpu', `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK}`],
  });
  const closeApps = async () => {
    for (const context of browser.contexts()) {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
  };
  return {
    ...stack,
    open: (appOptions?: AppOptions) => openApp(browser, stack, appOptions),
    closeApps,
    stop: async () => {
      await closeApps();
      await browser.close();
      await stack.stop();
    },
  };
};

export type BrowserStack = Awaited<ReturnType<typeof startBrowserStack>>;

const describeWithChromium = describeWith({
  name: 'Chromium',
  path: executablePath,
  howToGet: 'Install Chrome or Chromium (apt install chromium), or name one in CHROMIUM_PATH.',
});

/** A suite with a stack of its own, usable inside its tests. Each test's apps close after it. */
export const describeInBrowser = (
  title: string,
  suite: (stack: BrowserStack) => void,
  settings: NodeJS.ProcessEnv | (() => Promise<NodeJS.ProcessEnv>) = {},
) =>
  describeWithChromium(title, () => {
    const stack: Partial<BrowserStack> = {};
    beforeAll(async () => {
      const env = typeof settings === 'function' ? await settings() : settings;
      Object.assign(stack, await startBrowserStack({ env }));
    }, START_LIMIT_MS);
    afterEach(() => stack.closeApps?.());
    afterAll(() => stack.stop?.());
    suite(stack as BrowserStack);
  });
