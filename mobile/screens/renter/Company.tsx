import { company, type Company as Details } from '@rental/contract'
import type * as z from 'zod'
import DiscardGuard from '@/components/DiscardGuard'
import FormField from '@/components/FormField'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { t } from '@/lang/i18n'
import { setCompany, useCompany } from '@/queries/invoices'
import { toast } from '@/utils/toast'
import { returnKeyFocuses, returnKeySubmits } from '../account/fieldProps'
import ConfirmedAction from '../common/ConfirmedAction'
import FormFooter from '../common/FormFooter'

const BLANK = { name: '', address: '', vatNumber: '' }

const CompanyForm = ({ saved }: { saved: z.input<typeof company> | null }) => {
  const { form, control, submit, busy, refusal } = useValidatedForm(company, saved ?? BLANK)

  const store = async (details: Details | null) => {
    await setCompany(details)
    form.reset(details ?? BLANK)
    toast(t(`renter.company.${details ? 'saved' : 'removed'}`))
  }
  const save = submit(store)

  return (
    <Screen footer={<FormFooter label={t('common.save')} busy={busy} refusal={refusal} onPress={save} />}>
      <Text>{t('renter.company.about')}</Text>
      <FormField
        control={control}
        name="name"
        label={t('renter.company.name')}
        autoComplete="organization"
        autoCapitalize="words"
        {...returnKeyFocuses(form, 'address')}
      />
      <FormField
        control={control}
        name="address"
        label={t('renter.company.address')}
        autoComplete="street-address"
        autoCapitalize="words"
        {...returnKeyFocuses(form, 'vatNumber')}
      />
      <FormField
        control={control}
        name="vatNumber"
        label={t('renter.company.vatNumber')}
        hint={t('renter.company.vatHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...returnKeySubmits(save)}
      />
      {saved && (
        <ConfirmedAction
          label={t('renter.company.remove')}
          title={t('renter.company.removeTitle')}
          message={t('renter.company.removeMessage')}
          confirmLabel={t('renter.company.removeConfirm')}
          action={() => store(null)}
        />
      )}
      <DiscardGuard when={form.formState.isDirty && !busy} />
    </Screen>
  )
}

const Company = () => {
  const query = useCompany()
  return query.data ? (
    <CompanyForm saved={query.data.company} />
  ) : (
    <Screen>
      <QueryState query={query} />
    </Screen>
  )
}

export default Company
