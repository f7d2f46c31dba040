import { randomUUID } from 'node:crypto'
import { t } from '../lang/i18n'
import {
  AWAITING_COMPLETION_CODES,
  CLOSED_ERROR,
  CODE,
  declinedBy,
  DOUBTFUL_CODES,
  GYD,
  hasError,
  isApproved,
  isVoided,
  requireDecline,
  requireMatch,
  unknown,
  verdictOf,
} from './powerTranzAnswers'
import {
  connectPowerTranz,
  credentialsRefused,
  DEFAULT_TIMEOUT_MS,
  readPosted,
  type Answer,
  type PowerTranzOptions,
} from './powerTranzWire'
import {
  APPROVED,
  type CardProcessor,
  type Declined,
  type Instruction,
  type Outcome,
  type TransientData,
} from './processor'

const STAGING_HOST = 'staging.ptranz.com'
const AUTHENTICATION_FAILED = '89'
const FULL_SCREEN = 5
const LONGEST_NAME = 45
const CHALLENGE = { noPreference: '01', notWanted: '02', wanted: '03' }

const challengeFor = (purpose: Instruction['purpose'], justSeen = false) =>
  purpose === 'damage' ? CHALLENGE.wanted : CHALLENGE[justSeen ? 'notWanted' : 'noPreference']

const calledOff = (unclear: Declined['unclear']): Declined => ({
  result: 'declined',
  message: t('payments.noClearAnswer'),
  unclear,
})

const openingRequest = (
  { id, purpose, amount, token, cardholder, storesCard = false }: Instruction,
  { cvv }: TransientData,
  challenged: boolean,
) => ({
  TransactionIdentifier: id,
  OrderIdentifier: id,
  TotalAmount: amount,
  CurrencyCode: GYD,
  ThreeDSecure: challenged,
  RecurringInitial: storesCard,
  CardOnFile: !storesCard,
  Source: { Token: token, CardCvv: cvv, CardholderName: cardholder?.name.slice(0, LONGEST_NAME) },
  ...(cardholder &&
    challenged && {
      BillingAddress: { EmailAddress: cardholder.email, PhoneNumber: cardholder.phone.replace('+', '') },
      ExtendedData: {
        MerchantResponseUrl: cardholder.returnUrl,
        ThreeDSecure: {
          ChallengeWindowSize: FULL_SCREEN,
          ChallengeIndicator: challengeFor(purpose, cardholder.justSeen),
        },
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

  const makeRefund = (id: string, amount: number) =>
    gateway.post('/refund', { TransactionIdentifier: id, TotalAmount: amount, CurrencyCode: GYD, Refund: true })

  /** For a record that is as unclear as its answer was. Only undoing it makes the outcome certain. */
  const callOff = async (id: string, record: Answer): Promise<Declined> => {
    const taken = record.ordersummary?.totalcaptureamount ?? 0
    const refunded = taken > 0 && (record.ordersummary?.totalcreditamount ?? 0) >= taken
    if (refunded) {
      return calledOff('voided')
    }
    const answer = await makeVoid(id)
    const settled = taken > 0 && hasError(answer, [CLOSED_ERROR])
    if (isApproved(settled ? await makeRefund(id, taken) : answer)) {
      return calledOff('voided')
    }
    if (taken > 0 || record.isoresponsecode === CODE.inProgress) {
      throw unknown(record)
    }
    requireDecline(answer)
    return calledOff('unconfirmed')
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
    if (kind === 'capture') {
      const answer = await gateway.post('/capture', { TransactionIdentifier: original.id, TotalAmount: amount })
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
    const answer = await makeRefund(original.id, amount)
    return isApproved(answer) ? APPROVED : requireDecline(answer)
  }

  const lookUpOpening = async (instruction: Instruction, record: Answer) => {
    const code = record.isoresponsecode
    if (!code) {
      throw unknown(record)
    }
    if (AWAITING_COMPLETION_CODES.includes(code)) {
      return instruction.challengeReference ? 'absent' : 'stranded'
    }
    if (code === CODE.partlyApproved) {
      return undoPartialApproval(instruction.id, record)
    }
    if (isVoided(record)) {
      return calledOff('voided')
    }
    if (DOUBTFUL_CODES.includes(code)) {
      return callOff(instruction.id, record)
    }
    return code === CODE.approved ? requireMatch(record, instruction) : declinedBy(record)
  }

  return {
    inFlightMs: 3 * timeoutMs,

    // A look-up needs our credentials, which `/alive` is not known to. The id is one that the gateway has never seen.
    async check() {
      const answer = await gateway.transaction(randomUUID())
      if (answer) {
        throw answer.isoresponsecode === AUTHENTICATION_FAILED ? credentialsRefused() : unknown(answer)
      }
      return new URL(options.url).hostname === STAGING_HOST ? [t('monitoring.bank.staging')] : []
    },

    async saveCard({ number, expiry, cvv, name }) {
      const id = randomUUID()
      const answer = await gateway.post('/riskmgmt', {
        TransactionIdentifier: id,
        OrderIdentifier: id,
        TotalAmount: 0,
        CurrencyCode: GYD,
        ThreeDSecure: false,
        Tokenize: true,
        RecurringInitial: true,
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

    readVerdict(posted, { id }) {
      const result = readPosted(posted)
      const isAnother = result.transactionidentifier && result.transactionidentifier.toLowerCase() !== id
      return isAnother ? 'unreported' : verdictOf(result)
    },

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
