import type { Today } from '@rental/contract'
import { formatNumber } from '@rental/rules'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/Card'
import Text from '@/components/Text'
import { useMe } from '@/context/SessionContext'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'
import Deadline from '../reviews/Deadline'

interface FigureProps {
  count: number
  label: string
  onPress?: () => void
  children?: ReactNode
}

const Figure = ({ count, label, onPress, children }: FigureProps) => (
  <Card onPress={onPress} style={styles.figure}>
    <View style={styles.words}>
      <Text variant="price">{formatNumber(count)}</Text>
      <Text variant="small" color="soft">
        {label}
      </Text>
    </View>
    {children}
  </Card>
)

interface FiguresProps {
  today: Today
  now: Date
}

const Figures = ({ today: { reviews, cars }, now }: FiguresProps) => {
  const navigation = useAppNavigation()
  const isFleet = useMe().role === 'fleet'
  return (
    <View style={styles.figures}>
      <Figure
        count={reviews.count}
        label={t('office.today.reviews', { count: reviews.count })}
        onPress={() => navigation.navigate('ReviewQueue')}
      >
        {reviews.nextReviewBy && <Deadline reviewBy={reviews.nextReviewBy} now={now} />}
      </Figure>
      {(['out', 'free', 'offRoad'] as const).map((group) => (
        <Figure
          key={group}
          count={cars[group]}
          label={t(`office.today.cars.${group}`, { count: cars[group] })}
          onPress={isFleet ? () => navigation.navigate('Fleet', { group }) : undefined}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 15 },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 135,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 5,
  },
  words: { maxWidth: '100%' },
})

export default Figures
