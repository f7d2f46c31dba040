import { uploads } from '../src/models/uploads'
import { addUser } from './support/fixtures'
import { NOW, useWorld } from './support/world'

const world = useWorld()

let fleet
beforeEach(async () => {
  fleet = await addUser(world, { role: 'fleet' })
})

const STATION = { name: 'Ogle', address: 'Eugene F. Correia airport', lat: 6.80628, lng: -58.1059 }
const CAR = {
  plate: 'PAB 1234',
  model: 'Honda Fit',
  seats: 5,
  transmission: 'auto',
  fuel: 'hybrid',
  hourlyRate: 1500,
  dailyRate: 9000,
  kmPerDayIncluded: 200,
  extraKmRate: 50,
  deviceId: '350000000000001',
}

const create = async (resource, body) => {
  const response = await world.post(`/admin/${resource}`, fleet, body)
  expect(response).toMatchObject({ status: 201 })
  return response.body
}
const createCar = async (changes = {}) =>
  create('cars', { ...CAR, stationId: (await create('stations', STATION)).id, ...changes })
const list = async (path) => (await world.get(path, fleet)).body.items

test.each([
  ['stations', () => create('stations', STATION), { name: 'Ogle airport' }],
  ['cars', createCar, { hourlyRate: 1600 }],
  [
    'protection-plans',
    () => create('protection-plans', { name: 'Basic', deductible: 90_000, pricePerDay: 0 }),
    { pricePerDay: 100 },
  ],
  [
    'extras',
    () => create('extras', { kind: 'baby_seat', label: 'Baby seat', unitPrice: 500, perDay: true, maxQty: 2 }),
    { unitPrice: 600 },
  ],
  ['holidays', () => create('holidays', { date: '2027-02-23', name: 'Republic Day' }), { name: 'Mashramani' }],
])('%s are created, listed, changed field by field and removed', async (resource, make, change) => {
  const record = await make()
  const path = `/admin/${resource}/${record.id}`
  expect(await list(`/admin/${resource}`)).toEqual([record])
  expect((await world.patch(path, fleet, {})).body).toEqual(record)
  expect((await world.patch(path, fleet, { ...change, id: 'other', archived: true })).body).toEqual({
    ...record,
    ...change,
  })
  expect((await world.delete(path, fleet)).status).toBe(204)
  expect(await list(`/admin/${resource}`)).toEqual([])
  expect((await world.delete(path, fleet)).status).toBe(404)
  expect((await world.patch(path, fleet, change)).status).toBe(404)
})

test('a station has a 100 m radius unless given one, and a change of name keeps a given one', async () => {
  expect(await create('stations', STATION)).toMatchObject({ returnRadiusM: 100, active: true })
  const { id } = await create('stations', { ...STATION, returnRadiusM: 250, active: false })
  expect((await world.patch(`/admin/stations/${id}`, fleet, { name: 'Other' })).body).toMatchObject({
    returnRadiusM: 250,
    active: false,
  })
})

test('a station that has cars is not removed', async () => {
  const { stationId } = await createCar()
  expect(await world.delete(`/admin/stations/${stationId}`, fleet)).toMatchObject({
    status: 409,
    body: { code: 'in_use' },
  })
  expect(await list('/admin/stations')).toHaveLength(1)
})

test('a plate or a tracker is on one car only, however it is typed, until that car is removed', async () => {
  const { id, stationId } = await createCar()
  const refusedFields = async (changes) =>
    Object.keys((await world.post('/admin/cars', fleet, { ...CAR, stationId, ...changes })).body.fields)
  expect(await refusedFields({ plate: ' pab-1234 ', deviceId: 'another' })).toEqual(['plate'])
  expect(await refusedFields({ plate: 'PAC 1' })).toEqual(['deviceId'])
  await world.delete(`/admin/cars/${id}`, fleet)
  await create('cars', { ...CAR, stationId })
})

test('each bad field of a car is named', async () => {
  const { body } = await world.post('/admin/cars', fleet, {
    ...CAR,
    stationId: 'x',
    hourlyRate: 10.5,
    seats: 0,
    fuel: 'coal',
    model: 'a\u0000b',
  })
  expect(Object.keys(body.fields).sort()).toEqual(['fuel', 'hourlyRate', 'model', 'seats'])
  expect((await world.post('/admin/cars', fleet, { ...CAR, stationId: 'unknown' })).body.fields).toHaveProperty(
    'stationId',
  )
})

test('only maintenance is set by hand, and other changes leave it on', async () => {
  const { id } = await createCar()
  const statusAfter = async (change) => (await world.patch(`/admin/cars/${id}`, fleet, change)).body.status
  expect(await statusAfter({ status: 'maintenance' })).toBe('maintenance')
  expect(await statusAfter({ seats: 4 })).toBe('maintenance')
  expect(await statusAfter({ status: 'in_use' })).toBe('available')
})

test("a car's photo is the manager's own upload, and a replaced one is let go", async () => {
  const renter = await addUser(world)
  const owners = { first: fleet.id, second: fleet.id, foreign: renter.id }
  await world.db
    .insert(uploads)
    .values(Object.entries(owners).map(([imageKey, ownerId]) => ({ imageKey, ownerId, createdAt: NOW })))
  const { id } = await createCar({ photoKey: 'first' })
  const setPhoto = async (photoKey) => (await world.patch(`/admin/cars/${id}`, fleet, { photoKey })).status
  expect([await setPhoto('first'), await setPhoto('foreign'), await setPhoto('second')]).toEqual([200, 400, 200])
  const uses = (await world.db.select().from(uploads)).map((upload) => [upload.imageKey, upload.usedAs])
  expect(Object.fromEntries(uses)).toEqual({ first: null, second: 'car', foreign: null })
})

test('a deposit follows the deductible until it is set', async () => {
  const { id } = await create('protection-plans', { name: 'Basic', deductible: 90_000, pricePerDay: 0 })
  const depositAfter = async (change) =>
    (await world.patch(`/admin/protection-plans/${id}`, fleet, change)).body.deposit
  expect(await depositAfter({ deductible: 80_000 })).toBe(80_000)
  expect(await depositAfter({ deposit: 0 })).toBe(0)
  expect(await depositAfter({ deductible: 70_000 })).toBe(0)
  expect(await depositAfter({ deposit: null })).toBe(70_000)
})

test('a km pack must say how far it goes', async () => {
  const pack = { kind: 'km_pack', label: '50 km', unitPrice: 2500, perDay: false, maxQty: 5 }
  expect((await world.post('/admin/extras', fleet, pack)).body.fields).toHaveProperty('kmPerUnit')
  const { id } = await create('extras', { ...pack, kmPerUnit: 50 })
  expect((await world.patch(`/admin/extras/${id}`, fleet, { kmPerUnit: null })).status).toBe(400)
  expect(await list('/extras')).toMatchObject([{ kmPerUnit: 50 }])
})

test('a holiday is moved by its date, and a date is a holiday once', async () => {
  await create('holidays', { date: '2027-03-22', name: 'Phagwah' })
  expect((await world.post('/admin/holidays', fleet, { date: '2027-03-22', name: 'Again' })).body.code).toBe(
    'duplicate',
  )
  expect((await world.post('/admin/holidays', fleet, { date: '2027-02-30', name: 'Never' })).status).toBe(400)
  expect((await world.patch('/admin/holidays/2027-03-22', fleet, { date: '2027-03-23' })).body).toMatchObject({
    id: '2027-03-23',
    name: 'Phagwah',
  })
  expect((await world.delete('/admin/holidays/tomorrow', fleet)).status).toBe(404)
})
