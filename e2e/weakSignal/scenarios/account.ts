import {
  askForResetCode,
  button,
  enterLicense,
  field,
  fillDetails,
  NEWCOMER,
  row,
  signUp,
  takeDocuments,
} from '../../screens/account'
import { fillFields } from '../../screens/office'
import { expect, openApp, PASSWORD } from '../../support/test'
import { askedFirst, asRenter, heldOn, isUnauthorized, me, openProfile, showsWithout, signedOut } from './steps'

const NEW_EMAIL = 'moved@example.test'
const NEW_PASSWORD = 'a-new-password'
const WELCOME = /Your car, any hour/
const HOME = /Find a car/

const mailsTo = async (demo, address) => {
  // The clock answers once the outbox has been sent.
  await demo.put('/demo/clock', null, { running: false })
  return (await demo.mail(address)).length
}
const mails = ({ demo, renter }) => mailsTo(demo, renter.email)
const tokenIsRevoked = (world) => isUnauthorized(me(world))

const signingIn = {
  alsoSends: ['signIn'],
  given: signedOut(),
  async reach({ page, renter }) {
    await button(page, 'Sign in').click()
    await fillDetails(page, { email: renter.email, password: PASSWORD })
    return button(page, 'Sign in')
  },
}

const sendingDocuments = {
  kept: true,
  async reach({ page }) {
    await takeDocuments(page)
    await enterLicense(page, 'GY-765432', '31/12/2036')
    return button(page, 'Submit')
  },
  count: async (world) => (await heldOn(world)).submissions.length,
}

const renaming = {
  given: asRenter(),
  open: openProfile,
  reach: ({ page }) => fillFields(page, { 'First name': 'Zoë' }).then(() => button(page, 'Save')),
  count: async (world) => (await me(world)).firstName === 'Zoë',
  done: /Zoë Renter/,
}

export const account = {
  signUp: {
    core: true,
    given: ({ page }) => openApp(page),
    async reach({ page }) {
      await button(page, 'Sign up').click()
      await fillDetails(page, NEWCOMER)
      return button(page, 'Create account')
    },
    alsoSends: ['signIn', 'editProfile'],
    // The phone keeps no password, so the newcomer starts again.
    reopen: ({ page }) => signUp(page),
    count: ({ demo }) => mailsTo(demo, NEWCOMER.email),
    done: /Show us it’s you/,
  },
  signIn: {
    ...signingIn,
    untoldAfterRestart: true,
    count: async (world) => (await heldOn(world)).sessions.length > 1,
    done: HOME,
  },
  addInstall: {
    ...signingIn,
    kept: true,
    silent: true,
    count: async (world) => (await heldOn(world)).rememberedPhones,
  },
  addPushToken: {
    ...signingIn,
    kept: true,
    silent: true,
    count: async (world) => (await heldOn(world)).sessions.filter(({ pushToken }) => pushToken).length,
  },
  signOut: {
    kept: true,
    silent: true,
    given: asRenter(),
    reach: (world) => openProfile(world).then(() => button(world.page, 'Sign out')),
    count: tokenIsRevoked,
  },
  requestResetCode: {
    untoldAfterRestart: true,
    given: signedOut(),
    async reach(world) {
      await signingIn.reach(world)
      await button(world.page, 'Forgot your password?').click()
      return button(world.page, 'Email me a code')
    },
    count: mails,
    done: /Check your email/,
  },
  resetPassword: {
    untoldAfterRestart: true,
    given: signedOut(),
    async reach({ page, demo, renter }) {
      await askForResetCode(page, renter.email)
      await expect.poll(async () => (await demo.mail(renter.email)).at(-1).subject).toMatch(/password/i)
      const code = await demo.codeSentTo(renter.email)
      await fillFields(page, { 'Code from the email': code, 'New password': NEW_PASSWORD })
      return button(page, 'Set password')
    },
    count: tokenIsRevoked,
    done: HOME,
  },
  changePassword: {
    async given(world) {
      const { renter } = await asRenter()(world)
      return { renter: await world.demo.post('/auth/signin', null, { email: renter.email, password: PASSWORD }) }
    },
    open: openProfile,
    async reach({ page }) {
      await row(page, 'Change password').click()
      await fillFields(page, { 'Current password': PASSWORD, 'New password': NEW_PASSWORD })
      return button(page, 'Set password')
    },
    // The token is that of the renter's other phone.
    count: tokenIsRevoked,
    done: /Your password is changed/,
  },
  editProfile: renaming,
  settleKey: { ...renaming, asksAbout: 'editProfile', alsoSends: ['editProfile'] },
  changeEmail: {
    given: asRenter(),
    open: openProfile,
    async reach({ page }) {
      await row(page, 'Change email').click()
      await fillFields(page, { 'New email': NEW_EMAIL, Password: PASSWORD })
      return button(page, 'Email me a code')
    },
    count: ({ demo }) => mailsTo(demo, NEW_EMAIL),
    done: /Confirm your email/i,
  },
  cancelEmailChange: {
    given: asRenter({}, ({ demo, renter }) => demo.post('/me/email', renter, { email: NEW_EMAIL, password: PASSWORD })),
    open: openProfile,
    async reach({ page }) {
      await button(page, 'Confirm your email').click()
      return button(page, 'Keep my current email')
    },
    count: async (world) => (await me(world)).pendingEmail === null,
    done: showsWithout(/Change email/, /Confirm your email/i),
  },
  requestEmailCode: {
    given: asRenter({ status: 'pending', emailConfirmed: false }),
    reach: ({ page }) => button(page, 'Send a new code'),
    count: mails,
    done: /A new code is on its way/,
  },
  confirmEmail: {
    core: true,
    given: asRenter({ status: 'pending', emailConfirmed: false }),
    async reach({ page, demo, renter }) {
      await field(page, 'Code from the email').fill(await demo.codeSentTo(renter.email))
      return button(page, 'Confirm email')
    },
    count: async (world) => (await me(world)).emailConfirmed,
    done: /Your email is confirmed|That’s all we need/,
  },
  uploadPhoto: {
    core: true,
    kept: true,
    given: asRenter({ status: 'draft' }),
    async reach({ page }) {
      await takeDocuments(page, 2)
      await expect(page.getByText('Uploaded', { exact: true })).toHaveCount(2)
      await button(page, 'Take photo: Selfie').click()
      await button(page, 'Take photo').click()
      return button(page, 'Use photo')
    },
    count: async (world) => (await heldOn(world)).photos.length,
    done: /(Uploaded.*){3}/s,
  },
  submitDocuments: {
    ...sendingDocuments,
    core: true,
    given: asRenter({ status: 'draft' }),
    done: /We’re checking your documents/,
  },
  'submitDocuments, a renewal': {
    ...sendingDocuments,
    given: asRenter(),
    open: openProfile,
    async reach(world) {
      await row(world.page, /renew/i).click()
      return sendingDocuments.reach(world)
    },
    done: /checking your new licence|in review/i,
  },
  deleteAccount: {
    given: asRenter(),
    reach: (world) => openProfile(world).then(() => askedFirst(world.page, 'Delete account', 'Delete for good')),
    count: tokenIsRevoked,
    done: WELCOME,
  },
}
