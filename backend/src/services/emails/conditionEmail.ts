import type { Damage } from '@rental/contract'
import { correctedReadings, formatInstant, formatNumber, INSPECTION_SHOTS, partAt } from '@rental/rules'
import { t } from '../../lang/i18n'
import type { CarRow } from '../../models/cars'
import type { InspectionRow } from '../../models/inspections'
import type { EmailContent } from '../../models/outbox'
import { allDamage } from '../rentals/inspections'

const describeMark = (mark: Damage) => [t(`rentals.parts.${partAt(mark)}`), mark.note].filter(Boolean).join(': ')

const damageRows = (label: string, marks: Damage[]) =>
  marks.length === 0
    ? [{ label, value: t('rentals.report.none') }]
    : marks.map((mark) => ({ label, value: describeMark(mark) }))

const photosOf = ({ photoKeys }: InspectionRow) =>
  INSPECTION_SHOTS.map((shot, index) => ({ label: t(`rentals.shots.${shot}`), imageKey: photoKeys[index] ?? '' }))

/** The renter's own copy of the check-in, sent again whenever it is corrected. */
export const conditionEmail = (
  { model, plate }: CarRow,
  inspection: InspectionRow,
  earlier: Damage[],
): EmailContent => {
  const { odometer, fuelPercent } = correctedReadings(inspection)
  const version = inspection.corrections.length > 0 ? 'corrected' : 'first'
  return {
    subject: t(`rentals.report.${version}.subject`, { model, plate }),
    heading: t('rentals.report.heading'),
    paragraphs: [t(`rentals.report.${version}.opening`, { model, plate })],
    rows: [
      { label: t('rentals.report.checkedIn'), value: formatInstant(inspection.createdAt) },
      { label: t('rentals.report.fuel'), value: `${fuelPercent}%` },
      { label: t('rentals.report.odometer'), value: t('rentals.report.km', { km: formatNumber(odometer) }) },
      ...damageRows(t('rentals.report.marked'), allDamage(inspection)),
      ...damageRows(t('rentals.report.earlier'), earlier),
    ],
    photos: version === 'first' ? photosOf(inspection) : [],
    afterword: [t('rentals.report.afterword')],
  }
}
