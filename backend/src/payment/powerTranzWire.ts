import axios, { isAxiosError } from 'axios'
import * as z from 'zod'
import { ServiceFault } from '../gateways/serviceFault'
import { t } from '../lang/i18n'

export interface PowerTranzOptions {
  /** `https://staging.ptranz.com`, or the production address that PowerTranz hands out. */
  url: string
  merchantId: string
  password: string
  gatewayKey?: string
  /** False only if the acquiring bank lets renters pay without 3-D Secure. */
  threeDSecure?: boolean
  timeoutMs?: number
}

export const DEFAULT_TIMEOUT_MS = 20_000

const text = z.string().nullish()
const figure = z.number().nullish()

const answerShape = z.object({
  approved: z.boolean().nullish(),
  isoresponsecode: text,
  responsemessage: text,
  transactionidentifier: text,
  transactiontype: figure,
  totalamount: figure,
  currencycode: text,
  pantoken: text,
  spitoken: text,
  redirectdata: text,
  riskmanagement: z.object({ threedsecure: z.object({ authenticationstatus: text }).nullish() }).nullish(),
  errors: z.array(z.object({ code: z.coerce.string(), message: text })).nullish(),
  ordersummary: z.object({ totalcaptureamount: figure, totalcreditamount: figure, voiddatetime: text }).nullish(),
})

export type Answer = z.output<typeof answerShape>

// The gateway's samples spell one key in several cases.
const lowerKeys = (_key: string, value: unknown) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).map(([key, inner]) => [key.toLowerCase(), inner]))
    : value

const read = (body: string) => {
  try {
    return answerShape.parse(JSON.parse(body, lowerKeys))
  } catch {
    // The parser's own message would quote the body.
    throw new Error('PowerTranz gave an answer that could not be read')
  }
}

/** The result that the browser brings back: a form's field `Response`, or else the whole body. Empty if unreadable. */
export const readPosted = (posted: Record<string, unknown>): Answer => {
  try {
    return read(typeof posted.Response === 'string' ? posted.Response : JSON.stringify(posted))
  } catch {
    return {}
  }
}

const NOT_SIGNED_IN = [401, 403]

export const credentialsRefused = () => new ServiceFault(t('monitoring.bank.credentials'))

/** The gateway's HTTP. A refusal may come with any status below 500, so it is the body that is read. */
export const connectPowerTranz = ({
  url,
  merchantId,
  password,
  gatewayKey,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: PowerTranzOptions) => {
  const http = axios.create({
    baseURL: `${url.replace(/\/+$/, '')}/api`,
    headers: {
      'Content-Type': 'application/json',
      Accept: 'application/json',
      'PowerTranz-PowerTranzId': merchantId,
      'PowerTranz-PowerTranzPassword': password,
      'PowerTranz-GatewayKey': gatewayKey,
    },
    responseType: 'text',
    maxRedirects: 0,
  })
  http.interceptors.response.use(null, (error: unknown) => {
    throw isAxiosError(error) && NOT_SIGNED_IN.includes(error.status ?? 0) ? credentialsRefused() : error
  })
  const deadline = () => AbortSignal.timeout(timeoutMs)

  return {
    async post(path: string, body: unknown) {
      const validateStatus = (status: number) => status < 500 && !NOT_SIGNED_IN.includes(status)
      return read((await http.post<string>(path, JSON.stringify(body), { signal: deadline(), validateStatus })).data)
    },

    /** Null for an id that the gateway has never seen. */
    async transaction(id: string) {
      const { status, data } = await http.get<string>(`/Transactions/${id}`, { signal: deadline() })
      return status === 204 ? null : read(data)
    },
  }
}
