import { adminApi, api } from '@rental/contract'
import { outbox } from '../../src/models/outbox'
import { addApplicant, codeSentTo, documentsForm, signUp, signUpBody } from './accounts'
import { claimSamples } from './claims'
import { addCar, addStation, addUser, CARD, PASSWORD } from './fixtures'
import { addRental, openAlerts } from './rentals'
import { asUpload } from './sheets'

const reason = 'The renter rang'

/**
 * For each write, how to bring the world to where it succeeds. A sample answers `{ who, params, body, headers }`.
 * Payments and photos have tests of their own.
 */
export const writeSamples = (world) => {
  const asRenter = (body) => async () => ({ who: await addUser(world), body })
  const manager = () => addUser(world, { role: 'fleet' })

  const onRental = (prepare) => async () => {
    const rental = await addRental(world)
    return { who: rental.renter, params: { id: rental.booking.id }, body: await prepare(rental) }
  }
  const whileDriving = (prepare) =>
    onRental(async (rental) => {
      await rental.begin()
      return prepare(rental)
    })
  const byStaff = (sample) => async () => {
    const { params, body } = await sample()
    return { who: await manager(), params, body: { reason, ...body } }
  }
  const onApplicant = byStaff(async () => ({ params: { userId: (await addApplicant(world)).id } }))
  const onUser = (status) => byStaff(async () => ({ params: { id: (await addUser(world, { status })).id } }))
  const onCar = (prepare) => async () => {
    const [who, car] = [await manager(), await addCar(world, await addStation(world))]
    return { who, params: { id: car.id }, ...(await prepare(car, who)) }
  }
  const block = { startAt: '2027-02-01T08:00:00Z', endAt: '2027-02-01T12:00:00Z', reason }
  const otherCar = async ({ station }) => ({ carId: (await addCar(world, station)).id })

  const reportBreakdown = async () => {
    const rental = await addRental(world)
    await rental.begin()
    return {
      rental,
      report: (await world.post(`${rental.path}/help-reports`, rental.renter, { kind: 'breakdown' })).body,
    }
  }

  const adminForms = {
    stations: () => ({ name: 'Ogle', address: 'Ogle Airport', lat: 6.8, lng: -58.1 }),
    cars: async () => ({
      ...(await addCar(world, await addStation(world))),
      plate: 'PZZ 1',
      deviceId: 'another tracker',
    }),
    protectionPlans: () => ({ name: 'Full', deductible: 0, pricePerDay: 3000 }),
    extras: () => ({ kind: 'baby_seat', label: 'Booster', unitPrice: 300, perDay: true, maxQty: 1 }),
    holidays: () => ({ date: '2027-02-23', name: 'Republic Day' }),
  }
  const adminSamples = Object.entries(adminForms).flatMap(([name, form]) => {
    const { create, edit, remove } = adminApi[name]
    const onRecord = async () => {
      const [who, body] = [await manager(), await form()]
      return { who, body, params: { id: (await world.post(create.path, who, body)).body.id } }
    }
    return [
      [create, async () => ({ who: await manager(), body: await form() })],
      [edit, onRecord],
      [remove, onRecord],
    ]
  })

  const samples = {
    settleKey: async () => ({ who: await addUser(world), params: { key: 'never sent' } }),
    signUp: () => ({ body: signUpBody() }),
    signIn: async () => ({ body: { email: (await addUser(world)).email, password: PASSWORD } }),
    setCompany: asRenter({ company: { name: 'Timber Ltd', address: 'Linden' } }),
    signOut: asRenter(),
    requestResetCode: async () => ({ body: { email: (await addUser(world)).email } }),
    async resetPassword() {
      const { email } = await addUser(world)
      await world.post('/auth/reset-code', null, { email })
      return { body: { email, code: await codeSentTo(world, { email }), password: 'another password' } }
    },
    editProfile: asRenter({ firstName: 'Anna' }),
    changeEmail: asRenter({ email: 'new@example.test', password: PASSWORD }),
    cancelEmailChange: asRenter(),
    requestEmailCode: async () => ({ who: await signUp(world) }),
    async confirmEmail() {
      const who = await signUp(world)
      return { who, body: { code: await codeSentTo(world, who) } }
    },
    changePassword: asRenter({ password: PASSWORD, newPassword: 'another password' }),
    addInstall: asRenter({ installId: 'an-install-of-the-app-on-a-phone' }),
    addPushToken: asRenter({ token: 'ExponentPushToken[phone]' }),
    deleteAccount: asRenter(),
    async submitDocuments() {
      const who = await signUp(world)
      return { who, body: await documentsForm(world, who) }
    },
    replaceCard: asRenter({ card: CARD }),
    removeCard: asRenter(),

    cancel: onRental(() => ({})),
    replace: onRental(async (rental) => {
      await world.patch(`/admin/cars/${rental.car.id}`, await manager(), { status: 'maintenance' })
      return otherCar(rental)
    }),
    startCheckIn: onRental(async ({ atStart, position }) => {
      await atStart()
      return { position }
    }),
    inspect: onRental(async (rental) => {
      await rental.atStart()
      await rental.startCheckIn()
      return { phase: 'check_in', photoKeys: await rental.photos(), fuelPercent: 80, odometer: 20_000, damages: [] }
    }),
    correctInspection: whileDriving(() => ({ damages: [{ x: 0.5, y: 0.5, note: 'Crack' }] })),
    sendCommand: whileDriving(({ booking, position }) => ({ bookingId: booking.id, action: 'lock', position })),
    endRental: whileDriving(({ position }) => ({ position })),
    resumeRental: whileDriving((rental) => rental.end().then(() => ({}))),
    askForHelp: whileDriving(() => ({ kind: 'breakdown' })),
    async addHelpPhotos() {
      const { rental, report } = await reportBreakdown()
      const params = { id: report.bookingId, reportId: report.id }
      return { who: rental.renter, params, body: { photoKeys: await rental.photos() } }
    },

    approve: onApplicant,
    reject: onApplicant,
    resend: byStaff(async () => {
      await signUp(world)
      const [{ id }] = await world.db.update(outbox).set({ attempts: 1, lastError: 'Mailbox full' }).returning()
      return { params: { id } }
    }),
    dismissAlert: byStaff(async () => {
      await reportBreakdown()
      return { params: { id: (await openAlerts(world))[0].id } }
    }),
    staffCommand: byStaff(whileDriving(() => ({ action: 'lock' }))),
    moveBooking: byStaff(onRental(otherCar)),
    staffCancel: byStaff(onRental(() => ({}))),
    waiveRental: byStaff(whileDriving(() => ({}))),
    staffComplete: byStaff(whileDriving(() => ({ kmEnd: 20_000 }))),
    refundPart: byStaff(whileDriving((rental) => rental.finish().then(() => ({ amount: 3000 })))),
    ...claimSamples(world),
    carCommand: onCar(() => ({ body: { action: 'lock', reason } })),
    addBlock: onCar(() => ({ body: block })),
    removeBlock: onCar(async ({ id }, who) => ({
      params: { id, blockId: (await world.post(`/admin/cars/${id}/blocks`, who, block)).body.id },
    })),
    importCars: onCar(({ plate }) => asUpload(`Plate,Seats\n${plate},4`)),
    correctEmail: byStaff(async () => ({
      params: { id: (await signUp(world)).id },
      body: { email: 'right@example.test' },
    })),
    addStaff: async () => ({ who: await manager(), body: signUpBody({ role: 'agent' }) }),
    removeStaff: byStaff(async () => ({ params: { id: (await manager()).id } })),
    suspendUser: onUser('approved'),
    reinstateUser: onUser('suspended'),
  }

  return new Map([...Object.entries(samples).map(([name, sample]) => [api[name], sample]), ...adminSamples])
}
