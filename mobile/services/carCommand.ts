import { api, type LockCommand } from '@rental/contract'
import { addMs, COMMAND_MS, SECOND_MS, type LockAction, type Position } from '@rental/rules'
import { clamp } from '@/utils/clamp'
import { sleep } from '@/utils/sleep'
import { call } from './api'
import { wasRefused } from './apiError'
import { serverNow } from './serverTime'

/** The server refuses a request that takes longer than this to reach it. */
export const DELIVERY_MS = 10 * SECOND_MS

// Short polls, so that a connection that has died unnoticed costs seconds and not the whole wait.
const POLL_MS = 5 * SECOND_MS
const ANSWER_MS = 3 * SECOND_MS
const RETRY_DELAY_MS = 250

/** `timedOut`: the car has not answered. `connectionLost`: the server was unreachable, so the car may have acted. */
export type CommandOutcome = 'acked' | 'timedOut' | 'connectionLost'

const pollCommand = async (sent: LockCommand): Promise<CommandOutcome> => {
  const deadline = Date.now() + COMMAND_MS
  let command: LockCommand | null = sent
  while ((!command || command.state === 'sent') && Date.now() < deadline) {
    const waitMs = clamp(deadline - Date.now(), 0, POLL_MS)
    command = await call(api.command, {
      params: { id: sent.id },
      query: { waitMs },
      retries: 0,
      timeoutMs: waitMs + ANSWER_MS,
    }).catch(() => null)
    if (!command) {
      await sleep(RETRY_DELAY_MS)
    }
  }
  if (!command) {
    return 'connectionLost'
  }
  return command.state === 'acked' ? 'acked' : 'timedOut'
}

/**
 * Sends the command once, with no retry, and polls for its outcome. Throws only when the server refuses it, and then
 * nothing has reached the car.
 */
export const sendCarCommand = async (request: {
  bookingId: string
  action: LockAction
  position: Position
}): Promise<CommandOutcome> => {
  const validUntil = addMs(serverNow(), DELIVERY_MS).toISOString()
  try {
    return await pollCommand(await call(api.sendCommand, { body: { ...request, validUntil }, timeoutMs: COMMAND_MS }))
  } catch (error) {
    if (wasRefused(error)) {
      throw error
    }
    return 'connectionLost'
  }
}
