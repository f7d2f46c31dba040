import { api } from '@rental/contract'
import * as claims from '../controllers/claims'
import * as staffClaims from '../controllers/staffClaims'
import { bind } from './bind'

export const claimRoutes = [
  bind(api.claims, claims.list),
  bind(api.payClaim, claims.payClaim),
  bind(api.disputeClaim, claims.dispute),
  bind(api.allClaims, staffClaims.search),
  bind(api.bookingClaims, staffClaims.listOfBooking),
  bind(api.openClaim, staffClaims.open),
  bind(api.upholdClaim, staffClaims.uphold),
  bind(api.lowerClaim, staffClaims.lower),
  bind(api.withdrawClaim, staffClaims.withdraw),
  bind(api.returnsToInspect, staffClaims.listReturns),
  bind(api.markInspected, staffClaims.markInspected),
]
