import { email, phone } from '@rental/contract'
import { CLAIM_KINDS } from '@rental/rules'
import * as z from 'zod'
import { DEFAULT_CLAIM_PRICES, DEFAULT_CLAIMS_WITH_VAT, DEFAULT_HOLD_DAYS } from './settings'

const NOT_SET = 'is not set'

const text = z.string(NOT_SET)

const whole = (min: number, max: number) => {
  const message = `must be a whole number from ${min} to ${max}`
  return z.coerce.number(message).int(message).min(min, message).max(max, message)
}

const oneOf = <const Choices extends readonly string[]>(...choices: Choices) =>
  text.toLowerCase().pipe(z.enum(choices, `must be one of: ${choices.join(', ')}`))

const address = (protocol: RegExp, example: string) =>
  text.pipe(z.url({ protocol, error: `must be an address such as ${example}` }))

const webAddress = address(/^https?$/, 'https://example.com').transform((url) => url.replace(/\/+$/, ''))

/** Card numbers and tokens travel to these, so plain HTTP is for this machine only. */
const secureAddress = webAddress.refine(
  (url) => /^(https:|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/i.test(url),
  'must start with https://',
)

const secret = text.min(32, 'must have at least 32 characters. Make one with: openssl rand -hex 32')

const photoKey = text.regex(/^[0-9a-f]{64}$/i, 'must be 64 hexadecimal digits. Make one with: openssl rand -hex 32')

const listOf = (item: z.ZodType<string, string>) =>
  text
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([])

const pattern = text.transform((source, context) => {
  try {
    return new RegExp(source)
  } catch {
    context.addIssue('must be a regular expression')
    return z.NEVER
  }
})

const as = <Schema extends z.ZodType<unknown, string>>(schema: Schema, message: string) =>
  text.refine((value) => schema.safeParse(value).success, message).pipe(schema)

export const databaseEnvironment = z.object({
  DATABASE_URL: text
    .regex(/^postgres(ql)?:\/\//, {
      error: 'must be an address such as postgres://user:password@localhost/rental',
      abort: true,
    })
    .refine(
      // An address with a socket's folder in its query has no host.
      (url) => !url.includes('#') && URL.canParse(url.replace('@/', '@localhost/')),
      'cannot be read as an address. In its password, write # as %23, / as %2F and ? as %3F',
    ),
})

const variables = databaseEnvironment.extend({
  SECRET: secret,
  PUBLIC_URL: secureAddress,
  HOST: text.default('127.0.0.1'),
  PORT: whole(0, 65_535).default(4000),
  TRUSTED_PROXIES: whole(0, 5).optional(),
  METRICS_HOST: text.default('127.0.0.1'),
  METRICS_PORT: whole(0, 65_535).optional(),
  // Many renters share one address of their carrier.
  REQUESTS_PER_MINUTE: whole(600, 1_000_000_000).default(3000),
  WEB_ORIGINS: listOf(secureAddress),
  MIN_APP_VERSION: text.regex(/^\d+\.\d+\.\d+$/, 'must be a version such as 1.2.0').optional(),
  LOG_LEVEL: oneOf('error', 'warn', 'info', 'http').default('info'),

  OPERATOR_NAME: text,
  OPERATOR_ADDRESS: text,
  OPERATOR_VAT_NUMBER: text,
  SUPPORT_PHONE: as(phone, 'must be a phone number such as 600 1234'),
  KEY_HINT: text,
  PAGES_DIR: text.optional(),

  PHOTO_KEY: photoKey,
  OLD_PHOTO_KEY: listOf(photoKey),
  PHOTO_DIR: text.optional(),
  S3_ENDPOINT: webAddress.optional(),
  S3_BUCKET: text.optional(),
  S3_REGION: text.default('us-east-1'),
  S3_ACCESS_KEY_ID: text.optional(),
  S3_SECRET_ACCESS_KEY: text.optional(),

  SMTP_HOST: text,
  SMTP_PORT: whole(1, 65_535).default(587),
  SMTP_SECURITY: oneOf('starttls', 'tls', 'none').default('starttls'),
  SMTP_USER: text.optional(),
  SMTP_PASSWORD: text.optional(),
  MAIL_FROM: as(email, 'must be an email address, with no name before it'),
  EXPO_ACCESS_TOKEN: text.optional(),

  POWERTRANZ_URL: secureAddress,
  POWERTRANZ_ID: text,
  POWERTRANZ_PASSWORD: text,
  POWERTRANZ_GATEWAY_KEY: text.optional(),
  POWERTRANZ_3DS: oneOf('on', 'off').default('on'),
  POWERTRANZ_TIMEOUT_SECONDS: whole(1, 120).optional(),
  HOLD_DAYS: whole(3, 60).default(DEFAULT_HOLD_DAYS),
  FUEL_PRICE_PER_PERCENT: whole(0, 10_000).default(DEFAULT_CLAIM_PRICES.fuelPerPercent),
  CLEANING_FEE: whole(0, 1_000_000).default(DEFAULT_CLAIM_PRICES.cleaning),
  CLAIMS_WITH_VAT: text
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(oneOf(...CLAIM_KINDS, 'none')))
    .transform((kinds) => kinds.filter((kind) => kind !== 'none'))
    .default(DEFAULT_CLAIMS_WITH_VAT),

  TRACCAR_URL: webAddress,
  TRACCAR_TOKEN: text,
  TRACCAR_REPORT_SECRET: secret,
  UNLOCK_COMMAND: text,
  UNLOCK_REPLY: pattern,
  LOCK_COMMAND: text,
  LOCK_REPLY: pattern,
  STARTER_BLOCK_COMMAND: text.optional(),
  STARTER_BLOCK_REPLY: pattern.optional(),
  STARTER_UNBLOCK_COMMAND: text.optional(),
  STARTER_UNBLOCK_REPLY: pattern.optional(),
})

type Name = keyof typeof variables.shape

export const SETTING_NAMES = Object.keys(variables.shape)

const SET_TOGETHER: Name[][] = [
  ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  ['SMTP_USER', 'SMTP_PASSWORD'],
  ['STARTER_BLOCK_COMMAND', 'STARTER_BLOCK_REPLY', 'STARTER_UNBLOCK_COMMAND', 'STARTER_UNBLOCK_REPLY'],
]

const CAR_COMMANDS: Name[] = ['UNLOCK_COMMAND', 'LOCK_COMMAND', 'STARTER_UNBLOCK_COMMAND', 'STARTER_BLOCK_COMMAND']

// Runs beside the checks of single settings, so that one start lists everything.
export const serverEnvironment = variables.superRefine(
  (given, context) => {
    const complain = (name: Name, message: string) => context.addIssue({ code: 'custom', path: [name], message })
    for (const group of SET_TOGETHER) {
      const present = group.find((name) => given[name] !== undefined)
      group
        .filter((name) => present && given[name] === undefined)
        .forEach((name) => complain(name, `${NOT_SET}, and ${present} needs it`))
    }
    if ((given.PHOTO_DIR === undefined) === (given.S3_ENDPOINT === undefined)) {
      complain('PHOTO_DIR', 'or S3_ENDPOINT must be set, and not both')
    }
    for (const name of CAR_COMMANDS) {
      const firstAlike = CAR_COMMANDS.find((other) => given[other] === given[name])
      if (given[name] !== undefined && firstAlike !== name) {
        complain(name, `must differ from ${firstAlike}`)
      }
    }
  },
  { when: () => true },
)

export type Environment = z.output<typeof serverEnvironment>

/** Something that the operator can mend. It is shown without a stack trace. */
export class SetupError extends Error {}

/** Refuses with every problem at once, and never quotes a value. A blank setting counts as not set. */
export const readEnvironment = <Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> => {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined])),
  )
  if (!result.success) {
    throw new SetupError(
      [
        'These settings need mending:',
        ...result.error.issues.map(({ path, message }) => `  ${String(path[0])} ${message}`),
      ].join('\n'),
    )
  }
  return result.data
}
