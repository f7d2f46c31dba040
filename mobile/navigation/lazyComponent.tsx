import type { ComponentType } from 'react'
import * as screens from './pastWelcome'

/** A component that Welcome does not need. A phone has it installed, and the web twin waits for it to download. */
export const lazyComponent = <Props extends object>(pick: (from: typeof screens) => ComponentType<Props>) =>
  pick(screens)
