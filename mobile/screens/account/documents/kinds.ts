import type { DOCUMENT_KINDS } from '@rental/contract'

export type DocumentKind = (typeof DOCUMENT_KINDS)[number]

/** Where the key of each photo goes in a submission. */
export const KEY_FIELDS = { id_card: 'idCardKey', license: 'licenseKey', selfie: 'selfieKey' } as const
