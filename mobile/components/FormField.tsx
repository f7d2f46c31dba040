import { withoutInvisibles } from '@rental/contract'
import type { ComponentType } from 'react'
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form'
import TextField, { type TextFieldProps } from './TextField'
import { useAnswerOverdue } from './useAnswerOverdue'

interface FormFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>
  name: Path<Input>
  /** A kind of text field, such as `DateField`. */
  as?: ComponentType<TextFieldProps>
  /** Reshapes the text as it is typed. It is given no invisible characters. */
  format?: (typed: string) => string
}

const FormField = <Input extends FieldValues, Output>({
  control,
  name,
  as: Field = TextField,
  format,
  ...rest
}: FormFieldProps<Input, Output>) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  return (
    <Field
      ref={ref}
      value={value ?? ''}
      onChangeText={(typed) => onChange(format ? format(withoutInvisibles(typed)) : typed)}
      onBlur={onBlur}
      error={fieldState.error?.message}
      readOnly={useAnswerOverdue(control)}
      {...rest}
    />
  )
}

export default FormField
