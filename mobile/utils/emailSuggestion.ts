import { withoutInvisibles } from '@rental/contract'
import { POPULAR_DOMAINS, run } from '@zootools/email-spell-checker'

// Only these are offered. The library's own list would turn short company domains into aol.com or me.com.
const OFFERED = ['gmail.com', 'yahoo.com', 'hotmail.com', 'outlook.com', 'icloud.com']

// Real providers that are a letter or two from one of those.
const REAL = [...POPULAR_DOMAINS, 'email.com', 'mail.com', 'gmx.com', 'foxmail.com', 'fastmail.com', 'cloud.com']

// A domain under a country's name, such as .gy or .co.uk, is left alone, but for the usual slips on .com.
const COUNTRY_DOMAIN = /\.(?!co$|cm$|om$)[a-z]{2}$/

/** The address that was probably meant, when its domain is a slip on a big provider's. */
export const suggestEmail = (typed: string) => {
  const email = withoutInvisibles(typed).trim()
  const [, mailbox, domain = ''] = /^([^@\s]+)@([^@\s]+)$/.exec(email.toLowerCase()) ?? []
  if (!mailbox || REAL.includes(domain) || COUNTRY_DOMAIN.test(domain)) {
    return null
  }
  const meant = run({ email: `${mailbox}@${domain}`, domains: OFFERED, secondLevelDomains: [], topLevelDomains: [] })
  return meant ? `${mailbox}@${meant.domain}` : null
}
