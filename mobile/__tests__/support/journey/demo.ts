import { dropConnection, network, respond } from '../nativeNetwork'
import { File } from 'expo-file-system'
import { fork } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { request as openRequest } from 'node:http'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { buffer } from 'node:stream/consumers'
import { API_URL } from '@/config/env'
import { connection, notifications } from '../phone'

export const overHttp = async ({ url, method = 'GET', headers = {}, body = undefined }) => {
  const [response] = await once(openRequest(url, { method, headers, agent: false }).end(body ?? undefined), 'response')
  const bytes = await buffer(response)
  return {
    status: response.statusCode,
    headers: response.headers,
    text: bytes.toString(),
    base64: bytes.toString('base64'),
  }
}

const BOUNDARY = 'between-the-parts'

/** The native side reads a form's files from disk, and chooses the boundary. */
const encode = ({ headers, body }) => {
  if (!body?.formData) {
    return { headers, body: body?.string }
  }
  const parts = body.formData.flatMap((part) => [
    `--${BOUNDARY}\r\n`,
    ...Object.entries(part.headers).map(([name, value]) => `${name}: ${value}\r\n`),
    '\r\n',
    part.string ?? new File(part.uri).bytesSync(),
    '\r\n',
  ])
  return {
    headers: { ...headers, 'content-type': `multipart/form-data; boundary=${BOUNDARY}` },
    body: Buffer.concat([...parts, `--${BOUNDARY}--\r\n`].map((part) => Buffer.from(part))),
  }
}

/** The phone's requests to our server go to the demo. Any other is noted among the `strays`, and not sent. */
const connectPhone = (demoUrl, { answered, strays }) => {
  const send = async (request) => {
    if (!connection.connected) {
      throw new Error('The Internet connection appears to be offline')
    }
    if (request.url === notifications.relay.url) {
      return notifications.relay.answer
    }
    if (!request.url.startsWith(`${API_URL}/`)) {
      strays.push(request.url)
      throw new Error('Unable to resolve host')
    }
    const path = request.url.slice(API_URL.length)
    const answer = await overHttp({ ...request, url: demoUrl + path })
    answered.push(`${request.method} ${path}`)
    return answer
  }
  connection.answer = send
  network.answer = (request) =>
    send({ ...request, ...encode(request) }).then(
      (answer) => respond(request, answer.status, answer[request.responseType], answer.headers),
      () => dropConnection(request),
    )
}

/** Starts a fresh demo on loopback. Once it is `ready`, `call` runs one of e2e/support/shortcuts.ts by name. */
export const startDemo = () => {
  const folder = mkdtempSync(join(tmpdir(), 'rental-demo-'))
  const child = fork(join(__dirname, 'demoProcess.mjs'), [folder], {
    cwd: join(__dirname, '../../../..'),
    execArgv: ['--liftoff-only', '--import', 'tsx'],
    // Playwright, which the shortcuts import, refuses to load under jest's variables.
    env: { ...process.env, JEST_WORKER_ID: undefined },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  })
  const exited = once(child, 'exit')
  const nextAnswer = async () => {
    const stopped = exited.then(() => [{ error: 'The demo stopped. Its error is printed above.' }])
    const [{ answer, error }] = await Promise.race([once(child, 'message'), stopped])
    return error ? Promise.reject(new Error(error)) : answer
  }
  const traffic = { answered: [], strays: [] }
  return {
    ...traffic,
    ready: nextAnswer().then((url) => connectPhone(url, traffic)),
    call(name, ...values) {
      child.send([name, ...values])
      return nextAnswer()
    },
    async stop() {
      child.kill('SIGKILL')
      await exited
      rmSync(folder, { recursive: true, force: true })
    },
  }
}
