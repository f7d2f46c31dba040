import bcrypt from 'bcrypt'
import { createHmac } from 'node:crypto'
import { heavyWork } from '../utils/heavyWork'
import type { Context } from './dependencies'

// bcrypt reads only the first 72 bytes, so it is given a digest of the whole password.
const digest = (password: string) => createHmac('sha256', 'password').update(password.normalize('NFKC')).digest('base64')

export const hashPassword = ({ settings }: Pick<Context, 'settings'>, password: string) =>
  heavyWork(() => bcrypt.hash(digest(password), settings.bcryptCost))

export const passwordMatches = (password: string, hash: string) => heavyWork(() => bcrypt.compare(digest(password), hash))
