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
import { approveDeposit, cancel, extend, look, orRefused } from './booking'
import type { Habit } from './paying'
import { insist, orUnheard, Unheard } from './phone'
import { takePhotos, type Diary, type Renter } from './town'

// As in mobile/services/carCommand.ts.
const DELIVERY_MS = 10 * SECOND_MS
const POLL_MS = 5 * SECOND_MS

const PROMPT_MS = SECOND_MS
const TAP_AGAIN_MS = 500

const trackerOf = ({ town }: Renter, { carId }: Diary) => {
  const car = town.cars.get(carId)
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
}: Diary) => ({ params: { id }, body: { position: { lat, lng, accuracyM: 10 } } })

/** Traccar forwards a position again until it is taken. */
const carReports = (renter: Renter, diary: Diary) =>
  insist(
    async () =>
      (await renter.town.outside.traccar.report(trackerOf(renter, diary))) === 204 || Promise.reject(new Unheard()),
  )

/** One tap, followed to its end. */
const tap = async (renter: Renter, diary: Diary, action: LockAction) => {
  const {
    phone,
    town: { clock },
  } = renter
  diary.unlockTaps += Number(action === 'unlock')
  // A leap between the server's checks and its call to Traccar would look like a command that it kept for 20 minutes.
  let command = await clock.hold(() => {
    const body = {
      ...besideCar(diary).body,
      bookingId: diary.id,
      action,
      validUntil: addMs(clock.now(), DELIVERY_MS).toISOString(),
    }
    return phone(api.sendCommand, { body }).catch(orUnheard).catch(orRefused)
  })
  const poll = (id: string, waitMs: number) => insist(() => phone(api.command, { params: { id }, query: { waitMs } }))
  command &&= await poll(command.id, PROMPT_MS)
  while (command?.state === 'sent') {
    command = await clock.aside(poll(command.id, POLL_MS))
  }
  if (!command) {
    await sleep(TAP_AGAIN_MS)
  }
  return command?.state
}

const inspect = async (renter: Renter, diary: Diary, phase: InspectionPhase) => {
  const { params, body } = besideCar(diary)
  await carReports(renter, diary)
  await insist(() => renter.phone(phase === 'check_in' ? api.startCheckIn : api.endRental, { params, body }))
  const form = {
    phase,
    photoKeys: await takePhotos(renter, INSPECTION_SHOTS.length),
    fuelPercent: 80,
    odometer: trackerOf(renter, diary).odometerM / 1000,
  }
  return insist(() => renter.phone(api.inspect, { params, body: form }))
}

/** Does whatever the booking's screen offers next, until the rental has begun or the booking has closed. */
const pickUp = async (renter: Renter, diary: Diary) => {
  const { clock, findings } = renter.town
  const patient = renter.chance.oneIn(2)
  await clock.until(checkInOpensAt(diary.lastSeen.startAt))
  findings.count('renters who found the car not back', Number(!(await look(renter, diary)).carBack))
  for (let booking = diary.lastSeen; booking.status === 'confirmed'; booking = await look(renter, diary)) {
    if (booking.excused && !patient && (await cancel(renter, diary))) {
      findings.count('renters who gave up at the car')
    } else if (booking.depositState === 'needs_approval') {
      await approveDeposit(renter, diary)
    } else if (
      booking.carBack &&
      (booking.checkedInAt || (await inspect(renter, diary, 'check_in').catch(orRefused)))
    ) {
      await tap(renter, diary, 'unlock')
    } else {
      await clock.nextLeap()
    }
  }
}

const stopOnTheWay = async (renter: Renter, diary: Diary) => {
  await tap(renter, diary, 'lock')
  for (let state; state !== 'acked';) {
    state = await tap(renter, diary, 'unlock')
  }
}

const handBack = async (renter: Renter, diary: Diary) => {
  await inspect(renter, diary, 'check_out')
  do {
    await tap(renter, diary, 'lock')
  } while ((await look(renter, diary)).status === 'active')
}

export const drive = async (renter: Renter, diary: Diary, extensionHabit: Habit | null) => {
  const {
    chance,
    town: { clock },
  } = renter
  await pickUp(renter, diary)
  if (diary.lastSeen.status !== 'active') {
    return
  }
  if (extensionHabit) {
    await extend(renter, diary, extensionHabit)
  }
  if (chance.oneIn(10)) {
    await stopOnTheWay(renter, diary)
  }
  await clock.until(addMs(diary.lastSeen.endAt, (chance.oneIn(8) ? 1 : -1) * chance.between(25, 45) * MINUTE_MS))
  trackerOf(renter, diary).odometerM += 1000 * (chance.oneIn(8) ? chance.between(201, 400) : chance.between(5, 150))
  await handBack(renter, diary)
}
