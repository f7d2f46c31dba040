import { formatMoney, renterProblem } from '@rental/rules'
import { useEffect, useEffectEvent, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/Button'
import Text from '@/components/Text'
import { useOptionalMe } from '@/context/SessionContext'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useOfflineReason } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import { meQuery } from '@/queries/me'
import { queryClient } from '@/services/queryClient'
import { saveChoice, type SavedChoice } from '@/services/savedChoice'
import { toast } from '@/utils/toast'
import BalanceNotice from '../payment/BalanceNotice'
import AwaitApproval from './AwaitApproval'
import LicenseNotice from './LicenseNotice'

interface ContinueBarProps {
  choice: SavedChoice
  total: number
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

/** Configure's footer. Continue leads to Pay, or saves the choice and leads to whatever has to come first. */
const ContinueBar = ({ choice, total }: ContinueBarProps) => {
  const navigation = useAppNavigation()
  const me = useOptionalMe()
  const offlineReason = useOfflineReason()
  const [awaiting, setAwaiting] = useState(false)
  const approved = me?.status === 'approved'
  const pending = me?.status === 'pending'
  useSaveAtDecision(choice, pending)

  const goOn = () => {
    if (approved) {
      const { model, stationName, ...order } = choice
      return navigation.navigate('Pay', order)
    }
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
      {approved && <BalanceNotice />}
      {approved && <LicenseNotice endAt={choice.endAt} />}
      <View style={styles.bar}>
        <View>
          <Text variant="price" color="money">
            {formatMoney(total)}
          </Text>
          <Text variant="caption" color="soft">
            {t('booking.configure.total')}
          </Text>
        </View>
        <Button
          label={t('common.continue')}
          disabled={approved && renterProblem(me, choice.endAt) !== null}
          disabledReason={approved && offlineReason}
          onPress={goOn}
          style={styles.next}
        />
      </View>
      {!approved && (
        <Text variant="caption" color="soft" center>
          {t(me ? 'visitor.next.approval' : 'visitor.next.account')}
        </Text>
      )}
      {awaiting && <AwaitApproval startAt={choice.startAt} onDismiss={() => setAwaiting(false)} />}
    </>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 20, rowGap: 5 },
  next: { flexGrow: 1, maxWidth: '100%' },
})

export default ContinueBar
