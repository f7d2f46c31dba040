import { IDEMPOTENCY_HEADER, pathTo, type Endpoint, type OnWire, type Params, type RefusalBody } from '@rental/contract'
import { SECOND_MS } from '@rental/rules'
import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import pLimit from 'p-limit'
import { FormData, request, type Dispatcher } from 'undici'
import type { Findings } from './findings'
import type { Servers } from './servers'

// The app's own values for a request.
const TIMEOUT_MS = 20 * SECOND_MS
const RETRIES = 2
const FIRST_RETRY_MS = 200

const TAP_AGAIN_MS = 500

// A clock jump wakes half the renters at once. On a slow machine, that many requests would time out while they
// waited for a database connection.
const MAX_CONCURRENT_REQUESTS = 64

export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly body: RefusalBody,
  ) {
    super(`${status} ${JSON.stringify(body)}`)
  }
}

/** No answer, a 500, or one that says to try again: the request may or may not have taken effect. */
export class NoAnswer extends Error {}

export const nullIfNoAnswer = (error: unknown) => (error instanceof NoAnswer ? null : Promise.reject(error))

/** Repeats a request, as a renter would tap again, until it succeeds or is refused. */
export const retryUntilAnswered = async <Result>(tap: () => Promise<Result>): Promise<Result> => {
  for (;;) {
    const answered = await tap().then((result) => ({ result }), nullIfNoAnswer)
    if (answered) {
      return answered.result
    }
    await sleep(TAP_AGAIN_MS)
  }
}

/** The same under one key, for a write that must be neither made twice nor left to arrive later. */
export const writeOnce = <Result>(send: (key: string) => Promise<Result>) => {
  const key = randomUUID()
  const isRunning = (error: unknown) => error instanceof Refused && error.body.code === 'in_progress'
  return retryUntilAnswered(() => send(key).catch((error) => Promise.reject(isRunning(error) ? new NoAnswer() : error)))
}

/** Repeats a query of the run's own until the database is back. */
export const despiteOutage = <Result>(query: () => Promise<Result>) =>
  retryUntilAnswered(() => query().catch(() => Promise.reject(new NoAnswer())))

export const waitUntil = async (isSo: () => Promise<boolean> | boolean) => {
  while (!(await isSo())) {
    await sleep(TAP_AGAIN_MS)
  }
}

/** In real time. */
export interface ServerError {
  route: string
  from: number
  to: number
}

interface Input<E extends Endpoint> {
  params?: Params<E>
  query?: OnWire<E, 'query'>
  body?: E extends { upload: true } ? FormData : OnWire<E, 'body'>
  key?: string
}

export type Reply<E extends Endpoint> = OnWire<E, 'reply'> | OnWire<E, 'accepted'>

export const createNetwork = (servers: Servers, findings: Findings) => {
  const serverErrors: ServerError[] = []

  const sendNow = async (
    path: string,
    options: Pick<Dispatcher.RequestOptions, 'method' | 'headers' | 'query' | 'body'>,
  ) => {
    const from = Date.now()
    const url = servers.nextUrl()
    const answer =
      url &&
      (await request(`${url}${path}`, { ...options, headersTimeout: TIMEOUT_MS })
        .then(async ({ statusCode, headers, body }) => ({
          status: statusCode,
          busy: 'retry-after' in headers,
          text: await body.text(),
        }))
        .catch(() => null))
    if (!answer) {
      findings.count('requests that got no answer')
      throw new NoAnswer()
    }
    if (answer.status === 500) {
      serverErrors.push({ route: `${options.method} ${path}`, from, to: Date.now() })
      throw new NoAnswer()
    }
    if (answer.busy && !answer.text.includes('photos_unavailable')) {
      findings.count('answers that the server was busy')
      throw new NoAnswer()
    }
    if (answer.status >= 400) {
      throw new Refused(answer.status, JSON.parse(answer.text))
    }
    return answer.text
  }

  const limitConcurrency = pLimit(MAX_CONCURRENT_REQUESTS)
  const exchange: typeof sendNow = (path, options) =>
    options.query?.waitMs ? sendNow(path, options) : limitConcurrency(sendNow, path, options)

  /** Like the app, it sends reads and keyed writes again by itself, and nothing else. */
  const clientFor =
    (token: string) =>
    async <E extends Endpoint>(endpoint: E, { params, query, body, key }: Input<E> = {}): Promise<Reply<E>> => {
      const isJson = body !== undefined && !(body instanceof FormData)
      const send = () =>
        exchange(pathTo(endpoint, params as Params<E>), {
          method: endpoint.method.toUpperCase(),
          headers: {
            Authorization: `Bearer ${token}`,
            [IDEMPOTENCY_HEADER]: key,
            ...(isJson && { 'Content-Type': 'application/json' }),
          },
          query: query as Record<string, unknown>,
          body: isJson ? JSON.stringify(body) : (body as FormData),
        })
      for (let retry = 0; ; retry += 1) {
        const mayRetry = retry < RETRIES && (endpoint.method === 'get' || key)
        const text = await (mayRetry ? send().catch(nullIfNoAnswer) : send())
        if (text !== null) {
          return text && JSON.parse(text)
        }
        await sleep(FIRST_RETRY_MS * 2 ** retry)
      }
    }

  const browser = {
    open: (url: string) => exchange(new URL(url).pathname, { method: 'GET' }),
    post: (url: string, fields: Record<string, string>) =>
      exchange(new URL(url).pathname, {
        method: 'POST',
        headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
        body: new URLSearchParams(fields).toString(),
      }),
  }

  return { clientFor, browser, serverErrors }
}

export type Network = ReturnType<typeof createNetwork>
export type ApiClient = ReturnType<Network['clientFor']>
