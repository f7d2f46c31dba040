import type { ComponentType } from 'react'
import * as screens from './lazyScreens'

interface Options {
  /** For a part of a screen, which shows nothing while it loads. */
  quiet?: boolean
}

/** A component that Welcome does not need. A phone has it in its bundle, while the web build downloads it. */
export const lazyComponent = <Props extends object>(
  pick: (from: typeof screens) => ComponentType<Props>,
  _options?: Options,
) => pick(screens)
