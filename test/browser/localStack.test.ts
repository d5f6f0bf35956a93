import { expect, it } from 'vitest';

import { describeInBrowser } from '../support/browser';

describeInBrowser('the local stack in a browser', (stack) => {
  it('frames the app and its dialogs on a wide screen, and not on a phone', async () => {
    const { page, errors } = await stack.open({ viewport: { width: 1280, height: 900 } });
    const frame = { x: 445, y: 28, width: 390, height: 844 };
    const sizeSeenByApp = () => page.evaluate('[visualViewport.width, visualViewport.height]');

    expect(await page.locator('#root').boundingBox()).toEqual(frame);
    expect(await sizeSeenByApp()).toEqual([390, 844]);
    await page.getByRole('button', { name: /^Language/ }).click();
    expect(await page.locator('[aria-modal]').boundingBox()).toEqual(frame);

    await page.setViewportSize({ width: 320, height: 568 });
    expect(await page.locator('#root').boundingBox()).toEqual({
      x: 0,
      y: 0,
      width: 320,
      height: 568,
    });
    expect(await sizeSeenByApp()).toEqual([320, 568]);
    expect(await page.getByText('Open the inbox').isVisible()).toBe(false);
    expect(errors).toEqual([]);
  });

  it('links to a desk that shows the code and switches Premium on', async () => {
    const { page, email } = await stack.open({
      as: 'free',
      viewport: { width: 1280, height: 900 },
    });
    const opening = page.waitForEvent('popup');
    await page.getByRole('link', { name: 'Open the inbox' }).click();
    const desk = await opening;

    expect(await desk.locator('code').first().textContent()).toBe(
      await stack.desk.latestCode(email),
    );
    const premium = desk.getByRole('button', { name: 'Premium' });
    await premium.click();
    await expect.poll(() => premium.getAttribute('aria-pressed'), { timeout: 30_000 }).toBe('true');
  });
});
