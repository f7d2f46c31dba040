import { api, reasonForm, type Person } from '@rental/contract'
import { isStaff } from '@rental/rules'
import { useState } from 'react'
import type * as z from 'zod'
import Dialog from '@/components/Dialog'
import FormField from '@/components/FormField'
import Notice from '@/components/Notice'
import { useMe } from '@/context/SessionContext'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { t } from '@/lang/i18n'
import { runPersonAction, type PersonAction } from '@/queries/people'
import { toast } from '@/utils/toast'
import { EMAIL } from '../../account/fieldProps'
import ActionsCard from '../shell/ActionsCard'
import { REASON } from '../shell/reasonField'

type Answers = { reason: string; email?: string }

interface ActionDialogProps {
  action: PersonAction
  person: Person
  onClose: () => void
}

const ActionDialog = ({ action, person, onClose }: ActionDialogProps) => {
  const schema: z.ZodType<Answers, Answers> = action === 'correctEmail' ? api.correctEmail.body : reasonForm
  const { control, submit, busy, refusal } = useValidatedForm(schema, { reason: '', email: person.email })
  const label = t(`office.actions.${action}.label`)

  const confirm = submit(async (answers) => {
    await runPersonAction(action, person, answers)
    toast(t('office.actions.done'))
  }, onClose)

  return (
    <Dialog
      title={label}
      message={t(`office.actions.${action}.message`)}
      confirm={{ label, busy, onPress: confirm }}
      onDismiss={onClose}
    >
      {action === 'correctEmail' && (
        <FormField control={control} {...EMAIL} autoComplete="off" textContentType="none" />
      )}
      <FormField control={control} {...REASON} />
      <Notice tone="danger" message={refusal} />
    </Dialog>
  )
}

const actionsFor = (person: Person): PersonAction[] => {
  const suspended = person.status === 'suspended'
  if (isStaff(person)) {
    return suspended ? ['reinstate', 'removeStaff'] : ['removeStaff']
  }
  return ['correctEmail', suspended ? 'reinstate' : 'suspend']
}

/** One's own account is changed under Profile. */
const PersonActions = ({ person }: { person: Person }) => {
  const [chosen, setChosen] = useState<PersonAction | null>(null)
  return (
    useMe().id !== person.id && (
      <>
        <ActionsCard actions={actionsFor(person)} onChoose={setChosen} />
        {chosen && <ActionDialog action={chosen} person={person} onClose={() => setChosen(null)} />}
      </>
    )
  )
}

export default PersonActions
