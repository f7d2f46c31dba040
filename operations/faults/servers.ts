import { setTimeout as sleep } from 'node:timers/promises'
import type { Findings } from './findings'
import { launch, type Launched, type Settings } from './testSupport'

const RESTART_MS = 300

/** What a server prints when it is started while the database is down. */
const NO_DATABASE = 'The database at DATABASE_URL cannot be used'

/** Runs two servers and restarts each when it exits, as systemd would. `nextUrl` plays the load balancer. */
export const superviseServers = (command: string[], settings: Settings, findings: Findings) => {
  const listening = new Map<Launched, string>()
  const launched: Launched[] = []
  let stopping = false
  let requestCount = 0

  const keepRunning = async () => {
    while (!stopping) {
      const server = launch([...command, 'serve'], { ...settings, PORT: '0' })
      launched.push(server)
      await server.printed(/.*"Listening".*/).then(
        ([line]) => listening.set(server, `http://127.0.0.1:${JSON.parse(line).port}`),
        () => undefined,
      )
      const code = await server.exited
      listening.delete(server)
      if (code !== null && !server.lines.some((line) => line.includes(NO_DATABASE))) {
        findings.violate('no unexplained error', `a server ended by itself: ${server.lines.slice(-3).join(' ')}`)
      }
      await sleep(RESTART_MS)
    }
  }
  const supervisors = [keepRunning(), keepRunning()]

  return {
    nextUrl: () => [...listening.values()][requestCount++ % listening.size],
    lines: () => launched.flatMap(({ lines }) => lines),

    async allListening() {
      while (listening.size < supervisors.length) {
        await sleep(50)
      }
    },

    /** Kills the servers that have run longest. */
    kill: (howMany: number) =>
      Promise.all(
        [...listening.keys()].slice(0, howMany).map((server) => {
          listening.delete(server)
          findings.count('servers killed')
          return server.stop('SIGKILL')
        }),
      ),

    async stop() {
      stopping = true
      await Promise.all([...launched.map((server) => server.stop('SIGKILL')), ...supervisors])
    },
  }
}

export type Servers = ReturnType<typeof superviseServers>
