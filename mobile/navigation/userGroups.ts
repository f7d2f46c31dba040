import type { Me } from '@rental/contract'
import type { UserStatus } from '@rental/rules'
import type { RouteName } from '@/config/routes'

/** A renter's screens follow their status, and a staff member's their role. */
export type UserGroup = 'signedOut' | UserStatus | 'agent' | 'fleet'

export const userGroupOf = (me: Me | null): UserGroup => {
  if (!me) {
    return 'signedOut'
  }
  return me.role === 'renter' ? me.status : me.role
}

export const FIRST_SCREEN: Record<UserGroup, RouteName> = {
  signedOut: 'Welcome',
  draft: 'Documents',
  pending: 'Pending',
  rejected: 'Rejected',
  approved: 'Home',
  suspended: 'MyRentals',
  agent: 'OfficeHome',
  fleet: 'OfficeHome',
}

/** A suspended renter books nothing new, and can still finish a rental and pay what is owed. */
export const WITH_RENTALS: UserGroup[] = ['approved', 'suspended']
export const MAY_BROWSE: UserGroup[] = ['signedOut', 'draft', 'pending', 'rejected', 'approved']
export const STAFF: UserGroup[] = ['agent', 'fleet']
export const SIGNED_IN: UserGroup[] = ['draft', 'pending', 'rejected', ...WITH_RENTALS, ...STAFF]
