import { addMs, DAY_MS, MINUTE_MS, SECOND_MS } from '@rental/rules'
import { setTimeout as sleep } from 'node:timers/promises'
import pLimit from 'p-limit'
import { Undeliverable } from '../gateways/mail'
import {
  deleteMessages,
  DELIVERY_BATCH,
  leaseDueMessages,
  recordFailedMessage,
  renewMessageLeases,
  type Channel,
  type Message,
} from '../queries/outbox'
import { deletePushTokens, insertPushTicket, takePushTicketsDue } from '../queries/pushTokens'
import type { Dependencies } from '../services/dependencies'
import { composeEmail } from '../services/emails/compose'
import { describeError } from '../utils/log'
import type { Job } from './job'

// Short, and renewed while a message is being sent, so that what a dead process held is soon free again.
export const LEASE_MS = 15 * SECOND_MS
const LOOK_EVERY_MS = 200
/** No further batch is taken while this many people's messages are being sent. */
const MOST_BUSY_LINES = 2 * DELIVERY_BATCH
const LONGEST_WAIT_MS = 10 * MINUTE_MS
const LONGEST_ERROR = 300
const RECEIPT_READY_MS = 15 * MINUTE_MS
const TICKETS_A_ROUND = 300
const PUSH_LIFE_MS = DAY_MS
const REMINDER_LIFE_MS = 15 * MINUTE_MS

interface Sender {
  channel: Channel
  maxAttempts: number
  send(deps: Dependencies, message: Message): Promise<void>
}

/** False if the message was not delivered, and is now set to be tried again or given up. */
const deliver = async (deps: Dependencies, { send, maxAttempts }: Sender, message: Message) => {
  try {
    await send(deps, message)
    return true
  } catch (error) {
    const attempts = message.attempts + 1
    const givenUp = error instanceof Undeliverable || attempts >= maxAttempts
    const waitMs = Math.min(LONGEST_WAIT_MS, SECOND_MS * 2 ** attempts)
    const dueAt = givenUp ? null : addMs(deps.clock.steady(), waitMs)
    // A mail server's words may quote the address, so they stay in the row, which goes with the account.
    const { error: words, code } = describeError(error)
    const lastError = words.replace(/^Error: /, '').slice(0, LONGEST_ERROR)
    deps.log.warn('A message was not delivered', { id: message.id, attempts, givenUp, code })
    await recordFailedMessage(deps, message.id, { attempts, dueAt, lastError })
    return false
  }
}

const leaseEnd = ({ clock }: Dependencies) => addMs(clock.steady(), LEASE_MS)

/** Different people's messages go side by side, and one person's in the order written. Answers the end of each line. */
const startBatch = (deps: Dependencies, sender: Sender, batch: Message[]) => {
  const logFailure = (error: unknown) => deps.log.error('The outbox could not be updated', describeError(error))
  // Two statements that each change several of these rows could deadlock.
  const oneAtATime = pLimit(1)
  const ids = batch.map(({ id }) => id)
  const renewLeases = () => oneAtATime(() => renewMessageLeases(deps, ids, leaseEnd(deps))).catch(logFailure)
  const renewal = setInterval(renewLeases, LEASE_MS / 3)

  const sentIds: string[] = []
  const deleteSent = () => (sentIds.length > 0 ? deleteMessages(deps, { ids: sentIds.splice(0) }) : undefined)
  const deliverAndDelete = async (message: Message) => {
    if (await deliver(deps, sender, message)) {
      sentIds.push(message.id)
      await oneAtATime(deleteSent)
    }
  }

  const lines = new Map<string, Promise<unknown>>()
  for (const message of batch.sort((one, other) => one.seq - other.seq)) {
    const earlier = lines.get(message.line) ?? Promise.resolve()
    lines.set(message.line, earlier.then(() => deliverAndDelete(message)).catch(logFailure))
  }
  void Promise.all(lines.values()).then(() => clearInterval(renewal))
  return lines
}

/** Goes on taking messages while any is slow, so that a recipient who stalls holds up nobody else. */
const deliverDue = async (deps: Dependencies, sender: Sender, stopping?: AbortSignal) => {
  const busy = new Map<string, Promise<unknown>>()
  const allEnded = () => Promise.all(busy.values())
  const takeMore = async () => {
    const lease = { now: deps.clock.steady(), leasedUntil: leaseEnd(deps), busyLines: [...busy.keys()] }
    const batch = await leaseDueMessages[sender.channel](deps, lease)
    for (const [line, ended] of batch.length > 0 ? startBatch(deps, sender, batch) : []) {
      busy.set(
        line,
        ended.then(() => busy.delete(line)),
      )
    }
    return batch.length
  }

  let taken = await takeMore()
  try {
    while (busy.size > 0) {
      await Promise.race([allEnded(), sleep(LOOK_EVERY_MS)])
      if (busy.size > 0 && busy.size < MOST_BUSY_LINES && !stopping?.aborted) {
        taken += await takeMore()
      }
    }
  } finally {
    await allEnded()
  }
  return taken
}

const deliveryJob = (name: string, sender: Sender): Job => ({
  name,
  whilePaused: true,
  everyMs: LOOK_EVERY_MS,
  rerunAfterRows: DELIVERY_BATCH,
  run: (deps, stopping) => deliverDue(deps, sender, stopping),
})

/** Tried for about three days. */
export const mailDelivery = deliveryJob('deliver mail', {
  channel: 'email',
  maxAttempts: 440,
  async send(deps, message) {
    if (message.email) {
      await deps.mailer.send(await composeEmail(deps, message, message.email))
    }
  },
})

/** Tried for about half an hour, after which news of a rental would only mislead. */
const pushDelivery = deliveryJob('deliver pushes', {
  channel: 'push',
  maxAttempts: 11,
  async send(deps, { push, pushToken: token }) {
    if (!push || !token) {
      return
    }
    const { title, body, bookingId, action } = push
    const ttl = (push.reminder ? REMINDER_LIFE_MS : PUSH_LIFE_MS) / SECOND_MS
    const ticket = await deps.pusher.send({
      to: token,
      title,
      body,
      data: { bookingId, action },
      categoryId: action,
      ttl,
    })
    if (ticket === null) {
      await deletePushTokens(deps, [token])
    } else {
      await insertPushTicket(deps, { id: ticket, token, dueAt: addMs(deps.clock.steady(), RECEIPT_READY_MS) })
    }
  },
})

/** Each ticket is asked about once. If the answer is lost, the next push to that phone brings another. */
const pushReceipts: Job = {
  name: 'read push receipts',
  everyMs: MINUTE_MS,
  async run(deps) {
    const tickets = await takePushTicketsDue(deps, deps.clock.steady(), TICKETS_A_ROUND)
    const failures = tickets.length > 0 ? await deps.pusher.failures(tickets.map(({ id }) => id)) : []
    for (const { ticket, cause, dead } of failures) {
      if (dead) {
        const tokens = tickets.filter(({ id }) => id === ticket).map(({ token }) => token)
        await deletePushTokens(deps, tokens)
      } else {
        deps.log.error('A push did not reach its phone', { cause })
      }
    }
    return tickets.length
  },
}

export const deliveryJobs = [mailDelivery, pushDelivery, pushReceipts]
