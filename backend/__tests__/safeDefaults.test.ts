import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { TLSSocket } from 'node:tls'
import pg from 'pg'
import { generate } from 'selfsigned'
import request from 'supertest'
import { buildApp } from '../src/app'
import { readEnvironment, serverEnvironment } from '../src/config/environment'
import { inBackend } from '../src/config/paths'
import { connectionConfig } from '../src/db/connectionConfig'
import { settingsOf } from '../src/index'
import { s3Settings } from './support/services'
import { COMPLETE_SETTINGS } from './support/settings'
import { useWorld } from './support/world'

const world = useWorld()

/** What the server is given by compose.yaml with this `.env`. Compose expands variables as the shell does. */
const underCompose = (dotEnv) => {
  const [block] = readFileSync(inBackend('../deploy/compose.yaml'), 'utf8').match(/^ {2}environment:\n( {4}.*\n)+/m)
  const lines = [...block.matchAll(/^ +- (.*)/gm)].map(([, line]) => `echo "${line}"`)
  const expanded = execFileSync('/bin/sh', ['-c', lines.join('\n')], {
    env: { ...dotEnv, POSTGRES_PASSWORD: 'secret' },
  })
  return {
    ...dotEnv,
    ...Object.fromEntries(
      expanded
        .toString()
        .trim()
        .split('\n')
        .map((line) => line.split('=')),
    ),
  }
}

describe("a client's address", () => {
  const addressSeen = async (settings, peer, forwardedFor) => {
    const deps = { ...world.deps, settings: settingsOf(readEnvironment(serverEnvironment, settings)) }
    const server = buildApp(deps, [({ ip }, response) => response.json(ip)])
      .listen(0, '127.0.0.1')
      .on('connection', (socket) => Object.defineProperty(socket, 'remoteAddress', { value: peer }))
    await once(server, 'listening')
    const { body } = await request(server).get('/address').set('X-Forwarded-For', forwardedFor)
    server.close()
    return body
  }
  const CLIENT = '203.0.113.7'
  const FORGED = '198.51.100.1'

  test.each([
    ['nginx on this machine', COMPLETE_SETTINGS, '127.0.0.1', CLIENT, CLIENT],
    ['nginx over IPv6', COMPLETE_SETTINGS, '::1', CLIENT, CLIENT],
    ['a proxy that adds to a forged header', COMPLETE_SETTINGS, '127.0.0.1', `${FORGED}, ${CLIENT}`, CLIENT],
    ['nginx and compose', underCompose(COMPLETE_SETTINGS), '172.18.0.1', `${FORGED}, ${CLIENT}`, CLIENT],
    ['no proxy', COMPLETE_SETTINGS, CLIENT, FORGED, CLIENT],
    ['no proxy, on a private network', COMPLETE_SETTINGS, '10.0.0.5', FORGED, '10.0.0.5'],
  ])('is right with no setting behind %s', async (_what, settings, peer, forwardedFor, expected) => {
    expect(await addressSeen(settings, peer, forwardedFor)).toBe(expected)
  })
})

test('compose keeps photos on its volume, or on S3 when that is set', () => {
  const read = (changes) => readEnvironment(serverEnvironment, underCompose({ ...COMPLETE_SETTINGS, ...changes }))
  const options = { endpoint: 'https://s3.example.com', bucket: 'photos', accessKeyId: 'id', secretAccessKey: 'key' }
  expect(read({ PHOTO_DIR: '', S3_ENDPOINT: '' }).PHOTO_DIR).toBe('/var/lib/car-rental/photos')
  expect(read(s3Settings({ options })).PHOTO_DIR).toBeUndefined()
})

describe("a database whose certificate is a private CA's", () => {
  const folder = mkdtempSync(join(tmpdir(), 'authority-'))
  const [ours, another] = ['ours.pem', 'another.pem'].map((name) => join(folder, name))
  let server

  // As much of PostgreSQL as it takes to connect: yes to TLS, then "authenticated" and "ready".
  beforeAll(async () => {
    const make = (commonName, options) =>
      generate([{ name: 'commonName', value: commonName }], { keyType: 'ec', algorithm: 'sha256', ...options })
    const asAuthority = { extensions: [{ name: 'basicConstraints', cA: true }] }
    const [authority, stranger] = await Promise.all([make('Ours', asAuthority), make('Another', asAuthority)])
    const leaf = await make('localhost', {
      ca: { key: authority.private, cert: authority.cert },
      extensions: [{ name: 'subjectAltName', altNames: [{ type: 2, value: 'database.test' }] }],
    })
    writeFileSync(ours, authority.cert)
    writeFileSync(another, stranger.cert)
    server = createServer((socket) =>
      socket.once('data', () => {
        socket.write('S')
        const secure = new TLSSocket(socket, { isServer: true, key: leaf.private, cert: leaf.cert })
        secure.on('error', () => undefined).once('data', () => secure.write('R\0\0\0\x08\0\0\0\0Z\0\0\0\x05I'))
      }),
    ).listen(0, '127.0.0.1')
    await once(server, 'listening')
  })

  afterAll(() => {
    server.close()
    rmSync(folder, { recursive: true })
  })

  test.each([
    ['require', '', 'connected'],
    ['require', ours, 'connected'],
    ['verify-ca', ours, 'connected'],
    ['require', another, 'UNABLE_TO_VERIFY_LEAF_SIGNATURE'],
    ['verify-full', '', 'UNABLE_TO_VERIFY_LEAF_SIGNATURE'],
    ['verify-full', ours, 'ERR_TLS_CERT_ALTNAME_INVALID'],
  ])('is treated as psql treats it with sslmode=%s (%#)', async (mode, authority, expected) => {
    const query = `sslmode=${mode}${authority && `&sslrootcert=${authority}`}`
    const client = new pg.Client(
      connectionConfig(`postgres://rental@127.0.0.1:${server.address().port}/rental?${query}`),
    )
    const outcome = await client.connect().then(
      () => 'connected',
      ({ code }) => code,
    )
    await client.end()
    expect(outcome).toBe(expected)
  })
})
