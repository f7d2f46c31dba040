import { api } from '@rental/contract'
import * as reviews from '../controllers/reviews'
import { bind } from './bind'

export const reviewRoutes = [
  bind(api.reviewQueue, reviews.list),
  bind(api.review, reviews.show),
  bind(api.approve, reviews.approve),
  bind(api.reject, reviews.reject),
]
