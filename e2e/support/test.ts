import { test as base, expect } from '@playwright/test'
import { cpSync, rmSync } from 'node:fs'
import { inProject } from '../../scripts/steps.js'
import { headlessShellOptions } from './browser'
import { startDemoHost } from './demoHost'
import { scratchFolder, SEEDED_FOLDER, startDemoProcess } from './demoProcess'
import { watchPages } from './phone'
import { shortcutsFor } from './shortcuts'

export { expect }
export { openApp, positionNear, standAt } from './phone'
export { CARD, minutesOn, NOW, PASSWORD } from './shortcuts'

export const test = base.extend({
  /** Whether `demo` gets a new process, in place of the one that its worker's tests share. */
  ownDemoProcess: [false, { option: true }],

  /** Whether every phone opens in the full browser, even where the headless shell is installed. */
  fullBrowserOnly: [false, { option: true, scope: 'worker' }],

  quickBrowser: [
    async ({ playwright, browser, headless, fullBrowserOnly }, use) => {
      if (!headlessShellOptions || !headless || fullBrowserOnly) {
        return use(browser)
      }
      const shell = await playwright.chromium.launch(headlessShellOptions)
      await use(shell)
      await shell.close()
    },
    { scope: 'worker' },
  ],

  /** Page errors, outside requests and the server's logged errors. Anything left in it fails the test. */
  faults: async ({ browserName: _ }, use) => {
    const faults = []
    await use(faults)
    expect(faults).toEqual([])
  },

  /** A copy of the seeded data, so that no test sees what another did. */
  dataFolder: async ({ browserName: _ }, use) => {
    const folder = scratchFolder()
    // For a thousand small files, the asynchronous copy takes five times the CPU.
    cpSync(inProject(SEEDED_FOLDER), folder, { recursive: true })
    await use(folder)
    rmSync(folder, { recursive: true, maxRetries: 3 })
  },

  demoHost: [
    async ({ browserName: _ }, use) => {
      const host = startDemoHost()
      await use(host)
      await host.close()
    },
    { scope: 'worker' },
  ],

  demo: async ({ demoHost, ownDemoProcess, dataFolder, faults }, use) => {
    const { url, stop } = await (ownDemoProcess ? startDemoProcess(dataFolder) : demoHost.startDemo(dataFolder))
    await use(shortcutsFor(url))
    faults.push(...(await stop()))
  },

  // The built-in `baseURL` would start a demo for tests that open no page.
  context: async ({ newPhone }, use) => use((await newPhone()).context()),
  page: async ({ context }, use) => use(context.pages()[0]),

  /** Makes a further phone with storage of its own, and answers its page. */
  newPhone: async ({ browser, quickBrowser, permissions, demo, faults }, use) => {
    const contexts = []
    await use(async (options = {}) => {
      // Only the full browser can deny the camera.
      const allowsCamera = (options.permissions ?? permissions).includes('camera')
      const phoneBrowser = allowsCamera ? quickBrowser : browser
      const context = await phoneBrowser.newContext({ baseURL: demo.url, ...options })
      contexts.push(context)
      if (phoneBrowser !== browser) {
        // The shell's `navigator.connection` misses `setOffline`. Without it, NetInfo uses `online` events.
        await context.addInitScript(() => delete Navigator.prototype.connection)
      }
      await watchPages(context, demo.url, faults)
      return context.newPage()
    })
    await Promise.all(contexts.map((context) => context.close()))
  },
})
