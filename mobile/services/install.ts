import { randomUUID } from 'expo-crypto'
import { readSecret, writeSecret } from '@/device/secrets'

const SECRET_KEY = 'install'

const readOrCreate = async () => {
  // A keystore that has lost its key cannot be read, and then this counts as a new install.
  const saved = await readSecret(SECRET_KEY).catch(() => null)
  if (saved) {
    return saved
  }
  const created = randomUUID()
  await writeSecret(SECRET_KEY, created)
  return created
}

let installId: Promise<string | undefined> | undefined

/**
 * A secret by which the server tells this phone's tries from a stranger's. It outlasts a sign-out. A phone that cannot
 * keep one signs in without it.
 */
export const getInstallId = () => (installId ??= readOrCreate().catch(() => undefined))
