import { api } from '@rental/contract'
import * as commands from '../controllers/commands'
import { bind } from './bind'

export const commandRoutes = [bind(api.command, commands.show), bind(api.sendCommand, commands.send)]
