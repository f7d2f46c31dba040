import { adminApi } from '@rental/contract'
import type { Point } from '@rental/rules'
import { NoAnswer, retryUntilAnswered, writeOnce } from './network'
import type { SimulatedCar, Simulation, Spell } from './simulation'

export const NO_FIX: Point = { lat: 0, lng: 0 }

/** About 11 km from the car's bay. */
export const farFrom = ({ bay }: SimulatedCar): Point => ({ lat: bay.lat, lng: bay.lng + 0.1 })

/** Traccar forwards a record again, unchanged, until the server accepts it. `strayFix` is not where the car is. */
export const report = ({ fakes, clock }: Simulation, { tracker, odometerLost }: SimulatedCar, strayFix?: Point) => {
  const record = { ...tracker, ...strayFix, odometerM: odometerLost ? null : tracker.odometerM }
  const at = clock.now()
  return retryUntilAnswered(async () => {
    if ((await fakes.traccar.report(record, { at })) !== 204) {
      throw new NoAnswer()
    }
  })
}

const during = async ({ clock }: Simulation, spells: Spell[], meanwhile: () => Promise<void>) => {
  const spell: Spell = { from: clock.now() }
  spells.push(spell)
  await meanwhile()
  spell.to = clock.now()
}

/** The car is driven or towed out of its bay, is far away `meanwhile`, and is then parked again. */
export const whileAway = async (
  simulation: Simulation,
  car: SimulatedCar,
  how: 'driven' | 'towed',
  meanwhile: () => Promise<void>,
) => {
  const { tracker } = car
  await during(simulation, car.moving, async () => {
    Object.assign(tracker, { ignition: how === 'driven', towed: how === 'towed', speedKmh: 10 })
    await report(simulation, car)
    Object.assign(tracker, farFrom(car), { speedKmh: 60 })
    await report(simulation, car)
    await meanwhile()
  })
  Object.assign(tracker, car.bay, { ignition: false, towed: false, speedKmh: 0 })
  await report(simulation, car)
}

export const whileTowed = (simulation: Simulation, car: SimulatedCar, meanwhile: () => Promise<void>) => {
  simulation.findings.count('cars towed away')
  return whileAway(simulation, car, 'towed', () => during(simulation, car.withdrawn, meanwhile))
}

export const whileInMaintenance = async (simulation: Simulation, car: SimulatedCar, meanwhile: () => Promise<void>) => {
  const setStatus = (status: 'maintenance' | 'available') =>
    writeOnce((key) => simulation.manager.call(adminApi.cars.edit, { params: { id: car.id }, key, body: { status } }))
  await setStatus('maintenance')
  await during(simulation, car.withdrawn, meanwhile)
  await setStatus('available')
}
