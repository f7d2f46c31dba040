import { formatInstant, formatMoney } from '@rental/rules'
import type { ReceivedMail } from '../../../backend/demo/inboxes/smtpInbox'
import type { Findings } from '../findings'
import type { Diary } from '../town'
import { groupBy, type Books } from './evidence'

interface Expected {
  subject: RegExp
  words: string[]
}

/** Those kinds that a renter can tell are due. Others, such as the warning of a late car, are not judged. */
const SUBJECTS = {
  validated: /^Your account is validated/,
  confirmed: /^Booking confirmed/,
  extended: /^Rental extended/,
  condition: /^Condition report/,
  closed: /^(Tax Invoice|Booking cancelled|Booking missed)/,
}

const dueFor = ({ id, sold, lastSeen }: Diary, books: Books): Expected[] => {
  const { invoice, finalTotal, checkedInAt } = books.bookings.get(id) ?? {}
  return [
    ...sold.map(({ startAt, endAt }, index) =>
      index === 0
        ? {
            subject: SUBJECTS.confirmed,
            words: [lastSeen.car.plate, `Start: ${formatInstant(startAt)}`, `End: ${formatInstant(endAt)}`],
          }
        : { subject: SUBJECTS.extended, words: [formatInstant(endAt)] },
    ),
    ...(checkedInAt ? [{ subject: SUBJECTS.condition, words: [lastSeen.car.plate] }] : []),
    ...(invoice
      ? [{ subject: SUBJECTS.closed, words: [`Tax Invoice ${invoice},`, `Total: ${formatMoney(finalTotal ?? 0)}`] }]
      : []),
  ]
}

/** Each event has exactly one email in its renter's inbox. A copy under the same Message-ID is one that a mailbox drops. */
export const judgeMail = (
  { violate, count }: Findings,
  books: Books,
  received: ReceivedMail[],
  emails: string[],
  diaries: Diary[],
) => {
  const distinct = [...new Map(received.map((mail) => [mail.messageId, mail])).values()]
  count('emails received', distinct.length)
  count('emails received twice under one Message-ID', received.length - distinct.length)
  const inboxes = groupBy(distinct, ({ to }) => to)
  const diariesOf = groupBy(diaries, ({ email }) => email)

  for (const email of emails) {
    const unread = new Set(
      inboxes.get(email)?.filter((mail) => Object.values(SUBJECTS).some((subject) => subject.test(mail.subject))),
    )
    for (const { subject, words } of [
      { subject: SUBJECTS.validated, words: [] },
      ...(diariesOf.get(email) ?? []).flatMap((diary) => dueFor(diary, books)),
    ]) {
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
