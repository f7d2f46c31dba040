import type { ClaimKind, ClaimPrices } from '@rental/rules'

export const PAGE_NAMES = ['terms', 'privacy', 'support', 'delete-account'] as const

export type PageName = (typeof PAGE_NAMES)[number]

/** The pages that a user accepts. Each text of them is kept. */
export const VERSIONED_PAGES = ['terms', 'privacy'] as const

export type VersionedPage = (typeof VERSIONED_PAGES)[number]

/** What the app needs to know. Each entry point fills it in its own way. */
export interface Settings {
  /** Signs tokens. */
  secret: string
  /** Where phones reach this server, with no trailing slash. */
  publicUrl: string
  operator: { name: string; address: string; vatNumber: string; supportPhone: string; keyHint: string }
  /** The operator's own Markdown, in place of a public page's default text. */
  pageTexts?: Partial<Record<PageName, string>>
  holdDays: number
  /** For new bookings. Each booking keeps those that it was sold with. */
  claimPrices: ClaimPrices
  claimsWithVat: ClaimKind[]
  /** An older app is asked to update. */
  minAppVersion?: string
  /** Parked cars have their starters blocked. */
  starterBlock: boolean
  /** Staff sign in with a code from an authenticator app, and their sessions end after 30 days. */
  staffSecondStep: boolean
  bcryptCost: number
  /** How many proxies of ours stand in front, or `loopback` to believe only one on this machine. */
  trustedProxies: number | 'loopback'
  /** For each account, or each address with no session. Null for no limit. */
  requestsPerMinute: number | null
  /** Uploads that one user may have without attaching them. Left out, 200. */
  maxUnusedPhotos?: number
  /** Sites other than this server from which a browser may call it. */
  webOrigins: string[]
}

export const BCRYPT_COST = 11

/** Under Visa's rules, a hold that the merchant places lasts this long. */
export const DEFAULT_HOLD_DAYS = 5

/** 150 and 4,000 before VAT. */
export const DEFAULT_CLAIM_PRICES: ClaimPrices = { fuelPerPercent: 171, cleaning: 4560 }

/** Fuel and cleaning are supplied to the renter. Damage makes good a loss, and a fine is only passed on. */
export const DEFAULT_CLAIMS_WITH_VAT: ClaimKind[] = ['fuel', 'cleaning']
