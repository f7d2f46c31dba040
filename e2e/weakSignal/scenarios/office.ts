import { button, row } from '../../screens/account'
import { entry, fillFields, fillStaffForm } from '../../screens/office'
import { minutesOn } from '../../support/test'
import { askedFirst, asStaff, booked, depositRefused, driving, showsWithout } from './steps'

const REASON = 'Asked by phone'
const PUSH_TOKEN = 'ExponentPushToken[renter]'

const deciding = {
  given: asStaff({ status: 'pending' }),
  open: ({ page }) => entry(page, 'Review queue').click(),
  count: async ({ demo, renter, user }) => (await demo.get(`/reviews/${renter.id}`, user)).decisions.length,
}

/** An action on a booking's file. Each is kept with its reason, which the file then shows. */
const staffAction = (label, prepare, { fill = null, ...rest } = {}) => ({
  given: asStaff({}, prepare),
  async open({ page }) {
    await entry(page, 'Bookings').click()
    await row(page, 'Test Renter').click()
  },
  async reach({ page }) {
    const confirm = await askedFirst(page, label)
    await fill?.(page)
    await fillFields(page, { Reason: REASON })
    return confirm
  },
  async count({ demo, booking, user }) {
    const { actions } = await demo.get(`/admin/bookings/${booking.id}`, user)
    return actions.filter(({ reason }) => reason === REASON).length
  },
  done: new RegExp(`What staff did.*${REASON}`, 's'),
  ...rest,
})

/** The same on the page of the person whom a search for `words` finds. */
const personAction = (label, words, more) =>
  staffAction(label, null, {
    async open({ page }) {
      await entry(page, 'People').click()
      await row(page, words).click()
    },
    async count({ demo, user }) {
      const [{ id }] = await demo.list(`/admin/users?q=${words}`, user)
      return (await demo.get(`/admin/users/${id}`, user)).actions.length
    },
    ...more,
  })

const ALL_BACK = ['refund 29640', 'release 50000']

const finished = async (world) => world.demo.finishRental(world.renter, await driving(world))

const suspended = async ({ demo, renter }) => {
  const booking = await demo.book(renter)
  await demo.post(`/admin/users/${renter.id}/suspend`, await demo.signIn('fleet'), { reason: 'Stolen card' })
  return booking
}

export const office = {
  approve: {
    ...deciding,
    core: true,
    reach: ({ page }) =>
      row(page, 'Test Renter')
        .click()
        .then(() => button(page, 'Approve')),
    done: /Test Renter is approved|Nobody is waiting/,
  },
  reject: {
    ...deciding,
    async reach({ page }) {
      await row(page, 'Test Renter').click()
      const confirm = await askedFirst(page, 'Reject')
      await fillFields(page, { Reason: 'The photo is blurred.' })
      return confirm
    },
    done: /Test Renter is rejected|Nobody is waiting/,
  },
  resend: {
    given: asStaff({ status: 'pending' }, async ({ demo, renter }) => {
      await demo.post('/me/push-tokens', renter, { token: PUSH_TOKEN })
      await demo.patch('/demo/push', null, { down: true })
      await demo.post(`/reviews/${renter.id}/approve`, await demo.signIn('agent'), {})
      // The server gives the push up, so that only Resend can deliver it.
      for (let tries = 0; tries < 12; tries++) {
        await demo.setClock(minutesOn(10 * tries))
      }
      await demo.patch('/demo/push', null, { down: false })
    }),
    open: ({ page }) => entry(page, 'Undelivered mail').click(),
    reach: ({ page }) => button(page, 'Resend'),
    count: async ({ demo }) => (await demo.pushes(PUSH_TOKEN)).length,
    done: /Sending again/,
  },
  dismissAlert: {
    given: asStaff({}, depositRefused),
    reach: ({ page }) => button(page, 'Dismiss'),
    count: async ({ demo, user }) => !(await demo.list('/staff/attention', user)).some((item) => item.dismissible),
    done: showsWithout(/Nothing needs attention/, /Dismiss/i),
  },
  staffCommand: staffAction('Lock', driving),
  moveBooking: staffAction('Move to another car', booked, { fill: (page) => page.getByRole('radio').first().click() }),
  staffCancel: staffAction('Cancel with a full refund', booked, { bank: ALL_BACK }),
  waiveRental: staffAction('Make it free', driving),
  staffComplete: staffAction('Complete', driving, { bank: ['release 50000'] }),
  refundPart: staffAction('Refund a part', finished, {
    fill: (page) => fillFields(page, { 'Amount in GY$, with VAT': 1140 }),
    bank: ['refund 1140'],
  }),
  correctEmail: personAction('Correct the email', 'Test Renter', {
    fill: (page) => fillFields(page, { Email: 'right@example.test' }),
  }),
  removeStaff: personAction('Remove from the staff', 'agent@demo.test'),
  addStaff: {
    given: asStaff(),
    open: ({ page }) => entry(page, 'People').click(),
    async reach({ page }) {
      await button(page, 'Add staff').click()
      await fillStaffForm(page)
      return button(page, 'Add staff')
    },
    count: async ({ demo, user }) => (await demo.list('/admin/users?q=colleague', user)).length,
    done: /colleague@example\.test/,
  },
  suspendUser: staffAction('Suspend the renter', booked, { bank: ALL_BACK }),
  reinstateUser: staffAction('Lift the suspension', suspended),
}
