import type { BookingClaims } from '@rental/contract'
import { formatInstant, formatMoney, type ClaimKind, type ReturnFinding } from '@rental/rules'
import { t } from '@/lang/i18n'

export const describeFindings = (findings: ReturnFinding[]) =>
  findings.map((finding) => t(`office.claims.findings.${finding}`)).join(' · ')

export const describeAllowance = (kind: ClaimKind, allowances: BookingClaims['allowances']) => {
  const { problem, limit, until } = allowances[kind]
  const values = { amount: formatMoney(limit), time: until ? formatInstant(until) : '' }
  return t(`office.claims.allowance.${problem ?? (kind === 'fine' ? 'fine' : 'upTo')}`, values)
}
