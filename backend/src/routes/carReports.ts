import { Router } from 'express'
import type { Dependencies } from '../services/dependencies'

/** Gives the car gateway its listener, and mounts the routes at which cars report. */
export const carReports = (_deps: Dependencies) => Router()
