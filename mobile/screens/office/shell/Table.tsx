import { Fragment, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import Button from '@/components/Button'
import EmptyState, { type EmptyStateProps } from '@/components/EmptyState'
import IconButton from '@/components/IconButton'
import Text from '@/components/Text'
import { useWide } from '@/components/useWide'
import { sizes, themed } from '@/config/theme'
import { t } from '@/lang/i18n'
import { HeadRow, RowCard, WideRow, type Column } from './TableRows'

export type { Column }

export interface TableProps<Item> {
  /** Names the table for a screen reader. */
  label: string
  /** Shows the label as a heading. */
  titled?: boolean
  items: Item[]
  columns: Column<Item>[]
  onOpen?: (item: Item) => void
  /** Draws a row on a phone, in place of the card that the columns make. */
  card?: (item: Item) => ReactNode
  /** A sentence suits a table that is one part of a page. */
  empty: EmptyStateProps | string
  /** What the rows were chosen by. A change leads back to the first page. */
  filter?: unknown
  pageSize?: number
  /** Given while the server has rows after these. */
  more?: { load: () => Promise<unknown>; loading: boolean }
}

/** Columns with Previous and Next on a wide window, and cards with Show more on a phone. */
const Table = <Item extends { id: string }>({
  label,
  titled,
  items,
  columns,
  onOpen,
  card,
  empty,
  filter,
  pageSize = 25,
  more,
}: TableProps<Item>) => {
  const styles = useStyles()
  const wide = useWide()
  const chosenBy = JSON.stringify(filter)
  const [turned, setTurned] = useState({ chosenBy, page: 0 })
  if (turned.chosenBy !== chosenBy) {
    setTurned({ chosenBy, page: 0 })
  }

  const page = Math.max(0, Math.min(turned.page, Math.ceil(items.length / pageSize) - 1))
  const end = Math.min((page + 1) * pageSize, items.length)
  const rows = items.slice(wide ? page * pageSize : 0, end)
  const hasNext = end < items.length || Boolean(more)

  const turnTo = (next: number) => {
    setTurned({ chosenBy, page: next })
    if (more && !more.loading && items.length < (next + 1) * pageSize) {
      void more.load()
    }
  }

  const nothing = typeof empty === 'string' ? <Text color="soft">{empty}</Text> : <EmptyState {...empty} />
  const range = { first: page * pageSize + 1, last: end, total: items.length }

  // The pager is above the rows, so that it stays under the pointer from page to page.
  const grid = (
    <View style={styles.frame}>
      {(page > 0 || hasNext) && (
        <View style={styles.pager}>
          <Text variant="small" color="soft" aria-live="polite">
            {t(more ? 'office.table.range' : 'office.table.rangeOf', range)}
          </Text>
          <IconButton
            icon="chevron-left"
            label={t('office.table.previous')}
            repeatable
            disabled={page === 0}
            onPress={() => turnTo(page - 1)}
          />
          <IconButton
            icon="chevron-right"
            label={t('office.table.next')}
            repeatable
            disabled={!hasNext}
            onPress={() => turnTo(page + 1)}
          />
        </View>
      )}
      <View role="table" aria-label={label}>
        <HeadRow columns={columns} />
        {rows.map((item) => (
          <WideRow key={item.id} item={item} columns={columns} onOpen={onOpen} />
        ))}
      </View>
    </View>
  )

  const cards = () => (
    <>
      {rows.map((item) => (
        <Fragment key={item.id}>
          {card ? card(item) : <RowCard item={item} columns={columns} onOpen={onOpen} />}
        </Fragment>
      ))}
      {hasNext && (
        <Button
          small
          variant="secondary"
          label={t('office.table.more')}
          busy={more?.loading}
          onPress={() => turnTo(page + 1)}
        />
      )}
    </>
  )

  return (
    <View style={styles.block}>
      {titled && (
        <Text variant="heading" style={styles.title}>
          {label}
        </Text>
      )}
      {items.length === 0 && nothing}
      {items.length > 0 && (wide ? grid : cards())}
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  block: { gap: 10 },
  title: { fontSize: 17, lineHeight: 22 },
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: sizes.cardRadius,
    backgroundColor: colors.card,
  },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 5,
    paddingHorizontal: 5,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
}))

export default Table
