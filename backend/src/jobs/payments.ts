import type { Job } from './job'

export const paymentJobs: Job[] = []
