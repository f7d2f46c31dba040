import { repeatSafety, successStatus, type Endpoint } from '@rental/contract'
import { createHash } from 'node:crypto'
import { findOutcomeForRequest } from '../../queries/outcomes'
import { conflict, Refusal } from '../../utils/refusal'
import type { Context, Dependencies } from '../dependencies'
import { openKey, type Outcome } from './outcomes'

/** Past this a key answers nothing, or whoever guessed a sign-in's key could try passwords against it. */
const MAX_MISMATCHES = 10

interface KeyedWrite {
  endpoint: Endpoint
  /** Keys are per sender. */
  sender: string
  key: string
  /** What a repeat must match. */
  input: { params: unknown; query: unknown; body: unknown; file?: Buffer }
  run(deps: Dependencies): Promise<unknown>
  /** Makes the reply of a write that was committed without one. */
  answerRepeat?(): Promise<unknown>
}

/** Another request with the same key stored its outcome first. Thrown in a transaction, it undoes this one's work. */
class Overtaken extends Error {}

/** A transaction is known as the write itself by its result. Those before it, such as a due no-show, store nothing. */
const outcomeOfTransaction = ({ endpoint, answerRepeat }: KeyedWrite, result: unknown): Outcome | undefined => {
  if (result instanceof Refusal) {
    return result
  }
  const status = successStatus(endpoint)
  if (answerRepeat || !endpoint.reply) {
    return { status }
  }
  const reply = endpoint.reply.safeParse(JSON.parse(JSON.stringify(result ?? null)))
  return reply.success ? { status, body: reply.data } : undefined
}

/** A limit or a fault passes, so the same request may be tried again. */
const isFinal = ({ status }: Outcome) => status !== 429 && status < 500

const identify = (context: Context, { endpoint, input, ...write }: Omit<KeyedWrite, 'run'>) => {
  const key = openKey(context, write.sender, write.key)
  const content = input.file ? createHash('sha256').update(input.file).digest('hex') : input.body
  const request = [endpoint.method, endpoint.path, input.params, input.query, content]
  return { key, fingerprint: key.fingerprintOf(request) }
}

/** What a repeat is answered. Undefined if the key is new. */
export const findFirstOutcome = async (
  context: Context,
  write: Omit<KeyedWrite, 'run'>,
): Promise<Outcome | undefined> => {
  const { key, fingerprint } = identify(context, write)
  const row = await findOutcomeForRequest(context, key.id, fingerprint)
  if (!row) {
    return undefined
  }
  if (row.fingerprint !== null && (row.fingerprint !== fingerprint || row.mismatches > MAX_MISMATCHES)) {
    return conflict('key_reused')
  }
  const { status, body } = key.read(row)
  return { status, body: body ?? (await write.answerRepeat?.()) }
}

/**
 * Carries a write out once, and gives every repeat its first outcome. The outcome is stored by the transaction that
 * makes the change, so a crash leaves both or neither, and of two processes only one can commit.
 */
export const runOnce = async (deps: Dependencies, write: KeyedWrite): Promise<Outcome> => {
  const { endpoint } = write
  const { key, fingerprint } = identify(deps, write)

  const store = async (context: Context, outcome: Outcome | undefined) => {
    if (!outcome || !isFinal(outcome)) {
      return false
    }
    if (!(await key.store(context, fingerprint, outcome))) {
      throw new Overtaken()
    }
    return true
  }

  const runAndStore = async () => {
    let stored = false
    const transaction: Dependencies['transaction'] = async (work) => {
      const committed = await deps.transaction(async (tx) => {
        const result = await work(tx)
        return { result, stored: stored || (await store(tx, outcomeOfTransaction(write, result))) }
      })
      stored ||= committed.stored
      return committed.result
    }
    const outcome = await write.run({ ...deps, transaction }).then(
      (body): Outcome => ({ status: successStatus(endpoint), body }),
      (error: unknown) => (error instanceof Refusal ? error : Promise.reject(error)),
    )
    if (!stored) {
      if (outcome.status < 400 && repeatSafety(endpoint) === 'key') {
        deps.log.error('A write did not make its reply in its transaction, so a crash could let it happen twice', {
          route: endpoint.path,
        })
      }
      await store(deps, outcome)
    }
    return outcome
  }

  return (
    (await findFirstOutcome(deps, write)) ??
    runAndStore().catch((error: unknown) => (error instanceof Overtaken ? runOnce(deps, write) : Promise.reject(error)))
  )
}
