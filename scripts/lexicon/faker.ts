import { sourcePackage } from './sources';

type NamesBySex = Record<string, string[]> | null;
type FakerLocale = {
  person?: { first_name?: NamesBySex; last_name?: NamesBySex };
  location?: { state?: string[] | null };
};

const { allLocales } = await sourcePackage<{ allLocales: Record<string, FakerLocale> }>(
  '@faker-js/faker',
);

export const fakerNames = (
  part: 'first_name' | 'last_name',
  locales: readonly string[] = Object.keys(allLocales),
): string[] =>
  locales.flatMap((code) => Object.values(allLocales[code]?.person?.[part] ?? {}).flat());

export const fakerStates = (locales: readonly string[]): string[] =>
  locales.flatMap((code) => allLocales[code]?.location?.state ?? []);
