import bcrypt from 'bcrypt'
import { createHmac } from 'node:crypto'
import type { Settings } from '../../config/settings'
import { heavyWork } from '../../utils/heavyWork'

// bcrypt reads only the first 72 bytes, so it is given a digest of the whole password.
const digest = (password: string) =>
  createHmac('sha256', 'password').update(password.normalize('NFKC')).digest('base64')

export const hashPassword = ({ settings }: { settings: Pick<Settings, 'bcryptCost'> }, password: string) =>
  heavyWork(() => bcrypt.hash(digest(password), settings.bcryptCost))

export const passwordMatches = (password: string, hash: string) =>
  heavyWork(() => bcrypt.compare(digest(password), hash))
