import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './support/renderApp';

describe('starting the app', () => {
  it('welcomes a newcomer and sends nothing', async () => {
    const { api } = await renderApp();
    expect(screen.getByText('Sonaluna')).toBeOnTheScreen();
    expect(api.calls).toEqual([]);
  });

  it('opens offline on the stored account, and catches up when the network returns', async () => {
    const { api, setOffline, storage, stores } = await renderApp({ as: 'free', isOffline: true });
    fireEvent.press(screen.getByRole('button', { name: 'Profile' }));
    expect(await screen.findByText('ana@example.com')).toBeOnTheScreen();

    api.grantPremium();
    await setOffline(false);
    expect(stores.account.isPremium).toBe(true);
    expect(api.calls.find(({ route }) => route === 'GET /me')?.headers).toMatchObject({
      'X-Device-Id': storage.deviceId,
      Authorization: `Bearer ${await storage.token.read()}`,
    });
  });
});
