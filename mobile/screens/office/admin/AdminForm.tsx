import { adminApi } from '@rental/contract'
import { Fragment, useEffect, useState } from 'react'
import { useWatch } from 'react-hook-form'
import * as z from 'zod'
import DiscardGuard from '@/components/DiscardGuard'
import Screen from '@/components/Screen'
import type { ScreenProps } from '@/config/routes'
import { useCheckedForm } from '@/hooks/useCheckedForm'
import { useTitle } from '@/hooks/useTitle'
import { t } from '@/lang/i18n'
import { listedRecord, removeRecord, saveRecord } from '@/queries/admin'
import { toast } from '@/utils/toast'
import ConfirmedAction from '../../common/ConfirmedAction'
import FormFooter from '../../common/FormFooter'
import AffectedBookings from './AffectedBookings'
import FieldInput from './FieldInput'
import { bodyFrom, changesBetween, shownFields, typedFrom, type Typed } from './fields'
import { resourceNamed } from './resources'

const AdminForm = ({
  navigation,
  route: {
    params: { resource, id },
  },
}: ScreenProps<'AdminForm'>) => {
  const { fields, summary, editable } = resourceNamed(resource)
  // Held as it was on opening, so that changes are judged against what this person saw.
  const [record] = useState(() => listedRecord(resource, id))
  const initial = typedFrom(fields, record && (editable?.(record) ?? record))
  const schema = z
    .custom<Typed>()
    .transform((typed): unknown => bodyFrom(fields, typed))
    .pipe<z.ZodType<Record<string, unknown>>>(adminApi[resource].create.body)
  const { form, control, submit, busy, refusal } = useCheckedForm(schema, initial)
  const typed = useWatch({ control })
  const [uploading, setUploading] = useState(false)
  const [finished, setFinished] = useState(false)
  const { isDirty } = form.formState
  useTitle(t(`office.resources.${resource}.${id ? 'edit' : 'add'}`))

  // Leaving waits for a render, which lifts the guard on unsaved changes.
  useEffect(() => {
    if (finished) {
      navigation.goBack()
    }
  }, [finished, navigation])

  const finish = (message: string) => {
    toast(message)
    setFinished(true)
  }

  const save = submit(async (body) => {
    await saveRecord(resource, id, id ? changesBetween(bodyFrom(fields, initial), body) : body)
    finish(t('common.saved'))
  })

  const leavesItsPlace = typed.status === 'maintenance' || typed.stationId !== initial.stationId

  return (
    <Screen
      footer={
        <FormFooter
          label={t('common.save')}
          busy={busy}
          refusal={refusal}
          disabledReason={uploading && t('office.form.photoWaits')}
          onPress={save}
        />
      }
    >
      {shownFields(fields, typed).map((field) => (
        <Fragment key={field.name}>
          <FieldInput field={field} control={control} onUploading={setUploading} />
          {field.name === 'status' && id && leavesItsPlace && <AffectedBookings carId={id} />}
        </Fragment>
      ))}
      {record && (
        <ConfirmedAction
          label={t('office.form.remove')}
          title={t('office.form.removeTitle', { name: summary(record).title })}
          message={t('office.form.removeMessage')}
          confirmLabel={t('office.form.remove')}
          action={() => removeRecord(resource, record.id).then(() => finish(t('office.form.removed')))}
        />
      )}
      <DiscardGuard when={isDirty && !finished} />
    </Screen>
  )
}

export default AdminForm
