import { SECOND_MS } from '@rental/rules'
import { AwsClient } from 'aws4fetch'
import { createHash } from 'node:crypto'
import { t } from '../lang/i18n'
import type { PhotoStore } from './photoStore'
import { ServiceFault } from './serviceFault'

export interface S3Options {
  /** The server's address, without the bucket, which goes in the path. */
  endpoint: string
  /** It must exist already. */
  bucket: string
  region: string
  accessKeyId: string
  secretAccessKey: string
}

const TIMEOUT_MS = 20 * SECOND_MS

/** An object that is known to exist, by which the right to read is tested. */
const MARKER = 'read-check'
/** These pass by themselves. Any other status below 500 is a mistake in the settings or the rights. */
const PASSING_STATUSES = [408, 409, 429]

class ReadDenied extends ServiceFault {}

export const s3PhotoStore = ({ endpoint, bucket, ...credentials }: S3Options): PhotoStore => {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 })

  const call = async (method: string, name: string, bytes: Buffer = Buffer.alloc(0)) => {
    const response = await client.fetch(`${endpoint.replace(/\/+$/, '')}/${bucket}/${encodeURIComponent(name)}`, {
      method,
      body: method === 'PUT' ? bytes : undefined,
      // Left out, the body would go unsigned, and the server could not tell that it was damaged on the way.
      headers: { 'X-Amz-Content-Sha256': createHash('sha256').update(bytes).digest('hex') },
      signal: AbortSignal.timeout(TIMEOUT_MS),
    })
    const body = Buffer.from(await response.arrayBuffer())
    if (response.ok) {
      return body
    }
    // A missing bucket is a 404 too, and must not pass for a photo that is gone.
    const code = body.toString().match(/<Code>(\w+)<\/Code>/)?.[1] ?? response.statusText
    if (code === 'NoSuchKey' && method !== 'PUT') {
      return null
    }
    const { status } = response
    if (status >= 500 || PASSING_STATUSES.includes(status) || code === 'RequestTimeout') {
      throw new Error(`The photo store refused a ${method} with ${status} ${code}`)
    }
    const Fault = method === 'GET' && code === 'AccessDenied' ? ReadDenied : ServiceFault
    throw new Fault(t('monitoring.photos.refused', { method, status, code }))
  }

  const read = (name: string, ifDenied: () => Promise<Buffer | null>) =>
    call('GET', name).catch((error: unknown) => (error instanceof ReadDenied ? ifDenied() : Promise.reject(error)))

  // A key that may not list the bucket is told AccessDenied for a missing object, as is one that may read nothing.
  const missingIfWeMayRead = async () => {
    await read(MARKER, () => call('PUT', MARKER, Buffer.from(MARKER)).then(() => call('GET', MARKER)))
    return null
  }

  return {
    put: async (name, bytes) => void (await call('PUT', name, bytes)),
    get: (name) => read(name, missingIfWeMayRead),
    remove: async (name) => void (await call('DELETE', name)),
  }
}
