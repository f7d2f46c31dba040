import { OpenApiGeneratorV31, type ResponseConfig, type RouteConfig } from '@asteasolutions/zod-to-openapi'
import { allEndpoints, IDEMPOTENCY_HEADER, refusal, successStatus, type Endpoint } from '@rental/contract'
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

const uploadBody = {
  content: { 'multipart/form-data': { schema: z.object({ file: z.string().meta({ format: 'binary' }) }) } },
}

const describeRequest = ({ path, query, body, upload, idempotency }: Endpoint): RouteConfig['request'] => {
  const params = [...path.matchAll(PARAMETER)].map(([, name]) => [name, z.string()])
  const key = idempotency === 'required' ? z.string() : z.string().optional()
  return {
    params: z.object(Object.fromEntries(params)),
    query,
    headers: idempotency && z.object({ [IDEMPOTENCY_HEADER]: key }),
    body: upload ? uploadBody : body && { content: asJson(body) },
  }
}

const describeResponses = (endpoint: Endpoint): RouteConfig['responses'] => {
  const { reply, file, accepted, refusals = {} } = endpoint
  const content: ResponseConfig['content'] = file
    ? { [file]: { schema: { type: 'string', format: 'binary' } } }
    : reply && asJson(reply)
  const ownRefusals = Object.entries(refusals).map(([status, codes]) => [
    status,
    refused(codes.map((code) => `\`${code}\``).join(', ')),
  ])
  return {
    [successStatus(endpoint)]: { description: 'Done', content },
    ...(accepted && { 202: { description: 'The bank asks for 3-D Secure', content: asJson(accepted) } }),
    ...Object.fromEntries(ownRefusals),
    default: refused(
      '400 `invalid`, 401 `signed_out`, 403 `forbidden`, 404 `not_found`, 413 `too_large`, 429 `too_many` or 500 `server_error`',
    ),
  }
}

const describe = (endpoint: Endpoint): RouteConfig => {
  const { method, path, summary, access = 'signedIn' } = endpoint
  return {
    method,
    path: path.replace(PARAMETER, '{$1}'),
    summary,
    description: WHO_MAY_CALL[access],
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
