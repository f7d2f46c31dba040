import { expect } from '@playwright/test'
import { randomUUID } from 'node:crypto'
import sharp from 'sharp'
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../backend/demo/accounts'
import { positionNear } from './phone'

/** A Tuesday, 09:00 in Guyana. Every test starts here, on a frozen clock. */
export const NOW = new Date('2027-01-12T09:00:00-04:00')

export const minutesOn = (minutes, from = NOW) => new Date(new Date(from).getTime() + minutes * 60_000).toISOString()

export const PASSWORD = DEMO_PASSWORD

export const CARD = { number: '4242 4242 4242 4242', expiry: '12/35', cvv: '123', name: 'Test Renter' }

const CODE = /Your code: (\d{6})/

const drawNoise = () =>
  sharp({
    create: {
      width: 640,
      height: 480,
      channels: 3,
      background: 'gray',
      noise: { type: 'gaussian', mean: 128, sigma: 30 },
    },
  })
    .jpeg()
    .toBuffer()

// Drawn once for each worker, as that takes longer than the upload.
let noisePhoto
const somePhoto = () => (noisePhoto ??= drawNoise())

/** Calls the demo's API as `who` (anything with a token, or null). It answers the body, and throws at a refusal. */
const clientFor = (url) => {
  const call =
    (method) =>
    async (path, who, body, headers = {}) => {
      const isForm = body instanceof FormData
      const response = await fetch(url + path, {
        method,
        headers: {
          ...(who && { Authorization: `Bearer ${who.token}` }),
          ...(!isForm && { 'Content-Type': 'application/json' }),
          ...headers,
        },
        body: isForm ? body : JSON.stringify(body),
      })
      const text = await response.text()
      if (!response.ok) {
        throw new Error(`${method} ${path} answered ${response.status}: ${text}`)
      }
      return text && JSON.parse(text)
    }
  return { get: call('GET'), post: call('POST'), put: call('PUT'), patch: call('PATCH'), delete: call('DELETE') }
}

/** Gets a test to where its subject begins, over HTTP and without the screens. */
export const shortcutsFor = (url) => {
  const api = clientFor(url)
  const list = async (path, who) => (await api.get(path, who)).items
  const withToken = ({ user, token }) => ({ ...user, token })

  // Checking a password is slow on purpose, so the shortcuts sign each member of staff in once.
  const staffSessions = {}
  const staff = async (role) => (staffSessions[role] ??= await demo.signIn(role))

  const demo = {
    url,
    ...api,
    list,
    setClock: (now, running = false) => api.put('/demo/clock', null, { now, running }),
    mail: (to) => list(`/demo/mail?to=${encodeURIComponent(to)}`),
    pushes: (token = '') => list(`/demo/push${token && `?token=${encodeURIComponent(token)}`}`),
    payments: () => list('/demo/payments'),
    car: (carId) => api.get(`/demo/cars/${carId}`),
    setCar: (carId, changes) => api.patch(`/demo/cars/${carId}`, null, changes),

    /** The seeded `renter`, `agent` or `fleet`. */
    signIn: async (role) =>
      withToken(await api.post('/auth/signin', null, { email: DEMO_ACCOUNTS[role].email, password: PASSWORD })),

    uploadPhotos: (who, count) =>
      Promise.all(
        Array.from({ length: count }, async () => {
          const form = new FormData()
          form.set('file', new Blob([await somePhoto()], { type: 'image/jpeg' }), 'photo.jpg')
          return (await api.post('/media', who, form)).imageKey
        }),
      ),

    /** Waits for an email to this address that has a code, and answers the newest such code. */
    async codeSentTo(address) {
      const newest = async () => (await demo.mail(address)).findLast(({ text }) => CODE.test(text))?.text.match(CODE)[1]
      await expect.poll(newest, { intervals: [50] }).toBeDefined()
      return newest()
    },

    async sendDocuments(renter, licenseExpiry) {
      const [idCardKey, licenseKey, selfieKey] = await demo.uploadPhotos(renter, 3)
      const license = { licenseNumber: 'GY-123456', licenseExpiry }
      await api.post('/me/documents', renter, { idCardKey, licenseKey, selfieKey, ...license })
    },

    /** A new renter who is `draft`, `pending`, `rejected` or, unless told otherwise, `approved` and confirmed. */
    async addRenter({
      emailConfirmed = true,
      status = 'approved',
      licenseExpiry = '2035-01-01',
      reason = 'The licence photo is blurred.',
      ...profile
    } = {}) {
      const renter = withToken(
        await api.post('/auth/signup', null, {
          email: `${randomUUID().slice(0, 8)}@example.test`,
          password: PASSWORD,
          firstName: 'Test',
          lastName: 'Renter',
          phone: '600 1234',
          birthDate: '1990-05-26',
          ...profile,
        }),
      )
      if (emailConfirmed) {
        await api.post('/me/email/confirm', renter, { code: await demo.codeSentTo(renter.email) })
      }
      if (status !== 'draft') {
        await demo.sendDocuments(renter, licenseExpiry)
      }
      if (status === 'approved' || status === 'rejected') {
        const decision = status === 'approved' ? 'approve' : 'reject'
        await api.post(`/reviews/${renter.id}/${decision}`, await staff('agent'), { reason })
      }
      return { ...(await api.get('/me', renter)), token: renter.token }
    },

    /** The Axio at Stabroek Market on the Standard plan, for 48 hours from two hours on: 33,630 with both extras. */
    async order(who, { withExtras = false, ...changes } = {}) {
      const [cars, plans, extras] = await Promise.all([
        list('/admin/cars', await staff('fleet')),
        list('/protection-plans', who),
        list('/extras', who),
      ])
      return {
        carId: cars.find((car) => car.plate === 'PAD 4172').id,
        startAt: minutesOn(120),
        endAt: minutesOn(48 * 60, changes.startAt ?? minutesOn(120)),
        protectionPlanId: plans.find((plan) => plan.name === 'Standard').id,
        extras: withExtras ? extras.map((extra) => ({ extraId: extra.id, qty: 1 })) : [],
        ...changes,
      }
    },

    async book(renter, { card = CARD, ...changes } = {}) {
      const order = await demo.order(renter, changes)
      const { total } = await api.post('/quotes', renter, order)
      return api.post(
        '/bookings',
        renter,
        { ...order, expectedTotal: total, card },
        { 'Idempotency-Key': randomUUID() },
      )
    },

    async inspect(renter, booking, phase, changes = {}) {
      const { odometer, fuelPercent } = await demo.car(booking.carId)
      return api.post(`/bookings/${booking.id}/inspections`, renter, {
        phase,
        photoKeys: await demo.uploadPhotos(renter, 5),
        odometer,
        fuelPercent,
        ...changes,
      })
    },

    /** Moves the clock to the booking's start, and completes check-in. */
    async checkIn(renter, booking, changes = {}) {
      await demo.setClock(booking.startAt)
      await api.post(`/bookings/${booking.id}/check-in`, renter, { position: positionNear(booking.station) })
      return demo.inspect(renter, booking, 'check_in', changes)
    },

    /** Locks or unlocks from beside the car, and waits for its answer. */
    async command(renter, booking, action) {
      const { id } = await api.post('/lock/commands', renter, {
        bookingId: booking.id,
        action,
        position: positionNear(await demo.car(booking.carId)),
      })
      return api.get(`/lock/commands/${id}?waitMs=20000`, renter)
    },

    async startRental(renter, changes = {}) {
      const booking = await demo.book(renter, changes)
      await demo.checkIn(renter, booking)
      await demo.command(renter, booking, 'unlock')
      return api.get(`/bookings/${booking.id}`, renter)
    },

    async finishRental(renter, booking, changes = {}) {
      await api.post(`/bookings/${booking.id}/end`, renter, { position: positionNear(booking.station) })
      await demo.inspect(renter, booking, 'check_out', changes)
      await demo.command(renter, booking, 'lock')
      return api.get(`/bookings/${booking.id}`, renter)
    },
  }
  return demo
}
