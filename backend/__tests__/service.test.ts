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
