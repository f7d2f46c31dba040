import { jest } from '@jest/globals'
import { sql } from 'drizzle-orm'
import { slots } from '../src/models/bookings'
import { attachPhotos } from '../src/services/photos/attachments'
import { addApplicant, mailTo, signUp, submitDocuments, upload } from './support/accounts'
import { addFleet, addUser, book, PASSWORD, tryToBook } from './support/fixtures'
import { CARDS, driveOff, handBack, standing } from './support/money'
import { addRental } from './support/rentals'
import { minutesOn, useWorld } from './support/world'

const world = useWorld()

const PERSON = {
  firstName: 'Deletable',
  lastName: 'Testsubject',
  email: 'gone.soon@example.test',
  phone: '611 7788',
  birthDate: '1987-06-05',
}

let fleet, agent, renter
beforeEach(async () => {
  fleet = await addFleet(world)
  agent = await addUser(world, { role: 'agent' })
  renter = await addUser(world)
})

const remove = (who) => world.delete('/me', who)
const statusOf = async (who) => (await world.get('/me', who)).status

const rentAndReturn = async (who, { card, km = 100 } = {}) => {
  const booking = await book(world, who, fleet.order(), { card })
  await driveOff(world, booking)
  await handBack(world, booking, { at: booking.endAt, km })
  return booking
}

const everyTable = async () => {
  const { rows } = await world.db.execute(sql`select tablename from pg_tables where schemaname = 'public'`)
  const contents = await Promise.all(
    rows.map(({ tablename }) => world.db.execute(sql`select * from ${sql.identifier(tablename)}`)),
  )
  return JSON.stringify(contents.map((table) => table.rows))
}

test('deletion is refused while a booking is confirmed or active, and nothing changes', async () => {
  const booking = await book(world, renter, fleet.order())
  const before = await everyTable()
  expect([(await remove(renter)).body.code, await everyTable()]).toEqual(['open_bookings', before])
  await driveOff(world, booking)
  expect([(await remove(renter)).body.code, await statusOf(renter)]).toEqual(['open_bookings', 200])
})

test('deletion is refused while a balance is due', async () => {
  await rentAndReturn(renter, { card: CARDS.bookingOnly, km: 900 })
  expect((await remove(renter)).body.code).toBe('balance_due')
})

test('after a completed rental, deletion ends every token and leaves the receipt with no name', async () => {
  const booking = await rentAndReturn(renter)
  const otherPhone = (await world.post('/auth/signin', null, { email: renter.email, password: PASSWORD })).body
  expect([(await remove(renter)).status, await statusOf(renter), await statusOf(otherPhone)]).toEqual([204, 401, 401])
  expect(
    (await world.get(`/admin/bookings/${booking.id}/receipt`, await addUser(world, { role: 'fleet' }))).body,
  ).toMatchObject({ renterName: null, total: 33_630 })
  expect((await world.post('/auth/signin', null, { email: renter.email, password: PASSWORD })).status).toBe(401)
})

test('after deletion no table, photo or log holds the person, and the email can sign up again', async () => {
  const person = await addApplicant(world, PERSON, { licenseNumber: 'LIC-FIRST' })
  await world.post('/me/push-tokens', person, { token: 'ExponentPushToken[theirs]' })
  await world.post(`/reviews/${person.id}/reject`, agent, { reason: 'Testsubject is cut off.' })
  await submitDocuments(world, person, { licenseNumber: 'LIC-SECOND' })
  await world.post(`/reviews/${person.id}/approve`, agent)
  await world.jobs.runDue()

  world.inboxes.mail.faults.unknownAddresses.add(PERSON.email)
  await rentAndReturn(person, { card: { ...CARDS.bookingOnly, name: 'Deletable Testsubject' } })
  await world.post('/auth/reset-code', null, PERSON)
  await Promise.all(
    Array.from({ length: 10 }, () => world.post('/auth/signin', null, { ...PERSON, password: 'wrong' })),
  )
  await world.jobs.runDue()
  await upload(world, person)
  const inspectionPhoto = await upload(world, person)
  await world.deps.transaction((tx) =>
    attachPhotos(tx, person.id, 'inspection', [{ field: 'photo', imageKey: inspectionPhoto }]),
  )

  const details = [
    'Deletable',
    'Testsubject',
    'gone.soon',
    '6117788',
    '1987-06-05',
    'LIC-FIRST',
    'LIC-SECOND',
    '[theirs]',
    person.id,
  ]
  const foundIn = (text) => details.filter((detail) => text.includes(detail))
  expect(foundIn(await everyTable())).toEqual(details)

  expect((await remove(person)).status).toBe(204)
  expect(foundIn((await everyTable()) + JSON.stringify(world.logged))).toEqual([])
  expect([...world.storedPhotos.keys()]).toEqual([`${inspectionPhoto}.full`, `${inspectionPhoto}.thumb`])
  expect((await world.get(`/media/${inspectionPhoto}`, agent)).status).toBe(200)

  const newcomer = await signUp(world, PERSON)
  expect((await world.post('/auth/signin', null, { ...PERSON, password: PASSWORD })).status).toBe(200)
  expect([
    (await world.get('/bookings', newcomer)).body.items,
    (await world.get(`/media/${inspectionPhoto}`, newcomer)).status,
  ]).toEqual([[], 404])
})

test('deletion drops queued mail and leaves the review queue', async () => {
  const applicant = await addApplicant(world)
  await world.post('/auth/reset-code', null, applicant)
  await remove(applicant)
  expect([await mailTo(world, applicant), (await world.get('/reviews', agent)).body.items]).toEqual([[], []])
})

test('documents that the store cannot remove at once are removed later', async () => {
  const applicant = await addApplicant(world)
  const removal = jest.spyOn(world.deps.photos, 'remove').mockRejectedValue(new Error('The store is down'))
  expect([(await remove(applicant)).status, world.takeErrors().length, world.storedPhotos.size]).toEqual([204, 3, 6])
  removal.mockRestore()
  await world.setClock(minutesOn(2))
  expect(world.storedPhotos.size).toBe(0)
})

test('an agent’s decisions outlast their account, without the name', async () => {
  const [applicant, leaver] = [await addApplicant(world), await addUser(world, { role: 'agent' })]
  await world.post(`/reviews/${applicant.id}/approve`, leaver)
  await remove(leaver)
  expect((await world.get(`/reviews/${applicant.id}`, agent)).body.decisions).toMatchObject([
    { approved: true, decidedBy: null },
  ])
})

describe('with a booking on its way', () => {
  test('deletion is refused while the card is being charged, and the booking stands', async () => {
    const { send } = world.deps.processor
    let refusal
    jest
      .spyOn(world.deps.processor, 'send')
      .mockImplementationOnce(send)
      .mockImplementationOnce(async (...given) => {
        refusal = await remove(renter)
        return send(...given)
      })
    await book(world, renter, fleet.order())
    expect([refusal.body.code, await statusOf(renter)]).toEqual(['in_progress', 200])
  })

  test('deletion frees an abandoned 3-D Secure reservation, and finishing it takes no money', async () => {
    const { challengeUrl } = (await tryToBook(world, renter, fleet.order(), { card: CARDS.challenges })).body
    expect((await remove(renter)).status).toBe(204)
    await world.post(new URL(challengeUrl).pathname, null, { pass: true })
    await world.jobs.runDue()
    expect([await world.db.$count(slots), standing(world)]).toEqual([0, { paid: 0, held: 0 }])
  })

  test('sent at the same moment, exactly one of the two succeeds', async () => {
    let booked = 0
    for (let round = 0; round < 12; round += 1) {
      const racer = await addUser(world)
      const order = fleet.order({ startAt: minutesOn(120 + round * 60), endAt: minutesOn(180 + round * 60) })
      const [booking, deletion] = await Promise.all([
        tryToBook(world, racer, order),
        new Promise((resolve) => setTimeout(resolve, round * 2)).then(() => remove(racer)),
      ])
      expect([
        [201, 409],
        [401, 204],
        [404, 204],
      ]).toContainEqual([booking.status, deletion.status])
      booked += Number(booking.status === 201)
    }
    expect([await world.db.$count(slots), standing(world).paid]).toEqual([booked, booked * 6840])
  })
})

describe('what others typed about the person', () => {
  let manager
  beforeEach(async () => {
    manager = await addUser(world, { role: 'fleet' })
  })

  const fileOf = async ({ id }) => (await world.get(`/admin/bookings/${id}`, manager)).body
  const cancel = ({ id }, reason) => world.post(`/admin/bookings/${id}/cancel`, manager, { reason })

  test('loses every name that they went by, with their email and phone, and keeps the rest', async () => {
    const rental = await addRental(world, { fleet })
    const person = rental.renter
    await world.patch('/me', person, { firstName: 'José', lastName: 'D’Aguiar', phone: '611 7788' })
    await rental.begin({ damages: [{ x: 0.5, y: 0.5, note: 'Dent, seen by Jose' }] })
    await rental.correct({ damages: [{ x: 0.2, y: 0.5, note: 'Crack. José D’Aguiar' }] })
    await cancel(rental.booking, `JOSE d'aguiar rang from +592 611-7788 (${person.email}): flat tyre`)
    await world.patch('/me', person, { lastName: 'Married' })

    expect((await remove(person)).status).toBe(204)

    const { actions, condition } = await fileOf(rental.booking)
    expect(actions[0].reason).toBe('[removed] rang from [removed] ([removed]): flat tyre')
    expect(condition.checkIn).toMatchObject({
      damages: [{ note: 'Dent, seen by [removed]' }],
      corrections: [{ damages: [{ note: 'Crack. [removed]' }] }],
    })
  })

  test("loses their whole name on another's booking, where a first name alone may be someone else's", async () => {
    const person = await addUser(world, { firstName: 'Deletable', lastName: 'Testsubject' })
    const booking = await book(world, renter, fleet.order())
    await cancel(booking, 'deletable testsubject kept the car. Deletable Other will fetch it.')
    await remove(person)
    expect((await fileOf(booking)).actions[0].reason).toBe('[removed] kept the car. Deletable Other will fetch it.')
  })
})

describe('a suspended renter', () => {
  const flagsOf = async (licenseNumber) => {
    const applicant = await addApplicant(world, {}, { licenseNumber })
    return (await world.get(`/reviews/${applicant.id}`, agent)).body.flags
  }

  let person
  beforeEach(async () => {
    person = await addApplicant(world, PERSON, { licenseNumber: 'LIC-4471/09' })
  })

  const suspend = async () =>
    world.post(`/admin/users/${person.id}/suspend`, await addUser(world, { role: 'fleet' }), {
      reason: 'Testsubject lied',
    })

  test('leaves only a digest of the licence number, which flags a new sign-up however it is typed', async () => {
    await suspend()
    expect((await remove(person)).status).toBe(204)
    expect(await everyTable()).not.toMatch(/4471.?09|Testsubject|gone\.soon/i)
    expect([await flagsOf('lic 4471 09'), await flagsOf('LIC-4471/10')]).toEqual([['license_suspended'], []])
  })

  test('flags it too while their account still stands', async () => {
    await suspend()
    expect(await flagsOf('LIC447109')).toEqual(['license_suspended', 'license_on_other_account'])
  })

  test('is the only kind that leaves one', async () => {
    await remove(person)
    expect(await flagsOf('LIC-4471/09')).toEqual([])
  })
})

describe('the last fleet manager', () => {
  test('cannot leave, even beside a suspended one', async () => {
    await addUser(world, { role: 'fleet', status: 'suspended' })
    const last = await addUser(world, { role: 'fleet' })
    expect([(await remove(last)).body.code, await statusOf(last)]).toEqual(['last_fleet_manager', 200])
  })

  test('is whichever comes second of two who leave at once', async () => {
    const both = [await addUser(world, { role: 'fleet' }), await addUser(world, { role: 'fleet' })]
    const answers = await Promise.all(both.map(remove))
    expect(answers.map(({ status }) => status).sort()).toEqual([204, 409])
  })
})
