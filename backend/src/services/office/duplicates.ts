import { brokenConstraint } from '../../db/database'
import { t } from '../../lang/i18n'
import { conflict } from '../../utils/refusal'

const UNIQUE_FIELDS = { cars_plate: 'plate', cars_deviceId: 'deviceId', holidays_pkey: 'date' } as const

export const duplicate = (field: (typeof UNIQUE_FIELDS)[keyof typeof UNIQUE_FIELDS]) => {
  const message = t(`office.duplicate.${field}`)
  return conflict('duplicate', { message, details: { fields: { [field]: message } } })
}

/** Turns a broken unique constraint into a refusal that names the field. */
export const refuseDuplicate = (error: unknown): never => {
  const field = Object.entries(UNIQUE_FIELDS).find(([constraint]) => constraint === brokenConstraint(error))?.[1]
  throw field ? duplicate(field) : error
}
