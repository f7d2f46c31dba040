import { defineConfig } from '@playwright/test'
import tests from '../playwright.config'

export default defineConfig(tests, {
  testMatch: 'readme.ts',
  globalSetup: '../support/globalSetup.ts',
  workers: 1,
  timeout: 300_000,
  use: { deviceScaleFactor: 1.5, fullBrowserOnly: true },
})
