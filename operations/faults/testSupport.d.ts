import type { LockAction, Point } from '@rental/rules'
import type { ReceivedMail } from '../../backend/demo/inboxes/smtpInbox'

export type Settings = Record<string, string>

export const CHALLENGE_PASSWORD: string
export const GATEWAY_CARDS: Record<
  'frictionless' | 'challenged' | 'failsAuthentication' | 'declined' | 'hostTrouble' | 'partlyApproved',
  string
>

export function visitBank(page: string, password: string): Promise<{ fields: Record<string, string> }>
export function anyPhoto(): Promise<Buffer>

/** `id` is that of the hold or the charge. */
export interface BankEntry {
  kind: 'hold' | 'release' | 'charge' | 'refund'
  amount: number
  id: string
}

interface Bank {
  switches: {
    delayMs: number
    loseCalls: number
    loseAnswers: number
    loseLookUps: number
    silent: boolean
    refuseTokenCharges: boolean
  }
  mishaps: Record<'calls' | 'answers' | 'lookUps' | 'delays', number>
  statement(): BankEntry[]
}

export interface DoorEvent {
  action: LockAction
  at: Date
}

export interface Tracker {
  uniqueId: string
  online: boolean
  delayMs: number
  replies: number
  odometerM: number
  moves: DoorEvent[]
}

interface Traccar {
  forwardTo: () => string | undefined
  onCommand: (tracker: Tracker, action: LockAction) => void
  addTracker(uniqueId: string, place: Point): Tracker
  report(tracker: Tracker): Promise<number | null | undefined>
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
  lines: string[]
  /** Null when a signal ended it. */
  exited: Promise<number | null>
  printed(pattern: RegExp): Promise<RegExpExecArray>
  stop(signal: NodeJS.Signals): Promise<number | null>
}

export function launch(command: string[], settings: Settings): Launched
export function runToEnd(command: string[], settings: Settings): Promise<{ code: number; output: string }>
