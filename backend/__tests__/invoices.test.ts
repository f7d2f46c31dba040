import { sql } from 'drizzle-orm'
import { cars } from '../src/models/cars'
import { invoices } from '../src/models/invoices'
import { users } from '../src/models/users'
import { invoicePdf } from '../src/services/invoices/pdf'
import { mailTo } from './support/accounts'
import { useBooks } from './support/books'
import { addCar, addUser, book } from './support/fixtures'
import { CARDS, keyed, moved } from './support/money'
import { readPdf } from './support/pdf'
import { useWorld } from './support/world'

const world = useWorld()
const shop = useBooks(world)

const COMPANY = { name: 'Essequibo Timber & Sons', address: '12 Main Street, Georgetown', vatNumber: '110-222-333' }

const pdfOf = async ({ pdfPath }, who = shop.manager) => (await world.get(pdfPath, who)).body
const textOf = async (invoice) => (await readPdf(await pdfOf(invoice))).text
const setCompany = (company) => world.put('/me/company', shop.renter, { company }, keyed())
const missingFrom = (text, parts) => parts.filter((part) => !text.includes(part))

describe('an invoice', () => {
  test('is issued when a booking closes, and shows all that a tax invoice must', async () => {
    await setCompany(COMPANY)
    const listed = await shop.invoicesOf(await shop.rent(), shop.renter)
    expect(listed).toMatchObject([{ kind: 'invoice', number: 1, tax: 4130, total: 33_630 }])

    const { type, headers, body } = await world.get(listed[0].pdfPath, shop.renter)
    expect([type, headers['content-disposition']]).toEqual(['application/pdf', 'attachment; filename="invoice-1.pdf"'])
    expect(
      missingFrom((await readPdf(body)).text, [
        'Tax Invoice No. 1',
        'Issued on 14 Jan 2027',
        'Self Service Car Rental Water Street, Georgetown, Guyana VAT number DEMO-000000',
        'Essequibo Timber & Sons 12 Main Street, Georgetown VAT number 110-222-333 Test Renter',
        'Toyota Axio',
        shop.car.plate,
        '12 Jan 2027, 11:00 AM to 14 Jan 2027, 11:00 AM',
        'Car rental (hours) 48 GY$24,000',
        'GY$29,500',
        'GY$4,130',
        'Total GY$33,630',
      ]),
    ).toEqual([])
  })

  test('is not listed while the booking is open', async () => {
    expect(await shop.invoicesOf((await shop.confirm()).body)).toEqual([])
  })

  test('keeps every byte after a refund and after the renter, the company, the car and the operator change', async () => {
    await setCompany(COMPANY)
    const booking = await shop.rent()
    const [invoice] = await shop.invoicesOf(booking)
    const before = await pdfOf(invoice)

    await world.setClock('2027-02-01T09:00:00-04:00')
    await shop.refund(booking, 1140)
    await setCompany({ ...COMPANY, name: 'Another' })
    await world.db.update(users).set({ lastName: 'Renamed' })
    await world.db.update(cars).set({ plate: 'PZZ 1', model: 'Another' })
    world.deps.settings.operator.name = 'Another'

    expect((await shop.invoicesOf(booking))[0]).toEqual(invoice)
    expect((await pdfOf(invoice)).equals(before)).toBe(true)
  })

  test.each([
    'update invoices set tax = 0, total = subtotal',
    "update invoices set renter_name = 'Someone Else'",
    "update invoices set renter_name = null, car_plate = 'PZZ 1'",
    'delete from invoices',
  ])('is guarded by the database against: %s', async (statement) => {
    await shop.rent()
    await expect(world.db.execute(sql.raw(statement))).rejects.toMatchObject({
      cause: { message: 'invoices is append-only' },
    })
  })

  test('is for its renter and fleet managers only', async () => {
    const booking = await shop.rent()
    const [{ pdfPath }] = await shop.invoicesOf(booking)
    const stranger = await addUser(world)
    const others = [
      stranger,
      await addUser(world, { role: 'agent' }),
      await addUser(world, { role: 'fleet', status: 'suspended' }),
    ]
    for (const path of [pdfPath, `/bookings/${booking.id}/invoices`]) {
      const answers = await Promise.all([null, ...others].map((who) => world.get(path, who)))
      expect(answers.map(({ status }) => status)).toEqual([401, 404, 404, 404])
    }
    const own = await book(
      world,
      stranger,
      shop.order({ startAt: '2027-01-20T12:00:00Z', endAt: '2027-01-21T12:00:00Z' }),
    )
    for (const number of ['1', 'one', '99999999999999999999', '%00']) {
      expect((await world.get(`/bookings/${own.id}/invoices/${number}/pdf`, stranger)).status).toBe(404)
    }
  })
})

describe('a credit note', () => {
  test('is issued once for each refund, and the receipt becomes a statement with the final total', async () => {
    const booking = await shop.rent()
    const receipt = async () => (await world.get(`/bookings/${booking.id}/receipt`, shop.renter)).body
    expect(await receipt()).toMatchObject({ title: 'Tax Invoice', total: 33_630 })
    const key = keyed()
    await shop.refund(booking, 1140, key)
    await shop.refund(booking, 1140, key)
    expect((await shop.refund(booking, 40_000)).status).toBe(400)
    const { body: file } = await shop.refund(booking, 2280)

    const listed = await shop.invoicesOf(booking)
    expect(listed).toMatchObject([
      { kind: 'invoice', number: 1, tax: 4130, total: 33_630 },
      { kind: 'credit_note', number: 2, credits: 1, tax: 140, total: 1140 },
      { kind: 'credit_note', number: 3, credits: 1, tax: 280, total: 2280 },
    ])
    expect([file.finalTotal, await receipt()]).toMatchObject([
      30_210,
      { title: 'Statement', number: 1, tax: 3710, total: 30_210 },
    ])
    expect(
      missingFrom(await textOf(listed[2]), [
        'Tax Credit Note No. 3',
        shop.car.plate,
        '12 Jan 2027, 11:00 AM to 14 Jan 2027, 11:00 AM',
        'Total credited GY$2,280',
        'This lowers Tax Invoice 1 of 14 Jan 2027 from GY$32,490 to GY$30,210',
      ]),
    ).toEqual([])

    const page = (await world.get(`/bookings/${booking.id}/invoices?limit=2`, shop.renter)).body
    const rest = (await world.get(`/bookings/${booking.id}/invoices?cursor=${page.next}`, shop.renter)).body
    expect([...page.items, ...rest.items]).toEqual(listed)
  })

  test('is issued when a debt is lowered, though no money moves', async () => {
    const booking = await shop.rent({ card: CARDS.bookingOnly, km: 550 })
    const before = await moved(world)
    expect((await shop.refund(booking, 1140)).body.balanceDue).toBe(5700)
    expect(await shop.invoicesOf(booking)).toMatchObject([{ total: 40_470 }, { kind: 'credit_note', total: 1140 }])
    expect(await moved(world)).toEqual(before)
  })

  test('shares a series with no gap, whatever is issued or refused at the same moment', async () => {
    const later = { startAt: '2027-01-16T12:00:00Z', endAt: '2027-01-17T12:00:00Z' }
    const cancellations = []
    for (let count = 0; count < 3; count += 1) {
      const renter = await addUser(world)
      const { id } = await book(world, renter, shop.order({ ...later, carId: (await addCar(world, shop.station)).id }))
      cancellations.push(() => world.post(`/bookings/${id}/cancel`, renter))
    }
    const booking = await shop.rent()

    await Promise.all(cancellations.flatMap((cancel) => [cancel(), shop.refund(booking, 15_000)]))

    const numbers = (await world.db.select().from(invoices).orderBy(invoices.number)).map(({ number }) => number)
    expect(numbers).toEqual([1, 2, 3, 4, 5, 6])
  })
})

describe('by email', () => {
  const filesSentTo = async (who) =>
    (await mailTo(world, who)).flatMap(({ subject, attachments }) => attachments.map((file) => ({ subject, ...file })))

  test('each document is attached as the PDF that the app gives', async () => {
    const booking = await shop.rent()
    await shop.refund(booking, 1140)
    await world.post(`/claims/${(await shop.claim(booking, 'damage', 20_000)).id}/pay`, shop.renter, {}, keyed())
    const contents = await Promise.all(
      (await shop.invoicesOf(booking)).map(async (each) => (await pdfOf(each)).toString('base64')),
    )

    const files = Object.fromEntries((await filesSentTo(shop.renter)).map((file) => [file.filename, file]))
    expect(files).toMatchObject({
      'invoice-1.pdf': { subject: 'Tax Invoice 1', contentType: 'application/pdf', content: contents[0] },
      'credit-note-2.pdf': { subject: 'Tax Credit Note 2', content: contents[1] },
      'invoice-3.pdf': { content: contents[2] },
    })
  })

  test('none goes to an address that is not confirmed', async () => {
    await shop.rent()
    await world.db.update(users).set({ emailConfirmed: false })
    expect(await mailTo(world, shop.renter)).not.toEqual([])
    expect(await filesSentTo(shop.renter)).toEqual([])
  })
})

describe('in a PDF', () => {
  let row
  beforeEach(async () => {
    await shop.rent()
    ;[row] = await world.db.select().from(invoices)
  })
  const draw = async (changes) => readPdf(await invoicePdf(world.deps, { ...row, ...changes }))

  test('a name in any script that the font covers reads back as it was typed', async () => {
    // Ż is drawn from Z, and ğ from g: a letter that was first met as part of another must still read back.
    const names = [
      'Łukasz Żółć',
      'Zoë D’Aguiar',
      'Nguyễn Thị Hồng',
      'Дмитрий Ёлкин',
      'Γιώργος Παπάς',
      'דוד כהן',
      'محمد بن سعيد',
      '(a) \\ <b> %{x}',
    ]
    for (const renterName of names) {
      const { text } = await draw({ renterName })
      expect(text).toContain(renterName)
      expect(text).not.toContain('Unicode')
    }
    expect((await draw({ renterName: 'José'.normalize('NFD') })).text).toContain('José')
  })

  test('a character that the font lacks is given by its code, with a note', async () => {
    const { text } = await draw({ renterName: '李 Wei 𠮷' })
    expect(missingFrom(text, ['[U+674E] Wei [U+20BB7]', 'A code such as [U+674E] is the Unicode number'])).toEqual([])
  })

  test('the longest texts and many lines run on to further pages, and nothing is lost', async () => {
    const lines = Array.from({ length: 40 }, (_none, index) => ({ label: `Extra ${index}.`, qty: 1, amount: 1 }))
    const { pages, text } = await draw({
      lines,
      company: { name: 'Ш'.repeat(120), address: '李'.repeat(200), vatNumber: '' },
    })
    expect(pages).toBeGreaterThan(1)
    expect([text.match(/Ш/g).length, text.match(/\[U\+674E]/g).length]).toEqual([120, 201])
    expect(missingFrom(text, [...lines.map(({ label }) => label), 'Total GY$33,630'])).toEqual([])
  })
})

describe('a company', () => {
  const company = async () => (await world.get('/me/company', shop.renter)).body.company

  test('is tidied as it is pasted, needs no VAT number, and can be removed', async () => {
    expect(await company()).toBeNull()
    await setCompany({
      name: '  Timber  Ltd ',
      address: '12 Main Street,\r\nGeorgetown',
      vatNumber: ' \u200E110 222\n',
    })
    expect(await company()).toEqual({ name: 'Timber Ltd', address: COMPANY.address, vatNumber: '110 222' })
    await setCompany({ name: 'Timber Ltd', address: 'Linden' })
    expect(await company()).toMatchObject({ vatNumber: '' })
    expect((await setCompany({ name: ' ', address: 'Linden' })).status).toBe(400)
    await setCompany(null)
    expect(await company()).toBeNull()
  })

  test('is in the download of personal data, and deletion takes it and the name off every document', async () => {
    await setCompany(COMPANY)
    const booking = await shop.rent()
    await shop.refund(booking, 1140)
    await world.post(`/claims/${(await shop.claim(booking, 'damage', 20_000)).id}/pay`, shop.renter, {}, keyed())
    const named = { company: COMPANY }
    expect((await world.get('/me/export', shop.renter)).body).toMatchObject({
      ...named,
      invoices: [named, named, named],
    })

    expect((await world.delete('/me', shop.renter)).status).toBe(204)
    await shop.refund(booking, 1140)

    const texts = await Promise.all((await shop.invoicesOf(booking)).map(textOf))
    expect(texts).toEqual(Array(4).fill(expect.stringContaining('Name removed when the account was deleted')))
    const paths = [
      `/admin/bookings/${booking.id}/receipt`,
      '/admin/reports/month.csv?month=2027-01',
      '/admin/ledger.csv',
    ]
    const answers = await Promise.all(paths.map(async (path) => (await world.get(path, shop.manager)).text))
    expect([...texts, ...answers].join()).not.toMatch(/Test Renter|Essequibo|Main Street|110-222/)
  })
})
