import { doTheCoreJob } from './support/coreJob';
import { heading, press } from './support/screen';
import { expect, test } from './support/test';
import { VOICE } from './support/voice';

test('once loaded, the whole core job works with the server gone', async ({ device, server }) => {
  const page = await device({ microphone: VOICE, serviceWorkers: 'allow' });
  await doTheCoreJob(page, async () => {
    await server.close();
    // The service worker alone must carry it.
    await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  });
});

test("a parent's browser never fetches the dictionary, and a therapist's does", async ({ device }) => {
  const page = await device({ serviceWorkers: 'allow' });
  const fetched = new Set();
  page.context().on('request', (request) => request.url().endsWith('.js') && fetched.add(request.url()));
  const hasDictionary = async () => {
    const sources = await Promise.all([...fetched].map(async (url) => (await fetch(url)).text()));
    return sources.some((source) => source.includes('aardvark'));
  };
  await page.goto('/');
  await press(page, "I'm a parent");
  await page.evaluate('navigator.serviceWorker.ready');
  expect(await hasDictionary()).toBe(false);
  await press(page, 'Settings');
  await page.getByRole('radio', { name: 'Speech therapist' }).click();
  await expect(heading(page, /sign-in/i)).toBeVisible();
  expect(await hasDictionary()).toBe(true);
});

test('the content security policy stops a request to another origin', async ({ device, server }) => {
  // A page outside the watched ones, since this one breaks the policy on purpose.
  const page = await (await device()).context().browser().newPage();
  await page.goto(server.url);
  const sameServerByAnotherName = `${server.url.replace('127.0.0.1', 'localhost')}/library`;
  const violated = await page.evaluate(
    (address) =>
      new Promise((done) => {
        addEventListener('securitypolicyviolation', (event) => done(event.effectiveDirective));
        fetch(address, { mode: 'no-cors' }).then(
          () => done('nothing'),
          () => {},
        );
      }),
    sameServerByAnotherName,
  );
  expect(violated).toBe('connect-src');
});
