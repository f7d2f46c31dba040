import * as z from 'zod'
import { endpoint, HEALTH_PATH } from '../endpoint'

const operator = z.object({
  name: z.string(),
  supportPhone: z.string(),
  /** How long banks keep a hold. */
  holdDays: z.int(),
})

export const serviceApi = {
  health: endpoint({
    method: 'get',
    path: HEALTH_PATH,
    access: 'public',
    summary: 'Answers once the server is ready',
    reply: z.object({ ready: z.literal(true) }),
  }),
  operator: endpoint({
    method: 'get',
    path: '/operator',
    access: 'public',
    summary: "The operator's name, support number and settings that renters see",
    reply: operator,
  }),
  openApi: endpoint({
    method: 'get',
    path: '/openapi.json',
    access: 'public',
    summary: 'This document',
    file: 'application/json',
  }),
}
