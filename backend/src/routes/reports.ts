import { api } from '@rental/contract'
import * as reports from '../controllers/reports'
import { bind } from './bind'

export const reportRoutes = [
  bind(api.vatReport, reports.showVat),
  bind(api.monthEnd, reports.showMonthEnd),
  bind(api.monthEndCsv, reports.exportCsv),
]
