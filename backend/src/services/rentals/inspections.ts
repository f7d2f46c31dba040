import { allDamage } from '@rental/contract'
import type { InspectionPhase } from '@rental/rules'
import type { InspectionRow } from '../../models/inspections'
import type { BookingRef } from '../../queries/bookings'
import { getCondition, listValidInspections, MOST_EARLIER_MARKS, type Condition } from '../../queries/inspections'
import { conflict } from '../../utils/refusal'
import type { Context } from '../dependencies'

/** For work that waited on the phone, or a screen that was open, while the booking moved to another car. */
export const refuseOtherCar = (booking: BookingRef, carId: string | undefined) => {
  if (carId !== undefined && carId !== booking.carId) {
    throw conflict('car_changed')
  }
}

const latestOfEachPhase = <Row extends { phase: InspectionPhase }>(newestFirst: Row[]) => ({
  checkIn: newestFirst.find(({ phase }) => phase === 'check_in') ?? null,
  checkOut: newestFirst.find(({ phase }) => phase === 'check_out') ?? null,
})

export const getInspections = async (context: Context, booking: BookingRef) =>
  latestOfEachPhase(await listValidInspections(context, booking))

type Marked = Pick<InspectionRow, 'damages' | 'corrections'>

/** A close-up is for its own renter and staff, so it is left out. */
const distinctMarks = (newestFirst: Marked[]) => {
  const marks = newestFirst.toReversed().flatMap(allDamage)
  const distinct = new Map(marks.map(({ x, y, note }) => [`${x} ${y} ${note}`, { x, y, note }]))
  return [...distinct.values()].slice(-MOST_EARLIER_MARKS)
}

export const toInspection = (inspection: InspectionRow) => {
  const { id, bookingId, phase, photoKeys, fuelPercent, odometer, damages, damageAsked, createdAt, corrections } =
    inspection
  return { id, bookingId, phase, photoKeys, fuelPercent, odometer, damages, damageAsked, createdAt, corrections }
}

export const toConditionReport = ({ own, earlier }: Condition) => ({
  earlierDamages: distinctMarks(earlier),
  ...latestOfEachPhase(own),
})

export const getConditionReport = async (context: Context, bookingId: string) =>
  toConditionReport(await getCondition(context, bookingId))
