import type { ComponentType } from 'react'
import * as screens from './pastWelcome'

/** A component that Welcome does not need. A phone has it in its bundle, while the web build downloads it. */
export const lazyComponent = <Props extends object>(pick: (from: typeof screens) => ComponentType<Props>) =>
  pick(screens)
