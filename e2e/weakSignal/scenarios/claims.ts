import { button, row } from '../../screens/account'
import { openClaim, returnWithFindings } from '../../screens/claims'
import { entry, fillFields, openTab } from '../../screens/office'
import { askedFirst, asRenter, asStaff } from './steps'

const REASON = 'We looked again'

const claimed = async (world) => {
  const booking = await returnWithFindings(world)
  return { ...booking, claim: await openClaim(world.demo, booking) }
}

const disputed = async (world) => {
  const booking = await claimed(world)
  await world.demo.post(`/claims/${booking.claim.id}/dispute`, world.renter, { reason: 'It was clean' })
  return booking
}

const claimsOf = ({ demo, renter, booking }) => demo.list(`/bookings/${booking.id}/claims`, renter)

const countOf = (event) => async (world) =>
  (await claimsOf(world)).flatMap(({ history }) => history).filter((each) => each.event === event).length

const answering = {
  given: asRenter({}, claimed),
  async open({ page }) {
    await openTab(page, 'My rentals')
    await row(page, 'Toyota Axio').click()
    await entry(page, 'Cleaning').click()
  },
}

const openReturns = ({ page }) => entry(page, 'Returns to inspect').click()

const openReturn = ({ page }) => openReturns({ page }).then(() => row(page, 'Test Renter').click())

const deciding = (label, event, fields = {}) => ({
  given: asStaff({}, disputed),
  open: openReturn,
  async reach({ page }) {
    const confirm = await askedFirst(page, label, `${label} the claim`)
    await fillFields(page, { ...fields, Reason: REASON })
    return confirm
  },
  count: countOf(event),
})

export const claims = {
  payClaim: {
    ...answering,
    reach: ({ page }) =>
      button(page, 'Pay the claim')
        .click()
        .then(() => button(page, 'Pay GY$4,560')),
    count: async (world) => (await claimsOf(world))[0].state === 'paid',
    done: /The claim is paid|It is settled/,
    bank: ['charge 4560'],
  },
  disputeClaim: {
    ...answering,
    async reach({ page }) {
      const confirm = await askedFirst(page, 'Dispute the claim', 'Send dispute')
      await fillFields(page, { 'What is wrong with it?': 'It was clean' })
      return confirm
    },
    count: countOf('disputed'),
    done: /We are looking at your dispute/,
  },
  openClaim: {
    given: asStaff({}, returnWithFindings),
    open: openReturn,
    async reach({ page }) {
      await entry(page, 'Cleaning').click()
      await fillFields(page, { Reason: REASON })
      return button(page, 'Send to the renter')
    },
    count: countOf('opened'),
    done: /Claimed GY\$4,560/,
  },
  upholdClaim: { ...deciding('Uphold', 'upheld'), done: /Upheld at/, bank: ['charge 4560'] },
  lowerClaim: { ...deciding('Lower', 'lowered', { 'New amount': 1140 }), done: /Lowered to/, bank: ['charge 1140'] },
  withdrawClaim: { ...deciding('Withdraw', 'withdrawn'), done: /Withdrawn/ },
  markInspected: {
    given: asStaff({}, returnWithFindings),
    open: openReturns,
    reach: ({ page }) =>
      row(page, 'Test Renter')
        .click()
        .then(() => button(page, 'Mark as inspected')),
    count: async ({ demo, user, booking }) =>
      !(await demo.list('/admin/returns', user)).some(({ id }) => id === booking.id),
    done: /is off the list|Nothing to inspect/,
  },
}
