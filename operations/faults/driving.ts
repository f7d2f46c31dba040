import { api } from '@rental/contract'
import {
  addMs,
  checkInOpensAt,
  INSPECTION_SHOTS,
  MINUTE_MS,
  SECOND_MS,
  type InspectionPhase,
  type LockAction,
} from '@rental/rules'
import { setTimeout as sleep } from 'node:timers/promises'
import { approveDeposit, cancel, extend, nullIfRefused, refreshBooking } from './booking'
import { NoAnswer, nullIfNoAnswer, retryUntilAnswered } from './network'
import type { PaymentCase } from './paying'
import { takePhotos, type BookingRecord, type Renter } from './simulation'

// The app's own values for a command.
const DELIVERY_MS = 10 * SECOND_MS
const POLL_MS = 5 * SECOND_MS

const FIRST_POLL_MS = SECOND_MS
const TAP_AGAIN_MS = 500

const trackerOf = ({ simulation }: Renter, { carId }: BookingRecord) => {
  const car = simulation.cars.get(carId)
  if (!car) {
    throw new Error(`No car has the id ${carId}`)
  }
  return car.tracker
}

const besideCar = ({
  lastSeen: {
    id,
    station: { lat, lng },
  },
}: BookingRecord) => ({ params: { id }, body: { position: { lat, lng, accuracyM: 10 } } })

/** Traccar forwards a position again until the server accepts it. */
const carReports = (renter: Renter, record: BookingRecord) =>
  retryUntilAnswered(async () => {
    const status = await renter.simulation.fakes.traccar.report(trackerOf(renter, record))
    if (status !== 204) {
      throw new NoAnswer()
    }
  })

/** Sends one command and polls it. Returns its last state, or undefined if it was refused or got no answer. */
const tap = async (renter: Renter, record: BookingRecord, action: LockAction) => {
  const {
    call,
    simulation: { clock },
  } = renter
  record.unlockTaps += Number(action === 'unlock')
  // A jump between the server's checks and its call to Traccar would look like a command sent 20 minutes late.
  let command = await clock.withoutJump(() => {
    const body = {
      ...besideCar(record).body,
      bookingId: record.id,
      action,
      validUntil: addMs(clock.now(), DELIVERY_MS).toISOString(),
    }
    return call(api.sendCommand, { body }).catch(nullIfNoAnswer).catch(nullIfRefused)
  })
  const poll = (id: string, waitMs: number) =>
    retryUntilAnswered(() => call(api.command, { params: { id }, query: { waitMs } }))
  command &&= await poll(command.id, FIRST_POLL_MS)
  while (command?.state === 'sent') {
    command = await clock.inBackground(poll(command.id, POLL_MS))
  }
  if (!command) {
    await sleep(TAP_AGAIN_MS)
  }
  return command?.state
}

const inspect = async (renter: Renter, record: BookingRecord, phase: InspectionPhase) => {
  const { params, body } = besideCar(record)
  await carReports(renter, record)
  await retryUntilAnswered(() => renter.call(phase === 'check_in' ? api.startCheckIn : api.endRental, { params, body }))
  const form = {
    phase,
    photoKeys: await takePhotos(renter, INSPECTION_SHOTS.length),
    fuelPercent: 80,
    odometer: trackerOf(renter, record).odometerM / 1000,
  }
  return retryUntilAnswered(() => renter.call(api.inspect, { params, body: form }))
}

/** Does whatever the booking's screen offers next, until the rental has begun or the booking has closed. */
const pickUp = async (renter: Renter, record: BookingRecord) => {
  const { clock, findings } = renter.simulation
  const patient = renter.random.oneIn(2)
  await clock.until(checkInOpensAt(record.lastSeen.startAt))
  findings.count('renters who found the car not back', Number(!(await refreshBooking(renter, record)).carBack))
  const checkIn = () => inspect(renter, record, 'check_in').catch(nullIfRefused)
  for (let booking = record.lastSeen; booking.status === 'confirmed'; booking = await refreshBooking(renter, record)) {
    if (booking.excused && !patient && (await cancel(renter, record))) {
      findings.count('renters who gave up at the car')
    } else if (booking.depositState === 'needs_approval') {
      await approveDeposit(renter, record)
    } else if (booking.carBack && (booking.checkedInAt || (await checkIn()))) {
      await tap(renter, record, 'unlock')
    } else {
      await clock.nextJump()
    }
  }
}

const stopOnTheWay = async (renter: Renter, record: BookingRecord) => {
  await tap(renter, record, 'lock')
  for (let state; state !== 'acked';) {
    state = await tap(renter, record, 'unlock')
  }
}

const returnCar = async (renter: Renter, record: BookingRecord) => {
  await inspect(renter, record, 'check_out')
  do {
    await tap(renter, record, 'lock')
  } while ((await refreshBooking(renter, record)).status === 'active')
}

export const drive = async (renter: Renter, record: BookingRecord, extensionCase: PaymentCase | null) => {
  const {
    random,
    simulation: { clock },
  } = renter
  await pickUp(renter, record)
  if (record.lastSeen.status !== 'active') {
    return
  }
  if (extensionCase) {
    await extend(renter, record, extensionCase)
  }
  if (random.oneIn(10)) {
    await stopOnTheWay(renter, record)
  }
  const returnsLate = random.oneIn(8)
  const offsetMs = random.between(25, 45) * MINUTE_MS
  await clock.until(addMs(record.lastSeen.endAt, returnsLate ? offsetMs : -offsetMs))
  const exceedsAllowance = random.oneIn(8)
  const drivenKm = exceedsAllowance ? random.between(201, 400) : random.between(5, 150)
  trackerOf(renter, record).odometerM += 1000 * drivenKm
  await returnCar(renter, record)
}
