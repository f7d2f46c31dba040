import { isBefore, outsideStationM } from '@rental/rules'
import type { CarReport } from '../../gateways/cars'
import type { BookingRef } from '../../queries/bookings'
import { storeCarReports } from '../../queries/carReports'
import { getStation } from '../../queries/stations'
import type { Dependencies, Transaction } from '../dependencies'
import { rentalForUpdate } from '../rentals/rental'
import { voidReturn } from '../rentals/returns'
import { lastPosition } from './state'

/** A tracker's clock may run ahead of ours, so what it sends is never dated later than now. */
export const notAfter = <Message extends { at: Date }>(now: Date, message: Message) =>
  isBefore(now, message.at) ? { ...message, at: now } : message

const voidIfDrivenOff = async (tx: Transaction, ended: BookingRef) => {
  const { car, booking } = await rentalForUpdate(tx, ended)
  const position = lastPosition(car)
  if (!position || !car.reportedAt || !booking.actualEndAt) {
    return
  }
  // A tracker that was out of coverage sends the journey back to the station afterwards.
  const clockWasSetBack = isBefore(tx.clock.now(), booking.actualEndAt)
  if (isBefore(car.reportedAt, booking.actualEndAt) && !clockWasSetBack) {
    return
  }
  if (outsideStationM(await getStation(tx, booking.stationId), [position]) !== null) {
    await voidReturn(tx, booking)
  }
}

export const handleCarReports = async (deps: Dependencies, reports: CarReport[]) => {
  if (reports.length === 0) {
    return
  }
  const now = deps.clock.now()
  const dated = reports.map((report) => notAfter(now, report))
  for (const { carId, endedBookingId } of await storeCarReports(deps, dated, now)) {
    if (endedBookingId) {
      await deps.transaction((tx) => voidIfDrivenOff(tx, { id: endedBookingId, carId }))
    }
  }
}
