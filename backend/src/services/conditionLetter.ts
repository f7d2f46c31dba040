import type { Damage } from '@rental/contract'
import { correctedReadings, formatInstant, formatNumber, INSPECTION_SHOTS, partAt } from '@rental/rules'
import { t } from '../lang/i18n'
import type { InspectionRow } from '../models/rentals'
import type { Scene } from './carScene'
import type { Transaction } from './dependencies'
import { allDamage, readCondition } from './inspections'
import { queueMail } from './outbox'

const damageRows = (label: string, marks: Damage[]) =>
  marks.length === 0
    ? [{ label, value: t('rentals.report.none') }]
    : marks.map((mark) => ({
        label,
        value: [t(`rentals.parts.${partAt(mark)}`), mark.note].filter(Boolean).join(': '),
      }))

/** The renter's own copy of the check-in, sent again whenever it is corrected. */
export const mailConditionReport = async (tx: Transaction, { car, booking }: Scene, inspection: InspectionRow) => {
  const { odometer, fuelPercent } = correctedReadings(inspection)
  const version = inspection.corrections.length > 0 ? 'corrected' : 'first'
  const named = { model: car.model, plate: car.plate }
  await queueMail(tx, booking.userId, {
    subject: t(`rentals.report.${version}.subject`, named),
    heading: t('rentals.report.heading'),
    paragraphs: [t(`rentals.report.${version}.opening`, named)],
    rows: [
      { label: t('rentals.report.checkedIn'), value: formatInstant(inspection.createdAt) },
      { label: t('rentals.report.fuel'), value: `${fuelPercent}%` },
      { label: t('rentals.report.odometer'), value: t('rentals.report.km', { km: formatNumber(odometer) }) },
      ...damageRows(t('rentals.report.marked'), allDamage(inspection)),
      ...damageRows(t('rentals.report.earlier'), (await readCondition(tx, booking)).earlierDamages),
    ],
    photos:
      version === 'first'
        ? INSPECTION_SHOTS.map((shot, index) => ({
            label: t(`rentals.shots.${shot}`),
            imageKey: inspection.photoKeys[index] ?? '',
          }))
        : [],
    afterword: [t('rentals.report.afterword')],
  })
}
