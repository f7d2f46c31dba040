import Button from '@/components/Button'
import { locationRemedy } from '@/services/location'
import type { Blocker } from './blockers'

/** The button that clears a blocker, if there is one. */
const BlockerAction = ({ blocker }: { blocker: Blocker | null }) =>
  blocker?.access && <Button variant="link" icon="settings" {...locationRemedy(blocker.access)} />

export default BlockerAction
