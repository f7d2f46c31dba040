import { hasInstall, saveInstall } from '../../queries/installs'
import { keyedDigest } from '../../utils/secrets'
import type { Context, Transaction } from '../dependencies'

const MOST_INSTALLS = 10

const digestOf = ({ settings }: Context, userId: string, installId: string) =>
  keyedDigest(settings.secret, 'install', userId, installId)

/** Whether the account has been signed in on this install of the app. */
export const isOwnInstall = async (context: Context, user: { id: string } | undefined, installId: string | undefined) =>
  user !== undefined && installId !== undefined && hasInstall(context, user.id, digestOf(context, user.id, installId))

export const rememberInstall = async (tx: Transaction, userId: string, installId: string | undefined) => {
  if (installId) {
    await saveInstall(tx, userId, digestOf(tx, userId, installId), MOST_INSTALLS)
  }
}
