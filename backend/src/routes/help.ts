import type { Route } from './bind'

export const helpRoutes: Route[] = []
