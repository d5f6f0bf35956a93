import { wordingFor } from '@sonaluna/domain';
import { screen } from '@testing-library/react-native';

import { sampleReading } from '../support/storageSamples';
import { expectText, openSheet, tap } from './support/actions';
import { renderApp } from './support/renderApp';

const wording = wordingFor('en');
const SYDNEY = { placeName: 'Sydney', lat: -33.8679, lon: 151.2073, tz: 'Australia/Sydney' };
const MURMANSK = { placeName: 'Murmansk', lat: 68.9792, lon: 33.0925, tz: 'Europe/Moscow' };
const UNTIMED = { timeUnknown: true, birthTime: undefined };

const openChart = async (birth = {}, options = {}) => {
  const app = await renderApp({ as: 'guest', birth, ...options });
  await tap('Chart', 'tab');
  return app;
};

const rows = (name: RegExp | string) => screen.queryAllByRole('button', { name });
const expectRow = (name: RegExp | string) => expect(rows(name)).toHaveLength(1);
const expectRising = (sign: string, degree: RegExp) =>
  expect(screen.getByRole('button', { name: `Rising in ${sign}` })).toHaveTextContent(degree);
const onWheel = (id: RegExp) => screen.queryAllByTestId(id, { includeHiddenElements: true });

describe('the lists', () => {
  it('give a screen reader all that the wheel shows', async () => {
    const { stores } = await openChart();
    expect(onWheel(/^wheel-body-/)).toHaveLength(10);
    expect(onWheel(/^wheel-house-/)).toHaveLength(12);
    ['Sun: Taurus', 'Moon: Capricorn', 'Rising: Cancer', /^Midheaven in Pisces/].forEach(expectRow);
    expect(rows(/, House \d+/)).toHaveLength(10);
    expectRow('Mercury, Taurus 8°11′, R, House 11, retrograde');

    await tap('Houses', 'tab');
    expect(rows(/ house · \w+ \d+°/)).toHaveLength(12);
    await tap('Aspects', 'tab');
    expect(rows(/\(Orb\)/)).toHaveLength(stores.profile.current.chart.aspects.length);
  });

  it.each([
    ['09:30', 'Gemini', /28°[123]/],
    ['21:30', 'Capricorn', /28°[01]/],
  ])('show the eastern point as Rising in Sydney at %s', async (birthTime, sign, degree) => {
    await openChart({ ...SYDNEY, birthTime });
    expectRising(sign, degree);
  });

  it('show longitudes of date for 1950', async () => {
    await openChart({ birthDate: '1950-06-15', birthTime: '12:00' });
    [/^Sun, Gemini 23°4[56]′/, /^Moon, Gemini 21°29′/, /^Venus, Taurus 15°59′/].forEach(expectRow);
  });

  it('keep a Sun at 359.995° in Pisces, in one conjunction across 0° Aries', async () => {
    await openChart({ birthDate: '1990-03-20', birthTime: '21:12' });
    await expectText('Pisces 29°59′');
    await tap('Aspects', 'tab');
    expectRow(/^(Sun conjunct Mercury|Mercury conjunct Sun)/);
    await openSheet('Sun: Pisces');
    await expectText(/^29°59′ · /);
    expect(screen.getByRole('button', { name: 'Conjunct Mercury' })).toHaveTextContent(/1°45′/);
  });
});

describe('explanations', () => {
  it('open offline, and lead from a body to an aspect and on to the other body', async () => {
    await openChart({}, { isOffline: true });
    await openSheet(/^Moon, Capricorn/);
    await expectText(`The sign. ${wording.placementText('moon', 'capricorn')}`);
    await expectText(`The house. ${wording.bodyInHouseText('moon', 6)}`);

    await tap('Show all 7 aspects');
    await tap('Opposite Jupiter');
    await expectText(wording.aspectText({ a: 'moon', b: 'jupiter', type: 'opposition' }));
    await tap(/^9°\d\d′ · 12th house/);
    await expectText(wording.pointText('jupiter'));
  });

  it('put the Sun and Mercury in a 12th house that spans 0° Aries', async () => {
    await openChart({ birthDate: '1990-04-01', birthTime: '07:30' });
    await tap('Houses', 'tab');
    expectRow(/^1st house · Taurus 7°/);
    await openSheet(/12th house · Pisces 7°/);
    await expectText(wording.houseText(12, 'pisces'));
    await expectText('Sun in Aries');
    await expectText('Mercury in Aries');
  });

  it('open in place from the chip under a dream’s meaning', async () => {
    await renderApp({
      as: 'premium',
      seed: (storage, { id }) =>
        storage.reading.write(sampleReading('A boat among the apple trees', { profileId: id })),
    });
    await tap('Dreams', 'tab');
    await tap('Open the reading');
    await openSheet('Jupiter in Cancer · 12th house');
    await expectText(`The sign. ${wording.placementText('jupiter', 'cancer')}`);
  });

  it('cover the elements and modes', async () => {
    await openChart();
    expectRow('Cardinal: 6 of 10 planets');
    await openSheet('Earth: 6 of 10 planets');
    await expectText(wording.elementText('earth'));
  });

  it('say how the chart was cast', async () => {
    await openChart(SYDNEY);
    await openSheet('About this chart');
    await expectText(/^Tropical/);
    await expectText('33°52′ S, 151°12′ E');
    await expectText('May 13, 1990, 23:30 UTC (world time)');
    await expectText(/Sextile\s5°/);
    await expectText('Why another chart may differ');
  });
});

describe('houses', () => {
  it('change system without a new profile, and stay as they were on a failure', async () => {
    const { api, stores } = await openChart();
    const { id } = stores.profile;
    api.fail('POST /chart', 'no network');
    await tap('Whole Sign', 'radio');
    await expectText(/can’t be reached/);
    expect(screen.getByRole('radio', { name: 'Placidus' })).toBeChecked();

    api.recover();
    await tap('Whole Sign', 'radio');
    await tap('Houses', 'tab');
    expect(rows(/ house · \w+ 0°00′/)).toHaveLength(12);
    expect(stores.profile.id).toBe(id);
  });

  it('give way to Porphyry in Murmansk, and the screen says so', async () => {
    await openChart(MURMANSK);
    await expectText(/polar circles.*Porphyry/);
    expectRising('Leo', /10°[23]/);
    expect(rows(/, House \d+/)).toHaveLength(10);
    await tap('Houses', 'tab');
    expect(rows(/ house · \w+ \d+°\d\d′/)).toHaveLength(12);
  });
});

describe('without a birth time', () => {
  it('no house or angle appears', async () => {
    await openChart(UNTIMED);
    expect(onWheel(/^wheel-body-/)).toHaveLength(10);
    expect(onWheel(/^wheel-house-/)).toEqual([]);
    expect(screen.queryAllByText(/house|Rising|Midheaven/i)).toEqual([]);
    expect(rows(/house|Rising|Midheaven/i)).toEqual([]);
  });

  it('the Moon has both its signs, and its degree and aspects are approximate', async () => {
    await openChart({ ...UNTIMED, birthDate: '1990-05-15' });
    expectRow('Moon, Capricorn or Aquarius (Capricorn ≈26° at noon), approximate');
    await tap('Aspects', 'tab');
    expect(rows(/Moon.*≈\d° \(Orb\), approximate/)).toHaveLength(2);
    await openSheet('Moon: Capricorn or Aquarius');
    await expectText(`If Capricorn. ${wording.placementText('moon', 'capricorn')}`);
    await expectText(`If Aquarius. ${wording.placementText('moon', 'aquarius')}`);
  });

  it('the Sun has both its signs on the day of the equinox', async () => {
    await openChart({ ...UNTIMED, birthDate: '1990-03-20' });
    expectRow('Sun: Pisces or Aries');
  });
});
