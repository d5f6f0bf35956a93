import { wordingFor } from '@sonaluna/domain';
import { act, screen } from '@testing-library/react-native';
import moment from 'moment';

import { expectText, tap, typeInto } from './support/actions';
import { renderApp } from './support/renderApp';

const NOTE = 'Your note for January 7, 2027';

const setToday = (date: string) =>
  jest.spyOn(moment, 'now').mockReturnValue(Date.parse(`${date}T12:00`));

const dayTabs = () => screen.getAllByRole('tab', { name: /\d/ });

const failing = (failure) => ({ prepareApi: (api) => api.fail('GET /week', failure) });

beforeEach(() => setToday('2027-01-07'));

it('shows seven days from today, with transits, orbs, prompts and an explanation', async () => {
  const { stores } = await renderApp({ as: 'guest' });
  await expectText('Thursday, January 7');
  const [{ transits, prompts, explanation }] = stores.week.days;
  expect(dayTabs()).toHaveLength(7);
  expect(dayTabs()[0]).toBeSelected();

  await tap(`Show all ${transits.length} transits`);
  expect(screen.getAllByText(/orb [01]°\d\d′$/i)).toHaveLength(transits.length);
  for (const prompt of prompts) await expectText(prompt);
  expect(screen.queryByText(explanation)).toBeNull();
  await tap('What this day is about');
  await expectText(explanation);
  await expectText(/For entertainment and self-reflection/);
});

it('rolls over at midnight, and stays on the day that was open', async () => {
  await renderApp({ as: 'guest' });
  await tap(/Sat/, 'tab');
  setToday('2027-01-08');
  await screen.findByHintText('Thursday, January 14');
  expect(dayTabs()[0]).toHaveTextContent('Fri8');
  expect(dayTabs()[1]).toBeSelected();
});

it('shares a day’s note with the Calendar, in a field that grows above the keyboard', async () => {
  const eightLines = Array.from({ length: 8 }, (_, line) => `Line ${line}`).join('\n');
  const expectCaretFollowed = () => {
    let holder = screen.getByLabelText(NOTE);
    expect(holder.props).toMatchObject({
      multiline: true,
      scrollEnabled: false,
      value: eightLines,
    });
    while (holder && holder.type !== 'RCTScrollView') holder = holder.parent;
    expect(holder.props.bottomOffset).toBeGreaterThan(0);
  };

  await renderApp({ as: 'premium' });
  await screen.findByPlaceholderText('What’s on your mind?');
  await typeInto(NOTE, eightLines);
  expectCaretFollowed();
  await tap('Calendar', 'tab');
  expectCaretFollowed();
});

describe('when the server fails', () => {
  it.each([
    [402, /part of Premium/],
    [429, /Too many tries for now/],
    ['timeout', /No answer came in time/],
    ['no network', 'Connect to load'],
  ])('with %s, it says so and a retry loads the week', async (failure, message) => {
    const { api } = await renderApp({ as: 'guest', ...failing(failure) });
    await expectText(message);
    api.recover();
    await tap('Try again');
    await expectText('Thursday, January 7');
  });

  it('with 401, the week loads as a guest’s', async () => {
    const { api, stores } = await renderApp({ as: 'free', ...failing(401) });
    await expectText('Your week didn’t load');
    api.recover();
    await tap('Try again');
    await expectText('Thursday, January 7');
    expect(stores.account.user).toBeNull();
  });
});

describe('offline', () => {
  it('asks to connect, and loads by itself when it can', async () => {
    const app = await renderApp({ as: 'guest', isOffline: true });
    await expectText('Connect to load');
    await app.setOffline(false);
    await expectText('Thursday, January 7');
  });

  it('opens the last week fetched on today, in the language now chosen', async () => {
    const app = await renderApp({ as: 'guest' });
    await expectText('Thursday, January 7');
    await app.setOffline(true);
    setToday('2027-01-09');
    await app.restart();
    await expectText(/the last week that was loaded/);
    expect(dayTabs()[2]).toBeSelected();

    await act(() => app.stores.settings.chooseLocale('es'));
    await expectText(wordingFor('es').dayWords(app.stores.week.days[2]).prompts[0]);
  });
});
