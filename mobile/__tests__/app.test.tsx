import { network, respond } from './support/nativeNetwork'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import App from '../App'
import { beginSession, credentials, endSession } from '@/services/session'
import { connection } from './support/phone'

jest.mock('@/navigation/AccountEffects', () => () => null)
// The real watch runs on for some seconds after its last screen, which would outlast the tests.
jest.mock('@/hooks/useLocation', () => ({ useLocation: () => ({ access: 'denied', position: null }) }))

const SLOW = { timeout: 30_000 }

const someone = {
  id: 'one',
  firstName: 'Test',
  lastName: 'Person',
  email: 'one@example.test',
  phone: '+5926001234',
  role: 'renter',
  status: 'approved',
  balanceDue: 0,
  unpaidClaims: [],
  card: null,
}

const openAs = async (changes) => {
  const answers = { '/me': { ...someone, ...changes }, '/operator': { supportPhone: '+592 600 0000' } }
  network.answer = (request) => {
    const { pathname } = new URL(request.url)
    // The office's figures are no list, and are left loading.
    return pathname.endsWith('/today') || respond(request, 200, answers[pathname] ?? { items: [], next: null })
  }
  await beginSession({ token: 'token', userId: 'one' }, () => {})
  credentials.set(null)
  render(<App />)
}

jest.setTimeout(120_000)

connection.answer = async () => ({ status: 200, headers: { 'X-Server-Time': new Date().toISOString() } })

afterEach(() => act(endSession))

test('a new phone opens on Welcome', async () => {
  render(<App />)

  expect(await screen.findByRole('button', { name: 'Sign up' }, SLOW)).toBeTruthy()
})

test('a visitor sees the support number and reaches the map, with no token', async () => {
  const paths = []
  network.answer = (request) => {
    const { pathname } = new URL(request.url)
    paths.push(pathname)
    respond(request, 200, pathname === '/operator' ? { supportPhone: '+5926000000' } : { items: [], next: null })
  }
  render(<App />)
  await screen.findByRole('link', { name: /\+592\s600\s0000/ }, SLOW)

  fireEvent.press(screen.getByRole('button', { name: 'See cars and prices' }))

  expect(await screen.findByText('No stations yet', {}, SLOW)).toBeTruthy()
  expect(paths).toEqual(expect.not.arrayContaining(['/me']))
  expect(paths).toEqual(expect.not.arrayContaining(['/bookings']))
})

test('a suspended renter lands on My rentals, and reaches Profile', async () => {
  await openAs({ status: 'suspended' })
  await screen.findByText('Your account is suspended', {}, SLOW)

  fireEvent.press(screen.getByRole('button', { name: 'Profile' }))

  expect(await screen.findByDisplayValue('+592 600 1234', {}, SLOW)).toBeTruthy()
})

test('a fleet manager lands on Office, and reaches an Admin form', async () => {
  await openAs({ role: 'fleet' })

  fireEvent.press(await screen.findByRole('button', { name: 'Stations' }, SLOW))
  fireEvent.press(await screen.findByRole('button', { name: 'Add station' }, SLOW))
  fireEvent.press(await screen.findByRole('button', { name: 'Save' }, SLOW))

  expect(await screen.findAllByText('This is required.', {}, SLOW)).toHaveLength(2)
})
