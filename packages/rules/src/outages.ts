import { MINUTE_MS } from './limits'
import { millis, type Instant } from './time'

/** `server` covers its database too. `restore` runs from a backup until the operator resumes after restoring it. */
export const OUTAGE_CAUSES = ['server', 'photos', 'restore'] as const

/** An outage counts if it is longer than this. */
export const BRIEF_OUTAGE_MS = MINUTE_MS
export const OUTAGE_WINDOW_MS = 30 * MINUTE_MS
export const OUTAGE_GRACE_MS = 15 * MINUTE_MS

/** A time in which we could not serve renters. */
export interface Outage<At extends Instant = Instant> {
  cause: (typeof OUTAGE_CAUSES)[number]
  startAt: At
  endAt: At
  /** `endAt` is then how far it has got. */
  ongoing: boolean
  /** On a restore: whatever happened between `startAt` and this is lost. */
  restoredAt: At | null
}

export type OutageOnWire = Outage<string>

export interface WithOutages {
  outages?: readonly Outage[]
}

/** Outages that overlap, or have only a moment of service between them, are one. Earliest first. */
const joined = (outages: readonly Outage[]) => {
  const spans: { from: number; to: number; ongoing: boolean }[] = []
  for (const outage of [...outages].sort((one, other) => millis(one.startAt) - millis(other.startAt))) {
    const span = { from: millis(outage.startAt), to: millis(outage.endAt), ongoing: outage.ongoing }
    const last = spans.at(-1)
    if (!last || span.from - last.to >= BRIEF_OUTAGE_MS) {
      spans.push(span)
    } else if (span.to >= last.to) {
      Object.assign(last, { to: span.to, ongoing: span.ongoing || (span.to === last.to && last.ongoing) })
    }
  }
  return spans
}

/**
 * An outage of over a minute, in the 30 minutes before a deadline or across it, moves the deadline by its length plus
 * 15 minutes. A later outage is judged against the deadline as moved.
 */
export const movedDeadline = (deadline: Instant, outages: readonly Outage[] = []) =>
  new Date(
    joined(outages).reduce((at, { from, to, ongoing }) => {
      const before = Math.min(to, at) - Math.max(from, at - OUTAGE_WINDOW_MS) > BRIEF_OUTAGE_MS
      // One that has just begun may yet pass the minute, and a booking that has closed cannot be opened again.
      const across = from <= at && (ongoing ? at <= to + BRIEF_OUTAGE_MS : at <= to && to - from > BRIEF_OUTAGE_MS)
      return before || across ? at + (to - from) + OUTAGE_GRACE_MS : at
    }, millis(deadline)),
  )

/** After a restore, and until the operator resumes, nothing is sold, closed, refunded or invoiced. */
export const isPaused = ({ outages = [] }: WithOutages) =>
  outages.some(({ cause, ongoing }) => cause === 'restore' && ongoing)
