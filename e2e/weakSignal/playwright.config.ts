import { defineConfig } from '@playwright/test'
import tests from '../playwright.config'

export default defineConfig(tests, { testMatch: 'long.ts', globalSetup: '../support/globalSetup.ts', retries: 0 })
