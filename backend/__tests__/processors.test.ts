import { MOVEMENT_KINDS } from '@rental/rules'
import { randomUUID } from 'node:crypto'
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createSandbox } from '../demo/sandbox'
import { powerTranz } from '../src/payment/powerTranz'
import { GATEWAY_CARDS } from './support/powerTranzBooks'
import { MERCHANT, startPowerTranzFake, visitBank } from './support/powerTranzFake'

const APPROVED = { result: 'approved' }
const DECLINED = { result: 'declined', message: expect.stringMatching(/\w/) }
const cardholder = {
  name: 'Test Renter',
  email: 'renter@example.test',
  phone: '+5926001234',
  returnUrl: 'http://127.0.0.1/back',
}

const onSandbox = async (folder = null) => {
  const { processor, switches, statement } = createSandbox({ folder })
  return {
    processor,
    statement,
    cards: { good: '4242424242424242', declined: '4000000000000341', challenged: '4000000000003220' },
    lose: (what) =>
      Object.assign(switches, {
        timeOutBefore: what === 'calls' ? MOVEMENT_KINDS : [],
        timeOutAfter: what === 'answers' ? MOVEMENT_KINDS : [],
      }),
    answerChallenge: async (_page, pass) => ({ pass }),
    stop: () => undefined,
  }
}

const onPowerTranz = async (options = {}) => {
  const fake = await startPowerTranzFake()
  return {
    ...fake,
    processor: powerTranz({ url: fake.url, ...MERCHANT, ...options }),
    cards: { ...GATEWAY_CARDS, good: GATEWAY_CARDS.frictionless },
    lose: (what) =>
      Object.assign(fake.switches, { loseCalls: Number(what === 'calls'), loseAnswers: Number(what === 'answers') }),
    answerChallenge: async (page, pass) => (await visitBank(page, pass ? undefined : 'wrong')).fields,
  }
}

let rig

afterEach(() => rig.stop())

const moved = () => rig.statement().map(({ kind, amount }) => `${kind} ${amount}`)

const opening = async (kind, amount, card = 'good', more = {}) => {
  const { token } = await rig.processor.saveCard({
    number: rig.cards[card],
    expiry: '12/35',
    cvv: '123',
    name: 'Test Renter',
  })
  return { id: randomUUID(), kind, purpose: 'booking', amount, token, ...more }
}

const opened = async (kind, amount) => {
  const instruction = await opening(kind, amount)
  expect(await rig.processor.send(instruction)).toEqual(APPROVED)
  return instruction
}

const followUp = (kind, amount, original, refundedBefore = 0) => ({
  id: randomUUID(),
  kind,
  purpose: 'return',
  amount,
  original: { id: original.id, amount: original.amount, refundedBefore },
})

const INSTRUCTIONS = [
  ['a hold', () => opening('hold', 500), ['hold 500']],
  ['a charge', () => opening('charge', 500), ['charge 500']],
  ['a release', async () => followUp('release', 500, await opened('hold', 500)), ['hold 500', 'release 500']],
  [
    'a capture',
    async () => followUp('capture', 200, await opened('hold', 500)),
    ['hold 500', 'charge 200', 'release 500'],
  ],
  ['a whole refund', async () => followUp('refund', 500, await opened('charge', 500)), ['charge 500', 'refund 500']],
  ['a part refund', async () => followUp('refund', 200, await opened('charge', 500)), ['charge 500', 'refund 200']],
]

describe.each([
  ['the sandbox', onSandbox],
  ['PowerTranz', onPowerTranz],
])('%s', (_name, start) => {
  beforeEach(async () => {
    rig = await start()
  })

  test.each(INSTRUCTIONS)(
    '%s that is lost on the way is absent, and can be sent again',
    async (_kind, arrange, statement) => {
      const instruction = await arrange()
      rig.lose('calls')
      await expect(rig.processor.send(instruction)).rejects.toThrow()
      rig.lose('nothing')
      expect(await rig.processor.lookUp(instruction)).toBe('absent')
      expect(await rig.processor.send(instruction)).toEqual(APPROVED)
      expect(moved()).toEqual(statement)
    },
  )

  test.each(INSTRUCTIONS)('%s whose answer is lost is found by look-up', async (_kind, arrange, statement) => {
    const instruction = await arrange()
    rig.lose('answers')
    await expect(rig.processor.send(instruction)).rejects.toThrow()
    expect(await rig.processor.lookUp(instruction)).toEqual(APPROVED)
    expect(moved()).toEqual(statement)
  })

  test('a repeated id moves no money, and is not mistaken for a decline', async () => {
    await expect(rig.processor.send(await opened('charge', 500))).rejects.toThrow()
    expect(moved()).toEqual(['charge 500'])
  })

  test('a decline has a message, also on look-up', async () => {
    const charge = await opening('charge', 500, 'declined')
    expect(await rig.processor.send(charge)).toEqual(DECLINED)
    expect(await rig.processor.lookUp(charge)).toEqual(DECLINED)
    expect(moved()).toEqual([])
  })

  test('a second refund is told from the first, and together they cannot pass the charge', async () => {
    const charge = await opened('charge', 500)
    await rig.processor.send(followUp('refund', 200, charge))
    const second = followUp('refund', 200, charge, 200)
    expect(await rig.processor.lookUp(second)).toBe('absent')
    expect(await rig.processor.send(second)).toEqual(APPROVED)
    expect(await rig.processor.send(followUp('refund', 101, charge, 400))).toEqual(DECLINED)
  })

  test('a capture can be refunded, and a released hold cannot be captured', async () => {
    const [captured, released] = [await opened('hold', 500), await opened('hold', 500)]
    await rig.processor.send(followUp('capture', 200, captured))
    expect(await rig.processor.send(followUp('refund', 200, { ...captured, amount: 200 }))).toEqual(APPROVED)
    expect(moved().at(-1)).toBe('refund 200')
    await rig.processor.send(followUp('release', 500, released))
    expect(await rig.processor.send(followUp('capture', 200, released))).toEqual(DECLINED)
  })

  test.each([
    [true, APPROVED, ['hold 500']],
    [false, DECLINED, []],
  ])('a challenge (passed: %s) moves no money until it is completed', async (pass, outcome, statement) => {
    const hold = await opening('hold', 500, 'challenged', { cardholder })
    const { reference, page } = await rig.processor.send(hold)
    const posted = await rig.answerChallenge(page, pass)
    const completion = { ...hold, challengeReference: reference, verdict: rig.processor.readVerdict(posted, hold) }
    expect(completion.verdict).toBe(pass ? 'passed' : 'failed')
    expect([moved(), await rig.processor.lookUp(completion)]).toEqual([[], 'absent'])
    expect(await rig.processor.send(completion)).toEqual(outcome)
    expect([moved(), await rig.processor.lookUp(completion)]).toEqual([statement, outcome])
  })
})

test('the sandbox remembers across a restart, without the card or the cardholder', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'sandbox-'))
  rig = await onSandbox(folder)
  const charge = await opening('charge', 500, 'good', { cardholder })
  await rig.processor.send(charge, { cvv: '123' })
  await rig.processor.send(followUp('refund', 400, charge))

  rig = await onSandbox(folder)
  expect(await rig.processor.lookUp(charge)).toEqual(APPROVED)
  expect(await rig.processor.send(followUp('refund', 400, charge, 400))).toEqual(DECLINED)
  expect(moved()).toEqual(['charge 500', 'refund 400'])
  expect(
    readdirSync(folder)
      .map((name) => readFileSync(join(folder, name), 'utf8'))
      .join(),
  ).not.toMatch(/42424242|Renter|example|5926001234/)
  rmSync(folder, { recursive: true })
})

describe('PowerTranz in particular', () => {
  beforeEach(async () => {
    rig = await onPowerTranz()
  })

  test('host trouble with nothing to void is not taken for a clear decline', async () => {
    const charge = await opening('charge', 500, 'hostTrouble')
    await expect(rig.processor.send(charge)).rejects.toThrow('98')
    expect(await rig.processor.lookUp(charge)).toEqual({ ...DECLINED, unclear: 'unconfirmed' })
  })

  const takenInDoubt = async (code, kind = 'charge') => {
    const instruction = await opening(kind, 500)
    rig.switches.codeAfterTaking = code
    await expect(rig.processor.send(instruction)).rejects.toThrow(code)
    return instruction
  }
  const VOIDED = { ...DECLINED, unclear: 'voided' }

  test.each(['06', '09', '68', '89', '91', '94', '96', '98', '99'])('code %s is voided, once', async (code) => {
    const [charge, hold] = [await takenInDoubt(code), await takenInDoubt(code, 'hold')]
    for (const instruction of [charge, hold, charge, hold]) {
      expect(await rig.processor.lookUp(instruction)).toEqual(VOIDED)
    }
    expect(moved()).toEqual(['charge 500', 'hold 500', 'refund 500', 'release 500'])
  })

  test.each(['calls', 'answers'])('code 91 stays open while the %s of its void are lost', async (lost) => {
    const charge = await takenInDoubt('91')
    rig.lose(lost)
    await expect(rig.processor.lookUp(charge)).rejects.toThrow()
    rig.lose('nothing')
    expect([await rig.processor.lookUp(charge), moved()]).toEqual([VOIDED, ['charge 500', 'refund 500']])
  })

  test('code 91 on a charge that has settled meanwhile is refunded, once', async () => {
    const charge = await takenInDoubt('91')
    rig.closeAll()
    expect([await rig.processor.lookUp(charge), await rig.processor.lookUp(charge)]).toEqual([VOIDED, VOIDED])
    expect(moved()).toEqual(['charge 500', 'refund 500'])
  })

  const withStatus = (AuthenticationStatus) => ({
    IsoResponseCode: '3D0',
    RiskManagement: { ThreeDSecure: { AuthenticationStatus } },
  })

  test.each([
    [withStatus('Y'), 'passed'],
    [withStatus('A'), 'attempted'],
    [withStatus('U'), 'unavailable'],
    [{ IsoResponseCode: '3D1' }, 'unavailable'],
    [withStatus('N'), 'failed'],
    [withStatus('R'), 'failed'],
    [withStatus('C'), 'failed'],
    [withStatus('constructor'), 'failed'],
    [{ IsoResponseCode: '3D3' }, 'failed'],
    [{ ...withStatus('Y'), TransactionIdentifier: 'another' }, 'unreported'],
    [{ RiskManagement: 7 }, 'unreported'],
    [{}, 'unreported'],
  ])('the result %j is the verdict %s, in a form or as JSON', (result, verdict) => {
    const posts = [{ Response: JSON.stringify(result) }, result]
    expect(posts.map((posted) => rig.processor.readVerdict(posted, { id: 'one' }))).toEqual([verdict, verdict])
  })

  test.each(['nothing', 'answers'])('a partial approval is voided and declined, with %s lost', async (lost) => {
    const charge = await opening('charge', 500, 'partlyApproved')
    rig.lose(lost)
    await rig.processor.send(charge).catch(() => undefined)
    rig.lose('nothing')
    expect(await rig.processor.lookUp(charge)).toEqual(DECLINED)
    expect(moved()).toEqual(['charge 250', 'refund 250'])
  })

  test.each([
    { TotalAmount: 5 },
    { CurrencyCode: '840' },
    { TransactionType: 1 },
    { TransactionIdentifier: randomUUID() },
    { Approved: false },
    { IsoResponseCode: null },
  ])('an approval with %j is trusted neither way', async (garble) => {
    const charge = await opening('charge', 500)
    rig.switches.garble = garble
    await expect(rig.processor.send(charge)).rejects.toThrow()
  })

  test('a start of 3-D Secure whose answer was lost is stranded', async () => {
    const hold = await opening('hold', 500, 'good', { cardholder })
    rig.lose('answers')
    await expect(rig.processor.send(hold)).rejects.toThrow()
    expect(await rig.processor.lookUp(hold)).toBe('stranded')
  })

  test('once the bank has settled, a whole refund is a refund, and a hold that it dropped counts as released', async () => {
    const [charge, hold] = [await opened('charge', 500), await opened('hold', 900)]
    rig.closeAll()
    expect(await rig.processor.send(followUp('refund', 500, charge))).toEqual(APPROVED)
    expect(await rig.processor.send(followUp('release', 900, hold))).toEqual(APPROVED)
    expect(moved()).toEqual(['charge 500', 'hold 900', 'release 900', 'refund 500'])
  })

  test('silence ends at the time-out, and wrong credentials are not blamed on the card', async () => {
    const charge = await opening('charge', 500)
    await expect(powerTranz({ url: rig.url, ...MERCHANT, password: 'wrong' }).send(charge)).rejects.toThrow(
      'POWERTRANZ_PASSWORD',
    )
    Object.assign(rig.switches, { loseCalls: 1, silent: true })
    await expect(powerTranz({ url: rig.url, ...MERCHANT, timeoutMs: 50 }).send(charge)).rejects.toThrow()
  })

  test('with 3-D Secure off, a renter who is present is charged directly', async () => {
    const charge = await opening('charge', 500, 'challenged', { cardholder })
    expect(await powerTranz({ url: `${rig.url}/`, ...MERCHANT, threeDSecure: false }).send(charge)).toEqual(APPROVED)
  })
})
