import { FlashList } from '@shopify/flash-list'
import { useCallback, type ReactElement, type ReactNode } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { column, sizes } from '@/config/theme'
import PullToRefresh from './PullToRefresh'

export interface ListProps<Item> {
  items: Item[]
  keyOf: (item: Item) => string
  /**
   * A new function redraws every visible row, so a long list should memoize it.
   * A `key` on a row would have it built afresh, not reused, each time that it scrolls into view.
   */
  renderItem: (item: Item) => ReactNode
  header?: ReactNode
  footer?: ReactNode
  empty: ReactElement | undefined
  onRefresh?: () => unknown
  onEndReached?: () => void
}

/** Draws only the rows in view, in the centred column. */
const List = <Item extends object>({
  items,
  keyOf,
  renderItem,
  header,
  footer,
  empty,
  onRefresh,
  onEndReached,
}: ListProps<Item>) => {
  const { bottom } = useSafeAreaInsets()
  const renderRow = useCallback(
    ({ item }: { item: Item }) => <View style={styles.row}>{renderItem(item)}</View>,
    [renderItem],
  )
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={renderRow}
      ListHeaderComponent={header ? <View style={[styles.row, styles.block]}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={[styles.row, styles.block]}>{footer}</View> : null}
      ListEmptyComponent={empty}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      // A row added at the top, such as a new booking, must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // A phone's keyboard lies over the last rows. A browser would take any scroll for a drag.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={{ paddingTop: sizes.gutter, paddingBottom: bottom + 5 }}
    />
  )
}

const styles = StyleSheet.create({
  row: { ...column, paddingHorizontal: sizes.gutter, paddingBottom: 10 },
  block: { gap: 15, paddingBottom: 15 },
})

export default List
