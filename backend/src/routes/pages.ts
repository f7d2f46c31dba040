import { api } from '@rental/contract'
import express, { Router } from 'express'
import * as pages from '../controllers/pages'
import type { Dependencies } from '../services/dependencies'
import { refuseIfPaused } from '../services/outages/pause'
import { bind } from './bind'

export const pageRoutes = [
  bind(api.termsPage, pages.showTerms),
  bind(api.privacyPage, pages.showPrivacy),
  bind(api.supportPage, pages.showSupport),
  bind(api.deleteAccountPage, pages.showDeletionForm),
]

/** A browser posts this form and is answered with a page, so it is not among the contract's JSON endpoints. */
export const deletionFormRoute = (deps: Dependencies) =>
  Router().post(api.deleteAccountPage.path, express.urlencoded({ limit: '16kb' }), async (request, response) => {
    await refuseIfPaused(deps)
    const { status, html } = await pages.submitDeletionForm(deps, request.body ?? {})
    response.status(status).set('Cache-Control', 'no-store').send(html)
  })
