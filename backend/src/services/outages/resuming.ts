import { hasTheCar, restoreThatLost } from '@rental/rules'
import { skipInvoiceNumbersTo } from '../../queries/invoices'
import { updatePause } from '../../queries/outages'
import { listOpenBookingsWithRenters } from '../../queries/restores'
import type { Context, Transaction } from '../dependencies'
import { withdrawAlert } from '../office/alerts'
import { rentalForUpdate } from '../rentals/rental'
import { recordLostPickUp, recordLostReturn } from './lostRentals'
import { pauseAlert } from './pause'

/** What became of a booking in the time that a restore lost. */
export const FATES = ['unchanged', 'driving', 'returned'] as const

export type Fate = (typeof FATES)[number]

/** Every open booking, earliest first. One that is `inDoubt` may have been picked up or returned in the lost time. */
export const listBookingsAfterRestore = async (context: Context) => {
  const rows = (await listOpenBookingsWithRenters(context)).map((row) => {
    const { booking } = row
    const handedBack = booking.status === 'active' && !hasTheCar(booking)
    return { ...row, inDoubt: !handedBack && restoreThatLost(booking) !== undefined }
  })
  // A car that is away is most likely with the last renter who could have taken it.
  const lastOfCar = new Map(rows.filter((row) => row.inDoubt).map(({ booking }) => [booking.carId, booking.id]))
  const rented = new Set(rows.filter(({ booking }) => hasTheCar(booking)).map(({ booking }) => booking.carId))
  return rows.map((row) => {
    const { id, carId } = row.booking
    const seemsOut = row.car.awaySince !== null && lastOfCar.get(carId) === id && !rented.has(carId)
    return { ...row, likely: (seemsOut ? 'driving' : 'unchanged') as Fate }
  })
}

export type BookingAfterRestore = Awaited<ReturnType<typeof listBookingsAfterRestore>>[number]

export interface Decision {
  booking: BookingAfterRestore['booking']
  fate: Fate
}

const applyFate = async (tx: Transaction, { booking: ref, fate }: Decision) => {
  const { booking, activeBooking } = await rentalForUpdate(tx, ref)
  if (fate === 'returned' && (booking.status === 'confirmed' || hasTheCar(booking))) {
    await recordLostReturn(tx, booking)
  }
  if (fate === 'driving' && booking.status === 'confirmed') {
    // Whoever had the car before must have brought it back.
    if (activeBooking) {
      await recordLostReturn(tx, activeBooking)
    }
    await recordLostPickUp(tx, booking)
  }
}

/** False if there is no pause. The numbers are skipped in the commit that lets invoices be issued again. */
export const endPause = async (tx: Transaction, lastInvoice: number, decisions: Decision[]) => {
  const pause = await updatePause(tx, { endAt: tx.clock.now(), ongoing: false })
  if (!pause) {
    return false
  }
  for (const decision of decisions.filter(({ fate }) => fate !== 'unchanged')) {
    await applyFate(tx, decision)
  }
  await withdrawAlert(tx, pauseAlert(pause))
  await skipInvoiceNumbersTo(tx, lastInvoice)
  return true
}
