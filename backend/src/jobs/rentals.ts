import type { Job } from './job'

export const rentalJobs: Job[] = []
