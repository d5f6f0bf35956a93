import { DAY_MS, HOUR_MS } from '@sonaluna/domain';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { CooldownStore } from '../../app/src/store/mobx/CooldownStore';
import { KeptValue } from '../../app/src/store/mobx/KeptValue';

const threeHoursLeft = async () => {
  const cooldown = new CooldownStore(
    new KeptValue({ read: async () => null, write: async () => {}, remove: async () => {} }),
  );
  await cooldown.start(3 * 3600);
  return cooldown;
};

beforeEach(() => void vi.useFakeTimers({ now: new Date('2001-01-01') }));
afterEach(() => void vi.useRealTimers());

it.each([DAY_MS, -DAY_MS])(
  'runs from the server’s figure when the clock is moved by %i ms',
  async (jump) => {
    const cooldown = await threeHoursLeft();
    vi.advanceTimersByTime(HOUR_MS);
    vi.setSystemTime(Date.now() + jump);
    cooldown.tick();
    expect(cooldown.secondsLeft).toBe(2 * 3600);
    expect(cooldown.endsAt).toBe(Date.now() + 2 * HOUR_MS);
  },
);

it.each([
  [HOUR_MS, 2 * 3600],
  [DAY_MS, 0],
  [-DAY_MS, 3 * 3600],
])('after a sleep of %i ms by the wall clock has %i s left', async (gap, left) => {
  const cooldown = await threeHoursLeft();
  vi.setSystemTime(Date.now() + gap);
  cooldown.resume();
  expect(cooldown.secondsLeft).toBe(left);
});

it('never starts above the server’s figure, wherever the monotonic clock stands', async () => {
  const clock = vi.spyOn(performance, 'now');
  for (let step = 1; step <= 100; step += 1) {
    clock.mockReturnValue(step * 123_456.7);
    expect((await threeHoursLeft()).secondsLeft).toBe(3 * 3600);
  }
});
