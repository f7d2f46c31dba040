import { email as emailSchema } from '@rental/contract'
import { RESET_CODE_MS } from '@rental/rules'

/** Saved, because a phone that is low on memory may close this app while the mail app is open. */
export const SENT_CODE_DRAFT = 'reset-code'

export interface SentCode {
  email: string
  /** In milliseconds, by the server's clock. */
  sentAt: number
}

/** Whether to go straight to the code field: the code still works, and no other address has been typed since. */
export const isResumable = ({ email, sentAt }: SentCode, typedEmail: string, now: Date) =>
  Math.abs(now.getTime() - sentAt) < RESET_CODE_MS &&
  (typedEmail.trim() === '' || emailSchema.safeParse(typedEmail).data === email)
