import bcrypt from 'bcrypt'
import { createHmac } from 'node:crypto'
import type { Settings } from '../../config/settings'
import { passwordWork } from '../../utils/heavyWork'
import type { Waiter } from '../../utils/lanes'

// bcrypt reads only the first 72 bytes, so it is given a digest of the whole password.
const digest = (password: string) =>
  createHmac('sha256', 'password').update(password.normalize('NFKC')).digest('base64')

export const hashPassword = (deps: Waiter & { settings: Pick<Settings, 'bcryptCost'> }, password: string) =>
  passwordWork(() => bcrypt.hash(digest(password), deps.settings.bcryptCost), deps)

export const passwordMatches = (waiter: Waiter, password: string, hash: string) =>
  passwordWork(() => bcrypt.compare(digest(password), hash), waiter)
