import { jest } from '@jest/globals'
import { adminApi } from '@rental/contract'
import sharp from 'sharp'
import { seedOnce } from '../demo/seeds'
import { cars } from '../src/models/cars'
import { holidays } from '../src/models/holidays'
import { stations } from '../src/models/stations'
import { users } from '../src/models/users'
import { addUser } from './support/fixtures'
import { useWorld } from './support/world'

const world = useWorld()

beforeAll(() => jest.spyOn(console, 'log').mockImplementation(() => undefined))

const signIn = async (name) =>
  (await world.post('/auth/signin', null, { email: `${name}@demo.test`, password: 'demo-password' })).body

test('the samples hold the three accounts, records that Admin would accept, and a public picture of each car', async () => {
  await seedOnce(world.deps)

  for (const role of ['renter', 'agent', 'fleet']) {
    expect((await signIn(role)).user).toMatchObject({ role, status: 'approved' })
  }

  const fleet = await signIn('fleet')
  const records = {}
  for (const [name, { list, create }] of Object.entries(adminApi)) {
    records[name] = (await world.get(list.path, fleet)).body.items
    expect(records[name].flatMap((record) => create.body.safeParse(record).error?.issues ?? [])).toEqual([])
  }
  expect(Object.values(records).map((items) => items.length)).toEqual([8, 24, 3, 2, 33])

  for (const { photoKey } of records.cars) {
    const { body, type } = await world.get(`/media/${photoKey}`)
    const { data, info } = await sharp(body).raw().toBuffer({ resolveWithObject: true })
    // The corner is transparent, so that a dark screen shows no white box.
    expect([type, info.width, info.channels, data[3]]).toEqual(['image/webp', 1000, 4, 0])
  }
})

test('a database that holds anything is left as it is', async () => {
  await addUser(world)
  expect(await seedOnce(world.deps)).toBe(false)
  expect([await world.db.$count(users), await world.db.$count(stations)]).toEqual([1, 0])
})

test('two demos that start together on one database seed it once', async () => {
  expect((await Promise.all([seedOnce(world.deps), seedOnce(world.deps)])).sort()).toEqual([false, true])
  expect(await world.db.$count(cars)).toBe(24)
})

test('seeding that fails at its last step leaves no accounts, so that the next start tries again', async () => {
  await world.db.insert(holidays).values({ date: '2027-12-25', name: 'In the way' })
  await expect(seedOnce(world.deps)).rejects.toThrow()
  expect([await world.db.$count(users), await world.db.$count(stations)]).toEqual([0, 0])
})
