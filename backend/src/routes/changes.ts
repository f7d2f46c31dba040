import type { Route } from './bind'

export const changeRoutes: Route[] = []
