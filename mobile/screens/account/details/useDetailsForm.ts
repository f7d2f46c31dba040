import { formatPhone, profileForm, type Me } from '@rental/contract'
import { mayChangeBirthDate } from '@rental/rules'
import { useEffect, useEffectEvent } from 'react'
import * as z from 'zod'
import { useMe } from '@/context/SessionContext'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { t } from '@/lang/i18n'
import { editProfile } from '@/queries/profile'
import { editedValues } from '@/utils/editedValues'
import { toast } from '@/utils/toast'
import { detailsForm } from './adultBirthDate'

const withFixedBirthDate = profileForm.extend({ birthDate: z.string() })

type Details = z.input<typeof detailsForm>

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
    birthDateEditable ? detailsForm : withFixedBirthDate,
    detailsOf(me),
  )
  const { reset, getValues } = form
  const { isDirty, defaultValues } = form.formState
  const { firstName, lastName, birthDate, phone } = me
  const unedited = { ...detailsOf(me), ...defaultValues }

  /** Shows the account's details, but for the fields that have been edited `since`. */
  const show = (details: Details, since: Details) => {
    const edits = editedValues(since, getValues(), getValues())
    reset(details, { keepErrors: true })
    reset({ ...details, ...edits }, { keepErrors: true, keepDefaultValues: true })
  }

  const showChangeFromElsewhere = useEffectEvent((details: Details) => show(details, unedited))

  useEffect(
    () => showChangeFromElsewhere(detailsOf({ firstName, lastName, birthDate, phone })),
    [firstName, lastName, birthDate, phone],
  )

  const save = submit(async (details) => {
    const typed = getValues()
    show(detailsOf(await editProfile(editedValues(unedited, typed, details))), typed)
    toast(t('common.saved'))
  }, onSaved)

  return { form, control, birthDateEditable, isDirty, busy, refusal, save }
}

export type DetailsFormState = ReturnType<typeof useDetailsForm>
