import type { Route } from './bind'

export const bookingRoutes: Route[] = []
