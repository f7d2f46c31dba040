import { allEndpoints, api } from '@rental/contract'
import request from 'supertest'
import { routes } from '../src/routes'
import { addUser } from './support/fixtures'
import { useWorld } from './support/world'

const world = useWorld()

const nameOf = ({ method, path }) => `${method} ${path}`
const bound = routes.map((route) => route.endpoint)

/** Calls every route that `picks`, and answers those whose status was not `expected`. */
const answeredOtherwise = async (picks, who, expected, { filler = 'x', body = {} } = {}) => {
  const picked = bound.filter(picks)
  expect(picked.length).toBeGreaterThan(3)
  const others = []
  for (const endpoint of picked) {
    const { status } = await world[endpoint.method](
      endpoint.path.replace(/:\w+/g, filler),
      who,
      endpoint.body && body,
      { 'Idempotency-Key': nameOf(endpoint) },
    )
    if (!expected.includes(status)) {
      others.push(`${nameOf(endpoint)}: ${status}`)
    }
  }
  return others
}

test('every endpoint of the contract is bound once', () => {
  expect(bound.map(nameOf).sort()).toEqual([...new Set(allEndpoints.map(nameOf))].sort())
})

test('a route needs a token unless it is one of the few open ones', async () => {
  const openPaths = [
    /^\/(health|openapi\.json|operator|auth\/.*|media\/:imageKey)$/,
    /^\/(terms|privacy|support|delete-account)$/,
    /^\/(stations|stations\/:id\/(cars|taken-cars|nearby)|protection-plans|extras|quotes)$/,
  ]
  const needsToken = ({ path }) => !openPaths.some((open) => open.test(path))
  expect(await answeredOtherwise(needsToken, null, [401])).toEqual([])
})

test.each(['renter', 'agent'])('every Admin route refuses the role %s', async (role) => {
  expect(
    await answeredOtherwise(({ path }) => path.startsWith('/admin'), await addUser(world, { role }), [403]),
  ).toEqual([])
})

test('every staff route refuses a renter', async () => {
  expect(await answeredOtherwise(({ path }) => /^\/(reviews|staff)/.test(path), await addUser(world), [403])).toEqual(
    [],
  )
})

test.each(['unknown', '%00', "'%20or%201=1", '%E0%A4%A'])(
  'the id %s in a path is refused, never a fault',
  async (filler) => {
    const manager = await addUser(world, { role: 'fleet' })
    // Any key can be settled, known or not.
    const takesAnId = (endpoint) => endpoint.path.includes(':') && endpoint !== api.settleKey
    expect(await answeredOtherwise(takesAnId, manager, [400, 404], { filler })).toEqual([])
  },
)

test.each([['[]'], ['"text"'], ['{"a":'], [`${'['.repeat(20_000)}${']'.repeat(20_000)}`]])(
  'a body that is no JSON object is 400 (%#)',
  async (body) => {
    expect(
      await answeredOtherwise((endpoint) => endpoint.body, await addUser(world, { role: 'fleet' }), [400], { body }),
    ).toEqual([])
  },
)

test('a body past 64 KB is 413', async () => {
  const body = { padding: 'x'.repeat(64 * 1024) }
  expect(
    await answeredOtherwise((endpoint) => endpoint.body, await addUser(world, { role: 'fleet' }), [413], { body }),
  ).toEqual([])
})

test('the OpenAPI document describes every route', async () => {
  const { paths } = (await request(world.url).get('/openapi.json')).body
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method} ${path.replace(/\{(\w+)\}/g, ':$1')}`),
  )
  expect(described.sort()).toEqual(allEndpoints.map(nameOf).sort())
  const { requestBody, responses } = paths['/bookings'].post
  expect(requestBody.content['application/json'].schema.properties.startAt).toMatchObject({
    type: 'string',
    format: 'date-time',
  })
  expect(responses[201].content['application/json'].schema.properties.actualEndAt.type).toEqual(['string', 'null'])
  expect(responses[409].description).toContain('car_unavailable')
})
