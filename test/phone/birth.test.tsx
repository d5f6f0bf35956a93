import NativePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import moment from 'moment-timezone';
import { Platform } from 'react-native';

import { sampleNote, sampleReading } from '../support/storageSamples';
import { expectText, heldBack, tap, typeInto } from './support/actions';
import { renderApp } from './support/renderApp';

const FIELDS = {
  date: { label: /^Date of birth/, units: ['year', 'month', 'date'] },
  time: { label: /^Time of birth/, units: ['hour', 'minute'] },
} as const;

/** Does what the system's picker does: sets its wheels in its zone, and keeps within its limits. */
const pick = async (mode: 'date' | 'time', value: string) => {
  await tap(FIELDS[mode].label);
  const { props } = screen.UNSAFE_getByType(NativePicker);
  const wheels = moment.utc(value, mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
  const picked = props.timeZoneName
    ? moment.tz(props.value, props.timeZoneName)
    : moment(props.value);
  FIELDS[mode].units.forEach((unit) => picked.set(unit, wheels.get(unit)));
  const earliest = props.minimumDate ?? (Platform.OS === 'android' ? 0 : -Infinity);
  const instant = Math.min(Math.max(+picked, earliest), props.maximumDate ?? Infinity);
  await act(async () => props.onChange({ type: 'set' }, new Date(instant)));
  if (Platform.OS === 'ios') await act(async () => fireEvent.press(screen.getByText('Done')));
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(NativePicker).length).toBe(0));
};

const choosePlace = async (query: string, row = new RegExp(`^${query}.*,`)) => {
  await typeInto('Place of birth', query);
  await tap(row);
};

const fill = async (date = '1990-05-14', time = '09:30', place = 'London', row?: RegExp) => {
  await pick('date', date);
  await pick('time', time);
  await choosePlace(place, row);
};

const firstRun = (locale = 'en') =>
  renderApp({
    seed: (storage, { termsAcceptedAt }) => storage.settings.write({ locale, termsAcceptedAt }),
  });

const edit = async (options = {}) => {
  const app = await renderApp({ as: 'guest', ...options });
  await tap('Chart', 'tab');
  await tap(/Edit birth details/);
  return app;
};

const expectWheel = async () =>
  expect(await screen.findByLabelText(/^Chart wheel/)).toBeOnTheScreen();

afterEach(() => {
  jest.restoreAllMocks();
  moment.tz.setDefault();
});

describe('a first chart', () => {
  it.each([
    ['Asia/Tokyo', '00:30'],
    ['America/Los_Angeles', '23:30'],
  ])('shows, stores and sends the date picked in %s at %s', async (zone, clock) => {
    const realNow = Date.now;
    const shift = +moment.tz(`2027-03-01 ${clock}`, zone) - realNow();
    jest.spyOn(Date, 'now').mockImplementation(() => realNow() + shift);
    moment.tz.setDefault(zone);
    const { api, storage } = await firstRun();
    expect(screen.queryByLabelText('Back')).toBeNull();

    await fill();
    await expectText('May 14, 1990');
    await tap('Create my chart');
    await expectWheel();
    const birth = { birthDate: '1990-05-14', birthTime: '09:30' };
    expect(api.sent('POST /chart')).toMatchObject([birth]);
    expect((await storage.profile.read()).profile).toMatchObject(birth);
  });

  it('reaches 1950 and 1900 while future dates are barred', async () => {
    await firstRun();
    await pick('date', '2099-01-01');
    await expectText(moment().format('LL'));
    await pick('date', '1900-01-01');
    await expectText('January 1, 1900');
    await fill('1950-06-15', '12:00');
    await tap('Create my chart');
    await expectText(/^June 15, 1950, 12:00 PM \(UTC\+1\)/);
  });

  it.each([
    ['2001-10-28', '01:30', '1:30 AM happened twice', /The first, before/, '05:30'],
    ['2001-10-28', '01:30', '1:30 AM happened twice', /The second, after/, '06:30'],
    ['2001-04-01', '02:30', 'The clocks skipped 2:30 AM', /already moved forward/, '06:30'],
    ['2001-04-01', '02:30', 'The clocks skipped 2:30 AM', /still on the old time/, '07:30'],
  ])('asks about New York, %s %s: %s, %s', async (date, time, question, answer, utc) => {
    const { stores } = await firstRun();
    await fill(date, time, 'New York');
    await tap('Create my chart');
    await expectText(question);
    await tap(answer);
    await expectWheel();
    expect(stores.profile.current.chart.utc).toBe(`${date}T${utc}:00Z`);
  });

  it('names what is missing, and needs no time once it is marked unknown', async () => {
    const { api } = await firstRun();
    await tap('Create my chart');
    await expectText('Choose a valid date of birth.');
    await expectText('Choose a time, or mark it as unknown.');
    await expectText('Choose your birthplace from the list.');

    await fill();
    await tap('My birth time is unknown', 'checkbox');
    await tap('Create my chart');
    await expectWheel();
    expect(api.sent('POST /chart')).toMatchObject([{ timeUnknown: true }]);
    expect(api.sent('POST /chart')[0]).not.toHaveProperty('birthTime');
  });

  it('keeps what was typed while offline, and through a refusal', async () => {
    const { api, setOffline } = await firstRun();
    await fill();
    await setOffline(true);
    await expectText(/^Needs connection/);
    expect(screen.getByRole('button', { name: 'Create my chart' })).toBeDisabled();

    await setOffline(false);
    api.fail('POST /chart', 'invalid_request', { fields: ['tz'] });
    await tap('Create my chart');
    await expectText('Please check this value.');

    api.recover();
    await tap('Create my chart');
    await expectText('May 14, 1990, 9:30 AM (UTC+1) · London');
  });

  it('labels the date as Gregorian in Chinese', async () => {
    await firstRun('zh');
    await expectText('出生日期（公历）');
  });
});

describe('the place search', () => {
  it('tells Portland, Maine from Portland, Oregon', async () => {
    const { api } = await firstRun();
    await typeInto('Place of birth', 'Portland');
    await expectText('Oregon, United States');
    await fill('1990-05-14', '09:30', 'Portland', /Maine, United States/);
    await tap('Create my chart');
    await expectWheel();
    expect(api.state.profile).toMatchObject({
      tz: 'America/New_York',
      lat: expect.closeTo(43.7, 1),
    });
  });

  it('tells "nothing found" from "unavailable", and can try again', async () => {
    const { api } = await firstRun();
    await typeInto('Place of birth', 'Atlantis');
    await expectText(/^Nothing found.*nearest town/);

    api.fail('GET /places', 'no network');
    await typeInto('Place of birth', 'London');
    await expectText(/^Search unavailable/);
    expect(screen.queryByText(/^Nothing found/)).toBeNull();
    api.recover();
    await tap('Try again');
    await expectText('England, United Kingdom');
  });

  it('never lets a late reply replace a newer one', async () => {
    const { api } = await firstRun();
    const slow = heldBack();
    api.answer('GET /places', slow.answer);
    await typeInto('Place of birth', 'Port');
    await waitFor(() => expect(api.sent('GET /places')).toHaveLength(1));

    api.recover();
    await typeInto('Place of birth', 'London');
    await expectText('England, United Kingdom');
    await slow.release();
    expect(screen.queryByText('Maine, United States')).toBeNull();
  });
});

describe('an edit', () => {
  const note = sampleNote('2027-01-05', 'A slow morning');
  const seed = async (storage, profile) => {
    await storage.reading.write(
      sampleReading('A boat among the apple trees', { profileId: profile.id }),
    );
    await storage.notes.write(note);
  };

  it('changes nothing when the details are the same', async () => {
    const { api, stores } = await edit({ seed, birth: { utcOffsetMinutes: 120 } });
    await tap('My birth time is unknown', 'checkbox');
    await tap('My birth time is unknown', 'checkbox');
    await tap('Save');
    await expectWheel();
    expect(api.sent('POST /chart')).toEqual([]);
    expect(stores.reading.latest).not.toBeNull();
  });

  it('says what will go, and replaces it only once the new chart has arrived', async () => {
    const { api, stores, storage } = await edit({ seed });
    await pick('time', '21:30');
    await tap('Save');
    await expectText(/week and calendar.*dream reading.*notes and saved books stay/);
    await tap('Cancel');
    expect(api.sent('POST /chart')).toEqual([]);

    api.fail('POST /chart', 'timeout');
    await tap('Save');
    await tap('Replace chart');
    await expectText(/^No answer came in time/);
    expect(stores.reading.latest).not.toBeNull();

    api.recover();
    await tap('Save');
    await tap('Replace chart');
    await expectText('May 14, 1990, 9:30 PM (UTC+1) · London');
    expect(stores.reading.latest).toBeNull();
    expect(await storage.notes.read(note.date)).toEqual(note);
  });

  it('corrects the UTC offset', async () => {
    const { stores } = await edit();
    await tap('Correct the UTC offset');
    expect(screen.getByPlaceholderText('Automatic (UTC+1)')).toBeOnTheScreen();
    await typeInto('UTC offset', '+25');
    await tap('Save');
    await expectText(/^Enter an offset such as/);

    await typeInto('UTC offset', '+5:30');
    await tap('Save');
    await tap('Replace chart');
    await expectText(/\(UTC\+5:30\)/);
    expect(stores.profile.current.chart.utc).toBe('1990-05-14T04:00:00Z');
  });

  it.each([
    ['date', () => pick('date', '1990-05-15')],
    ['time', () => pick('time', '10:00')],
    ['place', () => choosePlace('New York')],
  ])('drops a corrected offset with a new %s', async (_field, change) => {
    const { api } = await edit({ birth: { utcOffsetMinutes: 480 } });
    expect(screen.getByLabelText('UTC offset')).toHaveDisplayValue('UTC+8');
    await change();
    await tap('Save');
    await tap('Replace chart');
    await expectWheel();
    expect(api.sent('POST /chart')[0]).not.toHaveProperty('utcOffsetMinutes');
  });

  it('asks before going back loses a change', async () => {
    await edit();
    await tap('My birth time is unknown', 'checkbox');
    await tap('Back');
    await tap('Keep editing');
    expect(screen.getByRole('checkbox')).toBeChecked();
    await tap('Back');
    await tap('Discard changes');
    await expectText('May 14, 1990, 9:30 AM (UTC+1) · London');
  });
});
