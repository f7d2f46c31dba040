import fc from 'fast-check'
import { NO_ODOMETERS, staffCompletion } from '../src'
import { lasting, minutesIn, START, TERMS } from './worked'

const END = minutesIn(48 * 60)

const rental = {
  ...lasting(48 * 60),
  status: 'active',
  terms: TERMS,
  unlockedAt: START,
  actualEndAt: END,
  odometerInDoubt: false,
  waived: false,
  odometers: { ...NO_ODOMETERS, typedStart: 20_000, carStart: 20_000 },
}

const reporting = (odometer) => ({ odometer, odometerAt: END, odometerLeftOut: false })

test("the car's own figures are billed with nothing typed", () => {
  expect(staffCompletion(rental, reporting(21_000), {}, END)).toMatchObject({
    kmDriven: 1000,
    charge: { total: 37_620 },
  })
})

test('without them staff must type the last figure, unless the rental is free', () => {
  expect(staffCompletion(rental, null, {}, END).problem).toBe('missing')
  expect(staffCompletion({ ...rental, waived: true }, null, {}, END)).toMatchObject({ charge: { total: 0 } })
})

test('a slip at check-in can be put right', () => {
  const mistyped = { ...rental, odometers: { ...NO_ODOMETERS, typedStart: 2000 } }
  expect(staffCompletion(mistyped, null, { kmEnd: 20_260 }, END)).toEqual({ problem: 'impossible', km: 18_260 })
  expect(staffCompletion(mistyped, null, { kmStart: 20_000, kmEnd: 20_260 }, END).kmDriven).toBe(260)
})

test('whatever staff type, two days are billed for 0 to 4,800 km or refused', () => {
  fc.assert(
    fc.property(fc.integer({ min: -10_000, max: 10_000 }), (km) => {
      const bill = staffCompletion(rental, null, { kmEnd: 20_000 + km }, END)
      expect(bill.kmDriven).toBe(km >= 0 && km <= 4800 ? km : undefined)
    }),
  )
})
