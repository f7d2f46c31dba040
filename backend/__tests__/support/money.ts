import { sum } from '@rental/rules'
import { eq, isNull } from 'drizzle-orm'
import { alerts } from '../../src/models/alerts'
import { bookings } from '../../src/models/bookings'
import { ledger, ledgerOutcomes } from '../../src/models/ledger'
import { bookingForUpdate, updateBooking } from '../../src/queries/bookings'
import { closeBooking } from '../../src/services/bookings/closing'
import { settleBooking } from '../../src/services/payments/movements'
import { newId } from '../../src/utils/ids'
import { addFleet, addUser, CARD } from './fixtures'

export const cardOf = (number) => ({ ...CARD, number })

export const CARDS = {
  declines: cardOf('4000 0000 0000 0002'),
  challenges: cardOf('4000 0000 0000 3220'),
  holdsOnly: cardOf('4000 0000 0000 0341'),
  bookingOnly: cardOf('4000 0000 0000 9995'),
}

export const keyed = (key = newId()) => ({ 'Idempotency-Key': key })

/** What the processor really did, as `'hold 50000'` and so on. */
export const moved = async (world) =>
  (await world.get('/demo/payments')).body.items.map(({ kind, amount }) => `${kind} ${amount}`)

/** What the renter is out of pocket, and what is still held, by the processor's own records. */
export const standing = (world, processor = world.sandbox) => {
  const total = (kind) =>
    sum(
      processor
        .statement()
        .filter((item) => item.kind === kind)
        .map((item) => item.amount),
    )
  return { paid: total('charge') - total('refund'), held: total('hold') - total('release') }
}

/** The ledger's settled rows, each with its 3-D Secure verdict, as `'charge made passed'` and so on. */
export const verdicts = async (world) =>
  (
    await world.db
      .select()
      .from(ledger)
      .innerJoin(ledgerOutcomes, eq(ledgerOutcomes.movementId, ledger.id))
      .orderBy(ledger.seq)
  ).map(
    ({ ledger: { kind }, ledger_outcomes: { succeeded, verdict } }) =>
      `${kind} ${succeeded ? 'made' : 'refused'} ${verdict}`,
  )

export const bookingRow = async (world, { id }) =>
  (await world.db.select().from(bookings).where(eq(bookings.id, id)))[0]

/** Skips the steps at the car, which have tests of their own. */
export const driveOff = (world, { id }) =>
  world.db
    .update(bookings)
    .set({ status: 'active', kmStart: 1000, unlockedAt: world.clock.now() })
    .where(eq(bookings.id, id))

export const handBack = async (world, { id }, { at, km }) => {
  await world.deps.transaction(async (tx) => {
    const returned = await updateBooking(tx, await bookingForUpdate(tx, id), {
      actualEndAt: new Date(at),
      kmEnd: 1000 + km,
    })
    await closeBooking(tx, returned, { status: 'completed' })
  })
  await settleBooking(world.deps, id)
}

/** Gives each test the worked catalogue and a renter. `confirm` books its 48 hours. */
export const useShop = (world) => {
  const shop = {
    confirm: (changes = {}, headers = keyed(), who = shop.renter) =>
      world.post('/bookings', who, { ...shop.order(), expectedTotal: 33_630, card: CARD, ...changes }, headers),
  }
  beforeEach(async () => {
    Object.assign(shop, await addFleet(world), { renter: await addUser(world) })
  })
  return shop
}

/** Moves business and steady time on, and runs the jobs. */
export const letPass = (world, seconds) => world.setClock(new Date(world.clock.now().getTime() + seconds * 1000))

export const openAlerts = async (world) =>
  (await world.db.select().from(alerts).where(isNull(alerts.dismissedAt))).map((alert) => alert.kind)
