import { use } from 'react'
import { useFormState, type Control, type FieldValues } from 'react-hook-form'
import { OverdueWrites } from './UnknownOutcome'

/** While a form's outcome is not known, its fields keep what was sent. An edit would be dropped when it is done. */
export const useAnswerOverdue = <Input extends FieldValues, Output>(control: Control<Input, unknown, Output>) => {
  const { isSubmitting } = useFormState({ control })
  return use(OverdueWrites).writes.length > 0 && isSubmitting
}
