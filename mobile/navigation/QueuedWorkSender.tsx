import { useEffect } from 'react'
import { startSendingWork } from '@/queries/workSender'

/** Mounted for as long as the app is open, signed in or not, since a sign-out waits in the queue too. */
const QueuedWorkSender = () => {
  useEffect(() => startSendingWork(), [])
  return null
}

export default QueuedWorkSender
