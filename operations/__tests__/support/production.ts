import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import pg from 'pg'
import { startFakeExpo } from '../../../backend/__tests__/support/fakeExpo'
import { startFakeTraccar } from '../../../backend/__tests__/support/fakeTraccar'
import { MERCHANT, startPowerTranzFake } from '../../../backend/__tests__/support/powerTranzFake'
import { COMPLETE_SETTINGS } from '../../../backend/__tests__/support/settings'
import { startSmtpInbox } from '../../../backend/demo/inboxes/smtpInbox'
import { newId } from '../../../backend/src/utils/ids'
import { inProject } from '../../../scripts/steps.js'

export const BUILT_COMMAND = [process.execPath, inProject('backend/dist/server/cli.js')]

export const query = async (url, text) => {
  const client = new pg.Client(url)
  await client.connect()
  return (await client.query(text).finally(() => client.end())).rows
}

/** An empty database and an empty photo folder, as `settings`. */
export const makeStorage = async (serverUrl = process.env.TEST_DATABASE_URL) => {
  if (!serverUrl) {
    throw new Error(
      'Set TEST_DATABASE_URL to a PostgreSQL on which databases can be made, or run this through .ci/with-postgres.',
    )
  }
  const name = `rental_live_${newId()}`
  const folder = mkdtempSync(join(tmpdir(), 'rental-live-'))
  await query(serverUrl, `create database ${name}`)
  return {
    folder,
    settings: {
      DATABASE_URL: Object.assign(new URL(serverUrl), { pathname: name }).href,
      PHOTO_DIR: join(folder, 'photos'),
    },
    async remove() {
      rmSync(folder, { recursive: true })
      await query(serverUrl, `drop database ${name} with (force)`)
    },
  }
}

/** Fakes of the bank, Traccar, a mail server and the push relay, with the `settings` that point a server at them. */
export const startFakes = async ({ now, random } = {}) => {
  const mail = []
  const [bank, traccar, smtp, expo] = await Promise.all([
    startPowerTranzFake({ random }),
    startFakeTraccar({ now }),
    startSmtpInbox((received) => void mail.push(received)),
    startFakeExpo(),
  ])
  const {
    url,
    token,
    reportSecret,
    commands: { lock, unlock },
  } = traccar.options
  const settings = {
    ...COMPLETE_SETTINGS,
    SMTP_PORT: String(smtp.port),
    SMTP_SECURITY: 'none',
    EXPO_BASE_URL: expo.url,
    POWERTRANZ_URL: bank.url,
    POWERTRANZ_ID: MERCHANT.merchantId,
    POWERTRANZ_PASSWORD: MERCHANT.password,
    TRACCAR_URL: url,
    TRACCAR_TOKEN: token,
    TRACCAR_REPORT_SECRET: reportSecret,
    UNLOCK_COMMAND: unlock.text,
    UNLOCK_REPLY: unlock.reply.source,
    LOCK_COMMAND: lock.text,
    LOCK_REPLY: lock.reply.source,
  }
  return {
    bank,
    traccar,
    smtp,
    expo,
    mail,
    settings,
    stop: () => Promise.all([bank, traccar, smtp, expo].map((part) => part.stop())),
  }
}

/** Starts a program with these settings and no others. `exited` gives its code, and `lines` is all that it printed. */
export const launch = ([program, ...args], settings, options) => {
  const child = spawn(program, args, { env: { PATH: process.env.PATH, ...settings }, ...options })
  const lines = []
  const outputs = [child.stdout, child.stderr].map((input) =>
    createInterface({ input }).on('line', (line) => lines.push(line)),
  )
  const exited = once(child, 'close').then(([code]) => code)

  const printed = (pattern) =>
    new Promise((resolve, reject) => {
      const look = (line) => {
        const match = pattern.exec(line)
        if (match) {
          outputs[0].off('line', look)
          resolve(match)
        }
      }
      outputs[0].on('line', look)
      exited.then(() => reject(new Error(`It stopped before it printed ${pattern}:\n${lines.join('\n')}`)))
    })

  const stop = (signal = 'SIGTERM') => {
    child.kill(signal)
    return exited
  }
  return { child, lines, exited, printed, stop }
}

export const runToEnd = async (command, settings, options) => {
  const { exited, lines } = launch(command, settings, options)
  return { code: await exited, output: lines.join('\n') }
}

export const startServer = async (settings, command = BUILT_COMMAND) => {
  const server = launch([...command, 'serve'], { PORT: '0', ...settings })
  const { port } = JSON.parse((await server.printed(/.*"Listening".*/))[0])
  return { ...server, url: `http://127.0.0.1:${port}` }
}
