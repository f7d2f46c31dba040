import { api, type ReportTable } from '@rental/contract'
import { MINUTE_MS } from '@rental/rules'
import { useQuery } from '@tanstack/react-query'
import { call } from '@/services/api'
import { shareCsv } from '@/services/shareCsv'

export const useMonthEnd = (month: string) =>
  useQuery({ queryKey: ['monthEnd', month], queryFn: () => call(api.monthEnd, { query: { month } }) })

export const shareReport = async (month: string, table: ReportTable) =>
  shareCsv(`${table}-${month}`, await call(api.monthEndCsv, { query: { month, table }, timeoutMs: 2 * MINUTE_MS }))
