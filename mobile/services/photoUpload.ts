import { api, type PhotoAdvice } from '@rental/contract'
import { MINUTE_MS, SECOND_MS } from '@rental/rules'
import { photoFiles } from '@/device/photoFiles'
import { call } from './api'
import { ApiError, retryAfterMs } from './apiError'

/** `refused` would be refused again; `failed` may work next time; `postponed` says nothing about this photo. */
type UploadResult =
  | { outcome: 'stored'; imageKey: string; advice: PhotoAdvice | null }
  | { outcome: 'refused' | 'failed' }
  | { outcome: 'postponed'; forMs: number }

const STALL_MS = MINUTE_MS
const PROBE_MS = 10 * SECOND_MS
const UNREACHABLE_PAUSE_MS = 5 * SECOND_MS
const REFUSALS = [400, 413, 429]

// The phone reports a lost signal late, so the server is probed before a failure counts against the photo.
const isServerReachable = (signal: AbortSignal) =>
  call(api.health, { retries: 0, timeoutMs: PROBE_MS, signal }).then(
    (reply) => reply.ready === true,
    () => false,
  )

/** One try. A slow upload may take as long as it needs; only one that stops moving is given up. */
export const uploadPhoto = async (
  id: string,
  signal: AbortSignal,
  onProgress: (share: number) => void,
): Promise<UploadResult> => {
  const request = new AbortController()
  const abort = () => request.abort()
  let stall = setTimeout(abort, STALL_MS)
  signal.addEventListener('abort', abort)
  try {
    const body = new FormData()
    body.append('file', await photoFiles.formPart(id))
    const reply = await call(api.uploadPhoto, {
      body,
      idempotencyKey: id,
      retries: 0,
      timeoutMs: 0,
      signal: request.signal,
      onProgress: (share) => {
        if (!request.signal.aborted) {
          clearTimeout(stall)
          stall = setTimeout(abort, STALL_MS)
          onProgress(share)
        }
      },
    })
    // A captive portal answers 200 too.
    return { outcome: 'stored', ...api.uploadPhoto.reply.parse(reply) }
  } catch (error) {
    if (retryAfterMs(error) > 0) {
      return { outcome: 'postponed', forMs: retryAfterMs(error) }
    }
    if (error instanceof ApiError && error.status !== null) {
      return { outcome: REFUSALS.includes(error.status) ? 'refused' : 'failed' }
    }
    return (await isServerReachable(signal))
      ? { outcome: 'failed' }
      : { outcome: 'postponed', forMs: UNREACHABLE_PAUSE_MS }
  } finally {
    clearTimeout(stall)
    // axios throttles its reports of progress, and may make one more after the answer.
    abort()
  }
}
