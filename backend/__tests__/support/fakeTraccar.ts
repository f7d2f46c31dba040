import express from 'express'
import { once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'

const USER_ID = 7
const REPORT_SECRET = 'a long secret that is shared with traccar'

/** Relays on the tracker's two outputs, whose replies tell a lock from an unlock. */
const RELAYS = {
  lock: { text: 'setdigout 1? 1', reply: /DOUT1:(ON|1)/ },
  unlock: { text: 'setdigout ?1 ? 1', reply: /DOUT2:(ON|1)/ },
}

/** A third relay, in the starter's circuit. */
export const STARTER_RELAY = {
  block: { text: 'setdigout ??1', reply: /DOUT3:(ON|1)/ },
  unblock: { text: 'setdigout ??0', reply: /DOUT3:(OFF|0)/ },
}

const TRACKER_COMMANDS = {
  'setdigout ??1': ['block', 'DOUT1:IGNORED DOUT2:IGNORED DOUT3:ON Timeout:INFINITY'],
  'setdigout ??0': ['unblock', 'DOUT1:IGNORED DOUT2:IGNORED DOUT3:OFF Timeout:INFINITY'],
  lvcanblockengine: ['block', 'Command executed'],
  lvcanunblockengine: ['unblock', 'Command executed'],
  'setdigout 1? 1': ['lock', 'DOUT1:ON Timeout:1s DOUT2:IGNORED'],
  'setdigout ?1 ? 1': ['unlock', 'DOUT1:IGNORED DOUT2:ON Timeout:1s'],
  lvcanclosealldoors: ['lock', 'Command executed'],
  lvcanopenalldoors: ['unlock', 'Command executed'],
}

const javaDate = (date) => date.toISOString().replace('Z', '+00:00')

/** As Traccar makes it: the signature's length, the signature, and the token's id, user and expiry. */
const tokenUntil = (expiry) => {
  const signature = Buffer.alloc(71, 0xfb)
  const data = Buffer.from(JSON.stringify({ i: 1, u: USER_ID, e: javaDate(expiry) }))
  return Buffer.concat([Buffer.of(signature.length), signature, data]).toString('base64url')
}

const KMH_A_KNOT = 1.852

/** Traccar sets an attribute only if the record carries it. Without a model it leaves some undecoded. */
const attributesOf = ({ model, odometerM, fuelPercent, ignition, speedKmh, sleeping, powerCut, towed }) => {
  const alarm = [powerCut && 'powerCut', towed && 'tow'].filter(Boolean).join() || null
  const decoded = model
    ? { obdOdometer: odometerM, fuelLevel: fuelPercent, alarm, sleepMode: sleeping ? 3 : 0 }
    : { io87: odometerM, io89: fuelPercent, io252: Number(powerCut), io246: Number(towed), io200: sleeping ? 3 : 0 }
  const all = {
    ignition,
    motion: speedKmh > 0 || towed,
    power: powerCut ? 0 : 12.6,
    sat: sleeping ? 0 : 11,
    ...decoded,
  }
  return Object.fromEntries(Object.entries(all).filter(([_name, value]) => value !== null))
}

const failWith = (response, status, exception) =>
  response
    .status(status)
    .type('text')
    .send(`${exception}\n\tat org.traccar.database.CommandsManager.sendCommand(CommandsManager.java)\n`)

/**
 * A Traccar server with Teltonika trackers, written from Traccar's source. It needs no test runner.
 *
 * Switches on the fake: `version`, `forwardTo` (the backend's address, or a function giving one; null loses the
 * webhooks), `queuesAnyway`, `sendStatus` (answered after the command went out), `onCommand` (is given each command
 * first, and may set its tracker's switches). On a tracker: `online`, `delayMs`, `replies` (how many times it answers;
 * 0 for never), `stalled` (commands wait in its link until `resume`). Its own record is `locked`, `moves`,
 * `starterBlocked` and `starterMoves`.
 *
 * A tracker reports `lat`, `lng`, `odometerM` and `fuelPercent` (null leaves either out), `ignition`, `speedKmh`,
 * `sleeping` (no satellites), `powerCut` and `towed`.
 */
export const startFakeTraccar = async ({ port = 0, now = () => new Date() } = {}) => {
  const trackers = new Map()
  const events = []
  const work = new Set()
  const expiries = new Map()
  const issueToken = (expiry) => {
    expiries.set(`Bearer ${tokenUntil(expiry)}`, expiry)
    return tokenUntil(expiry)
  }
  const fake = {
    version: '6.14.5',
    user: { id: USER_ID, administrator: false, limitCommands: false, disableReports: false },
    serverRestrictions: { limitCommands: false, disableReports: false },
    issueToken,
    forwardTo: null,
    queuesAnyway: false,
    sendStatus: 200,
    onCommand: null,
    trackers,
    events,
  }

  const track = (promise) => {
    work.add(promise)
    return promise.finally(() => work.delete(promise))
  }

  const toDevice = ({ id, uniqueId, model, online, disabled = false }) => ({
    id,
    disabled,
    uniqueId,
    name: uniqueId,
    model,
    status: online ? 'online' : 'offline',
    attributes: {},
  })

  /** Answers the backend's status, or null when it could not be reached. */
  const forward = async (path, body) => {
    const backend = typeof fake.forwardTo === 'function' ? fake.forwardTo() : fake.forwardTo
    const headers = { Authorization: `Bearer ${REPORT_SECRET}`, 'Content-Type': 'application/json' }
    return (
      backend &&
      fetch(`${backend}/car-reports/${path}`, { method: 'POST', headers, body: JSON.stringify(body) }).then(
        ({ status }) => status,
        () => null,
      )
    )
  }

  const toPosition = (tracker, attributes, deviceTime) => {
    const fix = tracker.lastFix ?? { latitude: 0, longitude: 0, valid: false, fixTime: '1980-01-06T00:00:00.000+00:00' }
    return {
      id: 0,
      deviceId: tracker.id,
      protocol: 'teltonika',
      serverTime: javaDate(now()),
      deviceTime,
      speed: 0,
      ...fix,
      attributes,
    }
  }

  const reply = async (tracker, result) => {
    const position = toPosition(tracker, { type: 6, result }, javaDate(now()))
    const event = {
      id: events.length + 1,
      type: 'commandResult',
      eventTime: position.deviceTime,
      deviceId: tracker.id,
      attributes: { result },
    }
    events.push(event)
    await forward('positions', { position, device: toDevice(tracker) })
    await forward('events', { event, position, device: toDevice(tracker) })
  }

  const obey = async (tracker, text) => {
    const { delayMs, replies } = tracker
    await sleep(delayMs)
    const [action, result] = TRACKER_COMMANDS[text] ?? [null, 'unknown command or invalid format']
    if (action === 'block' || action === 'unblock') {
      tracker.starterBlocked = action === 'block'
      tracker.starterMoves.push({ action, at: now(), ignition: tracker.ignition, speedKmh: tracker.speedKmh })
    } else if (action) {
      tracker.locked = action === 'lock'
      tracker.moves.push({ action, at: now() })
    }
    for (let sent = 0; sent < replies; sent += 1) {
      await reply(tracker, result)
    }
  }

  const byId = (id) => [...trackers.values()].find((tracker) => tracker.id === Number(id))

  const api = express
    .Router()
    .get('/server', (_request, response) => response.json({ id: 1, version: fake.version, ...fake.serverRestrictions }))
    .use((request, response, next) =>
      expiries.get(request.headers.authorization) >= now()
        ? next()
        : failWith(response, 401, 'WebApplicationException: HTTP 401 Unauthorized'),
    )
    .get(`/users/${USER_ID}`, (_request, response) => response.json(fake.user))
    .get('/devices', ({ query }, response) =>
      response.json(
        [...trackers.values()].filter(({ uniqueId }) => uniqueId === (query.uniqueId ?? uniqueId)).map(toDevice),
      ),
    )
    .get('/reports/events', ({ query, headers }, response) =>
      headers.accept === 'application/json'
        ? response.json(
            events.filter(
              ({ deviceId, type, eventTime }) =>
                deviceId === Number(query.deviceId) &&
                type === query.type &&
                new Date(eventTime) >= new Date(query.from) &&
                new Date(eventTime) <= new Date(query.to),
            ),
          )
        : response.type('xlsx').send('PK'),
    )
    .post('/commands/send', express.json(), ({ body }, response) => {
      const tracker = byId(body.deviceId)
      if (!tracker || body.id > 0 || body.textChannel || body.type !== 'custom') {
        return failWith(response, 400, 'java.lang.SecurityException: Device access denied')
      }
      fake.onCommand?.(tracker, TRACKER_COMMANDS[body.attributes.data]?.[0])
      if (!tracker.online) {
        const knowsNoQueue = fake.version.localeCompare('6.7', 'en', { numeric: true }) >= 0 && !fake.queuesAnyway
        if (knowsNoQueue && body.attributes.noQueue === true) {
          return failWith(response, 400, 'java.lang.RuntimeException: Failed to send command')
        }
        return response.status(202).json({ ...body, id: tracker.waiting.push(body.attributes.data) })
      }
      if (tracker.stalled) {
        tracker.waiting.push(body.attributes.data)
      } else {
        void track(obey(tracker, body.attributes.data))
      }
      return response.status(fake.sendStatus).json(body)
    })

  const server = express().use('/api', api).listen(port, '127.0.0.1')
  await once(server, 'listening')

  const settled = async () => {
    while (work.size > 0) {
      await Promise.all(work)
    }
  }

  return Object.assign(fake, {
    /** For `traccar()`. */
    options: {
      url: `http://127.0.0.1:${server.address().port}`,
      token: issueToken(new Date('2999-01-01')),
      reportSecret: REPORT_SECRET,
      commands: RELAYS,
    },

    addTracker(uniqueId, changes) {
      const behaviour = { online: true, stalled: false, delayMs: 0, replies: 1, waiting: [] }
      const tracker = {
        id: trackers.size + 1,
        uniqueId,
        model: 'FMC130',
        odometerM: 20_000_000,
        fuelPercent: 80,
        ignition: false,
        speedKmh: 0,
        sleeping: false,
        powerCut: false,
        towed: false,
        locked: true,
        moves: [],
        starterBlocked: false,
        starterMoves: [],
        ...behaviour,
        ...changes,
      }
      trackers.set(uniqueId, tracker)
      return tracker
    },

    /** Sends a record of the tracker as it is. */
    report(tracker, changes = {}) {
      tracker.lastFix = {
        latitude: tracker.lat,
        longitude: tracker.lng,
        valid: changes.valid ?? !tracker.sleeping,
        speed: tracker.speedKmh / KMH_A_KNOT,
        fixTime: javaDate(changes.at ?? now()),
      }
      const position = toPosition(
        tracker,
        { odometer: 1_234_000, totalDistance: 999_000, ...(changes.attributes ?? attributesOf(tracker)) },
        tracker.lastFix.fixTime,
      )
      return forward('positions', { position, device: toDevice(tracker) })
    },

    /** The tracker is back, and carries out whatever waited for it, in order. */
    async resume(tracker) {
      Object.assign(tracker, { online: true, stalled: false })
      for (const text of tracker.waiting.splice(0)) {
        await track(obey(tracker, text))
      }
      await settled()
    },

    /** Resolves when every command that went out has been carried out and its replies forwarded. */
    settled,

    async stop() {
      await settled()
      server.close()
      server.closeAllConnections()
    },
  })
}
