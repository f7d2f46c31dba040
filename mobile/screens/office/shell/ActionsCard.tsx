import type { RECORDED_ACTIONS } from '@rental/contract'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/Card'
import Chip from '@/components/Chip'
import Text from '@/components/Text'
import { useOnline } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'

interface ActionsCardProps<Action> {
  actions: Action[]
  onChoose: (action: Action) => void
}

const ActionsCard = <Action extends (typeof RECORDED_ACTIONS)[number]>({
  actions,
  onChoose,
}: ActionsCardProps<Action>) => {
  const online = useOnline()
  return (
    <Card title={t('office.actions.title')}>
      <View style={styles.actions}>
        {actions.map((action) => (
          <Chip
            key={action}
            label={t(`office.actions.${action}.label`)}
            disabled={!online}
            onPress={() => onChoose(action)}
          />
        ))}
      </View>
      {!online && (
        <Text variant="small" color="soft">
          {t('common.needsConnection')}
        </Text>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
})

export default ActionsCard
