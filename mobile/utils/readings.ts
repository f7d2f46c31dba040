import { readingsForm } from '@rental/contract'
import { formatNumber } from '@rental/rules'
import { readWholeNumber } from './typedNumber'

type Reading = keyof typeof readingsForm.shape

export type TypedReadings = Record<Reading, string>

export const toTypedReadings = (known: Record<Reading, number | null> | null): TypedReadings => ({
  fuelPercent: String(known?.fuelPercent ?? ''),
  odometer: typeof known?.odometer === 'number' ? formatNumber(known.odometer) : '',
})

/** Checked by the server's own schema. There are either `readings`, or `errors` by field. */
export const parseReadings = (typed: TypedReadings) => {
  const { data, error } = readingsForm.safeParse({
    fuelPercent: readWholeNumber(typed.fuelPercent),
    odometer: readWholeNumber(typed.odometer),
  })
  const errors: Partial<TypedReadings> = Object.fromEntries(
    error?.issues.map(({ path, message }) => [path[0], message]) ?? [],
  )
  return { readings: data, errors }
}
