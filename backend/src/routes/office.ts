import type { Route } from './bind'

export const officeRoutes: Route[] = []
