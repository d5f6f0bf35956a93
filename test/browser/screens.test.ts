import { join } from 'node:path';

import { expect, it } from 'vitest';

import { describeInBrowser } from '../support/browser';
import { seriousViolations, textsThatDoNotFit } from '../support/browserAudit';
import { tourApp } from '../support/browserTour';

const { SCREENSHOT_DIR } = process.env;
const SMALL = { width: 320, height: 568 };
const TOUR_LIMIT_MS = 400_000;

describeInBrowser('every screen', (stack) => {
  it.each([
    { locale: 'en-GB', colorScheme: 'light' },
    { locale: 'ru-RU', colorScheme: 'dark', viewport: SMALL },
    { locale: 'zh-CN', colorScheme: 'dark' },
    { locale: 'es-419', colorScheme: 'light', textScale: 1.3 },
    { locale: 'pt-BR', colorScheme: 'light', viewport: SMALL },
  ] as const)(
    'fits its text and passes axe in $locale, $colorScheme',
    async (options) => {
      const faults: string[] = [];
      const { errors } = await tourApp(stack, options, async (name, page) => {
        const found = [...(await seriousViolations(page)), ...(await textsThatDoNotFit(page))];
        faults.push(...found.map((fault) => `${name}: ${fault}`));
        if (SCREENSHOT_DIR)
          await page.screenshot({ path: join(SCREENSHOT_DIR, options.locale, `${name}.png`) });
      });
      expect([...faults, ...errors]).toEqual([]);
    },
    TOUR_LIMIT_MS,
  );
});
