import type { api } from '@rental/contract'
import {
  addMs,
  DAY_MS,
  formatInstant,
  guyanaDate,
  guyanaInstant,
  isBefore,
  isOverdue,
  MAX_BLOCK_DAYS,
  msBetween,
  type Period,
} from '@rental/rules'
import { t } from '../lang/i18n'
import { deleteBlock, findSlotInTheWay, insertBlock } from '../queries/blocks'
import { getCalendar } from '../queries/calendar'
import { carForUpdate } from '../queries/cars'
import { conflict, invalid, notFound } from '../utils/refusal'
import type { Controller } from './controller'

export const show: Controller<typeof api.calendar> = async (deps, _caller, { query }) => {
  const now = deps.clock.now()
  const { from = guyanaDate(now), days } = query
  const start = guyanaInstant(from)
  const calendar = await getCalendar(deps, start, addMs(start, days * DAY_MS), now)
  const bookings = calendar.bookings.map(({ actualEndAt, ...booking }) => {
    const overdue = isOverdue({ ...booking, actualEndAt }, now)
    return { ...booking, overdue, endAt: overdue ? now : (actualEndAt ?? booking.endAt) }
  })
  return { ...calendar, from, bookings }
}

const blockProblem = ({ startAt, endAt }: Period, now: Date) => {
  if (!isBefore(startAt, endAt)) {
    return t('common.period.end_before_start')
  }
  if (!isBefore(now, endAt)) {
    return t('fleet.blocks.endPassed')
  }
  return msBetween(startAt, endAt) > MAX_BLOCK_DAYS * DAY_MS
    ? t('fleet.blocks.tooLong', { days: MAX_BLOCK_DAYS })
    : null
}

const describeSlot = (slot: Awaited<ReturnType<typeof findSlotInTheWay>>) => {
  if (!slot || !(slot.bookingId ?? slot.blockReason)) {
    return t('fleet.blocks.overReservation')
  }
  const times = { start: formatInstant(slot.startAt), end: formatInstant(slot.endAt) }
  return t(slot.bookingId ? 'fleet.blocks.overBooking' : 'fleet.blocks.overBlock', times)
}

export const addBlock: Controller<typeof api.addBlock> = (deps, _caller, { params, body }) =>
  deps.transaction(async (tx) => {
    if ((await carForUpdate(tx, params.id)).archived) {
      throw notFound()
    }
    const problem = blockProblem(body, tx.clock.now())
    if (problem) {
      throw invalid({ endAt: problem })
    }
    const wanted = { ...body, carId: params.id }
    const block = await insertBlock(tx, wanted)
    if (!block) {
      const slot = await findSlotInTheWay(tx, wanted)
      throw conflict('car_unavailable', { message: describeSlot(slot), details: { bookingId: slot?.bookingId } })
    }
    return block
  })

export const removeBlock: Controller<typeof api.removeBlock> = (deps, _caller, { params }) =>
  deps.transaction((tx) => deleteBlock(tx, params.id, params.blockId))
