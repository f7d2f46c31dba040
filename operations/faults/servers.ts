import { setTimeout as sleep } from 'node:timers/promises'
import type { Findings } from './findings'
import { launch, runToEnd, type Launched, type Settings } from './testSupport'

const RESTART_MS = 300
const MOST_FAILED_STARTS = 8

/** What a server prints when it is started while the database is down. */
const NO_DATABASE = 'The database at DATABASE_URL cannot be used'

/** Runs two servers and restarts each when it exits, as systemd would. `nextUrl` plays the load balancer. */
export const superviseServers = (command: string[], settings: Settings, findings: Findings) => {
  const listening = new Map<Launched, string>()
  const launched: Launched[] = []
  let stopping = false
  let requestCount = 0
  let keptDown = false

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
      do {
        await sleep(RESTART_MS)
      } while (keptDown && !stopping)
    }
  }
  const supervisors = [keepRunning(), keepRunning()]

  const limitFileSize = async (bytes: string) => {
    for (const { child } of listening.keys()) {
      const { code, output } = await runToEnd(['prlimit', `--pid=${child.pid}`, `--fsize=${bytes}:`], {})
      if (code !== 0) {
        throw new Error(output)
      }
    }
  }

  const servers = {
    command,
    nextUrl: () => [...listening.values()][requestCount++ % listening.size],
    lines: () => launched.flatMap(({ lines }) => lines),

    async allListening() {
      const launchedBefore = launched.length
      while (listening.size < supervisors.length) {
        if (launched.length > launchedBefore + MOST_FAILED_STARTS) {
          throw new Error(`The server does not start:\n${launched.at(launchedBefore)?.lines.join('\n')}`)
        }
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

    async whileDown(meanwhile: () => Promise<void>) {
      await servers.allListening()
      keptDown = true
      await servers.kill(supervisors.length)
      await meanwhile()
      keptDown = false
      await servers.allListening()
    },

    /** The servers can read files, and every write to one fails. */
    async whileDiskFull(meanwhile: () => Promise<void>) {
      await limitFileSize('0')
      await meanwhile()
      await limitFileSize('unlimited')
    },

    async stop() {
      stopping = true
      await Promise.all([...launched.map((server) => server.stop('SIGKILL')), ...supervisors])
    },
  }
  return servers
}

export type Servers = ReturnType<typeof superviseServers>
