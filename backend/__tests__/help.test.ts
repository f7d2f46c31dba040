import { helpReports } from '../src/models/help'
import { pushesTo, upload } from './support/accounts'
import { addUser, positionNear } from './support/fixtures'
import { addRental, alertKinds, eventually, openAlerts, refusedAs } from './support/rentals'
import { useWorld } from './support/world'

const world = useWorld()

const STAFF_PHONE = 'ExponentPushToken[staff]'

const driving = async () => {
  const rental = await addRental(world)
  await rental.begin()
  return rental
}

const report = ({ path, renter }, body, headers) => world.post(`${path}/help-reports`, renter, body, headers)

test('a report alerts staff once, however often it is sent, and they read it with the photos that follow', async () => {
  const rental = await driving()
  const manager = await addUser(world, { role: 'fleet' })
  await world.post('/me/push-tokens', manager, { token: STAFF_PHONE })
  await rental.atStart(90)
  const sent = { kind: 'accident', note: 'Hit by a <b>minibus</b>', position: positionNear(rental.station, 9000) }
  const send = () => report(rental, { ...sent, at: rental.fromStart(60) }, { 'Idempotency-Key': 'the-same-report' })

  const { id } = (await send()).body
  expect(await send()).toMatchObject({ status: 201, body: { id } })
  const photoKeys = [await upload(world, rental.renter)]
  const addPhotos = () => world.post(`${rental.path}/help-reports/${id}/photos`, rental.renter, { photoKeys })
  await addPhotos()
  expect(await addPhotos()).toMatchObject({ status: 200, body: { photoKeys } })

  const message = expect.stringContaining(`${rental.car.plate} has been in an accident`)
  expect(await openAlerts(world)).toMatchObject([{ message, bookingId: rental.booking.id }])
  expect(await pushesTo(world, STAFF_PHONE)).toMatchObject([{ body: message }])
  const stored = [{ ...sent, photoKeys, madeAt: rental.fromStart(60).toISOString() }]
  expect((await world.get(`${rental.path}/help-reports`, rental.renter)).body.items).toMatchObject(stored)
  expect((await world.get(`/media/${photoKeys[0]}`, manager)).status).toBe(200)
  expect((await world.get(`/admin${rental.path}`, manager)).body.helpReports).toMatchObject(stored)
})

test('something left in the car alerts staff, who can open it, while the renter cannot', async () => {
  const rental = await driving()
  await rental.finish()

  expect((await report(rental, { kind: 'left_item', note: ' ' })).body.fields).toHaveProperty('note')
  expect((await report(rental, { kind: 'left_item', note: 'A passport, in the glovebox' })).status).toBe(201)
  expect(await alertKinds(world)).toEqual(['help_left_item'])
  expect(await rental.send('unlock')).toMatchObject(refusedAs('wrong_state'))

  const manager = await addUser(world, { role: 'fleet' })
  await world.post(`/admin${rental.path}/command`, manager, { action: 'unlock', reason: 'Passport' })
  await eventually(async () => expect((await rental.simulated()).locked).toBe(false))
})

test("a report needs the caller's own rental, under way or over, and their own photos", async () => {
  const rental = await addRental(world)
  const stranger = await addUser(world)
  expect(await report(rental, { kind: 'breakdown' })).toMatchObject(refusedAs('wrong_state'))

  await rental.begin()
  expect((await report({ ...rental, renter: stranger }, { kind: 'breakdown' })).status).toBe(404)
  expect((await world.get(`${rental.path}/help-reports`, stranger)).status).toBe(404)
  expect((await report(rental, { kind: 'breakdown', photoKeys: await rental.photos(stranger) })).status).toBe(400)
  expect(await openAlerts(world)).toEqual([])
})

test('a booking takes ten reports, and a report eight photos', async () => {
  const rental = await driving()
  const { id } = (await report(rental, { kind: 'breakdown', photoKeys: await rental.photos() })).body
  const photoKeys = await rental.photos()
  const addPhotos = (count) =>
    world.post(`${rental.path}/help-reports/${id}/photos`, rental.renter, { photoKeys: photoKeys.slice(0, count) })

  expect([(await addPhotos(4)).status, (await addPhotos(3)).status]).toEqual([400, 200])
  const answers = await Promise.all(Array.from({ length: 10 }, () => report(rental, { kind: 'breakdown' })))
  expect(answers.map(({ status }) => status).sort()).toEqual([...Array(9).fill(201), 429])
})

test('a report is in the export, and goes with the account, photos and all', async () => {
  const rental = await driving()
  const photoKey = await upload(world, rental.renter)
  await report(rental, { kind: 'breakdown', note: 'Outside my house', photoKeys: [photoKey] })
  await rental.finish()
  const photoFiles = () => [...world.storedPhotos.keys()].filter((name) => name.includes(photoKey))
  expect(photoFiles()).not.toEqual([])
  expect((await world.get('/me/export', rental.renter)).text).toContain('Outside my house')

  expect((await world.delete('/me', rental.renter)).status).toBe(204)
  expect(await world.db.select().from(helpReports)).toEqual([])
  expect(photoFiles()).toEqual([])
})
