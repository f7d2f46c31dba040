import { api, id } from '@rental/contract'
import express, { Router, type Request, type RequestHandler } from 'express'
import { finishChallenge, showChallenge } from '../controllers/challenges'
import { extend, quoteExtension, showExtensionLimit } from '../controllers/extensions'
import { book, cancel, quoteOrder, showReceipt } from '../controllers/purchases'
import { approveDeposit, payBalance, removeCard, replaceCard, showAttempt } from '../controllers/wallet'
import type { Dependencies } from '../services/dependencies'
import { CHALLENGE_PATH } from '../services/money/attempts'
import { notFound } from '../utils/refusal'
import { bind } from './bind'

export const paymentRoutes = [
  bind(api.quote, quoteOrder),
  bind(api.book, book),
  bind(api.paymentAttempt, showAttempt),
  bind(api.cancel, cancel),
  bind(api.extensionLimit, showExtensionLimit),
  bind(api.extensionQuote, quoteExtension),
  bind(api.extend, extend),
  bind(api.approveDeposit, approveDeposit),
  bind(api.payBalance, payBalance),
  bind(api.replaceCard, replaceCard),
  bind(api.removeCard, removeCard),
  bind(api.receipt, showReceipt),
]

/** The processor's page runs its own scripts, posts to its own site and is framed by the app. The sandbox keeps it out of our origin. */
const asForeignPage: RequestHandler = (_request, response, next) => {
  response.set({ 'Content-Security-Policy': 'sandbox allow-forms allow-scripts', 'Cache-Control': 'no-store' })
  response.removeHeader('X-Frame-Options')
  // Browsers refuse to show a sandboxed page that has an opener policy.
  response.removeHeader('Cross-Origin-Opener-Policy')
  next()
}

const attemptIdOf = ({ params }: Request) => {
  const { data } = id.safeParse(params.id)
  if (!data) {
    throw notFound()
  }
  return data
}

/** The pages that a browser passes through in 3-D Secure. */
export const challengePages = (deps: Dependencies) =>
  Router()
    .get(`${CHALLENGE_PATH}/:id`, asForeignPage, async (request, response) => {
      response.send(await showChallenge(deps, attemptIdOf(request)))
    })
    .post(`${CHALLENGE_PATH}/:id`, asForeignPage, express.json(), express.urlencoded(), async (request, response) => {
      response.send(await finishChallenge(deps, attemptIdOf(request), request.body ?? {}))
    })
