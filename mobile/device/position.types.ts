import type { Position } from '@rental/rules'

/**
 * `approximate`: allowed, with "precise location" off. `undecided`: the user has not answered the prompt, or an
 * "Allow Once" has lapsed. `mocked`: Android says that another app made up the latest fix. iOS does not tell us.
 */
export type LocationAccess = 'precise' | 'approximate' | 'mocked' | 'undecided' | 'denied' | 'off'

export interface Locator {
  /** Shows the system's permission prompt, if it may still be shown. */
  ask: () => Promise<unknown>
  access: () => Promise<LocationAccess>
  /** Reports fresh fixes only, and resolves to the function that stops it. */
  watch: (onFix: (position: Position) => void) => Promise<() => void>
}
