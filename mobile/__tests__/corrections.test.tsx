import { QueryClientProvider } from '@tanstack/react-query'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import ConditionReport from '@/screens/rental/ConditionReport'
import CorrectionLink from '@/screens/rental/CorrectionLink'
import CorrectReport from '@/screens/rental/CorrectReport'
import { queryClient } from '@/services/queryClient'
import { workQueue } from '@/services/workQueue'
import { InApp } from './support/InApp'

jest.mock('@react-navigation/native', () => ({
  useIsFocused: () => true,
  useNavigation: () => ({ goBack: jest.fn() }),
}))
jest.mock('@/screens/common/InspectionView', () => () => null)
jest.mock('@/services/api', () => ({ call: jest.fn(() => new Promise(() => {})) }))

// 11:10 AM in Guyana.
const NOW = '2027-01-12T15:10:00Z'
const ROUTE = { params: { bookingId: 'booking' } }
const CHECK_IN = { bookingId: 'booking', fuelPercent: 80, odometer: 1000, damages: [], corrections: [] }

const CHECKED_IN = {
  id: 'booking',
  status: 'confirmed',
  car: { fuel: 'petrol' },
  carState: null,
  odometers: { carStart: null },
  checkedInAt: '2027-01-12T14:50:00Z',
  unlockedAt: null,
  actualEndAt: null,
  odometerInDoubt: false,
}
const DRIVING = { ...CHECKED_IN, status: 'active', unlockedAt: '2027-01-12T15:00:00Z' }

const show = (element, booking) => {
  queryClient.setQueryData(['bookings', 'one', 'booking'], booking)
  queryClient.setQueryData(['condition', 'booking'], { checkIn: booking.checkedInAt && CHECK_IN, earlierDamages: [] })
  render(<QueryClientProvider client={queryClient}>{element}</QueryClientProvider>, { wrapper: InApp })
}

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }))

afterEach(() => queryClient.clear())

test.each([
  ['before the first unlock', true, CHECKED_IN],
  ['while driving', true, DRIVING],
  ['after End rental', true, { ...DRIVING, actualEndAt: '2027-01-12T15:05:00Z' }],
  ['exactly 15 minutes after the unlock', true, { ...DRIVING, unlockedAt: '2027-01-12T14:55:00Z' }],
  ['a second later', false, { ...DRIVING, unlockedAt: '2027-01-12T14:54:59Z' }],
  ['after a staff unlock with no check-in', false, { ...DRIVING, checkedInAt: null }],
  ['while staff check the odometer', false, { ...DRIVING, odometerInDoubt: true }],
  ['once completed', false, { ...DRIVING, status: 'completed' }],
  ['once cancelled', false, { ...CHECKED_IN, status: 'cancelled' }],
])('a correction is offered %s: %p', (_when, offered, booking) => {
  show(
    <>
      <ConditionReport route={ROUTE} />
      <CorrectionLink booking={booking} />
    </>,
    booking,
  )

  expect(screen.queryByText('Add a correction') !== null).toBe(offered)
  expect(screen.queryByText('Something different inside?') !== null).toBe(offered)
})

test.each([
  ['Correct the report within 15 minutes of unlocking.', CHECKED_IN],
  ['Correct the report until 11:15 AM.', DRIVING],
])('the link says "%s"', (sentence, booking) => {
  show(<CorrectionLink booking={booking} />, booking)

  expect(screen.getByText(sentence)).toBeTruthy()
})

test.each([
  ['until 15 minutes after you unlock', CHECKED_IN],
  ['until 11:15 AM', DRIVING],
])('the form is open %s, and queues what changed', async (deadline, booking) => {
  await workQueue.remove(() => true)
  show(<CorrectReport route={ROUTE} />, booking)
  await screen.findByText(`You can add to the report ${deadline}. What you first recorded stays in it.`)

  fireEvent.changeText(screen.getByLabelText('Fuel'), '60')
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Add to the report' })))

  expect(workQueue.snapshot()).toMatchObject([
    { kind: 'correction', bookingId: 'booking', fuelPercent: 60, odometer: undefined, marks: [] },
  ])
})

test.each([
  [850, /We bill by the car’s own figure, 850 km/],
  [null, /so we bill by what you type/],
])('with the car’s figure %p at the start, the form says which is billed', async (carStart, sentence) => {
  show(<CorrectReport route={ROUTE} />, { ...DRIVING, odometers: { carStart } })

  expect(await screen.findByText(sentence)).toBeTruthy()
})
