import type { ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { sizes, themed } from '@/config/theme'
import Text from './Text'
import Touchable from './Touchable'

interface CardProps {
  title?: string
  onPress?: () => void
  /** The name of a card that can be pressed. Its text when left out. */
  label?: string
  /** Makes the card one choice among several. */
  selected?: boolean
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

const Card = ({ title, onPress, label, selected, style, children }: CardProps) => {
  const styles = useStyles()
  const appearance = [styles.card, selected && styles.selected, style]
  const content = (
    <>
      {title ? (
        <Text variant="heading" maxFontSizeMultiplier={2} style={styles.title}>
          {title}
        </Text>
      ) : null}
      {children}
    </>
  )
  return onPress ? (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      style={appearance}
    >
      {content}
    </Touchable>
  ) : (
    <View style={appearance}>{content}</View>
  )
}

const useStyles = themed(({ colors }) => ({
  card: {
    gap: 10,
    padding: 15,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: sizes.cardRadius,
  },
  selected: { padding: 14, borderWidth: 2, borderColor: colors.brand, backgroundColor: colors.wash },
  title: { fontSize: 17, lineHeight: 22 },
}))

export default Card
