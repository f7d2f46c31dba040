import { SECOND_MS } from '@rental/rules'
import { AwsClient } from 'aws4fetch'
import { createHash } from 'node:crypto'
import type { PhotoStore } from './photoStore'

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
    throw new Error(`The photo store refused a ${method} with ${response.status} ${code}`)
  }

  return {
    put: async (name, bytes) => void (await call('PUT', name, bytes)),
    get: (name) => call('GET', name),
    remove: async (name) => void (await call('DELETE', name)),
  }
}
