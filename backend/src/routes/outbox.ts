import { api } from '@rental/contract'
import * as outbox from '../controllers/outbox'
import { bind } from './bind'

export const outboxRoutes = [bind(api.undelivered, outbox.listFailed), bind(api.resend, outbox.resend)]
