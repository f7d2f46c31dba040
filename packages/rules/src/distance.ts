import { REACH_M, WORST_ACCURACY_M } from './limits'

export interface Point {
  lat: number
  lng: number
}

export interface Position extends Point {
  accuracyM: number
}

export const GEORGETOWN: Point = { lat: 6.80448, lng: -58.15527 }

/** By a box around the country, which is enough to catch a mistyped figure. */
export const isInGuyana = ({ lat, lng }: Point) => lat > 1 && lat < 8.7 && lng > -61.5 && lng < -56.4

const EARTH_RADIUS_M = 6_371_000

const radians = (degrees: number) => (degrees * Math.PI) / 180

/** Whole metres, so that the figure shown is the figure judged. */
export const distanceM = (from: Point, to: Point) => {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine))))
}

export const isAccurate = (position: Position) => position.accuracyM <= WORST_ACCURACY_M

export type ReachProblem = { code: 'poor_accuracy' } | { code: 'too_far'; distanceM: number }

export const reachProblem = (position: Position, car: Point): ReachProblem | null => {
  if (!isAccurate(position)) {
    return { code: 'poor_accuracy' }
  }
  const metres = distanceM(position, car)
  return metres > REACH_M ? { code: 'too_far', distanceM: metres } : null
}

export const formatDistance = (metres: number) =>
  metres < 1000 ? `${metres} m` : `${(metres / 1000).toFixed(metres < 100_000 ? 1 : 0)} km`
