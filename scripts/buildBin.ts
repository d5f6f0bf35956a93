import { build } from 'esbuild';

import { fromRoot } from '../dev/stack/paths';

await build({
  absWorkingDir: fromRoot(),
  entryPoints: { sonaluna: 'dev/bin/sonaluna.ts', 'sonaluna-server': 'server/src/main.ts' },
  outdir: 'dist/bin',
  bundle: true,
  platform: 'node',
  target: 'node20.19',
  format: 'esm',
  charset: 'utf8',
  banner: { js: '#!/usr/bin/env node' },
  // Libraries are installed with the package; the domain workspace is not, so it is bundled.
  packages: 'external',
  alias: { '@sonaluna/domain': './domain/src/index.ts' },
});
