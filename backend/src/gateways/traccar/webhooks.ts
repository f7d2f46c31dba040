import express, { Router } from 'express'
import { createHash, timingSafeEqual } from 'node:crypto'
import type * as z from 'zod'
import { t } from '../../lang/i18n'
import { invalid, refuse } from '../../utils/refusal'
import type { CarListener } from '../cars'
import { forwardedEvent, forwardedPosition, toReplies, toReports, type TrackerCommands } from './wire'

const digest = (text: string) => createHash('sha256').update(text).digest()

const read = <Schema extends z.ZodType>(schema: Schema, body: unknown) => {
  const { data, error } = schema.safeParse(body)
  if (error) {
    throw invalid({ [error.issues[0]?.path.join('.') || 'body']: t('rentals.notFromTraccar') })
  }
  return data
}

/** Traccar signs nothing; it sends the header that it was configured with. It is answered once the news is stored. */
export const webhooks = (secret: string, commands: TrackerCommands, listener: CarListener) =>
  Router()
    .use((request, _response, next) =>
      next(
        timingSafeEqual(digest(request.headers.authorization ?? ''), digest(`Bearer ${secret}`))
          ? undefined
          : refuse(401, 'signed_out'),
      ),
    )
    .use(express.json())
    .post('/positions', async (request, response) => {
      await listener.reports(toReports(read(forwardedPosition, request.body)))
      response.status(204).end()
    })
    .post('/events', async (request, response) => {
      const { event, device } = read(forwardedEvent, request.body)
      for (const reply of toReplies(commands, device.uniqueId, [event])) {
        await listener.reply(reply)
      }
      response.status(204).end()
    })
