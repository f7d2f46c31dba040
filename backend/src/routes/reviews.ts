import type { Route } from './bind'

export const reviewRoutes: Route[] = []
