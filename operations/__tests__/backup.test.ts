import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { eventually } from '../../backend/__tests__/support/rentals'
import { clientOf } from '../../backend/__tests__/support/world'
import { inProject } from '../../scripts/steps.js'
import { deployServer, rentACar } from './support/deployment'
import { BUILT_COMMAND, launch, makeStorage, query, runToEnd, startFakes, startServer } from './support/production'

// A running server keeps writing these.
const SIGNS_OF_LIFE = ['public.heartbeat', 'public.server_processes']

const everyRow = async ({ DATABASE_URL }) => {
  const tables = await query(
    DATABASE_URL,
    "select schemaname || '.' || tablename as name from pg_tables where schemaname in ('public', 'drizzle') order by 1",
  )
  return Promise.all(
    tables
      .filter(({ name }) => !SIGNS_OF_LIFE.includes(name))
      .map(async ({ name }) => [name, await query(DATABASE_URL, `select row::text from ${name} row order by 1`)]),
  )
}

const everyPhoto = ({ PHOTO_DIR }) =>
  readdirSync(PHOTO_DIR)
    .sort()
    .map((name) => [name, readFileSync(join(PHOTO_DIR, name), 'base64')])

const cleanUps = []
afterAll(async () => {
  for (const cleanUp of cleanUps.toReversed()) {
    await cleanUp()
  }
})

test('a running server backed up and restored into an empty one has the same rows and photos, and works once resumed', async () => {
  const [first, second, fakes] = await Promise.all([makeStorage(), makeStorage(), startFakes()])
  cleanUps.push(first.remove, second.remove, fakes.stop)
  const server = await deployServer({ ...fakes.settings, ...first.settings, POWERTRANZ_3DS: 'off' })
  cleanUps.push(server.stop)
  const { renter, booking } = await rentACar(server, fakes)
  await eventually(async () => expect(await query(first.settings.DATABASE_URL, 'select from outbox')).toEqual([]))
  const selfiePath = `/media/${renter.form.selfieKey}`
  const selfie = (await server.get(selfiePath, renter)).body

  const backup = join(first.folder, 'backups/today')
  const restore = () => runToEnd([inProject('deploy/restore.sh'), backup], second.settings)
  expect(await restore()).toMatchObject({ code: 1, output: expect.stringContaining('not a complete backup') })
  expect(await runToEnd([inProject('deploy/backup.sh'), backup], first.settings)).toEqual({ code: 0, output: '' })
  await server.stop()
  expect(await restore()).toEqual({ code: 0, output: '' })
  expect(await restore()).toMatchObject({ code: 1, output: expect.stringContaining('is not empty') })

  expect(await everyRow(second.settings)).toEqual(await everyRow(first.settings))
  expect(everyPhoto(second.settings)).toEqual(everyPhoto(first.settings))

  const restored = await startServer({ ...fakes.settings, ...second.settings })
  cleanUps.push(restored.stop)
  const client = clientOf(restored.url)
  expect((await client.get(selfiePath, renter)).body).toEqual(selfie)
  const complete = async () =>
    (await client.post(`/admin/bookings/${booking.id}/complete`, server.manager, { reason: 'Returned' })).body
  expect(await complete()).toMatchObject({ code: 'paused' })

  const resuming = launch([...BUILT_COMMAND, 'resume'], second.settings)
  resuming.child.stdin.end('7\n')
  expect(await resuming.exited).toBe(0)
  expect(resuming.lines.join('\n')).toMatch(new RegExp(`in doubt.*${booking.id}.*next invoice is number 8`, 's'))
  expect(await complete()).toMatchObject({ receipt: { number: 8, total: 3420 } })
  await expect(query(second.settings.DATABASE_URL, 'delete from ledger_outcomes')).rejects.toThrow()
})
