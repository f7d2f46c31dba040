import { OpenApiGeneratorV31, type ResponseConfig, type RouteConfig } from '@asteasolutions/zod-to-openapi'
import {
  allEndpoints,
  IDEMPOTENCY_HEADER,
  refusal,
  refusalsOf,
  repeatSafety,
  successStatus,
  type Endpoint,
} from '@rental/contract'
import * as z from 'zod'
import manifest from '../../../package.json'

const PARAMETER = /:(\w+)/g

const asJson = (schema: z.ZodType) => ({ 'application/json': { schema } })

const refusalSchema = refusal.meta({ id: 'Refusal' })

const refused = (description: string): ResponseConfig => ({ description, content: asJson(refusalSchema) })

const WHO_MAY_CALL = {
  public: 'Needs no token.',
  anyone: 'Reads a token if one is sent.',
  signedIn: 'For any signed-in user.',
  staff: 'For agents and fleet managers.',
  fleet: 'For fleet managers.',
}

const WHEN_REPEATED = {
  read: 'Changes nothing.',
  key: 'Sent again with the same `Idempotency-Key`, it gets the first outcome.',
  nature: 'Safe to send again, with or without an `Idempotency-Key`.',
  ownKey: 'Sent again with the same `Idempotency-Key`, it is carried out once.',
}

const uploadBody = {
  content: { 'multipart/form-data': { schema: z.object({ file: z.string().meta({ format: 'binary' }) }) } },
}

const describeRequest = (endpoint: Endpoint): RouteConfig['request'] => {
  const { path, query, body, upload, idempotency } = endpoint
  const params = [...path.matchAll(PARAMETER)].map(([, name]) => [name, z.string()])
  const key = idempotency === 'required' ? z.string() : z.string().optional()
  return {
    params: z.object(Object.fromEntries(params)),
    query,
    headers: repeatSafety(endpoint) === 'read' ? undefined : z.object({ [IDEMPOTENCY_HEADER]: key }),
    body: upload ? uploadBody : body && { content: asJson(body) },
  }
}

const describeResponses = (endpoint: Endpoint): RouteConfig['responses'] => {
  const { reply, file, accepted } = endpoint
  const content: ResponseConfig['content'] = file
    ? { [file]: { schema: { type: 'string', format: 'binary' } } }
    : reply && asJson(reply)
  const ownRefusals = Object.entries(refusalsOf(endpoint)).map(([status, codes]) => [
    status,
    refused(codes.map((code) => `\`${code}\``).join(', ')),
  ])
  return {
    [successStatus(endpoint)]: { description: 'Done', content },
    ...(accepted && { 202: { description: 'The bank asks for 3-D Secure', content: asJson(accepted) } }),
    ...Object.fromEntries(ownRefusals),
    default: refused(
      '400 `invalid`, 401 `signed_out`, 403 `forbidden`, 404 `not_found`, 413 `too_large`, 429 `too_many`, 500 `server_error` or 503 `busy`',
    ),
  }
}

const describe = (endpoint: Endpoint): RouteConfig => {
  const { method, path, summary, access = 'signedIn' } = endpoint
  return {
    method,
    path: path.replace(PARAMETER, '{$1}'),
    summary,
    description: `${WHO_MAY_CALL[access]} ${WHEN_REPEATED[repeatSafety(endpoint)]}`,
    security: access === 'public' ? [] : [{ bearer: [] }, ...(access === 'anyone' ? [{}] : [])],
    request: describeRequest(endpoint),
    responses: describeResponses(endpoint),
  }
}

export const openApiDocument = JSON.stringify(
  new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearer',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...allEndpoints.map((endpoint) => ({ type: 'route' as const, route: describe(endpoint) })),
  ]).generateDocument({ openapi: '3.1.0', info: { title: 'Self Service Car Rental', version: manifest.version } }),
)
