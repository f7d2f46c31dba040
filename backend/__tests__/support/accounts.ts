import request from 'supertest'
import { newId } from '../../src/utils/ids'
import { checkAgainstContract } from './contractCheck'
import { PASSWORD } from './fixtures'
import { anyPhoto } from './pictures'

export const signUpBody = (changes = {}) => ({
  email: `${newId()}@example.test`,
  password: PASSWORD,
  firstName: 'Test',
  lastName: 'Renter',
  phone: '600 1234',
  birthDate: '1990-05-26',
  ...changes,
})

/** A draft renter, with a `token`. */
export const signUp = async (world, changes = {}) => {
  const { status, body } = await world.post('/auth/signup', null, signUpBody(changes))
  expect(status).toBe(201)
  return { ...body.user, token: body.token }
}

export const tryToUpload = async (world, who, file, headers = {}) => {
  const response = await request(world.url)
    .post('/media')
    .set({ Authorization: `Bearer ${who.token}`, ...headers })
    .attach('file', file, 'photo.jpg')
  checkAgainstContract('post', '/media', response)
  return response
}

/** Answers the image key. */
export const upload = async (world, who, file) => {
  const { status, body } = await tryToUpload(world, who, file ?? (await anyPhoto()))
  expect(status).toBe(201)
  return body.imageKey
}

/** The body of `POST /me/documents`, with three fresh uploads. */
export const documentsForm = async (world, who, changes = {}) => {
  const [idCardKey, licenseKey, selfieKey] = await Promise.all([1, 2, 3].map(() => upload(world, who)))
  return { idCardKey, licenseKey, selfieKey, licenseNumber: `DL-${newId()}`, licenseExpiry: '2035-01-01', ...changes }
}

export const submitDocuments = async (world, who, changes = {}) => {
  const form = await documentsForm(world, who, changes)
  const { status, body } = await world.post('/me/documents', who, form)
  expect(status).toBe(200)
  return { ...body, token: who.token, form }
}

export const addApplicant = async (world, changes = {}, formChanges = {}) =>
  submitDocuments(world, await signUp(world, changes), formChanges)

/** Delivers what is due, then reads an inbox. */
export const mailTo = async (world, { email }) => {
  await world.jobs.runDue()
  return (await world.get(`/demo/mail?to=${email}`)).body.items
}

/** What an address has received besides its confirmation codes. */
export const newsTo = async (world, who) =>
  (await mailTo(world, who)).filter(({ subject }) => subject !== 'Confirm your email address')

/** The code in the newest email to an address. */
export const codeSentTo = async (world, who) => (await mailTo(world, who)).at(-1).text.match(/\d{6}/)[0]

export const confirmAddress = async (world, who) => {
  const { status, body } = await world.post('/me/email/confirm', who, { code: await codeSentTo(world, who) })
  expect(status).toBe(200)
  return { ...who, ...body }
}

export const pushesTo = async (world, token) => {
  await world.jobs.runDue()
  return (await world.get(`/demo/push?token=${token}`)).body.items
}

export const countStatuses = async (times, call) => {
  const counts = {}
  for (const { status } of await Promise.all(Array.from({ length: times }, call))) {
    counts[status] = (counts[status] ?? 0) + 1
  }
  return counts
}

export const otherThan = (code) => (code === '000000' ? '000001' : '000000')
