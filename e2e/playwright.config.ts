import { defineConfig } from '@playwright/test'
import { availableParallelism } from 'node:os'
import { quickLaunchOptions } from './support/browser'
import { PHONE } from './support/phone'

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  // More workers than cores, as many tests wait for real timeouts. Each needs 1 GB, for its demo and its browser.
  workers: Math.min(8, availableParallelism() + 1),
  // A test that passes only the second time is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: quickLaunchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
})
