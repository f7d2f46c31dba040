import { SECOND_MS } from '@rental/rules'
import { SetupError, type Environment } from '../config/environment'
import { expoPusher } from '../gateways/expoPush'
import { smtpMailer } from '../gateways/mail'
import { encryptedPhotoStore, folderPhotoStore } from '../gateways/photoStore'
import { s3PhotoStore } from '../gateways/s3PhotoStore'
import { traccar } from '../gateways/traccar'
import { powerTranz } from '../payment/powerTranz'
import type { Gateways } from '../services/dependencies'
import { newId } from '../utils/ids'
import { describeError } from '../utils/log'

const plainPhotoStore = ({
  PHOTO_DIR,
  S3_ENDPOINT = '',
  S3_BUCKET = '',
  S3_REGION,
  S3_ACCESS_KEY_ID = '',
  S3_SECRET_ACCESS_KEY = '',
}: Environment) =>
  PHOTO_DIR
    ? folderPhotoStore(PHOTO_DIR)
    : s3PhotoStore({
        endpoint: S3_ENDPOINT,
        bucket: S3_BUCKET,
        region: S3_REGION,
        accessKeyId: S3_ACCESS_KEY_ID,
        secretAccessKey: S3_SECRET_ACCESS_KEY,
      })

/** Writes and removes a file, so that the first renter is not the one to find that it cannot be done. */
const openPhotoStore = async (env: Environment) => {
  try {
    const store = encryptedPhotoStore(plainPhotoStore(env), { key: Buffer.from(env.PHOTO_KEY, 'hex') })
    const name = `trial-${newId()}`
    await store.put(name, Buffer.from(name))
    await store.remove(name)
    return store
  } catch (error) {
    throw new SetupError(
      `Photos cannot be stored at ${env.PHOTO_DIR ? 'PHOTO_DIR' : 'S3_ENDPOINT'}. ${describeError(error).error}`,
    )
  }
}

const commandIfSet = (text?: string, reply?: RegExp) => (text && reply ? { text, reply } : undefined)

/** Mail, the processor and the cars are not contacted here: with one of them down, the rest must still start. */
export const realGateways = async (env: Environment): Promise<Gateways> => ({
  photos: await openPhotoStore(env),
  pusher: expoPusher({ accessToken: env.EXPO_ACCESS_TOKEN }),
  mailer: smtpMailer({
    host: env.SMTP_HOST,
    port: env.SMTP_PORT,
    security: env.SMTP_SECURITY,
    auth: env.SMTP_USER && env.SMTP_PASSWORD ? { user: env.SMTP_USER, pass: env.SMTP_PASSWORD } : undefined,
    from: env.MAIL_FROM,
  }),
  processor: powerTranz({
    url: env.POWERTRANZ_URL,
    merchantId: env.POWERTRANZ_ID,
    password: env.POWERTRANZ_PASSWORD,
    gatewayKey: env.POWERTRANZ_GATEWAY_KEY,
    threeDSecure: env.POWERTRANZ_3DS === 'on',
    timeoutMs: env.POWERTRANZ_TIMEOUT_SECONDS && env.POWERTRANZ_TIMEOUT_SECONDS * SECOND_MS,
  }),
  cars: traccar({
    url: env.TRACCAR_URL,
    token: env.TRACCAR_TOKEN,
    reportSecret: env.TRACCAR_REPORT_SECRET,
    commands: {
      unlock: { text: env.UNLOCK_COMMAND, reply: env.UNLOCK_REPLY },
      lock: { text: env.LOCK_COMMAND, reply: env.LOCK_REPLY },
      block: commandIfSet(env.STARTER_BLOCK_COMMAND, env.STARTER_BLOCK_REPLY),
      unblock: commandIfSet(env.STARTER_UNBLOCK_COMMAND, env.STARTER_UNBLOCK_REPLY),
    },
  }),
})
