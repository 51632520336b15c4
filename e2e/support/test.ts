import { test as base, expect, type Browser, type Page } from '@playwright/test';
import { startTestServer, type TestServer } from '@server/testing/startTestServer';
import { launchDevice, type DeviceOptions } from './device';

interface Fixtures {
  server: TestServer;
  /** Opens one more device on this test's server. Go to "/" or use `seed` next. */
  device: (options?: DeviceOptions) => Promise<Page>;
}

/** Every test also fails on an uncaught error, a request to another origin or a breach of the content security policy. */
export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, use) => {
    const server = await startTestServer();
    await use(server);
    await server.close();
  },

  device: async ({ server }, use, testInfo) => {
    const browsers: Browser[] = [];
    const faults: string[] = [];
    await use(async (options) => {
      const { browser, page } = await launchDevice({ baseURL: server.url, ...options });
      browsers.push(browser);
      const context = page.context();
      const origin = new URL(options?.baseURL ?? server.url).origin;
      context.setDefaultTimeout(20_000);
      context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack}`));
      context.on(
        'console',
        (message) => /Content Security Policy/i.test(message.text()) && faults.push(message.text()),
      );
      context.on('request', (request) => {
        const url = new URL(request.url());
        if (url.protocol !== 'data:' && url.origin !== origin) faults.push(`Another origin: ${url}`);
      });
      return page;
    });
    if (testInfo.status !== testInfo.expectedStatus) {
      for (const [index, page] of browsers.flatMap((browser) => browser.contexts()[0]?.pages() ?? []).entries()) {
        await page.screenshot({ path: testInfo.outputPath(`failure-${index}.png`), timeout: 5000 }).catch(() => {});
      }
    }
    await Promise.all(browsers.map((browser) => browser.close()));
    expect(faults).toEqual([]);
  },
});

export { expect };
