import type { Route } from './bind'

export const rentalRoutes: Route[] = []
