import type { Damage } from '@rental/contract'
import { partAt } from '@rental/rules'
import { StyleSheet, View } from 'react-native'
import { t } from '@/lang/i18n'
import DamagePin from './DamagePin'
import Row from './Row'

interface DamageListProps {
  damages: Damage[]
  earlier?: boolean
  /** How many marks come before these on the outline. */
  after?: number
  onOpen?: (index: number) => void
}

const DamageList = ({ damages, earlier, after = 0, onOpen }: DamageListProps) =>
  damages.map((damage, index) => (
    <View key={index} style={styles.line}>
      <DamagePin index={after + index} earlier={earlier} />
      <View style={styles.textBlock}>
        <Row
          title={t(`rental.parts.${partAt(damage)}`)}
          detail={damage.note.trim() || t('rental.damage.noNote')}
          onPress={onOpen && (() => onOpen(index))}
        />
      </View>
    </View>
  ))

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  textBlock: { flex: 1 },
})

export default DamageList
