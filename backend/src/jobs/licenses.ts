import { MINUTE_MS } from '@rental/rules'
import { listLicenseRemindersDue, markLicenseReminded } from '../queries/licenses'
import type { Transaction } from '../services/dependencies'
import { licenseReminder } from '../services/emails/accountEmails'
import { queueEmail, queuePush } from '../services/emails/outbox'
import { sweep, type Job } from './job'

const BATCH = 100

const remind = async (tx: Transaction, userId: string) => {
  const expiry = await markLicenseReminded(tx, userId, tx.clock.now())
  if (expiry) {
    const { email, push } = licenseReminder(expiry)
    await queueEmail(tx, userId, email)
    await queuePush(tx, userId, push)
  }
}

export const remindOfLicenses: Job = {
  name: 'remind: license_expiring',
  everyMs: MINUTE_MS,
  async run(deps) {
    const due = await listLicenseRemindersDue(deps, deps.clock.now(), BATCH)
    return sweep(deps, due, ({ id }) => deps.transaction((tx) => remind(tx, id)))
  },
}
