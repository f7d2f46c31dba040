import type { Me } from '@rental/contract'

/** The address that waits for its code. An account saved by an older release says nothing of it until it is fetched. */
export const addressToConfirm = ({ email, emailConfirmed, pendingEmail }: Me) =>
  pendingEmail ?? (emailConfirmed === false ? email : null)
