import * as z from 'zod'
import { endpoint } from '../endpoint'
import { id, oneOf } from '../fields'

export const PHOTO_ADVICE = ['too_dark', 'too_bright', 'blurred'] as const

export type PhotoAdvice = (typeof PHOTO_ADVICE)[number]

export const mediaApi = {
  uploadPhoto: endpoint({
    method: 'post',
    path: '/media',
    summary: 'Upload a JPEG or PNG. Sent again with the same key, it is stored once',
    upload: true,
    status: 201,
    reply: z.object({ imageKey: id, advice: z.enum(PHOTO_ADVICE).nullable() }),
    refusals: { 503: ['photos_unavailable'] },
  }),
  photo: endpoint({
    method: 'get',
    path: '/media/:imageKey',
    access: 'anyone',
    summary: 'A photo. Car photos are public; others are for their owner and staff',
    query: z.object({ size: oneOf(['full', 'thumb']).default('full') }),
    file: 'image/jpeg',
  }),
}
