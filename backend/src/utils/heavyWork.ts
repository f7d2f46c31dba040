import { SECOND_MS } from '@rental/rules'
import pLimit from 'p-limit'
import { createLane, type Bound, type Waiter } from './lanes'

// Node has four worker threads. Passwords and large photos share two, and the app's photos have a third. The last is
// left for files, DNS and signatures, so that an unlock never waits for one.
const sharedThreads = pLimit(2)

const onSharedThreads = (bound: Bound) => {
  const lane = createLane(bound)
  return <Result>(work: () => Promise<Result>, waiter?: Waiter) => lane(() => sharedThreads(work), waiter)
}

/** The wait ends before the app's own 20 seconds do. */
export const passwordWork = onSharedThreads({ atOnce: 2, mayWait: 200, waitMs: 15 * SECOND_MS })

/** One of each size at a time: that bounds the memory, and the app's photos never wait for a large one. */
export const photoWork = {
  small: createLane({ atOnce: 1, mayWait: 200, waitMs: 30 * SECOND_MS }),
  large: onSharedThreads({ atOnce: 1, mayWait: 20, waitMs: 60 * SECOND_MS }),
}

/** PDFs and spreadsheets. They are worked on the thread that answers unlocks, so the work must yield as it goes. */
export const documentWork = createLane({ atOnce: 1, mayWait: 50, waitMs: 15 * SECOND_MS })
