import { useCallback, useEffect, useRef, useState } from 'react'
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form'
import { draftsOpened, readDraft, writeDraft } from '@/services/drafts'

/** State that survives a restart, until `dropDraft(name)` or sign-out. It is undefined while it loads. */
export const useDraft = <Draft>(name: string, initial: Draft) => {
  const [loaded, setLoaded] = useState<{ name: string; draft: Draft | null }>()

  useEffect(() => {
    void draftsOpened
      .get()
      .then(() => readDraft<Draft>(name))
      .then((draft) => setLoaded((newer) => (newer?.name === name ? newer : { name, draft })))
  }, [name])

  const save = useCallback(
    (draft: Draft) => {
      setLoaded({ name, draft })
      void writeDraft(name, draft)
    },
    [name],
  )

  const isLoaded = loaded?.name === name
  return [isLoaded ? (loaded.draft ?? initial) : undefined, save] as const
}

/** Saves the named `fields` as they are typed, and restores them. Never list a password or a card field. */
export const useFormDraft = <Values extends FieldValues, Output>(
  name: string,
  form: UseFormReturn<Values, unknown, Output>,
  fields: readonly Path<Values>[],
) => {
  const { getValues, setValue, subscribe } = form
  const savedFields = useRef(fields)
  const [restored, setRestored] = useState(false)

  useEffect(() => {
    void readDraft<Values>(name).then((draft) => {
      savedFields.current
        .filter((field) => draft?.[field] && !getValues(field))
        .forEach((field) => setValue(field, draft?.[field] as Values[typeof field]))
      setRestored(true)
    })
  }, [name, getValues, setValue])

  useEffect(() => {
    if (!restored) {
      return
    }
    return subscribe({
      formState: { values: true },
      callback: ({ name: changed, values }) => {
        if (savedFields.current.some((field) => field === changed)) {
          void writeDraft(name, Object.fromEntries(savedFields.current.map((field) => [field, values[field]])))
        }
      },
    })
  }, [name, restored, subscribe])

  return restored
}
