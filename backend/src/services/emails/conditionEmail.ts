import { allDamage, type Damage } from '@rental/contract'
import { correctedReadings, formatInstant, formatNumber, INSPECTION_SHOTS, partAt } from '@rental/rules'
import { t } from '../../lang/i18n'
import type { CarRow } from '../../models/cars'
import type { InspectionRow } from '../../models/inspections'
import type { EmailContent } from '../../models/outbox'

const partName = (mark: Damage) => t(`inspections.parts.${partAt(mark)}`)

const describeMark = (mark: Damage) => [partName(mark), mark.note].filter(Boolean).join(': ')

const damageRows = (label: string, marks: Damage[]) =>
  marks.length === 0
    ? [{ label, value: t('inspections.report.none') }]
    : marks.map((mark) => ({ label, value: describeMark(mark) }))

const photosOf = ({ photoKeys }: InspectionRow) =>
  INSPECTION_SHOTS.map((shot, index) => ({ label: t(`inspections.shots.${shot}`), imageKey: photoKeys[index] ?? '' }))

const closeUpsOf = (marks: Damage[]) =>
  marks.flatMap((mark) =>
    mark.photoKey ? { label: t('inspections.report.closeUp', { part: partName(mark) }), imageKey: mark.photoKey } : [],
  )

/** The renter's own copy of the check-in, sent again whenever it is corrected. */
export const conditionEmail = (
  { model, plate }: CarRow,
  inspection: InspectionRow,
  earlier: Damage[],
): EmailContent => {
  const { odometer, fuelPercent } = correctedReadings(inspection)
  const version = inspection.corrections.length > 0 ? 'corrected' : 'first'
  const { damages: latestMarks } = inspection.corrections.at(-1) ?? inspection
  return {
    subject: t(`inspections.report.${version}.subject`, { model, plate }),
    heading: t('inspections.report.heading'),
    paragraphs: [t(`inspections.report.${version}.opening`, { model, plate })],
    rows: [
      { label: t('inspections.report.checkedIn'), value: formatInstant(inspection.createdAt) },
      { label: t('inspections.report.fuel'), value: `${fuelPercent}%` },
      { label: t('inspections.report.odometer'), value: t('inspections.report.km', { km: formatNumber(odometer) }) },
      ...damageRows(t('inspections.report.marked'), allDamage(inspection)),
      ...damageRows(t('inspections.report.earlier'), earlier),
    ],
    photos: [...(version === 'first' ? photosOf(inspection) : []), ...closeUpsOf(latestMarks)],
    afterword: [t('inspections.report.afterword')],
  }
}
