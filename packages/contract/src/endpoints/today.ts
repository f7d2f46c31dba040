import * as z from 'zod'
import { endpoint } from '../endpoint'
import { id, instant } from '../fields'

const dueBooking = z.object({
  id,
  dueAt: instant,
  plate: z.string(),
  station: z.string(),
  /** Null for an agent. */
  renterName: z.string().nullable(),
})

/** The soonest 100, and how many there are. */
const dueBookings = z.object({ count: z.int(), items: z.array(dueBooking) })

const today = z.object({
  reviews: z.object({ count: z.int(), nextReviewBy: instant.nullable() }),
  pickUps: dueBookings,
  returns: dueBookings,
  cars: z.object({ out: z.int(), free: z.int(), offRoad: z.int() }),
})

export type DueBooking = z.input<typeof dueBooking>
export type Today = z.input<typeof today>

export const todayApi = {
  today: endpoint({
    method: 'get',
    path: '/staff/today',
    access: 'staff',
    summary: 'Reviews that wait, pick-ups and returns that are late or due within 24 hours, and a count of the cars',
    reply: today,
  }),
}
