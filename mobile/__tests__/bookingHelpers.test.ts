import {
  DAY_MS,
  distanceM,
  formatInstant,
  GEORGETOWN,
  guyanaInstant,
  HOUR_MS,
  msBetween,
  periodProblem,
  termsDigest,
} from '@rental/rules'
import fc from 'fast-check'
import { brandOf, slashedExpiry, spacedNumber } from '@/utils/cardTyping'
import { fitView, project, roundLength, scaleAtZoom } from '@/utils/mercator'
import { FIRST_CHOICE, moveToSoonestStart, startIsStale, timesOf, weekendChoice } from '@/utils/rentalTimes'
import { byDistance, groupPins, openingFrame } from '@/utils/stationPins'
import { termChanges } from '@/utils/termChanges'

const SEEDED = { seed: 592, numRuns: 200 }
const PHONE = { width: 320, height: 400 }
const STABROEK = { lat: 6.80993, lng: -58.1676 }
const OGLE = { lat: 6.80628, lng: -58.1059 }
const LINDEN = { lat: 6.00815, lng: -58.30724 }

const anyNow = fc.date({ min: new Date('2027-01-01'), max: new Date('2028-01-01'), noInvalidDate: true })
const anyPlaces = fc.array(
  fc.record({
    lat: fc.double({ min: 6.7, max: 6.9, noNaN: true }),
    lng: fc.double({ min: -58.2, max: -58, noNaN: true }),
  }),
  { minLength: 1, maxLength: 15 },
)

describe('quick time choices', () => {
  test('each can be booked, at any moment', () => {
    fc.assert(
      fc.property(anyNow, (now) => {
        for (const times of [FIRST_CHOICE, weekendChoice(now)].map((choice) => timesOf(choice, now))) {
          expect(periodProblem(times, now)).toBeNull()
          expect(startIsStale(times, now)).toBe(false)
        }
      }),
      SEEDED,
    )
  })

  test.each([
    ['2027-01-06', '10:00', 'Fri 8 Jan, 6:00 PM', 'Sun 10 Jan, 6:00 PM'],
    ['2027-01-09', '09:00', 'Sat 9 Jan, 9:20 AM', 'Sun 10 Jan, 6:00 PM'],
    ['2027-01-10', '23:00', 'Fri 15 Jan, 6:00 PM', 'Sun 17 Jan, 6:00 PM'],
  ])('the weekend, asked on %s at %s', (date, time, start, end) => {
    const now = guyanaInstant(date, time)
    const { startAt, endAt } = timesOf(weekendChoice(now), now)
    expect([startAt, endAt].map(formatInstant)).toEqual([start, end])
  })

  test('a stale start moves forward and keeps its length', () => {
    const chosen = timesOf({ startAt: null, lengthMs: DAY_MS + HOUR_MS }, guyanaInstant('2027-01-06', '10:00'))
    const later = guyanaInstant('2027-01-06', '10:05')
    const moved = moveToSoonestStart(chosen, later)

    expect([startIsStale(chosen, later), startIsStale(moved, later)]).toEqual([true, false])
    expect(msBetween(moved.startAt, moved.endAt)).toBe(DAY_MS + HOUR_MS)
  })
})

describe('the map', () => {
  test('a fitted view shows every point', () => {
    fc.assert(
      fc.property(anyPlaces, (places) => {
        const { centre, scale } = fitView(places, PHONE)
        for (const { x, y } of places.map(project)) {
          expect(Math.abs(x - project(centre).x) * scale).toBeLessThan(PHONE.width / 2)
          expect(Math.abs(y - project(centre).y) * scale).toBeLessThan(PHONE.height / 2)
        }
      }),
      SEEDED,
    )
  })

  test('at any zoom each station is in one pin, and pins are a thumb apart', () => {
    fc.assert(
      fc.property(anyPlaces, fc.integer({ min: 6, max: 18 }), (places, zoom) => {
        const groups = groupPins(places, scaleAtZoom(zoom))
        expect(groups.flatMap((group) => group.places)).toHaveLength(places.length)
        const centres = groups.map(({ point }) => project(point))
        centres.forEach((one, index) =>
          centres.slice(0, index).forEach((other) => {
            expect(Math.hypot(one.x - other.x, one.y - other.y) * scaleAtZoom(zoom)).toBeGreaterThanOrEqual(44)
          }),
        )
      }),
      SEEDED,
    )
  })

  test('it opens on Georgetown without a position and from abroad, and on the renter at home', () => {
    const opensAt = (position) => fitView(openingFrame([STABROEK, OGLE, LINDEN], position), PHONE).centre

    expect(distanceM(opensAt(null), GEORGETOWN)).toBeLessThan(3000)
    expect(opensAt({ lat: 43.65, lng: -79.38 })).toEqual(opensAt(null))
    expect(distanceM(opensAt(LINDEN), LINDEN)).toBeLessThan(100)
  })

  test('stations sort by distance, and have none without a position', () => {
    expect(byDistance([STABROEK, LINDEN], LINDEN)[0]).toEqual({ place: LINDEN, metres: 0 })
    expect(byDistance([LINDEN, STABROEK], null)).toEqual([
      { place: STABROEK, metres: null },
      { place: LINDEN, metres: null },
    ])
  })

  test('the scale bar is a round length', () => {
    expect([19, 20, 499, 7300].map(roundLength)).toEqual([10, 20, 200, 5000])
  })
})

describe('typing a card', () => {
  test.each([
    ['4242-4242 42424242', '4242 4242 4242 4242', 'Visa'],
    ['378282246310005', '3782 822463 10005', 'American Express'],
    ['', '', undefined],
  ])('number %p', (typed, shown, brand) => {
    expect([spacedNumber(typed), brandOf(typed)?.niceType]).toEqual([shown, brand])
  })

  test.each([
    ['1', '1'],
    ['12', '12'],
    ['122', '12/2'],
    ['1229', '12/29'],
    ['32', '03/2'],
    ['03', '03'],
    ['03/', '03/'],
    ['3/2029', '3/2029'],
  ])('expiry %p', (typed, shown) => {
    expect(slashedExpiry(typed)).toBe(shown)
  })
})

describe('terms that change with Pay open', () => {
  const shown = {
    startAt: '2027-01-12T15:00:00.000Z',
    endAt: '2027-01-14T15:00:00.000Z',
    car: { model: 'Toyota Axio', seats: 5, transmission: 'auto', fuel: 'petrol' },
    station: { name: 'Stabroek Market', address: 'Water Street', ...STABROEK },
    terms: {
      rates: { hourlyRate: 2000, dailyRate: 12_000, kmPerDayIncluded: 200, extraKmRate: 60 },
      plan: { name: 'Standard', pricePerDay: 1000, deductible: 50_000, deposit: 50_000 },
      extras: [{ label: '50 km pack', qty: 1, unitPrice: 2500, perDay: false, kmPerUnit: 50 }],
    },
  }
  const pathsIn = (value, path) =>
    typeof value === 'object' ? Object.keys(value).flatMap((key) => pathsIn(value[key], `${path}.${key}`)) : [path]
  const another = (value) =>
    ({ auto: 'manual', petrol: 'diesel' })[value] ?? (typeof value === 'boolean' ? !value : value + 1)

  test.each(['car', 'station', 'terms'].flatMap((part) => pathsIn(shown[part], part)))(
    '%s stops the sale, and is named',
    (path) => {
      const onSale = JSON.parse(JSON.stringify(shown))
      const keys = path.split('.')
      const last = keys.pop()
      const holder = keys.reduce((value, key) => value[key], onSale)
      holder[last] = another(holder[last])

      expect(termsDigest(onSale)).not.toBe(termsDigest(shown))
      expect(termChanges(shown, onSale)).not.toEqual([])
    },
  )

  test('only what changed is named', () => {
    const onSale = { ...shown, terms: { ...shown.terms, plan: { ...shown.terms.plan, deductible: 200_000 } } }
    expect(termChanges(shown, onSale)).toEqual([{ label: 'Deductible', before: 'GY$50,000', after: 'GY$200,000' }])
  })
})
