import type * as z from 'zod'

/** `anyone` reads a token if one is sent; `staff` is an agent or a fleet manager. */
export type Access = 'public' | 'anyone' | 'signedIn' | 'staff' | 'fleet'

export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete'
  path: string
  summary: string
  /** Signed-in when left out. */
  access?: Access
  query?: z.ZodObject
  body?: z.ZodType
  /** Takes one photo as the multipart field `file`. */
  upload?: true
  /** The upload is a CSV or xlsx file instead. */
  spreadsheet?: true
  /** Every write takes an `Idempotency-Key` header. This one is refused without it. */
  idempotency?: 'required'
  /** Left out, `repeatSafety` works it out. */
  repeat?: 'read' | 'nature'
  /** It ends the caller's token. A repeat with that token and the same key still gets the first outcome. */
  endsSession?: true
  /** Reads the `X-App-Version` header, to refuse an app that is too old. */
  needsCurrentApp?: true
  /** 200 when left out, or 204 when nothing is answered. */
  status?: 201 | 202
  reply?: z.ZodType
  /** The media type of an answer that is not JSON. */
  file?: string
  /** A second outcome, answered with 202. */
  accepted?: z.ZodType
  /** Codes beyond those that any route can give. */
  refusals?: Partial<Record<401 | 402 | 403 | 409 | 503, readonly string[]>>
}

export const endpoint = <const E extends Endpoint>(definition: E) => definition

export const successStatus = ({ status, reply, file }: Endpoint) => status ?? (reply || file ? 200 : 204)

/**
 * Why a request is safe to send again.
 * - `read`: it changes nothing.
 * - `key`: its key and its outcome are stored in the transaction that makes the change.
 * - `nature`: doing it twice leaves things as doing it once does. A key still gets the first outcome.
 * - `ownKey`: a payment or a photo, which keeps its key in its own table.
 */
export const repeatSafety = ({ method, repeat, accepted, upload, spreadsheet }: Endpoint) => {
  if (method === 'get') {
    return 'read'
  }
  return repeat ?? (accepted || (upload && !spreadsheet) ? 'ownKey' : 'key')
}

/** An endpoint's own refusal codes by status, with those that its key can bring. */
export const refusalsOf = (endpoint: Endpoint): NonNullable<Endpoint['refusals']> => {
  const { refusals = {} } = endpoint
  return repeatSafety(endpoint) === 'read' || (endpoint.upload && !endpoint.spreadsheet)
    ? refusals
    : { ...refusals, 409: [...new Set([...(refusals[409] ?? []), 'key_reused', 'request_expired'])] }
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never

export type Params<E extends Endpoint> = Record<ParamNames<E['path']>, string>

// A schema's input side is what travels as JSON. Its output side is what the server works with.
export type OnWire<E extends Endpoint, Part extends keyof Endpoint> =
  E extends Record<Part, infer Schema> ? z.input<Schema> : never
export type OnServer<E extends Endpoint, Part extends keyof Endpoint> =
  E extends Record<Part, infer Schema> ? z.output<Schema> : never

export const HEALTH_PATH = '/health'

export const IDEMPOTENCY_HEADER = 'Idempotency-Key'

/** On every answer: business time, so that a wrong phone clock changes nothing. */
export const SERVER_TIME_HEADER = 'X-Server-Time'

export const APP_VERSION_HEADER = 'X-App-Version'

/** On every answer, if the operator has set one. */
export const MIN_APP_VERSION_HEADER = 'X-Min-App-Version'

/** For versions such as 1.10.2. False if either is unknown. */
export const isOlderVersion = (version: string | undefined, minimum: string | null | undefined) => {
  const parts = version?.split('.').map(Number)
  const gaps = parts && minimum?.split('.').map((least, index) => (parts[index] ?? 0) - Number(least))
  return (gaps?.find((gap) => gap !== 0) ?? 0) < 0
}

export const pathTo = <E extends Endpoint>({ path }: E, params: Params<E>) =>
  path.replace(/:(\w+)/g, (_match, name: keyof Params<E>) => encodeURIComponent(params[name]))
