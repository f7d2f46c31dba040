import { SECOND_MS } from '@rental/rules'
import { onlineManager } from '@tanstack/react-query'

const FIRST_PAUSE_MS = 250
const LONGEST_PAUSE_MS = 4 * SECOND_MS

/** Ends early when the connection comes back. */
const pause = (ms: number) =>
  new Promise<void>((resolve) => {
    const end = () => {
      clearTimeout(timer)
      stopWatching()
      resolve()
    }
    const timer = setTimeout(end, ms)
    const stopWatching = onlineManager.subscribe((online) => online && end())
  })

/** Calls `ask`, with growing pauses, until it answers something other than undefined. */
export const askUntilKnown = async <Outcome>(
  ask: () => Promise<Outcome | undefined>,
  longestPauseMs = LONGEST_PAUSE_MS,
) => {
  for (let pauseMs = FIRST_PAUSE_MS; ; pauseMs = Math.min(2 * pauseMs, longestPauseMs)) {
    const outcome = await ask()
    if (outcome !== undefined) {
      return outcome
    }
    await pause(pauseMs)
  }
}
