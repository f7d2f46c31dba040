import { zodResolver } from '@hookform/resolvers/zod'
import { useRef, useState } from 'react'
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form'
import type * as z from 'zod'
import { ApiError, messageOf } from '@/services/apiError'

/** A form validated by the server's own schema. Server errors go beside their fields, or else into `refusal`. */
export const useValidatedForm = <Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
) => {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues, mode: 'onTouched' })
  const [refusal, setRefusal] = useState<string>()
  // A second tap can come before the render that shows `busy`.
  const sending = useRef(false)
  const busy = form.formState.isSubmitting

  const showRefusal = (error: unknown) => {
    const serverErrors = error instanceof ApiError ? error.fields : {}
    const fields = Object.entries(serverErrors).filter(([name]) => name in form.getValues())
    fields.forEach(([name, message], index) =>
      form.setError(name as Path<Input>, { message }, { shouldFocus: index === 0 }),
    )
    setRefusal(fields.length > 0 ? undefined : messageOf(error))
  }

  const submit = (send: (values: Output) => Promise<unknown>) => async () => {
    if (sending.current) {
      return
    }
    sending.current = true
    setRefusal(undefined)
    try {
      await form.handleSubmit((values) => send(values).catch(showRefusal))()
    } finally {
      sending.current = false
    }
  }

  return { form, control: form.control, submit, busy, refusal }
}
