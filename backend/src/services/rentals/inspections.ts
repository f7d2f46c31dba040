import type { Damage } from '@rental/contract'
import type { InspectionPhase } from '@rental/rules'
import type { InspectionRow } from '../../models/inspections'
import type { BookingRef } from '../../queries/bookings'
import { getCondition, listValidInspections, MOST_EARLIER_MARKS, type Condition } from '../../queries/inspections'
import type { Context } from '../dependencies'

const latestOfEachPhase = <Row extends { phase: InspectionPhase }>(newestFirst: Row[]) => ({
  checkIn: newestFirst.find(({ phase }) => phase === 'check_in') ?? null,
  checkOut: newestFirst.find(({ phase }) => phase === 'check_out') ?? null,
})

export const getInspections = async (context: Context, booking: BookingRef) =>
  latestOfEachPhase(await listValidInspections(context, booking))

type Marked = Pick<InspectionRow, 'damages' | 'corrections'>

export const allDamage = ({ damages, corrections }: Marked): Damage[] => [
  ...damages,
  ...corrections.flatMap((correction) => correction.damages),
]

const distinctMarks = (newestFirst: Marked[]) => {
  const marks = newestFirst.toReversed().flatMap(allDamage)
  const distinct = new Map(marks.map((mark) => [`${mark.x} ${mark.y} ${mark.note}`, mark]))
  return [...distinct.values()].slice(-MOST_EARLIER_MARKS)
}

export const toInspection = (inspection: InspectionRow) => {
  const { id, bookingId, phase, photoKeys, fuelPercent, odometer, damages, createdAt, corrections } = inspection
  return { id, bookingId, phase, photoKeys, fuelPercent, odometer, damages, createdAt, corrections }
}

export const toConditionReport = ({ own, earlier }: Condition) => ({
  earlierDamages: distinctMarks(earlier),
  ...latestOfEachPhase(own),
})

export const getConditionReport = async (context: Context, bookingId: string) =>
  toConditionReport(await getCondition(context, bookingId))
