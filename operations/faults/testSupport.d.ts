import type { LockAction, Point, StarterAction } from '@rental/rules'
import type { ReceivedMail } from '../../backend/demo/inboxes/smtpInbox'

export type Settings = Record<string, string>

export const CHALLENGE_PASSWORD: string
export const GATEWAY_CARDS: Record<
  | 'frictionless'
  | 'challenged'
  | 'failsAuthentication'
  | 'declined'
  | 'hostTrouble'
  | 'partlyApproved'
  | 'takenInDoubt',
  string
>

export const STARTER_RELAY: Record<StarterAction, { text: string; reply: RegExp }>

export function visitBank(page: string, password: string): Promise<{ fields: Record<string, string> }>
export function anyPhoto(): Promise<Buffer>

/** `id` is that of the hold or the charge. */
export interface BankEntry {
  kind: 'hold' | 'release' | 'charge' | 'refund'
  amount: number
  id: string
  demanded3ds: boolean
}

interface Bank {
  switches: {
    delayMs: number
    loseCalls: number
    loseAnswers: number
    loseLookUps: number
    silent: boolean
    demand3ds: boolean
    refuseTokenCharges: boolean
  }
  mishaps: Record<'calls' | 'answers' | 'lookUps' | 'delays', number>
  statement(): BankEntry[]
}

export interface CarEvent {
  action: LockAction | StarterAction
  at: Date
}

export interface Tracker extends Point {
  uniqueId: string
  online: boolean
  delayMs: number
  replies: number
  odometerM: number
  ignition: boolean
  speedKmh: number
  towed: boolean
  moves: CarEvent[]
  starterMoves: CarEvent[]
}

interface Traccar {
  forwardTo: () => string | undefined
  onCommand: (tracker: Tracker, action: CarEvent['action']) => void
  addTracker(uniqueId: string, place: Point): Tracker
  report(
    tracker: Omit<Tracker, 'odometerM'> & { odometerM: number | null },
    changes: { at: Date },
  ): Promise<number | null | undefined>
  settled(): Promise<void>
}

export interface Fakes {
  bank: Bank
  traccar: Traccar
  smtp: { faults: { down: boolean } }
  expo: { accepted: unknown[] }
  mail: ReceivedMail[]
  settings: Settings
}

export function startFakes(options: { now: () => Date; random: () => number }): Promise<Fakes>

export interface Launched {
  child: { pid: number }
  lines: string[]
  /** Null when a signal ended it. */
  exited: Promise<number | null>
  printed(pattern: RegExp): Promise<RegExpExecArray>
  stop(signal: NodeJS.Signals): Promise<number | null>
}

export function launch(command: string[], settings: Settings): Launched
export function runToEnd(command: string[], settings: Settings): Promise<{ code: number; output: string }>
