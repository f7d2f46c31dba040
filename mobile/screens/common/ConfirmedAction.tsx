import { useState, type ReactNode } from 'react'
import Button from '@/components/Button'
import Dialog from '@/components/Dialog'
import Notice from '@/components/Notice'
import { useOfflineReason } from '@/hooks/useOnline'
import { useWrite } from '@/hooks/useWrite'

export interface ConfirmedActionProps {
  label: string
  title: string
  message: string
  confirmLabel: string
  action: () => Promise<unknown>
  /** More to read in the dialog. */
  details?: (close: () => void) => ReactNode
  /** The details have not come yet, so it cannot be confirmed. */
  waiting?: boolean
}

/** A button for something that cannot be undone. It asks first, and shows a refusal in the same dialog. */
const ConfirmedAction = ({ label, title, message, confirmLabel, action, details, waiting }: ConfirmedActionProps) => {
  const [asking, setAsking] = useState(false)
  const { run, clearRefusal, busy, refusal } = useWrite(action, { onDone: () => setAsking(false) })

  const ask = () => {
    clearRefusal()
    setAsking(true)
  }

  return (
    <>
      <Button small variant="danger" label={label} onPress={ask} disabledReason={useOfflineReason()} />
      <Dialog
        visible={asking}
        title={title}
        message={message}
        onDismiss={() => setAsking(false)}
        confirm={{ label: confirmLabel, variant: 'danger', busy, disabled: waiting && !busy, onPress: run }}
      >
        {asking && details?.(() => setAsking(false))}
        <Notice tone="danger" message={refusal} />
      </Dialog>
    </>
  )
}

export default ConfirmedAction
