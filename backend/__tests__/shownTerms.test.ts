import { newOffer } from '@rental/contract'
import { termsDigest, termsOf } from '@rental/rules'
import { addStation, addUser } from './support/fixtures'
import { keyed, moved, useShop } from './support/money'
import { useWorld } from './support/world'

const world = useWorld()
const shop = useShop(world)

const quotedDigest = async () => (await world.post('/quotes', null, shop.order())).body.termsDigest

const edit = async (resource, changes) => {
  const { id } = { cars: shop.car, stations: shop.station, extras: shop.kmPack, 'protection-plans': shop.plan }[
    resource
  ]
  const manager = await addUser(world, { role: 'fleet' })
  expect((await world.patch(`/admin/${resource}/${id}`, manager, changes)).status).toBe(200)
}

test('the digest of what a visitor can browse is that of the quote, in any order of extras', async () => {
  const items = async (path) => (await world.get(path)).body.items
  const [[station], [car], [plan], extras] = await Promise.all(
    ['/stations', `/stations/${shop.station.id}/cars`, '/protection-plans', '/extras'].map(items),
  )
  const terms = termsOf(
    car,
    plan,
    extras.toReversed().map((extra) => ({ ...extra, qty: 1 })),
  )
  const { claimPrices } = (await world.get('/operator')).body
  expect(termsDigest({ terms: { ...terms, claimPrices }, car, station })).toBe(await quotedDigest())
})

test.each([
  ['protection-plans', { deductible: 200_000 }],
  ['protection-plans', { deposit: 60_000 }],
  ['protection-plans', { name: 'Basic' }],
  ['cars', { hourlyRate: 3000 }],
  ['cars', { kmPerDayIncluded: 100 }],
  ['cars', { extraKmRate: 90 }],
  ['cars', { seats: 2 }],
  ['cars', { transmission: 'manual' }],
  ['extras', { kmPerUnit: 25 }],
  ['stations', { address: 'Republic Avenue, Linden' }],
  ['stations', { lat: 6.0081 }],
])('with Pay open, staff edit %s to %j: the total is the same, and nothing is taken', async (resource, changes) => {
  const shown = await quotedDigest()
  await edit(resource, changes)
  expect((await shop.confirm({ termsDigest: shown })).body).toMatchObject({
    code: 'price_changed',
    message: 'The terms have changed since you saw them. Nothing was charged.',
    quote: { total: 33_630, termsDigest: await quotedDigest() },
  })
  expect(await moved(world)).toEqual([])
})

test('the refusal shows the new deductible and station, and those can then be bought', async () => {
  const shown = await quotedDigest()
  const kitty = await addStation(world, { name: 'Kitty' })
  await edit('cars', { stationId: kitty.id })
  expect((await shop.confirm({ termsDigest: shown })).body.code).toBe('price_changed')
  await edit('protection-plans', { deductible: 200_000 })
  const key = keyed()
  const offer = newOffer.parse((await shop.confirm({ termsDigest: shown }, key)).body)
  expect(offer).toMatchObject({
    station: { name: 'Kitty' },
    terms: { plan: { deductible: 200_000 } },
    quote: { deposit: 200_000 },
  })
  expect(await moved(world)).toEqual([])

  const accepted = { termsDigest: offer.quote.termsDigest }
  expect((await shop.confirm(accepted, key)).body.code).toBe('key_reused')
  expect((await shop.confirm(accepted)).body).toMatchObject({ stationId: kitty.id, terms: offer.terms })
})

test('an edit that is no term of the sale refuses nothing', async () => {
  const shown = await quotedDigest()
  await edit('extras', { maxQty: 5 })
  await edit('stations', { bayNote: 'Behind the clock tower.' })
  expect((await shop.confirm({ termsDigest: shown })).status).toBe(201)
})
