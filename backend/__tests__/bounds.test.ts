import { jest } from '@jest/globals'
import bcrypt from 'bcrypt'
import { request } from 'node:http'
import { passwordWork } from '../src/utils/heavyWork'
import { countStatuses, signUpBody, tryToUpload, upload } from './support/accounts'
import { addUser } from './support/fixtures'
import { createGate } from './support/gate'
import { anyPhoto } from './support/pictures'
import { addRental, eventually } from './support/rentals'
import { useWorld } from './support/world'

const world = useWorld()

/** Every request that the server has begun, with its response. */
let arrived
beforeEach(() => {
  arrived = []
  world.server.on('request', (incoming, response) => arrived.push({ incoming, response }))
})
afterEach(() => jest.restoreAllMocks())

/** Opens `count` requests. Those that are answered are listed in `answers`. */
const open = (count, path, options, send = (sending) => sending.end()) => {
  const answers = []
  arrived.length = 0
  const sent = Array.from({ length: count }, (_, index) => {
    const sending = request(world.url + path, { agent: false, ...options(index) }, (answer) =>
      answers.push([answer.resume().statusCode, answer.headers['retry-after']]),
    )
    send(sending.on('error', () => undefined))
    return sending
  })
  const hangUp = () => {
    sent.forEach((sending) => sending.destroy())
    return eventually(() => expect(arrived.filter(({ response }) => !response.closed)).toHaveLength(0))
  }
  return { answers, hangUp }
}

const as = ({ token }) => ({ Authorization: `Bearer ${token}` })

describe('uploads', () => {
  const beginUploads = (senders, bytes) => {
    const headers = { 'Content-Length': bytes, 'Content-Type': 'multipart/form-data; boundary=x' }
    return open(
      senders.length,
      '/media',
      (index) => ({ method: 'POST', headers: { ...headers, ...as(senders[index]) } }),
      (sending) => sending.write('--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc'),
    )
  }
  const beingRead = () =>
    arrived.filter(({ incoming, response }) => incoming.readableDidRead && !response.headersSent).length

  test("of an account's large ones, one is read, a hundred wait and the next is refused", async () => {
    const draft = await addUser(world, { status: 'draft' })
    for (let round = 0; round < 2; round += 1) {
      const { answers, hangUp } = beginUploads(Array(102).fill(draft), 14_900_000)
      await eventually(() => expect([answers, beingRead()]).toEqual([[[429, '2']], 1]))
      await upload(world, draft)
      expect(beingRead()).toBe(1)
      await hangUp()
    }
  })

  test("accounts that nobody has approved cannot take the room of a renter's photos", async () => {
    const drafts = await Promise.all(Array.from({ length: 12 }, () => addUser(world, { status: 'draft' })))
    const { hangUp } = beginUploads([...drafts, ...drafts, ...drafts, ...drafts], 400_000)
    await eventually(() => expect([arrived.length, beingRead()]).toEqual([48, 40]))
    await upload(world, await addUser(world))
    expect(beingRead()).toBe(40)
    await hangUp()
  })

  test('a hundred photos at once wait their turn', async () => {
    const [renter, photo] = [await addUser(world), await anyPhoto()]
    expect(await countStatuses(100, () => tryToUpload(world, renter, photo))).toEqual({ 201: 100 })
  })
})

test('waiting passwords delay no photo, are refused past 200, and are not hashed for callers who hung up', async () => {
  const [renter, gate] = [await addUser(world), createGate()]
  const hashing = [passwordWork(gate.wait), passwordWork(gate.wait)]
  const hash = jest.spyOn(bcrypt, 'hash')
  try {
    const signUp = (sending) => sending.end(JSON.stringify(signUpBody()))
    const { answers, hangUp } = open(201, '/auth/signup', () => ({ method: 'POST' }), signUp)
    await eventually(() => expect(answers).toEqual([[503, '2']]))
    await upload(world, renter)
    await hangUp()
  } finally {
    gate.open()
  }
  await Promise.all([...hashing, passwordWork(gate.wait)])
  expect(hash).not.toHaveBeenCalled()
})

test('an account has ten long polls, which end with their clients and leave its doors working', async () => {
  const rental = await addRental(world)
  await rental.begin()
  await rental.setCar({ ackDelayMs: 60_000 })
  const command = await rental.ask('lock')

  const { answers, hangUp } = open(30, `/lock/commands/${command.id}?waitMs=60000`, () => ({
    headers: as(rental.renter),
  }))
  await eventually(() => expect(answers).toEqual(Array(20).fill([429, '2'])))
  expect([(await rental.ask('lock')).id, await rental.stateOf(command)]).toEqual([command.id, 'sent'])

  await hangUp()
  await eventually(() => Promise.all(Array.from({ length: 10 }, () => rental.stateOf(command, 100))))
})
