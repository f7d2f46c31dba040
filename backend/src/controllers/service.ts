import type { api } from '@rental/contract'
import { sql } from 'drizzle-orm'
import { FileReply } from '../utils/replies'
import type { Controller } from './controller'

export const showHealth: Controller<typeof api.health> = async ({ db }) => {
  await db.execute(sql`select 1`)
  return { ready: true }
}

export const showOperator: Controller<typeof api.operator> = async ({ settings: { operator, holdDays } }) => ({
  name: operator.name,
  supportPhone: operator.supportPhone,
  keyHint: operator.keyHint,
  holdDays,
})

// Loaded on first use, as most servers are never asked for it.
export const showOpenApi: Controller<typeof api.openApi> = async () =>
  new FileReply((await import('../services/openApi')).openApiDocument)
