import { BANK_VIEW_HEADER, id } from '@rental/contract'
import express, { Router, type Request, type RequestHandler } from 'express'
import * as z from 'zod'
import * as challenges from '../controllers/challenges'
import type { Dependencies } from '../services/dependencies'
import { CHALLENGE_PATH } from '../services/payments/attempts'
import { notFound } from '../utils/refusal'

/**
 * The bank's page runs its own scripts, so in a browser a sandbox keeps it from the web app's storage. That also denies
 * its frames their cookies. The phone's web view has nothing to protect, and says so by a header that no link can set.
 */
const asForeignPage: RequestHandler = (request, response, next) => {
  response.set({ 'Content-Security-Policy': 'sandbox allow-forms allow-scripts', 'Cache-Control': 'no-store' })
  if (request.get(BANK_VIEW_HEADER)) {
    response.removeHeader('Content-Security-Policy')
    // With no referrer, a form is posted with `Origin: null`. The path is a secret, and is still left out.
    response.set('Referrer-Policy', 'strict-origin')
  }
  response.removeHeader('X-Frame-Options')
  // Browsers refuse to show a sandboxed page that has an opener policy.
  response.removeHeader('Cross-Origin-Opener-Policy')
  next()
}

const PATH = `${CHALLENGE_PATH}/:id{/:step}`

const pathParams = z.object({ id, step: z.coerce.number().int().min(0).default(0) })

const challengeOf = ({ params }: Request) => {
  const { data } = pathParams.safeParse(params)
  if (!data) {
    throw notFound()
  }
  return data
}

/** The pages that a browser passes through in 3-D Secure. */
export const challengePages = (deps: Dependencies, limit: RequestHandler[]) =>
  Router()
    .get(PATH, ...limit, asForeignPage, async (request, response) => {
      response.send(await challenges.show(deps, challengeOf(request)))
    })
    .post(PATH, ...limit, asForeignPage, express.json(), express.urlencoded(), async (request, response) => {
      response.send(await challenges.finish(deps, challengeOf(request), request.body ?? {}))
    })
