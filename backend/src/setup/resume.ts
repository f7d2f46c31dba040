import { formatInstant, formatMoney, formatNumber } from '@rental/rules'
import { createInterface } from 'node:readline'
import { databaseEnvironment, readEnvironment, SetupError } from '../config/environment'
import type { Settings } from '../config/settings'
import { systemClock } from '../gateways/clock'
import { getLastInvoiceNumber } from '../queries/invoices'
import { findPause } from '../queries/outages'
import type { Context, Dependencies } from '../services/dependencies'
import { beginPause } from '../services/outages/pause'
import {
  endPause,
  FATES,
  listBookingsAfterRestore,
  type BookingAfterRestore,
  type Decision,
  type Fate,
} from '../services/outages/resuming'
import { createLog } from '../utils/log'
import { openMigratedDatabase } from './database'

/** Skipped numbers cannot be had back, so a leap beyond this is taken for a slip. */
const MOST_SKIPPED = 100_000

export type ResumeOptions = Partial<Record<Fate, string[]>> & { lastInvoice?: string }

interface Terminal {
  say(text: string): void
  /** Undefined when there is no more input. */
  ask(question: string): Promise<string | undefined>
  /** Someone is typing, so each booking in doubt can be asked about. */
  attended: boolean
}

const describeCar = ({ reportedAt, awaySince }: BookingAfterRestore['car']) =>
  reportedAt ? `${awaySince ? 'away from' : 'at'} its station on ${formatInstant(reportedAt)}` : 'never heard from'

const describeBooking = ({ booking, car, renter, inDoubt, likely }: BookingAfterRestore) => {
  const period = `${formatInstant(booking.startAt)} to ${formatInstant(booking.endAt)}`
  const paid = formatMoney(booking.quotedTotal)
  return [
    `${booking.id}  ${booking.status}  ${car.plate}  ${period}`,
    `${renter.name}, ${renter.phone}. Paid ${paid}, payment ${booking.paymentId ?? 'none'}.`,
    ...(inDoubt ? [`The car was ${describeCar(car)}. Unless you say otherwise: ${likely}.`] : []),
  ].join('\n    ')
}

const section = (heading: string, rows: BookingAfterRestore[]) =>
  `\n${heading}: ${formatNumber(rows.length)}\n${rows.map((row) => `  ${describeBooking(row)}\n`).join('')}`

const FATES_EXPLAINED = `Compare them with the bank's statement and Traccar's trips. A booking in doubt is one of:
  unchanged  as listed. If it is confirmed and is never picked up, it is refunded in full at its end
  driving    its renter has the car now
  returned   it was driven and brought back. It is completed and invoiced, as on time
`

const readFateOptions = (options: ResumeOptions, inDoubt: BookingAfterRestore[]) => {
  const fates = new Map<string, Fate>()
  for (const fate of FATES) {
    for (const id of (options[fate] ?? []).flatMap((ids) => ids.match(/[^\s,]+/g) ?? [])) {
      if (!inDoubt.some(({ booking }) => booking.id === id)) {
        throw new SetupError(`--${fate}: ${id} is not among the bookings in doubt.`)
      }
      if ((fates.get(id) ?? fate) !== fate) {
        throw new SetupError(`${id} cannot be both ${fates.get(id)} and ${fate}.`)
      }
      fates.set(id, fate)
    }
  }
  return fates
}

const askFate = async (terminal: Terminal, { booking, car, likely }: BookingAfterRestore) => {
  for (;;) {
    const answer = await terminal.ask(`${booking.id}, ${car.plate}: ${FATES.join(', ')}? [${likely}] `)
    const typed = answer?.trim().toLowerCase()
    const fate = typed ? FATES.find((name) => name.startsWith(typed)) : likely
    if (fate) {
      return fate
    }
  }
}

const readInvoiceNumber = (text: string | undefined, lastKept: number) => {
  if (!text?.trim()) {
    throw new SetupError(
      'Still paused. Give the last invoice or credit note number that was sent, with --last-invoice.',
    )
  }
  const digits = /^(?:#|no\.?)?\s*(\d+|\d{1,3}(?:[, ]\d{3})+)$/i.exec(text.trim())?.[1]
  if (digits === undefined) {
    throw new SetupError(`Still paused. The last invoice number must be a whole number, not "${text}".`)
  }
  const number = Number(digits.replace(/\D/g, ''))
  if (number < lastKept) {
    throw new SetupError(
      `Still paused. The backup itself goes up to invoice ${lastKept}, so ${number} is not the last.`,
    )
  }
  if (number > lastKept + MOST_SKIPPED) {
    throw new SetupError(
      `Still paused. ${digits} is over ${formatNumber(MOST_SKIPPED)} past the backup's last, ${lastKept}.`,
    )
  }
  return number
}

/** Shows what a restore left in doubt, takes the operator's word on it, and ends the pause. */
export const resumeWith = async (
  deps: Context & Pick<Dependencies, 'transaction'>,
  options: ResumeOptions,
  terminal: Terminal,
) => {
  // No server may have started since the restore.
  await deps.transaction(beginPause)
  const pause = await findPause(deps)
  if (!pause) {
    return 'The service is not paused.'
  }
  const open = await listBookingsAfterRestore(deps)
  const inDoubt = open.filter((row) => row.inDoubt)
  const lastKept = await getLastInvoiceNumber(deps)
  terminal.say(
    `The backup is of ${formatInstant(pause.startAt)}. Later bookings and payments are known only to the bank.`,
  )
  terminal.say(
    section(
      'Other open bookings, which may have been changed or cancelled',
      open.filter((row) => !row.inDoubt),
    ),
  )
  terminal.say(section('Bookings in doubt, which may have been picked up or returned', inDoubt))
  terminal.say(FATES_EXPLAINED)

  const given = readFateOptions(options, inDoubt)
  const asksAboutEach = terminal.attended && options.lastInvoice === undefined
  const decisions: Decision[] = []
  for (const row of inDoubt) {
    const fate = given.get(row.booking.id) ?? (asksAboutEach ? await askFate(terminal, row) : row.likely)
    decisions.push({ booking: row.booking, fate })
  }
  const question = `What is the last invoice or credit note number that was sent? The backup's is ${lastKept}. `
  const last = readInvoiceNumber(options.lastInvoice ?? (await terminal.ask(question)), lastKept)
  if (!(await deps.transaction((tx) => endPause(tx, last, decisions)))) {
    throw new SetupError('Someone else resumed the service meanwhile. Your answers were not used.')
  }
  return `The service has resumed. The next invoice is number ${last + 1}.`
}

export const resume = async (environment: NodeJS.ProcessEnv, options: ResumeOptions) => {
  const log = createLog('error')
  const database = await openMigratedDatabase(readEnvironment(databaseEnvironment, environment).DATABASE_URL, log)
  // Whatever needs the server's settings, such as an invoice, is left to its jobs.
  const basics = { clock: systemClock, log, settings: {} as Settings }
  const input = createInterface({ input: process.stdin })
  // Unlike `question`, the iterator keeps a line that was piped in before it was asked for.
  const lines = input[Symbol.asyncIterator]()
  const ask = async (question: string) => {
    process.stdout.write(question)
    return (await lines.next()).value as string | undefined
  }
  try {
    return await resumeWith(
      {
        ...basics,
        db: database.db,
        transaction: (work) => database.transaction((db) => work({ ...basics, db, inTransaction: true })),
      },
      options,
      { say: console.log, ask, attended: process.stdin.isTTY },
    )
  } finally {
    input.close()
    await database.close()
  }
}
