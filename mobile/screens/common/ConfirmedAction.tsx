import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import Button from '@/components/Button'
import Dialog from '@/components/Dialog'
import Notice from '@/components/Notice'
import { useOfflineReason } from '@/hooks/useOnline'
import { messageOf } from '@/services/apiError'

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
  const { mutate, reset, isPending, error } = useMutation({ mutationFn: action, onSuccess: () => setAsking(false) })

  const ask = () => {
    reset()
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
        confirm={{ label: confirmLabel, variant: 'danger', busy: isPending, onPress: mutate }}
      >
        <Notice tone="danger" message={error && messageOf(error)} />
      </Dialog>
    </>
  )
}

export default ConfirmedAction
