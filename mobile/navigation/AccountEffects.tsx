import type { Me } from '@rental/contract'
import { useEffect } from 'react'
import { usePushes } from '@/queries/pushes'
import { photoQueue } from '@/services/photoQueue'

interface AccountEffectsProps {
  user: Me
}

/** What runs on every screen while someone is signed in. */
const AccountEffects = ({ user }: AccountEffectsProps) => {
  usePushes(user)

  useEffect(() => {
    void photoQueue.open(user.id)
  }, [user.id])

  return null
}

export default AccountEffects
