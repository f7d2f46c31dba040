import { allEndpoints, refusal, refusalsOf, successStatus } from '@rental/contract'

const ANY_ROUTE_CODES = [
  'invalid',
  'signed_out',
  'forbidden',
  'not_found',
  'too_large',
  'too_many',
  'server_error',
  'paused',
  'busy',
]

const patterns = allEndpoints.map((endpoint) => ({
  endpoint,
  pattern: new RegExp(`^${endpoint.path.replace(/:\w+/g, '[^/]+')}$`),
}))

/** Holds an answer to the contract: a declared status, a declared code, and no field beyond its schema. */
export const checkAgainstContract = (method, url, { status, body }) => {
  const path = url.split('?')[0]
  const endpoint = patterns.find((route) => route.endpoint.method === method && route.pattern.test(path))?.endpoint
  if (!endpoint) {
    return
  }
  if (status >= 400) {
    expect([...ANY_ROUTE_CODES, ...(refusalsOf(endpoint)[status] ?? [])]).toContain(refusal.parse(body).code)
    return
  }
  const accepted = status === 202 && endpoint.accepted
  expect(status).toBe(accepted ? 202 : successStatus(endpoint))
  const schema = accepted || endpoint.reply
  if (schema) {
    expect(body).toEqual(JSON.parse(JSON.stringify(schema.parse(body))))
  }
}
