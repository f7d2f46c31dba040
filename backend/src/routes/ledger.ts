import { api } from '@rental/contract'
import * as ledger from '../controllers/ledger'
import { bind } from './bind'

export const ledgerRoutes = [bind(api.ledgerCsv, ledger.exportCsv)]
