import { defineConfig } from '@playwright/test';
import usual from '../../playwright.config';

// Where no ready-made better-sqlite3 can be fetched, each install compiles it.
export default defineConfig({ ...usual, testDir: '.', testIgnore: [], workers: 1, timeout: 30 * 60_000 });
