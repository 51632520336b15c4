import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** One worker for each role, so that a parent's browser never stores the therapist's dictionary. */
export async function writeServiceWorkers(folder: string): Promise<void> {
  const page = readFileSync(join(folder, 'index.html'), 'utf8');
  const scripts = {
    parent: [...page.matchAll(/<script src="\/([^"]+)"/g)].map(([, path]) => String(path)),
    therapist: ['_expo/**/*.js'],
  };
  for (const [role, own] of Object.entries(scripts)) {
    const { warnings } = await generateSW({
      swDest: join(folder, `worker-${role}.js`),
      globDirectory: folder,
      globPatterns: [...own, 'assets/**', '*.{html,ico,js,webmanifest}'],
      globIgnores: ['worker-*.js'],
      dontCacheBustURLsMatching: /^(_expo|assets)\//,
      maximumFileSizeToCacheInBytes: 16 * 2 ** 20,
      // The scanners are large, so they are kept only once they have been used.
      runtimeCaching: [
        {
          urlPattern: /\/(scanners|_expo)\//,
          handler: 'StaleWhileRevalidate',
          options: { cacheName: 'on-demand', expiration: { maxEntries: 24 } },
        },
      ],
      skipWaiting: true,
      clientsClaim: true,
      inlineWorkboxRuntime: true,
      sourcemap: false,
    });
    if (warnings.length > 0) throw new Error(warnings.join('\n'));
  }
}
