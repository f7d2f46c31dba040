import type { ComponentType } from 'react'
import * as parts from './pastWelcome'

/** A component that Welcome does not need. A phone has it installed, and the web twin waits for it to download. */
export const deferred = <Props extends object>(pick: (from: typeof parts) => ComponentType<Props>) => pick(parts)
