import { useState } from 'react'
import { View } from 'react-native'
import Icon from '@/components/Icon'
import Reveal from '@/components/Reveal'
import Text from '@/components/Text'
import TextField, { type TextFieldProps } from '@/components/TextField'
import Touchable from '@/components/Touchable'
import { sizes, themed } from '@/config/theme'
import { useDebounced } from '@/hooks/useDebounced'
import { t } from '@/lang/i18n'
import { suggestEmail } from '@/utils/emailSuggestion'

/** Offers `gmail.com` for `gmial.com`. What was typed is still accepted. */
const EmailField = ({ value = '', onChangeText, onFocus, onBlur, ...field }: TextFieldProps) => {
  const styles = useStyles()
  const [focused, setFocused] = useState(false)
  // It comes at a pause in typing and not on leaving the field, when it would move the next field from under the thumb.
  const paused = useDebounced(value) === value
  const meant = suggestEmail(value)
  const stillTyping = focused && meant?.startsWith(value.toLowerCase())
  const suggestion = paused && !stillTyping && meant

  return (
    <View style={styles.field}>
      <TextField
        value={value}
        onChangeText={onChangeText}
        onFocus={(event) => {
          setFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setFocused(false)
          onBlur?.(event)
        }}
        {...field}
      />
      {suggestion && (
        <Reveal>
          <Touchable aria-live="polite" onPress={() => onChangeText?.(suggestion)} style={styles.suggestion}>
            <Icon name="auto-fix-high" style={styles.ink} />
            <Text variant="strong" style={[styles.ink, styles.question]}>
              {t('account.email.suggestion', { email: suggestion })}
            </Text>
          </Touchable>
        </Reveal>
      )}
    </View>
  )
}

const useStyles = themed(({ tones }) => ({
  field: { gap: 10 },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    borderRadius: sizes.controlRadius,
    backgroundColor: tones.info.fill,
  },
  ink: { color: tones.info.textColor },
  question: { flex: 1, minWidth: 0, textDecorationLine: 'underline' },
}))

export default EmailField
