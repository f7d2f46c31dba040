import { fromScript, scriptQuery } from './webScripts'

const officeQuery = scriptQuery('office', () => import('./officeScript'))

export const Office = fromScript(officeQuery, (script) => script.Office)
