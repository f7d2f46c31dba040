import PQueue from 'p-queue'
import { t } from '../lang/i18n'
import { refuse, type Refusal } from './refusal'

/** Whoever waits for a piece of work. A job never hangs up. */
export interface Waiter {
  /** Aborts when the caller's connection closes. It is made on first use, as most requests wait for nothing. */
  hangUp?: () => AbortSignal
}

export interface Bound {
  atOnce: number
  /** One more than this is refused at once. */
  mayWait: number
  /** One whose turn has not come by then is refused. */
  waitMs: number
}

const COME_BACK = { retryAfterSeconds: 2, details: { unread: true } }

export const serverBusy = () => refuse(503, 'busy', COME_BACK)

const tooManyAtOnce = () => refuse(429, 'too_many', { ...COME_BACK, message: t('bounds.tooManyAtOnce') })

/**
 * Resolves to the function that gives the place back. The work itself is kept out of p-queue, which holds on to its
 * last hundred tasks, and so would to their uploads.
 */
const takePlace = (queue: PQueue, signal?: AbortSignal) =>
  new Promise<() => void>((resolve, reject) => {
    queue.add(() => new Promise<void>(resolve), { signal }).catch(reject)
  })

type Rules = Bound & { refusal: () => Refusal }

const waitForPlace = (queue: PQueue, { mayWait, waitMs, refusal }: Rules, hungUp?: AbortSignal) => {
  if (queue.size >= mayWait || hungUp?.aborted) {
    throw refusal()
  }
  // p-queue would give away the place of running work whose signal aborts, so this one can abort only while it waits.
  const waiting = new AbortController()
  const leave = () => waiting.abort(refusal())
  const timer = setTimeout(leave, waitMs)
  hungUp?.addEventListener('abort', leave)
  return takePlace(queue, waiting.signal).finally(() => {
    clearTimeout(timer)
    hungUp?.removeEventListener('abort', leave)
  })
}

const takeTurn = async <Result>(queue: PQueue, rules: Rules, work: () => Promise<Result>, waiter?: Waiter) => {
  const hasRoom = queue.pending < queue.concurrency
  const giveBack = await (hasRoom ? takePlace(queue) : waitForPlace(queue, rules, waiter?.hangUp?.()))
  try {
    return await work()
  } finally {
    giveBack()
  }
}

/** A queue that everyone shares. Past its bound the answer is 503. */
export const createLane = (bound: Bound) => {
  const queue = new PQueue({ concurrency: bound.atOnce })
  return <Result>(work: () => Promise<Result>, waiter?: Waiter) =>
    takeTurn(queue, { ...bound, refusal: serverBusy }, work, waiter)
}

/** With this many in all their queues together, an owner is served only if there is no wait. */
const MOST_OF_ALL_OWNERS = 1000

/** A queue for each account or car, so that none can take what all share. Past its bound the answer is 429. */
export const createLaneForEach = (bound: Bound) => {
  const queues = new Map<string, PQueue>()
  let entered = 0

  const queueOf = (owner: string) => {
    const queue = queues.get(owner) ?? new PQueue({ concurrency: bound.atOnce }).on('idle', () => queues.delete(owner))
    queues.set(owner, queue)
    return queue
  }

  return <Result>(owner: string, work: () => Promise<Result>, waiter?: Waiter) => {
    const mayWait = entered < MOST_OF_ALL_OWNERS ? bound.mayWait : 0
    entered += 1
    return takeTurn(queueOf(owner), { ...bound, mayWait, refusal: tooManyAtOnce }, work, waiter).finally(() => {
      entered -= 1
    })
  }
}
