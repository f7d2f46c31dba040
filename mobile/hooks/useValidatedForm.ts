import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form'
import type * as z from 'zod'
import { ApiError } from '@/services/apiError'
import { useWrite } from './useWrite'

/** A form validated by the server's own schema. Server errors go beside their fields, or else into `refusal`. */
export const useValidatedForm = <Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
) => {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues, mode: 'onTouched' })

  const fieldErrorsIn = (error: unknown) =>
    Object.entries(error instanceof ApiError ? error.fields : {}).filter(([name]) => name in form.getValues())

  const { run, busy, error, refusal } = useWrite((send: () => Promise<(() => unknown) | undefined>) => send(), {
    onDone: (next) => next?.(),
    onRefused: (refused) =>
      fieldErrorsIn(refused).forEach(([name, message], index) =>
        form.setError(name as Path<Input>, { message }, { shouldFocus: index === 0 }),
      ),
  })

  /** `onDone` is called only if the form is still there when the answer comes. */
  const submit =
    <Result>(send: (values: Output) => Promise<Result>, onDone?: (result: Result) => unknown) =>
    () =>
      run(async () => {
        let next: (() => unknown) | undefined
        await form.handleSubmit(async (values) => {
          const result = await send(values)
          next = () => onDone?.(result)
        })()
        return next
      })

  return { form, control: form.control, submit, busy, refusal: fieldErrorsIn(error).length > 0 ? undefined : refusal }
}
