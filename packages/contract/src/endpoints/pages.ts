import * as z from 'zod'
import { endpoint } from '../endpoint'
import { id } from '../fields'

const publicPage = <const Path extends string>(path: Path, summary: string) =>
  endpoint({ method: 'get', path, access: 'public', summary, file: 'text/html' })

/** Left out, today's. */
const query = z.object({ version: id.optional() })

export const pagesApi = {
  termsPage: { ...publicPage('/terms', 'The rental terms'), query },
  privacyPage: { ...publicPage('/privacy', 'The privacy notice'), query },
  supportPage: publicPage('/support', 'How to get help'),
  deleteAccountPage: publicPage('/delete-account', 'A form that deletes an account without the app'),
}
