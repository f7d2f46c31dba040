import { api } from '@rental/contract'
import * as help from '../controllers/help'
import { bind } from './bind'

export const helpRoutes = [
  bind(api.helpReports, help.list),
  bind(api.askForHelp, help.create),
  bind(api.addHelpPhotos, help.addPhotos),
]
