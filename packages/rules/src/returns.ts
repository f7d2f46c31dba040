import { fuelShortfall, type FuelReadings } from './claims'

/**
 * Why staff should look at a return. `no_check_out`: staff closed the rental before the renter had checked out.
 * `marked_later`: the car's next renter found damage that was not on its outline.
 */
export const RETURN_FINDINGS = ['new_marks', 'marked_later', 'less_fuel', 'help_report', 'no_check_out'] as const

export type ReturnFinding = (typeof RETURN_FINDINGS)[number]

export const NEARLY_EMPTY_PERCENT = 15

interface Return {
  condition: FuelReadings & { checkOut: { damages: unknown[] } | null }
  helpReports: unknown[]
}

export const returnFindings = ({ condition, helpReports }: Return) => {
  const found: Partial<Record<ReturnFinding, boolean>> = {
    new_marks: Boolean(condition.checkOut?.damages.length),
    less_fuel: fuelShortfall(condition) > 0,
    help_report: helpReports.length > 0,
    no_check_out: condition.checkOut === null,
  }
  return RETURN_FINDINGS.filter((finding) => found[finding])
}
