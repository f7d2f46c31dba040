import { api } from '@rental/contract'
import {
  addMs,
  checkInOpensAt,
  hasTheCar,
  INSPECTION_SHOTS,
  mayReplace,
  MINUTE_MS,
  SECOND_MS,
  type InspectionPhase,
  type LockAction,
} from '@rental/rules'
import { setTimeout as sleep } from 'node:timers/promises'
import { approveDeposit, cancel, extend, nullIfRefused, refreshBooking } from './booking'
import { farFrom, NO_FIX, report, whileAway } from './cars'
import { takeAnotherCar } from './changing'
import { nullIfNoAnswer, retryUntilAnswered, writeOnce } from './network'
import type { PaymentCase } from './paying'
import { carOf, takePhotos, type BookingRecord, type Renter } from './simulation'

// The app's own values for a command.
const DELIVERY_MS = 10 * SECOND_MS
const POLL_MS = 5 * SECOND_MS

const FIRST_POLL_MS = SECOND_MS
const TAP_AGAIN_MS = 500

const besideCar = ({ simulation }: Renter, { id, lastSeen }: BookingRecord) => {
  const { lat, lng } = carOf(simulation, lastSeen).bay
  return { params: { id }, body: { position: { lat, lng, accuracyM: 10 } } }
}

/** Sends one command and polls it. Returns its last state, or undefined if it was refused or got no answer. */
export const tap = async (renter: Renter, record: BookingRecord, action: LockAction) => {
  const {
    call,
    simulation: { clock },
  } = renter
  const sale = record.sold.findLast(({ kind }) => kind !== 'extension')
  if (sale && action === 'unlock') {
    sale.unlockTaps += 1
  }
  const poll = (id: string, waitMs: number) =>
    retryUntilAnswered(() => call(api.command, { params: { id }, query: { waitMs } }))
  // A jump between the server's checks and its call to Traccar would look like a command sent 20 minutes late.
  let command = await clock.withoutJump(async () => {
    const body = {
      ...besideCar(renter, record).body,
      bookingId: record.id,
      action,
      validUntil: addMs(clock.now(), DELIVERY_MS).toISOString(),
    }
    const sent = await call(api.sendCommand, { body }).catch(nullIfNoAnswer).catch(nullIfRefused)
    // A first unlock goes out only once the starter has answered.
    return sent && poll(sent.id, FIRST_POLL_MS)
  })
  while (command?.state === 'sent') {
    command = await clock.inBackground(poll(command.id, POLL_MS))
  }
  if (!command) {
    await sleep(TAP_AGAIN_MS)
  }
  return command?.state
}

const dashboardKm = ({ simulation }: Renter, { lastSeen }: BookingRecord) =>
  carOf(simulation, lastSeen).tracker.odometerM / 1000

const inspect = async (renter: Renter, { id }: BookingRecord, phase: InspectionPhase, odometer: number) => {
  const body = {
    phase,
    photoKeys: await takePhotos(renter, INSPECTION_SHOTS.length),
    fuelPercent: phase === 'check_in' ? 80 : 60,
    odometer,
    odometerConfirmed: true,
  }
  return retryUntilAnswered(() => renter.call(api.inspect, { params: { id }, body }))
}

const checkIn = async (renter: Renter, record: BookingRecord) => {
  const { simulation, random, call } = renter
  const car = carOf(simulation, record.lastSeen)
  await report(simulation, car)
  if (random.oneIn(10)) {
    await report(simulation, car, NO_FIX)
  }
  await retryUntilAnswered(() => call(api.startCheckIn, besideCar(renter, record)))
  return inspect(renter, record, 'check_in', dashboardKm(renter, record))
}

/** Checks in if need be, and taps Unlock once. False if the check-in was refused. */
export const tryTheCar = async (renter: Renter, record: BookingRecord) => {
  if (!record.lastSeen.checkedInAt && !(await checkIn(renter, record).catch(nullIfRefused))) {
    return false
  }
  if ((await tap(renter, record, 'unlock')) === 'failed') {
    record.sawUnlockFail = true
  }
  return true
}

/** Does whatever the booking's screen offers next, until the rental has begun or the booking has closed. */
const pickUp = async (renter: Renter, record: BookingRecord) => {
  const { clock, findings } = renter.simulation
  const ifLetDown = renter.random.pick(['waits', 'cancels', 'takesAnother'])
  await clock.until(checkInOpensAt(record.lastSeen.startAt))
  findings.count('renters who found the car not back', Number(!(await refreshBooking(renter, record)).carBack))
  for (let booking = record.lastSeen; booking.status === 'confirmed'; booking = await refreshBooking(renter, record)) {
    if (ifLetDown === 'takesAnother' && mayReplace(booking, clock.now()) && (await takeAnotherCar(renter, record))) {
      continue
    }
    if (ifLetDown === 'cancels' && booking.excused && (await cancel(renter, record))) {
      findings.count('renters who gave up at the car')
    } else if (booking.depositState === 'needs_approval') {
      await approveDeposit(renter, record)
    } else if (!booking.carBack || booking.carProblem || !(await tryTheCar(renter, record))) {
      await clock.nextJump()
    }
  }
}

const lockAndComeBack = async (renter: Renter, record: BookingRecord) => {
  await tap(renter, record, 'lock')
  for (let state; state !== 'acked';) {
    state = await tap(renter, record, 'unlock')
  }
}

/** What goes wrong with a rental's tracker, with the weight of each case. `mistyped` has a lost odometer too. */
export const TRACKER_CASES = { sound: 14, odometerLost: 2, mistyped: 1, strayFix: 2, noFix: 1 }

export type TrackerCase = keyof typeof TRACKER_CASES

/** The renter then dawdles past the end, so that a return which was voided would cost them a late fee. */
const sendStrayFixes = async ({ simulation }: Renter, { lastSeen }: BookingRecord, trackerCase: TrackerCase) => {
  const car = carOf(simulation, lastSeen)
  for (const fix of trackerCase === 'noFix' ? [NO_FIX, NO_FIX] : [car.bay, farFrom(car)]) {
    await report(simulation, car, fix)
  }
  simulation.findings.count('stray fixes after End rental')
  await simulation.clock.until(lastSeen.endAt)
  await report(simulation, car)
}

const settleOdometer = async ({ simulation }: Renter, record: BookingRecord, kmEnd: number) => {
  const body = { kmEnd, reason: 'Read from the dashboard photo' }
  await writeOnce((key) => simulation.manager.call(api.staffComplete, { params: { id: record.id }, key, body }))
  record.settledByStaff = true
  simulation.findings.count('odometers settled by staff')
}

export const returnCar = async (renter: Renter, record: BookingRecord, km: number, trackerCase: TrackerCase) => {
  const endRental = () => retryUntilAnswered(() => renter.call(api.endRental, besideCar(renter, record)))
  const kmEnd = dashboardKm(renter, record)
  await endRental()
  record.returned = { km, at: renter.simulation.clock.now() }
  if (trackerCase === 'strayFix' || trackerCase === 'noFix') {
    await sendStrayFixes(renter, record, trackerCase)
    await endRental()
  }
  await inspect(renter, record, 'check_out', trackerCase === 'mistyped' ? 10 * kmEnd : kmEnd)
  do {
    await tap(renter, record, 'lock')
  } while (hasTheCar(await refreshBooking(renter, record)))
  if (record.lastSeen.odometerInDoubt) {
    await renter.simulation.clock.nextJump()
    await settleOdometer(renter, record, kmEnd)
  }
}

export const drive = async (
  renter: Renter,
  record: BookingRecord,
  trackerCase: TrackerCase,
  extensionCase: PaymentCase | null,
) => {
  const { random, simulation } = renter
  await pickUp(renter, record)
  if (record.lastSeen.status !== 'active') {
    return
  }
  if (extensionCase) {
    await extend(renter, record, extensionCase)
  }
  if (random.oneIn(10)) {
    await lockAndComeBack(renter, record)
  }
  const car = carOf(simulation, record.lastSeen)
  // It stays lost until the next rental is under way, which then has no figure from the car at its start.
  car.odometerLost = trackerCase === 'odometerLost' || trackerCase === 'mistyped'
  simulation.findings.count('odometers lost', Number(car.odometerLost))
  const returnsLate = random.oneIn(8)
  const offsetMs = random.between(25, 45) * MINUTE_MS
  const exceedsAllowance = random.oneIn(car.odometerLost ? 2 : 8)
  const km = exceedsAllowance ? random.between(201, 400) : random.between(5, 150)
  await whileAway(simulation, car, 'driven', async () => {
    await simulation.clock.until(addMs(record.lastSeen.endAt, returnsLate ? offsetMs : -offsetMs))
    car.tracker.odometerM += 1000 * km
  })
  await returnCar(renter, record, km, trackerCase)
}
