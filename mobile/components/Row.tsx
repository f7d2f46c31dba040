import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon, { type IconName } from './Icon'
import IconBadge from './IconBadge'
import Text from './Text'
import Touchable from './Touchable'

interface RowProps {
  icon?: IconName
  title: string
  detail?: string | null
  /** At the right: a pill, a price, a stepper. */
  end?: ReactNode
  onPress?: () => void
}

const Row = ({ icon, title, detail, end, onPress }: RowProps) => {
  const content = (
    <>
      {icon && <IconBadge name={icon} />}
      <View style={styles.body}>
        <View style={[styles.textBlock, Boolean(detail || !end) && styles.wrapped]}>
          <Text variant="strong">{title}</Text>
          {detail ? (
            <Text variant="small" color="soft">
              {detail}
            </Text>
          ) : null}
        </View>
        {end}
      </View>
      {onPress && <Icon name="chevron-right" size={24} />}
    </>
  )
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  // Under large text, `end` drops to its own line before a word would break.
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: 5 },
  textBlock: { flexGrow: 1, flexShrink: 1 },
  wrapped: { flexBasis: 110 },
})

export default Row
