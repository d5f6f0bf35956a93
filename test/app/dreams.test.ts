import { AxiosError } from 'axios';
import { describe, expect, it } from 'vitest';

import { holdNext, signIn, startSignedIn } from './signedIn';

const DREAM = 'I carried a lantern up the stairs';

const writeDream = async () => {
  const app = await startSignedIn();
  app.stores.dream.write(DREAM);
  await app.stores.dream.fetchPreview();
  return { ...app, dream: app.stores.dream, reading: app.stores.reading };
};

describe('what is previewed and what is sent', () => {
  it('keeps a word hidden that is broken up and typed again', async () => {
    const { api, dream, reading } = await writeDream();
    await dream.toggleHidden('lantern');
    dream.write(DREAM.replace('lantern', 'lanter'));
    dream.write(DREAM);
    expect(dream.preview.text).not.toContain('lantern');

    await reading.interpret('calm');
    expect(api.sent('POST /dreams')).toMatchObject([{ hide: ['lantern'] }]);
  });

  it('does not send a hidden word that was deleted', async () => {
    const { api, dream, reading } = await writeDream();
    await dream.toggleHidden('lantern');
    dream.write(DREAM.replace('lantern', 'candle'));
    await reading.interpret('calm');
    expect(JSON.stringify(api.sent('POST /dreams'))).not.toContain('lantern');
  });

  it('wants a new preview after one that failed, and after a change of language', async () => {
    const { api, dream, stores } = await writeDream();
    await dream.toggleHidden('lantern');
    api.fail('POST /dreams/preview', 'timeout');
    await expect(dream.toggleHidden('lantern')).rejects.toThrow('timeout');
    expect(dream.isPreviewed).toBe(false);

    api.recover();
    await dream.fetchPreview();
    expect(dream.isPreviewed).toBe(true);
    await stores.settings.chooseLocale('es');
    expect(dream.isPreviewed).toBe(false);
  });
});

describe('the day’s one reading', () => {
  const REFUSALS = ['sign_in_required', 'rate_limited', 'internal'] as const;

  it.each(REFUSALS)('is not spent later on a dream that was refused with %s', async (code) => {
    const app = await writeDream();
    app.api.fail('POST /dreams', code);
    await app.reading.interpret('calm');
    app.api.recover();
    await signIn(app);
    await app.stores.catchUp();
    expect(app.api.sent('POST /dreams')).toHaveLength(1);
    expect(app.dream.draft.text).toBe(DREAM);
  });

  it.each(REFUSALS)('is still fetched after a repeat was refused with %s', async (code) => {
    const app = await writeDream();
    app.api.fail('POST /dreams', 'timeout');
    await app.reading.interpret('calm');
    app.api.fail('POST /dreams', code);
    await app.reading.resume();
    app.api.recover();
    await signIn(app);

    await expect.poll(() => app.reading.latest?.text).toBe(DREAM);
    expect(new Set(app.api.sent('POST /dreams').map(({ requestId }) => requestId)).size).toBe(1);
  });

  it('is kept when it arrives after the session ended and the language changed', async () => {
    const { api, reading, stores, storage } = await writeDream();
    const call = holdNext(api, 'POST /dreams');
    const sending = reading.interpret('calm');
    const { release } = await call;
    await stores.account.expire();
    await stores.settings.chooseLocale('ru');
    release();
    await sending;
    expect(await storage.reading.read()).toMatchObject({ text: DREAM, locale: 'en' });
  });

  it('is fetched unasked when the connection turns out dead just after waking', async () => {
    const { api, reading, stores } = await writeDream();
    const call = holdNext(api, 'POST /dreams');
    void reading.interpret('calm');
    const { fail } = await call;
    const waking = stores.catchUp();
    fail(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
    await waking;
    expect([reading.latest?.text, reading.failure]).toEqual([DREAM, null]);
  });

  it('does not outlive a clearing in the middle of which it arrives', async () => {
    const { api, reading, stores, storage } = await writeDream();
    const call = holdNext(api, 'POST /dreams');
    const sending = reading.interpret('calm');
    (await call).release();
    await Promise.all([stores.data.clear(), sending]);
    expect([reading.latest, await storage.reading.read()]).toEqual([null, null]);
  });
});
