import { adminApi, allEndpoints, api } from '@rental/contract'

const NAMES = new Map([
  ...Object.entries(api).map(([name, endpoint]) => [endpoint, name]),
  ...Object.entries(adminApi).flatMap(([resource, endpoints]) =>
    Object.entries(endpoints).map(([verb, endpoint]) => [endpoint, `${resource}.${verb}`]),
  ),
])

const nameOf = (endpoint) => NAMES.get(endpoint) ?? `${endpoint.method} ${endpoint.path}`

/** The name of every endpoint in the contract that is not a GET. */
export const WRITES = allEndpoints.filter(({ method }) => method !== 'get').map(nameOf)

/** The writes that have no scenario, and why. */
export const MADE_BY_NO_SCREEN = {
  quote: 'The app prices an order itself, with the same rules.',
  changeQuote: 'The app prices a change itself, with the same rules.',
  extensionQuote: 'The app prices an extension itself, with the same rules.',
}

/** What the app sends without a tap of its own. */
export const BACKGROUND_WRITES = ['addInstall', 'addPushToken', 'settleKey', 'uploadPhoto']

const PATTERNS = allEndpoints.map((endpoint) => ({
  name: nameOf(endpoint),
  pattern: new RegExp(`^${endpoint.method} ${endpoint.path.replace(/:\w+/g, '[^/?]+')}(\\?|$)`, 'i'),
}))

/** The endpoint that a request is for. There is none for the app's own files. */
export const endpointName = ({ method, url }) =>
  PATTERNS.find(({ pattern }) => pattern.test(`${method.replace('HEAD', 'GET')} ${url}`))?.name
