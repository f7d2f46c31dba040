import { Children, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useWide } from '@/components/useWide'

interface ColumnsProps {
  /** Each column's share of the width. Equal when left out. */
  shares?: number[]
  /** Each child is a column. A fragment puts several cards in one. */
  children: ReactNode
}

/** Side by side on a wide window, and one under another on a phone. */
const Columns = ({ shares = [], children }: ColumnsProps) => {
  const wide = useWide()
  return (
    <View style={[styles.stack, wide && styles.row]}>
      {Children.map(children, (child, index) =>
        child ? <View style={[styles.stack, wide && { flex: shares[index] ?? 1 }]}>{child}</View> : null,
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  stack: { gap: 15 },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
})

export default Columns
