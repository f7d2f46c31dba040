import { parse } from 'csv-parse/sync'
import { stringify } from 'csv-stringify/sync'
import fc from 'fast-check'
import { keepAsText, readText } from '../src/services/sheets/cells'
import { addCar, addStation, addUser } from './support/fixtures'
import { keyed } from './support/money'
import { asUpload, rowsXml, workbookOf } from './support/sheets'
import { useWorld } from './support/world'

const world = useWorld()

let manager
let station
beforeEach(async () => {
  manager = await addUser(world, { role: 'fleet' })
  station = await addStation(world)
})

const HEADINGS =
  'Plate,Model,Station,Seats,Transmission,Fuel,Hourly rate,Daily rate,Km per day included,Extra km rate,Device ID,Key hint,In maintenance,Insurance expiry'.split(
    ',',
  )
const carRow = (changes = {}) => {
  const cells = [
    'PAD 4172',
    'Citroën C3',
    'Stabroek Market',
    5,
    'auto',
    'petrol',
    2000,
    12_000,
    200,
    60,
    356307042441013,
    'Driver’s door, low',
    'no',
    '2027-03-31',
  ]
  return cells.map((cell, index) => changes[HEADINGS[index]] ?? cell)
}
const csv = (rows, options) => stringify([HEADINGS, ...rows], options)
const CLEAN = csv([carRow()])

const send = (content, query = '', key = {}) => {
  const { body, headers } = asUpload(content)
  return world.post(`/admin/cars/import${query}`, manager, body, { ...headers, ...key })
}
const preview = async (content, more = '') => (await send(content, `?preview=true${more}`)).body
const cars = async () => (await world.get('/admin/cars', manager)).body.items
const exported = async () => (await world.get('/admin/cars.csv', manager)).text
const problem = (row, column, words) => ({ row, column, message: expect.stringContaining(words) })

test('a preview stores nothing, an import adds the cars, and the same file again changes none', async () => {
  expect(await preview(CLEAN)).toMatchObject({ created: 1, updated: 0 })
  expect(await cars()).toEqual([])
  expect((await send(CLEAN)).body).toMatchObject({ created: 1, updated: 0 })
  expect(await cars()).toMatchObject([
    {
      plate: 'PAD 4172',
      model: 'Citroën C3',
      stationId: station.id,
      dailyRate: 12_000,
      deviceId: '356307042441013',
      keyHint: 'Driver’s door, low',
      status: 'available',
      insuranceExpiry: '2027-03-31',
      fitnessExpiry: null,
    },
  ])
  expect((await send(CLEAN)).body).toMatchObject({ created: 0, updated: 0, unchanged: 1 })
})

test('two columns raise a price, and leave everything else', async () => {
  await send(CLEAN)
  const [before] = await cars()
  expect((await send('plate,Notes,dailyRate\npad-4172,New tyres,13000')).body).toMatchObject({
    updated: 1,
    changes: [{ row: 2, plate: 'PAD 4172', cells: [{ column: 'Daily rate', before: '12000', after: '13000' }] }],
    ignoredColumns: ['Notes'],
  })
  expect(await cars()).toEqual([{ ...before, dailyRate: 13_000 }])
})

test('a file as people really save it gives the same result as a clean one', async () => {
  await send(CLEAN)
  const spelled = (heading, spellings) => spellings.map((text) => [text, csv([carRow({ [heading]: text })])])
  const typed = carRow({ 'Insurance expiry': new Date('2027-03-31'), 'Daily rate': 12_000.000000000002 })
  const files = [
    ['semicolons', `sep=;\r\n${csv([carRow({ 'Daily rate': '12.000' })], { delimiter: ';' })}`],
    ['Windows-1252', Buffer.from(CLEAN.replace('’', '\x92'), 'latin1')],
    ['UTF-16 with tabs', Buffer.from(`\uFEFF${csv([carRow()], { delimiter: '\t' })}`, 'utf16le')],
    ['a title and empty rows', `Our "best" cars; 2027\n\n${CLEAN.replaceAll('\n', '\r\n,,\r\n\r\n')}`],
    [
      'capitals',
      stringify([
        HEADINGS.map((text) => ` ${text.toUpperCase()} `),
        carRow({
          Plate: 'pad4172',
          Station: 'STABROEK  market',
          Transmission: 'Automatic',
          Fuel: 'PETROL',
          'In maintenance': 'FALSE',
        }),
      ]),
    ],
    ['headings again, and sums', `${CLEAN}${HEADINGS}\nTotal,,,5`],
    ['columns in another order', stringify([HEADINGS.toReversed(), carRow().toReversed()])],
    [
      'the second sheet of a workbook',
      workbookOf(rowsXml([['Notes']]), `${rowsXml([['Cars'], [], HEADINGS, typed])}<row r="1048576"/>`),
    ],
    ...spelled('Daily rate', [
      '12,000',
      'GY$12,000',
      'G$ 12,000.00',
      '$12000',
      '12 000 GYD',
      '12\u00a0000',
      '12.000,00',
      '12000.0',
    ]),
    ...spelled('Insurance expiry', [
      '31/03/2027',
      '3/31/27',
      '31.3.2027',
      '31-Mar-27',
      'March 31st, 2027',
      'Wednesday, 31 MARCH 2027',
      '2027/3/31',
      '20270331',
      '2027-03-31 00:00:00',
      '46477',
    ]),
  ]
  for (const [name, content] of files) {
    expect([name, await preview(content)]).toEqual([
      name,
      { created: 0, updated: 0, unchanged: 1, changes: [], ignoredColumns: [] },
    ])
  }
})

test('a date that reads two ways follows the other dates of its file, or is asked about', async () => {
  await send(CLEAN)
  const dateIn = async (...request) => (await preview(...request)).changes[0].cells[0].after
  const file = 'Plate,Insurance,Fitness\nPAD 4172,01/02/2027,'
  expect(await preview(file)).toMatchObject({
    needsDateOrder: true,
    problems: [problem(2, 'Insurance', '1 Feb 2027 or 2 Jan 2027')],
  })
  expect([
    await dateIn(`${file}13/02/2027`),
    await dateIn(`${file}02/13/2027`),
    await dateIn(file, '&dateOrder=month_first'),
  ]).toEqual(['2027-02-01', '2027-01-02', '2027-01-02'])
})

test('one problem stops the whole file, and each is named by row and column', async () => {
  await addCar(world, station, { plate: 'PXX 1', deviceId: 'taken' })
  const faults = [
    ['Daily rate', 0, 'above 0'],
    ['Daily rate', '12.000', 'thousands or a fraction'],
    ['Daily rate', '1,20,00', 'not a number'],
    ['Hourly rate', '1999.50', 'whole number'],
    ['Seats', '', 'whole number'],
    ['Model', '', 'required'],
    ['Model', 'x'.repeat(5000), 'at most 80'],
    ['Fuel', 'coal', 'petrol, diesel'],
    ['Station', 'Lethem', 'no station named "Lethem"'],
    ['Plate', 'pad-4172', 'Row 3 has this too'],
    ['Device ID', 'taken', 'PXX 1 has this tracker'],
    ['Device ID', '356307042441013', 'PAD 4172 has this tracker'],
    ['Device ID', '3.56307E+14', 'shortened'],
    ['In maintenance', 'soon', 'neither yes nor no'],
    ['Insurance expiry', '30/02/2027', 'not a date'],
  ]
  const rows = faults.map(([heading, cell], index) =>
    carRow({ Plate: `P ${index}`, 'Device ID': `d${index}`, [heading]: cell }),
  )
  const { status, body } = await send(`Title\n${csv([carRow({ 'Key hint': 'Two\nlines' }), [], ...rows])}`)
  expect([status, body.problems]).toEqual([
    400,
    faults.map(([heading, , words], index) => problem(index + 5, heading, words)),
  ])
  expect(await cars()).toHaveLength(1)
})

test('a file that is no table of cars is refused with the cause', async () => {
  await send(CLEAN)
  for (const [content, words] of [
    ['', 'column named "Plate"'],
    ['Plate,Daily rate\nPAD 4172,12,000', '"000" is under no heading'],
    ['Plate,Daily rate\nPAD 4173,12000', 'No car has the plate PAD 4173'],
    ['Plate,Daily rate,Price per day\nPAD 4172,1,2', 'Two columns'],
    ['Plate,Model\nPAD 4172,"Axio\n', 'Row 2: A quotation mark'],
    [Buffer.from('d0cf11e0a1b11ae10000', 'hex'), 'Save it as CSV'],
    [workbookOf(rowsXml([HEADINGS])).subarray(0, 200), 'Save it as CSV'],
    [
      workbookOf(
        rowsXml([
          ['Plate', 'Model'],
          ['PAD 4172', new Date('2027-03-01')],
        ]),
      ),
      'turned this into a date',
    ],
  ]) {
    const { status, body } = await send(content)
    expect([status, body.message]).toEqual([400, expect.stringContaining(words)])
  }
})

test('5,000 rows are imported, and past any limit the refusal names it', async () => {
  const rows = Array.from({ length: 5001 }, (_none, index) => carRow({ Plate: `P ${index}`, 'Device ID': `d${index}` }))
  for (const [content, words] of [
    [csv(rows), 'at most 5,000 rows'],
    [Buffer.alloc(5 * 2 ** 20 + 1, 'a'), 'at most 5 MB'],
    [CLEAN + '\n'.repeat(100_000) + CLEAN, 'far below or beside'],
    [workbookOf(' '.repeat(26 * 2 ** 20)), 'unpacks to more than 25 MB'],
    [workbookOf(`${rowsXml([HEADINGS])}<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>`), 'far below or beside'],
  ]) {
    const { status, body } = await send(content)
    expect([status, body.message]).toEqual([413, expect.stringContaining(words)])
  }
  expect((await send(csv(rows.slice(1)))).body.created).toBe(5000)
})

test('two cars swap trackers, and forget what the old ones reported', async () => {
  await addCar(world, station, { plate: 'A', deviceId: 'one', lastLat: 6.8 })
  await addCar(world, station, { plate: 'B', deviceId: 'two' })
  await send('Plate,IMEI\nA,two\nB,one')
  expect(await cars()).toMatchObject([{ deviceId: 'two', lastLat: null }, { deviceId: 'one' }])
})

test('a repeated key does not undo a later change, and is refused for another file', async () => {
  const first = await send(CLEAN, '', keyed('one'))
  await send('Plate,Seats\nPAD 4172,4')
  expect((await send(CLEAN, '', keyed('one'))).body).toEqual(first.body)
  expect((await send('Plate,Seats\nPAD 4172,7', '', keyed('one'))).body.code).toBe('key_reused')
  expect(await cars()).toMatchObject([{ seats: 4 }])
})

test('the export keeps text as text, and importing it changes nothing', async () => {
  const stations = [await addStation(world, { name: '@Ogle' }), await addStation(world)]
  await addCar(world, stations[0], {
    plate: 'MAR 12',
    model: '=1+1',
    deviceId: '356307042441013',
    keyHint: '- under; the "mat"\nleft',
    inMaintenance: true,
    fitnessExpiry: '2027-02-01',
  })
  await addCar(world, stations[1], { plate: '007', model: "'=1+1", deviceId: '1E+5', keyHint: "'Round the back" })
  const text = await exported()

  expect(parse(text, { bom: true, columns: true })).toMatchObject([
    {
      Plate: "'MAR 12",
      Model: "'=1+1",
      Station: "'@Ogle",
      'Device ID': "'356307042441013",
      'Daily rate': '12000',
      'In maintenance': 'yes',
    },
    { Plate: "'007", Model: "''=1+1", 'Device ID': "'1E+5", 'Key hint': "'Round the back" },
  ])
  expect((await send(text)).body).toMatchObject({ created: 0, updated: 0, unchanged: 2 })
  expect(await exported()).toBe(text)
})

test('any text survives the round trip, and none is written as a formula', () => {
  const texts = fc.string({ unit: fc.constantFrom(..."'=+-@\t 0159eE.,/aZ") })
  fc.assert(
    fc.property(texts, (text) => readText(keepAsText(text)) === text && !/^[=+\-@\t]/.test(keepAsText(text))),
    { seed: 19, numRuns: 2000 },
  )
})
