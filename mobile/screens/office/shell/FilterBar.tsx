import { Children, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon from '@/components/Icon'
import TextField from '@/components/TextField'
import { useWide } from '@/components/useWide'
import { t } from '@/lang/i18n'

interface FilterBarProps {
  search?: { value: string; onChange: (typed: string) => void; label?: string; hint?: string }
  /** Fields and buttons beside the search. */
  children?: ReactNode
  /** Chips, on a line of their own. */
  choices?: ReactNode
}

const FilterBar = ({ search, children, choices }: FilterBarProps) => {
  const wide = useWide()
  return (
    <View style={styles.bar}>
      <View style={styles.line}>
        {search && (
          <TextField
            label={search.label ?? t('office.table.search')}
            hint={search.hint}
            value={search.value}
            onChangeText={search.onChange}
            inputMode="search"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={100}
            end={<Icon name="search" />}
            style={styles.search}
          />
        )}
        {Children.map(children, (child) =>
          child ? <View style={wide ? styles.fixed : styles.shared}>{child}</View> : null,
        )}
      </View>
      {choices}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { gap: 10 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 10 },
  search: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  fixed: { width: 170 },
  shared: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
})

export default FilterBar
