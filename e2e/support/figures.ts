import { test } from '@playwright/test'

/** Keeps rows of measurements with the test. `npm run bench:screens` prints them as a table. */
export const record = (rows) =>
  test.info().attach('figures', { body: JSON.stringify(rows), contentType: 'application/json' })

export const kilobytes = (bytes) => Math.round(bytes / 1000)
