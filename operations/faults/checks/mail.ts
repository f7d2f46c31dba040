import { formatInstant, formatMoney } from '@rental/rules'
import type { ReceivedMail } from '../../../backend/demo/inboxes/smtpInbox'
import type { Findings } from '../findings'
import type { BookingRecord, Sale } from '../simulation'
import { groupBy, type StoredData } from './storedData'

interface Expected {
  subject: RegExp
  words: string[]
}

/** The emails that follow from a renter's own record. Others, such as the warning of a late car, are not checked. */
const SUBJECTS = {
  validated: /^Your account is validated/,
  booking: /^Booking confirmed/,
  change: /^Booking changed/,
  replacement: /^Your booking has a different car/,
  extension: /^Rental extended/,
  condition: /^Condition report/,
  closed: /^(Tax Invoice|Booking cancelled|Booking missed)/,
}

const wordsOf = ({ kind, plate, startAt, endAt }: Sale) =>
  kind === 'extension'
    ? [formatInstant(endAt)]
    : [plate, `Start: ${formatInstant(startAt)}`, `End: ${formatInstant(endAt)}`]

const expectedEmails = ({ id, sold }: BookingRecord, stored: StoredData): Expected[] => {
  const { invoice, finalTotal } = stored.bookings.get(id) ?? {}
  const inspected = stored.checkIns.get(id) ?? []
  return [
    ...sold.map((sale) => ({ subject: SUBJECTS[sale.kind], words: wordsOf(sale) })),
    ...inspected.map(({ plate }) => ({ subject: SUBJECTS.condition, words: [plate] })),
    ...(invoice
      ? [{ subject: SUBJECTS.closed, words: [`Tax Invoice ${invoice},`, `Total: ${formatMoney(finalTotal ?? 0)}`] }]
      : []),
  ]
}

/** Each event has exactly one email. A copy under the same Message-ID is allowed, as a mailbox drops it. */
export const checkMail = (
  { violate, count }: Findings,
  stored: StoredData,
  received: ReceivedMail[],
  emails: string[],
  records: BookingRecord[],
) => {
  const distinct = [...new Map(received.map((mail) => [mail.messageId, mail])).values()]
  count('emails received', distinct.length)
  count('emails received twice under one Message-ID', received.length - distinct.length)
  const inboxes = groupBy(distinct, ({ to }) => to)
  const recordsByEmail = groupBy(records, ({ email }) => email)

  for (const email of emails) {
    const unread = new Set(
      inboxes.get(email)?.filter((mail) => Object.values(SUBJECTS).some((subject) => subject.test(mail.subject))),
    )
    const aboutBookings = (recordsByEmail.get(email) ?? []).flatMap((record) => expectedEmails(record, stored))
    const expected: Expected[] = [{ subject: SUBJECTS.validated, words: [] }, ...aboutBookings]
    for (const { subject, words } of expected) {
      const mail = [...unread].find(
        (each) => subject.test(each.subject) && words.every((word) => each.text.includes(word)),
      )
      if (!mail || !unread.delete(mail)) {
        violate('no lost email', `${email} has no ${subject} with ${JSON.stringify(words)}`)
      }
    }
    unread.forEach(({ subject }) => violate('no lost email', `${email} has "${subject}", which nothing called for`))
  }
}
