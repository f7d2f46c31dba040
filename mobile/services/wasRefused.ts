import { ApiError } from './apiError'

/** The server heard the request and said no. After any other failure it may or may not have acted. */
export const wasRefused = (error: unknown): error is ApiError => error instanceof ApiError && error.status !== null && error.status < 500
