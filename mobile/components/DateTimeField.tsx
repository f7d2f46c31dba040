import { formatInstant } from '@rental/rules'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import FieldFrame, { type FieldProps } from './FieldFrame'
import Icon from './Icon'
import InstantInput from './InstantInput'
import type { InstantInputProps } from './InstantInput.types'
import Text from './Text'

type DateTimeFieldProps = FieldProps & Omit<InstantInputProps, 'onFocusChange'>

/** Shown and picked in Guyana time, whatever the phone's zone. */
const DateTimeField = ({ label, hint, error, style, ...input }: DateTimeFieldProps) => {
  const [focused, setFocused] = useState(false)
  return (
    <FieldFrame label={label} hint={hint} error={error} focused={focused} style={style}>
      <Text aria-hidden style={styles.value}>
        {formatInstant(input.value)}
      </Text>
      <Icon name="event" color="primary" style={styles.icon} />
      <InstantInput label={label} onFocusChange={setFocused} {...input} />
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingLeft: 13, paddingVertical: 10 },
  icon: { marginLeft: 5, marginRight: 13 },
})

export default DateTimeField
