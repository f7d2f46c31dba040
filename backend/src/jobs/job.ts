import type { Dependencies } from '../services/dependencies'
import { describeError } from '../utils/log'

/** A sweep over rows that are due. Several processes may run it at once, so it checks each row again under a lock. */
export interface Job {
  name: string
  everyMs: number
  /** It runs again at once after dealing with this many rows, as more may be due. Left out, after any. */
  hurriesAfter?: number
  /** Answers how many rows it dealt with. A row that it dealt with must not be due again at once. */
  run(deps: Dependencies): Promise<number>
}

/** Deals with each row in turn, and counts those for which `handle` does not answer false. One that fails holds up no other. */
export const sweep = async <Row extends { id: string }>(
  { log }: Dependencies,
  rows: Row[],
  handle: (row: Row) => Promise<unknown>,
) => {
  let handled = 0
  for (const row of rows) {
    try {
      handled += (await handle(row)) === false ? 0 : 1
    } catch (error) {
      log.error('A due row could not be dealt with', { id: row.id, ...describeError(error) })
    }
  }
  return handled
}
