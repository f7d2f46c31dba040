import { STARTER_RELAY } from './support/fakeTraccar'
import { positionNear } from './support/fixtures'
import { addRental, openAlerts } from './support/rentals'
import { useTraccar } from './support/traccarBackend'
import { useWorld } from './support/world'

const world = useWorld()
const link = useTraccar(world)

let sent
beforeEach(async () => {
  await link.useCommands({ ...link.fake.options.commands, ...STARTER_RELAY })
  sent = []
  link.fake.onCommand = (_tracker, action) => sent.push(action)
})

/** A booked car at the start of its booking, after its tracker's first record. */
const parked = async (changes) => {
  const rental = await addRental(world)
  const tracker = await link.connect(rental, changes)
  const report = async (state, options) => {
    await link.fake.report(Object.assign(tracker, state), options)
    await link.fake.settled()
  }
  await rental.atStart()
  await report()
  return { rental, tracker, report }
}

test('it is off until its command texts are set', async () => {
  await link.useCommands(link.fake.options.commands)
  const { rental } = await parked()
  await rental.begin()
  expect(sent).toEqual(['unlock'])
})

test('it is lifted before the first unlock, left alone through the rental, and set again after it', async () => {
  const { rental, tracker, report } = await parked()
  await report()
  await rental.begin()
  await rental.operate('lock')
  await report()
  await rental.operate('unlock')
  await rental.end()
  await report()
  expect(tracker.starterBlocked).toBe(false)
  await rental.finish()
  await link.fake.settled()
  expect(sent).toEqual(['block', 'unblock', 'unlock', 'lock', 'unlock', 'lock', 'block'])
  expect(tracker.starterBlocked).toBe(true)
})

test.each([
  ['has its ignition on', { ignition: true }],
  ['does not report its ignition', { ignition: null }],
  ['is rolling', { speedKmh: 2 }],
  ['is outside its station', { lat: 6.812 }],
])('a car that %s is not blocked until that changes', async (_name, state) => {
  const { rental, report } = await parked(state)
  expect(sent).toEqual([])
  await report({ ...positionNear(rental.station, 99), ignition: false, speedKmh: 0 })
  expect(sent).toEqual(['block'])
})

test('an old record of a parked car blocks nothing', async () => {
  const { rental, report } = await parked({ ignition: true })
  await rental.atStart(5)
  await report({ ignition: false }, { at: rental.fromStart(3) })
  expect(sent).toEqual([])
})

test('a block is never queued, and is tried again only on a later record that allows it', async () => {
  const { rental, tracker, report } = await parked({ online: false })
  await rental.atStart(5)
  await link.fake.resume(tracker)
  await report({ ignition: true })
  expect(tracker.starterMoves).toEqual([])
  await report({ ignition: false })
  expect(tracker.starterBlocked).toBe(true)
})

test("a block that is still unanswered neither refuses nor holds up a renter's unlock", async () => {
  const { rental, tracker } = await parked({ replies: 0 })
  tracker.replies = 1
  await rental.begin()
  expect(tracker).toMatchObject({ locked: false, starterBlocked: false })
})

test('a block that lands on a rented car is lifted at once', async () => {
  const { rental, tracker } = await parked({ stalled: true })
  tracker.stalled = false
  await rental.begin()
  await link.fake.resume(tracker)
  expect(tracker.starterMoves.map(({ action }) => action)).toEqual(['unblock', 'block', 'unblock'])
})

test('if it cannot be lifted the car stays shut, the failure is ours, and staff are told why', async () => {
  const { rental, tracker } = await parked()
  await rental.checkIn()
  tracker.stalled = true
  for (let tries = 0; tries < 2; tries += 1) {
    const command = await rental.ask('unlock')
    await rental.wait(20)
    expect(await rental.stateOf(command)).toBe('failed')
  }
  expect(await openAlerts(world)).toMatchObject([
    { kind: 'unlock_failed', message: expect.stringContaining('starter') },
  ])

  await link.fake.resume(tracker)
  expect(tracker.locked).toBe(true)
  await rental.atStart(120)
  expect((await rental.cancel()).body).toMatchObject({ status: 'cancelled', finalTotal: 0 })
})

test('lifted too late for one unlock, it stays lifted for the retry', async () => {
  const { rental, tracker, report } = await parked()
  await rental.checkIn()
  tracker.stalled = true
  await rental.ask('unlock')
  await rental.wait(12)
  await link.fake.resume(tracker)
  await rental.wait(8)
  await report()
  await rental.operate('unlock')
  expect(sent).toEqual(['block', 'unblock', 'unlock'])
})

test("an old lift's reply does not open a car whose newest lift never left", async () => {
  const { rental, tracker } = await parked()
  await rental.checkIn()
  // The link stalled with a lift and a block in it, and then dropped.
  Object.assign(tracker, { online: false, waiting: [STARTER_RELAY.unblock.text, STARTER_RELAY.block.text] })
  await rental.ask('unlock')
  await link.fake.resume(tracker)
  expect(tracker).toMatchObject({ locked: true, starterBlocked: true })

  await rental.wait(20)
  await rental.operate('unlock')
  expect(tracker).toMatchObject({ locked: false, starterBlocked: false })
})

test('a lift that could not be sent to a rented car is sent on its next record', async () => {
  const { rental, tracker, report } = await parked({ stalled: true })
  tracker.stalled = false
  await rental.begin()
  link.fake.onCommand = () => (tracker.online = false)
  await link.fake.resume(tracker)
  expect(tracker.starterBlocked).toBe(true)

  link.fake.onCommand = null
  await report({ online: true })
  expect(tracker.starterBlocked).toBe(false)
})

test('the unlock goes on when the reply to the lifting has to be fetched', async () => {
  const { rental } = await parked()
  await rental.checkIn()
  link.fake.forwardTo = null
  const command = await rental.ask('unlock')
  for (const seconds of [3, 3]) {
    await link.fake.settled()
    await rental.wait(seconds)
  }
  expect([await rental.stateOf(command), (await rental.read()).status]).toEqual(['acked', 'active'])
})

test("a tracker that words every reply alike does not have the starter's taken for the doors'", async () => {
  const saying = (text) => ({ text, reply: /executed/ })
  await link.useCommands({
    lock: saying('lvcanclosealldoors'),
    unlock: saying('lvcanopenalldoors'),
    block: saying('lvcanblockengine'),
    unblock: saying('lvcanunblockengine'),
  })
  const { rental, tracker } = await parked()
  await rental.begin()
  expect([sent, tracker.locked]).toEqual([['block', 'unblock', 'unlock'], false])
})
