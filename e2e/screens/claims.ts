import { randomUUID } from 'node:crypto'

/** A finished rental with a new mark and 25% less fuel. */
export const returnWithFindings = async ({ demo, renter }, changes) => {
  const booking = await demo.startRental(renter, changes)
  const { fuelPercent } = await demo.car(booking.carId)
  const damages = [{ x: 0.1, y: 0.5, note: 'Scrape' }]
  return demo.finishRental(renter, booking, { fuelPercent: fuelPercent - 25, damages })
}

export const CLEANING = { kind: 'cleaning', amount: 4560, reason: 'The back seat was caked with mud.' }

export const openClaim = async (demo, booking, claim = CLEANING) =>
  demo.post(`/admin/bookings/${booking.id}/claims`, await demo.signIn('fleet'), claim, {
    'Idempotency-Key': randomUUID(),
  })
