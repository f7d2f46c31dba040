/** What the server depends on, the most vital first. */
export const SERVICES = ['database', 'cars', 'photos', 'bank', 'mail'] as const

export type Service = (typeof SERVICES)[number]
