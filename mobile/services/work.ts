import type { Booking, Damage, HelpKind, RefusalBody } from '@rental/contract'
import type { Position } from '@rental/rules'

/** A damage mark on the phone, whose close-up is still known by its slot in the photo queue. */
export interface Mark extends Omit<Damage, 'photoKey'> {
  photoSlot?: string
}

interface AtCar {
  bookingId: string
  carId: string
}

interface WithPhotos {
  /** In the photo queue. The work waits until they have uploaded. */
  slots: string[]
}

interface FromDraft extends WithPhotos {
  /** Kept with its photos until the work is accepted, so that a refusal can be put right. */
  draftName: string
}

interface Readings {
  fuelPercent: number
  odometer: number
}

interface InspectionWork extends AtCar, FromDraft, Readings {
  marks: Mark[]
  damageAsked: boolean
  odometerConfirmed: boolean
  revision: number
}

/** What each kind of work holds. It is saved as JSON, so the names must stay. */
interface WorkByKind {
  documents: FromDraft & { licenseNumber: string; licenseExpiry: string }
  checkInStart: AtCar & { position: Position }
  checkIn: InspectionWork
  correction: AtCar & WithPhotos & Partial<Readings> & { marks: Mark[] }
  endRental: AtCar & { position: Position; returnsUndone: number }
  resumeRental: AtCar & { returnsUndone: number }
  checkOut: InspectionWork
  help: { bookingId: string; topic: HelpKind; note: string; position: Position | null; photoSlots: string[] }
  helpPhotos: WithPhotos & { bookingId: string; reportId: string }
  signOut: { secretKey: string }
}

export type WorkKind = keyof WorkByKind

export type Work<Kind extends WorkKind = WorkKind> = { [K in Kind]: { kind: K } & WorkByKind[K] }[Kind]

export interface QueueEntry {
  /** Also its idempotency key. */
  id: string
  /** The account that made it. Null for a sign-out, which outlasts the account. */
  owner: string | null
  /** When the user confirmed it, by the server's clock. */
  at: string
  /** It has been sent at least once, so the server may have it. */
  tried: boolean
  /** Null while it waits. */
  refusal: RefusalBody | null
}

export type QueuedWork<Kind extends WorkKind = WorkKind> = { [K in Kind]: Work<K> & QueueEntry }[Kind]

/**
 * The earlier work on the same booking that each kind waits for. Anything else that is held up is overtaken, so that a
 * photo that will not upload never delays End rental or a call for help.
 */
const GOES_AFTER: Partial<Record<WorkKind, readonly WorkKind[]>> = {
  checkIn: ['checkInStart'],
  correction: ['checkIn', 'correction'],
  endRental: ['endRental', 'resumeRental'],
  resumeRental: ['endRental', 'resumeRental'],
  checkOut: ['checkIn', 'correction', 'endRental', 'resumeRental'],
}

export const bookingIdOf = (work: Work) => ('bookingId' in work ? work.bookingId : null)

/** Such work has no draft to go back to, as the new car starts afresh. */
export const isForAnotherCar = ({ refusal }: QueuedWork) => refusal?.code === 'car_changed'

/** Every photo that the work needs, now or for what follows from it. */
export const slotsOf = (work: Work) => {
  if (work.kind === 'help') {
    return work.photoSlots
  }
  return 'slots' in work ? work.slots : []
}

export const waitsForEarlier = (work: QueuedWork, queue: readonly QueuedWork[]) =>
  queue
    .slice(0, queue.indexOf(work))
    .some(
      (earlier) =>
        !earlier.refusal && bookingIdOf(earlier) === bookingIdOf(work) && GOES_AFTER[work.kind]?.includes(earlier.kind),
    )

type AtCarKind = Extract<Work, AtCar>['kind']

export type Unsent = { [Kind in AtCarKind]?: QueuedWork<Kind> }

/**
 * The latest waiting or refused work of each kind on a booking and its present car. Of End rental and taking it back,
 * only the later one is given.
 */
export const unsentFor = (queue: readonly QueuedWork[], booking: Pick<Booking, 'id' | 'carId'>): Unsent => {
  const own = queue.filter((work) => 'carId' in work && work.bookingId === booking.id && work.carId === booking.carId)
  const superseded = own.filter(({ kind }) => kind === 'endRental' || kind === 'resumeRental').slice(0, -1)
  return Object.fromEntries(own.filter((work) => !superseded.includes(work)).map((work) => [work.kind, work]))
}

/** How many Ends the server will have seen undone once the queue is sent. */
export const returnsUndoneAfter = (queue: readonly QueuedWork[], booking: Pick<Booking, 'id' | 'returnsUndone'>) =>
  Math.max(
    booking.returnsUndone,
    ...queue.flatMap((work) =>
      work.kind === 'resumeRental' && work.bookingId === booking.id && !work.refusal ? work.returnsUndone + 1 : [],
    ),
  )
