import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { CANNED_READING } from '../support/cannedApi';
import { expectText, heldBack, signIn, tap, typeInto } from './support/actions';
import { renderApp } from './support/renderApp';

const DREAM = 'I carried a lantern up the stairs and wrote to kim@example.com about it';
const IMAGE = CANNED_READING.centralImage;
const EARLIER = 'A boat in the orchard';

const withEarlierReading = (storage, profile) =>
  storage.reading.write({
    profileId: profile.id,
    text: 'I rowed a boat between the apple trees',
    feeling: 'joy',
    locale: 'en',
    interpretation: {
      ...CANNED_READING,
      centralImage: EARLIER,
      id: profile.id,
      createdAt: '2026-12-01T07:00:00Z',
      status: 'done',
      needsSupport: false,
    },
  });

const writeDream = async (options = {}) => {
  const app = await renderApp({ as: 'premium', ...options });
  await tap('Dreams', 'tab');
  await typeInto('What did you dream?', DREAM);
  await act(async () => app.stores.dream.chooseFeeling('calm'));
  return app;
};

const send = async () => {
  await tap('Interpret my dream');
  await tap('Send and interpret');
};

const expectDraftKept = () =>
  expect(screen.getByLabelText('What did you dream?')).toHaveDisplayValue(DREAM);

describe('writing a dream', () => {
  it('sends nothing while typing, and keeps the draft through a restart', async () => {
    const app = await writeDream();
    expect(JSON.stringify(app.api.calls)).not.toContain('lantern');
    await app.restart();
    await tap('Dreams', 'tab');
    expectDraftKept();
  });

  it('counts without the outer space, and names what is missing', async () => {
    await renderApp({ as: 'premium' });
    await tap('Dreams', 'tab');
    await typeInto('What did you dream?', '   a short 🌙 dream      ');
    await expectText('15 / 4,000');
    await tap('Interpret my dream');
    await expectText(/at least 20 characters/);
    await expectText('Choose how you felt on waking.');
  });

  it('keeps the draft through the Paywall, sign-in and a purchase', async () => {
    const { api } = await writeDream({ as: 'guest' });
    await tap('Interpret my dream');
    await tap('Sign in to buy');
    await signIn(api);
    expect(api.sent('POST /dreams/preview')).toEqual([]);
    await tap('Buy Premium');
    await send();
    await expectText(IMAGE);
  });

  it('disables sending offline and still shows the last reading', async () => {
    await writeDream({ isOffline: true, seed: withEarlierReading });
    expect(screen.getByRole('button', { name: 'Interpret my dream' })).toBeDisabled();
    await expectText(/Needs connection/);
    await expectText(EARLIER);
  });
});

describe('the preview', () => {
  it('hides a tapped word, brings it back, and sends the words still hidden', async () => {
    const { api } = await writeDream();
    await tap('Interpret my dream');
    await expectText('[email]');
    await tap('stairs', 'link');
    await tap('[chosen]', 'link');
    await tap('lantern', 'link');
    await tap('Send and interpret');
    expect(api.sent('POST /dreams')).toMatchObject([
      { text: DREAM, feeling: 'calm', hide: ['lantern'] },
    ]);
  });

  it('is asked for again after an edit', async () => {
    const { api } = await writeDream();
    await tap('Interpret my dream');
    await typeInto('What did you dream?', `${DREAM}, twice`);
    await tap('Interpret my dream');
    expect(api.sent('POST /dreams/preview')).toHaveLength(2);
    expect(api.sent('POST /dreams')).toEqual([]);
  });
});

describe('the reading', () => {
  it('waits while the person is in another tab, then counts down beside the same result', async () => {
    const { api } = await writeDream();
    const reply = heldBack();
    api.answer('POST /dreams', reply.answer);
    await send();
    await expectText('Reading your dream');
    await tap('Book', 'tab');
    await reply.release();
    await expectText('Book of Destiny');

    await tap('Dreams', 'tab');
    await expectText('Possible meanings');
    await tap('Back');
    await typeInto('What did you dream?', 'Another dream, of a very quiet river');
    await expectText(/Next reading in (24:00:00|23:59:\d\d)/);
    await expectText(IMAGE);
    expect(api.sent('POST /dreams')).toHaveLength(1);
  });

  it.each(['ai_failed', 'ai_timeout'])(
    'after %s keeps the draft and the earlier reading, and retries',
    async (code) => {
      const { api } = await writeDream({ seed: withEarlierReading });
      api.fail('POST /dreams', code);
      await send();
      await expectText(/did not count toward your limit/);
      await expectText(EARLIER);
      expectDraftKept();

      api.recover();
      await tap('Try again');
      await expectText(IMAGE);
    },
  );

  it.each(['timeout', 'no network', 'unavailable'])(
    'after %s repeats the same request at the next start',
    async (failure) => {
      const app = await writeDream();
      app.api.fail('POST /dreams', failure);
      await send();
      await expectText(/has not reached this device yet/);

      app.api.recover();
      await app.restart();
      await tap('Dreams', 'tab');
      await expectText(IMAGE);
      const [first, second] = app.api.sent('POST /dreams');
      expect(second).toEqual(first);
      expect(await app.storage.dreamRequest.read()).toBeNull();
    },
  );

  it.each([
    [401, /No password needed/],
    [429, /Next reading in (01:00:00|00:59:\d\d)/],
  ])('answers a %s as the spec says', async (status, outcome) => {
    const { api, storage } = await writeDream();
    api.fail('POST /dreams', status);
    await send();
    await expectText(outcome);
    expect(await storage.dreamDraft.read()).toMatchObject({ text: DREAM });
  });

  it('leads a lapsed session to Sign-in, and then fetches the reading that was on its way', async () => {
    const { api, stores } = await writeDream();
    api.fail('POST /dreams', 'timeout');
    await send();
    await act(() => stores.account.expire());
    api.recover();
    await tap('Send and interpret');
    await signIn(api);
    await expectText('Possible meanings');
    const [first, second] = api.sent('POST /dreams');
    expect(second).toEqual(first);
  });

  it('is not given up by signing out without a warning', async () => {
    const { api } = await writeDream();
    api.fail('POST /dreams', 'timeout');
    await send();
    await tap('Profile');
    await tap('Sign out');
    await expectText(/If you go on it will be lost/);
  });

  it('opens the Paywall on a 402', async () => {
    const { api } = await writeDream();
    api.state.user.isPremium = false;
    api.fail('POST /dreams/preview', 402);
    await tap('Interpret my dream');
    await expectText('Go deeper into your sky');
  });

  it('stays on screen, with its request still stored, when it cannot be saved', async () => {
    const { api, storage } = await writeDream();
    const reply = heldBack();
    api.answer('POST /dreams', reply.answer);
    await send();
    const setItem = jest.mocked(AsyncStorage.setItem);
    const working = setItem.getMockImplementation();
    setItem.mockRejectedValue(new Error('database or disk is full (code 13 SQLITE_FULL)'));
    await reply.release();
    setItem.mockImplementation(working);

    await expectText(/Not saved/);
    await expectText(IMAGE);
    expect(await storage.dreamRequest.read()).toMatchObject({ status: 'pending' });
    await tap('Try again');
    expect(await storage.reading.read()).toMatchObject({ text: DREAM });
  });

  it('points to human help when the server asks for it, and is shared without the dream', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const { api } = await writeDream();
    api.answer('POST /dreams', (input, usual) => ({ ...usual(input), needsSupport: true }));
    await send();
    await expectText(/a real person’s support/);
    await tap('Share the reading');
    const { message } = share.mock.calls[0][0];
    expect(message).toContain(IMAGE);
    expect(message).not.toContain('kim@example.com');
  });
});
