import { APP_VERSION_HEADER, id, IDEMPOTENCY_HEADER, repeatSafety, type Endpoint } from '@rental/contract'
import type { TextKey } from '@rental/i18n'
import { MAX_PHOTO_BYTES, MAX_SHEET_BYTES } from '@rental/rules'
import express, { type Request, type RequestHandler, type Response } from 'express'
import multer, { MulterError, type StorageEngine } from 'multer'
import type * as z from 'zod'
import type { en } from '../lang/en'
import { t } from '../lang/i18n'
import { invalid, notFound, Refusal, refuse } from '../utils/refusal'

const MAX_BODY_KB = 64
const MULTIPART_OVERHEAD_BYTES = 64 * 1024

const json = express.json({ limit: MAX_BODY_KB * 1024, type: () => true })

/** Both parsers read all of an oversized body before they fail, so its length is watched here, declared or not. */
const readUpTo = (
  maxBytes: number,
  tooLarge: () => Refusal,
  parser: RequestHandler,
  request: Request,
  response: Response,
) =>
  new Promise<void>((resolve, reject) => {
    if (Number(request.headers['content-length']) > maxBytes) {
      throw tooLarge()
    }
    void parser(request, response, (error?: unknown) => (error ? reject(error) : resolve()))
    let received = 0
    request.on('data', (chunk: Buffer) => {
      const wasWithinLimit = received <= maxBytes
      received += chunk.length
      if (wasWithinLimit && received > maxBytes) {
        reject(tooLarge())
      }
    })
  })

/** For a field whose schema has no message of its own. Zod's messages name types, and are not fit to show. */
const inPlainWords: z.core.$ZodErrorMap = (issue) => {
  if (issue.code === 'too_big') {
    return t('common.tooMuch', { max: Number(issue.maximum) })
  }
  return t(issue.input === undefined ? 'common.missing' : 'common.unreadable')
}

export const parse = <Schema extends z.ZodType>(schema: Schema, value: unknown) => {
  const result = schema.safeParse(value, { error: inPlainWords })
  if (result.success) {
    return result.data
  }
  const fields: Record<string, string> = {}
  for (const { path, message } of result.error.issues) {
    fields[path.join('.') || 'body'] ??= message
  }
  throw invalid(fields)
}

export const bodyTooLarge = () =>
  refuse(413, 'too_large', { message: t('common.bodyTooLarge', { kilobytes: MAX_BODY_KB }) })

const readBody = async (schema: z.ZodType, request: Request, response: Response) => {
  await readUpTo(MAX_BODY_KB * 1024, bodyTooLarge, json, request, response)
  return parse(schema, request.body ?? {})
}

/** Multer's own joins the pieces at the end, which holds up an unlock, and needs the memory twice. */
const inOneBuffer = (maxBytes: number): StorageEngine => ({
  _handleFile(request, { stream }, done) {
    const room = Buffer.allocUnsafe(Math.min(maxBytes, Number(request.headers['content-length'] ?? maxBytes)))
    let size = 0
    stream.on('data', (piece: Buffer) => (size += piece.copy(room, size)))
    stream.on('end', () => done(null, { buffer: room.subarray(0, size), size }))
  },
  _removeFile: (_request, _file, done) => done(null),
})

const uploadReader = (maxBytes: number, messages: { tooLarge: TextKey<typeof en>; missing: TextKey<typeof en> }) => {
  const limits = { fileSize: maxBytes, files: 1, fields: 5, fieldSize: 1024 }
  const multipart = multer({ limits, storage: inOneBuffer(maxBytes) }).single('file')
  const tooLarge = () => refuse(413, 'too_large', { message: t(messages.tooLarge, { megabytes: maxBytes / 2 ** 20 }) })
  const missing = () => invalid({ file: t(messages.missing) })

  return async (request: Request, response: Response) => {
    try {
      await readUpTo(maxBytes + MULTIPART_OVERHEAD_BYTES, tooLarge, multipart, request, response)
    } catch (error) {
      const pastLimit = error instanceof Refusal || (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE')
      throw pastLimit ? tooLarge() : missing()
    }
    if (!request.file) {
      throw missing()
    }
    return request.file.buffer
  }
}

const readPhoto = uploadReader(MAX_PHOTO_BYTES, { tooLarge: 'common.photoTooLarge', missing: 'common.photoMissing' })
const readSheet = uploadReader(MAX_SHEET_BYTES, { tooLarge: 'fleet.file.tooLarge', missing: 'fleet.file.missing' })

const KEY_SHAPE = /^[ -~]{1,200}$/

const readKey = (endpoint: Endpoint, request: Request) => {
  const key = repeatSafety(endpoint) === 'read' ? undefined : request.get(IDEMPOTENCY_HEADER)
  const missing = key === undefined && endpoint.idempotency === 'required'
  const malformed = key !== undefined && !KEY_SHAPE.test(key)
  if (missing || malformed) {
    throw invalid({ [IDEMPOTENCY_HEADER]: t('common.idempotencyKey') })
  }
  return key
}

const isValidParam = ([name, value]: [string, unknown]) =>
  name === 'key' ? KEY_SHAPE.test(String(value)) : id.safeParse(value).success

const readParams = ({ params }: Request) => {
  if (!Object.entries(params).every(isValidParam)) {
    throw notFound()
  }
  return params
}

/** Reads only what the endpoint declares, after the caller has been authenticated. */
export const readInput = async (endpoint: Endpoint, request: Request, response: Response) => ({
  params: readParams(request),
  query: endpoint.query && parse(endpoint.query, request.query),
  idempotencyKey: readKey(endpoint, request),
  ...(endpoint.needsCurrentApp && { appVersion: request.get(APP_VERSION_HEADER) }),
  body: endpoint.body && (await readBody(endpoint.body, request, response)),
  file: endpoint.upload && (await (endpoint.spreadsheet ? readSheet : readPhoto)(request, response)),
})
