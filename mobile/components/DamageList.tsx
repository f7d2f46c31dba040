import type { Damage } from '@rental/contract'
import { partAt } from '@rental/rules'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { t } from '@/lang/i18n'
import DamagePin from './DamagePin'
import Row from './Row'

export const CLOSE_UP_SIZE = { width: 72, height: 54 }

interface DamageListProps<Item> {
  damages: Item[]
  earlier?: boolean
  /** How many marks come before these on the outline. */
  after?: number
  /** Draws a mark's photo, if it has one. */
  closeUp?: (damage: Item, label: string) => ReactNode
  onOpen?: (index: number) => void
}

const DamageList = <Item extends Damage>({ damages, earlier, after = 0, closeUp, onOpen }: DamageListProps<Item>) =>
  damages.map((damage, index) => (
    <View key={index} style={styles.line}>
      <DamagePin index={after + index} earlier={earlier} />
      <View style={styles.textBlock}>
        <Row
          title={t(`rental.parts.${partAt(damage)}`)}
          detail={damage.note.trim() || t('rental.damage.noNote')}
          end={closeUp?.(damage, t('rental.damage.closeUpOf', { number: after + index + 1 }))}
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
