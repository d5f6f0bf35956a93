import { LOCALES } from '@sonaluna/domain';

import { languageOf, type Names } from './model';
import { loadPackage, readUnpacked } from './sources';

type Catalogue = { translations: Record<string, Record<string, { msgstr: string[] }>> };

export type Translate = (code: string) => Partial<Names>;

const { mo } = loadPackage('gettext-parser') as { mo: { parse: (file: Buffer) => Catalogue } };

const readCatalogue = (language: string) => {
  const file = readUnpacked(`usr/share/locale/${language}/LC_MESSAGES/geonames.mo`);
  const entries = mo.parse(file).translations[''];
  return (code: string) => entries?.[code]?.msgstr[0];
};

/** GeoNames' translations, by a town's id or a region's code. */
export const readTranslations = (): Translate => {
  const catalogues = LOCALES.map((locale) => [locale, readCatalogue(languageOf(locale))] as const);
  return (code) =>
    Object.fromEntries(
      catalogues.map(([locale, find]) => [locale, find(code)] as const).filter(([, name]) => name),
    );
};
