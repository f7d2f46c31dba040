import { api, STAFF_ROLES, type OnWire } from '@rental/contract'
import { fullName } from '@rental/rules'
import { useState } from 'react'
import Button from '@/components/Button'
import Card from '@/components/Card'
import DateField from '@/components/DateField'
import DiscardGuard from '@/components/DiscardGuard'
import FormChoices from '@/components/FormChoices'
import FormField from '@/components/FormField'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import type { ScreenProps } from '@/config/routes'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { t } from '@/lang/i18n'
import { addStaff } from '@/queries/people'
import { BIRTH_DATE, EMAIL, FIRST_NAME, LAST_NAME, PASSWORD, PHONE, returnKeySubmits } from '../../account/fieldProps'
import FormFooter from '../../common/FormFooter'

type Added = OnWire<typeof api.addStaff, 'reply'>

const ROLES = STAFF_ROLES.map((value) => ({ value, label: t(`office.people.roles.${value}`) }))

const EMPTY = { role: 'agent', firstName: '', lastName: '', email: '', phone: '', birthDate: '', password: '' } as const

// The details are someone else's, so the browser must not fill in the manager's own.
const NO_AUTOFILL = { autoComplete: 'off', textContentType: 'none' } as const

const StaffForm = ({ onAdded }: { onAdded: (added: Added) => void }) => {
  const { form, control, submit, busy, refusal } = useValidatedForm(api.addStaff.body, EMPTY)
  const send = submit(addStaff, onAdded)
  return (
    <Screen
      footer={<FormFooter label={t('office.actions.addStaff.label')} onPress={send} busy={busy} refusal={refusal} />}
    >
      <FormChoices
        control={control}
        name="role"
        label={t('office.people.add.role')}
        hint={t('office.people.add.roleHint')}
        options={ROLES}
      />
      {[FIRST_NAME, LAST_NAME, EMAIL, PHONE].map((field) => (
        <FormField key={field.name} control={control} {...field} {...NO_AUTOFILL} />
      ))}
      <FormField control={control} as={DateField} {...BIRTH_DATE} />
      <FormField
        control={control}
        {...PASSWORD}
        label={t('office.people.add.ownPassword')}
        hint={t('office.people.add.ownPasswordHint')}
        {...returnKeySubmits(send)}
      />
      <DiscardGuard when={form.formState.isDirty} />
    </Screen>
  )
}

const AddStaff = ({ navigation }: ScreenProps<'AddStaff'>) => {
  const [added, setAdded] = useState<Added>()
  return added ? (
    <Screen footer={<Button label={t('office.people.add.close')} onPress={() => navigation.goBack()} />}>
      <Card title={t('office.people.add.done', { name: fullName(added.user) })}>
        <Text>{t('office.people.add.handOver')}</Text>
        <Text variant="price" selectable center>
          {added.firstPassword}
        </Text>
        <Text color="soft">{t('office.people.add.next', { email: added.user.email })}</Text>
      </Card>
    </Screen>
  ) : (
    <StaffForm onAdded={setAdded} />
  )
}

export default AddStaff
