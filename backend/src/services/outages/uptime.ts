import { addMs, msBetween, SECOND_MS } from '@rental/rules'
import { findHeartbeat, findPause, saveHeartbeat, saveOutage, updatePause } from '../../queries/outages'
import { hasRestoreMark } from '../../queries/restores'
import type { Context, Dependencies } from '../dependencies'
import { beginPause } from './pause'

export const HEARTBEAT_MS = 2 * SECOND_MS

/** A longer gap between heartbeats is recorded. It is well under the rule's minute, as gaps in a row add up. */
const GAP_MS = 15 * SECOND_MS

const isRecent = (at: Date, now: Date) => Math.abs(msBetween(at, now)) <= GAP_MS

/**
 * Records outages. Every process writes one shared heartbeat, so a gap in it is a time in which no process could use
 * the database, whichever of them was down.
 */
export const createUptime = (deps: Context & Pick<Dependencies, 'transaction' | 'monitor'>) => {
  const { clock, log, monitor } = deps
  let lastBeat: { businessAt: Date; realAt: Date } | null = null
  let wasPaused = false
  let photosDownSince: Date | null = null
  let running: Promise<void> | null = null

  const recordGap = async (businessAt: Date, realAt: Date) => {
    const before = await findHeartbeat(deps)
    // A jump of the demo's clock is no outage, and nor is time in which that clock stood still.
    const gapMs = before ? Math.min(msBetween(before.realAt, realAt), msBetween(before.businessAt, businessAt)) : 0
    if (gapMs > GAP_MS) {
      await saveOutage(deps, { cause: 'server', startAt: addMs(businessAt, -gapMs), endAt: businessAt, ongoing: false })
      log.warn('An outage has ended', { seconds: Math.round(gapMs / SECOND_MS) })
    }
  }

  const recordPhotoStore = async (now: Date) => {
    const ongoing = monitor.failingSince('photos') !== null
    const startAt = photosDownSince ?? now
    if (ongoing || photosDownSince) {
      await saveOutage(deps, { cause: 'photos', startAt, endAt: now, ongoing })
    }
    photosDownSince = ongoing ? startAt : null
  }

  const record = async () => {
    if (await hasRestoreMark(deps)) {
      await deps.transaction(beginPause)
    }
    const [businessAt, realAt] = [clock.now(), clock.real()]
    // The gap is stored before the heartbeat that closes it, so whoever finds no gap finds its outage.
    await recordGap(businessAt, realAt)
    await saveHeartbeat(deps, { businessAt, realAt })
    await recordPhotoStore(businessAt)
    wasPaused = (await updatePause(deps, { endAt: businessAt, ongoing: true })) !== undefined
    lastBeat = { businessAt, realAt }
  }

  const beat = () => (running ??= record().finally(() => (running = null)))

  const isUpToDate = () => {
    const photosChanged = (monitor.failingSince('photos') === null) !== (photosDownSince === null)
    if (!lastBeat || photosChanged) {
      return false
    }
    // An outage that goes on is recorded in business time, so its record falls behind when that clock jumps.
    return isRecent(lastBeat.realAt, clock.real()) && (!photosDownSince || isRecent(lastBeat.businessAt, clock.now()))
  }

  /** Resolves once every outage until now is recorded. While the heartbeat is recent, that costs nothing. */
  const catchUp = async () => {
    // The first may be a beat that was already under way, and is itself out of date when it ends.
    for (let beats = 0; beats < 2 && !isUpToDate(); beats += 1) {
      await beat()
    }
  }

  return {
    beat,
    catchUp,
    /** A pause is read afresh each time, so that its end takes effect at once. */
    async isPaused() {
      await catchUp()
      return wasPaused && (await findPause(deps)) !== undefined
    },
  }
}

export type Uptime = ReturnType<typeof createUptime>
