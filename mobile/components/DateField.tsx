import { formatDate } from '@rental/rules'
import { useState } from 'react'
import { t } from '@/lang/i18n'
import { dateAmbiguity, readTypedDate, withDateSlashes, writeTypedDate } from '@/utils/typedDate'
import TextField, { type TextFieldProps } from './TextField'

const valueOf = (typed: string) => readTypedDate(typed) ?? typed

/** Typed day first and repeated in words. Its value is `YYYY-MM-DD`, or the text itself while that is no date. */
const DateField = ({ value = '', onChangeText, error, hint = t('common.dateOrder'), ...field }: TextFieldProps) => {
  const [typed, setTyped] = useState('')
  const date = readTypedDate(value)
  const formatted = date ? writeTypedDate(date) : value
  // The user's own spelling stays until the value is changed from outside.
  const shown = valueOf(typed) === value ? typed : formatted
  const ambiguity = error && dateAmbiguity(value)

  const change = (text: string) => {
    const next = withDateSlashes(text)
    setTyped(next)
    onChangeText?.(valueOf(next))
  }

  return (
    <TextField
      value={shown}
      onChangeText={change}
      hint={date ? formatDate(date) : hint}
      error={ambiguity ? t(`common.dateAmbiguity.${ambiguity}`) : error}
      placeholder={t('common.datePattern')}
      inputMode="numeric"
      {...field}
    />
  )
}

export default DateField
