import type { ReactNode } from 'react'
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native'
import { sizes, themed, typeScale } from '@/config/theme'
import { useReveal } from './RevealArea'
import Text from './Text'

export interface FieldProps {
  label: string
  hint?: string
  error?: string
  style?: StyleProp<ViewStyle>
}

interface FieldFrameProps extends FieldProps {
  focused?: boolean
  /** Lets the input inside name the hint or error as its description. */
  noteId?: string
  children: ReactNode
}

const LARGEST_LABEL = 1.5

const FieldFrame = ({ label, hint, error, focused, noteId, style, children }: FieldFrameProps) => {
  const styles = useStyles()
  const halfLine = (Math.min(useWindowDimensions().fontScale, LARGEST_LABEL) * typeScale.caption.lineHeight) / 2
  const normalColor = focused ? 'primary' : 'soft'
  const textColor = error ? 'error' : normalColor
  const view = useReveal(error, focused)

  return (
    <View ref={view} collapsable={false} style={style}>
      <View aria-hidden style={[styles.notch, { marginBottom: -halfLine - 1 }]}>
        <View style={[styles.gap, { bottom: halfLine - 1 }]} />
        <Text variant="caption" color={textColor} maxFontSizeMultiplier={LARGEST_LABEL} style={styles.label}>
          {label}
        </Text>
      </View>
      <View style={[styles.box, focused && styles.focused, error ? styles.wrong : null]}>{children}</View>
      {error || hint ? (
        <Text
          id={noteId}
          role={error ? 'alert' : undefined}
          variant="small"
          color={error ? 'error' : 'soft'}
          style={styles.note}
        >
          {error || hint}
        </Text>
      ) : null}
    </View>
  )
}

const useStyles = themed(({ colors }) => ({
  notch: { zIndex: 1, alignSelf: 'flex-start', marginHorizontal: 10, paddingHorizontal: 5, pointerEvents: 'none' },
  // Covers only the border behind the label, so that the field looks right on any background.
  gap: { position: 'absolute', left: 0, right: 0, height: 2, backgroundColor: colors.card },
  label: { fontWeight: '600' },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: sizes.controlRadius,
    backgroundColor: colors.card,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  wrong: { borderColor: colors.error },
  note: { paddingTop: 3, paddingHorizontal: 15 },
}))

export default FieldFrame
