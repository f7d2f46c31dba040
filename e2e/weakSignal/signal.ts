import { once } from 'node:events'
import { createServer, request as httpRequest } from 'node:http'
import { buffer } from 'node:stream/consumers'
import { endpointName, WRITES } from './writes'

/**
 * The phone's connection: a proxy in front of the demo, since Playwright's own routes cannot resend a photo. The app's
 * files always get through, as a phone has them installed.
 */
export const startSignal = async (demoUrl) => {
  let trap = null
  let held = null

  const forward = async ({ url, method, headers }, body) => {
    const [answer] = await once(httpRequest(demoUrl + url, { method, headers, agent: false }).end(body), 'response')
    return { status: answer.statusCode, headers: answer.headers, body: await buffer(answer) }
  }

  const carry = async (request, response) => {
    const name = endpointName(request)
    const body = await buffer(request)
    const send = () => forward(request, body)
    const reply = (answer) => response.writeHead(answer.status, answer.headers).end(answer.body)
    if (WRITES.includes(name)) {
      signal.writes.push(name)
    }
    if (name && signal.down) {
      return response.destroy()
    }
    if (!trap || name !== trap.write) {
      return reply(await send())
    }
    const { arrives, answersLate } = trap
    trap = null
    signal.down = true
    signal.deliverCopy = send
    const answer = arrives && (await send())
    if (answersLate) {
      held = () => reply(answer)
    } else {
      response.destroy()
    }
  }

  const server = createServer(async (request, response) => {
    signal.inFlight++
    await carry(request, response).catch(() => response.destroy())
    signal.inFlight--
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  const signal = {
    url: `http://127.0.0.1:${server.address().port}`,
    down: false,
    inFlight: 0,
    /** Every write that the phone has tried to send. */
    writes: [],
    /** Gives the server the request at which the signal dropped. */
    deliverCopy: null,
    /** Drops the signal at the next request for `write`, before or after it `arrives`. */
    dropAt: (write, how) => (trap = { write, ...how }),
    restore() {
      signal.down = false
      held?.()
    },
    close: () => server.close().closeAllConnections(),
  }
  return signal
}
