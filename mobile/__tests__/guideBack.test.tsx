import { QueryClientProvider } from '@tanstack/react-query'
import { act, render, screen } from '@testing-library/react-native'
import { BackHandler, Platform } from 'react-native'
import InspectionGuide from '@/screens/rental/guide/InspectionGuide'
import { readDraft, writeDraft } from '@/services/drafts'
import { NEW_DRAFT } from '@/services/inspectionDraft'
import { queryClient } from '@/services/queryClient'
import { InApp } from './support/InApp'

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true, useNavigation: () => ({}) }))
jest.mock('@/services/api', () => ({ call: () => new Promise(() => {}) }))

const BOOKING = { id: 'b1', carId: 'c1', returnsUndone: 0, car: { fuel: 'petrol' }, carState: null }

afterEach(() => queryClient.clear())

test('Android’s Back goes through the steps with what was typed kept, and leaves only from the first', async () => {
  const handlers = new Set()
  jest.replaceProperty(Platform, 'OS', 'android')
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    handlers.add(handler)
    return { remove: () => handlers.delete(handler) }
  })
  const pressBack = () => act(async () => [...handlers].reverse().some((handler) => handler()))
  const readings = { fuelPercent: '50', odometer: '20,004' }
  await writeDraft('check_in:b1:c1', { ...NEW_DRAFT, step: 'confirm', readings })
  render(
    <QueryClientProvider client={queryClient}>
      <InspectionGuide booking={BOOKING} phase="check_in" />
    </QueryClientProvider>,
    { wrapper: InApp },
  )
  await screen.findByText('Does this look right?')

  for (const heading of ['Any damage?', 'Fuel and odometer', 'Walk around the car']) {
    expect(await pressBack()).toBe(true)
    await screen.findByText(heading)
  }
  expect(await pressBack()).toBe(false)
  expect(await readDraft('check_in:b1:c1')).toMatchObject({ step: 'photos', readings })
})
