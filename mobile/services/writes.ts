import AsyncStorage from '@react-native-async-storage/async-storage'
import { api, type Endpoint } from '@rental/contract'
import { MINUTE_MS, SECOND_MS } from '@rental/rules'
import { randomUUID } from 'expo-crypto'
import * as z from 'zod'
import { t } from '@/lang/i18n'
import { call, signedOutError, type Arguments, type Reply, type Request } from './api'
import { ApiError, hasRefusalCode, wasRefused, wasTurnedAway } from './apiError'
import { askUntilKnown } from './askUntilKnown'
import { queryClient } from './queryClient'
import { waitAsAsked } from './retryAfter'
import { credentials, wipeAtSignOut } from './session'
import { createTeller, dismissNotice, leaveWrites } from './writeNotices'

const STORAGE_KEY = 'unanswered-writes'
/** How long a button only spins, before the wait is put into words. */
const PATIENCE_MS = 5 * SECOND_MS
/** After this a write is no longer sent, only asked about, so that nothing is carried out long after the tap. */
const RESEND_MS = 10 * MINUTE_MS
const MAX_SERVER_FAULTS = 3

const namedKeys = z.array(z.object({ key: z.string(), name: z.string() }))

type NamedKey = z.infer<typeof namedKeys>[number]

type Outcome<Answer> = { answer: Answer } | { refusal: ApiError }

/** A try that brought no outcome. `untouched` says that no try so far can have changed anything. */
interface Setback {
  error: unknown
  untouched: boolean
}

/** By key. Only these and their names are saved, as a request can hold a password. */
const unanswered = new Map<string, NamedKey>()

const saveUnanswered = () =>
  void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify([...unanswered.values()])).catch(() => undefined)

/** Asks until the outcome is known, or until it is no longer this account's to know. */
const follow = async <Answer>(
  named: NamedKey,
  ask: () => Promise<Outcome<Answer> | Setback>,
  { resumed = false } = {},
) => {
  const session = credentials.get()
  const isCurrent = () => credentials.get() === session
  const tell = createTeller(named)
  let overdue = false
  const sayOverdue = (untouched = false) => {
    overdue = true
    if (isCurrent()) {
      tell[untouched ? 'waitsItsTurn' : 'unknown']()
    }
  }
  if (resumed) {
    sayOverdue()
  }
  if (session) {
    unanswered.set(named.key, named)
    saveUnanswered()
  }
  const outcome = await askUntilKnown<Outcome<Answer>>(async () => {
    const timer = setTimeout(() => sayOverdue(), PATIENCE_MS)
    const found = isCurrent() ? await ask() : { refusal: signedOutError() }
    clearTimeout(timer)
    if (!('error' in found)) {
      return found
    }
    sayOverdue(found.untouched)
    await waitAsAsked(found.error)
    return undefined
  })
  if (unanswered.delete(named.key)) {
    saveUnanswered()
  }
  if (!isCurrent()) {
    dismissNotice(named.key)
  } else if ('refusal' in outcome) {
    tell.refused(outcome.refusal)
  } else {
    tell.done()
  }
  if (overdue) {
    // A late answer tells how things stood then. This waits for the caller to have stored it.
    setTimeout(() => void queryClient.refetchQueries({ type: 'active', stale: true }))
  }
  return outcome
}

/** Learns an outcome from its key alone. A request that has not arrived by now never counts. */
const settleKey = (key: string): Promise<Outcome<null> | Setback> =>
  call(api.settleKey, { params: { key } }).then(
    ({ status, refusal }) => (refusal ? { refusal: new ApiError(status, refusal) } : { answer: null }),
    (error: unknown) => ({ error, untouched: false }),
  )

const isRefusalOf = ({ refusals }: Endpoint, error: unknown): error is ApiError =>
  hasRefusalCode(error, ...(refusals?.[503] ?? [])) || wasRefused(error)

const createSender = <E extends Endpoint>(endpoint: E, request: object, idempotencyKey: string) => {
  const sendUntil = Date.now() + RESEND_MS
  let serverFaults = 0
  let untouched = true

  return async (): Promise<Outcome<Reply<E>> | Setback> => {
    if (Date.now() > sendUntil || serverFaults >= MAX_SERVER_FAULTS) {
      // With no account there is nobody to ask as. Signing in tells whether a sign-up or a new password took.
      if (endpoint.access === 'public') {
        return { refusal: new ApiError(null, { code: 'unreachable', message: t('common.write.neverAnswered') }) }
      }
      const settled = await settleKey(idempotencyKey)
      if (!('answer' in settled)) {
        return settled
      }
    }
    try {
      return { answer: await call(endpoint, ...([{ ...request, idempotencyKey, retries: 0 }] as Arguments<E>)) }
    } catch (error) {
      untouched &&= wasTurnedAway(error)
      serverFaults += Number(hasRefusalCode(error, 'server_error', 'busy') && !error.body.unread)
      return isRefusalOf(endpoint, error) ? { refusal: error } : { error, untouched }
    }
  }
}

const sendUntilKnown = <E extends Endpoint>(endpoint: E, request: { name: string }, key: string = randomUUID()) =>
  follow({ key, name: request.name }, createSender(endpoint, request, key))

/**
 * With no account, a restarted app cannot ask about a key. It keeps the key for when the same thing is typed again,
 * so that a code that was spent by the first try still counts.
 */
const sendSignedOut = async <E extends Endpoint>(
  endpoint: E,
  request: { name: string },
): Promise<Outcome<Reply<E>>> => {
  const slot = `${STORAGE_KEY}:${endpoint.path}`
  const earlierKey = await AsyncStorage.getItem(slot).catch(() => null)
  const key = earlierKey ?? randomUUID()
  void AsyncStorage.setItem(slot, key).catch(() => undefined)
  const outcome = await sendUntilKnown(endpoint, request, key)
  await AsyncStorage.removeItem(slot).catch(() => undefined)
  const differs = 'refusal' in outcome && outcome.refusal.code === 'key_reused'
  return differs ? sendUntilKnown(endpoint, request) : outcome
}

/** By method and address. */
const underWay = new Map<string, { name: string; content: string; outcome: Promise<Outcome<unknown>> }>()

/**
 * Makes a change on the server, once. It resolves when the change is done, and rejects when it was refused. While
 * neither is known it stays pending, sends the request again under the same key, and says so on every screen.
 * `name` tells the user which change is meant, as in "Cancel your booking of the Toyota Axio".
 */
export const write = async <E extends Endpoint>(endpoint: E, request: Request<E> & { name: string }) => {
  const { name, params, body } = request as { name: string; params?: object; body?: unknown }
  const target = JSON.stringify([endpoint.method, endpoint.path, params])
  const content = JSON.stringify(body)

  let running = underWay.get(target)
  if (!running) {
    const send = endpoint.access === 'public' ? sendSignedOut : sendUntilKnown
    running = { name, content, outcome: send(endpoint, request).finally(() => underWay.delete(target)) }
    underWay.set(target, running)
  }
  // Sent now, a corrected request could be carried out as well as the first, or before it.
  if (running.content !== content) {
    throw new ApiError(409, { code: 'in_progress', message: t('common.write.waitForFirst', { name: running.name }) })
  }
  const outcome = await running.outcome
  if ('refusal' in outcome) {
    throw outcome.refusal
  }
  return outcome.answer as Reply<E>
}

/** Tells the outcome of each write that had none when the app was closed. */
export const resumeWrites = async () => {
  const saved = await AsyncStorage.getItem(STORAGE_KEY)
    .then((text) => namedKeys.parse(JSON.parse(text ?? '[]')))
    .catch(() => [])
  for (const named of saved.filter(({ key }) => !unanswered.has(key))) {
    void follow(named, () => settleKey(named.key), { resumed: true })
  }
  // Their forms went when the app was closed.
  leaveWrites()
}

wipeAtSignOut(() => {
  unanswered.clear()
  underWay.clear()
  return AsyncStorage.removeItem(STORAGE_KEY)
})
