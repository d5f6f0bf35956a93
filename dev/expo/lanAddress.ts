import { networkInterfaces } from 'node:os';

// Home networks first: VPNs favour 10.x, and containers 172.x.
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

/** This computer's address on a private network, never a public one. */
export const lanAddress = (interfaces = networkInterfaces()): string | undefined => {
  const addresses = Object.values(interfaces).flatMap((all = []) => all.map((one) => one.address));
  return PRIVATE_RANGES.flatMap((range) => addresses.filter((address) => range.test(address)))[0];
};
