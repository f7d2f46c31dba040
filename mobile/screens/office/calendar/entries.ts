import type { CarBlock, FleetCalendar } from '@rental/contract'
import { addMs, DAY_MS, guyanaInstant, isBefore, papersEndAt, type CalendarDate, type Period } from '@rental/rules'
import type { Tone } from '@/config/theme'
import { t } from '@/lang/i18n'
import { formatWhen } from '../shell/formatWhen'

export const ENTRY_TONES = {
  confirmed: 'info',
  active: 'live',
  overdue: 'danger',
  completed: 'success',
  block: 'warning',
  maintenance: 'neutral',
  no_papers: 'neutral',
} satisfies Record<string, Tone>

/** A time for which a car cannot be sold, and why. */
export interface Entry extends Period {
  id: string
  kind: keyof typeof ENTRY_TONES
  label: string
  bookingId?: string
  block?: CarBlock
}

export type CalendarCar = FleetCalendar['cars'][number] & { entries: Entry[] }

const NO_END = '2200-01-01T00:00:00Z'

export const daysFrom = (from: CalendarDate, count: number): Period[] =>
  Array.from({ length: count }, (_none, index) => {
    const startAt = addMs(guyanaInstant(from), index * DAY_MS)
    return { startAt, endAt: addMs(startAt, DAY_MS) }
  })

export const entriesWithin = ({ entries }: CalendarCar, period: Period) =>
  entries.filter(({ startAt, endAt }) => isBefore(startAt, period.endAt) && isBefore(period.startAt, endAt))

export const describePeriod = ({ startAt, endAt }: Period) =>
  endAt === NO_END
    ? t('office.calendar.from', { start: formatWhen(startAt) })
    : t('office.blocks.period', { start: formatWhen(startAt), end: formatWhen(endAt) })

const untilMended = (kind: 'maintenance' | 'no_papers', startAt: Date | false | null): Entry[] =>
  startAt ? [{ id: kind, kind, label: t(`office.calendar.kinds.${kind}`), startAt, endAt: NO_END }] : []

const bookingEntry = ({
  id,
  startAt,
  endAt,
  status,
  overdue,
  renterName,
}: FleetCalendar['bookings'][number]): Entry => {
  const kind = status === 'confirmed' || status === 'active' ? status : 'completed'
  const label = renterName ?? t('renter.receipt.noName')
  return { id, bookingId: id, startAt, endAt, kind: overdue ? 'overdue' : kind, label }
}

/** Each car with its entries, in the order in which they are drawn: a booking lies over anything else. */
export const withEntries = ({ cars, blocks, bookings }: FleetCalendar, now: Date): CalendarCar[] => {
  const byId = new Map(
    cars.map((car) => {
      const entries = [
        ...untilMended('maintenance', car.inMaintenance && now),
        ...untilMended('no_papers', papersEndAt(car)),
      ]
      return [car.id, { ...car, entries }]
    }),
  )
  blocks.forEach((block) =>
    byId.get(block.carId)?.entries.push({ ...block, kind: 'block', label: block.reason, block }),
  )
  bookings.forEach((booking) => byId.get(booking.carId)?.entries.push(bookingEntry(booking)))
  return [...byId.values()]
}
