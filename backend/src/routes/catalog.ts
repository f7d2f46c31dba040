import type { Route } from './bind'

export const catalogRoutes: Route[] = []
