import type { Booking } from '@rental/contract'
import { useSyncExternalStore } from 'react'
import { unsentFor } from '@/services/work'
import { workQueue } from '@/services/workQueue'

/** All confirmed work that waits to be sent or was refused, oldest first. */
export const useQueuedWork = () => useSyncExternalStore(workQueue.subscribe, workQueue.snapshot)

export const useUnsent = (booking: Pick<Booking, 'id' | 'carId'>) => unsentFor(useQueuedWork(), booking)
