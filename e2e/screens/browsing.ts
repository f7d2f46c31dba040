import { button, chooseCar, openStation, pickOptions } from './booking'

/** From Welcome, Documents, Pending or Rejected. */
export const openMap = (page) => button(page, 'See cars and prices').click()

/** The Axio for two days from Thursday 11:00, on the Standard plan with both extras: GY$33,630. */
export const THURSDAY = { start: '2027-01-14T11:00', end: '2027-01-16T11:00' }

/** From the map to Configure, filled in. */
export const makeChoice = async (page, car = THURSDAY) => {
  await openStation(page)
  await chooseCar(page, car)
  await pickOptions(page, { extras: ['Baby seat', '50 km'] })
}

export const savedChoice = (page) => button(page, 'Your choice: ')
