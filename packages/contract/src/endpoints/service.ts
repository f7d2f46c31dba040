import * as z from 'zod'
import { endpoint, HEALTH_PATH } from '../endpoint'
import { refusal } from '../fields'
import { claimPrices } from './bookings'

const operator = z.object({
  name: z.string(),
  supportPhone: z.string(),
  /** How long banks keep a hold. */
  holdDays: z.int(),
  claimPrices,
  /** After a restore. Doors work, and most other writes are refused with 409 `paused`. */
  paused: z.boolean(),
})

export const serviceApi = {
  health: endpoint({
    method: 'get',
    path: HEALTH_PATH,
    access: 'public',
    summary: 'Answers while this process has its database and its photo store. HEAD asks only whether doors can work',
    reply: z.object({ ready: z.literal(true) }),
    refusals: { 503: ['not_ready'] },
  }),
  operator: endpoint({
    method: 'get',
    path: '/operator',
    access: 'public',
    summary: "The operator's name, support number and settings that renters see",
    reply: operator,
  }),
  settleKey: endpoint({
    method: 'post',
    path: '/me/keys/:key/settle',
    summary:
      'Learn the outcome of a write, other than a payment or an upload, from its key. One that has not arrived is refused from now on',
    repeat: 'nature',
    reply: z.object({ status: z.int(), refusal: refusal.nullable() }),
  }),
  openApi: endpoint({
    method: 'get',
    path: '/openapi.json',
    access: 'public',
    summary: 'This document',
    file: 'application/json',
  }),
}
