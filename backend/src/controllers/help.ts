import { MOST_HELP_PHOTOS, type api } from '@rental/contract'
import { isBefore, isOpen } from '@rental/rules'
import { t } from '../lang/i18n'
import { getHelpReport, insertHelpReport, listHelpReports, updateHelpPhotos } from '../queries/help'
import { addFindings } from '../queries/returns'
import { getOwnBooking } from '../services/bookings/access'
import type { Transaction } from '../services/dependencies'
import { alertStaff } from '../services/office/alerts'
import { attachPhotos, namedPhotos } from '../services/photos/attachments'
import { withOwnRental } from '../services/rentals/access'
import { wrongStage } from '../services/rentals/refusals'
import { newId } from '../utils/ids'
import { invalid, refuse } from '../utils/refusal'
import type { Controller } from './controller'

// Each report wakes every member of staff.
const MOST_REPORTS = 10

const attachHelpPhotos = (tx: Transaction, renterId: string, photoKeys: string[]) =>
  attachPhotos(tx, renterId, 'help', namedPhotos(photoKeys))

/** A report may have waited for a signal, so one is taken even after its rental has closed. */
export const create: Controller<typeof api.askForHelp> = (deps, caller, { params, body }) =>
  withOwnRental(deps, caller, params.id, async (tx, { booking, car }) => {
    const { kind, note, photoKeys, position, at } = body
    const now = tx.clock.now()
    if (!booking.unlockedAt) {
      throw wrongStage(booking, now)
    }
    if (!note && (kind === 'other' || kind === 'left_item')) {
      throw invalid({ note: t(`inspections.help.noteNeeded.${kind}`) })
    }
    if ((await listHelpReports(tx, booking.id)).length >= MOST_REPORTS) {
      throw refuse(429, 'too_many', { message: t('inspections.help.tooManyReports', { most: MOST_REPORTS }) })
    }
    await attachHelpPhotos(tx, caller.id, photoKeys)
    const report = await insertHelpReport(tx, {
      id: newId(),
      bookingId: booking.id,
      userId: caller.id,
      kind,
      note,
      photoKeys,
      position,
      madeAt: at && isBefore(at, now) && !isBefore(at, booking.unlockedAt) ? at : now,
      createdAt: now,
    })
    const message = t(`inspections.help.alerts.${kind}`, { plate: car.plate })
    await alertStaff(tx, { kind: `help_${kind}`, subject: report.id, message, bookingId: booking.id })
    if (!isOpen(booking.status)) {
      await addFindings(tx, booking.id, ['help_report'])
    }
    return report
  })

export const addPhotos: Controller<typeof api.addHelpPhotos> = (deps, caller, { params, body }) =>
  withOwnRental(deps, caller, params.id, async (tx, { booking }) => {
    const report = await getHelpReport(tx, booking.id, params.reportId)
    const added = body.photoKeys.filter((key) => !report.photoKeys.includes(key))
    if (report.photoKeys.length + added.length > MOST_HELP_PHOTOS) {
      throw invalid({ photoKeys: t('inspections.help.tooManyPhotos', { most: MOST_HELP_PHOTOS }) })
    }
    await attachHelpPhotos(tx, caller.id, added)
    return updateHelpPhotos(tx, report.id, [...report.photoKeys, ...added])
  })

export const list: Controller<typeof api.helpReports> = async (deps, caller, { params }) => {
  const booking = await getOwnBooking(deps, caller, params.id)
  return { items: await listHelpReports(deps, booking.id), next: null }
}
