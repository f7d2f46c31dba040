import type { Booking } from '@rental/contract'
import { NO_ODOMETERS } from '@rental/rules'

type OldBooking = Pick<Booking, 'quotedTotal' | 'finalTotal' | 'balanceDue' | 'kmStart' | 'kmEnd'>

const isOldBooking = (value: unknown): value is OldBooking =>
  value instanceof Object && 'kmAllowed' in value && 'carBack' in value && !('odometers' in value)

/** Stands in until the booking is read again, as an updated app may start with no signal. */
const withNewFields = (booking: OldBooking) => {
  const { quotedTotal, finalTotal, balanceDue, kmStart, kmEnd } = booking
  const kept = (finalTotal ?? quotedTotal) - balanceDue
  const newFields: Partial<Booking> = {
    paidTotal: Math.max(quotedTotal, kept),
    refundedTotal: Math.max(0, quotedTotal - kept),
    odometers: { ...NO_ODOMETERS, typedStart: kmStart, typedEnd: kmEnd },
    carProblem: null,
    returnsUndone: 0,
    timesLate: 0,
  }
  return { ...newFields, ...booking }
}

/** For `JSON.parse`: gives each booking that an earlier release saved the fields that it lacks. */
export const reviveBooking = (_key: string, value: unknown) => (isOldBooking(value) ? withNewFields(value) : value)
