import {
  api,
  APP_VERSION_HEADER,
  IDEMPOTENCY_HEADER,
  pathTo,
  refusal,
  repeatSafety,
  SERVER_TIME_HEADER,
  type Endpoint,
  type OnWire,
  type Params,
} from '@rental/contract'
import { SECOND_MS } from '@rental/rules'
import axios, { isAxiosError, isCancel, type AxiosError } from 'axios'
import axiosRetry, { exponentialDelay } from 'axios-retry'
import { API_URL } from '@/config/env'
import { APP_VERSION } from '@/device/appUpdate'
import { t } from '@/lang/i18n'
import { toast } from '@/utils/toast'
import { ApiError } from './apiError'
import { recheckConnection } from './connection'
import { syncServerTime } from './serverTime'
import { credentials, endSession } from './session'

const TIMEOUT_MS = 20 * SECOND_MS
const RETRIES = 2
const GATEWAY_FAILURES = [502, 504]

interface Transport {
  /** Makes a write safe to send again, so it is retried like a read. */
  idempotencyKey?: string
  retries?: number
  /** In place of the session's, for a request that outlives its session. */
  token?: string
  timeoutMs?: number
  signal?: AbortSignal
  /** The share of the body that has been sent, from 0 to 1. */
  onProgress?: (share: number) => void
}

export type Request<E extends Endpoint> = ([keyof Params<E>] extends [never] ? unknown : { params: Params<E> }) &
  (E extends { query: object } ? { query?: OnWire<E, 'query'> } : unknown) &
  (E extends { body: object } ? { body: OnWire<E, 'body'> } : unknown) &
  (E extends { upload: true } ? { body: FormData } : unknown)

type Input<E extends Endpoint> = Transport &
  Request<E> &
  (E extends { idempotency: 'required' } ? { idempotencyKey: string } : unknown)

export type Arguments<E extends Endpoint> = Transport extends Input<E> ? [input?: Input<E>] : [input: Input<E>]

type FileBody<Type> = Type extends `image/${string}` | 'application/pdf' ? ArrayBuffer : string

export type Reply<E extends Endpoint> = E extends { reply: object }
  ? OnWire<E, 'reply'> | OnWire<E, 'accepted'>
  : E extends { file: infer Type }
    ? FileBody<Type>
    : undefined

const http = axios.create({ baseURL: API_URL })

const askedWaitMs = ({ response }: AxiosError) => (Number(response?.headers['retry-after']) || 0) * SECOND_MS

const mayPass = (error: AxiosError) =>
  !error.response || GATEWAY_FAILURES.includes(error.response.status) || askedWaitMs(error) > 0

axiosRetry(http, {
  // This waits for at least as long as `Retry-After` says.
  retryDelay: exponentialDelay,
  shouldResetTimeout: true,
  retryCondition: (error) => !isCancel(error) && mayPass(error),
})

const bearer = (token: string | undefined): Record<string, string> =>
  token ? { Authorization: `Bearer ${token}` } : {}

const isCurrent = (token: string | undefined) => token === credentials.get()?.token

// Also used for a reply from a proxy or a Wi-Fi login page, which says nothing about the request.
const unreachableError = () => {
  recheckConnection()
  return new ApiError(null, { code: 'unreachable', message: t('common.unreachable') })
}

export const signedOutError = () => new ApiError(401, { code: 'signed_out', message: t('common.signedOut') })

/** A request for bytes gets its refusal as bytes too. */
const asJson = (data: unknown): unknown => {
  try {
    return data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data
  } catch {
    return undefined
  }
}

const toApiError = (error: AxiosError, token: string | undefined) => {
  const { response } = error
  syncServerTime(response?.headers[SERVER_TIME_HEADER.toLowerCase()])
  const body = refusal.safeParse(asJson(response?.data)).data
  if (!response || !body) {
    return unreachableError()
  }
  if (response.status === 401 && token && isCurrent(token)) {
    void endSession()
    toast(t('common.signedOut'), 'info')
  }
  return new ApiError(response.status, body, askedWaitMs(error))
}

export const call = async <E extends Endpoint>(endpoint: E, ...[input]: Arguments<E>): Promise<Reply<E>> => {
  const { params, query, body, idempotencyKey, retries, timeoutMs, signal, onProgress } = (input ?? {}) as Transport & {
    params: Params<E>
    query?: object
    body?: unknown
  }
  const token = input?.token ?? (endpoint.access === 'public' ? undefined : credentials.get()?.token)
  // A public read needs no token, but with one it counts against the account and not the carrier's shared address.
  const countedAs = repeatSafety(endpoint) === 'read' ? credentials.get()?.token : undefined
  const safeToRepeat = endpoint.method === 'get' || Boolean(idempotencyKey)

  const response = await http
    .request<Reply<E>>({
      method: endpoint.method,
      url: pathTo(endpoint, params),
      params: query,
      data: body,
      headers: {
        ...bearer(token ?? countedAs),
        [APP_VERSION_HEADER]: APP_VERSION,
        [IDEMPOTENCY_HEADER]: idempotencyKey,
        ...(endpoint.upload && { 'Content-Type': 'multipart/form-data' }),
      },
      responseType: /^image\/|pdf$/.test(endpoint.file ?? '') ? 'arraybuffer' : undefined,
      timeout: timeoutMs ?? TIMEOUT_MS,
      signal,
      onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
      'axios-retry': { retries: retries ?? (safeToRepeat ? RETRIES : 0) },
    })
    .catch((error: unknown) => {
      throw isAxiosError(error) && !isCancel(error) ? toApiError(error, token) : error
    })
  syncServerTime(response.headers[SERVER_TIME_HEADER.toLowerCase()])
  const isOurAnswer = endpoint.reply ? typeof response.data === 'object' : endpoint.file || !response.data
  const isLoginPage = endpoint.file && String(response.headers['content-type']).startsWith('text/html')
  if (!isOurAnswer || isLoginPage) {
    throw unreachableError()
  }
  // A reply that arrives after sign-out must not reach the next account's cache.
  if (token && !input?.token && !isCurrent(token)) {
    throw signedOutError()
  }
  return response.data
}

/** Car photos are public, and load without the token so that they can be cached. */
export const carThumbnailUrl = (imageKey: string) => `${API_URL}${pathTo(api.photo, { imageKey })}?size=thumb`
