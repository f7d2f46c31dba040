import type { CarAlarm, LockAction, Point, StarterAction } from '@rental/rules'
import type { RequestHandler } from 'express'

export type CarAction = LockAction | StarterAction

/** One record of a tracker. A figure that it does not carry is left out, and keeps its last value and its age. */
export interface CarReport {
  deviceId: string
  /** The same each time this record is received. */
  id: string
  at: Date
  position?: Point
  speedKmh?: number
  /** The dashboard's own figure, in km. */
  odometer?: number
  fuelPercent?: number
  ignition?: boolean
  motion?: boolean
  alarms: CarAlarm[]
}

/** A car's answer to a command. It does not say which command. */
export interface CarReply {
  deviceId: string
  /** The same each time this reply is received. */
  id: string
  at: Date
  text: string
  /** The actions whose success is worded this way: none for a refusal, several if the tracker words them alike. */
  fits: CarAction[]
}

export interface CarListener {
  reports(reports: CarReport[]): Promise<void>
  reply(reply: CarReply): Promise<void>
}

export type Delivery =
  | { outcome: 'sent' }
  /** `unknown` may still reach the car. `queued` will, at a time that nobody chose. */
  | { outcome: 'not_sent' | 'unknown' | 'queued'; why: string }

export interface Tracker {
  deviceId: string
  plate: string
}

export interface CarGateway {
  /** Answers the routes, if any, at which cars report over HTTP. */
  listen(listener: CarListener): RequestHandler
  /** Gives up after `withinMs`, and never throws. A car that cannot be reached now must never get the command. */
  send(deviceId: string, action: CarAction, withinMs: number): Promise<Delivery>
  /** Oldest first. Finds the replies that were lost on their way to the listener. */
  repliesSince(deviceId: string, since: Date): Promise<CarReply[]>
  /** Sends no command. Throws if none could be sent, and otherwise answers warnings for the operator. */
  check?(trackers: Tracker[], now: Date): Promise<string[]>
}
