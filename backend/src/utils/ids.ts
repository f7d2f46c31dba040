import { customAlphabet } from 'nanoid'

/** Letters and digits only, so that an id never starts a spreadsheet formula or a command option. */
export const newId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 20)
