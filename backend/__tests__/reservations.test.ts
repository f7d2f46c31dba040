import { jest } from '@jest/globals'
import request from 'supertest'
import { bookings, slots } from '../src/models/bookings'
import { addCar } from './support/fixtures'
import { CARDS, keyed, moved, useShop } from './support/money'
import { minutesOn, useWorld } from './support/world'

const world = useWorld()
const shop = useShop(world)

const addCars = (count) => Promise.all(Array.from({ length: count }, () => addCar(world, shop.station)))
const leaveAtBank = ({ id }) => shop.confirm({ carId: id, card: CARDS.challenges })

test('of 24 Confirms at once, each left at 3-D Secure, one keeps a reservation and only that one can book', async () => {
  const answers = await Promise.all((await addCars(24)).map(leaveAtBank))
  expect(await world.db.$count(slots)).toBe(1)
  for (const { body } of answers.filter(({ status }) => status !== 202)) {
    expect(['in_progress', 'claim_lapsed']).toContain(body.code)
  }

  const challenged = answers.filter(({ status }) => status === 202)
  await Promise.all(challenged.map(({ body }) => request(body.challengeUrl).post('').send({ pass: true })))
  expect([await world.db.$count(bookings), await moved(world)]).toEqual([1, ['charge 33630', 'hold 50000']])
})

test('one after another, each replaces the last, and the one card is not taken for many', async () => {
  for (const car of await addCars(12)) {
    expect((await leaveAtBank(car)).status).toBe(202)
    expect(await world.db.select().from(slots)).toMatchObject([{ carId: car.id }])
  }
})

test('while one payment is with the bank another must wait, and its key is not used up', async () => {
  const [{ id: carId }] = await addCars(1)
  const nextWeek = { carId, startAt: minutesOn(7 * 1440), endAt: minutesOn(9 * 1440) }
  const { send } = world.deps.processor
  let meanwhile
  jest.spyOn(world.deps.processor, 'send').mockImplementationOnce(async (instruction) => {
    meanwhile = await shop.confirm(nextWeek, keyed('second'))
    return send(instruction)
  })
  expect((await shop.confirm()).status).toBe(201)
  expect(meanwhile).toMatchObject({ status: 409, body: { code: 'in_progress', otherPayment: true } })
  expect((await shop.confirm(nextWeek, keyed('second'))).status).toBe(201)
})
