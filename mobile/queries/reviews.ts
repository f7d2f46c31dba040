import { api, type Review, type Undelivered } from '@rental/contract'
import { fullName, MINUTE_MS } from '@rental/rules'
import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { t } from '@/lang/i18n'
import { call } from '@/services/api'
import { hasRefusalCode } from '@/services/apiError'
import { queryClient } from '@/services/queryClient'
import { write } from '@/services/writes'
import { pagedQuery } from './paging'
import { prefetchThumbnails } from './photos'

const queueQuery = pagedQuery(['office', 'review queue'], (query) => call(api.reviewQueue, { query }))

/** Null once the applicant has deleted their account. */
const reviewQuery = (userId: string) =>
  queryOptions({
    queryKey: ['reviews', 'one', userId],
    queryFn: () =>
      call(api.review, { params: { userId } }).catch((error: unknown) => {
        if (!hasRefusalCode(error, 'not_found')) {
          throw error
        }
        removeFromQueue(userId)
        return null
      }),
  })

export const useReviewQueue = () => useInfiniteQuery({ ...queueQuery, refetchInterval: MINUTE_MS })

/** A copy read before `readSince` is not shown, as its photos may have been replaced. */
export const useReview = (userId: string, readSince: number) => {
  const { data, dataUpdatedAt, error, fetchStatus, refetch } = useQuery(reviewQuery(userId))
  const fresh = dataUpdatedAt >= readSince ? data : undefined
  return { data: fresh, error, fetchStatus, refetch }
}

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
export const decideReview = async (review: Review, reason?: string) => {
  const { id: userId, submissionId } = review
  const params = { userId }
  const applicant = { name: fullName(review) }
  const submission = { submissionId: submissionId ?? undefined }
  try {
    await (reason === undefined
      ? write(api.approve, { params, body: submission, name: t('office.review.writes.approve', applicant) })
      : write(api.reject, {
          params,
          body: { ...submission, reason },
          name: t('office.review.writes.reject', applicant),
        }))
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

export const resendMessage = ({ id, subject }: Pick<Undelivered, 'id' | 'subject'>) =>
  write(api.resend, { params: { id }, name: t('office.review.writes.resend', { subject }) }).finally(
    () => void queryClient.invalidateQueries(undeliveredQuery),
  )
