import type { Review } from '@rental/contract'
import { fullName } from '@rental/rules'
import { useMutation } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import type { ScreenProps } from '@/config/routes'
import { useMe } from '@/context/SessionContext'
import { useOfflineReason } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import { decideReview, nextToReview, prefetchReview, useReview } from '@/queries/reviews'
import { hasRefusalCode, messageOf } from '@/services/apiError'
import { toast } from '@/utils/toast'
import RejectDialog from './RejectDialog'
import ReviewDocuments from './ReviewDocuments'

interface DecisionProps {
  review: Review
  onRefresh: () => unknown
  onNext: () => void
}

// A double tap on Approve must not reach the next person.
const TAP_GUARD_MS = 700

const Decision = ({ review, onRefresh, onNext }: DecisionProps) => {
  const me = useMe()
  const offlineReason = useOfflineReason()
  const [rejecting, setRejecting] = useState(false)
  const [loadedKeys, setLoadedKeys] = useState<string[]>([])
  const [tapGuardOver, setTapGuardOver] = useState(false)
  const [reloads, setReloads] = useState(0)

  useEffect(() => {
    const timer = setTimeout(() => setTapGuardOver(true), TAP_GUARD_MS)
    return () => clearTimeout(timer)
  }, [])

  const decision = useMutation({
    mutationFn: (reason?: string) => decideReview(review, reason),
    onSuccess: (_nothing, reason) => {
      toast(t(reason ? 'account.review.rejected' : 'account.review.approved', { name: fullName(review) }))
      onNext()
    },
    onError: (error) => hasRefusalCode(error, 'already_decided', 'documents_replaced') && setRejecting(false),
  })

  const reload = () => {
    setReloads(reloads + 1)
    return onRefresh()
  }

  const blockedReason = review.id === me.id ? t('account.review.ownAccount') : offlineReason
  const photosLoaded = review.documents.every(({ imageKey }) => loadedKeys.includes(imageKey))
  const loadingReason = tapGuardOver && !photosLoaded && t('account.review.photosLoading')
  const expiredReason = review.flags.includes('license_expired') && t('account.review.cannotApproveExpired')
  const whyNoApproval = blockedReason || expiredReason || loadingReason
  const approving = decision.isPending && !rejecting

  const choices = (
    <>
      <View style={styles.choices}>
        <Button
          variant="danger"
          label={t('account.review.reject')}
          disabled={Boolean(blockedReason) || approving}
          onPress={() => setRejecting(true)}
          style={styles.choice}
        />
        <Button
          label={t('account.review.approve')}
          disabled={Boolean(whyNoApproval) || !tapGuardOver}
          busy={approving}
          onPress={() => decision.mutate(undefined)}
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
      <Notice tone="danger" message={decision.error && !rejecting && messageOf(decision.error)} />
      <Notice tone="neutral" message={!review.reviewBy && !decision.error && t('account.review.notWaiting')} />
      {review.reviewBy ? choices : <Button label={t('account.review.next')} onPress={onNext} />}
    </>
  )

  return (
    <Screen footer={footer} onRefresh={reload}>
      <ReviewDocuments
        key={reloads}
        review={review}
        onPhotoShown={(imageKey) => setLoadedKeys((keys) => [...keys, imageKey])}
      />
      <RejectDialog visible={rejecting} onReject={decision.mutateAsync} onDismiss={() => setRejecting(false)} />
    </Screen>
  )
}

const ReviewDetail = ({ navigation, route }: ScreenProps<'ReviewDetail'>) => {
  const { userId } = route.params
  const query = useReview(userId)
  const agentId = useMe().id
  const isShown = Boolean(query.data)

  useEffect(() => prefetchReview(userId), [userId])

  // Prefetches the next review only after this one has loaded, so that they do not compete for bandwidth.
  useEffect(() => {
    const next = isShown && nextToReview(userId, agentId)
    if (next) {
      prefetchReview(next)
    }
  }, [isShown, userId, agentId])

  const openNext = () => {
    const next = nextToReview(userId, agentId)
    if (navigation.isFocused()) {
      return next ? navigation.setParams({ userId: next }) : navigation.goBack()
    }
  }

  return query.data ? (
    <Decision key={userId} review={query.data} onRefresh={query.refetch} onNext={openNext} />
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
