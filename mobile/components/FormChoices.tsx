import { useController, type Control, type FieldValues, type Path } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import Choices from './Choices'
import { useReveal } from './RevealArea'
import Text from './Text'
import { useAnswerOverdue } from './useAnswerOverdue'

interface FormChoicesProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>
  name: Path<Input>
  label: string
  hint?: string
  options: readonly { value: string; label: string }[]
}

const FormChoices = <Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FormChoicesProps<Input, Output>) => {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name })
  const view = useReveal(error)
  const locked = useAnswerOverdue(control)
  return (
    <View ref={view} collapsable={false} style={styles.field}>
      <Text aria-hidden variant="label" color={error ? 'error' : 'soft'}>
        {label}
      </Text>
      <Choices label={label} options={options} value={value} onChange={(chosen) => !locked && onChange(chosen)} />
      {error && (
        <Text role="alert" variant="small" color="error">
          {error.message}
        </Text>
      )}
      {!error && hint ? (
        <Text variant="small" color="soft">
          {hint}
        </Text>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 5 },
})

export default FormChoices
