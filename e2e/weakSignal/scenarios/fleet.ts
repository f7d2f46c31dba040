import { button } from '../../screens/account'
import { chooseSheet, findCar, openCar, PLATE } from '../../screens/fleet'
import { entry, fillFields } from '../../screens/office'
import { minutesOn, openApp } from '../../support/test'
import { askedFirst } from './steps'

const REASON = 'Taken to the wash'

const onCar = (prepare) => ({
  async given({ page, demo }) {
    const user = await demo.signIn('fleet')
    const path = `/admin/cars/${(await findCar(demo, user)).id}`
    await prepare?.({ demo, user, path })
    await openApp(page, user)
    return { user, readCar: () => demo.get(path, user) }
  },
  open: ({ page }) => openCar(page),
})

const addBlock = ({ demo, user, path }) =>
  demo.post(`${path}/blocks`, user, { startAt: minutesOn(24 * 60), endAt: minutesOn(25 * 60), reason: REASON })

export const fleet = {
  carCommand: {
    ...onCar(null),
    async reach({ page }) {
      const confirm = await askedFirst(page, 'Lock')
      await fillFields(page, { Reason: REASON })
      return confirm
    },
    count: async ({ readCar }) => (await readCar()).commands.length,
    done: /Waiting for the car|Locked and unlocked by staff/,
  },
  addBlock: {
    ...onCar(null),
    async reach({ page }) {
      await button(page, 'Add a block').click()
      await fillFields(page, { Reason: REASON })
      return button(page, 'Block')
    },
    count: async ({ readCar }) => (await readCar()).blocks.length,
    done: new RegExp(`is blocked|${REASON}`),
  },
  removeBlock: {
    ...onCar(addBlock),
    reach: ({ page }) => entry(page, 'Remove the block'),
    count: async ({ readCar }) => -(await readCar()).blocks.length,
    done: /A block takes the car off sale/,
  },
  importCars: {
    ...onCar(null),
    async open({ page }) {
      await entry(page, 'Fleet').click()
      await button(page, 'Spreadsheet').click()
    },
    async reach({ page }) {
      await chooseSheet(page, `Plate,Seats\n${PLATE},6`)
      return button(page, 'Import')
    },
    count: async ({ readCar }) => (await readCar()).seats,
    done: /cars.csv is imported/,
  },
}
