import { randomBytes, randomUUID } from 'node:crypto'

// What PowerTranz does with each call, from second-hand accounts of its API. GUESS marks what no account establishes.

/**
 * From the gateway's list of test cards, but for the last two. Any other number passes 3-D Secure unasked, and is
 * approved. On `takenInDoubt` the bank takes the money, and its answer never reaches the gateway.
 */
export const GATEWAY_CARDS = {
  frictionless: '4012000000020071',
  challenged: '4012000000020006',
  failsAuthentication: '4012000000020121',
  rejected: '5100270000000072',
  attempted: '4012000000020089',
  no3ds: '4333333333332222',
  declined: '5555666666662222',
  hostTrouble: '4111111111119999',
  partlyApproved: '4000000000000101',
  takenInDoubt: '4000000000000119',
}

export const CHALLENGE_PASSWORD = '3ds2'

const TYPES = { auth: 1, sale: 2, capture: 3, void: 4, refund: 5, riskmgmt: 8 }
const MESSAGES = {
  '00': 'Transaction is approved',
  '05': 'Transaction is declined',
  10: 'Partial approval',
  12: 'Invalid transaction',
  91: 'Issuer or switch inoperative',
  98: 'Host unreachable',
}
const ISSUER_CODES = {
  [GATEWAY_CARDS.declined]: '05',
  [GATEWAY_CARDS.hostTrouble]: '98',
  [GATEWAY_CARDS.partlyApproved]: '10',
  [GATEWAY_CARDS.takenInDoubt]: '91',
}
const AUTHENTICATION_STATUSES = {
  [GATEWAY_CARDS.failsAuthentication]: 'N',
  [GATEWAY_CARDS.rejected]: 'R',
  [GATEWAY_CARDS.attempted]: 'A',
  [GATEWAY_CARDS.hostTrouble]: 'A',
  [GATEWAY_CARDS.declined]: 'U',
}
const SPI_TOKEN_MS = 5 * 60_000

const coded = (code) => ({ Approved: code === '00', IsoResponseCode: code, ResponseMessage: MESSAGES[code] })
const refused = (Code, Message) => ({ ...coded('12'), Errors: [{ Code, Message }] })
// GUESS: the code for a repeat, and for a request that is malformed.
const duplicate = () => refused('787', 'Duplicate call')
const malformed = (field) => refused('37', `Missing or invalid field: ${field}`)

const newToken = () => randomBytes(25).toString('hex')

export const createBooks = (switches) => {
  const cards = new Map()
  const orders = new Map()
  const bySpiToken = new Map()
  /** Successes, oldest first, as GET /demo/payments gives them, each with the `id` of its hold or charge. */
  const statement = []

  const note = (kind, amount, { id, demanded3ds }) => statement.push({ kind, amount, id, demanded3ds })
  const echo = (order) => ({
    TransactionType: TYPES[order.type],
    TransactionIdentifier: order.id,
    OrderIdentifier: order.id,
    TotalAmount: order.amount,
    CurrencyCode: '328',
  })
  const hasMoney = (order) => order?.taken && !order.voided

  const authorise = (order, code = ISSUER_CODES[order.pan] ?? '00') => {
    order.taken = ['00', '10', '91'].includes(code)
    order.code = (code === '00' && switches.codeAfterTaking) || code
    if (hasMoney(order)) {
      order.amount = code === '10' ? Math.floor(order.amount / 2) : order.amount
      order.captured = order.type === 'sale' ? order.amount : 0
      note(order.type === 'sale' ? 'charge' : 'hold', order.amount, order)
    }
    return { ...echo(order), ...coded(order.code) }
  }

  const invalidField = (body, spi) =>
    Object.entries({
      TransactionIdentifier: /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/.test(body.TransactionIdentifier),
      TotalAmount: typeof body.TotalAmount === 'number' && body.TotalAmount > 0,
      CurrencyCode: body.CurrencyCode === '328',
      Token: cards.has(body.Source?.Token),
      // GUESS: how an account that demands 3-D Secure refuses a call without it.
      ThreeDSecure: body.ThreeDSecure === spi && (spi || !switches.demand3ds),
      MerchantResponseUrl: !spi || body.ExtendedData?.MerchantResponseUrl,
      CardholderName: !spi || /^.{2,45}$/.test(body.Source?.CardholderName ?? ''),
      PhoneNumber: !spi || /^\d+$/.test(body.BillingAddress?.PhoneNumber),
    }).find(([, valid]) => !valid)?.[0]

  const followUp = (type, act) => (body) => {
    const order = orders.get(body.TransactionIdentifier)
    const refuse = () => (order?.voided && type === 'void' ? duplicate() : coded('12'))
    const refusal = hasMoney(order) ? act(order, body) : refuse()
    return {
      TransactionType: TYPES[type],
      TransactionIdentifier: randomUUID(),
      OriginalTrxnIdentifier: body.TransactionIdentifier,
      ...(refusal ?? coded('00')),
    }
  }

  // GUESS: a bank heeds "no challenge wanted", unless the switch says that it does not.
  const asksPassword = ({ pan, request }) =>
    pan === GATEWAY_CARDS.challenged &&
    (switches.challengeEveryStep || request.ExtendedData.ThreeDSecure?.ChallengeIndicator !== '02')

  return {
    asksPassword,
    statement,
    orders,
    bySpiToken,

    riskmgmt({ Source, Tokenize }) {
      if (!Tokenize || !/^\d{12,19}$/.test(Source?.CardPan) || !/^\d\d(0[1-9]|1[0-2])$/.test(Source.CardExpiration)) {
        return malformed('Source')
      }
      const PanToken = newToken()
      cards.set(PanToken, Source.CardPan)
      return {
        TransactionType: TYPES.riskmgmt,
        Approved: false,
        IsoResponseCode: 'TK0',
        ResponseMessage: 'Tokenize complete',
        PanToken,
      }
    },

    open(type, body, spi) {
      const field = invalidField(body, spi)
      if (field || orders.has(body.TransactionIdentifier)) {
        return field ? malformed(field) : duplicate()
      }
      const order = {
        id: body.TransactionIdentifier,
        type,
        amount: body.TotalAmount,
        pan: cards.get(body.Source.Token),
        request: { ...body, Source: undefined },
        demanded3ds: switches.demand3ds,
        code: 'SP4',
        captured: 0,
        credited: 0,
      }
      orders.set(order.id, order)
      if (!spi) {
        return authorise(order, switches.refuseTokenCharges ? '05' : undefined)
      }
      const SpiToken = newToken()
      bySpiToken.set(
        SpiToken,
        Object.assign(order, { returnUrl: body.ExtendedData.MerchantResponseUrl, startedAt: Date.now() }),
      )
      return {
        ...echo(order),
        Approved: false,
        IsoResponseCode: 'SP4',
        ResponseMessage: 'SPI Preprocessing complete',
        SpiToken,
      }
    },

    authenticate(order, password) {
      const guessed = asksPassword(order) && password !== CHALLENGE_PASSWORD
      const status = guessed ? 'N' : (AUTHENTICATION_STATUSES[order.pan] ?? 'Y')
      const code = order.pan === GATEWAY_CARDS.no3ds ? '3D1' : '3D0'
      Object.assign(order, { authenticated: !['N', 'R'].includes(status), code: order.completed ? order.code : code })
      return {
        ...echo(order),
        Approved: false,
        IsoResponseCode: code,
        ...(code === '3D0' && { RiskManagement: { ThreeDSecure: { AuthenticationStatus: status } } }),
      }
    },

    complete(spiToken) {
      const order = bySpiToken.get(spiToken)
      if (!order || order.completed) {
        return order ? duplicate() : malformed('SpiToken')
      }
      order.completed = true
      return authorise(order, order.authenticated && Date.now() - order.startedAt < SPI_TOKEN_MS ? undefined : '12')
    },

    // GUESS: one capture for each hold, which lets the rest of it go.
    capture: followUp('capture', (order, { TotalAmount }) => {
      if (order.captured > 0 || order.closed || TotalAmount > order.amount) {
        return refused('386', 'Transaction is closed')
      }
      order.captured = TotalAmount
      note('charge', TotalAmount, order)
      note('release', order.amount, order)
    }),

    void: followUp('void', (order) => {
      if (order.closed) {
        return refused('386', 'Transaction is closed')
      }
      order.voided = true
      note(
        order.captured > 0 ? 'refund' : 'release',
        order.captured > 0 ? order.captured - order.credited : order.amount,
        order,
      )
    }),

    refund: followUp('refund', (order, { TotalAmount, Refund }) => {
      if (!Refund || order.credited + TotalAmount > order.captured || (switches.refuseEarlyRefunds && !order.closed)) {
        return refused('384', 'Invalid refund')
      }
      order.credited += TotalAmount
      note('refund', TotalAmount, order)
    }),

    /** Days pass: the bank settles every charge and drops every hold. */
    closeAll() {
      for (const order of [...orders.values()].filter((each) => hasMoney(each) && !each.closed)) {
        order.closed = true
        if (order.captured === 0) {
          note('release', order.amount, order)
        }
      }
    },

    /** Has no `Approved`, and shows a void only by its date. */
    lookUp(id) {
      const order = orders.get(id)
      if (!order) {
        return null
      }
      const { OrderIdentifier, ...top } = echo(order)
      const OrderSummary = {
        OrderIdentifier,
        TotalCaptureAmount: order.captured,
        TotalCreditAmount: order.credited,
        ...(order.voided && { VoidDateTime: '2027-01-12T09:00:00' }),
      }
      return { ...top, IsoResponseCode: order.code, ResponseMessage: MESSAGES[order.code], OrderSummary }
    },
  }
}
