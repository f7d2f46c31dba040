import { api } from '@rental/contract'
import * as inspections from '../controllers/inspections'
import { bind } from './bind'

export const inspectionRoutes = [
  bind(api.conditionReport, inspections.showCondition),
  bind(api.inspect, inspections.create),
  bind(api.correctInspection, inspections.correct),
]
