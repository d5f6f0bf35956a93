import { writeFileSync } from 'node:fs';
import { serialize } from 'node:v8';
import { brotliCompressSync } from 'node:zlib';

import { PLACES_FILE } from '../../server/src/places/table/table';
import { readAreas } from './areas';
import { addChineseDivisions } from './china';
import { packTable } from './pack';
import { unpackArchives } from './sources';
import { readTowns } from './towns';
import { readTranslations } from './translations';

unpackArchives();
const translate = readTranslations();
const towns = readTowns(translate);
const areas = readAreas(towns, translate);
addChineseDivisions(towns, areas);

const file = brotliCompressSync(serialize(packTable(towns, areas)));
writeFileSync(PLACES_FILE, file);
console.log(`${towns.length} towns and ${areas.length} areas in ${file.length} bytes`);
