import { adminApi } from '@rental/contract'
import { button } from '../../screens/account'
import { choose, entry, fillFields } from '../../screens/office'
import { expect, openApp } from '../../support/test'
import { askedFirst, showsWithout } from './steps'

const NAME = 'AAA 1'
/** A notice such as "Not done: Save AAA 2" names the record too. */
const listed = (name) => new RegExp(`(?<!Save )${name}`)

/** `named` is the label and the field of what a list shows first. `form` has whatever else a new record needs. */
const RESOURCES = {
  stations: {
    list: 'Stations',
    add: 'Add station',
    form: { Address: 'First Avenue', Latitude: 6.4, Longitude: -58.6 },
  },
  cars: {
    list: 'Cars',
    add: 'Add car',
    named: ['Plate', 'plate'],
    choice: ['Station', 'Stabroek Market'],
    form: {
      Model: 'Test Wagon',
      'Hourly rate': 2500,
      'Daily rate': 15_000,
      'Km included a day': 200,
      'Price of an extra km': 60,
      'Tracker id': 'tracker-new',
    },
  },
  protectionPlans: { list: 'Protection plans', add: 'Add plan', form: { 'Price a day': 3000, Deductible: 20_000 } },
  extras: { list: 'Extras', add: 'Add extra', named: ['Name', 'label'], form: { 'Price of one': 800 } },
  holidays: { list: 'Holidays', add: 'Add holiday', form: { Date: '13/01/2027' } },
}

const scenariosFor = ([resource, { list, add, named: [label, key] = ['Name', 'name'], choice, form }]) => {
  const records = ({ demo, user }) => demo.list(`${adminApi[resource].list.path}?limit=200`, user)
  const withName = async (world, name) => (await records(world)).filter((record) => record[key] === name).length

  const inList = {
    async given({ page, demo }) {
      const user = await demo.signIn('fleet')
      await openApp(page, user)
      return { user }
    },
    async open({ page }) {
      // This answer moves the lists when it arrives.
      await expect(page.getByText(/Nothing needs attention|^Open$/).first()).toBeVisible()
      await entry(page, list).click()
      // A new record comes last, which in a long list is off the screen.
      if (resource === 'cars') {
        await fillFields(page, { Filter: 'AAA' })
      }
    },
  }

  const fillNew = async ({ page }) => {
    await button(page, add).click()
    await fillFields(page, { [label]: NAME, ...form })
    if (choice) {
      await choose(page, ...choice)
    }
    return button(page, 'Save')
  }

  const openNew = async ({ page }) => {
    await (await fillNew({ page })).click()
    await entry(page, NAME).click()
  }

  return Object.entries({
    create: { reach: fillNew, count: (world) => withName(world, NAME), done: listed(NAME) },
    edit: {
      async reach({ page }) {
        await openNew({ page })
        await fillFields(page, { [label]: 'AAA 2' })
        return button(page, 'Save')
      },
      count: (world) => withName(world, 'AAA 2'),
      done: listed('AAA 2'),
    },
    remove: {
      reach: ({ page }) => openNew({ page }).then(() => askedFirst(page, 'Delete')),
      count: async (world) => -(await records(world)).length,
      done: showsWithout(new RegExp(add, 'i'), new RegExp(NAME)),
    },
  }).map(([verb, scenario]) => [`${resource}.${verb}`, { ...inList, ...scenario }])
}

export const admin = Object.fromEntries(Object.entries(RESOURCES).flatMap(scenariosFor))
