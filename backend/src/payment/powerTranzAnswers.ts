import type { Verdict } from '@rental/rules'
import { t } from '../lang/i18n'
import type { Answer } from './powerTranzWire'
import { APPROVED, type Declined, type Instruction } from './processor'

// What PowerTranz's answers mean.

export const GYD = '328'
const TRANSACTION_TYPES = { hold: 1, charge: 2 }

export const CODE = {
  approved: '00',
  inProgress: '09',
  partlyApproved: '10',
  started: 'SP4',
  authenticated: '3D0',
  tokenised: 'TK0',
}
/** Host or issuer trouble, after which money may have moved all the same. */
export const DOUBTFUL_CODES = ['06', '09', '68', '89', '91', '94', '96', '98', '99']
export const AWAITING_COMPLETION_CODES = ['SP4', 'SP1', '3D0', '3D1', '3D3']
const DUPLICATE_ERRORS = ['387', '787', '788']
export const CLOSED_ERROR = '386'

export const hasError = (answer: Answer, codes: string[]) =>
  answer.errors?.some(({ code }) => codes.includes(code)) ?? false

export const isApproved = (answer: Answer) => answer.approved === true && answer.isoresponsecode === CODE.approved

// A date that was never set may read as the year 1.
export const isVoided = ({ ordersummary }: Answer) => (ordersummary?.voiddatetime ?? '') > '1900'

export const unknown = ({ isoresponsecode, errors }: Answer) =>
  new Error(
    `PowerTranz left the outcome open: ${[isoresponsecode, ...(errors?.map(({ code }) => code) ?? [])].join(' ')}`,
  )

export const declinedBy = ({ errors, responsemessage }: Answer): Declined => ({
  result: 'declined',
  message: errors?.[0]?.message || responsemessage || t('refusals.card_declined'),
})

/** For an answer that is not an approval. */
export const requireDecline = (answer: Answer) => {
  const code = answer.isoresponsecode
  const refused = code ? ![CODE.approved, ...DOUBTFUL_CODES].includes(code) : Boolean(answer.errors?.length)
  if (!refused || answer.approved || hasError(answer, DUPLICATE_ERRORS)) {
    throw unknown(answer)
  }
  return declinedBy(answer)
}

export const requireMatch = (answer: Answer, { id, kind, amount }: Instruction) => {
  const matches =
    answer.transactionidentifier?.toLowerCase() === id &&
    answer.transactiontype === TRANSACTION_TYPES[kind === 'hold' ? 'hold' : 'charge'] &&
    answer.totalamount === amount &&
    answer.currencycode === GYD
  if (!matches) {
    throw new Error('PowerTranz approved something other than what was asked')
  }
  return APPROVED
}

const VERDICT_OF_STATUS = new Map<unknown, Verdict>([
  ['Y', 'passed'],
  ['A', 'attempted'],
  ['U', 'unavailable'],
])
const NO_3DS_CODES = ['3D1', 'SP1']

/** Any result that is not known to be good has failed: a refusal, a challenge left open, or an error. */
export const verdictOf = ({ isoresponsecode: code, riskmanagement }: Answer): Verdict => {
  const status = riskmanagement?.threedsecure?.authenticationstatus
  if (status) {
    return VERDICT_OF_STATUS.get(status) ?? 'failed'
  }
  if (!code || code === CODE.authenticated) {
    return 'unreported'
  }
  return NO_3DS_CODES.includes(code) ? 'unavailable' : 'failed'
}
