import { useIsFocused } from '@react-navigation/native'
import { SECOND_MS } from '@rental/rules'
import { useBooking } from '@/queries/bookings'

/** Fast only while the renter waits for the car's answer, to spare their data and battery. */
const POLL_MS = { fast: 2 * SECOND_MS, normal: 10 * SECOND_MS, off: false } as const

/** Polls a booking while its screen is in front, to pick up changes from the car and the server's jobs. */
export const useLiveBooking = (id: string, polling: keyof typeof POLL_MS = 'normal') =>
  useBooking(id, { refetchInterval: useIsFocused() && POLL_MS[polling] })
