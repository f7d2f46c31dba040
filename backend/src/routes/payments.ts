import { Router } from 'express'
import type { Dependencies } from '../services/dependencies'
import type { Route } from './bind'

export const paymentRoutes: Route[] = []

/** The pages that a browser passes through in 3-D Secure. */
export const challengePages = (_deps: Dependencies) => Router()
