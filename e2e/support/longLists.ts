import { databaseIn } from '../../backend/demo/dataFolder'
import { entry } from '../screens/office'
import { spawnDemo } from './demoProcess'
import { shortcutsFor } from './shortcuts'
import { test as base } from './test'

export const LENGTH = 500

/** Copies the rows of `table` that meet `where` until there are LENGTH. `changes` may use the copy's number, `n`. */
const duplicateRows = async (engine, table, where, changes) => {
  const { fields } = await engine.query(`select * from ${table} limit 0`)
  const columns = fields.map(({ name }) => name).filter((name) => !['seq', 'search_text'].includes(name))
  await engine.query(`
    with originals as (
      select *, row_number() over () - 1 as place, count(*) over () as total from ${table} where ${where}
    )
    insert into ${table} (${columns.map((name) => `"${name}"`)})
    select ${columns.map((name) => ({ id: "'copy-' || n", ...changes })[name] ?? `"${name}"`)}
    from originals join generate_series(0, ${LENGTH - 1}) n on n % total = place and n >= total order by n`)
}

/** Gives the demo's data 500 cars at Stabroek Market, 500 past rentals of the demo renter, and 500 people to review. */
const lengthenLists = async (folder) => {
  const server = spawnDemo({ DATA_DIR: folder })
  const demo = shortcutsFor(await server.ready)
  const renter = await demo.signIn('renter')
  const { station } = await demo.finishRental(renter, await demo.startRental(renter))
  await demo.addRenter({ status: 'pending' })
  await server.stop('SIGINT')

  // Over HTTP, hashing 500 passwords and driving 500 rentals would take longer than the whole benchmark.
  const { engine, close } = await databaseIn(folder)
  await engine.query('update cars set station_id = $1', [station.id])
  await duplicateRows(engine, 'cars', 'true', { plate: "'PZZ ' || n", device_id: "'copy-' || n" })
  await duplicateRows(engine, 'bookings', 'true', {
    start_at: "start_at - n * interval '3 days'",
    end_at: "end_at - n * interval '3 days'",
  })
  await duplicateRows(engine, 'users', "status = 'pending'", {
    email: "n || '@example.test'",
    last_name: "last_name || ' ' || n",
  })
  await duplicateRows(engine, 'submissions', 'approved is null', { user_id: "'copy-' || n" })
  await close()
}

export const test = base.extend({
  dataFolder: async ({ dataFolder }, use) => {
    await lengthenLists(dataFolder)
    await use(dataFolder)
  },
})

export const LONG_LISTS = [
  { list: 'Cars at a station', role: 'renter', shows: /Choose Toyota/i, open: (page) => entry(page, 'Nearest cars') },
  {
    list: 'My rentals',
    role: 'renter',
    shows: /Completed/,
    open: (page) => page.getByRole('tab', { name: 'My rentals' }),
  },
  { list: 'Review queue', role: 'fleet', shows: /Test Renter/, open: (page) => entry(page, 'Review queue') },
  { list: 'Bookings', role: 'fleet', shows: /Demo Renter/, open: (page) => entry(page, 'Bookings') },
  { list: 'Cars in Admin', role: 'fleet', shows: /PAD 4172/, open: (page) => entry(page, 'Cars') },
]

/**
 * Runs in the page. Scrolls the list in the middle of the screen by a fixed step in each frame, so that no row is
 * skipped. It stops after `maxPx`, or at the list's end once no further page is loading.
 */
export const fling = async (maxPx = Infinity) => {
  const FLING_PX_PER_FRAME = 150
  const END_MS = 1000
  let list = document.elementFromPoint(innerWidth / 2, innerHeight / 2)
  while (getComputedStyle(list).overflowY !== 'auto') {
    list = list.parentElement
  }
  const tasks = []
  new PerformanceObserver((entries) => tasks.push(...entries.getEntries().map(({ duration }) => duration))).observe({
    type: 'longtask',
  })
  const rowsBuilt = new Set()

  for (let movedAt = performance.now(); performance.now() - movedAt < END_MS && list.scrollTop < maxPx;) {
    const before = list.scrollTop
    list.scrollTop += FLING_PX_PER_FRAME
    movedAt = list.scrollTop > before || list.querySelector('[role=progressbar]') ? performance.now() : movedAt
    await new Promise(requestAnimationFrame)
    // Each row has one button.
    list.querySelectorAll('[role=button]').forEach((button) => rowsBuilt.add(button))
  }
  return { tasks, px: Math.round(list.scrollTop), rowsBuilt: rowsBuilt.size }
}
