import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Chip from '@/components/Chip'
import Reveal from '@/components/Reveal'
import TextField, { type TextFieldProps } from '@/components/TextField'
import { useDebounced } from '@/hooks/useDebounced'
import { t } from '@/lang/i18n'
import { suggestEmail } from '@/utils/emailSuggestion'

/** Offers `gmail.com` for `gmial.com`. What was typed is still accepted. */
const EmailField = ({ value = '', onChangeText, onFocus, onBlur, ...field }: TextFieldProps) => {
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
          <Chip
            icon="auto-fix-high"
            label={t('account.email.suggestion', { email: suggestion })}
            onPress={() => onChangeText?.(suggestion)}
          />
        </Reveal>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 10 },
})

export default EmailField
