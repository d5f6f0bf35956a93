import { randomUUID } from 'node:crypto';

import { matchLocale } from '@sonaluna/domain';
import type { Browser, BrowserContextOptions, Page, Route } from 'playwright-core';

import type { ChildStack } from '../../dev/stack/child';
import type { SeedOptions } from './appData';
import { seededItems } from './browserSeed';

/** Takes Playwright's own `viewport`, `colorScheme`, `locale`, `timezoneId` and the like too. */
export type AppOptions = SeedOptions &
  BrowserContextOptions & {
    email?: string;
    localStorage?: Record<string, string>;
    /** For a fake clock, an init script or a route. */
    beforeLoad?: (page: Page) => Promise<unknown>;
  };

// Metro's first bundle can take minutes.
const LOAD = { timeout: 170_000 };

const isApiCall = (route: Route) => ['xhr', 'fetch'].includes(route.request().resourceType());

const dropApiCalls = (route: Route) =>
  isApiCall(route) ? route.abort('connectionrefused') : route.fallback();

// A phone has the app installed, so its files must load with the network off.
const serveInstalledFiles = async (route: Route) =>
  isApiCall(route)
    ? route.abort('internetdisconnected')
    : route.fulfill({ response: await route.fetch() });

declare const localStorage: { setItem: (key: string, value: string) => void };

// Runs in the page. Playwright's `storageState` can cut a large seed short.
const fillStorage = (items: Record<string, string>) => {
  for (const [key, value] of Object.entries(items)) localStorage.setItem(key, value);
};

/** The app on a phone of its own: 390×844, light, English and in London unless told otherwise. */
export const openApp = async (browser: Browser, stack: ChildStack, options: AppOptions = {}) => {
  const { as, birth, seed, localStorage, beforeLoad, locale = 'en-US', ...rest } = options;
  const { email = `ana.${randomUUID().slice(0, 8)}@example.com`, ...device } = rest;
  const seeded = await seededItems(stack, {
    as,
    birth,
    seed,
    email,
    locale: matchLocale([locale]),
  });

  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/London',
    locale,
    ...device,
  });
  // Under Metro, an edit would otherwise reload the app in mid-test.
  await context.routeWebSocket(/\/(hot|message)\b/, () => undefined);

  const page = await context.newPage();
  const errors: string[] = [];
  const failedRequests: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() !== 'error') return;
    const text = message.text();
    if (text.startsWith('Failed to load')) failedRequests.push(`${message.location().url} ${text}`);
    else errors.push(text);
  });

  const restart = async () => {
    await page.goto(stack.url, LOAD);
    await page
      .locator('#root', { hasText: /\S/ })
      .waitFor()
      .catch((cause) => {
        throw new Error(['The app drew nothing.', ...errors, ...failedRequests].join('\n'), {
          cause,
        });
      });
  };
  const setRoute = (handler: (route: Route) => Promise<void>, isOn: boolean) =>
    isOn ? context.route('**', handler) : context.unroute('**', handler);

  const seeding = await page.addInitScript(fillStorage, { ...seeded, ...localStorage });
  await beforeLoad?.(page);
  await restart();
  await seeding.dispose();
  return {
    page,
    /** The signed-in person's address; for the others, one that no one has used. */
    email,
    /** Uncaught exceptions and `console.error`. */
    errors,
    /** The console's other errors: each request that failed or was refused. */
    failedRequests,
    restart,
    /** Airplane mode. The app can still be restarted. */
    setOffline: async (isOffline: boolean) => {
      await setRoute(serveInstalledFiles, isOffline);
      await context.setOffline(isOffline);
    },
    /** With false the phone is online and the server is out of reach. */
    setApiReachable: (isReachable: boolean) => setRoute(dropApiCalls, !isReachable),
  };
};

export type OpenApp = Awaited<ReturnType<typeof openApp>>;
