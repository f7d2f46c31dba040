import type { AttentionItem } from '@rental/contract'
import { formatInstant } from '@rental/rules'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Divider from '@/components/Divider'
import Notice from '@/components/Notice'
import Text from '@/components/Text'
import { useMe } from '@/context/SessionContext'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useOnline } from '@/hooks/useOnline'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import { dismissAlert } from '@/queries/office'
import { messageOf } from '@/services/apiError'
import { toast } from '@/utils/toast'
import { attentionTarget } from './today/attentionTarget'

const SHOWN_AT_FIRST = 5

const DismissButton = ({ item }: { item: AttentionItem }) => {
  const online = useOnline()
  const { run, busy } = useWrite(() => dismissAlert(item), { onRefused: (error) => toast(messageOf(error), 'danger') })
  return <Button variant="link" label={t('office.attention.dismiss')} disabled={!online} busy={busy} onPress={run} />
}

interface NeedsAttentionProps {
  items: AttentionItem[]
}

const NeedsAttention = ({ items }: NeedsAttentionProps) => {
  const navigation = useAppNavigation()
  const isFleet = useMe().role === 'fleet'
  const [showsAll, setShowsAll] = useState(false)

  return (
    <Card title={t('office.attention.title')}>
      <Notice tone="success" message={items.length === 0 && t('office.attention.none')} />
      {(showsAll ? items : items.slice(0, SHOWN_AT_FIRST)).map((item) => {
        const open = attentionTarget(item, navigation, isFleet)
        return (
          <View key={item.id} role="group" aria-label={item.message} style={styles.item}>
            <Divider />
            <Text>{item.message}</Text>
            <View style={styles.foot}>
              <Text variant="small" color="soft" style={styles.since}>
                {item.since && t('office.attention.since', { time: formatInstant(item.since) })}
              </Text>
              {item.dismissible && <DismissButton item={item} />}
              {open && <Button variant="link" label={t('office.attention.open')} onPress={open} />}
            </View>
          </View>
        )
      })}
      {!showsAll && items.length > SHOWN_AT_FIRST && (
        <Button
          small
          variant="secondary"
          label={t('office.attention.showAll', { count: items.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  item: { gap: 5 },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', marginRight: -10 },
  since: { flexGrow: 1 },
})

export default NeedsAttention
