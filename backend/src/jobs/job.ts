import type { Dependencies } from '../services/dependencies'
import { describeError } from '../utils/log'

/** A sweep over rows that are due. Several processes may run it at once, so it reads each row again for update. */
export interface Job {
  name: string
  everyMs: number
  /** It runs again at once after handling this many rows, as more may be due. Left out, after any. */
  rerunAfterRows?: number
  /** It also runs in the pause after a restore. Only a job that closes nothing and moves no money may. */
  whilePaused?: true
  /** Answers how many rows it handled. A row that it handled must not be due again at once. */
  run(deps: Dependencies, stopping?: AbortSignal): Promise<number>
}

/** Handles the rows one by one, and counts those for which `handle` does not answer false. A failure stops no other. */
export const sweep = async <Row extends { id: string }>(
  { log }: Dependencies,
  rows: Row[],
  handle: (row: Row) => Promise<unknown>,
) => {
  let handled = 0
  for (const row of rows) {
    try {
      if ((await handle(row)) !== false) {
        handled += 1
      }
    } catch (error) {
      log.error('A due row could not be dealt with', { id: row.id, ...describeError(error) })
    }
  }
  return handled
}
