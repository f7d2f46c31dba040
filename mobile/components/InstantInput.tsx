import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { formatInstant } from '@rental/rules'
import { useState } from 'react'
import { Platform, StyleSheet } from 'react-native'
import { t } from '@/lang/i18n'
import Dialog from './Dialog'
import type { InstantInputProps } from './InstantInput.types'
import Touchable from './Touchable'

/** An invisible button over the field, which opens the phone's own picker. */
const InstantInput = ({ label, value, onChange, min, max }: InstantInputProps) => {
  const [draft, setDraft] = useState<Date | null>(null)
  const limits = {
    timeZoneName: 'America/Guyana',
    minimumDate: min ? new Date(min) : undefined,
    maximumDate: max ? new Date(max) : undefined,
    minuteInterval: 5,
  } as const

  // Android has no picker for a date and a time together.
  const askDateThenTime = () =>
    DateTimePickerAndroid.open({
      ...limits,
      mode: 'date',
      value: new Date(value),
      onValueChange: (_event, day) =>
        DateTimePickerAndroid.open({
          ...limits,
          mode: 'time',
          value: day,
          onValueChange: (_next, instant) => onChange(instant),
        }),
    })

  const accept = (instant: Date) => {
    onChange(instant)
    setDraft(null)
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={formatInstant(value)}
        onPress={() => (Platform.OS === 'android' ? askDateThenTime() : setDraft(new Date(value)))}
        style={StyleSheet.absoluteFill}
      />
      {draft && (
        <Dialog
          title={label}
          onDismiss={() => setDraft(null)}
          confirm={{ label: t('common.done'), onPress: () => accept(draft) }}
        >
          <DateTimePicker
            {...limits}
            mode="datetime"
            display="spinner"
            value={draft}
            onValueChange={(_event, instant) => setDraft(instant)}
            style={styles.wheel}
          />
        </Dialog>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
})

export default InstantInput
