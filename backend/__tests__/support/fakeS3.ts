import { AwsV4Signer } from 'aws4fetch'
import express from 'express'
import { createHash } from 'node:crypto'
import { once } from 'node:events'

const ACCOUNT = { bucket: 'photos', region: 'us-east-1', accessKeyId: 'fake-key-id', secretAccessKey: 'fake-secret' }

const signatureFor = (request, endpoint) =>
  new AwsV4Signer({
    ...ACCOUNT,
    service: 's3',
    method: request.method,
    url: endpoint + request.originalUrl,
    datetime: request.get('X-Amz-Date'),
    headers: {
      'X-Amz-Content-Sha256': createHash('sha256')
        .update(request.body ?? '')
        .digest('hex'),
    },
  }).authHeader()

/**
 * One bucket of an S3 server, on loopback. `faults.failNext` answers that many requests with 503.
 * `rights` are the key's: at first those that the manual asks for, which leave out LIST.
 */
export const startFakeS3 = async (port = 0) => {
  const objects = new Map()
  const faults = { failNext: 0 }
  const rights = new Set(['PUT', 'GET', 'DELETE'])

  const server = express()
    .use(express.raw({ type: () => true, limit: '20mb' }))
    .all('/:bucket/:name', async (request, response) => {
      const { bucket, name } = request.params
      const fail = (status, code) => response.status(status).type('xml').send(`<Error><Code>${code}</Code></Error>`)
      if (faults.failNext > 0) {
        faults.failNext -= 1
        return fail(503, 'SlowDown')
      }
      if (request.get('Authorization') !== (await signatureFor(request, endpoint))) {
        return fail(403, 'SignatureDoesNotMatch')
      }
      if (bucket !== ACCOUNT.bucket) {
        return fail(404, 'NoSuchBucket')
      }
      // Amazon tells only a key that may list the bucket that an object is missing.
      const revealsAbsence = request.method === 'GET' && !objects.has(name)
      if (!rights.has(request.method) || (revealsAbsence && !rights.has('LIST'))) {
        return fail(403, 'AccessDenied')
      }
      if (request.method === 'PUT') {
        objects.set(name, request.body)
        return response.end()
      }
      if (request.method === 'DELETE') {
        objects.delete(name)
        return response.status(204).end()
      }
      return objects.has(name) ? response.send(objects.get(name)) : fail(404, 'NoSuchKey')
    })
    .listen(port, '127.0.0.1')
  await once(server, 'listening')
  const endpoint = `http://127.0.0.1:${server.address().port}`

  return {
    options: { endpoint, ...ACCOUNT },
    objects,
    faults,
    rights,
    stop: () => server.close().closeAllConnections(),
  }
}
