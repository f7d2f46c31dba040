import type { Booking } from '@rental/contract'
import type { Position } from '@rental/rules'
import { credentials, endSession } from '@/services/session'
import { returnsUndoneAfter, unsentFor, type QueuedWork, type Work } from '@/services/work'
import { queueSignOut, workQueue } from '@/services/workQueue'

const unsentOf = (booking: Booking) => unsentFor(workQueue.snapshot(), booking)

const atCar = ({ id, carId }: Booking) => ({ bookingId: id, carId })

const ofThisReturn = (booking: Booking) => ({
  ...atCar(booking),
  returnsUndone: returnsUndoneAfter(workQueue.snapshot(), booking),
})

/** The first tap counts while it waits, and a new one replaces one that was refused. */
const queueOnce = async (work: Work, earlier: QueuedWork | undefined, outdated?: QueuedWork) => {
  if (!earlier || earlier.refusal) {
    await workQueue.add(work, ({ id }) => id === earlier?.id || id === outdated?.id)
  }
}

export const queueCheckInStart = (booking: Booking, position: Position) =>
  queueOnce({ kind: 'checkInStart', ...atCar(booking), position }, unsentOf(booking).checkInStart)

/** A check-out left over from an End that was refused or voided is not filed for this one unless confirmed again. */
export const queueEndRental = (booking: Booking, position: Position) => {
  const { endRental, checkOut } = unsentOf(booking)
  return queueOnce({ kind: 'endRental', ...ofThisReturn(booking), position }, endRental, checkOut)
}

/** An End that never left the phone is simply dropped. One that the server has, or may have, is taken back there. */
export const takeBackEndRental = async (booking: Booking) => {
  const { endRental, resumeRental, checkOut } = unsentOf(booking)
  const mayHaveArrived = endRental?.tried && !endRental.refusal
  const dropped = [checkOut?.id, !mayHaveArrived && endRental?.id]
  await workQueue.remove(({ id }) => dropped.includes(id))
  if (mayHaveArrived || booking.actualEndAt) {
    const earlier = mayHaveArrived ? resumeRental : unsentOf(booking).resumeRental
    await queueOnce({ kind: 'resumeRental', ...ofThisReturn(booking) }, earlier)
  }
}

/** The phone forgets the account at once. Its pushes stop when the server hears of it. */
export const signOut = async () => {
  const token = credentials.get()?.token
  try {
    if (token) {
      await queueSignOut(token)
    }
  } finally {
    await endSession()
  }
}
