import { api } from '@rental/contract'
import { approve, listReviews, reject, showReview } from '../controllers/reviews'
import { listUndelivered, resend } from '../controllers/undelivered'
import { bind } from './bind'

export const reviewRoutes = [
  bind(api.reviewQueue, listReviews),
  bind(api.review, showReview),
  bind(api.approve, approve),
  bind(api.reject, reject),
  bind(api.undelivered, listUndelivered),
  bind(api.resend, resend),
]
