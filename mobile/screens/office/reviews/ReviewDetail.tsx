import type { Review } from '@rental/contract'
import { fullName, SECOND_MS } from '@rental/rules'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import Notice from '@/components/Notice'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import type { ScreenProps } from '@/config/routes'
import { useMe } from '@/context/SessionContext'
import { useOfflineReason } from '@/hooks/useOnline'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import { decideReview, nextToReview, prefetchReview, useReview } from '@/queries/reviews'
import { hasRefusalCode, messageOf } from '@/services/apiError'
import { toast } from '@/utils/toast'
import RejectDialog from './RejectDialog'
import ReviewDocuments from './ReviewDocuments'

interface DecisionProps {
  review: Review
  onRefresh: () => unknown
  onDeciding: () => void
  onNext: () => void
}

/** The next file is read while a decision is sent, and shown at once if that was this recently. */
const JUST_READ_MS = 3 * SECOND_MS

const Decision = ({ review, onRefresh, onDeciding, onNext }: DecisionProps) => {
  const me = useMe()
  const offlineReason = useOfflineReason()
  const [rejecting, setRejecting] = useState(false)
  const [loadedKeys, setLoadedKeys] = useState<string[]>([])
  const [reloads, setReloads] = useState(0)
  const [refusal, setRefusal] = useState<string>()

  const decide = async (reason?: string) => {
    setRefusal(undefined)
    onDeciding()
    await decideReview(review, reason).catch((error: unknown) => {
      // The file itself has changed, so that is what to look at.
      if (reason === undefined || hasRefusalCode(error, 'already_decided', 'documents_replaced')) {
        setRejecting(false)
        setRefusal(messageOf(error))
      }
      throw error
    })
    toast(t(reason ? 'office.review.rejected' : 'office.review.approved', { name: fullName(review) }))
  }

  const { run: approve, busy: approving } = useWrite(() => decide(), { onDone: onNext })

  const reload = () => {
    setReloads(reloads + 1)
    return onRefresh()
  }

  const blockedReason = review.id === me.id ? t('office.review.ownAccount') : offlineReason
  const photosLoaded = review.documents.every(({ imageKey }) => loadedKeys.includes(imageKey))
  const loadingReason = !photosLoaded && t('office.review.photosLoading')
  const expiredReason = review.flags.includes('license_expired') && t('office.review.cannotApproveExpired')
  const whyNoApproval = blockedReason || expiredReason || loadingReason

  const choices = (
    <>
      <View style={styles.choices}>
        <Button
          variant="danger"
          label={t('office.review.reject')}
          disabled={Boolean(blockedReason) || approving}
          onPress={() => setRejecting(true)}
          style={styles.choice}
        />
        <Button
          label={t('office.review.approve')}
          disabled={Boolean(whyNoApproval)}
          busy={approving}
          onPress={approve}
          style={styles.choice}
        />
      </View>
      {whyNoApproval && (
        <Text variant="small" color="soft" center>
          {whyNoApproval}
        </Text>
      )}
    </>
  )

  const footer = (
    <>
      <Notice tone="danger" message={!rejecting && refusal} />
      <Notice tone="neutral" message={!review.reviewBy && !refusal && !approving && t('office.review.notWaiting')} />
      {review.reviewBy ? choices : <Button label={t('office.review.next')} onPress={onNext} />}
    </>
  )

  return (
    <Screen wide footer={footer} onRefresh={reload}>
      <ReviewDocuments
        key={reloads}
        review={review}
        onPhotoShown={(imageKey) => setLoadedKeys((keys) => [...keys, imageKey])}
      />
      {loadingReason && !offlineReason && <Button variant="link" label={t('office.review.reload')} onPress={reload} />}
      <RejectDialog visible={rejecting} onReject={decide} onRejected={onNext} onDismiss={() => setRejecting(false)} />
    </Screen>
  )
}

const prefetchNext = (userId: string, agentId: string) => {
  const next = nextToReview(userId, agentId)
  if (next) {
    prefetchReview(next)
  }
}

const ReviewDetail = ({ navigation, route }: ScreenProps<'ReviewDetail'>) => {
  const { userId } = route.params
  const [readSince, setReadSince] = useState(Date.now)
  const query = useReview(userId, readSince)
  const agentId = useMe().id
  const isShown = Boolean(query.data)

  useEffect(() => prefetchReview(userId), [userId])

  // Prefetches the next review only after this one has loaded, so that they do not compete for bandwidth.
  useEffect(() => {
    if (isShown) {
      prefetchNext(userId, agentId)
    }
  }, [isShown, userId, agentId])

  const openNext = () => {
    const next = nextToReview(userId, agentId)
    if (navigation.isFocused()) {
      setReadSince(Date.now() - JUST_READ_MS)
      return next ? navigation.setParams({ userId: next }) : navigation.goBack()
    }
  }

  if (query.data === null) {
    return (
      <Screen footer={<Button label={t('office.review.next')} onPress={openNext} />}>
        <EmptyState
          icon="person-off"
          tone="neutral"
          title={t('office.review.goneTitle')}
          message={t('office.review.goneAdvice')}
        />
      </Screen>
    )
  }
  return query.data ? (
    <Decision
      key={userId}
      review={query.data}
      onRefresh={query.refetch}
      onDeciding={() => prefetchNext(userId, agentId)}
      onNext={openNext}
    />
  ) : (
    <Screen>
      <QueryState query={query} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', gap: 10 },
  choice: { flex: 1 },
})

export default ReviewDetail
