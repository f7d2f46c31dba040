import type { Me } from '@rental/contract'

/** The address that waits for its code. */
export const addressToConfirm = ({ email, emailConfirmed, pendingEmail }: Me) =>
  pendingEmail ?? (emailConfirmed ? null : email)
