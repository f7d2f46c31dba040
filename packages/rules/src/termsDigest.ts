import { sha256 } from '@noble/hashes/sha2'
import { bytesToHex } from '@noble/hashes/utils'
import type { Terms } from './pricing'

/** All that a renter is shown before they pay, but for the times, which they choose. */
export interface Shown {
  terms: Terms
  car: { model: string; seats: number; transmission: string; fuel: string }
  station: { id: string; name: string; address: string; lat: number; lng: number }
}

const DIGEST_BYTES = 16

// The database gives an object's keys back in an order of its own.
const inKeyOrder = (_key: string, value: unknown) =>
  typeof value === 'object' && value !== null && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([one], [other]) => (one < other ? -1 : 1)))
    : value

/** The app digests what it drew and the server what it would sell. Nothing is sold unless the two agree. */
export const termsDigest = ({ terms, car, station }: Shown) => {
  const shown = [
    { ...terms, extras: Object.fromEntries(terms.extras.map((extra) => [extra.extraId, extra])) },
    [car.model, car.seats, car.transmission, car.fuel],
    [station.id, station.name, station.address, station.lat, station.lng],
  ]
  return bytesToHex(sha256(JSON.stringify(shown, inKeyOrder)).slice(0, DIGEST_BYTES))
}
