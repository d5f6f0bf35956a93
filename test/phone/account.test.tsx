import { act, screen } from '@testing-library/react-native';

import { expectText, tap, typeInto } from './support/actions';
import { renderApp } from './support/renderApp';

const withDraft = (storage) =>
  storage.dreamDraft.write({ text: 'A heron on the roof', feeling: null, hide: [] });

const openProfile = async (options) => {
  const app = await renderApp(options);
  await tap('Profile');
  return app;
};

const openPaywall = async (options = {}) => {
  const app = await openProfile({ as: 'free', ...options });
  await tap('See Premium');
  return app;
};

describe('signing in', () => {
  it('takes the address and the code as people type them', async () => {
    const { api, storage } = await openProfile({ as: 'guest' });
    await tap('Sign in');
    await typeInto('Email', ' Ana@Example.com ');
    await tap('Send code');
    await typeInto('Code', '000 000');
    await tap('Confirm');
    await expectText(/Code invalid/);

    await tap('Send a new code');
    await typeInto(
      'Code',
      api.state.code.replace(/\d/g, (digit) => String.fromCodePoint(0xff10 + Number(digit))),
    );
    await tap('Confirm');
    await expectText('Free plan');
    expect(api.sent('POST /auth/code')).toEqual(
      Array(2).fill({ email: 'ana@example.com', locale: 'en' }),
    );
    expect(await storage.token.read()).toEqual(expect.any(String));
  });

  it('offers another address, and tells when the limit ends', async () => {
    const { api } = await openProfile({ as: 'free', user: { emailVerified: false } });
    await tap('Verify email');
    await tap('Send code');
    await tap('Change the address');
    api.fail('POST /auth/code', 429);
    await tap('Send code');
    await expectText(/Try again (today|tomorrow) at \d/);
  });
});

describe('the Paywall', () => {
  afterEach(() => jest.useRealTimers());

  it('tells a cancelled purchase from a failed one, and from nothing to restore', async () => {
    const { billing } = await openPaywall();
    await expectText('$6.99 a month');
    billing.purchase
      .mockResolvedValueOnce('cancelled')
      .mockRejectedValueOnce(new Error('declined'));
    await tap(/Yearly/, 'radio');
    await tap('Buy Premium');
    await expectText(/You were not charged/);
    await tap('Buy Premium');
    await expectText(/could not complete this/);
    await tap('Restore purchase');
    await expectText(/no subscription to restore/);
    expect(billing.purchase).toHaveBeenCalledWith('premium.year', expect.any(String));
  });

  it('polls every 3 s for 60 s, shows processing, and notices Premium when it comes', async () => {
    const { api, billing } = await openPaywall();
    billing.purchase.mockResolvedValue('purchased');
    jest.useFakeTimers();
    await tap('Buy Premium');
    const before = api.sent('GET /me').length;
    await act(() => jest.advanceTimersByTimeAsync(58_000));
    expect(screen.getByText(/Confirming your purchase/)).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(2_500));
    expect(api.sent('GET /me').length - before).toBe(20);
    expect(screen.getByText(/still processing/)).toBeOnTheScreen();

    api.grantPremium();
    await act(() => jest.advanceTimersByTimeAsync(15_000));
    await expectText(/Premium until/);
  });

  it('says that purchases are unavailable in a build without billing', async () => {
    await openPaywall({ parts: { billing: null } });
    await expectText(/Purchases are unavailable/);
    expect(screen.getByRole('button', { name: 'Buy Premium' })).toBeDisabled();
  });
});

describe('leaving', () => {
  it('signs out offline too, and keeps what was written', async () => {
    const { storage, stores } = await openProfile({
      as: 'premium',
      seed: withDraft,
      isOffline: true,
    });
    await tap('Sign out');
    await expectText(/remain on this device/);
    await tap('Yes, sign out');
    expect(stores.account.isPremium).toBe(false);
    expect([await storage.token.read(), await storage.account.read()]).toEqual([null, null]);
    expect(await storage.dreamDraft.read()).not.toBeNull();
  });

  it('deletes, clears the device on request, and uploads nothing until the terms are accepted again', async () => {
    const app = await openProfile({ as: 'free', seed: withDraft });
    await tap('Delete my account');
    await expectText(/cancel that in your app store/);
    await tap(/Also clear/, 'checkbox');
    await tap('Delete for good');
    await app.restart();
    await expectText(/I accept the Terms/);
    expect(app.api.calls.at(-1)?.route).toBe('DELETE /me');
    expect(await app.storage.dreamDraft.read()).toBeNull();
  });

  it('leads a 401 to Sign-in, and never deletes as a guest', async () => {
    const { api } = await openProfile({ as: 'free' });
    api.fail('DELETE /me', 401);
    await tap('Delete my account');
    await tap('Delete for good');
    await expectText(/No password needed/);
    await tap('Back');
    await tap('Delete my data from the server');
    await tap('Delete for good');
    await expectText(/No password needed/);
    expect(api.sent('DELETE /me')).toHaveLength(1);
  });
});
