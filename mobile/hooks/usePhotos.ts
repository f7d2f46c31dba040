import { useSyncExternalStore } from 'react'
import { photoQueue } from '@/services/photoQueue'

/** The photo in each slot of the queue, with the progress of its upload. */
export const usePhotos = () => useSyncExternalStore(photoQueue.subscribe, photoQueue.snapshot)
