// Compiles the tests that need no React Native with esbuild, as the server build does.
const { transformSync } = require('esbuild');
const { pathToFileURL } = require('node:url');

module.exports = {
  /** @type {(source: string, file: string) => { code: string, map: string }} */
  process: (source, file) =>
    transformSync(source, {
      loader: file.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      define: { 'import.meta.url': JSON.stringify(pathToFileURL(file).href) },
      sourcefile: file,
      sourcemap: true,
    }),
};
