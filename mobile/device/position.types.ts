import type { Position } from '@rental/rules'

/** `approximate`: allowed, but with the phone's "precise location" switched off. `undecided`: the question is still open. */
export type LocationAccess = 'precise' | 'approximate' | 'undecided' | 'denied' | 'off'

export interface Locator {
  /** Shows the system's question, if it may still be shown. */
  ask: () => Promise<unknown>
  access: () => Promise<LocationAccess>
  /** Reports fresh fixes only, and resolves to the function that stops it. */
  watch: (onFix: (position: Position) => void) => Promise<() => void>
}
