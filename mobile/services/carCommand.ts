import { api, type LockCommand, type OnWire } from '@rental/contract'
import { addMs, COMMAND_MS, SECOND_MS } from '@rental/rules'
import { randomUUID } from 'expo-crypto'
import { clamp } from '@/utils/clamp'
import { call } from './api'
import { ApiError, hasRefusalCode, wasRefused, wasTurnedAway } from './apiError'
import { askUntilKnown } from './askUntilKnown'
import { sendWhenAdmitted, waitAsAsked } from './retryAfter'
import { serverNow } from './serverTime'

/** The server refuses a request that takes longer than this to reach it. */
const DELIVERY_MS = 10 * SECOND_MS

// Short polls, so that a connection that has died unnoticed costs seconds and not the whole wait.
const POLL_MS = 5 * SECOND_MS
const ANSWER_MS = 3 * SECOND_MS

/** `timedOut`: the car has not answered. `notSent`: the request did not reach the server in time, and never will. */
export type CommandOutcome = 'acked' | 'timedOut' | 'notSent'

const unlessRefused = (error: unknown) =>
  wasRefused(error) ? Promise.reject(error) : waitAsAsked(error).then(() => undefined)

const awaitCar = ({ id, state: firstState }: LockCommand, onConnectionLost: () => void) => {
  const deadline = Date.now() + COMMAND_MS
  const poll = async () => {
    const waitMs = clamp(deadline - Date.now(), 0, POLL_MS)
    const request = { params: { id }, query: { waitMs }, retries: 0, timeoutMs: waitMs + ANSWER_MS }
    return (await call(api.command, request).catch(unlessRefused))?.state
  }
  return askUntilKnown<CommandOutcome>(async () => {
    let state = firstState === 'sent' ? await poll() : firstState
    while (state === 'sent' && Date.now() < deadline) {
      state = await poll()
    }
    if (!state && Date.now() >= deadline) {
      onConnectionLost()
    }
    return state && (state === 'acked' ? 'acked' : 'timedOut')
  })
}

/**
 * Sends the command once, and stays pending until its outcome is known. Throws only when the server refuses it, and
 * then nothing has reached the car.
 */
export const sendCarCommand = async (
  request: Omit<OnWire<typeof api.sendCommand, 'body'>, 'validUntil'>,
  onConnectionLost: () => void,
): Promise<CommandOutcome> => {
  const key = randomUUID()
  const body = { ...request, validUntil: addMs(serverNow(), DELIVERY_MS).toISOString() }
  const oneTry = { retries: 0, timeoutMs: DELIVERY_MS + ANSWER_MS }
  const send = () => call(api.sendCommand, { body, idempotencyKey: key, ...oneTry })
  const sendFirst = () =>
    sendWhenAdmitted(send, DELIVERY_MS).catch((error) =>
      wasTurnedAway(error) ? Promise.reject(error) : unlessRefused(error),
    )

  // Settling the key shuts out a request that has not arrived. One that has is only answered again, not carried out.
  const recover = async () => {
    onConnectionLost()
    const settled = await call(api.settleKey, { params: { key }, ...oneTry }).catch(unlessRefused)
    if (settled?.refusal) {
      throw new ApiError(settled.status, settled.refusal)
    }
    return settled && send().catch(unlessRefused)
  }

  try {
    return await awaitCar((await sendFirst()) ?? (await askUntilKnown(recover)), onConnectionLost)
  } catch (error) {
    if (hasRefusalCode(error, 'request_expired')) {
      return 'notSent'
    }
    throw error
  }
}
