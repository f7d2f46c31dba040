import { formatInstant } from '@rental/rules'
import { t } from '../../lang/i18n'
import type { OutageRow } from '../../models/outages'
import { findHeartbeat, findPause, saveOutage } from '../../queries/outages'
import { findLastActivity, markUnsettledAsSent, takeRestoreMark } from '../../queries/restores'
import { conflict } from '../../utils/refusal'
import type { Dependencies, Transaction } from '../dependencies'
import { alertStaff, withdrawAlert } from '../office/alerts'

export const pauseAlert = ({ restoredAt }: Pick<OutageRow, 'restoredAt'>) => ({
  kind: 'paused',
  subject: `${restoredAt?.toISOString()}`,
})

/** Turns the restore script's mark into a pause, which counts as an outage from the time of the backup. */
export const beginPause = async (tx: Transaction) => {
  if (!(await takeRestoreMark(tx))) {
    return
  }
  const now = tx.clock.now()
  // The backup may itself have been taken during a pause.
  const earlier = await findPause(tx)
  if (earlier) {
    await withdrawAlert(tx, pauseAlert(earlier))
  }
  const startAt = earlier?.startAt ?? (await findHeartbeat(tx))?.businessAt ?? (await findLastActivity(tx)) ?? now
  const pause = { cause: 'restore', startAt, endAt: now, ongoing: true, restoredAt: now } as const
  await saveOutage(tx, pause)
  await markUnsettledAsSent(tx)
  await alertStaff(tx, { ...pauseAlert(pause), message: t('outages.alert', { time: formatInstant(startAt) }) })
  tx.log.warn('The service is paused after a restore. Run: car-rental resume')
}

export const refuseIfPaused = async ({ uptime }: Dependencies) => {
  if (await uptime.isPaused()) {
    throw conflict('paused')
  }
}
