import { sql } from 'drizzle-orm'
import { codeSentTo, submitDocuments } from './support/accounts'
import { addUser, book } from './support/fixtures'
import { keyed } from './support/money'
import { addRental } from './support/rentals'
import { useWorld } from './support/world'

const world = useWorld()

test('the file has the profile, documents, rentals, money, positions and what staff noted, and nothing of others', async () => {
  const rental = await addRental(world)
  const { renter, booking, fleet } = rental
  const manager = await addUser(world, { role: 'fleet', firstName: 'Staffname' })
  const other = await addUser(world, { firstName: 'Othername' })
  const othersBooking = await book(
    world,
    other,
    fleet.order({ startAt: rental.fromEnd(600), endAt: rental.fromEnd(660) }),
  )
  const { form } = await submitDocuments(world, renter)
  await world.post(`/reviews/${renter.id}/reject`, manager, { reason: 'Glare on the card' })
  await rental.begin()
  await world.post(`${rental.path}/help-reports`, renter, { kind: 'breakdown', note: 'Flat tyre' })
  await rental.finish()
  await world.post(`/admin/bookings/${booking.id}/refund`, manager, { amount: 1000, reason: 'Dirty seats' }, keyed())
  await world.post(`/admin/users/${renter.id}/suspend`, manager, { reason: 'Smoked in the car' })

  const { body, text, headers } = await world.get('/me/export', renter)

  expect(headers).toMatchObject({
    'content-disposition': 'attachment; filename="my-data.json"',
    'cache-control': 'no-store',
  })
  expect(body).toMatchObject({
    profile: { email: renter.email, phone: renter.phone, birthDate: renter.birthDate, card: { last4: '4242' } },
    sessions: [{ pushToken: expect.stringContaining('ExponentPushToken') }],
    submissions: [{ approved: false, reason: 'Glare on the card' }],
    staffActions: [{ action: 'suspend', reason: 'Smoked in the car' }],
    cardConsents: [expect.anything()],
    paymentAttempts: [{ state: 'succeeded' }],
    bookings: [
      {
        id: booking.id,
        helpReports: [{ note: 'Flat tyre' }],
        receipt: { total: 32_630 },
        condition: { checkIn: { fuelPercent: 80 }, checkOut: { fuelPercent: 80 } },
        commands: [{ action: 'unlock', position: rental.position }, { action: 'lock' }],
        ledger: expect.arrayContaining([expect.objectContaining({ kind: 'refund', amount: 1000 })]),
        actions: [{ reason: 'Dirty seats' }, { action: 'suspend' }],
      },
    ],
  })
  expect(body.photos).toHaveLength(13)
  const license = body.submissions[0].documents.find(({ kind }) => kind === 'license')
  expect(license).toMatchObject({
    licenseNumber: form.licenseNumber,
    photo: `data:image/jpeg;base64,${world.storedPhotos.get(`${form.licenseKey}.full`).toString('base64')}`,
  })
  const { rows } = await world.db.execute(sql`select payment_customer_id as token from users where id = ${renter.id}`)
  for (const secret of ['Staffname', 'Othername', other.id, othersBooking.id, renter.passwordHash, rows[0].token]) {
    expect(text).not.toContain(secret)
  }
})

test('the file gives away no code that waits to be emailed', async () => {
  const renter = await addUser(world, { emailConfirmed: false })
  await world.post('/me/email/code', renter)
  const { body, text } = await world.get('/me/export', renter)
  expect(body.unsentMessages).toMatchObject([{ subject: 'Confirm your email address' }])
  expect(text).not.toMatch(new RegExp(`\\b${await codeSentTo(world, renter)}\\b`))
})

test('every table that refers to a user is one that the file was written for', async () => {
  const { rows } = await world.db.execute(sql`
    select distinct conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass order by 1`)
  const exported = [
    'acceptances',
    'alerts',
    'attempts',
    'card_consents',
    'help_reports',
    'bookings',
    'document_looks',
    'claims',
    'claim_events',
    'companies',
    'command_senders',
    'identity_documents',
    'installs',
    'outbox',
    'sessions',
    'staff_actions',
    'submissions',
    'uploads',
  ]
  const onlyDigestsOfCodes = ['email_codes', 'reset_codes']
  expect(rows.map(({ name }) => name).sort()).toEqual([...exported, ...onlyDigestsOfCodes].sort())
})
