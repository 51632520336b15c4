import { buildSync } from 'esbuild';

buildSync({
  entryPoints: ['server/cli.ts'],
  outfile: 'dist/server/cli.mjs',
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  banner: { js: '#!/usr/bin/env node' },
});
