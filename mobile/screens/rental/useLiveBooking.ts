import { useIsFocused } from '@react-navigation/native'
import { SECOND_MS } from '@rental/rules'
import { useBooking } from '@/queries/bookings'

/** Often while the renter waits at the door, and seldom otherwise, to spare their data and battery. */
const POLL_MS = { fast: 2 * SECOND_MS, normal: 10 * SECOND_MS, off: false } as const

/** A booking that follows the car and the server's jobs while its screen is in front. */
export const useLiveBooking = (id: string, polling: keyof typeof POLL_MS = 'normal') =>
  useBooking(id, { refetchInterval: useIsFocused() && POLL_MS[polling] })
