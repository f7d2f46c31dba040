import { once } from 'node:events'
import { connect, createServer, type AddressInfo, type Socket } from 'node:net'

/** Stands on loopback in front of a scratch PostgreSQL, as the address of a managed database does. */
export const startFailoverProxy = async (databaseUrl: string) => {
  const { hostname, port } = new URL(databaseUrl)
  const peers = new Map<Socket, Socket>()
  const silent: Socket[] = []

  const forward = (from: Socket, to: Socket) => {
    peers.set(from, to)
    from.on('error', () => undefined).pipe(to)
    from.on('close', () => {
      peers.get(from)?.end()
      peers.delete(from)
    })
  }
  const server = createServer({ noDelay: true }, (client) => {
    const database = connect({ host: hostname, port: Number(port), noDelay: true })
    forward(client, database)
    forward(database, client)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${(server.address() as AddressInfo).port}` }).href,

    /** Open connections carry nothing more, and neither end is told. New ones work. */
    failOver() {
      silent.push(...[...peers.keys()].map((socket) => socket.unpipe()))
      peers.clear()
    },

    async stop() {
      silent.concat([...peers.keys()]).forEach((socket) => socket.destroy())
      await once(server.close(), 'close')
    },
  }
}
