import { api } from '@rental/contract'
import { showPhoto, uploadPhoto } from '../controllers/media'
import { bind } from './bind'

export const mediaRoutes = [bind(api.photo, showPhoto), bind(api.uploadPhoto, uploadPhoto)]
