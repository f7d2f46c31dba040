import DateField from '@/components/DateField'
import FormField from '@/components/FormField'
import { BIRTH_DATE, FIRST_NAME, LAST_NAME, PHONE, returnKeyFocuses, returnKeySubmits } from '../fieldProps'
import type { DetailsFormState } from './useDetailsForm'

interface DetailsFieldsProps {
  details: DetailsFormState
  focus?: 'name' | 'birthDate'
}

const DetailsFields = ({ details: { form, control, birthDateEditable, save }, focus }: DetailsFieldsProps) => (
  <>
    <FormField control={control} {...FIRST_NAME} autoFocus={focus === 'name'} {...returnKeyFocuses(form, 'lastName')} />
    <FormField
      control={control}
      {...LAST_NAME}
      {...returnKeyFocuses(form, birthDateEditable ? 'birthDate' : 'phone')}
    />
    {birthDateEditable && (
      <FormField
        control={control}
        as={DateField}
        {...BIRTH_DATE}
        autoFocus={focus === 'birthDate'}
        {...returnKeyFocuses(form, 'phone')}
      />
    )}
    <FormField control={control} {...PHONE} {...returnKeySubmits(save)} />
  </>
)

export default DetailsFields
