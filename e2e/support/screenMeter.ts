import { expect } from '@playwright/test'

/**
 * Runs in the page. From the next tap, or from the page's start, it waits for the screen's text to match, and counts
 * the longest chain of the API's reads that had been answered by then. A read past `maxRoundTrips` is delayed until
 * the screen shows, so a screen that needs it never does, however fast or slow the machine is.
 */
const watchFor = ({ source, flags, maxRoundTrips, fromTap }) => {
  const isShown = () => new RegExp(source, flags).test(document.body?.innerText ?? '')
  if (isShown()) {
    throw new Error(`The screen before already shows ${source}`)
  }
  const { prototype } = XMLHttpRequest
  const { open, send } = prototype
  let began = 0
  let roundTrips = 0

  const begin = () =>
    Object.assign(prototype, {
      open(method, ...rest) {
        this.isRead = method === 'GET'
        open.call(this, method, ...rest)
      },
      async send(body) {
        const depth = roundTrips + Number(this.isRead)
        this.addEventListener('load', () => (roundTrips = isShown() ? roundTrips : Math.max(roundTrips, depth)))
        if (depth > maxRoundTrips) {
          await window.shown
        }
        // A delayed request may have been aborted meanwhile.
        return this.readyState === XMLHttpRequest.OPENED && send.call(this, body)
      },
    })

  const watch = async () => {
    do {
      await new Promise(requestAnimationFrame)
    } while (!isShown())
    // A task that is queued in a frame runs once that frame is painted.
    await new Promise((resolve) => setTimeout(resolve))
    Object.assign(prototype, { open, send })
    return { ms: Math.round(performance.now() - began), roundTrips }
  }

  if (fromTap) {
    addEventListener(
      'pointerup',
      ({ timeStamp }) => {
        began = timeStamp
        begin()
      },
      { capture: true, once: true },
    )
  } else {
    begin()
  }
  window.shown = watch()
}

const IDLE_WITHIN_MS = 1000
const SHOWN_WITHIN_MS = 40_000

/** Measures how screens open on `page`. Each way to open one takes the text that shows it to be usable. */
export const screenMeter = (page) => {
  const inFlight = new Set()
  page.on('request', (request) => inFlight.add(request))
  page.on('response', (response) => inFlight.delete(response.request()))
  page.on('requestfailed', (request) => inFlight.delete(request))
  page.on('framenavigated', () => inFlight.clear())

  const settle = async () => {
    await expect(async () => {
      await page.evaluate(
        (timeout) => new Promise((resolve) => requestIdleCallback(resolve, { timeout })),
        IDLE_WITHIN_MS,
      )
      expect([...inFlight].map((request) => request.url())).toEqual([])
    }).toPass({ intervals: [100], timeout: SHOWN_WITHIN_MS })
  }

  const result = async (shows) => {
    const measured = await page.evaluate(
      (ms) => Promise.race([window.shown, new Promise((resolve) => setTimeout(resolve, ms))]),
      SHOWN_WITHIN_MS,
    )
    if (!measured) {
      const text = await page.locator('body').innerText()
      throw new Error(`The screen never showed ${shows}, or not within its round trips. It shows:\n${text}`)
    }
    await settle()
    return measured
  }

  return {
    settle,

    async tap(control, shows, maxRoundTrips) {
      await control.waitFor()
      await settle()
      await page.evaluate(watchFor, { source: shows.source, flags: shows.flags, maxRoundTrips, fromTap: true })
      await control.click()
      return result(shows)
    },

    async launch(shows, maxRoundTrips) {
      const script = await page.addInitScript(watchFor, { source: shows.source, flags: shows.flags, maxRoundTrips })
      await page.goto('/', { waitUntil: 'commit' })
      return result(shows).finally(() => script.dispose())
    },
  }
}

/** Slows the page's network and processor. */
export const throttle = async (page, { latencyMs, bitsPerSecond, cpuSlowdown = 1 }) => {
  const session = await page.context().newCDPSession(page)
  const throughput = bitsPerSecond ? bitsPerSecond / 8 : -1
  await session.send('Network.enable')
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: latencyMs,
    downloadThroughput: throughput,
    uploadThroughput: throughput,
  })
  await session.send('Emulation.setCPUThrottlingRate', { rate: cpuSlowdown })
}
