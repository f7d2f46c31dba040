import { distanceM, GEORGETOWN, type Point } from '@rental/rules'
import { midpoint, project, squareAround, type Size } from './mercator'

const PIN: Size = { width: 62, height: 44 }
const PIN_WITH_NAME: Size = { width: 125, height: 68 }
const NAME_AND_DOT: Size = { width: 70, height: 32 }
const TOWN_RADIUS_M = 10_000
const LEAST_VIEW_RADIUS_M = 600
const ABROAD_M = 600_000

interface PinGroup<Place> {
  point: Point
  places: Place[]
}

const overlap = (one: Point, other: Point, scale: number, box: Size) => {
  const [a, b] = [project(one), project(other)]
  return Math.abs(a.x - b.x) * scale < box.width && Math.abs(a.y - b.y) * scale < box.height
}

/** Merges places until no two pins overlap at this scale, and says on which side of each, if either, its name fits. */
export const groupPins = <Place extends Point>(places: Place[], scale: number, position: Point | null = null) => {
  const addGroup = (groups: PinGroup<Place>[], members: Place[]): PinGroup<Place>[] => {
    const point = midpoint(members)
    const hit = groups.find((group) => overlap(group.point, point, scale, PIN))
    if (!hit) {
      return [...groups, { point, places: members }]
    }
    // The merged pin has a new midpoint, which may overlap yet another pin.
    const others = groups.filter((group) => group !== hit)
    return addGroup(others, [...hit.places, ...members])
  }
  const groups = places.reduce<PinGroup<Place>[]>((merged, place) => addGroup(merged, [place]), [])

  return groups.map((group) => {
    const near = groups.filter((other) => other !== group && overlap(group.point, other.point, scale, PIN_WITH_NAME))
    const dotBelow = position && overlap(group.point, position, scale, NAME_AND_DOT)
    const roomBelow = !dotBelow && near.every((other) => other.point.lat > group.point.lat)
    const roomAbove = near.every((other) => other.point.lat < group.point.lat)
    return { ...group, nameSide: roomBelow ? ('below' as const) : roomAbove && ('above' as const) }
  })
}

/** Nearest first. Without a position there are no distances, and Georgetown's stations lead. */
export const byDistance = <Place extends Point>(places: Place[], position: Point | null) =>
  places
    .map((place) => ({ place, metres: distanceM(position ?? GEORGETOWN, place) }))
    .sort((one, other) => one.metres - other.metres)
    .map(({ place, metres }) => ({ place, metres: position ? metres : null }))

/** What the map opens on: the renter with the stations around them, or else Georgetown. */
export const openingFrame = (places: Point[], position: Point | null): Point[] => {
  const here = position && distanceM(position, GEORGETOWN) < ABROAD_M ? position : null
  const origin = here ?? GEORGETOWN
  const inTown = places.filter((place) => distanceM(origin, place) <= TOWN_RADIUS_M)
  const nearest = here ? byDistance(places, here).slice(0, 1) : []
  return [...squareAround(origin, LEAST_VIEW_RADIUS_M), ...inTown, ...nearest.map(({ place }) => place)]
}
