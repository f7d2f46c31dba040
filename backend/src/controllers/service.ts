import type { api } from '@rental/contract'
import { FileReply } from '../utils/replies'
import type { Controller } from './controller'

export const showOperator: Controller<typeof api.operator> = async ({
  uptime,
  settings: { operator, claimPrices, holdDays },
}) => ({
  name: operator.name,
  supportPhone: operator.supportPhone,
  paused: await uptime.isPaused(),
  holdDays,
  claimPrices,
})

// Loaded on first use, as most servers are never asked for it.
export const showOpenApi: Controller<typeof api.openApi> = async () => {
  const { openApiDocument } = await import('../services/openApi')
  return new FileReply(openApiDocument)
}
