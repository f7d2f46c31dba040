import { id, IDEMPOTENCY_HEADER, type Endpoint } from '@rental/contract'
import { MAX_PHOTO_BYTES } from '@rental/rules'
import express, { type Request, type RequestHandler, type Response } from 'express'
import multer, { MulterError } from 'multer'
import type * as z from 'zod'
import { t } from '../lang/i18n'
import { invalid, notFound, refuse } from '../utils/refusal'

export const MAX_BODY_KB = 64
const MULTIPART_OVERHEAD_BYTES = 64 * 1024

const json = express.json({ limit: MAX_BODY_KB * 1024, type: () => true })
const multipart = multer({ limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5, fieldSize: 1024 } }).single('file')

const run = (middleware: RequestHandler, request: Request, response: Response) => new Promise<void>((resolve, reject) => {
  void middleware(request, response, (error?: unknown) => error ? reject(error) : resolve())
})

export const parse = <Schema extends z.ZodType>(schema: Schema, value: unknown) => {
  const result = schema.safeParse(value)
  if (result.success) {
    return result.data
  }
  const fields: Record<string, string> = {}
  for (const { path, message } of result.error.issues) {
    fields[path.join('.') || 'body'] ??= message
  }
  throw invalid(fields)
}

const declaredBytes = (request: Request) => Number(request.headers['content-length'] ?? 0)

const readBody = async (schema: z.ZodType, request: Request, response: Response) => {
  // The parser would read all of an oversized body before it let us answer.
  if (declaredBytes(request) > MAX_BODY_KB * 1024) {
    throw refuse(413, 'too_large', { message: t('common.bodyTooLarge', { kilobytes: MAX_BODY_KB }) })
  }
  await run(json, request, response)
  return parse(schema, request.body ?? {})
}

const readPhoto = async (request: Request, response: Response) => {
  const tooLarge = () => refuse(413, 'too_large', { message: t('common.photoTooLarge', { megabytes: MAX_PHOTO_BYTES / 2 ** 20 }) })
  const missing = () => invalid({ file: t('common.photoMissing') })
  if (declaredBytes(request) > MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES) {
    throw tooLarge()
  }
  await run(multipart, request, response).catch((error: unknown) => {
    throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE' ? tooLarge() : missing()
  })
  if (!request.file) {
    throw missing()
  }
  return request.file.buffer
}

const KEY_SHAPE = /^[ -~]{1,200}$/

const readKey = ({ idempotency }: Endpoint, request: Request) => {
  const key = idempotency && request.get(IDEMPOTENCY_HEADER)
  if (key === undefined ? idempotency === 'required' : !KEY_SHAPE.test(key)) {
    throw invalid({ [IDEMPOTENCY_HEADER]: t('common.idempotencyKey') })
  }
  return key
}

const readParams = ({ params }: Request) => {
  if (!Object.entries(params).every(([name, value]) => name === 'key' ? KEY_SHAPE.test(String(value)) : id.safeParse(value).success)) {
    throw notFound()
  }
  return params
}

/** Reads only what the endpoint declares, after the caller has been admitted. */
export const readInput = async (endpoint: Endpoint, request: Request, response: Response) => ({
  params: readParams(request),
  query: endpoint.query && parse(endpoint.query, request.query),
  idempotencyKey: readKey(endpoint, request),
  body: endpoint.body && await readBody(endpoint.body, request, response),
  file: endpoint.upload && await readPhoto(request, response),
})
