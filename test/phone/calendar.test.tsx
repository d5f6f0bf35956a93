import { act, screen } from '@testing-library/react-native';
import moment from 'moment';

import { sampleNote } from '../support/storageSamples';
import { expectText, heldBack, tap, typeInto } from './support/actions';
import { renderApp } from './support/renderApp';

const OFFER = 'The few days that matter, at a glance';
const RETURN_CELL = /January 7\. Lunar return/;

const setToday = (date: string) =>
  jest.spyOn(moment, 'now').mockReturnValue(Date.parse(`${date}T12:00`));

// The app opens on Week, whose seven cards would only slow every query down.
const openCalendar = async ({ prepareApi = (_api) => {}, ...options } = {}) => {
  const app = await renderApp({
    as: 'premium',
    prepareApi: (api) => {
      api.fail('GET /week', 'unavailable');
      prepareApi(api);
    },
    ...options,
  });
  await tap('Calendar', 'tab');
  return app;
};

const expectCell = async (label: string | RegExp) =>
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();

beforeEach(() => setToday('2027-01-25'));

describe('the month', () => {
  it('says each day’s marks aloud', async () => {
    await openCalendar({
      seed: (storage) => storage.notes.write(sampleNote('2027-01-07', 'Slow')),
    });
    await expectCell('Thursday, January 7. Lunar return. New moon. Note');
    await expectCell('Sunday, January 3. 1 major highlight. 2 passing highlights');
    await expectCell('Monday, January 25. Today. Selected');
  });

  it('leads to the next return, and back to today', async () => {
    await openCalendar();
    await tap('Next lunar return in 9 days');
    await expectText('Wednesday, February 3');
    await expectText('Lunar return at 6:15 PM GMT');
    await tap('Today');
    await expectText('Monday, January 25');
  });

  it('follows the date past midnight when left on today', async () => {
    await openCalendar();
    setToday('2027-01-26');
    await expectCell('Tuesday, January 26. Today. Selected');
  });

  it('jumps to any month, and stops at 2100', async () => {
    await openCalendar();
    await tap(/Choose another month/);
    for (let decade = 0; decade < 8; decade++) await tap('Ten years on');
    expect(screen.getByLabelText('Next year')).toBeDisabled();
    await tap('Dec');
    await expectText('Wednesday, December 1');
    expect(screen.getByLabelText('Next month')).toBeDisabled();
  });

  it('shares the year from the month shown', async () => {
    const { api, files } = await openCalendar();
    await tap('Next month');
    api.fail('GET /calendar', 'timeout');
    await tap(/Add to my calendar/);
    api.recover();
    await tap('Try again');
    expect(api.sent('GET /calendar').at(-1)).toMatchObject({
      from: '2027-02-01',
      to: '2028-01-31',
    });
    expect(files.share.mock.calls).toEqual([
      [expect.objectContaining({ name: 'sonaluna-2027-02.ics' })],
    ]);
  });
});

describe('a day', () => {
  it('explains a return, and leads to the notes since the last one', async () => {
    await openCalendar({
      seed: async (storage) => {
        await storage.notes.write(sampleNote('2026-12-10', 'Before it'));
        await storage.notes.write(sampleNote('2026-12-24', 'Since then'));
      },
    });
    await tap(RETURN_CELL);
    await tap('What is a lunar return?');
    await expectText(/About every 27 days/);
    await tap('Notes since the last return');
    await expectText('Since then');
    expect(screen.queryByText('Before it')).toBeNull();
  });

  it('opens a return’s chart once the network is back', async () => {
    const app = await openCalendar();
    await tap(RETURN_CELL);
    await app.setOffline(true);
    await tap('See this return’s chart');
    await expectText(/cast for your birthplace, London\./);
    await expectText(/Needs connection\./);
    await app.setOffline(false);
    await expectText('Placements');
  });

  it('gives an unknown birth time a return with no time and no chart', async () => {
    await openCalendar({ birth: { timeUnknown: true, birthTime: undefined } });
    await tap(RETURN_CELL);
    await expectText('Lunar return around January 7');
    expect(screen.queryByText('See this return’s chart')).toBeNull();
    await tap(/January 5\./);
    await tap(/Sun conjunct your Moon/);
    await expectText('Around');
    expect(screen.queryByText(/^Jan 5,/)).toBeNull();
    await expectText(/Approximate: without a birth time/);
  });

  it('gives the Sun a time and Saturn only a date, and links to the natal placement', async () => {
    await openCalendar();
    await tap(/January 3\./);
    await expectText('Jan 3, 6:24 PM');
    await tap(/January 19\./);
    for (const text of ['Dec 31', 'Jan 19', 'Feb 1', /^Until Jan 31/]) await expectText(text);
    await tap(/Saturn square your Jupiter/);
    await expectText(/weigh big hopes/);
    await expectText('Jupiter in Cancer · 12th house');
    expect(screen.queryByText(/\d:\d\d/)).toBeNull();
  });

  it('says when a planet turns back short of exact', async () => {
    setToday('2027-04-13');
    await openCalendar();
    await expectText('Jupiter turns back 0°47′ short of exact.');
    await expectText('Closest');
    expect(screen.queryByText('Exact')).toBeNull();
  });
});

describe('when the server fails', () => {
  it.each([
    [429, /Too many tries for now/],
    ['timeout', /No answer came in time/],
    ['no network', /can’t be reached/],
  ])('with %s, the note still works and a retry loads the month', async (failure, message) => {
    const { api } = await openCalendar({ prepareApi: (api) => api.fail('GET /calendar', failure) });
    await expectText(message);
    await typeInto('Your note for January 25, 2027', 'Still here');
    await expectCell('Monday, January 25. Note. Today. Selected');
    api.recover();
    await tap('Try again');
    await expectCell(RETURN_CELL);
  });

  it.each([401, 402])('with %i, the calendar locks', async (status) => {
    const { api } = await openCalendar();
    await expectCell(RETURN_CELL);
    api.state.user.isPremium = false;
    api.fail('GET /calendar', status);
    await tap('Next month');
    await expectText(OFFER);
  });
});

describe('offline', () => {
  it('asks to connect, and loads by itself when it can', async () => {
    const app = await openCalendar({ isOffline: true });
    await expectText(/Connect to load this month/);
    expect(screen.getByRole('button', { name: /Add to my calendar/ })).toBeDisabled();
    await app.setOffline(false);
    await expectCell(RETURN_CELL);
  });

  it('shows a stored month without waiting, in the language now chosen', async () => {
    const app = await openCalendar();
    await expectCell(RETURN_CELL);
    app.api.answer('GET /calendar', heldBack().answer);
    await app.restart();
    await tap('Calendar', 'tab');
    await tap(/January 19\. 1 major/);
    await app.setOffline(true);
    await act(() => app.stores.settings.chooseLocale('ru'));
    await expectText('Январь 2027');
    await expectText('Сатурн в квадрате к вашему Юпитеру');
  });
});

describe('without Premium', () => {
  it.each(['guest', 'free'])(
    'a %s user is shown the way to Notes and to the Paywall',
    async (as) => {
      const { api } = await openCalendar({ as });
      await expectText(OFFER);
      await tap(/All your notes/);
      await expectText('A page for every day');
      await tap('Back');
      await tap('See Premium');
      await expectText('Go deeper into your sky');
      expect(api.sent('GET /calendar')).toEqual([]);
    },
  );

  it('notices Premium on coming into view', async () => {
    const { api } = await openCalendar({ as: 'free' });
    await tap('Week', 'tab');
    api.grantPremium();
    await tap('Calendar', 'tab');
    await expectCell(RETURN_CELL);
    await expectText(/For entertainment and self-reflection/);
  });
});
