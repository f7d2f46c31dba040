import { formatPhone, profileForm, type Me } from '@rental/contract'
import { mayChangeBirthDate } from '@rental/rules'
import { useEffect } from 'react'
import * as z from 'zod'
import { useMe } from '@/context/SessionContext'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { t } from '@/lang/i18n'
import { editProfile } from '@/queries/profile'
import { toast } from '@/utils/toast'
import { adultBirthDate } from './adultBirthDate'

const withBirthDate = profileForm.extend({ birthDate: adultBirthDate })
const withFixedBirthDate = profileForm.extend({ birthDate: z.string() })

type Details = z.input<typeof withBirthDate>

const detailsOf = ({ firstName, lastName, birthDate, phone }: Pick<Me, keyof Details>) => ({
  firstName,
  lastName,
  birthDate,
  phone: formatPhone(phone),
})

/** Name, date of birth and phone, as Profile and Your details edit them. */
export const useDetailsForm = (onSaved?: () => void) => {
  const me = useMe()
  const birthDateEditable = mayChangeBirthDate(me)
  const { form, control, submit, busy, refusal } = useValidatedForm(
    birthDateEditable ? withBirthDate : withFixedBirthDate,
    detailsOf(me),
  )
  const { reset } = form
  const { isDirty, dirtyFields } = form.formState
  const { firstName, lastName, birthDate, phone } = me

  // A change made on another phone shows in the fields that have not been edited here.
  useEffect(
    () => reset(detailsOf({ firstName, lastName, birthDate, phone }), { keepDirtyValues: true, keepErrors: true }),
    [reset, firstName, lastName, birthDate, phone],
  )

  const save = submit(async (details) => {
    const changes = Object.entries(details).filter(([name]) => dirtyFields[name as keyof Details])
    reset(detailsOf(await editProfile(Object.fromEntries(changes))))
    toast(t('common.saved'))
    onSaved?.()
  })

  return { form, control, birthDateEditable, isDirty, busy, refusal, save }
}

export type DetailsFormState = ReturnType<typeof useDetailsForm>
