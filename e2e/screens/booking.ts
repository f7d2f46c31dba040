import { CARD } from '../support/shortcuts'

export const button = (page, name) => page.getByRole('button', { name })

/** Text on the screen in front: those beneath it stay in the page, hidden. */
export const exactText = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true })

export const openStation = async (page, name = 'Stabroek Market') => {
  await page.getByRole('button', { name: 'List', exact: true }).click()
  // Home's card for a booking names its station too, but does not begin with it.
  await button(page, new RegExp(`^${name}`))
    .first()
    .click()
}

/** `start` and `end` are Guyana's wall clock, such as 2027-01-12T11:00. `quick` is a quick choice's label. */
export const pickTimes = async (page, { quick, start, end } = {}) => {
  if (quick) {
    await page.getByRole('checkbox', { name: quick }).click()
  }
  for (const [label, time] of [
    ['Start', start],
    ['End', end],
  ].filter(([, given]) => given)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(time)
  }
}

export const chooseCar = async (page, { model = 'Toyota Axio', ...times } = {}) => {
  await pickTimes(page, times)
  await button(page, `Choose ${model}`).click()
}

export const pickOptions = async (page, { plan = 'Standard', extras = [] } = {}) => {
  if (plan) {
    await page.getByRole('radio', { name: plan }).click()
  }
  for (const extra of extras) {
    await button(page, `More: ${extra}`).click()
  }
}

export const configure = async (page, options) => {
  await pickOptions(page, options)
  await button(page, 'Continue').click()
}

export const typeCard = async (page, number = CARD.number) => {
  await page.getByLabel('Card number').fill(number)
  await page.getByLabel('Expiry').fill(CARD.expiry)
  await page.getByLabel('Security code').fill(CARD.cvv)
}

export const confirmButton = (page) => button(page, 'Confirm and pay')

/** Pays with a new card. */
export const pay = async (page, number) => {
  await typeCard(page, number)
  await confirmButton(page).click()
}

/** From Home to Pay, for the Axio at Stabroek Market. */
export const reachPay = async (page, { plan, extras, ...car } = {}) => {
  await openStation(page)
  await chooseCar(page, car)
  await configure(page, { plan, extras })
}

export const answerBank = (page, answer) =>
  page.getByTitle('Confirm with your bank').contentFrame().getByRole('button', { name: answer }).click()

export const confirmChangeButton = (page) => button(page, /^Confirm change/)

/** From Booking detail to the screen that confirms the change. Whatever is not given is kept. */
export const changeBooking = async (page, { plan, extras, model, ...times } = {}) => {
  await button(page, 'Change booking').click()
  await pickTimes(page, times)
  await button(page, model ? `Choose ${model}` : /^Keep /).click()
  await configure(page, { plan: plan ?? null, extras })
}

/** A line of "What changes" or "New terms". */
export const difference = (page, label, before, after) =>
  page.getByRole('group', { name: `${label}: was ${before}, now ${after}` })
