import { expect, it } from 'vitest';

import { lanAddress } from '../../../dev/expo/lanAddress';

const interfaces = (...addresses: string[]) =>
  Object.fromEntries(addresses.map((address, index) => [`net${index}`, [{ address }]])) as never;

it('prefers the home network to a VPN and to containers', () => {
  expect(lanAddress(interfaces('127.0.0.1', '172.17.0.1', '10.8.0.2', '192.168.1.20'))).toBe(
    '192.168.1.20',
  );
  expect(lanAddress(interfaces('127.0.0.1', '172.20.10.2'))).toBe('172.20.10.2');
});

it('never opens the stack on a public address', () => {
  expect(
    lanAddress(interfaces('127.0.0.1', '203.0.113.7', '172.32.0.1', 'fe80::1')),
  ).toBeUndefined();
});
