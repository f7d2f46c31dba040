import type { ComponentType } from 'react'
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form'
import TextField, { type TextFieldProps } from './TextField'

interface FormFieldProps<Typed extends FieldValues, Checked> extends TextFieldProps {
  control: Control<Typed, unknown, Checked>
  name: Path<Typed>
  /** A kind of text field, such as `DateField`. */
  as?: ComponentType<TextFieldProps>
  /** Reshapes the text as it is typed. */
  format?: (typed: string) => string
}

const FormField = <Typed extends FieldValues, Checked>({
  control,
  name,
  as: Field = TextField,
  format,
  ...rest
}: FormFieldProps<Typed, Checked>) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  return (
    <Field
      ref={ref}
      value={value ?? ''}
      onChangeText={(typed) => onChange(format ? format(typed) : typed)}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  )
}

export default FormField
