import { adminApi } from '@rental/contract'
import { Fragment, useEffect, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import * as z from 'zod'
import DiscardGuard from '@/components/DiscardGuard'
import Screen from '@/components/Screen'
import type { ScreenProps } from '@/config/routes'
import { sizes } from '@/config/theme'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { useTitle } from '@/hooks/useTitle'
import { t } from '@/lang/i18n'
import { getCachedRecord, removeRecord, saveRecord } from '@/queries/admin'
import { editedValues } from '@/utils/editedValues'
import { toast } from '@/utils/toast'
import ConfirmedAction from '../../common/ConfirmedAction'
import FormFooter from '../../common/FormFooter'
import Columns from '../shell/Columns'
import AffectedBookings from './AffectedBookings'
import FieldInput from './FieldInput'
import { toRequestBody, shownFields, toFormValues, type Field, type FormValues } from './fields'
import RemoveCar from './RemoveCar'
import { getResource } from './resources'
import StationPlace from './StationPlace'

const AdminForm = ({ navigation, route }: ScreenProps<'AdminForm'>) => {
  const { resource, id } = route.params
  const { fields, summary, editable } = getResource(resource)
  // Frozen on opening, so that changes are compared with what this user saw.
  const [record] = useState(() => getCachedRecord(resource, id))
  const initial = toFormValues(fields, record && (editable?.(record) ?? record))
  const schema = z
    .custom<FormValues>()
    .transform((values): unknown => toRequestBody(fields, values))
    .pipe<z.ZodType<Record<string, unknown>>>(adminApi[resource].create.body)
  const { form, control, submit, busy, refusal } = useValidatedForm(schema, initial)
  const values = useWatch({ control })
  const [uploading, setUploading] = useState(false)
  const [finished, setFinished] = useState(false)
  const { isDirty } = form.formState
  useTitle(t(`office.resources.${resource}.${id ? 'edit' : 'add'}`))

  // Goes back only after a render, which turns off the guard on unsaved changes.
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
    const edits = editedValues(toRequestBody(fields, initial), toRequestBody(fields, form.getValues()), body)
    const title = String(body.name ?? body.label ?? body.plate)
    await saveRecord(resource, id, id ? edits : body, title)
    finish(t('office.form.saved', { title }))
  })

  const affectsBookings = values.status === 'maintenance' || values.stationId !== initial.stationId
  const switchesStationOff = resource === 'stations' && values.active === 'false'

  const setDegrees = (degrees: { lat: string; lng: string }) =>
    Object.entries(degrees).forEach(([name, text]) =>
      form.setValue(name, text, { shouldDirty: true, shouldValidate: true }),
    )

  const inputs = (part: Field[]) =>
    part.length > 0 && (
      <>
        {shownFields(part, values).map((field) => (
          <Fragment key={field.name}>
            {field.name === 'lat' && <StationPlace values={values} onPick={setDegrees} />}
            <FieldInput field={field} control={control} onUploading={setUploading} />
            {field.name === 'status' && id && affectsBookings && <AffectedBookings of={{ carId: id }} />}
            {field.name === 'active' && id && switchesStationOff && <AffectedBookings of={{ stationId: id }} />}
          </Fragment>
        ))}
      </>
    )
  const secondColumn = fields.findIndex(({ startsColumn }) => startsColumn)
  const split = secondColumn < 0 ? fields.length : secondColumn

  const removeButton = (recordId: string, title: string) => {
    const removal = {
      label: t('office.form.remove'),
      title: t('office.form.removeTitle', { name: title }),
      message: t('office.form.removeMessage'),
      confirmLabel: t('office.form.remove'),
      action: () => removeRecord(resource, recordId, title).then(() => finish(t('office.form.removed', { title }))),
    }
    return resource === 'cars' ? <RemoveCar carId={recordId} {...removal} /> : <ConfirmedAction {...removal} />
  }

  return (
    <Screen
      wide={split < fields.length}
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
      <Columns>
        {inputs(fields.slice(0, split))}
        {inputs(fields.slice(split))}
      </Columns>
      {record && <View style={styles.remove}>{removeButton(record.id, summary(record).title)}</View>}
      <DiscardGuard when={isDirty && !busy && !finished} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  remove: { maxWidth: sizes.column },
})

export default AdminForm
