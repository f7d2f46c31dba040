import type { lazyComponent as onPhone } from './lazyComponent'
import { fromScript, scriptClient, scriptQuery } from './webScripts'

const screensQuery = scriptQuery('screens', () => import('./lazyScreens'))

void scriptClient.prefetchQuery(screensQuery)

export const lazyComponent: typeof onPhone = (pick, options) => fromScript(screensQuery, pick, options?.quiet)
