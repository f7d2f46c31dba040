import request from 'supertest'
import { addUser } from './support/fixtures'
import { NOW, useWorld } from './support/world'

const world = useWorld()

test('health needs no token, and tells business time', async () => {
  const response = await world.get('/health')
  expect(response.status).toBe(200)
  expect(response.headers['x-server-time']).toBe(NOW.toISOString())
})

test('a missing or forged token is 401', async () => {
  const { token } = await addUser(world)
  expect((await world.get('/me', { token })).status).toBe(200)
  expect((await world.get('/me')).status).toBe(401)
  expect((await world.get('/me', { token: `${token.slice(0, -4)}AAAA` })).status).toBe(401)
})

test('an unknown path is a refusal in the usual shape', async () => {
  expect(await world.get('/nowhere')).toMatchObject({ status: 404, body: { code: 'not_found' } })
})

test('a body that is not JSON is 400, and is not quoted back', async () => {
  const response = await request(world.url).put('/demo/clock').type('json').send('{"number": 4242 4242')
  expect(response).toMatchObject({ status: 400, body: { code: 'invalid' } })
  expect(response.text).not.toContain('4242')
})

test.each([
  ['/quotes', { extras: null }, 'extras', 'This is not in a form that we can read.'],
  [
    '/quotes',
    { extras: Array.from({ length: 21 }, (_none, index) => ({ extraId: `x${index}`, qty: 1 })) },
    'extras',
    'That is past the limit of 20.',
  ],
  ['/admin/extras', {}, 'perDay', 'This is required.'],
  ['/admin/extras', { maxQty: 'two' }, 'maxQty', 'Enter a whole number from 1 to 100.'],
  ['/admin/extras', [], 'body', 'This is not in a form that we can read.'],
])('bad input to %s is answered in words fit to show (%#)', async (path, body, field, message) => {
  expect((await world.post(path, await addUser(world, { role: 'fleet' }), body)).body.fields[field]).toBe(message)
})
