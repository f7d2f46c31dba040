import { secondStepForm } from '@rental/contract'
import { Linking, StyleSheet } from 'react-native'
import Button from '@/components/Button'
import Card from '@/components/Card'
import FormField from '@/components/FormField'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { t } from '@/lang/i18n'
import { ApiError } from '@/services/apiError'
import { toast } from '@/utils/toast'
import FormFooter from '../common/FormFooter'
import { CODE, returnKeySubmits } from './fieldProps'
import Intro from './Intro'
import type { SecondStepRequest } from './useSecondStep'

// Authenticator apps ignore the spaces.
const inFours = (key: string) => key.replace(/\s/g, '').replace(/.{4}(?=.)/g, '$& ')

const Setup = ({
  authenticator: { key, link },
}: {
  authenticator: NonNullable<SecondStepRequest['authenticator']>
}) => (
  <Card>
    <Button
      small
      variant="secondary"
      icon="open-in-new"
      label={t('account.secondStep.open')}
      onPress={() => Linking.openURL(link).catch(() => toast(t('account.secondStep.noApp'), 'info'))}
    />
    <Text variant="small" color="soft" center>
      {t('account.secondStep.orKey')}
    </Text>
    <Text variant="strong" selectable center style={styles.key}>
      {inFours(key)}
    </Text>
  </Card>
)

/** The emailed code of a reset can run out meanwhile. Its field is not here, so its error becomes the refusal. */
const withEmailCodeError = (error: unknown) =>
  error instanceof ApiError && error.fields.code
    ? new ApiError(error.status, { code: error.code, message: t('account.secondStep.emailCodeExpired') })
    : error

const SecondStep = ({ authenticator, send, cancel }: SecondStepRequest) => {
  const { control, submit, busy, refusal } = useValidatedForm(secondStepForm, { secondStepCode: '' })
  const verify = submit(({ secondStepCode }) =>
    send(secondStepCode).catch((error: unknown) => Promise.reject(withEmailCodeError(error))),
  )
  const stage = authenticator ? 'setup' : 'code'

  return (
    <Screen
      footer={<FormFooter label={t('account.secondStep.verify')} busy={busy} refusal={refusal} onPress={verify} />}
    >
      <Intro heading={t(`account.secondStep.${stage}.heading`)} lead={t(`account.secondStep.${stage}.lead`)} />
      {authenticator && <Setup authenticator={authenticator} />}
      <FormField
        control={control}
        {...CODE}
        name="secondStepCode"
        label={t('account.fields.secondStepCode')}
        hint={t(`account.secondStep.${stage}.hint`)}
        autoFocus={!authenticator}
        {...returnKeySubmits(verify)}
      />
      <Button variant="link" label={t('common.cancel')} onPress={cancel} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  key: { letterSpacing: 1, fontVariant: ['tabular-nums'] },
})

export default SecondStep
