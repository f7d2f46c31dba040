export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

export const VAT_PERCENT = 14
export const LATE_SURCHARGE_PERCENT = 15

export const MIN_AGE = 21
export const MIN_PASSWORD_LENGTH = 8
export const LICENSE_REMINDER_DAYS = 30
export const RESET_CODE_MS = 30 * MINUTE_MS
export const EMAIL_CODE_MS = DAY_MS
export const STAFF_SESSION_MS = 30 * DAY_MS

export const MIN_LEAD_MS = 15 * MINUTE_MS
export const MAX_LEAD_MS = 180 * DAY_MS
export const MAX_RENTAL_MS = 30 * DAY_MS
export const RESERVATION_MS = 10 * MINUTE_MS
export const FREE_CANCELLATION_MS = HOUR_MS
export const OVERDUE_BLOCK_MS = DAY_MS
export const DEFERRED_HOLD_LEAD_MS = DAY_MS

export const CHECK_IN_OPENS_MS = 15 * MINUTE_MS
export const NO_SHOW_MS = 30 * MINUTE_MS
export const NO_SHOW_AFTER_CHECK_IN_MS = 90 * MINUTE_MS
export const CORRECTION_MS = 15 * MINUTE_MS
export const COMMAND_MS = 20 * SECOND_MS
export const CAR_SILENT_MS = 10 * MINUTE_MS
export const UNFINISHED_RETURN_MS = 30 * MINUTE_MS

export const REACH_M = 150
export const WORST_ACCURACY_M = 100

export const MAX_PHOTO_BYTES = 15 * 1024 * 1024
export const MAX_PHOTO_PIXELS = 64_000_000
export const UNATTACHED_PHOTO_MS = 7 * DAY_MS
