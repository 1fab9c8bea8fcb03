import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const E2E_API_PORT = process.env.E2E_API_PORT ?? '8090';
const E2E_APP_PORT = process.env.E2E_APP_PORT ?? '8091';
const STARTUP_TIMEOUT_MS = 300_000;

export const API_URL = `http://127.0.0.1:${E2E_API_PORT}`;
const APP_URL = `http://127.0.0.1:${E2E_APP_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  workers: 1,
  reporter: 'list',
  // The first page load compiles the bundle.
  timeout: STARTUP_TIMEOUT_MS,
  expect: { timeout: 30_000 },
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  webServer: [
    {
      command: 'poetry -C server run python -m dev serve-temporary',
      // An empty OPERATOR_CONTACT selects the fake Wikipedia transport.
      env: { API_PORT: E2E_API_PORT, OPERATOR_CONTACT: '' },
      url: `${API_URL}/health`,
      timeout: STARTUP_TIMEOUT_MS,
      gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
    },
    {
      command: `expo start dev --offline --port ${E2E_APP_PORT}`,
      env: { CI: 'true', EXPO_NO_TELEMETRY: 'true', EXPO_PUBLIC_API_PORT: E2E_API_PORT },
      url: `${APP_URL}/status`,
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
