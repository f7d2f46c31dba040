import { api } from '@rental/contract'
import * as media from '../controllers/media'
import { bind } from './bind'

export const mediaRoutes = [bind(api.photo, media.show), bind(api.uploadPhoto, media.upload)]
