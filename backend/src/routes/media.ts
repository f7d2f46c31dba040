import type { Route } from './bind'

export const mediaRoutes: Route[] = []
