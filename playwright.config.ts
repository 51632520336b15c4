import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  // `npm run test:install` runs these, since they take minutes and need the registry.
  testIgnore: '**/e2e/install/**',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  // Some tests run in real time, which a stalled machine can upset. A pass on the second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: '50%',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { actionTimeout: 20_000 },
});
