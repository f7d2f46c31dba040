import { helpNote, type HelpKind } from '@rental/contract'
import type { Position } from '@rental/rules'
import { useDraft } from '@/hooks/useDraft'
import { useWrite } from '@/hooks/useWrite'
import { workQueue } from '@/services/workQueue'

const EMPTY = { note: '', photoSlots: [] as string[] }

/** A report that is saved as it is written, and that `send` hands to the queue. Undefined while it loads. */
export const useReportDraft = (bookingId: string, topic: HelpKind, onQueued?: () => void) => {
  // Something is left behind on a closed booking, whose other drafts are discarded.
  const name = topic === 'left_item' ? `left_item:${bookingId}` : `help:${bookingId}:${topic}`
  const [draft, save] = useDraft(name, EMPTY)
  const { run, busy } = useWrite(
    async (position: Position | null) => {
      await workQueue.add({ kind: 'help', bookingId, topic, position, ...EMPTY, ...draft })
      save(EMPTY)
    },
    { onDone: onQueued },
  )

  return (
    draft && {
      isBlank: draft.note.trim() === '',
      noteField: {
        multiline: true,
        value: draft.note,
        error: helpNote.safeParse(draft.note).error?.issues[0]?.message,
        onChangeText: (note: string) => save({ ...draft, note }),
      },
      photos: {
        draftName: name,
        slots: draft.photoSlots,
        onChange: (photoSlots: string[]) => save({ ...draft, photoSlots }),
      },
      busy,
      send: run,
    }
  )
}
