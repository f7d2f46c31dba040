import { addMs, DAY_MS, MINUTE_MS, SECOND_MS } from '@rental/rules'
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

const deliverBatch = async (deps: Dependencies, sender: Sender) => {
  const leaseEnd = () => addMs(deps.clock.steady(), LEASE_MS)
  const batch = await leaseDueMessages[sender.channel](deps, { now: deps.clock.steady(), leasedUntil: leaseEnd() })
  if (batch.length === 0) {
    return 0
  }
  const logFailure = (error: unknown) => deps.log.error('The outbox could not be updated', describeError(error))
  // Two statements that each change several of these rows could deadlock.
  const oneAtATime = pLimit(1)
  const ids = batch.map(({ id }) => id)
  const renewLeases = () => oneAtATime(() => renewMessageLeases(deps, ids, leaseEnd())).catch(logFailure)
  const renewal = setInterval(renewLeases, LEASE_MS / 3)

  const sentIds: string[] = []
  const deleteSent = () => (sentIds.length > 0 ? deleteMessages(deps, { ids: sentIds.splice(0) }) : undefined)
  const deliverAndDelete = async (message: Message) => {
    if (await deliver(deps, sender, message)) {
      sentIds.push(message.id)
      await oneAtATime(deleteSent)
    }
  }

  // Different people's messages go side by side, and one person's in the order written.
  const lastOfUser = new Map<string, Promise<unknown>>()
  for (const message of batch.sort((one, other) => one.seq - other.seq)) {
    const earlier = lastOfUser.get(message.userId) ?? Promise.resolve()
    lastOfUser.set(message.userId, earlier.then(() => deliverAndDelete(message)).catch(logFailure))
  }
  await Promise.all(lastOfUser.values())
  clearInterval(renewal)
  return batch.length
}

const deliveryJob = (name: string, sender: Sender): Job => ({
  name,
  whilePaused: true,
  everyMs: 200,
  rerunAfterRows: DELIVERY_BATCH,
  run: (deps) => deliverBatch(deps, sender),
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
