import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { readEnvironment, serverEnvironment } from '../../src/config/environment'
import { startFakeTraccar } from './fakeTraccar'
import { MERCHANT, startPowerTranzFake } from './powerTranzFake'
import { COMPLETE_SETTINGS } from './settings'

/** A fake bank and Traccar, the world's mail server and a photo folder, with the production `settings` for them. */
export const useServices = (world) => {
  const services = { env: (changes) => readEnvironment(serverEnvironment, { ...services.settings, ...changes }) }

  beforeEach(async () => {
    const [bank, traccar] = await Promise.all([startPowerTranzFake(), startFakeTraccar({ now: world.clock.now })])
    const folder = mkdtempSync(join(tmpdir(), 'photos-'))
    const settings = {
      ...COMPLETE_SETTINGS,
      PHOTO_DIR: folder,
      SMTP_PORT: String(world.inboxes.mail.port),
      SMTP_SECURITY: 'none',
      POWERTRANZ_URL: bank.url,
      POWERTRANZ_ID: MERCHANT.merchantId,
      POWERTRANZ_PASSWORD: MERCHANT.password,
      POWERTRANZ_3DS: 'off',
      TRACCAR_URL: traccar.options.url,
      TRACCAR_TOKEN: traccar.options.token,
    }
    Object.assign(services, { bank, traccar, folder, settings })
  })

  afterEach(async () => {
    await Promise.all([services.bank.stop(), services.traccar.stop()])
    rmSync(services.folder, { recursive: true, force: true })
  })

  return services
}

/** The settings that put photos on a fake S3 server. */
export const s3Settings = ({ options }) => ({
  PHOTO_DIR: '',
  S3_ENDPOINT: options.endpoint,
  S3_BUCKET: options.bucket,
  S3_ACCESS_KEY_ID: options.accessKeyId,
  S3_SECRET_ACCESS_KEY: options.secretAccessKey,
})
