import { MINUTE_MS } from '@rental/rules'
import { t } from '../lang/i18n'
import { markExpiriesWarned } from '../queries/papers'
import { describeRenewals } from '../services/cars/papers'
import { pushToStaff } from '../services/office/alerts'
import type { Job } from './job'

/** One push for all that are due, as a fleet is often insured on one day. */
export const warnOfPapers: Job = {
  name: 'warn of expiring papers',
  everyMs: 10 * MINUTE_MS,
  run: (deps) =>
    deps.transaction(async (tx) => {
      const now = tx.clock.now()
      const due = await markExpiriesWarned(tx, now)
      const [car, another] = due
      if (car) {
        const body = another ? t('fleet.papers.several', { count: due.length }) : describeRenewals(car, now)
        await pushToStaff(tx, body)
      }
      return due.length
    }),
}
