import type { Booking } from '@rental/contract'
import { nextStep } from '@rental/rules'
import { useNow } from '@/hooks/useNow'
import { useUnsent } from '@/hooks/useUnsent'

/** The booking as the renter has left it, counting what still waits on this phone. */
export const useWithUnsent = (booking: Booking) => {
  const { checkInStart, endRental, resumeRental, checkOut } = useUnsent(booking)
  const endUnsent = endRental?.refusal === null
  const recordedEnd = resumeRental?.refusal === null ? null : booking.actualEndAt
  return {
    ...booking,
    actualEndAt: endUnsent ? endRental.at : recordedEnd,
    endUnsent,
    startUnsent: checkInStart?.refusal === null,
    checkOutConfirmed: booking.checkedOutAt !== null || checkOut?.refusal === null,
  }
}

/** What comes next, renewed as time passes. */
export const useNextStep = (booking: Booking, intervalMs?: number) => {
  const now = useNow(intervalMs)
  return { ...nextStep(useWithUnsent(booking), now), now }
}

export type LiveStep = ReturnType<typeof useNextStep>
