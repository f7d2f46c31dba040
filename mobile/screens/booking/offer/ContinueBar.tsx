import type { Booking } from '@rental/contract'
import { formatMoney, renterProblem } from '@rental/rules'
import { useEffect, useEffectEvent, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Button, { type ButtonProps } from '@/components/Button'
import Notice from '@/components/Notice'
import Text from '@/components/Text'
import { useMe, useOptionalMe } from '@/context/SessionContext'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useOfflineReason } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import { meQuery } from '@/queries/me'
import { queryClient } from '@/services/queryClient'
import { saveChoice, type SavedChoice } from '@/services/savedChoice'
import { toast } from '@/utils/toast'
import { describeDue } from '../change/describeDue'
import BalanceNotice from '../payment/BalanceNotice'
import AwaitApproval from './AwaitApproval'
import { changesNothing } from './bookedOptions'
import LicenseNotice from './LicenseNotice'
import { useOwnBookingAdvice } from './useOwnBookingAdvice'

interface ContinueBarProps {
  choice: SavedChoice
  total: number
  /** The booking that is being changed. */
  booking?: Booking
}

/** An agent's decision replaces every open screen, and must not take a half-made choice with it. */
const useSaveAtDecision = (choice: SavedChoice, pending: boolean) => {
  const saveIfDecided = useEffectEvent(() => {
    const status = queryClient.getQueryData(meQuery.queryKey)?.status
    if (pending && status && status !== 'pending') {
      saveChoice(choice)
    }
  })
  useEffect(() => () => saveIfDecided(), [])
}

const Bar = ({ total, booking, ...button }: Omit<ContinueBarProps, 'choice'> & Omit<ButtonProps, 'label'>) => (
  <View style={styles.bar}>
    <View>
      <Text variant="price" color="money">
        {formatMoney(total)}
      </Text>
      <Text variant={booking ? 'label' : 'caption'} color="soft">
        {booking ? describeDue(total - booking.quotedTotal) : t('booking.configure.total')}
      </Text>
    </View>
    <Button label={t('common.continue')} style={styles.next} {...button} />
  </View>
)

const ToPay = ({ choice, total, booking }: ContinueBarProps) => {
  const navigation = useAppNavigation()
  const me = useMe()
  const offlineReason = useOfflineReason()
  const { model, stationName, ...order } = choice
  const ownBooking = useOwnBookingAdvice(order)
  return (
    <>
      <BalanceNotice />
      <LicenseNotice endAt={order.endAt} />
      {ownBooking && <Notice tone="warning" {...ownBooking} />}
      <Bar
        total={total}
        booking={booking}
        disabled={renterProblem(me, order.endAt) !== null || ownBooking !== null}
        disabledReason={offlineReason ?? (booking && changesNothing(booking, order) && t('booking.change.nothingYet'))}
        onPress={() => navigation.navigate('Pay', order)}
      />
    </>
  )
}

const ToApproval = ({ choice, total }: ContinueBarProps) => {
  const navigation = useAppNavigation()
  const me = useOptionalMe()
  const [awaiting, setAwaiting] = useState(false)
  const pending = me?.status === 'pending'
  useSaveAtDecision(choice, pending)

  const goOn = () => {
    saveChoice(choice)
    if (!me) {
      navigation.navigate('SignUp')
    } else if (pending) {
      setAwaiting(true)
    } else {
      toast(t('visitor.choice.documentsNext'), 'info')
      navigation.navigate('Documents', undefined, { pop: true })
    }
  }

  return (
    <>
      <Bar total={total} onPress={goOn} />
      <Text variant="caption" color="soft" center>
        {t(me ? 'visitor.next.approval' : 'visitor.next.account')}
      </Text>
      {awaiting && <AwaitApproval startAt={choice.startAt} onDismiss={() => setAwaiting(false)} />}
    </>
  )
}

/** Configure's footer. Continue leads to Pay, or saves the choice and leads to whatever has to come first. */
const ContinueBar = (props: ContinueBarProps) =>
  useOptionalMe()?.status === 'approved' ? <ToPay {...props} /> : <ToApproval {...props} />

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 20, rowGap: 5 },
  next: { flexGrow: 1, maxWidth: '100%' },
})

export default ContinueBar
