import type { Route } from './bind'

export const adminRoutes: Route[] = []
