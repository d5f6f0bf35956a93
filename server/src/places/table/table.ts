import { readFileSync } from 'node:fs';
import { deserialize } from 'node:v8';
import { brotliDecompressSync } from 'node:zlib';

import { dataFile } from '../../paths';
import { openTextList, type TextList } from './textList';

export const PLACES_FILE = dataFile('places.bin.br');
export const STEPS_PER_DEGREE = 10_000;
export const STEPS_PER_SIZE = 25;
export const LABEL_SEPARATOR = '\t';

/** Search points for a name that is shown, for a city's other names, and for a lesser town's. */
export const STANDING = { main: 2, wellKnown: 1, obscure: 0 };

/** Sorted keys, each with the row that it names. */
export type NameIndex<Text = TextList> = { keys: Text; rows: Uint32Array; standings: Uint8Array };

/** Columns, not objects. A label is a name for each of `LOCALES`, empty where English serves. */
export type PlaceTable<Text = TextList> = {
  townLabels: Text;
  latitudes: Int32Array;
  longitudes: Int32Array;
  /** log10 of the population, in `STEPS_PER_SIZE`. */
  sizes: Uint8Array;
  /** Rows of `zoneNames`. */
  zones: Uint16Array;
  /** These three hold rows of `areaLabels`; row 0 is no area. */
  districts: Uint16Array;
  regions: Uint16Array;
  countries: Uint16Array;
  zoneNames: string[];
  areaLabels: Text;
  townsByName: NameIndex<Text>;
  townsBySound: NameIndex<Text>;
  areasByName: NameIndex<Text>;
};

const openIndex = (index: NameIndex<Buffer>) => ({ ...index, keys: openTextList(index.keys) });

export const readPlaceTable = (): PlaceTable => {
  const stored = deserialize(brotliDecompressSync(readFileSync(PLACES_FILE))) as PlaceTable<Buffer>;
  return {
    ...stored,
    townLabels: openTextList(stored.townLabels),
    areaLabels: openTextList(stored.areaLabels),
    townsByName: openIndex(stored.townsByName),
    townsBySound: openIndex(stored.townsBySound),
    areasByName: openIndex(stored.areasByName),
  };
};
