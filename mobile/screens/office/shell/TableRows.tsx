import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import Card from '@/components/Card'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { sizes, themed } from '@/config/theme'

export interface Column<Item> {
  title: string
  /** Text, or a pill or the like. It must hold no control when the rows open. */
  cell: (item: Item) => ReactNode
  /** Its share of the width. 1 when left out. */
  share?: number
  /** For amounts and counts, which line up at the right. */
  numeric?: boolean
  /** Leaves it off a phone's card. */
  wideOnly?: boolean
}

interface RowProps<Item> {
  item: Item
  columns: Column<Item>[]
  onOpen?: (item: Item) => void
}

const Value = ({ of, strong, numeric }: { of: ReactNode; strong?: boolean; numeric?: boolean }) => {
  const styles = useStyles()
  return typeof of === 'string' || typeof of === 'number' ? (
    <Text variant={strong ? 'label' : 'small'} style={[styles.value, numeric && styles.figures]}>
      {String(of)}
    </Text>
  ) : (
    of
  )
}

export const HeadRow = <Item,>({ columns }: Pick<RowProps<Item>, 'columns'>) => {
  const styles = useStyles()
  return (
    <View role="row" style={styles.row}>
      {columns.map(({ title, share = 1, numeric }) => (
        <View key={title} role="columnheader" style={[styles.cell, { flex: share }]}>
          <Text variant="label" color="soft" style={numeric && styles.figures}>
            {title}
          </Text>
        </View>
      ))}
    </View>
  )
}

/** A click anywhere opens it. The keyboard and a screen reader have the button in its first cell. */
export const WideRow = <Item,>({ item, columns, onOpen }: RowProps<Item>) => {
  const styles = useStyles()
  const cells = columns.map(({ title, cell, share = 1, numeric }, index) => (
    <View key={title} role="cell" style={[styles.cell, { flex: share }]}>
      {onOpen && index === 0 ? (
        <Touchable onPress={() => onOpen(item)} style={styles.opener}>
          <Value of={cell(item)} strong />
        </Touchable>
      ) : (
        <Value of={cell(item)} numeric={numeric} />
      )}
    </View>
  ))
  return onOpen ? (
    <Pressable
      role="row"
      tabIndex={-1}
      accessible={false}
      onPress={() => onOpen(item)}
      style={(state) => [styles.row, styles.ruled, (state.pressed || isHovered(state)) && styles.pointedAt]}
    >
      {cells}
    </Pressable>
  ) : (
    <View role="row" style={[styles.row, styles.ruled]}>
      {cells}
    </View>
  )
}

// Only a browser says so.
const isHovered = (state: object) => 'hovered' in state && state.hovered === true

/** A row on a phone: the first column is its title, and each other one a line. Empty cells are left out. */
export const RowCard = <Item,>({ item, columns: [first, ...rest], onOpen }: RowProps<Item>) => {
  const styles = useStyles()
  const lines = rest
    .filter(({ wideOnly }) => !wideOnly)
    .map(({ title, cell }) => ({ title, value: cell(item) }))
    .filter(({ value }) => value || value === 0)
  return (
    <Card onPress={onOpen && (() => onOpen(item))} style={styles.card}>
      <Value of={first?.cell(item)} strong />
      {lines.map(({ title, value }) => (
        <View key={title} style={styles.line}>
          <Text variant="small" color="soft">
            {title}
          </Text>
          <View style={styles.atRight}>
            <Value of={value} numeric />
          </View>
        </View>
      ))}
    </Card>
  )
}

const useStyles = themed(({ colors }) => ({
  row: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: 15, paddingHorizontal: 15 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.hairline },
  pointedAt: { backgroundColor: colors.page },
  cell: { paddingVertical: 2 },
  opener: { justifyContent: 'center' },
  value: { maxWidth: '100%' },
  figures: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  card: { gap: 5 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 15 },
  atRight: { maxWidth: '100%', marginLeft: 'auto' },
}))
