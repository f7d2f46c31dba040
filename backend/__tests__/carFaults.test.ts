import fc from 'fast-check'
import { STARTER_RELAY } from './support/fakeTraccar'
import { standing } from './support/money'
import { addRental } from './support/rentals'
import { useTraccar } from './support/traccarBackend'
import { NOW, useWorld } from './support/world'

const world = useWorld()
const link = useTraccar(world)

const STEPS = {
  unlock: (rental) => rental.send('unlock'),
  lock: (rental) => rental.send('lock'),
  cancel: (rental) => rental.cancel(),
  checkOut: async (rental) => (await rental.end()).status === 200 && rental.inspect('check_out'),
  report: (_rental, tracker) => link.fake.report(tracker),
  secondsPass: (rental) => rental.wait(25),
  anHourPasses: (rental) => rental.wait(3600),
  stall: (_rental, tracker) => Object.assign(tracker, { stalled: true }),
  goOffline: (_rental, tracker) => Object.assign(tracker, { online: false }),
  resume: (_rental, tracker) => link.fake.resume(tracker),
  dropWhatWaits: (_rental, tracker) => tracker.waiting.splice(0),
  reorderWhatWaits: (_rental, tracker) => tracker.waiting.reverse(),
  neverReply: (_rental, tracker) => Object.assign(tracker, { replies: 0 }),
  replyTwice: (_rental, tracker) => Object.assign(tracker, { replies: 2 }),
  loseWebhooks: () => Object.assign(link.fake, { forwardTo: null }),
}

const step = fc.constantFrom(...Object.keys(STEPS), 'unlock', 'unlock', 'unlock', 'secondsPass', 'secondsPass')

test('whatever a tracker does, by its own record the car ends locked and only a renter who got in pays for the rental', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 14 }), fc.boolean(), async (steps, starterBlock) => {
      await link.useCommands({ ...link.fake.options.commands, ...(starterBlock && STARTER_RELAY) })
      await world.setClock(NOW)
      const before = standing(world)
      const rental = await addRental(world)
      const tracker = await link.connect(rental)
      const pass = async (seconds) => {
        await rental.wait(seconds)
        await link.fake.settled()
      }
      await rental.atStart()
      await link.fake.report(tracker)
      await link.fake.settled()
      expect(tracker.starterBlocked).toBe(starterBlock)
      await rental.checkIn()
      for (const name of steps) {
        await STEPS[name](rental, tracker)
        await link.fake.settled()
      }

      link.fake.forwardTo = link.url
      await link.fake.resume(Object.assign(tracker, { replies: 1 }))
      for (const seconds of [25, 1800, 25]) {
        await pass(seconds)
      }
      if ((await rental.read()).status === 'active') {
        expect(tracker.starterBlocked).toBe(false)
        await STEPS.checkOut(rental)
        await rental.operate('lock')
      }
      await rental.atEnd(1)
      await pass(1800)

      const { status, finalTotal } = await rental.read()
      const unlocks = (await rental.commands()).filter(({ action }) => action === 'unlock')
      const openings = tracker.moves.filter(({ action }) => action === 'unlock')
      expect(tracker.locked).toBe(true)
      expect(openings.length).toBeLessThanOrEqual(unlocks.length)
      const afterAnUnlock = openings.length === 0 ? ['cancelled'] : ['cancelled', 'completed']
      expect(unlocks.length === 0 ? ['no_show'] : afterAnUnlock).toContain(status)
      expect(finalTotal).toBe({ no_show: 2280, cancelled: 0, completed: 33_630 }[status])
      expect(standing(world)).toEqual({ paid: before.paid + finalTotal, held: 0 })
    }),
    { seed: 592, numRuns: 12, endOnFailure: true },
  )
}, 180_000)
