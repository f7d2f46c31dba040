import { api } from '@rental/contract'
import * as changes from '../controllers/changes'
import { bind } from './bind'

export const changeRoutes = [
  bind(api.changeQuote, changes.quote),
  bind(api.change, changes.change),
  bind(api.replacements, changes.showReplacements),
  bind(api.replace, changes.replace),
]
