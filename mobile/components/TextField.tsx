import { useId, useState, type ReactNode, type Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { sizes, themed, typeScale, useTheme } from '@/config/theme'
import { t } from '@/lang/i18n'
import FieldFrame, { type FieldProps } from './FieldFrame'
import IconButton from './IconButton'

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>
  /** Inside the frame, at the right: a unit or an icon. */
  end?: ReactNode
}

const TextField = ({ label, hint, error, style, end, secureTextEntry, onFocus, onBlur, ...input }: TextFieldProps) => {
  const styles = useStyles()
  const { colors } = useTheme()
  const noteId = useId()
  const [focused, setFocused] = useState(false)
  const [revealed, setRevealed] = useState(false)

  return (
    <FieldFrame label={label} hint={hint} error={error} focused={focused} noteId={noteId} style={style}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? noteId : undefined}
        accessibilityHint={error || hint}
        placeholderTextColor={colors.soft}
        secureTextEntry={secureTextEntry && !revealed}
        onFocus={(event) => {
          setFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setFocused(false)
          onBlur?.(event)
        }}
        style={[styles.input, input.multiline && styles.paragraph]}
        {...input}
      />
      {secureTextEntry && (
        <IconButton
          icon={revealed ? 'visibility-off' : 'visibility'}
          label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
          color="soft"
          onPress={() => setRevealed(!revealed)}
          style={styles.reveal}
        />
      )}
      {end ? <View style={styles.end}>{end}</View> : null}
    </FieldFrame>
  )
}

const useStyles = themed(({ colors }) => ({
  // The frame shows focus, in place of the browser's outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 4,
    paddingHorizontal: 13,
    fontSize: typeScale.body.fontSize,
    color: colors.text,
    borderRadius: sizes.controlRadius,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  paragraph: { minHeight: 100, paddingVertical: 15, textAlignVertical: 'top' },
  reveal: { marginRight: 3 },
  end: { paddingRight: 13 },
}))

export default TextField
