import { api, type Review } from '@rental/contract'
import { queryOptions, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query'
import { call } from '@/services/api'
import { hasRefusalCode } from '@/services/apiError'
import { queryClient } from '@/services/queryClient'
import { pagedQuery } from './paging'
import { prefetchThumbnails } from './photos'

const queueQuery = pagedQuery(['reviews', 'queue'], (query) => call(api.reviewQueue, { query }))

const reviewQuery = (userId: string) =>
  queryOptions({
    queryKey: ['reviews', 'one', userId],
    queryFn: () => call(api.review, { params: { userId } }),
  })

export const useReviewQueue = () => useInfiniteQuery(queueQuery)

export const useReview = (userId: string) => useQuery(reviewQuery(userId))

const cachedQueue = () => queryClient.getQueryData(queueQuery.queryKey)?.pages.flatMap((page) => page.items) ?? []

/** The queue already lists the photo keys, so the thumbnails load in parallel with the review. */
export const prefetchReview = (userId: string) => {
  void queryClient.prefetchQuery(reviewQuery(userId))
  prefetchThumbnails(cachedQueue().find(({ id }) => id === userId)?.photoKeys ?? [])
}

/** The next user in the queue, other than this one and the agent. */
export const nextToReview = (userId: string, agentId: string) =>
  cachedQueue().find(({ id }) => id !== userId && id !== agentId)?.id

const removeFromQueue = (userId: string) => {
  queryClient.setQueryData(
    queueQuery.queryKey,
    (queue) =>
      queue && {
        ...queue,
        pages: queue.pages.map((page) => ({ ...page, items: page.items.filter(({ id }) => id !== userId) })),
      },
  )
  void queryClient.invalidateQueries(queueQuery)
}

/** Approves, or rejects when given a reason. The decision holds only for the documents that were shown. */
export const decideReview = async ({ id: userId, submissionId }: Review, reason?: string) => {
  const params = { userId }
  const submission = { submissionId: submissionId ?? undefined }
  try {
    await (reason === undefined
      ? call(api.approve, { params, body: submission })
      : call(api.reject, { params, body: { ...submission, reason } }))
    removeFromQueue(userId)
    void queryClient.invalidateQueries({ ...reviewQuery(userId), refetchType: 'none' })
  } catch (error) {
    if (hasRefusalCode(error, 'already_decided')) {
      removeFromQueue(userId)
    }
    void queryClient.invalidateQueries(reviewQuery(userId))
    throw error
  }
}

const undeliveredQuery = pagedQuery(['undelivered'], (query) => call(api.undelivered, { query }))

const DELIVERY_POLL_MS = 5000

/** Polled, as a message that was sent again leaves the list only once it is delivered. */
export const useUndelivered = () => useInfiniteQuery({ ...undeliveredQuery, refetchInterval: DELIVERY_POLL_MS })

export const useResend = () =>
  useMutation({
    mutationFn: (id: string) => call(api.resend, { params: { id } }),
    onSettled: () => queryClient.invalidateQueries(undeliveredQuery),
  })
