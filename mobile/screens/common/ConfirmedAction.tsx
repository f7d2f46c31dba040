import { useState } from 'react'
import Button from '@/components/Button'
import Dialog from '@/components/Dialog'
import Notice from '@/components/Notice'
import { useOfflineReason } from '@/hooks/useOnline'
import { useWrite } from '@/hooks/useWrite'

interface ConfirmedActionProps {
  label: string
  title: string
  message: string
  confirmLabel: string
  action: () => Promise<unknown>
}

/** A button for something that cannot be undone. It asks first, and shows a refusal in the same dialog. */
const ConfirmedAction = ({ label, title, message, confirmLabel, action }: ConfirmedActionProps) => {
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
        confirm={{ label: confirmLabel, variant: 'danger', busy, onPress: run }}
      >
        <Notice tone="danger" message={refusal} />
      </Dialog>
    </>
  )
}

export default ConfirmedAction
