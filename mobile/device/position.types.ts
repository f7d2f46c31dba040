import type { Position } from '@rental/rules'

/** `approximate`: allowed, with "precise location" off. `undecided`: the user has not answered the prompt. */
export type LocationAccess = 'precise' | 'approximate' | 'undecided' | 'denied' | 'off'

export interface Locator {
  /** Shows the system's permission prompt, if it may still be shown. */
  ask: () => Promise<unknown>
  access: () => Promise<LocationAccess>
  /** Reports fresh fixes only, and resolves to the function that stops it. */
  watch: (onFix: (position: Position) => void) => Promise<() => void>
}
