import { SECOND_MS } from '@rental/rules'
import { SetupError, type Environment } from '../config/environment'
import { expoPusher } from '../gateways/expoPush'
import { DiskFull, encryptedPhotoStore, folderPhotoStore } from '../gateways/photoStore'
import { s3PhotoStore } from '../gateways/s3PhotoStore'
import { ServiceFault } from '../gateways/serviceFault'
import { checkedSmtpMailer } from '../gateways/smtpCheck'
import { traccar } from '../gateways/traccar'
import { powerTranz } from '../payment/powerTranz'
import type { Gateways } from '../services/dependencies'
import { causeOf, checkPhotoStore } from '../services/monitoring/checks'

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

export const photoKeysOf = ({ PHOTO_KEY, OLD_PHOTO_KEY }: Environment) => ({
  key: Buffer.from(PHOTO_KEY, 'hex'),
  oldKeys: OLD_PHOTO_KEY.map((key) => Buffer.from(key, 'hex')),
})

/** Stores a file, so that the first renter is not the one to find that it cannot be done. */
export const openPhotoStore = async (env: Environment, mayGoOn = (_error: unknown) => false) => {
  try {
    const store = encryptedPhotoStore(plainPhotoStore(env), photoKeysOf(env))
    await checkPhotoStore(store).catch((error: unknown) => mayGoOn(error) || Promise.reject(error))
    return store
  } catch (error) {
    const where = env.PHOTO_DIR ? 'PHOTO_DIR' : 'S3_ENDPOINT'
    throw new SetupError(`Photos cannot be stored at ${where}. ${causeOf('photos', error)}`)
  }
}

const commandIfSet = (text?: string, reply?: RegExp) => (text && reply ? { text, reply } : undefined)

export const outsideGateways = (env: Environment): Omit<Gateways, 'photos'> => ({
  pusher: expoPusher({ accessToken: env.EXPO_ACCESS_TOKEN }),
  mailer: checkedSmtpMailer({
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

/** Only a mistake in the settings stops the start. With a service down or the photos' disk full, doors must work. */
export const realGateways = async (env: Environment): Promise<Gateways> => ({
  ...outsideGateways(env),
  photos: await openPhotoStore(env, (error) => error instanceof DiskFull || !(error instanceof ServiceFault)),
})
