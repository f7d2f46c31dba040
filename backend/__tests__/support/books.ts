import { addUser, book } from './fixtures'
import { driveOff, handBack, keyed, useShop } from './money'

/** The shop, with a fleet manager and quick ways to a closed booking. */
export const useBooks = (world) => {
  const shop = Object.assign(useShop(world), {
    /** Unlocked at its start and returned at its end, where the clock is left. */
    async rent({ renter = shop.renter, card, km = 100, ...changes } = {}) {
      const booking = await book(world, renter, shop.order(changes), { card })
      world.clock.set(new Date(booking.startAt), false)
      await driveOff(world, booking)
      world.clock.set(new Date(booking.endAt), false)
      await handBack(world, booking, { at: booking.endAt, km })
      return booking
    },
    refund: ({ id }, amount, headers = keyed()) =>
      world.post(`/admin/bookings/${id}/refund`, shop.manager, { amount, reason: 'Goodwill' }, headers),
    claim: async ({ id }, kind, amount) =>
      (
        await world.post(
          `/admin/bookings/${id}/claims`,
          shop.manager,
          { kind, amount, reason: 'Seen at the yard' },
          keyed(),
        )
      ).body,
    invoicesOf: async ({ id }, who = shop.manager) => (await world.get(`/bookings/${id}/invoices`, who)).body.items,
  })
  beforeEach(async () => {
    shop.manager = await addUser(world, { role: 'fleet', firstName: 'Fleet', lastName: 'Manager' })
  })
  return shop
}
