import { randomUUID } from 'node:crypto'
import { t } from '../lang/i18n'
import { connectPowerTranz, DEFAULT_TIMEOUT_MS, type Answer, type PowerTranzOptions } from './powerTranzWire'
import {
  APPROVED,
  type CardProcessor,
  type Declined,
  type Instruction,
  type Outcome,
  type TransientData,
} from './processor'

const GYD = '328'
const TRANSACTION_TYPES = { hold: 1, charge: 2 }
const FULL_SCREEN = 5
const LONGEST_NAME = 45

const CODE = { approved: '00', inProgress: '09', partlyApproved: '10', started: 'SP4', tokenised: 'TK0' }
/** Host or issuer trouble, after which money may have moved all the same. */
const DOUBTFUL_CODES = ['06', '09', '68', '89', '91', '94', '96', '98', '99']
const AWAITING_COMPLETION_CODES = ['SP4', 'SP1', '3D0', '3D1', '3D3']
const DUPLICATE_ERRORS = ['387', '787', '788']
const CLOSED_ERROR = '386'

const hasError = (answer: Answer, codes: string[]) => answer.errors?.some(({ code }) => codes.includes(code)) ?? false

const isApproved = (answer: Answer) => answer.approved === true && answer.isoresponsecode === CODE.approved

// A date that was never set may read as the year 1.
const isVoided = ({ ordersummary }: Answer) => (ordersummary?.voiddatetime ?? '') > '1900'

const unknown = ({ isoresponsecode, errors }: Answer) =>
  new Error(
    `PowerTranz left the outcome open: ${[isoresponsecode, ...(errors?.map(({ code }) => code) ?? [])].join(' ')}`,
  )

const declinedBy = ({ errors, responsemessage }: Answer): Declined => ({
  result: 'declined',
  message: errors?.[0]?.message || responsemessage || t('refusals.card_declined'),
})

/** For an answer that is not an approval. */
const requireDecline = (answer: Answer) => {
  const code = answer.isoresponsecode
  const refused = code ? ![CODE.approved, ...DOUBTFUL_CODES].includes(code) : Boolean(answer.errors?.length)
  if (!refused || answer.approved || hasError(answer, DUPLICATE_ERRORS)) {
    throw unknown(answer)
  }
  return declinedBy(answer)
}

const requireMatch = (answer: Answer, { id, kind, amount }: Instruction) => {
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

const openingRequest = (
  { id, amount, token, cardholder }: Instruction,
  { cvv }: TransientData,
  challenged: boolean,
) => ({
  TransactionIdentifier: id,
  OrderIdentifier: id,
  TotalAmount: amount,
  CurrencyCode: GYD,
  ThreeDSecure: challenged,
  CardOnFile: !challenged,
  Source: { Token: token, CardCvv: cvv, CardholderName: cardholder?.name.slice(0, LONGEST_NAME) },
  ...(cardholder &&
    challenged && {
      BillingAddress: { EmailAddress: cardholder.email, PhoneNumber: cardholder.phone.replace('+', '') },
      ExtendedData: {
        MerchantResponseUrl: cardholder.returnUrl,
        ThreeDSecure: { ChallengeWindowSize: FULL_SCREEN, ChallengeIndicator: '01' },
      },
    }),
})

/**
 * PowerTranz, written from second-hand accounts of its API. docs/payments.md lists what must be confirmed before it
 * goes live.
 */
export const powerTranz = (options: PowerTranzOptions): CardProcessor => {
  const { threeDSecure = true, timeoutMs = DEFAULT_TIMEOUT_MS } = options
  const gateway = connectPowerTranz(options)

  const makeVoid = (id: string) => gateway.post('/void', { TransactionIdentifier: id })

  /** Part of a price is no use to us, and must not stay on the renter's card. */
  const undoPartialApproval = async (id: string, record: Answer): Promise<Declined> => {
    if (!isVoided(record) && !isApproved(await makeVoid(id))) {
      throw unknown(record)
    }
    return { result: 'declined', message: t('payments.partlyApproved') }
  }

  const open = async (instruction: Instruction, transient: TransientData) => {
    const { id, kind, cardholder, challengeReference } = instruction
    const challenged = threeDSecure && cardholder !== undefined
    const operation = kind === 'hold' ? '/auth' : '/sale'
    const path = challenged ? `/spi${operation}` : operation
    const answer = challengeReference
      ? await gateway.post('/spi/payment', challengeReference)
      : await gateway.post(path, openingRequest(instruction, transient, challenged))
    if (answer.isoresponsecode === CODE.started && answer.spitoken && answer.redirectdata) {
      return { result: 'challenge', reference: answer.spitoken, page: answer.redirectdata } as const
    }
    if (answer.isoresponsecode === CODE.partlyApproved) {
      return undoPartialApproval(id, answer)
    }
    return isApproved(answer) ? requireMatch(answer, instruction) : requireDecline(answer)
  }

  const followUp = async (
    { kind, amount }: Instruction,
    original: NonNullable<Instruction['original']>,
  ): Promise<Outcome> => {
    const request = { TransactionIdentifier: original.id, TotalAmount: amount }
    if (kind === 'capture') {
      const answer = await gateway.post('/capture', request)
      return isApproved(answer) ? APPROVED : requireDecline(answer)
    }
    // Until the bank settles a charge, voiding it is the sure way to give all of it back.
    if (kind === 'release' || amount === original.amount) {
      const answer = await makeVoid(original.id)
      const holdHasLapsed = kind === 'release' && hasError(answer, [CLOSED_ERROR])
      const outcome = isApproved(answer) || holdHasLapsed ? APPROVED : requireDecline(answer)
      if (kind === 'release' || outcome.result === 'approved') {
        return outcome
      }
    }
    const answer = await gateway.post('/refund', { ...request, CurrencyCode: GYD, Refund: true })
    return isApproved(answer) ? APPROVED : requireDecline(answer)
  }

  const lookUpOpening = async (instruction: Instruction, record: Answer) => {
    const code = record.isoresponsecode
    if (!code || code === CODE.inProgress) {
      throw unknown(record)
    }
    if (AWAITING_COMPLETION_CODES.includes(code)) {
      return instruction.challengeReference ? 'absent' : 'stranded'
    }
    if (code === CODE.partlyApproved) {
      return undoPartialApproval(instruction.id, record)
    }
    return code === CODE.approved ? requireMatch(record, instruction) : declinedBy(record)
  }

  return {
    inFlightMs: 3 * timeoutMs,

    async saveCard({ number, expiry, cvv, name }) {
      const id = randomUUID()
      const answer = await gateway.post('/riskmgmt', {
        TransactionIdentifier: id,
        OrderIdentifier: id,
        TotalAmount: 0,
        CurrencyCode: GYD,
        ThreeDSecure: false,
        Tokenize: true,
        Source: {
          CardPan: number,
          CardCvv: cvv,
          CardExpiration: `${expiry.slice(3)}${expiry.slice(0, 2)}`,
          CardholderName: name,
        },
      })
      if (answer.isoresponsecode !== CODE.tokenised) {
        return requireDecline(answer)
      }
      if (!answer.pantoken) {
        throw unknown(answer)
      }
      return { result: 'saved', token: answer.pantoken }
    },

    send: (instruction, transient = {}) =>
      instruction.original ? followUp(instruction, instruction.original) : open(instruction, transient),

    async lookUp(instruction) {
      const { id, kind, amount, original } = instruction
      const record = await gateway.transaction(original?.id ?? id)
      if (!record) {
        return 'absent'
      }
      if (!original) {
        return lookUpOpening(instruction, record)
      }
      // A follow-up has no id of its own, and shows only in the totals of its original.
      const captured = (record.ordersummary?.totalcaptureamount ?? 0) >= amount
      const refunded =
        kind === 'refund' && (record.ordersummary?.totalcreditamount ?? 0) >= original.refundedBefore + amount
      return (kind === 'capture' ? captured : refunded || isVoided(record)) ? APPROVED : 'absent'
    },
  }
}
