import { useIsFocused } from '@react-navigation/native'
import { SECOND_MS } from '@rental/rules'
import { useBooking } from '@/queries/bookings'

/** Often while the renter waits at the door, and seldom otherwise, to spare their data and battery. */
const PACE_MS = { atTheDoor: 2 * SECOND_MS, steady: 10 * SECOND_MS, still: false } as const

/** A booking that follows the car and the server's jobs while its screen is in front. */
export const useLiveBooking = (id: string, pace: keyof typeof PACE_MS = 'steady') =>
  useBooking(id, { refetchInterval: useIsFocused() && PACE_MS[pace] })
