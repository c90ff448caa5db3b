import {randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';
import path from 'node:path';

import {defineConfig} from '@playwright/test';

import {REPOSITORY_ROOT} from './support/processes';

const ENV_FILE = path.join(REPOSITORY_ROOT, '.env');
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

if (existsSync(ENV_FILE)) {
  process.loadEnvFile(ENV_FILE);
}

// Workers load this file again and inherit the id, which lets several runs coexist.
process.env.E2E_RUN_ID ??= randomBytes(4).toString('hex');

function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_NAMES.flatMap(name =>
      directories.map(directory => path.join(directory, name)),
    ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/globalSetup.ts',
  outputDir: `../../test-results/${process.env.E2E_RUN_ID}`,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    viewport: {width: 390, height: 844},
    colorScheme: 'dark',
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    // Endless animations would keep a core busy for each open page.
    contextOptions: {reducedMotion: 'reduce'},
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
});
