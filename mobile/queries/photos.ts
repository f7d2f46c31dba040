import { api } from '@rental/contract'
import { MINUTE_MS } from '@rental/rules'
import { queryOptions, skipToken, useQuery } from '@tanstack/react-query'
import { call } from '@/services/api'
import { queryClient } from '@/services/queryClient'

export type PhotoSize = 'full' | 'thumb'

const toDataUri = (jpeg: ArrayBuffer) => {
  const binary = Array.from(new Uint8Array(jpeg), (byte) => String.fromCharCode(byte)).join('')
  return `data:${api.photo.file};base64,${btoa(binary)}`
}

// Kept in memory only, so a document never reaches the disk, and signing out drops it.
const photoQuery = (imageKey: string | null | undefined, size: PhotoSize) =>
  queryOptions({
    queryKey: ['photo', imageKey, size],
    queryFn: imageKey
      ? async () =>
          toDataUri(await call(api.photo, { params: { imageKey }, query: { size }, timeoutMs: 2 * MINUTE_MS }))
      : skipToken,
    // A key always names the same bytes.
    staleTime: Infinity,
    gcTime: 10 * MINUTE_MS,
  })

export const usePrivatePhoto = (imageKey: string | null | undefined, size: PhotoSize) =>
  useQuery(photoQuery(imageKey, size))

export const prefetchThumbnails = (imageKeys: string[]) =>
  imageKeys.forEach((imageKey) => void queryClient.prefetchQuery(photoQuery(imageKey, 'thumb')))

export const forgetPhotos = (imageKeys: string[]) =>
  imageKeys.forEach((imageKey) => queryClient.removeQueries({ queryKey: ['photo', imageKey] }))
