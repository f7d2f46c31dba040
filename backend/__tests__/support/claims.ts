import { addUser } from './fixtures'
import { keyed } from './money'
import { addRental } from './rentals'

/** A rental that came back with 25% less fuel, and all that can be done to its claims. */
export const addReturn = async (world, { checkOut = { fuelPercent: 55 }, ...options } = {}) => {
  const rental = await addRental(world, options)
  const { renter, path } = rental
  const manager = await addUser(world, { role: 'fleet', firstName: 'Fleet', lastName: 'Manager' })
  await rental.begin()
  await rental.finish(checkOut)

  const tryToOpen = (kind, amount, more, key = keyed()) =>
    world.post(`/admin${path}/claims`, manager, { kind, amount, reason: 'Found at the station', ...more }, key)

  return {
    ...rental,
    manager,
    tryToOpen,
    async open(kind, amount, more) {
      const photoKeys = kind === 'fine' ? await rental.photos(manager) : []
      const { status, body } = await tryToOpen(kind, amount, { photoKeys, ...more })
      expect({ status, body }).toMatchObject({ status: 201, body: { kind, amount, state: 'open' } })
      return body
    },
    pay: ({ id }, body = {}, key = keyed()) => world.post(`/claims/${id}/pay`, renter, body, key),
    dispute: ({ id }, reason = 'It was like that') => world.post(`/claims/${id}/dispute`, renter, { reason }),
    decide: ({ id }, action, amount) =>
      world.post(`/admin/claims/${id}/${action}`, manager, { reason: 'We looked again', amount }),
    claims: async () => (await world.get(`${path}/claims`, renter)).body.items,
    me: async () => (await world.get('/me', renter)).body,
  }
}

/** For `writeSamples`. */
export const claimSamples = (world) => {
  const reason = 'The renter rang'
  const onReturn = (body) => async () => {
    const { manager, booking } = await addReturn(world)
    return { who: manager, params: { id: booking.id }, body }
  }
  const onClaim = (disputed, body) => async () => {
    const returned = await addReturn(world)
    const claim = await returned.open('damage', 3000)
    if (disputed) {
      await returned.dispute(claim)
    }
    return { who: disputed ? returned.manager : returned.renter, params: { id: claim.id }, body: { reason, ...body } }
  }
  return {
    openClaim: onReturn({ kind: 'cleaning', amount: 1000, reason }),
    markInspected: onReturn(),
    disputeClaim: onClaim(false),
    upholdClaim: onClaim(true),
    lowerClaim: onClaim(true, { amount: 2000 }),
    withdrawClaim: onClaim(true),
  }
}
