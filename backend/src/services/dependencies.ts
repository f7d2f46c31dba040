import type { Settings } from '../config/settings'
import type { Database, Db, Share, TransactionScope } from '../db/database'
import type { CarGateway } from '../gateways/cars'
import type { Clock } from '../gateways/clock'
import type { Mailer } from '../gateways/mail'
import type { PhotoStore } from '../gateways/photoStore'
import type { Pusher } from '../gateways/push'
import type { CardProcessor } from '../payment/processor'
import type { Waiter } from '../utils/lanes'
import type { Log } from '../utils/log'
import { createMonitor, type Monitor } from './monitoring/monitor'
import { monitoredGateways } from './monitoring/monitoredGateways'
import { createUptime, type Uptime } from './outages/uptime'

/** What is at hand both inside and outside a transaction. */
export interface Context {
  db: Db
  clock: Clock
  settings: Settings
  log: Log
}

/** Has no gateways, so nothing outside is called while rows are held. Take rows in this order: user, car, booking. */
export type Transaction = Context & TransactionScope

export interface Gateways {
  processor: CardProcessor
  mailer: Mailer
  pusher: Pusher
  cars: CarGateway
  photos: PhotoStore
}

export interface Dependencies extends Context, Gateways, Waiter, Pick<Database, 'purge' | 'doorsDb'> {
  monitor: Monitor
  uptime: Uptime
  /** Inside, query through `tx` only. The embedded database has one connection, so any other query waits for ever. */
  transaction<Result>(work: (tx: Transaction) => Promise<Result>, share?: Share): Promise<Result>
}

export const createDependencies = (
  database: Database,
  gateways: Gateways,
  basics: Omit<Context, 'db'>,
  monitor = createMonitor(basics.clock),
): Dependencies => {
  const transaction: Dependencies['transaction'] = (work, share) =>
    database.transaction((db) => work({ db, inTransaction: true, ...basics }), share)
  // On the doors' connections, as a door may have to wait for a heartbeat.
  const uptime = createUptime({ ...basics, db: database.doorsDb ?? database.db, transaction, monitor })
  return {
    ...basics,
    ...monitoredGateways(monitor, gateways),
    monitor,
    db: database.db,
    doorsDb: database.doorsDb,
    purge: database.purge,
    uptime,
    // Deadlines are acted on only in transactions, so none is before the outage that has just ended is recorded.
    transaction: (work, share) => uptime.catchUp().then(() => transaction(work, share)),
  }
}

/** The same, on the connections that are kept for doors. */
export const forDoors = (deps: Dependencies): Dependencies => ({
  ...deps,
  db: deps.doorsDb ?? deps.db,
  transaction: (work) => deps.transaction(work, 'doors'),
})
